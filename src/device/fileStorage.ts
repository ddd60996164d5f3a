import { File, Paths } from 'expo-file-system';
// The class API lists, writes and deletes on the JavaScript thread, and its free space on iOS omits what
// the system purges on demand. These asynchronous functions have neither limitation.
import {
  deleteAsync,
  getFreeDiskStorageAsync,
  getInfoAsync,
  makeDirectoryAsync,
  readDirectoryAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';

import type { SandboxPath } from '@/domain/sandboxPaths';
import type { FileStorage, StoredFile } from '@/services/fileStorage';

// A directory's URI ends with a slash.
const DOCUMENTS_URI = Paths.document.uri;
const CACHE_URI = Paths.cache.uri;

// `Paths.join` leaves characters such as `[` unencoded, which Android's URI parser refuses.
function getUri(path: SandboxPath): string {
  const [rootName, ...segments] = path.split('/');
  const rootUri = rootName === 'documents' ? DOCUMENTS_URI : CACHE_URI;
  return rootUri + segments.map(encodeURIComponent).join('/');
}

function createParentDirectory(uri: string): Promise<void> {
  return makeDirectoryAsync(uri.slice(0, uri.lastIndexOf('/')), { intermediates: true });
}

async function hasFile(path: SandboxPath): Promise<boolean> {
  const info = await getInfoAsync(getUri(path));
  return info.exists && !info.isDirectory;
}

async function writeText(path: SandboxPath, text: string): Promise<void> {
  const uri = getUri(path);
  await createParentDirectory(uri);
  await writeAsStringAsync(uri, text);
}

async function moveFromUri(sourceUri: string, destination: SandboxPath): Promise<void> {
  const destinationUri = getUri(destination);
  await createParentDirectory(destinationUri);
  await new File(sourceUri).move(new File(destinationUri), { overwrite: true });
}

/** For a file without a video MIME type, Android's picker returns the `content://` URI of the user's original. */
export function isPickerCopy(uri: string): boolean {
  return uri.startsWith('file://');
}

async function importFile(sourceUri: string, destination: SandboxPath): Promise<void> {
  // Moving needs no additional space.
  if (isPickerCopy(sourceUri)) return moveFromUri(sourceUri, destination);

  const destinationUri = getUri(destination);
  await createParentDirectory(destinationUri);
  await new File(sourceUri).copy(new File(destinationUri), { overwrite: true });
}

function deletePath(path: SandboxPath): Promise<void> {
  return deleteAsync(getUri(path), { idempotent: true });
}

async function listEntryNames(directory: SandboxPath): Promise<string[]> {
  try {
    const names = await readDirectoryAsync(getUri(directory));
    // iOS decomposes accented letters in file names, whereas stored paths are composed.
    return names.map((name) => name.normalize('NFC'));
  } catch (error) {
    // Checked after the read, because a concurrent deletion would invalidate an earlier check.
    if (Paths.info(getUri(directory)).exists) throw error;
    return [];
  }
}

async function listFiles(directory: SandboxPath): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  // Sequential, because every Expo module shares one native queue.
  for (const name of await listEntryNames(directory)) {
    const path: SandboxPath = `${directory}/${name}`;
    const uri = getUri(path);
    // `getInfoAsync` would traverse a directory to sum its size.
    if (Paths.info(uri).isDirectory) {
      files.push(...(await listFiles(path)));
      continue;
    }
    const info = await getInfoAsync(uri);
    if (info.exists) files.push({ path, sizeBytes: info.size, modifiedAtMs: info.modificationTime * 1000 });
  }
  return files;
}

export const deviceFileStorage: FileStorage = {
  getUri,
  getAbsolutePath: (path) => decodeURIComponent(getUri(path).slice('file://'.length)),
  importFile,
  hasFile,
  listFiles,
  readText: (path) => new File(getUri(path)).text(),
  writeText,
  moveFile: (source, destination) => moveFromUri(getUri(source), destination),
  createDirectory: (directory) => makeDirectoryAsync(getUri(directory), { intermediates: true }),
  deleteFile: deletePath,
  deleteDirectory: deletePath,
  getFreeBytes: getFreeDiskStorageAsync,
};
