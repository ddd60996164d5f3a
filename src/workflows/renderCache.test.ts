import { createTestProject } from '../../tests/createTestProject';
import { createTestRuntime, waitUntilIdle } from '../../tests/workflows/testRuntime';
import { exportCandidates } from './exporting/exportCommands';
import { saveExportToPhotos } from './history';
import { clearRenderCache, enforceRenderCacheLimit, measureStorageUsage } from './renderCache';
import { shareVideos } from './sharing';

const GIGABYTE = 1_000_000_000;
const VIDEO_PATH = 'cache/renders/exports/glow_H1.mp4';
const H1_SEGMENT_PATH = 'cache/renders/segments/project-1-H1/video.mp4';
const H2_SEGMENT_PATH = 'cache/renders/segments/project-1-H2/video.mp4';

/** `sizesByPath` lists files from the least to the most recently used. */
async function launchWithFiles(sizesByPath, projectOptions = {}) {
  const project = createTestProject({ name: 'Glow', takeCounts: [2], ...projectOptions });
  const app = await createTestRuntime({ projects: [project] });
  Object.entries(sizesByPath).forEach(([path, size]) => app.services.fileStorage.addFile(path, size));
  return { ...app, getCachedPaths: () => app.services.fileStorage.getPaths('cache/renders') };
}

describe('measureStorageUsage', () => {
  it('sums takes, unsaved exports and cached renders separately', async () => {
    const { runtime } = await launchWithFiles(
      {
        'documents/takes/a/video.mp4': 100,
        'documents/exports/a.mp4': 20,
        [VIDEO_PATH]: 3,
        [H1_SEGMENT_PATH]: 4,
      },
      { takeCounts: [0] },
    );

    expect(await measureStorageUsage(runtime)).toEqual({
      takeBytes: 100,
      unsavedExportBytes: 20,
      cachedRenderBytes: 7,
    });
  });
});

describe('clearRenderCache', () => {
  it('deletes segments and saved videos, those of the latest batch included', async () => {
    const { runtime, getCachedPaths } = await launchWithFiles(
      { [H1_SEGMENT_PATH]: 1 },
      { exportedCodes: ['H1'], jobOverrides: { H1: {} } },
    );

    await clearRenderCache(runtime);

    expect(getCachedPaths()).toEqual([]);
  });

  it('reports the bytes freed and the bytes in use', async () => {
    const { runtime } = await launchWithFiles(
      { [H1_SEGMENT_PATH]: 30, [H2_SEGMENT_PATH]: 500 },
      { queuedCodes: ['H1'] },
    );

    expect(await clearRenderCache(runtime)).toEqual({ freedBytes: 500, inUseBytes: 30 });
  });

  it('deletes a shared video after ten minutes', async () => {
    const { runtime, services, getCachedPaths } = await launchWithFiles({}, { exportedCodes: ['H1'] });
    await shareVideos(runtime, [VIDEO_PATH]);
    services.generators.advanceTime(600_000);

    await clearRenderCache(runtime);

    expect(getCachedPaths()).toEqual([]);
  });
});

