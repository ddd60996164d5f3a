import { getFileName, TEMPORARY_DIRECTORY, type SandboxPath } from '@/domain/sandboxPaths';

import { throwIfDiskIsFull } from './failures';
import type { MediaContext } from './mediaContext';

/** Runs `task` with a new empty directory, which is deleted afterwards. */
export async function runInWorkDirectory<Result>(
  { fileStorage, createId, logError }: MediaContext,
  task: (workDirectory: SandboxPath) => Promise<Result>,
): Promise<Result> {
  const workDirectory: SandboxPath = `${TEMPORARY_DIRECTORY}/${createId()}`;
  try {
    await fileStorage.createDirectory(workDirectory);
    return await task(workDirectory);
  } catch (error) {
    // Deleting the incomplete files frees space, so the check comes first.
    await throwIfDiskIsFull(fileStorage, error);
    throw error;
  } finally {
    await fileStorage
      .deleteDirectory(workDirectory)
      .catch((error: unknown) => logError(`Failed to delete workDirectory ${workDirectory}`, error));
  }
}

/** Moves a complete file to a unique temporary path that outlives its work directory. */
export async function moveOutOfWorkDirectory(
  { fileStorage, createId }: MediaContext,
  path: SandboxPath,
): Promise<SandboxPath> {
  const destination: SandboxPath = `${TEMPORARY_DIRECTORY}/${createId()}-${getFileName(path)}`;
  await fileStorage.moveFile(path, destination);
  return destination;
}
