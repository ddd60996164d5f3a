import { sum } from 'es-toolkit';

import { getDistinctClips } from '@/domain/clips';
import type { ExportSettings } from '@/domain/exportSettings';
import type { Clip } from '@/domain/model';
import { estimateRequiredBytes } from '@/domain/storageEstimates';
import { getTotalDurationMs } from '@/domain/trims';
import { selectRunnableEntries } from '@/store/selectors';

import type { Runtime } from '../runtime';

export interface StorageShortage {
  requiredBytes: number;
  freeBytes: number;
}

/** Returns the shortage when `videos` do not fit beside the outputs of the jobs that are already queued. */
export async function findStorageShortage(
  { services, store }: Runtime,
  videos: readonly (readonly Clip[])[],
  settings: ExportSettings,
): Promise<StorageShortage | null> {
  const uncachedClips = await services.mediaProcessor.findUncachedClips(getDistinctClips(videos), settings);
  const newBytes = estimateRequiredBytes(
    {
      uncachedDurationMs: getTotalDurationMs(uncachedClips),
      outputDurationMs: getTotalDurationMs(videos.flat()),
    },
    settings,
  );
  const queuedBytes = selectRunnableEntries(store.getState()).map(({ job }) =>
    estimateRequiredBytes(
      { uncachedDurationMs: 0, outputDurationMs: getTotalDurationMs(job.trimRanges) },
      job.settings,
    ),
  );
  const requiredBytes = newBytes + sum(queuedBytes);
  const freeBytes = await services.fileStorage.getFreeBytes();
  return freeBytes < requiredBytes ? { requiredBytes, freeBytes } : null;
}
