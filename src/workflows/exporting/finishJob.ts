import { completeJob, updateExportJob } from '@/domain/exportOutcomes';
import type { ExportErrorCode, ExportRecord } from '@/domain/model';
import { getRecord } from '@/domain/records';
import { getFileName, type SandboxPath } from '@/domain/sandboxPaths';
import { MediaError } from '@/services/mediaProcessor';
import type { QueueEntry } from '@/store/selectors';

import { isDiskFull } from '../diskSpace';
import type { Runtime } from '../runtime';
import { confirmSave, findUnusedExportPath } from './exportFiles';
import type { JobRender } from './JobRenderer';

interface RunningJob extends QueueEntry {
  render: JobRender;
  usesFreeAllowance: boolean;
}

/** Waits for the render of a running job, then records and saves it. Returns the cause if that fails. */
export async function finishJob(runtime: Runtime, runningJob: RunningJob): Promise<ExportErrorCode | null> {
  const { services } = runtime;
  const { signal } = runningJob.render.abortController;
  let outputUri: SandboxPath;
  try {
    outputUri = await storeRenderedFile(runtime, runningJob);
  } catch (error) {
    if (signal.aborted) {
      return 'interrupted';
    }
    services.logError(`Rendering job ${runningJob.job.id} failed`, error);
    return getRenderErrorCode(error) ?? ((await isDiskFull(services)) ? 'no-space' : 'failed');
  }

  try {
    const canSave = (await services.photoLibrary.getPermission()) === 'granted';
    // This is the last point of cancellation: the export record is added without a further `await`.
    if (signal.aborted) {
      return 'interrupted';
    }
    await recordAndSave(runtime, runningJob, createExportRecord(runtime, runningJob, outputUri, canSave));
    return null;
  } catch (error) {
    services.logError(`Saving the video of job ${runningJob.job.id} failed`, error);
    return (await isDiskFull(services)) ? 'no-space' : 'save-failed';
  }
}

/** Gives the rendered video its final name outside the cache, and attaches it to the job for a retry. */
async function storeRenderedFile(
  runtime: Runtime,
  { project, job, render }: RunningJob,
): Promise<SandboxPath> {
  const outcome = await render.outcome;
  if (outcome.status === 'failed') {
    throw outcome.error;
  }
  if (outcome.status === 'reused') {
    return outcome.path;
  }
  const { fileStorage } = runtime.services;
  const { code } = getRecord(project.combinations, job.combinationId);
  const renderedFileUri = await findUnusedExportPath(runtime, project.name, code);
  await fileStorage.moveFile(outcome.path, renderedFileUri);
  if (render.abortController.signal.aborted) {
    await fileStorage.deleteFile(renderedFileUri);
    throw new Error(`Job ${job.id} was aborted`);
  }
  runtime.projectWriter.updateProject(project.id, (current) =>
    updateExportJob(current, job.id, { renderedFileUri }),
  );
  return renderedFileUri;
}

/**
 * The photo library cannot be asked whether a save completed. The record is therefore persisted first,
 * so that process death during the save cannot lead to a second export of the combination.
 */
async function recordAndSave(
  runtime: Runtime,
  { project, job }: RunningJob,
  record: ExportRecord,
): Promise<void> {
  const { projectWriter, services } = runtime;
  projectWriter.updateProject(project.id, (current) => ({
    ...current,
    exports: current.exports.concat(record),
  }));
  if (!(await projectWriter.saveChanges())) {
    throw new Error(`Export record ${record.id} was not persisted`);
  }
  if (record.saveStatus === 'unconfirmed') {
    await services.photoLibrary.saveVideo(record.outputUri);
    await confirmSave(runtime, project.id, record);
  }
  projectWriter.updateProject(project.id, (current) => completeJob(current, job));
}

function createExportRecord(
  { services: { generators } }: Runtime,
  { job, usesFreeAllowance }: RunningJob,
  outputUri: SandboxPath,
  canSave: boolean,
): ExportRecord {
  return {
    ...job.settings,
    id: generators.createId(),
    combinationId: job.combinationId,
    fileName: getFileName(outputUri),
    outputUri,
    exportedAt: generators.getCurrentTime().toISOString(),
    error: null,
    usedFreeAllowance: usesFreeAllowance,
    saveStatus: canSave ? 'unconfirmed' : 'not-saved',
    isPosted: false,
    viewCount: null,
    saleCount: null,
  };
}

function getRenderErrorCode(error: unknown): ExportErrorCode | null {
  const code = error instanceof MediaError ? error.code : null;
  return code === 'no-space' || code === 'encoder-unsupported' || code === 'source-missing' ? code : null;
}
