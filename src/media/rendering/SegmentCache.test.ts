import fs from 'node:fs';

import { once } from 'es-toolkit';

import { isAssembly, isSegmentEncode } from '../../../tests/media/commands';
import { buildCounterVideo, generateFixture } from '../../../tests/media/fixtures';
import { createMediaHarness, runRealFfmpeg, TEST_SETTINGS } from '../../../tests/media/mediaHarness';
import { readFrameNumbers } from '../../../tests/media/readMedia';

const fixture = generateFixture({ video: buildCounterVideo({ seconds: 0.1 }) });

async function createCacheHarness(options = {}) {
  const harness = createMediaHarness(options);
  const [hook1, hook2, body1] = await Promise.all(
    ['H1', 'H2', 'D1'].map((takeId) => harness.importClip(fixture, { takeId })),
  );
  const findHook1File = async (suffix: string) =>
    (await harness.fileStorage.listFiles('cache/renders/segments/H1')).find(({ path }) =>
      path.endsWith(suffix),
    );
  return { ...harness, hook1, hook2, body1, findHook1File };
}

describe('segment reuse', () => {
  it('encodes each distinct take of a batch once', async () => {
    const { renderClips, listEncodedTakeIds, hook1, hook2, body1 } = await createCacheHarness();

    await Promise.all([renderClips([hook1, body1]), renderClips([hook2, body1])]);

    expect(listEncodedTakeIds()).toEqual(['D1', 'H1', 'H2']);
  });

  it('shares an encode between preparation and a concurrent render', async () => {
    const { processor, renderClips, listEncodedTakeIds, hook1, body1 } = await createCacheHarness();

    await Promise.all([
      processor.prepareSegments([hook1, body1], TEST_SETTINGS),
      renderClips([hook1, body1]),
    ]);

    expect(listEncodedTakeIds()).toEqual(['D1', 'H1']);
  });

  it('only assembles after preparation', async () => {
    const { processor, renderClips, commands, hook1, body1 } = await createCacheHarness();
    await processor.prepareSegments([hook1, body1], TEST_SETTINGS);
    const preparationCommandCount = commands.length;

    await renderClips([hook1, body1]);

    expect(commands.slice(preparationCommandCount).map(isAssembly)).toEqual([true]);
  });

  it('reuses the segments of an earlier launch', async () => {
    const { launchProcessor, renderClips, listEncodedTakeIds, hook1 } = await createCacheHarness();
    await launchProcessor().prepareSegments([hook1], TEST_SETTINGS);

    await renderClips([hook1]);

    expect(listEncodedTakeIds()).toEqual(['H1']);
  });

  it('re-encodes only the take whose trim changed', async () => {
    const { renderClips, listEncodedTakeIds, hook1, body1 } = await createCacheHarness();
    await renderClips([hook1, body1]);

    await renderClips([{ ...hook1, startMs: 33 }, body1]);

    expect(listEncodedTakeIds()).toEqual(['D1', 'H1', 'H1']);
  });

  it('lists the clips that have no segment', async () => {
    const { processor, hook1, hook2 } = await createCacheHarness();
    await processor.prepareSegments([hook1], TEST_SETTINGS);

    await expect(processor.findUncachedClips([hook1, hook2], TEST_SETTINGS)).resolves.toEqual([hook2]);
  });

  it.each([{ fps: 24 }, { resolution: '1080p' }])('does not reuse a segment for %o', async (changes) => {
    const { processor, hook1 } = await createCacheHarness();
    await processor.prepareSegments([hook1], TEST_SETTINGS);

    await expect(processor.findUncachedClips([hook1], { ...TEST_SETTINGS, ...changes })).resolves.toEqual([
      hook1,
    ]);
  });

  it('records the use of a segment in the modification time of its sidecar', async () => {
    const { fileStorage, renderClips, findHook1File, hook1 } = await createCacheHarness();
    await renderClips([hook1]);
    fs.utimesSync(fileStorage.getAbsolutePath((await findHook1File('.mp4.json')).path), 0, 0);

    await renderClips([hook1]);

    expect((await findHook1File('.mp4.json')).modifiedAtMs).toBeGreaterThan(0);
  });
});

describe('lost and damaged cache files', () => {
  it.each(['.mp4', '.mp4.json', '.wav'])(
    'renders after the %s file of a segment was deleted',
    async (suffix) => {
      const { fileStorage, renderClips, findHook1File, hook1 } = await createCacheHarness();
      await renderClips([hook1]);
      await fileStorage.deleteFile((await findHook1File(suffix)).path);

      expect(readFrameNumbers(await renderClips([hook1]))).toEqual([0, 1, 2]);
    },
  );

  it.each(['.mp4', '.mp4.json', '.wav'])(
    'renders after the %s file of a segment was damaged',
    async (suffix) => {
      const { fileStorage, renderClips, findHook1File, hook1, body1 } = await createCacheHarness();
      await renderClips([hook1]);
      await fileStorage.writeText((await findHook1File(suffix)).path, '{');

      expect(readFrameNumbers(await renderClips([body1, hook1]))).toEqual([0, 1, 2, 0, 1, 2]);
    },
  );

  it.each([
    ['cache', 'a segment encode', isSegmentEncode],
    ['cache', 'the assembly', isAssembly],
    ['cache/renders/segments/D1', 'the assembly', isAssembly],
  ])('renders when %s is deleted at the start of %s', async (directory, _, isAffected) => {
    const deleteDirectoryOnce = once(() => fileStorage.deleteDirectory(directory));
    const { fileStorage, renderClips, hook1, body1 } = await createCacheHarness({
      async runFfmpeg(command, options) {
        if (isAffected(command)) await deleteDirectoryOnce();
        return runRealFfmpeg(command, options);
      },
    });

    expect(readFrameNumbers(await renderClips([hook1, body1]))).toEqual([0, 1, 2, 0, 1, 2]);
  });
});
