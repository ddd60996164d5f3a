import { updateExport } from '@/domain/exportOutcomes';
import { createExportFileName } from '@/domain/fileNames';
import type { ExportRecord } from '@/domain/model';
import { SAVED_EXPORTS_DIRECTORY, UNSAVED_EXPORTS_DIRECTORY, type SandboxPath } from '@/domain/sandboxPaths';
import { selectProjects } from '@/store/selectors';

import type { Runtime } from '../runtime';

export function getSavedExportPath(fileName: string): SandboxPath {
  return `${SAVED_EXPORTS_DIRECTORY}/${fileName}`;
}

/** Returns a path outside the cache whose file name no file and no export of any project has. */
export async function findUnusedExportPath(
  runtime: Runtime,
  projectName: string,
  combinationCode: string,
): Promise<SandboxPath> {
  const projects = selectProjects(runtime.store.getState());
  for (let copyNumber = 1; ; copyNumber += 1) {
    const fileName = createExportFileName(projectName, combinationCode, copyNumber);
    const path: SandboxPath = `${UNSAVED_EXPORTS_DIRECTORY}/${fileName}`;
    const isUsed =
      projects.some((project) => project.exports.some((record) => record.fileName === fileName)) ||
      (await isPathUsed(runtime, path)) ||
      (await isPathUsed(runtime, getSavedExportPath(fileName)));
    if (!isUsed) {
      return path;
    }
  }
}

/** Records that the photo library has the video, and moves the app's copy to the cache. Never rejects. */
export async function confirmSave(
  { projectWriter, services, store }: Runtime,
  projectId: string,
  record: ExportRecord,
): Promise<void> {
  let outputUri = getSavedExportPath(record.fileName);
  try {
    if (record.outputUri !== outputUri && (await services.fileStorage.hasFile(record.outputUri))) {
      await services.fileStorage.moveFile(record.outputUri, outputUri);
    }
    // A project that was deleted during the save has released only the video's old path.
    if (!store.getState().projectsById.has(projectId)) {
      await services.fileStorage.deleteFile(outputUri);
    }
  } catch (error) {
    services.logError(`Moving export ${record.id} to the cache failed; the next launch moves it`, error);
    outputUri = record.outputUri;
  }
  projectWriter.updateProject(projectId, (project) =>
    updateExport(project, record.id, { saveStatus: 'saved', error: null, outputUri }),
  );
}

async function isPathUsed(
  { photoSavesByPath, projectWriter, services }: Runtime,
  path: SandboxPath,
): Promise<boolean> {
  return (
    projectWriter.isAwaitingDeletion(path) || photoSavesByPath.has(path) || services.fileStorage.hasFile(path)
  );
}
