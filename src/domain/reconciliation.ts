import {
  getCandidates,
  isExportedOrQueued,
  removeCombinations,
  removeInvalidCombinations,
} from './combinations';
import type { Combination, ExportJob, Generators, Project } from './model';
import { createInitialParts, DEFAULT_PARTS } from './projects';

/**
 * Repairs a loaded project. Its collections are written one after another, so after process death they can
 * come from different moments. Export records take precedence over jobs, and jobs over stored statuses.
 */
export function reconcileProject(project: Project, generators: Generators): Project {
  const recordedIds = new Set(project.exports.map(({ combinationId }) => combinationId));
  const exportJobs = project.exportJobs.map((job) => reconcileJob(job, recordedIds.has(job.combinationId)));
  const jobsByCombinationId = new Map(exportJobs.map((job) => [job.combinationId, job]));
  const combinations = project.combinations.map((combination) => {
    const status = deriveStatus(recordedIds.has(combination.id), jobsByCombinationId.get(combination.id));
    return status === combination.status ? combination : { ...combination, status };
  });
  const parts =
    project.parts.length > 0 ? project.parts : createInitialParts(project.id, DEFAULT_PARTS, generators);
  const freeExportsUsed = project.exports.filter(({ usedFreeAllowance }) => usedFreeAllowance).length;
  return removeRepeatedCandidates(
    removeInvalidCombinations({ ...project, parts, combinations, exportJobs, freeExportsUsed }),
  );
}

function reconcileJob(job: ExportJob, hasExportRecord: boolean): ExportJob {
  if (hasExportRecord) {
    return job.status === 'completed'
      ? job
      : { ...job, status: 'completed', errorCode: null, renderedFileUri: null };
  }
  return job.status === 'running' ? { ...job, status: 'failed', errorCode: 'interrupted' } : job;
}

function deriveStatus(hasExportRecord: boolean, job: ExportJob | undefined): Combination['status'] {
  if (hasExportRecord) {
    return 'exported';
  }
  if (!job) {
    return 'candidate';
  }
  return job.status === 'queued' ? 'exporting' : 'failed';
}

/** Compares codes, which are unique per list of takes within a project and are already built. */
function removeRepeatedCandidates(project: Project): Project {
  const usedCodes = new Set(project.combinations.filter(isExportedOrQueued).map(({ code }) => code));
  const repeatedIds = new Set<string>();
  for (const { id, code } of getCandidates(project)) {
    if (usedCodes.has(code)) {
      repeatedIds.add(id);
    }
    usedCodes.add(code);
  }
  return removeCombinations(project, ({ id }) => repeatedIds.has(id));
}
