import { zip } from 'es-toolkit';

import { getTakesById } from './combinations';
import type { Clip, ExportJob, ExportRecord, Project } from './model';
import { getRecord } from './records';

export function isPendingJob({ status }: ExportJob): boolean {
  return status === 'queued' || status === 'running';
}

export function getPendingJobs(project: Project): ExportJob[] {
  return project.exportJobs.filter(isPendingJob);
}

/** A running job has an export record from the moment that saving starts. */
export function findJobExport(project: Project, job: ExportJob): ExportRecord | undefined {
  return project.exports.findLast(({ combinationId }) => combinationId === job.combinationId);
}

/** Returns the clips of `job` with the trims from the time of queueing, without those of deleted takes. */
export function getJobClips(project: Project, job: ExportJob): Clip[] {
  const { takeIds } = getRecord(project.combinations, job.combinationId);
  const takesById = getTakesById(project);
  return zip(takeIds, job.trimRanges).flatMap(([takeId, trimRange]) => {
    const take = takesById.get(takeId);
    return take ? { takeId, fileUri: take.fileUri, ...trimRange } : [];
  });
}

/** Counts the queued, running and failed export jobs. */
export function countUnfinishedJobs(project: Project): number {
  return project.exportJobs.filter(({ status }) => status !== 'completed').length;
}
