import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { deviceFileStorage } from './fileStorage';

// Both doubles use a real directory and fail where the library fails, such as on a missing parent.
jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  const sandboxDirectory = fs.mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/takemix sandbox `);
  const sandboxUri = jest.requireActual('node:url').pathToFileURL(sandboxDirectory);
  return {
    Paths: {
      document: { uri: `${sandboxUri}/Documents/` },
      cache: { uri: `${sandboxUri}/Caches/` },
      info(uri) {
        const stats = fs.statSync(new URL(uri), { throwIfNoEntry: false });
        return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
      },
    },
    File: class {
      constructor(uri) {
        this.url = new URL(uri.replace('content://provider', `${sandboxUri}/Provider`));
      }
      text() {
        return fs.promises.readFile(this.url, 'utf8');
      }
      copy(destination) {
        return fs.promises.copyFile(this.url, destination.url);
      }
      async move(destination, options) {
        if (fs.existsSync(destination.url) && !options?.overwrite) {
          throw new Error('Destination already exists');
        }
        await fs.promises.rename(this.url, destination.url);
      }
    },
  };
});

jest.mock('expo-file-system/legacy', () => {
  const fs = jest.requireActual('node:fs');
  return {
    deleteAsync: (uri, options) =>
      fs.promises.rm(new URL(uri), { recursive: true, force: options.idempotent }),
    getFreeDiskStorageAsync: async () => 5_000_000,
    makeDirectoryAsync: (uri, options) =>
      fs.promises.mkdir(new URL(uri), { recursive: options.intermediates }),
    readDirectoryAsync: jest.fn((uri) => fs.promises.readdir(new URL(uri))),
    writeAsStringAsync: (uri, text) => fs.promises.writeFile(new URL(uri), text),
    async getInfoAsync(uri) {
      const stats = fs.statSync(new URL(uri), { throwIfNoEntry: false });
      if (!stats) return { exists: false, isDirectory: false };
      const modificationTime = stats.mtimeMs / 1000;
      return { exists: true, isDirectory: stats.isDirectory(), size: stats.size, modificationTime };
    },
  };
});

const SANDBOX_DIRECTORY = dirname(fileURLToPath(Paths.document.uri));

async function createFile(relativePath, text = 'data') {
  const absolutePath = join(SANDBOX_DIRECTORY, relativePath);
  await mkdir(dirname(absolutePath), { recursive: true });
  await writeFile(absolutePath, text);
  return absolutePath;
}

async function listPaths(directory) {
  return (await deviceFileStorage.listFiles(directory)).map((file) => file.path);
}

afterEach(() => rm(SANDBOX_DIRECTORY, { recursive: true, force: true }));

it('percent-encodes each segment of a URI', () => {
  const uri = deviceFileStorage.getUri('cache/exports/é [50%] #1.mp4');

  expect(uri).toBe(`${Paths.cache.uri}exports/%C3%A9%20%5B50%25%5D%20%231.mp4`);
});

it('decodes the absolute path', () => {
  const absolutePath = deviceFileStorage.getAbsolutePath('documents/é 50%.mp4');

  expect(absolutePath).toBe(`${SANDBOX_DIRECTORY}/Documents/é 50%.mp4`);
});

it('writes text into a missing directory', async () => {
  await deviceFileStorage.writeText('documents/takes/1/levels.json', '[-40]');

  expect(await readFile(join(SANDBOX_DIRECTORY, 'Documents/takes/1/levels.json'), 'utf8')).toBe('[-40]');
});

it('imports a picked file into a missing directory', async () => {
  const pickedPath = await createFile('Caches/ImagePicker/1.mov', 'video');

  await deviceFileStorage.importFile(pathToFileURL(pickedPath).href, 'documents/takes/1/video.mov');

  expect(await deviceFileStorage.readText('documents/takes/1/video.mov')).toBe('video');
});

it("leaves no copy in the picker's cache after an import", async () => {
  const pickedPath = await createFile('Caches/ImagePicker/1.mov');

  await deviceFileStorage.importFile(pathToFileURL(pickedPath).href, 'documents/video.mov');

  expect(existsSync(pickedPath)).toBe(false);
});

it('imports a content URI into a missing directory', async () => {
  await createFile('Provider/document/1', 'video');

  await deviceFileStorage.importFile('content://provider/document/1', 'documents/takes/1/video.mp4');

  expect(await deviceFileStorage.readText('documents/takes/1/video.mp4')).toBe('video');
});

it("keeps the user's original after importing its content URI", async () => {
  const originalPath = await createFile('Provider/document/1');

  await deviceFileStorage.importFile('content://provider/document/1', 'documents/video.mp4');

  expect(existsSync(originalPath)).toBe(true);
});

it('replaces the destination of a move', async () => {
  await createFile('Caches/a.mp4', 'new');
  await createFile('Documents/a.mp4', 'old');

  await deviceFileStorage.moveFile('cache/a.mp4', 'documents/a.mp4');

  expect(await deviceFileStorage.readText('documents/a.mp4')).toBe('new');
});

it.each([
  ['documents/takes/a.mp4', true],
  ['documents/takes/missing.mp4', false],
  ['documents/takes', false],
])('hasFile(%s) is %s', async (path, expected) => {
  await createFile('Documents/takes/a.mp4');

  expect(await deviceFileStorage.hasFile(path)).toBe(expected);
});

it('creates a directory with its parents', async () => {
  await deviceFileStorage.createDirectory('cache/renders/segments');

  expect(existsSync(join(SANDBOX_DIRECTORY, 'Caches/renders/segments'))).toBe(true);
});

it('deletes a directory with its contents', async () => {
  await createFile('Caches/renders/segments/a.mp4');

  await deviceFileStorage.deleteDirectory('cache/renders');

  expect(await listPaths('cache/renders')).toEqual([]);
});

it('accepts the deletion of a missing file', async () => {
  await expect(deviceFileStorage.deleteFile('cache/missing.mp4')).resolves.toBeUndefined();
});

it('returns the free space in bytes', async () => {
  expect(await deviceFileStorage.getFreeBytes()).toBe(5_000_000);
});

describe('listFiles', () => {
  it('returns the size and the modification time in milliseconds', async () => {
    await utimes(await createFile('Caches/renders/a.mp4', '12345'), 1_700_000_000, 1_700_000_000);

    expect(await deviceFileStorage.listFiles('cache/renders')).toEqual([
      { path: 'cache/renders/a.mp4', sizeBytes: 5, modifiedAtMs: 1_700_000_000_000 },
    ]);
  });

  it('returns files at any depth', async () => {
    await createFile('Caches/renders/a.mp4');
    await createFile('Caches/renders/segments/1/видео.mp4');

    expect(await listPaths('cache/renders')).toEqual([
      'cache/renders/a.mp4',
      'cache/renders/segments/1/видео.mp4',
    ]);
  });

  it('composes an accented name that iOS lists decomposed', async () => {
    await createFile('Documents/exports/caf\u00e9.mp4');
    readDirectoryAsync.mockResolvedValueOnce(['cafe\u0301.mp4']);

    expect(await listPaths('documents/exports')).toEqual(['documents/exports/caf\u00e9.mp4']);
  });

  it('returns no files for a missing directory', async () => {
    expect(await listPaths('cache/renders')).toEqual([]);
  });

  it('omits a file that is deleted during the listing', async () => {
    await createFile('Caches/renders/a.mp4');
    readDirectoryAsync.mockResolvedValueOnce(['deleted.mp4', 'a.mp4']);

    expect(await listPaths('cache/renders')).toEqual(['cache/renders/a.mp4']);
  });

  it('rejects when an existing directory is unreadable', async () => {
    await createFile('Documents/takes/a.mp4');
    readDirectoryAsync.mockRejectedValueOnce(new Error('I/O error'));

    await expect(deviceFileStorage.listFiles('documents/takes')).rejects.toThrow('I/O error');
  });
});
