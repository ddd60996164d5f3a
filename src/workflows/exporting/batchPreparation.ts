import { isEqual } from 'es-toolkit';
import PQueue from 'p-queue';

import { getExportableCandidates } from '@/domain/allowance';
import { getDistinctClips } from '@/domain/clips';
import { getCombinationClips } from '@/domain/combinations';
import { pickExportSettings, type ExportSettings } from '@/domain/exportSettings';
import { MAX_RENDER_CACHE_BYTES } from '@/domain/limits';
import type { Clip, Take } from '@/domain/model';
import { estimateSegmentBytes } from '@/domain/storageEstimates';
import { getRangeDurationMs } from '@/domain/trims';
import type { AppState } from '@/store/appStore';
import { hasQueueInputChanged, selectIsPro, selectRunnableEntries } from '@/store/selectors';

import { enforceRenderCacheLimit } from '../renderCache';
import type { Runtime } from '../runtime';
import { findStorageShortage } from './storageCheck';

interface Preparation {
  /** Empty during an export, which has priority. */
  videos: Clip[][];
  takes: readonly Take[];
  settings: ExportSettings;
}

/**
 * Encodes the segments of a project's exportable candidates until the returned function is called.
 * Follows changes of the batch and its settings, and pauses in the background.
 */
export function startBatchPreparation(runtime: Runtime, projectId: string): () => void {
  const queue = new PQueue({ concurrency: 1 });
  let isInForeground = true;
  let currentPreparation: Preparation | null = null;
  let abortController = new AbortController();

  function restartIfChanged(): void {
    const preparation = isInForeground ? selectPreparation(runtime.store.getState(), projectId) : null;
    if (isEqual(preparation, currentPreparation)) {
      return;
    }
    // Other candidates, and the export itself, still need most of the segments in progress.
    if (!hasSameSegmentInputs(preparation, currentPreparation)) {
      abortController.abort();
      abortController = new AbortController();
    }
    currentPreparation = preparation;
    queue.clear();
    if (preparation && preparation.videos.length > 0) {
      const { signal } = abortController;
      void queue.add(() => prepareSegments(runtime, preparation, signal));
    }
  }

  const unsubscribeFromStore = runtime.store.subscribe((state, previousState) => {
    if (hasQueueInputChanged(state, previousState) || state.entitlement !== previousState.entitlement) {
      restartIfChanged();
    }
  });
  const unsubscribeFromLifecycle = runtime.services.appLifecycle.subscribe((state) => {
    isInForeground = state === 'foreground';
    restartIfChanged();
  });
  restartIfChanged();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
    abortController.abort();
  };
}

function selectPreparation(state: AppState, projectId: string): Preparation | null {
  const project = state.projectsById.get(projectId);
  if (!project) {
    return null;
  }
  const candidates =
    selectRunnableEntries(state).length > 0 ? [] : getExportableCandidates(project, selectIsPro(state));
  const videos = candidates.map((candidate) => getCombinationClips(project, candidate));
  return { videos, takes: project.takes, settings: pickExportSettings(project) };
}

function hasSameSegmentInputs(first: Preparation | null, second: Preparation | null): boolean {
  return first?.takes === second?.takes && isEqual(first?.settings, second?.settings);
}

/** A failure is only logged: the export repeats the work and reports it. */
async function prepareSegments(
  runtime: Runtime,
  { videos, settings }: Preparation,
  signal: AbortSignal,
): Promise<void> {
  try {
    if (!(await findStorageShortage(runtime, videos, settings)) && !signal.aborted) {
      const clips = limitToCacheCapacity(getDistinctClips(videos), settings);
      await runtime.services.mediaProcessor.prepareSegments(clips, settings, signal);
    }
  } catch (error) {
    if (!signal.aborted) {
      runtime.services.logError('Preparing the segments of the batch failed', error);
    }
  }
  await enforceRenderCacheLimit(runtime);
}

function limitToCacheCapacity(clips: readonly Clip[], settings: ExportSettings): Clip[] {
  let totalBytes = 0;
  return clips.filter((clip) => {
    totalBytes += estimateSegmentBytes(getRangeDurationMs(clip), settings);
    return totalBytes <= MAX_RENDER_CACHE_BYTES;
  });
}
