import { noop } from 'es-toolkit';

import {
  getOptionValue,
  isAssembly,
  isSegmentEncode,
  replaceOptionValue,
} from '../../../tests/media/commands';
import { buildCounterVideo, generateFixture } from '../../../tests/media/fixtures';
import { createHardwareHarness, REFUSAL } from '../../../tests/media/hardwareHarness';
import { createMediaHarness, runRealFfmpeg } from '../../../tests/media/mediaHarness';
import { countHeaderLevels, readFrameNumbers } from '../../../tests/media/readMedia';
import { COMPUTER_ENCODERS } from '../../../dev/node/computerEncoders';

const fixture = generateFixture({ video: buildCounterVideo({ seconds: 0.1 }) });

const FAULTS = [
  ['refuses to start', async () => REFUSAL],
  [
    'exits with code 0 and no frames',
    (command) => runRealFfmpeg(replaceOptionValue(command, '-frames:v', '0')),
  ],
  ['drops the last frame', (command) => runRealFfmpeg(replaceOptionValue(command, '-frames:v', '2'))],
];

/** Returns a hardware encoder that passes its trial and shows `runFault` on takes. */
function failOnSegments(runFault) {
  return (command, options) =>
    isSegmentEncode(command) ? runFault(command) : runRealFfmpeg(command, options);
}

afterEach(() => jest.useRealTimers());

describe('hardware encoder faults', () => {
  it.each(FAULTS)('falls back to software when the encoder %s', async (_, runFault) => {
    const { importClip, renderClips } = createHardwareHarness({
      runHardwareEncoder: failOnSegments(runFault),
    });

    const output = await renderClips([await importClip(fixture)]);

    expect(readFrameNumbers(output)).toEqual([0, 1, 2]);
  });

  it.each(FAULTS)('stores no video when the only encoder %s', async (_, runFault) => {
    const { importClip, renderClips, fileStorage } = createHardwareHarness({
      runHardwareEncoder: failOnSegments(runFault),
      hasSoftwareEncoder: false,
    });

    const { code } = await renderClips([await importClip(fixture)]).catch((error) => error);

    const videoFiles = (await fileStorage.listFiles('cache')).filter(({ path }) => !path.includes('.wav'));
    expect({ code, videoFiles }).toEqual({ code: 'failed', videoFiles: [] });
  });

  it('falls back to software when the encoder stalls and ignores cancellation', async () => {
    const stallEncoder = () => {
      jest.advanceTimersByTime(60_000);
      return new Promise(noop);
    };
    const { importClip, renderClips } = createHardwareHarness({
      runHardwareEncoder: failOnSegments(stallEncoder),
    });
    const clip = await importClip(fixture);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    const output = await renderClips([clip]);

    expect(readFrameNumbers(output)).toEqual([0, 1, 2]);
  });

  it('does not try a failed encoder for the next video', async () => {
    const runFault = jest.fn(async () => REFUSAL);
    const { importClip, renderClips } = createHardwareHarness({
      runHardwareEncoder: failOnSegments(runFault),
    });
    await renderClips([await importClip(fixture)]);

    await renderClips([await importClip(fixture)]);

    expect(runFault).toHaveBeenCalledTimes(1);
  });

  it('keeps the hardware encoder after a take that no encoder can process', async () => {
    const { importClip, renderClips, fileStorage, commands } = createHardwareHarness();
    const damagedClip = await importClip(fixture);
    await fileStorage.writeText(damagedClip.fileUri, 'damaged');
    await Promise.allSettled([renderClips([damagedClip])]);

    await renderClips([await importClip(fixture)]);

    expect(getOptionValue(commands.findLast(isSegmentEncode), '-c:v')).toBe('h264_hardware');
  });

  it('gives the video one codec header when the segments have different ones', async () => {
    const changeHeader = (command) => command.toSpliced(-1, 0, '-bsf:v', 'h264_metadata=level=5.1');
    const { importClip, renderClips } = createHardwareHarness({
      runHardwareEncoder: (command) =>
        runRealFfmpeg(getOptionValue(command, '-i').includes('/D1/') ? changeHeader(command) : command),
    });

    const output = await renderClips([
      await importClip(fixture),
      await importClip(fixture, { takeId: 'D1' }),
    ]);

    expect({ levelCount: countHeaderLevels(output), frameNumbers: readFrameNumbers(output) }).toEqual({
      levelCount: 1,
      frameNumbers: [0, 1, 2, 0, 1, 2],
    });
  });
});

describe('other faults', () => {
  it('decodes in software when the hardware decoder fails', async () => {
    const { importClip, renderClips, commands } = createMediaHarness({
      encoders: { ...COMPUTER_ENCODERS, hardwareDecoder: 'videotoolbox' },
      runFfmpeg: async (command) => (command.includes('-hwaccel') ? REFUSAL : runRealFfmpeg(command)),
    });

    await renderClips([await importClip(fixture)]);

    expect(commands.filter(isSegmentEncode).map((command) => command.includes('-hwaccel'))).toEqual([
      true,
      false,
    ]);
  });

  it('rejects an assembly that exits with code 0 and is too short', async () => {
    const { importClip, renderClips } = createMediaHarness({
      runFfmpeg: (command) =>
        runRealFfmpeg(isAssembly(command) ? command.toSpliced(-1, 0, '-frames:v', '2') : command),
    });

    await expect(renderClips([await importClip(fixture)])).rejects.toMatchObject({ code: 'failed' });
  });
});
