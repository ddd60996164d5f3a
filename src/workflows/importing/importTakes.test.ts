import { MediaError } from '@/services/mediaProcessor';

import { createTestProject } from '../../../tests/createTestProject';
import { createTestRuntime, waitUntilIdle } from '../../../tests/workflows/testRuntime';
import { deletePart } from '../parts';
import { dismissImportFailures, pickTakes } from './importTakes';

function createImportRuntime(hookCount = 0) {
  return createTestRuntime({ projects: [createTestProject({ takeCounts: [hookCount, 0] })] });
}

async function pickHooks({ runtime, services, getProject }, fileNames) {
  services.photoLibrary.setSelection(fileNames);
  const result = await pickTakes(runtime, getProject().parts[0]);
  await waitUntilIdle();
  return result;
}

/** A file in the memory storage contains the URI that it was imported from. */
function readSourceUris({ services, getProject }) {
  return Promise.all(getProject().takes.map(({ fileUri }) => services.fileStorage.readText(fileUri)));
}

describe('pickTakes', () => {
  it('keeps the selection order when a later file finishes first', async () => {
    const app = await createImportRuntime();
    const { mediaProcessor } = app.services;
    const { probe } = mediaProcessor;
    jest
      .spyOn(mediaProcessor, 'probe')
      .mockImplementationOnce((source) => waitUntilIdle().then(() => probe(source)));

    await pickHooks(app, ['slow.mp4', 'fast.mp4']);
    await waitUntilIdle();

    expect(await readSourceUris(app)).toEqual(['file:///picker/slow.mp4', 'file:///picker/fast.mp4']);
  });

  it('adds takes one by one', async () => {
    const app = await createImportRuntime();
    app.services.mediaProcessor.controls.probe.hold();
    await pickHooks(app, ['a.mp4', 'b.mp4', 'c.mp4']);

    app.services.mediaProcessor.controls.probe.releaseNext();
    await waitUntilIdle();

    expect(app.getState().importProgressByPartId).toEqual({
      'project-1-H': { totalCount: 3, finishedCount: 1 },
    });
  });

  it.each([
    [`50% "off" it's.MOV`, 'video.mov'],
    ['playlist.m3u8', 'video.mp4'],
  ])('stores %s as %s', async (fileName, expectedName) => {
    const app = await createImportRuntime();

    await pickHooks(app, [fileName]);

    expect(app.getProject().takes[0].fileUri.split('/').at(-1)).toBe(expectedName);
  });

  it('imports the other files when one is unreadable', async () => {
    const app = await createImportRuntime();
    app.services.mediaProcessor.controls.probe.failNext(new MediaError('unreadable', 'invalid data'));

    await pickHooks(app, ['broken.mp4', 'valid.mp4']);

    expect(await readSourceUris(app)).toEqual(['file:///picker/valid.mp4']);
  });

  it('names a failed file with its cause', async () => {
    const app = await createImportRuntime();
    app.services.mediaProcessor.controls.probe.failNext(new MediaError('no-video', 'no video stream'));

    await pickHooks(app, ['voice.mp4']);

    expect(app.getState().importFailures).toEqual([
      { partId: 'project-1-H', fileName: 'voice.mp4', errorCode: 'no-video' },
    ]);
  });

  it('leaves no file of a failed import', async () => {
    const app = await createImportRuntime();
    app.services.mediaProcessor.controls.thumbnail.failNext(new MediaError('failed', 'no frame'));

    await pickHooks(app, ['a.mp4']);

    expect(app.services.fileStorage.getPaths()).toEqual([]);
  });

  it("releases the picker's copy of a failed import", async () => {
    const app = await createImportRuntime();
    app.services.mediaProcessor.controls.thumbnail.failNext(new MediaError('failed', 'no frame'));

    await pickHooks(app, ['a.mp4']);

    expect(app.services.photoLibrary.unreleasedUris.size).toBe(0);
  });

  it.each([
    [{ durationMs: 601_000 }, ['too-long']],
    [{ durationMs: 600_021 }, []],
    [{ width: 8194 }, ['too-large']],
    [{ height: 8192 }, []],
  ])('answers a video with %j with the failures %j', async (mediaInfo, expectedCodes) => {
    const app = await createImportRuntime();
    app.services.mediaProcessor.setMediaInfo(mediaInfo);

    await pickHooks(app, ['a.mp4']);

    expect(app.getState().importFailures.map(({ errorCode }) => errorCode)).toEqual(expectedCodes);
  });

  it('refuses the 101st take before the 100th has been analysed', async () => {
    const app = await createImportRuntime(99);
    app.services.mediaProcessor.controls.probe.hold();

    await pickHooks(app, ['100.mp4', '101.mp4']);

    expect(app.getState().importFailures).toMatchObject([{ fileName: '101.mp4', errorCode: 'part-full' }]);
  });

  it('reports a full disk during the copy', async () => {
    const app = await createImportRuntime();
    app.services.fileStorage.setFreeBytes(0);

    await pickHooks(app, ['a.mp4']);

    expect(app.getState().importFailures).toMatchObject([{ errorCode: 'no-space' }]);
  });

  it('reports a picker failure', async () => {
    const app = await createImportRuntime();
    app.services.photoLibrary.controls.pickVideos.failNext(new Error('download failed'));

    expect(await pickHooks(app, ['a.mp4'])).toBe('failed');
  });

  it('opens one picker on a double tap', async () => {
    const app = await createImportRuntime();

    await Promise.all([pickHooks(app, ['a.mp4']), pickHooks(app, ['a.mp4'])]);

    expect(app.services.photoLibrary.controls.pickVideos.calls).toHaveLength(1);
  });

  it('leaves no file when the part is deleted during the import', async () => {
    const app = await createImportRuntime();
    app.services.mediaProcessor.controls.probe.hold();
    await pickHooks(app, ['a.mp4']);

    deletePart(app.runtime, 'project-1', 'project-1-H');
    app.services.mediaProcessor.controls.probe.release();
    await waitUntilIdle();

    expect(app.services.fileStorage.getPaths()).toEqual([]);
  });

  it('keeps the screen on during the import', async () => {
    const app = await createImportRuntime();
    app.services.mediaProcessor.controls.probe.hold();

    await pickHooks(app, ['a.mp4']);

    expect(app.services.appLifecycle.getWakeLockCount()).toBe(1);
  });
});

describe('dismissImportFailures', () => {
  it('removes the failures of the part', async () => {
    const app = await createImportRuntime(100);
    await pickHooks(app, ['a.mp4']);

    dismissImportFailures(app.runtime, 'project-1-H');

    expect(app.getState().importFailures).toEqual([]);
  });
});
