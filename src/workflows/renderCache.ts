import { groupBy, sortBy, sumBy } from 'es-toolkit';

import { findJobExport, getJobClips } from '@/domain/exportJobs';
import { MAX_RENDER_CACHE_BYTES } from '@/domain/limits';
import {
  getParentDirectory,
  getSegmentDirectory,
  RENDER_CACHE_DIRECTORY,
  TAKES_DIRECTORY,
  UNSAVED_EXPORTS_DIRECTORY,
} from '@/domain/sandboxPaths';
import type { StoredFile } from '@/services/fileStorage';
import { selectPendingEntries, selectProjects } from '@/store/selectors';

import type { Runtime } from './runtime';
import { isRecentlyShared } from './sharing';

export interface StorageUsage {
  takeBytes: number;
  /** Rendered videos that are not in the photo library. "Clear cached renders" keeps them. */
  unsavedExportBytes: number;
  cachedRenderBytes: number;
}

export interface ClearCacheResult {
  freedBytes: number;
  /** Cached files that stayed because a queued export or a recent share needs them. */
  inUseBytes: number;
}

export async function measureStorageUsage({ services: { fileStorage } }: Runtime): Promise<StorageUsage> {
  return {
    takeBytes: sumFileSizes(await fileStorage.listFiles(TAKES_DIRECTORY)),
    unsavedExportBytes: sumFileSizes(await fileStorage.listFiles(UNSAVED_EXPORTS_DIRECTORY)),
    cachedRenderBytes: sumFileSizes(await fileStorage.listFiles(RENDER_CACHE_DIRECTORY)),
  };
}

export async function clearRenderCache(runtime: Runtime): Promise<ClearCacheResult> {
  const files = await runtime.services.fileStorage.listFiles(RENDER_CACHE_DIRECTORY);
  const freedBytes = await deleteFiles(runtime, excludeFilesInUse(runtime, files));
  return { freedBytes, inUseBytes: sumFileSizes(files) - freedBytes };
}

/** Deletes the least recently used cache entries until the cache is within its limit. Never rejects. */
export async function enforceRenderCacheLimit(runtime: Runtime): Promise<void> {
  try {
    const files = await runtime.services.fileStorage.listFiles(RENDER_CACHE_DIRECTORY);
    let excessBytes = sumFileSizes(files) - MAX_RENDER_CACHE_BYTES;
    for (const entry of groupByLastUse(excludeLatestBatch(runtime, excludeFilesInUse(runtime, files)))) {
      if (excessBytes <= 0) {
        return;
      }
      excessBytes -= await deleteFiles(runtime, entry);
    }
  } catch (error) {
    runtime.services.logError('Evicting cached renders failed', error);
  }
}

/** Files whose paths are equal up to the first dot form one entry. Returns the oldest entry first. */
function groupByLastUse(files: readonly StoredFile[]): StoredFile[][] {
  const entries = Object.values(groupBy(files, ({ path }) => path.replace(/\..*$/, '')));
  return sortBy(entries, [(entry) => Math.max(...entry.map(({ modifiedAtMs }) => modifiedAtMs))]);
}

function excludeFilesInUse(runtime: Runtime, files: readonly StoredFile[]): StoredFile[] {
  const clips = selectPendingEntries(runtime.store.getState()).flatMap(({ project, job }) =>
    getJobClips(project, job),
  );
  const directoriesInUse = new Set(clips.map(({ takeId }) => getSegmentDirectory(takeId)));
  return files.filter(
    ({ path }) => !directoriesInUse.has(getParentDirectory(path)) && !isRecentlyShared(runtime, path),
  );
}

/** Only the latest batch still has export jobs. */
function excludeLatestBatch({ store }: Runtime, files: readonly StoredFile[]): StoredFile[] {
  const latestPaths = new Set(
    selectProjects(store.getState()).flatMap((project) =>
      project.exportJobs.map((job) => findJobExport(project, job)?.outputUri),
    ),
  );
  return files.filter(({ path }) => !latestPaths.has(path));
}

/** Returns the number of bytes freed. */
async function deleteFiles({ services }: Runtime, files: readonly StoredFile[]): Promise<number> {
  for (const { path } of files) {
    await services.fileStorage.deleteFile(path);
  }
  return sumFileSizes(files);
}

function sumFileSizes(files: readonly StoredFile[]): number {
  return sumBy(files, ({ sizeBytes }) => sizeBytes);
}
