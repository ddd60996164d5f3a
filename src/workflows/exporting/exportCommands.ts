import { without } from 'es-toolkit';

import { getExportableCandidates } from '@/domain/allowance';
import { getCandidates, getCombinationClips } from '@/domain/combinations';
import { getPendingJobs } from '@/domain/exportJobs';
import {
  cancelJobs,
  findRetryRefusal,
  queueCandidates,
  removeCompletedJobs,
  removeFailedJobs,
  requeueJob,
  type RetryRefusal,
} from '@/domain/exportQueueing';
import { pickExportSettings } from '@/domain/exportSettings';
import { selectIsPro, selectProjects, selectQueueContext } from '@/store/selectors';

import type { Runtime } from '../runtime';
import { findStorageShortage, type StorageShortage } from './storageCheck';

export type ExportRefusal =
  | { status: 'no-candidates' | 'limit-reached' | 'encoder-unsupported' | 'failed' }
  | ({ status: 'low-storage' } & StorageShortage);

export type ExportStartResult = { status: 'queued' } | ExportRefusal;

/** "Export all": queues as many candidates as the allowance permits. Never rejects. */
export async function exportCandidates(runtime: Runtime, projectId: string): Promise<ExportStartResult> {
  const { projectWriter, services, store } = runtime;
  try {
    const refusal = await findExportRefusal(runtime, projectId);
    if (refusal) {
      return refusal;
    }
    // A denial does not block the export: the videos then stay in the app for sharing.
    await services.photoLibrary.requestPermission();
  } catch (error) {
    services.logError(`Checking the export preconditions of project ${projectId} failed`, error);
    return { status: 'failed' };
  }

  projectWriter.editProject(projectId, (project) =>
    queueCandidates(project, selectQueueContext(store.getState()), services.generators),
  );
  resumeExports(runtime, projectId);
  removeEarlierBatches(runtime, projectId);
  return { status: 'queued' };
}

export function retryExport(runtime: Runtime, projectId: string, jobId: string): RetryRefusal | 'queued' {
  const state = runtime.store.getState();
  const project = state.projectsById.get(projectId);
  const refusal = project ? findRetryRefusal(project, jobId, selectIsPro(state)) : 'not-failed';
  if (refusal) {
    return refusal;
  }
  runtime.projectWriter.updateProject(projectId, (current) =>
    requeueJob(current, jobId, selectQueueContext(state)),
  );
  resumeExports(runtime, projectId);
  return 'queued';
}

export function resumeExports({ store }: Runtime, projectId: string): void {
  store.setState(({ pausedProjectIds }) => ({ pausedProjectIds: without(pausedProjectIds, projectId) }));
}

/** Cancels the pending jobs of a project. Their videos return to the batch as candidates. */
export function stopExports({ projectWriter }: Runtime, projectId: string): void {
  projectWriter.updateProject(projectId, (project) => cancelJobs(project, project.exportJobs));
}

export function dismissFailedExports({ projectWriter }: Runtime, projectId: string): void {
  projectWriter.updateProject(projectId, removeFailedJobs);
}

async function findExportRefusal(runtime: Runtime, projectId: string): Promise<ExportRefusal | null> {
  const state = runtime.store.getState();
  const project = state.projectsById.get(projectId);
  if (!project || getCandidates(project).length === 0) {
    return { status: 'no-candidates' };
  }
  const candidates = getExportableCandidates(project, selectIsPro(state));
  if (candidates.length === 0) {
    return { status: 'limit-reached' };
  }
  const settings = pickExportSettings(project);
  const videos = candidates.map((candidate) => getCombinationClips(project, candidate));
  const shortage = await findStorageShortage(runtime, videos, settings);
  if (shortage) {
    return { status: 'low-storage', ...shortage };
  }
  return (await runtime.services.mediaProcessor.getEncoderSupport(settings))
    ? null
    : { status: 'encoder-unsupported' };
}

/** Keeps the number of stored jobs independent of the history, and makes the videos of earlier batches evictable. */
function removeEarlierBatches({ projectWriter, store }: Runtime, latestProjectId: string): void {
  for (const project of selectProjects(store.getState())) {
    if (project.id !== latestProjectId && getPendingJobs(project).length === 0) {
      projectWriter.updateProject(project.id, removeCompletedJobs);
    }
  }
}
