import { groupBy, sortBy, sumBy } from 'es-toolkit';

import { findJobExport } from '@/domain/exportJobs';
import { MAX_RENDER_CACHE_BYTES } from '@/domain/limits';
import { getRecord } from '@/domain/records';
import {
  getFileName,
  getParentDirectory,
  RENDER_CACHE_DIRECTORY,
  TAKES_DIRECTORY,
  UNSAVED_EXPORTS_DIRECTORY,
  type SandboxPath,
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
  /** Cached files that stayed because a queued export, a save or a recent share needs them. */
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
  const freedBytes = await deleteUnusedFiles(runtime, files);
  return { freedBytes, inUseBytes: sumFileSizes(files) - freedBytes };
}

/** Deletes the least recently used cache entries until the cache is within its limit. Never rejects. */
export async function enforceRenderCacheLimit(runtime: Runtime): Promise<void> {
  try {
    const files = await runtime.services.fileStorage.listFiles(RENDER_CACHE_DIRECTORY);
    let excessBytes = sumFileSizes(files) - MAX_RENDER_CACHE_BYTES;
    for (const entry of groupByLastUse(excludeLatestBatch(runtime, files))) {
      if (excessBytes <= 0) {
        return;
      }
      excessBytes -= await deleteUnusedFiles(runtime, entry);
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

function isFileInUse(runtime: Runtime, path: SandboxPath): boolean {
  // The directory of a segment is named after its take id.
  const directoryName = getFileName(getParentDirectory(path));
  const isSegmentOfPendingJob = selectPendingEntries(runtime.store.getState()).some(({ project, job }) =>
    getRecord(project.combinations, job.combinationId).takeIds.includes(directoryName),
  );
  return isSegmentOfPendingJob || runtime.photoSavesByPath.has(path) || isRecentlyShared(runtime, path);
}

/** Only the latest batch still has export jobs. */
function excludeLatestBatch({ store }: Runtime, files: readonly StoredFile[]): StoredFile[] {
  const latestPaths = new Set(
    selectProjects(store.getState()).flatMap((project) =>
      project.exportJobs
        .filter(({ status }) => status === 'completed')
        .map((job) => findJobExport(project, job)?.outputUri),
    ),
  );
  return files.filter(({ path }) => !latestPaths.has(path));
}

/** Checks each file right before its deletion, because an export can start meanwhile. Returns the bytes freed. */
async function deleteUnusedFiles(runtime: Runtime, files: readonly StoredFile[]): Promise<number> {
  let freedBytes = 0;
  for (const { path, sizeBytes } of files) {
    if (!isFileInUse(runtime, path)) {
      await runtime.services.fileStorage.deleteFile(path);
      freedBytes += sizeBytes;
    }
  }
  return freedBytes;
}

function sumFileSizes(files: readonly StoredFile[]): number {
  return sumBy(files, ({ sizeBytes }) => sizeBytes);
}
