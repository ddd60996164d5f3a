import { getExportableCandidates, getQueueAllowance } from './allowance';
import {
  getCombinationKey,
  getCombinationTakes,
  isExportedOrQueued,
  removeCombinations,
  removeInvalidCombinations,
} from './combinations';
import { findJobExport, getPendingJobs, isPendingJob } from './exportJobs';
import { pickExportSettings } from './exportSettings';
import type { Combination, ExportJob, Generators, Project } from './model';
import { getRecord, updateRecord } from './records';
import { getTrimRange } from './trims';

export interface QueueContext {
  isPro: boolean;
  /** An `ExportJob.order` greater than that of every job of every project. */
  nextOrder: number;
}

/** Queues as many candidates as the allowance permits, with the current trims and settings. */
export function queueCandidates(project: Project, context: QueueContext, generators: Generators): Project {
  const candidates = getExportableCandidates(project, context.isPro);
  if (candidates.length === 0) {
    return project;
  }
  const newJobs = candidates.map((candidate, index): ExportJob => ({
    id: generators.createId(),
    combinationId: candidate.id,
    order: context.nextOrder + index,
    batchNumber: project.batchNumber,
    trimRanges: getCombinationTakes(project, candidate).map(getTrimRange),
    settings: pickExportSettings(project),
    status: 'queued',
    errorCode: null,
    renderedFileUri: null,
  }));
  const updatedProject = markExporting(removeJobsOfFinishedBatches(project), candidates);
  return { ...updatedProject, exportJobs: [...updatedProject.exportJobs, ...newJobs] };
}

export type RetryRefusal = 'not-failed' | 'already-exported' | 'limit-reached';

export function findRetryRefusal(project: Project, jobId: string, isPro: boolean): RetryRefusal | null {
  const job = project.exportJobs.find(({ id }) => id === jobId);
  if (job?.status !== 'failed') {
    return 'not-failed';
  }
  const key = getCombinationKey(getRecord(project.combinations, job.combinationId));
  if (project.combinations.some((other) => isExportedOrQueued(other) && getCombinationKey(other) === key)) {
    return 'already-exported';
  }
  return getQueueAllowance(project, isPro) > 0 ? null : 'limit-reached';
}

/** Moves a failed job to the end of the queue. Returns `project` itself when the retry is refused. */
export function requeueJob(project: Project, jobId: string, context: QueueContext): Project {
  if (findRetryRefusal(project, jobId, context.isPro)) {
    return project;
  }
  const job = getRecord(project.exportJobs, jobId);
  const exportJobs = updateRecord(project.exportJobs, jobId, {
    status: 'queued',
    errorCode: null,
    order: context.nextOrder,
    // Settings that the encoder refused would fail again.
    settings: job.errorCode === 'encoder-unsupported' ? pickExportSettings(project) : job.settings,
  });
  return markExporting({ ...project, exportJobs }, [getRecord(project.combinations, job.combinationId)]);
}

/** Turns pending `jobs` back into candidates. A job whose video is already being saved finishes instead. */
export function cancelJobs(project: Project, jobs: readonly ExportJob[]): Project {
  const cancellableJobs = jobs.filter(
    (job) => job.status === 'queued' || (isPendingJob(job) && !findJobExport(project, job)),
  );
  const combinationIds = new Set(cancellableJobs.map(({ combinationId }) => combinationId));
  if (combinationIds.size === 0) {
    return project;
  }
  return removeInvalidCombinations({
    ...setCombinationStatus(project, combinationIds, 'candidate'),
    exportJobs: project.exportJobs.filter(({ combinationId }) => !combinationIds.has(combinationId)),
  });
}

/** Gives up on the failed jobs. Their combinations are already back in the pool. */
export function removeFailedJobs(project: Project): Project {
  return removeCombinations(project, ({ status }) => status === 'failed');
}

export function removeCompletedJobs(project: Project): Project {
  const exportJobs = project.exportJobs.filter(({ status }) => status !== 'completed');
  return exportJobs.length === project.exportJobs.length ? project : { ...project, exportJobs };
}

/** New jobs join the existing ones while those are still running or come from the same batch. */
function removeJobsOfFinishedBatches(project: Project): Project {
  const continuesBatch =
    getPendingJobs(project).length > 0 ||
    project.exportJobs.some(({ batchNumber }) => batchNumber === project.batchNumber);
  return continuesBatch ? project : removeCompletedJobs(removeFailedJobs(project));
}

/** A failed combination returns to the pool, so a candidate and a failed job can have the same takes. */
function markExporting(project: Project, combinations: readonly Combination[]): Project {
  const ids = new Set(combinations.map(({ id }) => id));
  const keys = new Set(combinations.map(getCombinationKey));
  return removeCombinations(
    setCombinationStatus(project, ids, 'exporting'),
    (other) => !isExportedOrQueued(other) && keys.has(getCombinationKey(other)),
  );
}

function setCombinationStatus(
  project: Project,
  ids: ReadonlySet<string>,
  status: Combination['status'],
): Project {
  const combinations = project.combinations.map((combination) =>
    ids.has(combination.id) ? { ...combination, status } : combination,
  );
  return { ...project, combinations };
}
