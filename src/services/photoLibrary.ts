import type { SandboxPath } from '@/domain/sandboxPaths';

export type PhotoPermission = 'granted' | 'denied';

export interface PickedVideo {
  /** The source for `FileStorage.importFile`. */
  uri: string;
  /** The file name shown to the user. Never used as a path. */
  name: string;
}

export interface PhotoLibrary {
  /** Shows the system prompt when the user has not decided yet. */
  requestPermission(): Promise<PhotoPermission>;
  /** Never prompts. An undecided permission is `denied`. */
  getPermission(): Promise<PhotoPermission>;
  /** Returns the videos in selection order, or none when the user cancels. */
  pickVideos(): Promise<PickedVideo[]>;
  /** Deletes the picker's temporary copy of `video` if one remains. Never touches the user's original. */
  releasePickedVideo(video: PickedVideo): Promise<void>;
  /** Deletes every temporary copy of the picker, including those of an earlier process. */
  releaseAllPickedVideos(): Promise<void>;
  saveVideo(path: SandboxPath): Promise<void>;
}
