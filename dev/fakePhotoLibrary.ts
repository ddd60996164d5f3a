import { getFileName, type SandboxPath } from '@/domain/sandboxPaths';
import type { FileStorage } from '@/services/fileStorage';
import type { PhotoLibrary, PhotoPermission, PickedVideo } from '@/services/photoLibrary';

import { MethodControl } from './MethodControl';

export interface FakePhotoLibrary extends PhotoLibrary {
  readonly controls: {
    requestPermission: MethodControl;
    pickVideos: MethodControl;
    saveVideo: MethodControl<SandboxPath>;
  };
  /** The file names of the successful saves, oldest first. */
  readonly savedFileNames: string[];
  /** The URIs of picked videos whose temporary copy has not been released. */
  readonly unreleasedUris: Set<string>;
  setPermission(permission: PhotoPermission): void;
  /** Sets the file names that each following `pickVideos` returns. None means that the user cancels. */
  setSelection(fileNames: readonly string[]): void;
}

export function createFakePhotoLibrary(fileStorage: FileStorage): FakePhotoLibrary {
  const controls: FakePhotoLibrary['controls'] = {
    requestPermission: new MethodControl(),
    pickVideos: new MethodControl(),
    saveVideo: new MethodControl(),
  };
  const savedFileNames: string[] = [];
  const unreleasedUris = new Set<string>();
  let permission: PhotoPermission = 'granted';
  let selection: PickedVideo[] = [];

  return {
    controls,
    savedFileNames,
    unreleasedUris,
    async requestPermission() {
      await controls.requestPermission.handleCall();
      return permission;
    },
    getPermission: () => Promise.resolve(permission),
    async pickVideos() {
      await controls.pickVideos.handleCall();
      for (const video of selection) unreleasedUris.add(video.uri);
      return [...selection];
    },
    releasePickedVideo(video) {
      unreleasedUris.delete(video.uri);
      return Promise.resolve();
    },
    releaseAllPickedVideos() {
      unreleasedUris.clear();
      return Promise.resolve();
    },
    async saveVideo(path) {
      await controls.saveVideo.handleCall(path);
      if (permission === 'denied') throw new Error(`Cannot save ${path}: permission is denied`);
      if (!(await fileStorage.hasFile(path))) throw new Error(`Cannot save ${path}: the file does not exist`);
      savedFileNames.push(getFileName(path));
    },

    setPermission: (value) => {
      permission = value;
    },
    setSelection: (fileNames) => {
      selection = fileNames.map((name) => ({ name, uri: `file:///picker/${encodeURIComponent(name)}` }));
    },
  };
}