describe.each([
  ['clearRenderCache', clearRenderCache],
  ['enforceRenderCacheLimit', enforceRenderCacheLimit],
])('%s above the cache limit', (_, deleteCachedFiles) => {
  it.each([
    ['a take', 'documents/takes/project-1-H1/video.mp4', {}],
    ['a video that is being rendered', 'cache/temporary/output.mp4', {}],
    ['the segment of a queued job', H1_SEGMENT_PATH, { queuedCodes: ['H1'] }],
    [
      'the only copy of an export',
      'documents/exports/glow_H1.mp4',
      { exportedCodes: ['H1'], exportOverrides: { H1: { saveStatus: 'not-saved' } } },
    ],
    [
      'a video that awaits a retry',
      'documents/exports/glow_H1.mp4',
      { failedCodes: ['H1'], jobOverrides: { H1: { renderedFileUri: 'documents/exports/glow_H1.mp4' } } },
    ],
  ])('keeps %s', async (_description, path, projectOptions) => {
    const sizesByPath = { [path]: 3 * GIGABYTE, [H2_SEGMENT_PATH]: 3 * GIGABYTE };
    const { runtime, services } = await launchWithFiles(sizesByPath, projectOptions);

    await deleteCachedFiles(runtime);

    expect(await services.fileStorage.hasFile(path)).toBe(true);
  });

  it.each([
    ['was just shared', (runtime) => shareVideos(runtime, [VIDEO_PATH])],
    ['History is saving', (runtime, record) => saveExportToPhotos(runtime, 'project-1', record)],
  ])('keeps a video that %s', async (_description, startAction) => {
    const app = await launchWithFiles({ [VIDEO_PATH]: 3 * GIGABYTE }, { exportedCodes: ['H1'] });
    app.services.photoLibrary.controls.saveVideo.hold();
    startAction(app.runtime, app.getProject().exports[0]);
    await waitUntilIdle();

    await deleteCachedFiles(app.runtime);

    expect(app.getCachedPaths()).toEqual([VIDEO_PATH]);
  });

  it('keeps the segment of a job that is queued during the deletion', async () => {
    const sizesByPath = { [H1_SEGMENT_PATH]: GIGABYTE, [H2_SEGMENT_PATH]: 3 * GIGABYTE };
    const { runtime, services } = await launchWithFiles(sizesByPath, { candidateCodes: ['H2'] });
    services.mediaProcessor.controls.render.hold();
    jest
      .spyOn(services.fileStorage, 'deleteFile')
      .mockImplementationOnce(() => exportCandidates(runtime, 'project-1'));

    await deleteCachedFiles(runtime);

    expect(await services.fileStorage.hasFile(H2_SEGMENT_PATH)).toBe(true);
  });
});

describe('enforceRenderCacheLimit', () => {
  it('deletes nothing at exactly 2 GB', async () => {
    const { runtime, getCachedPaths } = await launchWithFiles({ [H1_SEGMENT_PATH]: 2 * GIGABYTE });

    await enforceRenderCacheLimit(runtime);

    expect(getCachedPaths()).toEqual([H1_SEGMENT_PATH]);
  });

  it('deletes the least recently used files until the cache fits', async () => {
    const { runtime, getCachedPaths } = await launchWithFiles({
      [H2_SEGMENT_PATH]: GIGABYTE,
      [VIDEO_PATH]: GIGABYTE,
      [H1_SEGMENT_PATH]: GIGABYTE,
    });

    await enforceRenderCacheLimit(runtime);

    expect(getCachedPaths()).toEqual([VIDEO_PATH, H1_SEGMENT_PATH]);
  });

  it('takes the last use of a segment from its sidecar file', async () => {
    const { runtime, getCachedPaths } = await launchWithFiles({
      [H1_SEGMENT_PATH]: GIGABYTE,
      [H2_SEGMENT_PATH]: GIGABYTE,
      [`${H1_SEGMENT_PATH}.json`]: 1,
    });

    await enforceRenderCacheLimit(runtime);

    expect(getCachedPaths()).toEqual([H1_SEGMENT_PATH, `${H1_SEGMENT_PATH}.json`]);
  });

  it('runs after a batch and keeps the videos of that batch', async () => {
    const { runtime, services, getCachedPaths } = await launchWithFiles({}, { candidateCodes: ['H1'] });
    services.photoLibrary.controls.saveVideo.hold();
    await exportCandidates(runtime, 'project-1');
    await waitUntilIdle();
    services.fileStorage.addFile(H2_SEGMENT_PATH, 3 * GIGABYTE);

    services.photoLibrary.controls.saveVideo.release();
    await waitUntilIdle();

    expect(getCachedPaths()).toEqual([VIDEO_PATH]);
  });
});
