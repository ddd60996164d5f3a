import type { SandboxPath } from '@/domain/sandboxPaths';
import type { FileStorage, StoredFile } from '@/services/fileStorage';

const DEFAULT_FREE_BYTES = 64_000_000_000;

interface MemoryFile extends Omit<StoredFile, 'path'> {
  text: string;
}

export interface MemoryFileStorage extends FileStorage {
  /** Returns the sorted paths of the files below `directory`, or of all files. */
  getPaths(directory?: SandboxPath): SandboxPath[];
  /** Adds a placeholder file that reports `sizeBytes`, regardless of the free space. */
  addFile(path: SandboxPath, sizeBytes?: number): void;
  /** A write of more than `freeBytes` fails. Writes do not reduce the value. */
  setFreeBytes(freeBytes: number): void;
  /** Deletes everything under `cache/`, as the operating system may. */
  purgeCache(): void;
}

/** Turns an exception of `operation` into a rejection, as asynchronous file APIs do. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

/** An imported file contains its source URI. `modifiedAtMs` is the sequence number of the write. */
export function createMemoryFileStorage(): MemoryFileStorage {
  const files = new Map<SandboxPath, MemoryFile>();
  let freeBytes = DEFAULT_FREE_BYTES;
  let writeCount = 0;

  function getFile(path: SandboxPath): MemoryFile {
    const file = files.get(path);
    if (!file) throw new Error(`ENOENT: no such file, path ${path}`);
    return file;
  }

  function setFile(path: SandboxPath, text: string, sizeBytes: number): void {
    writeCount += 1;
    files.set(path, { text, sizeBytes, modifiedAtMs: writeCount });
  }

  function writeFile(path: SandboxPath, text: string): void {
    if (text.length > freeBytes) throw new Error(`ENOSPC: no space left on device, path ${path}`);
    setFile(path, text, text.length);
  }

  function findPaths(prefix: string): SandboxPath[] {
    return [...files.keys()].filter((path) => path.startsWith(prefix)).sort();
  }

  function deletePaths(paths: SandboxPath[]): void {
    for (const path of paths) files.delete(path);
  }

  return {
    getUri: (path) => `file:///sandbox/${encodeURI(path)}`,
    getAbsolutePath: (path) => `/sandbox/${path}`,
    importFile: (sourceUri, destination) => runAsync(() => writeFile(destination, sourceUri)),
    hasFile: (path) => Promise.resolve(files.has(path)),
    listFiles: (directory) =>
      runAsync(() =>
        findPaths(`${directory}/`).map((path) => {
          const { sizeBytes, modifiedAtMs } = getFile(path);
          return { path, sizeBytes, modifiedAtMs };
        }),
      ),
    readText: (path) => runAsync(() => getFile(path).text),
    writeText: (path, text) => runAsync(() => writeFile(path, text)),
    moveFile: (source, destination) =>
      runAsync(() => {
        const file = getFile(source);
        files.delete(source);
        files.set(destination, file);
      }),
    createDirectory: () => Promise.resolve(),
    deleteFile: (path) => runAsync(() => deletePaths([path])),
    deleteDirectory: (directory) => runAsync(() => deletePaths(findPaths(`${directory}/`))),
    getFreeBytes: () => Promise.resolve(freeBytes),

    getPaths: (directory) => findPaths(directory ? `${directory}/` : ''),
    addFile: (path, sizeBytes = 1) => setFile(path, '', sizeBytes),
    setFreeBytes: (value) => {
      freeBytes = value;
    },
    purgeCache: () => deletePaths(findPaths('cache/')),
  };
}
