// The actions of the recovery screen. They read stored data without interpreting or changing it.
import { TAKES_DIRECTORY, UNSAVED_EXPORTS_DIRECTORY } from '@/domain/sandboxPaths';
import { isAppKey } from '@/store/persistence/storageKeys';

import { VIDEO_EXTENSION_PATTERN } from './importing/analyzeVideo';
import type { Runtime } from './runtime';
import { shareText, shareVideos, type ShareResult } from './sharing';

/** Shares one JSON file with the raw value of every storage key, or `null` where reading fails. */
export async function shareStoredData(runtime: Runtime): Promise<ShareResult> {
  const { keyValueStorage, logError } = runtime.services;
  try {
    const keys = (await keyValueStorage.getAllKeys()).filter(isAppKey);
    const entries = await Promise.all(
      keys.map(async (key) => [key, await keyValueStorage.getItem(key).catch(() => null)] as const),
    );
    return await shareText(
      runtime,
      'takemix-data.json',
      JSON.stringify(Object.fromEntries(entries)),
      'application/json',
    );
  } catch (error) {
    logError('Listing the storage keys failed', error);
    return 'failed';
  }
}

/** Shares the videos that may exist nowhere else: exports that are not in the photo library, and takes. */
export async function shareStoredVideos(runtime: Runtime): Promise<ShareResult> {
  const { fileStorage, logError } = runtime.services;
  try {
    const files = [
      ...(await fileStorage.listFiles(UNSAVED_EXPORTS_DIRECTORY)),
      ...(await fileStorage.listFiles(TAKES_DIRECTORY)),
    ];
    const videoPaths = files.map(({ path }) => path).filter((path) => VIDEO_EXTENSION_PATTERN.test(path));
    return await shareVideos(runtime, videoPaths);
  } catch (error) {
    logError('Listing the stored videos failed', error);
    return 'failed';
  }
}
