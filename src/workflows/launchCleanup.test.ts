import { noop } from 'es-toolkit';

import { createTestProject } from '../../tests/createTestProject';
import { createStoredServices } from '../../tests/storedData';
import { launchTestRuntime, waitUntilIdle } from '../../tests/workflows/testRuntime';
import { getRuntime } from './getRuntime';
import { importTakes } from './importing/importTakes';
import { launchApp } from './launch';
import { trimTake } from './takes';

const UNSAVED_PATH = 'documents/exports/glow_H1.mp4';
const CACHED_PATH = 'cache/renders/exports/glow_H1.mp4';

async function createCleanupFixture(exportOverrides = {}) {
  const project = createTestProject({
    name: 'Glow',
    takeCounts: [3],
    exportedCodes: ['H1', 'H2'],
    failedCodes: ['H3'],
    exportOverrides: { H1: exportOverrides, H2: { saveStatus: 'not-saved' } },
    jobOverrides: { H3: { renderedFileUri: 'documents/exports/glow_H3.mp4' } },
  });
  const services = await createStoredServices({ projects: [project] });
  services.fileStorage.addFile('cache/renders/segments/project-1-H1/segment.mp4');
  return { project, services };
}

describe('launch cleanup', () => {
  it.each([
    ['a partial file', 'cache/temporary/partial.mp4'],
    ['the video of an unknown take', 'documents/takes/unknown/video.mp4'],
    ['a segment of an unknown take', 'cache/renders/segments/unknown/segment.mp4'],
    ['a replaced thumbnail', 'documents/takes/project-1-H1/replaced.jpg'],
    ['a rendered video without a job', 'documents/exports/unknown_H1.mp4'],
    ['a cached video of a deleted project', 'cache/renders/exports/unknown_H1.mp4'],
  ])('deletes only %s', async (_, path) => {
    const { services } = await createCleanupFixture();
    const referencedPaths = services.fileStorage.getPaths();
    services.fileStorage.addFile(path);

    await launchTestRuntime(services);

    expect(services.fileStorage.getPaths()).toEqual(referencedPaths);
  });

  it("releases the picker's copies from an earlier process", async () => {
    const { services } = await createCleanupFixture();
    services.photoLibrary.unreleasedUris.add('file:///picker/a.mov');

    await launchTestRuntime(services);

    expect(services.photoLibrary.unreleasedUris.size).toBe(0);
  });

  it('runs the other tasks when one fails', async () => {
    const { services } = await createCleanupFixture();
    services.fileStorage.addFile('documents/exports/unknown_H1.mp4');
    jest.spyOn(services.fileStorage, 'deleteDirectory').mockRejectedValue(new Error('EBUSY'));

    await launchTestRuntime(services);

    expect(await services.fileStorage.hasFile('documents/exports/unknown_H1.mp4')).toBe(false);
  });

  it('confirms a save whose video had already moved to the cache', async () => {
    const { services } = await createCleanupFixture({ saveStatus: 'unconfirmed' });
    await services.fileStorage.moveFile(UNSAVED_PATH, CACHED_PATH);

    const { getProject } = await launchTestRuntime(services);

    expect(getProject().exports[0]).toMatchObject({ saveStatus: 'saved', outputUri: CACHED_PATH });
  });

  it('repeats a failed move of a saved video to the cache', async () => {
    const { services } = await createCleanupFixture({ outputUri: UNSAVED_PATH });

    await launchTestRuntime(services);

    expect(services.fileStorage.getPaths('cache/renders/exports')).toEqual([CACHED_PATH]);
  });

  it('keeps every record after a cache purge', async () => {
    const { project, services } = await createCleanupFixture();
    services.fileStorage.purgeCache();

    const { getProject } = await launchTestRuntime(services);

    expect(getProject()).toEqual(project);
  });

  it.each([
    ['an import', (runtime, { parts }) => importTakes(runtime, parts[0], [{ name: 'a', uri: 'file:///a' }])],
    [
      'a new thumbnail',
      (runtime, { id, takes }) => trimTake(runtime, id, takes[0].id, { startMs: 0, endMs: 900 }),
    ],
  ])('delays %s while it lists the take files', async (_, startAction) => {
    const { project, services } = await createCleanupFixture();
    const earlierPaths = services.fileStorage.getPaths();
    jest
      .spyOn(services.fileStorage, 'listFiles')
      .mockImplementation(async (directory) => (directory === 'documents/takes' ? new Promise(noop) : []));
    void launchApp(getRuntime(services));
    await waitUntilIdle();

    startAction(getRuntime(services), project);
    await waitUntilIdle();

    expect(services.fileStorage.getPaths()).toEqual(earlierPaths);
  });
});
