import { sortBy } from 'es-toolkit';

import { getPendingJobs } from '@/domain/exportJobs';
import type { QueueContext } from '@/domain/exportQueueing';
import type { ExportJob, Project } from '@/domain/model';
import { getNextSequenceNumber } from '@/domain/records';

import type { AppState } from './appStore';

export interface QueueEntry {
  project: Project;
  job: ExportJob;
}

export function selectIsPro(state: AppState): boolean {
  return state.entitlement?.isPro ?? false;
}

export function selectProjects(state: AppState): Project[] {
  return [...state.projectsById.values()];
}

export function selectIsExportPaused(state: AppState, projectId: string): boolean {
  return state.pausedProjectIds.includes(projectId);
}

/** Returns a whole number, so that most progress events re-render nothing. */
export function selectExportPercentage(state: AppState, projectId: string): number {
  return Math.floor((state.exportProgressByProjectId[projectId]?.fraction ?? 0) * 100);
}

/** Returns the running job, then the queued jobs of every project in queue order. */
export function selectPendingEntries(state: AppState): QueueEntry[] {
  const entries = selectProjects(state).flatMap((project) =>
    getPendingJobs(project).map((job) => ({ project, job })),
  );
  return sortBy(entries, [({ job }) => job.status !== 'running', ({ job }) => job.order]);
}

/** Returns the pending jobs that the queue may work on now, in queue order. */
export function selectRunnableEntries(state: AppState): QueueEntry[] {
  if (state.launchStatus !== 'ready' || state.isEncodingSuspended) {
    return [];
  }
  return selectPendingEntries(state).filter(({ project }) => !selectIsExportPaused(state, project.id));
}

export function selectQueueContext(state: AppState): QueueContext {
  const jobs = selectProjects(state).flatMap((project) => project.exportJobs);
  return { isPro: selectIsPro(state), nextOrder: getNextSequenceNumber(jobs.map(({ order }) => order)) };
}

/** Returns whether `selectRunnableEntries` can differ between the states. Progress events never affect it. */
export function hasQueueInputChanged(state: AppState, previousState: AppState): boolean {
  const inputs = ['launchStatus', 'projectsById', 'pausedProjectIds', 'isEncodingSuspended'] as const;
  return inputs.some((input) => state[input] !== previousState[input]);
}
