import { removeInvalidCombinations } from './combinations';
import { findJobExport } from './exportJobs';
import type { ExportErrorCode, ExportJob, ExportRecord, Project } from './model';
import { updateRecord } from './records';

export function updateExportJob(project: Project, jobId: string, changes: Partial<ExportJob>): Project {
  return { ...project, exportJobs: updateRecord(project.exportJobs, jobId, changes) };
}

export function updateExport(project: Project, exportId: string, changes: Partial<ExportRecord>): Project {
  return { ...project, exports: updateRecord(project.exports, exportId, changes) };
}

/** Counts the export record of `job` as final. */
export function completeJob(project: Project, job: ExportJob): Project {
  return {
    ...updateExportJob(project, job.id, { status: 'completed', errorCode: null, renderedFileUri: null }),
    combinations: updateRecord(project.combinations, job.combinationId, { status: 'exported' }),
    freeExportsUsed: project.freeExportsUsed + (findJobExport(project, job)?.usedFreeAllowance ? 1 : 0),
  };
}

/** Reverts the export record of `job`, if it has one, and returns its combination to the pool. */
export function failJob(project: Project, job: ExportJob, errorCode: ExportErrorCode): Project {
  const isCancelled = !project.exportJobs.some(({ id }) => id === job.id);
  if (isCancelled) {
    return project;
  }
  return removeInvalidCombinations({
    ...updateExportJob(project, job.id, { status: 'failed', errorCode }),
    combinations: updateRecord(project.combinations, job.combinationId, { status: 'failed' }),
    exports: project.exports.filter(({ combinationId }) => combinationId !== job.combinationId),
  });
}
