import type { SandboxPath } from '@/domain/sandboxPaths';

export interface StoredFile {
  path: SandboxPath;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** The app sandbox. Methods that write create missing parent directories and replace an existing file. */
export interface FileStorage {
  /** Returns the URI from which players and images load `path`. */
  getUri(path: SandboxPath): string;
  /** Returns the decoded absolute path that FFmpeg opens. */
  getAbsolutePath(path: SandboxPath): string;
  /** Brings a `PickedVideo.uri` into the sandbox. The user's original stays untouched. */
  importFile(sourceUri: string, destination: SandboxPath): Promise<void>;
  hasFile(path: SandboxPath): Promise<boolean>;
  /** Lists the files below `directory` at any depth. A missing directory has none. */
  listFiles(directory: SandboxPath): Promise<StoredFile[]>;
  readText(path: SandboxPath): Promise<string>;
  writeText(path: SandboxPath, text: string): Promise<void>;
  moveFile(source: SandboxPath, destination: SandboxPath): Promise<void>;
  /** Creates `directory` and its parents. An existing directory is not an error. */
  createDirectory(directory: SandboxPath): Promise<void>;
  /** A missing file is not an error. */
  deleteFile(path: SandboxPath): Promise<void>;
  /** Deletes `directory` with its contents. A missing directory is not an error. */
  deleteDirectory(directory: SandboxPath): Promise<void>;
  getFreeBytes(): Promise<number>;
}
