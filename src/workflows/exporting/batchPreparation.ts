import { isEqual } from 'es-toolkit';

import { getExportableCandidates } from '@/domain/allowance';
import { getDistinctClips } from '@/domain/clips';
import { getCombinationClips } from '@/domain/combinations';
import { pickExportSettings, type ExportSettings } from '@/domain/exportSettings';
import { MAX_RENDER_CACHE_BYTES } from '@/domain/limits';
import type { Clip } from '@/domain/model';
import { estimateSegmentBytes } from '@/domain/storageEstimates';
import { getRangeDurationMs } from '@/domain/trims';
import type { AppState } from '@/store/appStore';
import { hasQueueInputChanged, selectIsPro, selectRunnableEntries } from '@/store/selectors';

import { enforceRenderCacheLimit } from '../renderCache';
import type { Runtime } from '../runtime';
import { findStorageShortage } from './storageCheck';

interface Preparation {
  videos: Clip[][];
  settings: ExportSettings;
}

/**
 * Encodes the segments of a project's exportable candidates until the returned function is called.
 * Follows changes of the batch and its settings, and pauses in the background and during exports.
 */
export function startBatchPreparation(runtime: Runtime, projectId: string): () => void {
  let isInForeground = true;
  let currentPreparation: Preparation | null = null;
  let abortController = new AbortController();

  function restartIfChanged(): void {
    const preparation = isInForeground ? selectPreparation(runtime.store.getState(), projectId) : null;
    if (isEqual(preparation, currentPreparation)) {
      return;
    }
    currentPreparation = preparation;
    abortController.abort();
    abortController = new AbortController();
    if (preparation) {
      void prepareSegments(runtime, preparation, abortController.signal);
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
  if (!project || selectRunnableEntries(state).length > 0) {
    return null;
  }
  const videos = getExportableCandidates(project, selectIsPro(state)).map((candidate) =>
    getCombinationClips(project, candidate),
  );
  return videos.length > 0 ? { videos, settings: pickExportSettings(project) } : null;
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
