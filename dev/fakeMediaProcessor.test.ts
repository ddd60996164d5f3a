import { DEFAULT_EXPORT_SETTINGS } from '@/domain/exportSettings';
import type { Clip } from '@/domain/model';
import { MediaError } from '@/services/mediaProcessor';

import { createFakeServices } from './fakeServices';

const CLIP: Clip = { takeId: 'take', fileUri: 'documents/takes/take/video.mp4', startMs: 0, endMs: 1000 };

function createFixture() {
  const { mediaProcessor, fileStorage } = createFakeServices();
  fileStorage.addFile(CLIP.fileUri);
  const renderClip = (signal?: AbortSignal) =>
    mediaProcessor.render([CLIP], DEFAULT_EXPORT_SETTINGS, jest.fn(), signal);
  return { mediaProcessor, fileStorage, renderClip };
}

it('caches the segment of a rendered clip', async () => {
  const { mediaProcessor, renderClip } = createFixture();

  await renderClip();

  expect(await mediaProcessor.findUncachedClips([CLIP], DEFAULT_EXPORT_SETTINGS)).toEqual([]);
});

it('rejects with source-missing when the take file is absent', async () => {
  const { fileStorage, renderClip } = createFixture();
  await fileStorage.deleteFile(CLIP.fileUri);

  await expect(renderClip()).rejects.toMatchObject({ code: 'source-missing' });
});

it('rejects a held render with the error set before its release', async () => {
  const { mediaProcessor, renderClip } = createFixture();
  mediaProcessor.controls.render.hold();
  const rendering = renderClip();

  mediaProcessor.controls.render.failNext(new MediaError('no-space', 'Injected failure'));
  mediaProcessor.controls.render.releaseNext();

  await expect(rendering).rejects.toMatchObject({ code: 'no-space' });
});

it('rejects a held render when its signal aborts', async () => {
  const { mediaProcessor, renderClip } = createFixture();
  const abortController = new AbortController();
  mediaProcessor.controls.render.hold();
  const rendering = renderClip(abortController.signal);

  abortController.abort();

  await expect(rendering).rejects.toThrow('aborted');
});
