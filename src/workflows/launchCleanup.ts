import { uniq } from 'es-toolkit';

import { getRenderedVideoPaths } from '@/domain/projectFiles';
import {
  getFileName,
  getParentDirectory,
  SEGMENTS_DIRECTORY,
  TAKES_DIRECTORY,
  TEMPORARY_DIRECTORY,
  UNSAVED_EXPORTS_DIRECTORY,
} from '@/domain/sandboxPaths';
import { selectProjects } from '@/store/selectors';

import { confirmSave, getSavedExportPath } from './exporting/exportFiles';
import type { Runtime } from './runtime';

/** Completes or deletes what an earlier process left half done. Must finish before any import or export. */
export async function recoverInterruptedFiles(runtime: Runtime): Promise<void> {
  const { fileStorage, logError, photoLibrary } = runtime.services;
  try {
    await fileStorage.deleteDirectory(TEMPORARY_DIRECTORY);
    await confirmInterruptedSaves(runtime);
    await deleteUnreferencedVideos(runtime);
    await photoLibrary.releaseAllPickedVideos();
  } catch (error) {
    logError('Recovering the files of an earlier process failed', error);
  }
}

/** Must finish before any import, whose files precede its take. */
export async function deleteUnreferencedTakeFiles({ services, store }: Runtime): Promise<void> {
  const takeIds = new Set(selectProjects(store.getState()).flatMap(({ takes }) => takes.map(({ id }) => id)));
  try {
    for (const rootDirectory of [TAKES_DIRECTORY, SEGMENTS_DIRECTORY] as const) {
      const files = await services.fileStorage.listFiles(rootDirectory);
      for (const directory of uniq(files.map(({ path }) => getParentDirectory(path)))) {
        if (directory !== rootDirectory && !takeIds.has(getFileName(directory))) {
          await services.fileStorage.deleteDirectory(directory);
        }
      }
    }
  } catch (error) {
    services.logError('Deleting unreferenced take files failed', error);
  }
}

/** A video moves to the cache only after the photo library has accepted it. */
async function confirmInterruptedSaves(runtime: Runtime): Promise<void> {
  for (const project of selectProjects(runtime.store.getState())) {
    for (const record of project.exports.filter(({ outputUri }) =>
      outputUri.startsWith(UNSAVED_EXPORTS_DIRECTORY),
    )) {
      if (
        record.saveStatus === 'saved' ||
        (await runtime.services.fileStorage.hasFile(getSavedExportPath(record.fileName)))
      ) {
        await confirmSave(runtime, project.id, record);
      }
    }
  }
}

async function deleteUnreferencedVideos({ services, store }: Runtime): Promise<void> {
  const referencedPaths = new Set(selectProjects(store.getState()).flatMap(getRenderedVideoPaths));
  for (const { path } of await services.fileStorage.listFiles(UNSAVED_EXPORTS_DIRECTORY)) {
    if (!referencedPaths.has(path)) {
      await services.fileStorage.deleteFile(path);
    }
  }
}
