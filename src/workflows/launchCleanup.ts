import { difference, uniq } from 'es-toolkit';

import type { Take } from '@/domain/model';
import { getRenderedVideoPaths } from '@/domain/projectFiles';
import {
  getFileName,
  getParentDirectory,
  SAVED_EXPORTS_DIRECTORY,
  SEGMENTS_DIRECTORY,
  TAKES_DIRECTORY,
  TEMPORARY_DIRECTORY,
  UNSAVED_EXPORTS_DIRECTORY,
  type SandboxPath,
} from '@/domain/sandboxPaths';
import { selectProjects } from '@/store/selectors';

import { confirmSave, getSavedExportPath } from './exporting/exportFiles';
import type { Runtime } from './runtime';
import { THUMBNAIL_EXTENSION } from './takeFiles';

/** Completes or deletes what an earlier process left half done. Must finish before any import or export. */
export function recoverInterruptedFiles(runtime: Runtime): Promise<void> {
  const { fileStorage, photoLibrary } = runtime.services;
  return settleCleanupTasks(runtime, [
    fileStorage.deleteDirectory(TEMPORARY_DIRECTORY),
    recoverUnsavedVideos(runtime),
    photoLibrary.releaseAllPickedVideos(),
  ]);
}

/** Must finish before any import or new thumbnail, whose files precede their record. */
export function deleteUnreferencedFiles(runtime: Runtime): Promise<void> {
  const takes = selectProjects(runtime.store.getState()).flatMap((project) => project.takes);
  return settleCleanupTasks(runtime, [
    deleteUnreferencedTakeFiles(runtime, TAKES_DIRECTORY, takes),
    deleteUnreferencedTakeFiles(runtime, SEGMENTS_DIRECTORY, takes),
    deleteUnreferencedCachedVideos(runtime),
  ]);
}

async function settleCleanupTasks({ services }: Runtime, tasks: readonly Promise<void>[]): Promise<void> {
  for (const result of await Promise.allSettled(tasks)) {
    if (result.status === 'rejected') {
      services.logError('A launch cleanup task failed; the next launch repeats it', result.reason);
    }
  }
}

async function recoverUnsavedVideos(runtime: Runtime): Promise<void> {
  const { fileStorage } = runtime.services;
  const files = await fileStorage.listFiles(UNSAVED_EXPORTS_DIRECTORY);
  const existingPaths = new Set(files.map(({ path }) => path));
  const referencedPaths = selectProjects(runtime.store.getState()).flatMap(getRenderedVideoPaths);
  await confirmInterruptedSaves(runtime, existingPaths);
  for (const path of difference([...existingPaths], referencedPaths)) {
    await fileStorage.deleteFile(path);
  }
}

/** A video moves to the cache only after the photo library has accepted it. */
async function confirmInterruptedSaves(
  runtime: Runtime,
  unsavedVideoPaths: ReadonlySet<SandboxPath>,
): Promise<void> {
  for (const project of selectProjects(runtime.store.getState())) {
    const records = project.exports.filter(({ outputUri }) =>
      outputUri.startsWith(UNSAVED_EXPORTS_DIRECTORY),
    );
    for (const record of records) {
      const isInCache =
        !unsavedVideoPaths.has(record.outputUri) &&
        (await runtime.services.fileStorage.hasFile(getSavedExportPath(record.fileName)));
      if (isInCache || record.saveStatus === 'saved') {
        await confirmSave(runtime, project.id, record);
      }
    }
  }
}

/** `rootDirectory` holds one directory per take id. */
async function deleteUnreferencedTakeFiles(
  { services: { fileStorage } }: Runtime,
  rootDirectory: SandboxPath,
  takes: readonly Take[],
): Promise<void> {
  const takeIds = new Set(takes.map(({ id }) => id));
  const thumbnailPaths = new Set(takes.map(({ thumbnailUri }) => thumbnailUri));
  const paths = (await fileStorage.listFiles(rootDirectory)).map(({ path }) => path);
  for (const directory of uniq(paths.map(getParentDirectory))) {
    if (directory !== rootDirectory && !takeIds.has(getFileName(directory))) {
      await fileStorage.deleteDirectory(directory);
    }
  }
  for (const path of paths) {
    if (path.endsWith(THUMBNAIL_EXTENSION) && !thumbnailPaths.has(path)) {
      await fileStorage.deleteFile(path);
    }
  }
}

/** Compares file names, because a running export moves its video here before its `outputUri` changes. */
async function deleteUnreferencedCachedVideos({ services: { fileStorage }, store }: Runtime): Promise<void> {
  const files = await fileStorage.listFiles(SAVED_EXPORTS_DIRECTORY);
  const unreferencedNames = new Set(files.map(({ path }) => getFileName(path)));
  for (const project of selectProjects(store.getState())) {
    project.exports.forEach(({ fileName }) => unreferencedNames.delete(fileName));
  }
  for (const fileName of unreferencedNames) {
    await fileStorage.deleteFile(getSavedExportPath(fileName));
  }
}
