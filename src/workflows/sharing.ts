import { TEMPORARY_DIRECTORY, type SandboxPath } from '@/domain/sandboxPaths';
import type { SharedMimeType } from '@/services/shareSheet';

import type { Runtime } from './runtime';

/** On Android the receiving app reads a shared file after the share sheet has closed. */
const SHARED_FILE_RETENTION_MS = 10 * 60 * 1000;

/** `shared` includes a dismissed share sheet. `missing`: none of the files exists any more. */
export type ShareResult = 'shared' | 'missing' | 'failed';

/** Offers those of `paths` that still exist in the system share sheet. */
export function shareVideos(runtime: Runtime, paths: readonly SandboxPath[]): Promise<ShareResult> {
  return shareFiles(runtime, 'video/mp4', async () => {
    const fileExists = await Promise.all(paths.map((path) => runtime.services.fileStorage.hasFile(path)));
    return paths.filter((_, index) => fileExists[index]);
  });
}

/** Offers `text` as a file. `fileName` must be a single path segment, such as one built from a slug. */
export function shareText(
  runtime: Runtime,
  fileName: string,
  text: string,
  mimeType: SharedMimeType,
): Promise<ShareResult> {
  const { fileStorage, generators } = runtime.services;
  return shareFiles(runtime, mimeType, async () => {
    const path: SandboxPath = `${TEMPORARY_DIRECTORY}/${generators.createId()}/${fileName}`;
    await fileStorage.writeText(path, text);
    return [path];
  });
}

export function isRecentlyShared({ services, sharedAtMsByPath }: Runtime, path: SandboxPath): boolean {
  const sharedAtMs = sharedAtMsByPath.get(path);
  return (
    sharedAtMs !== undefined &&
    services.generators.getCurrentTime().getTime() - sharedAtMs < SHARED_FILE_RETENTION_MS
  );
}

async function shareFiles(
  { services, sharedAtMsByPath }: Runtime,
  mimeType: SharedMimeType,
  preparePaths: () => Promise<SandboxPath[]>,
): Promise<ShareResult> {
  try {
    const paths = await preparePaths();
    if (paths.length === 0) {
      return 'missing';
    }
    const sharedAtMs = services.generators.getCurrentTime().getTime();
    paths.forEach((path) => sharedAtMsByPath.set(path, sharedAtMs));
    await services.shareSheet.shareFiles(paths, mimeType);
    return 'shared';
  } catch (error) {
    services.logError(`Sharing files of type ${mimeType} failed`, error);
    return 'failed';
  }
}
