import { sum } from 'es-toolkit';

import { getDistinctClips } from '@/domain/clips';
import type { ExportSettings } from '@/domain/exportSettings';
import type { Clip } from '@/domain/model';
import { estimateRequiredBytes } from '@/domain/storageEstimates';
import { getTotalDurationMs } from '@/domain/trims';
import { MediaError } from '@/services/mediaProcessor';
import type { Services } from '@/services/services';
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
  const newBytes = await estimateExportBytes(services, videos, settings);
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

/** Rejects with `no-space`. Free space can shrink after queueing, and before a retry or a resume. */
export async function assertVideoFits(
  services: Services,
  clips: readonly Clip[],
  settings: ExportSettings,
): Promise<void> {
  const requiredBytes = await estimateExportBytes(services, [clips], settings);
  const freeBytes = await services.fileStorage.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new MediaError('no-space', `The video needs ${requiredBytes} bytes, but freeBytes is ${freeBytes}`);
  }
}

async function estimateExportBytes(
  services: Services,
  videos: readonly (readonly Clip[])[],
  settings: ExportSettings,
): Promise<number> {
  const uncachedClips = await services.mediaProcessor.findUncachedClips(getDistinctClips(videos), settings);
  return estimateRequiredBytes(
    {
      uncachedDurationMs: getTotalDurationMs(uncachedClips),
      outputDurationMs: getTotalDurationMs(videos.flat()),
    },
    settings,
  );
}
