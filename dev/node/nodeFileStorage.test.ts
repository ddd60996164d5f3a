import { pathToFileURL } from 'node:url';

import { writeFixture } from '../../tests/media/fixtures';
import { createTestDirectory } from '../../tests/media/testDirectory';
import { createNodeFileStorage } from './nodeFileStorage';

describe('createNodeFileStorage', () => {
  it('lists files at any depth', async () => {
    const fileStorage = createNodeFileStorage(createTestDirectory());

    await fileStorage.writeText('cache/a/b/c.txt', 'text');

    await expect(fileStorage.listFiles('cache/a')).resolves.toMatchObject([
      { path: 'cache/a/b/c.txt', sizeBytes: 4 },
    ]);
  });

  it('lists no files for a missing directory', async () => {
    await expect(createNodeFileStorage(createTestDirectory()).listFiles('cache/a')).resolves.toEqual([]);
  });

  it('imports from a percent-encoded file URI', async () => {
    const fileStorage = createNodeFileStorage(createTestDirectory());

    await fileStorage.importFile(pathToFileURL(writeFixture('100% a.mp4', 'video')).href, 'documents/a.mp4');

    await expect(fileStorage.readText('documents/a.mp4')).resolves.toBe('video');
  });

  it('refuses a path outside its root', async () => {
    const fileStorage = createNodeFileStorage(createTestDirectory());

    await expect(fileStorage.writeText('cache/../../a.txt', 'text')).rejects.toThrow('inside the sandbox');
  });
});
