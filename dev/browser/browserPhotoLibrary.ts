import { getFileName } from '@/domain/sandboxPaths';
import type { PhotoLibrary, PhotoPermission } from '@/services/photoLibrary';

import { openVideoPicker } from './components/VideoPicker';
import { devSettings, recordActivity } from './devSettings';
import { callServer } from './serverClient';

function getPermission(): Promise<PhotoPermission> {
  return Promise.resolve(devSettings.getValue().permission);
}

export const browserPhotoLibrary: PhotoLibrary = {
  getPermission,
  requestPermission: getPermission,
  pickVideos: openVideoPicker,
  releasePickedVideo(video) {
    URL.revokeObjectURL(video.uri);
    return Promise.resolve();
  },
  // Object URLs do not outlive their page.
  releaseAllPickedVideos: () => Promise.resolve(),
  async saveVideo(path) {
    if ((await getPermission()) === 'denied') throw new Error(`Cannot save ${path}: permission is denied`);
    await callServer('saveVideo', { path });
    recordActivity({ kind: 'saved', fileName: getFileName(path) });
  },
};
