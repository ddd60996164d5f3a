import { constants, type Stats } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { SandboxPath } from '@/domain/sandboxPaths';
import type { FileStorage, StoredFile } from '@/services/fileStorage';

/** Resolves with `fallback` when `operation` fails because its path does not exist. */
async function recoverFromMissingPath<Value>(operation: Promise<Value>, fallback: Value): Promise<Value> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return fallback;
    throw error;
  }
}

function findStats(absolutePath: string): Promise<Stats | null> {
  return recoverFromMissingPath<Stats | null>(fs.stat(absolutePath), null);
}

/**
 * Keeps the sandbox in `rootDirectory`, and throws a `RangeError` for a path that resolves outside it.
 * `importFile` copies from a file path or a `file:` URI.
 */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  const absoluteRoot = path.resolve(rootDirectory);

  function getAbsolutePath(sandboxPath: SandboxPath): string {
    const absolutePath = path.resolve(absoluteRoot, sandboxPath);
    if (!absolutePath.startsWith(absoluteRoot + path.sep)) {
      throw new RangeError(`path must resolve inside the sandbox, received "${sandboxPath}"`);
    }
    return absolutePath;
  }

  async function prepareDestination(destination: SandboxPath): Promise<string> {
    const absolutePath = getAbsolutePath(destination);
    await fs.mkdir(path.dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  async function listEntry(entryPath: SandboxPath): Promise<StoredFile[]> {
    const stats = await findStats(getAbsolutePath(entryPath));
    if (!stats) return [];
    if (stats.isDirectory()) return listFiles(entryPath);
    return [{ path: entryPath, sizeBytes: stats.size, modifiedAtMs: stats.mtimeMs }];
  }

  async function listFiles(directory: SandboxPath): Promise<StoredFile[]> {
    const names = await recoverFromMissingPath(fs.readdir(getAbsolutePath(directory)), []);
    const filesByEntry = await Promise.all(names.map((name) => listEntry(`${directory}/${name}`)));
    return filesByEntry.flat();
  }

  return {
    getAbsolutePath,
    listFiles,
    getUri: (sandboxPath) => pathToFileURL(getAbsolutePath(sandboxPath)).href,
    async importFile(sourceUri, destination) {
      const sourcePath = sourceUri.startsWith('file://') ? fileURLToPath(sourceUri) : sourceUri;
      await fs.copyFile(sourcePath, await prepareDestination(destination), constants.COPYFILE_FICLONE);
    },
    async hasFile(sandboxPath) {
      const stats = await findStats(getAbsolutePath(sandboxPath));
      return stats?.isFile() ?? false;
    },
    async readText(sandboxPath) {
      return fs.readFile(getAbsolutePath(sandboxPath), 'utf8');
    },
    async writeText(sandboxPath, text) {
      await fs.writeFile(await prepareDestination(sandboxPath), text);
    },
    async moveFile(source, destination) {
      await fs.rename(getAbsolutePath(source), await prepareDestination(destination));
    },
    async createDirectory(directory) {
      await fs.mkdir(getAbsolutePath(directory), { recursive: true });
    },
    async deleteFile(sandboxPath) {
      await fs.rm(getAbsolutePath(sandboxPath), { force: true });
    },
    async deleteDirectory(directory) {
      await fs.rm(getAbsolutePath(directory), { force: true, recursive: true, maxRetries: 3 });
    },
    async getFreeBytes() {
      await fs.mkdir(absoluteRoot, { recursive: true });
      const { bavail, bsize } = await fs.statfs(absoluteRoot);
      return bavail * bsize;
    },
  };
}
