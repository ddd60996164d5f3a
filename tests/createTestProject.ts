import { range } from 'es-toolkit';

import { DEFAULT_EXPORT_SETTINGS } from '@/domain/exportSettings';
import { createExportFileName } from '@/domain/fileNames';
import { FREE_EXPORT_LIMIT } from '@/domain/limits';
import type {
  Combination,
  ExportJob,
  ExportRecord,
  Part,
  Project,
  ProjectRecord,
  Take,
} from '@/domain/model';
import { DEFAULT_PARTS } from '@/domain/projects';
import { getTakeDirectory, SAVED_EXPORTS_DIRECTORY, UNSAVED_EXPORTS_DIRECTORY } from '@/domain/sandboxPaths';

const TIMESTAMP = '2026-03-14T09:00:00.000Z';
const TRIM_RANGE = { startMs: 1420, endMs: 4020 };

const PART_FIELDS = [
  ...DEFAULT_PARTS,
  { name: 'Proof', code: 'P' },
  { name: 'Offer', code: 'O' },
  { name: 'Unboxing', code: 'U' },
  { name: 'Review', code: 'R' },
  { name: 'Before and after', code: 'BA' },
  { name: 'Texture', code: 'T' },
  { name: 'Question', code: 'Q' },
  { name: 'Guarantee', code: 'G' },
  { name: 'End card', code: 'EC' },
];

export interface TestProjectOptions extends Partial<ProjectRecord> {
  /** One entry per part: H, D, C, then P, O, U, R, BA, T, Q, G and EC. */
  takeCounts?: number[];
  candidateCodes?: string[];
  /** Oldest first. The first `freeExportsUsed` of them, by default up to five, used the free allowance. */
  exportedCodes?: string[];
  queuedCodes?: string[];
  failedCodes?: string[];
  /** By take code, such as `H2`. */
  takeOverrides?: Record<string, Partial<Take>>;
  /** By combination code. */
  exportOverrides?: Record<string, Partial<ExportRecord>>;
  /** By combination code. An entry for an exported code gives it a completed job. */
  jobOverrides?: Record<string, Partial<ExportJob>>;
}

/** Record ids are the project id followed by a code: `project-1-H`, `project-1-H2`, `project-1-job-H2-D1-C1`. */
export function createTestProject({
  takeCounts = [5, 5, 5],
  candidateCodes = [],
  exportedCodes = [],
  queuedCodes = [],
  failedCodes = [],
  takeOverrides = {},
  exportOverrides = {},
  jobOverrides = {},
  ...recordOverrides
}: TestProjectOptions = {}): Project {
  const id = recordOverrides.id ?? 'project-1';
  const parts = takeCounts.map((_, position) => createPart(id, position));
  const record: ProjectRecord = {
    ...DEFAULT_EXPORT_SETTINGS,
    id,
    name: 'Glow serum launch',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    freeExportsUsed: Math.min(exportedCodes.length, FREE_EXPORT_LIMIT),
    nextTakeIndexByCode: Object.fromEntries(parts.map((part) => [part.code, takeCounts[part.position] + 1])),
    batchNumber: 1,
    samplingMode: 'uniform',
    ...recordOverrides,
  };
  const combinations = [
    ...exportedCodes.map((code) => createCombination(id, code, 'exported')),
    ...failedCodes.map((code) => createCombination(id, code, 'failed')),
    ...queuedCodes.map((code) => createCombination(id, code, 'exporting')),
    ...candidateCodes.map((code) => createCombination(id, code, 'candidate')),
  ].map((combination, position) => ({ ...combination, position }));

  return {
    ...record,
    parts,
    takes: parts.flatMap((part) =>
      range(1, takeCounts[part.position] + 1).map((index) => ({
        ...createTake(part, index),
        ...takeOverrides[`${part.code}${index}`],
      })),
    ),
    combinations,
    exports: combinations
      .filter(({ status }) => status === 'exported')
      .map((combination) => createExport(record, combination, exportOverrides[combination.code])),
    exportJobs: combinations
      .filter(
        ({ code, status }) =>
          ['exporting', 'failed'].includes(status) || (status === 'exported' && jobOverrides[code]),
      )
      .map((combination) => ({ ...createJob(combination), ...jobOverrides[combination.code] })),
  };
}

function createPart(projectId: string, position: number): Part {
  const { name, code } = PART_FIELDS[position];
  return { id: `${projectId}-${code}`, projectId, name, code, position, colorIndex: position };
}

function createTake(part: Part, index: number): Take {
  const id = `${part.id}${index}`;
  return {
    id,
    partId: part.id,
    index,
    fileUri: `${getTakeDirectory(id)}/video.mp4`,
    thumbnailUri: `${getTakeDirectory(id)}/thumbnail.jpg`,
    thumbnailTimeMs: 2120,
    durationMs: 4500,
    width: 1080,
    height: 1920,
    hasAudio: true,
    autoStartMs: TRIM_RANGE.startMs,
    autoEndMs: TRIM_RANGE.endMs,
    trimStartMs: TRIM_RANGE.startMs,
    trimEndMs: TRIM_RANGE.endMs,
    trimMode: 'auto',
    selection: 'included',
  };
}

function createCombination(projectId: string, code: string, status: Combination['status']) {
  const takeIds = code.split('-').map((takeCode) => `${projectId}-${takeCode}`);
  return { id: `${projectId}-${status}-${code}`, projectId, code, takeIds, status, createdAt: TIMESTAMP };
}

function createExport(
  project: ProjectRecord,
  combination: Combination,
  overrides: Partial<ExportRecord> = {},
): ExportRecord {
  const fileName = createExportFileName(project.name, combination.code);
  const saveStatus = overrides.saveStatus ?? 'saved';
  return {
    ...DEFAULT_EXPORT_SETTINGS,
    id: `${project.id}-export-${combination.code}`,
    combinationId: combination.id,
    fileName,
    outputUri: `${saveStatus === 'saved' ? SAVED_EXPORTS_DIRECTORY : UNSAVED_EXPORTS_DIRECTORY}/${fileName}`,
    exportedAt: TIMESTAMP,
    error: null,
    usedFreeAllowance: combination.position < project.freeExportsUsed,
    saveStatus,
    isPosted: false,
    viewCount: null,
    saleCount: null,
    ...overrides,
  };
}

const JOB_STATUS_BY_COMBINATION_STATUS = { exported: 'completed', exporting: 'queued', failed: 'failed' };

function createJob({ id, projectId, code, takeIds, position, status }: Combination): ExportJob {
  return {
    id: `${projectId}-job-${code}`,
    combinationId: id,
    order: position,
    batchNumber: 1,
    trimRanges: takeIds.map(() => TRIM_RANGE),
    settings: DEFAULT_EXPORT_SETTINGS,
    status: JOB_STATUS_BY_COMBINATION_STATUS[status],
    errorCode: status === 'failed' ? 'failed' : null,
    renderedFileUri: null,
  };
}
