import { noop, uniq } from 'es-toolkit';

import { isAssembly, isEncode, isSegmentEncode } from '../../tests/media/commands';
import { buildCounterVideo, generateFixture } from '../../tests/media/fixtures';
import { createMediaHarness, runRealFfmpeg, TEST_SETTINGS } from '../../tests/media/mediaHarness';
import { probeFile, readFrameNumbers } from '../../tests/media/readMedia';

const fixture = generateFixture({ video: buildCounterVideo({ seconds: 0.1 }) });
const RENDER_STEPS = [
  ['a segment encode', isSegmentEncode],
  ['the assembly', isAssembly],
];

/** Returns a harness with one prepared clip, whose encoder is blocked by a render until `abortRender`. */
async function createBlockedHarness() {
  const runFfmpeg = jest.fn(runRealFfmpeg);
  const harness = createMediaHarness({ runFfmpeg });
  const [preparedClip, blockedClip] = [await harness.importClip(fixture), await harness.importClip(fixture)];
  await harness.processor.prepareSegments([preparedClip], TEST_SETTINGS);

  const controller = new AbortController();
  const renderResult = Promise.allSettled([harness.renderClips([blockedClip], {}, controller.signal)]);
  await new Promise((notifyBlocked) =>
    runFfmpeg.mockImplementation((command, options) =>
      isEncode(command) ? new Promise(() => notifyBlocked()) : runRealFfmpeg(command, options),
    ),
  );
  const abortRender = () => {
    controller.abort();
    return renderResult;
  };
  return { ...harness, preparedClip, abortRender };
}

describe('progress', () => {
  async function recordProgress() {
    const { processor, importClip } = createMediaHarness();
    const fractions: number[] = [];
    const clips = [await importClip(fixture), await importClip(fixture)];
    await processor.render(clips, TEST_SETTINGS, (fraction) => fractions.push(fraction));
    return fractions;
  }

  it('only increases', async () => {
    const fractions = await recordProgress();

    expect(fractions).toEqual(uniq(fractions).sort((left, right) => left - right));
  });

  it('gives most of its range to encoding and ends at 1', async () => {
    const fractions = await recordProgress();

    expect(fractions).toEqual(expect.arrayContaining([expect.closeTo(0.95), 1]));
  });
});

describe('concurrency', () => {
  it('runs one encode or trial at a time', async () => {
    let runningCount = 0;
    let maxRunningCount = 0;
    const { processor, importClip, renderClips } = createMediaHarness({
      runFfmpeg(command, options) {
        if (!isEncode(command)) return runRealFfmpeg(command, options);
        maxRunningCount = Math.max(maxRunningCount, ++runningCount);
        return runRealFfmpeg(command, options).finally(() => runningCount--);
      },
    });
    const clips = [await importClip(fixture), await importClip(fixture)];

    await Promise.all([renderClips(clips), processor.getEncoderSupport({ ...TEST_SETTINGS, fps: 60 })]);

    expect(maxRunningCount).toBe(1);
  });

  it('assembles a prepared video while the encoder is busy', async () => {
    const { renderClips, preparedClip, abortRender } = await createBlockedHarness();

    const output = await renderClips([preparedClip]).finally(abortRender);

    expect(readFrameNumbers(output)).toEqual([0, 1, 2]);
  });

  it('imports a take while the encoder is busy', async () => {
    const { importClip, writeThumbnail, abortRender } = await createBlockedHarness();

    const thumbnail = await importClip(fixture).then(writeThumbnail).finally(abortRender);

    expect(probeFile(thumbnail).streams).toMatchObject([{ codec_name: 'mjpeg' }]);
  });
});

describe('cancellation', () => {
  it.each(RENDER_STEPS)(
    'rejects and leaves no temporary file when aborted during %s',
    async (_, isAffected) => {
      const controller = new AbortController();
      const { importClip, renderClips, listTemporaryFiles } = createMediaHarness({
        runFfmpeg: (command, { signal }) =>
          runRealFfmpeg(command, {
            signal,
            onProgress: isAffected(command) ? () => controller.abort() : noop,
          }),
      });

      const [{ status }] = await Promise.allSettled([
        renderClips([await importClip(fixture)], {}, controller.signal),
      ]);

      expect({ status, files: await listTemporaryFiles() }).toEqual({ status: 'rejected', files: [] });
    },
  );

  it('starts no encode for an aborted signal', async () => {
    const { importClip, renderClips, commands } = createMediaHarness();

    await Promise.allSettled([renderClips([await importClip(fixture)], {}, AbortSignal.abort())]);

    expect(commands.filter(isEncode)).toEqual([]);
  });

  it('rejects although a blocked encoder ignores the abort', async () => {
    const { abortRender } = await createBlockedHarness();

    await expect(abortRender()).resolves.toMatchObject([{ status: 'rejected' }]);
  });
});

describe('errors', () => {
  it.each(RENDER_STEPS)('reports no-space when %s logs a full disk', async (_, isAffected) => {
    const { importClip, renderClips } = createMediaHarness({
      runFfmpeg: async (command, options) =>
        isAffected(command)
          ? { exitCode: 0, log: 'Error writing trailer: No space left on device' }
          : runRealFfmpeg(command, options),
    });

    await expect(renderClips([await importClip(fixture)])).rejects.toMatchObject({ code: 'no-space' });
  });

  it('reports no-space for a failure without a log while the disk is full', async () => {
    const { importClip, renderClips, fileStorage } = createMediaHarness({
      runFfmpeg: async () => ({ exitCode: 1, log: '' }),
    });
    jest.spyOn(fileStorage, 'getFreeBytes').mockResolvedValue(4096);

    await expect(renderClips([await importClip(fixture)])).rejects.toMatchObject({ code: 'no-space' });
  });

  it('reports source-missing for a take whose file was deleted', async () => {
    const { importClip, renderClips, fileStorage } = createMediaHarness();
    const clip = await importClip(fixture);
    await fileStorage.deleteFile(clip.fileUri);

    await expect(renderClips([clip])).rejects.toMatchObject({ code: 'source-missing' });
  });

  it('reports failed when FFmpeg cannot start', async () => {
    const { importClip } = createMediaHarness({
      runFfmpeg: () => Promise.reject(new Error('spawn ffmpeg ENOENT')),
    });

    await expect(importClip(fixture)).rejects.toMatchObject({
      name: 'MediaError',
      code: 'failed',
    });
  });
});
