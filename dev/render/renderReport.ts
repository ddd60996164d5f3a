import { existsSync } from 'node:fs';

import { pick } from 'es-toolkit';

import type { Project, Take } from '@/domain/model';
import { getRecord } from '@/domain/records';
import { getTakeCode } from '@/domain/takes';
import type { ImportErrorCode } from '@/store/appStore';

import type { TakeImport } from './headlessWorkflows';

const TAKE_FIELDS = ['durationMs', 'width', 'height', 'hasAudio', 'autoStartMs', 'autoEndMs'] as const;

/** The JSON that `npm run render` prints. */
interface RenderReport {
  takes: ({ code: string; sourcePath: string } & Pick<Take, (typeof TAKE_FIELDS)[number]>)[];
  rejectedTakes: { sourcePath: string; errorCode: ImportErrorCode }[];
  exports: { code: string; fileName: string }[];
}

export function createRenderReport(
  project: Project,
  takeImports: readonly TakeImport[],
  savedFileNames: ReadonlyMap<string, string>,
): RenderReport {
  const report: RenderReport = { takes: [], rejectedTakes: [], exports: [] };
  for (const takeImport of takeImports) {
    const { sourcePath } = takeImport;
    if (takeImport.status === 'imported') {
      const take = getRecord(project.takes, takeImport.takeId);
      const code = getTakeCode(getRecord(project.parts, take.partId), take);
      report.takes.push({ code, sourcePath, ...pick(take, TAKE_FIELDS) });
    } else if (takeImport.status === 'rejected') {
      const errorCode = existsSync(sourcePath) ? takeImport.errorCode : 'source-missing';
      report.rejectedTakes.push({ sourcePath, errorCode });
    }
  }
  for (const record of project.exports) {
    const fileName = savedFileNames.get(record.fileName);
    if (fileName) {
      report.exports.push({ code: getRecord(project.combinations, record.combinationId).code, fileName });
    }
  }
  return report;
}
