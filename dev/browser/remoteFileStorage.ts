import type { FileStorage } from '@/services/fileStorage';

import { callServer, fetchOrThrow, getProfileUrl, uploadFile } from './serverClient';

export function createRemoteFileStorage(sandboxDirectory: string): FileStorage {
  return {
    getUri: (path) => getProfileUrl(`sandbox/${path}`),
    getAbsolutePath: (path) => `${sandboxDirectory}/${path}`,
    async importFile(sourceUri, destination) {
      const response = await fetchOrThrow(sourceUri);
      await uploadFile(destination, await response.blob());
    },
    hasFile: (path) => callServer('hasFile', { path }),
    listFiles: (path) => callServer('listFiles', { path }),
    readText: (path) => callServer('readText', { path }),
    writeText: uploadFile,
    moveFile: (source, destination) => callServer('moveFile', { source, destination }),
    createDirectory: (path) => callServer('createDirectory', { path }),
    deleteFile: (path) => callServer('deleteFile', { path }),
    deleteDirectory: (path) => callServer('deleteDirectory', { path }),
    getFreeBytes: () => callServer('getFreeBytes'),
  };
}
