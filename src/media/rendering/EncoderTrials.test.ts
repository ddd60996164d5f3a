import { createMemoryKeyValueStorage } from '../../../dev/memoryKeyValueStorage';
import { hasEncoder } from '../../../tests/media/commands';
import { createHardwareHarness, REFUSAL } from '../../../tests/media/hardwareHarness';
import { createMediaHarness, runRealFfmpeg, TEST_SETTINGS } from '../../../tests/media/mediaHarness';

describe('getEncoderSupport', () => {
  it('reports HEVC as supported exactly when FFmpeg has an encoder for it', async () => {
    const { processor } = createMediaHarness();

    await expect(processor.getEncoderSupport({ ...TEST_SETTINGS, codec: 'HEVC' })).resolves.toBe(
      hasEncoder('libx265'),
    );
  });

  it.each([
    ['720p', true],
    ['4K', false],
  ])('reports %s without a working hardware encoder as %s', async (resolution, expectedSupport) => {
    const { processor } = createHardwareHarness({ runHardwareEncoder: async () => REFUSAL });

    await expect(processor.getEncoderSupport({ ...TEST_SETTINGS, resolution })).resolves.toBe(
      expectedSupport,
    );
  });

  it.each([
    ['another frame size', ['-s', '704x1280']],
    ['frames that do not decode', ['-bsf:v', 'filter_units=remove_types=8']],
  ])('rejects an encoder that writes %s', async (_, faultOptions) => {
    const { processor } = createHardwareHarness({
      runHardwareEncoder: (command) => runRealFfmpeg(command.toSpliced(-1, 0, ...faultOptions)),
      hasSoftwareEncoder: false,
    });

    await expect(processor.getEncoderSupport(TEST_SETTINGS)).resolves.toBe(false);
  });

  it('remembers a success across launches', async () => {
    const runHardwareEncoder = jest.fn(runRealFfmpeg);
    const { launchProcessor } = createHardwareHarness({ runHardwareEncoder });
    await launchProcessor().getEncoderSupport(TEST_SETTINGS);

    await launchProcessor().getEncoderSupport(TEST_SETTINGS);

    expect(runHardwareEncoder).toHaveBeenCalledTimes(1);
  });

  it('repeats a failed trial after a launch', async () => {
    const runHardwareEncoder = jest.fn(runRealFfmpeg).mockResolvedValueOnce(REFUSAL);
    const { launchProcessor } = createHardwareHarness({ runHardwareEncoder, hasSoftwareEncoder: false });
    await launchProcessor().getEncoderSupport(TEST_SETTINGS);

    await expect(launchProcessor().getEncoderSupport(TEST_SETTINGS)).resolves.toBe(true);
  });

  it('does not take a full disk for missing support', async () => {
    const runHardwareEncoder = jest
      .fn(runRealFfmpeg)
      .mockResolvedValueOnce({ exitCode: 1, log: 'No space left on device' });
    const { processor } = createHardwareHarness({ runHardwareEncoder, hasSoftwareEncoder: false });
    await Promise.allSettled([processor.getEncoderSupport(TEST_SETTINGS)]);

    await expect(processor.getEncoderSupport(TEST_SETTINGS)).resolves.toBe(true);
  });

  it('replaces unreadable stored results', async () => {
    const keyValueStorage = createMemoryKeyValueStorage({ 'takemix:v1:encoderSupport': '{' });

    await createHardwareHarness({ keyValueStorage }).processor.getEncoderSupport(TEST_SETTINGS);

    expect(keyValueStorage.items.get('takemix:v1:encoderSupport')).toBe('["h264_hardware:720p:30"]');
  });

  it.each([
    ['restarts', 'ios', [true, false]],
    ['continues', 'android', [false]],
  ])('%s a trial after a visit to the background on %s', async (_, platform, expectedAbortedRuns) => {
    const runHardwareEncoder = jest.fn(runRealFfmpeg).mockImplementationOnce((command, options) => {
      appLifecycle.setState('background');
      return runRealFfmpeg(command, options).finally(() => appLifecycle.setState('foreground'));
    });
    const { processor, appLifecycle } = createHardwareHarness({ runHardwareEncoder, platform });

    await processor.getEncoderSupport(TEST_SETTINGS);

    expect(runHardwareEncoder.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual(
      expectedAbortedRuns,
    );
  });
});
