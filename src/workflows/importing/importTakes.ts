import { MAX_TAKES_PER_PART } from '@/domain/limits';
import type { Part } from '@/domain/model';
import { getTakeDirectory } from '@/domain/sandboxPaths';
import { addTake } from '@/domain/takeEditing';
import { getPartTakes } from '@/domain/takes';
import type { PickedVideo } from '@/services/photoLibrary';
import type { AppState, ImportErrorCode } from '@/store/appStore';

import { isDiskFull } from '../diskSpace';
import type { Runtime } from '../runtime';
import { analyzeVideo, type VideoAnalysis } from './analyzeVideo';
import { addImportProgress, countPendingImports } from './importProgress';

export type ImportResult =
  | { status: 'imported'; takeId: string }
  | { status: 'rejected'; errorCode: ImportErrorCode }
  | { status: 'part-deleted' };

/** `picked` includes a cancelled picker. */
type PickResult = 'picked' | 'no-space' | 'failed';

/** Opens the picker and starts importing the selection. Resolves when the picker has closed. */
export async function pickTakes(runtime: Runtime, part: Part): Promise<PickResult> {
  const { services, store } = runtime;
  if (store.getState().pickingPartId !== null) {
    return 'picked';
  }
  store.setState({ pickingPartId: part.id });
  const releaseWakeLock = services.appLifecycle.acquireWakeLock();
  try {
    void importTakes(runtime, part, await services.photoLibrary.pickVideos());
    return 'picked';
  } catch (error) {
    services.logError(`Picking videos for part ${part.id} failed`, error);
    return (await isDiskFull(services)) ? 'no-space' : 'failed';
  } finally {
    releaseWakeLock();
    store.setState({ pickingPartId: null });
  }
}

/** Adds `videos` to `part` in order, with one result per video. Failures also go to `AppState.importFailures`. */
export async function importTakes(
  runtime: Runtime,
  part: Part,
  videos: readonly PickedVideo[],
): Promise<ImportResult[]> {
  const releaseWakeLock = runtime.services.appLifecycle.acquireWakeLock();
  try {
    return await Promise.all(videos.map((video) => importTake(runtime, part, video)));
  } finally {
    releaseWakeLock();
  }
}

export function dismissImportFailures({ store }: Runtime, partId: string): void {
  store.setState(({ importFailures }) => ({
    importFailures: importFailures.filter((failure) => failure.partId !== partId),
  }));
}

async function importTake(runtime: Runtime, part: Part, video: PickedVideo): Promise<ImportResult> {
  const { fileStorage, generators, logError, photoLibrary } = runtime.services;
  const takeId = generators.createId();
  const result = isPartFull(runtime.store.getState(), part)
    ? commitAnalysis(runtime, part, video, { errorCode: 'part-full' })
    : await queueImport(runtime, part, video, takeId);
  try {
    if (result.status !== 'imported') {
      await fileStorage.deleteDirectory(getTakeDirectory(takeId));
    }
    await photoLibrary.releasePickedVideo(video);
  } catch (error) {
    logError(`Deleting the unused files of take ${takeId} failed`, error);
  }
  return result;
}

function queueImport(
  runtime: Runtime,
  part: Part,
  video: PickedVideo,
  takeId: string,
): Promise<ImportResult> {
  addImportProgress(runtime.store, part.id, { totalCount: 1 });
  const analysis = runtime.takeFileQueue.add(async () =>
    hasPart(runtime.store.getState(), part) ? analyzeVideo(runtime.services, video, takeId) : null,
  );
  return runtime.importCommitQueue.add(async () => {
    const result = commitAnalysis(runtime, part, video, await analysis);
    addImportProgress(runtime.store, part.id, { finishedCount: 1 });
    await runtime.projectWriter.saveChanges();
    return result;
  });
}

function commitAnalysis(
  runtime: Runtime,
  part: Part,
  video: PickedVideo,
  analysis: VideoAnalysis | null,
): ImportResult {
  if (!analysis || !hasPart(runtime.store.getState(), part)) {
    return { status: 'part-deleted' };
  }
  if ('errorCode' in analysis) {
    const failure = { partId: part.id, fileName: video.name, errorCode: analysis.errorCode };
    runtime.store.setState(({ importFailures }) => ({ importFailures: [...importFailures, failure] }));
    return { status: 'rejected', errorCode: analysis.errorCode };
  }
  runtime.projectWriter.editProject(part.projectId, (project) =>
    addTake(project, part.id, analysis.analyzedTake),
  );
  return { status: 'imported', takeId: analysis.analyzedTake.id };
}

function hasPart(state: AppState, part: Part): boolean {
  return state.projectsById.get(part.projectId)?.parts.some(({ id }) => id === part.id) ?? false;
}

/** Counts the imports in progress as takes. */
export function isPartFull(state: AppState, part: Part): boolean {
  const project = state.projectsById.get(part.projectId);
  const takeCount = project ? getPartTakes(project, part.id).length : 0;
  return takeCount + countPendingImports(state, part.id) >= MAX_TAKES_PER_PART;
}
