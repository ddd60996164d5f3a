import { createTestProject } from '../../tests/createTestProject';
import { createTestRuntime, waitUntilIdle } from '../../tests/workflows/testRuntime';
import { checkTakeFiles, readAudioLevels } from './takeFiles';
import { deleteTake, trimTake } from './takes';

function createTakeRuntime() {
  return createTestRuntime({ projects: [createTestProject({ takeCounts: [1] })] });
}

describe('trimTake', () => {
  it.each([
    [{ startMs: 2000, endMs: 3000 }, 2120],
    [{ startMs: 3000, endMs: 4000 }, 3500],
  ])('keeps the thumbnail inside %j', async (trimRange, expectedTimeMs) => {
    const { runtime, getProject } = await createTakeRuntime();

    trimTake(runtime, 'project-1', 'project-1-H1', trimRange);
    await waitUntilIdle();

    expect(getProject().takes[0].thumbnailTimeMs).toBe(expectedTimeMs);
  });

  it('deletes a replaced thumbnail', async () => {
    const { runtime, services } = await createTakeRuntime();

    trimTake(runtime, 'project-1', 'project-1-H1', { startMs: 3000, endMs: 4000 });
    await waitUntilIdle();

    expect(await services.fileStorage.hasFile('documents/takes/project-1-H1/thumbnail.jpg')).toBe(false);
  });
});

describe('deleteTake', () => {
  it('deletes the video, thumbnail, levels and segments', async () => {
    const { runtime, services } = await createTakeRuntime();
    services.fileStorage.addFile('cache/renders/segments/project-1-H1/segment.mp4');

    deleteTake(runtime, 'project-1', 'project-1-H1');
    await waitUntilIdle();

    expect(services.fileStorage.getPaths()).toEqual([]);
  });
});

describe('a take whose directory is missing', () => {
  it('is listed by checkTakeFiles', async () => {
    const { runtime, services, getState } = await createTakeRuntime();
    await services.fileStorage.deleteDirectory('documents/takes');

    await checkTakeFiles(runtime, 'project-1');

    expect(getState().missingTakeIds).toEqual(['project-1-H1']);
  });

  it('has no audio levels', async () => {
    const { runtime, services } = await createTakeRuntime();
    await services.fileStorage.deleteDirectory('documents/takes');

    expect(await readAudioLevels(runtime, 'project-1-H1')).toEqual([]);
  });
});
