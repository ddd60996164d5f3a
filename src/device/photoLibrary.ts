import { deleteAsync } from 'expo-file-system/legacy';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

import type { SandboxPath } from '@/domain/sandboxPaths';
import type { PhotoLibrary, PhotoPermission, PickedVideo } from '@/services/photoLibrary';

import { deviceFileStorage, isPickerCopy } from './fileStorage';

/** Where expo-image-picker writes its copies on both platforms. */
const PICKER_CACHE_DIRECTORY = 'cache/ImagePicker';

// The system picker needs no read access. On Android 13 and later, write-only access maps to no runtime
// permission and is always granted.
const WRITE_ONLY = true;

function toPhotoPermission({ granted }: { granted: boolean }): PhotoPermission {
  return granted ? 'granted' : 'denied';
}

async function pickVideos(): Promise<PickedVideo[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  });
  if (result.canceled) return [];
  return result.assets.map(({ uri, fileName }, index) => ({ uri, name: fileName ?? `Video ${index + 1}` }));
}

async function releasePickedVideo({ uri }: PickedVideo): Promise<void> {
  if (isPickerCopy(uri)) await deleteAsync(uri, { idempotent: true });
}

async function saveVideo(path: SandboxPath): Promise<void> {
  await Asset.create(deviceFileStorage.getUri(path));
}

export const devicePhotoLibrary: PhotoLibrary = {
  requestPermission: async () => toPhotoPermission(await requestPermissionsAsync(WRITE_ONLY)),
  getPermission: async () => toPhotoPermission(await getPermissionsAsync(WRITE_ONLY)),
  pickVideos,
  releasePickedVideo,
  releaseAllPickedVideos: () => deviceFileStorage.deleteDirectory(PICKER_CACHE_DIRECTORY),
  saveVideo,
};
