import { DEFAULT_EXPORT_SETTINGS } from './exportSettings';
import { estimateRequiredBytes, estimateVideoBytes } from './storageEstimates';

describe('estimateVideoBytes', () => {
  it.each([
    [{ resolution: '720p', fps: 24, codec: 'H264' }, 6_490_000],
    [{ resolution: '1080p', fps: 30, codec: 'H264' }, 10_240_000],
    [{ resolution: '4K', fps: 60, codec: 'HEVC' }, 39_990_000],
  ])('estimates 10 s at %j', (settings, expectedBytes) => {
    expect(estimateVideoBytes(10_000, settings)).toBe(expectedBytes);
  });
});

describe('estimateRequiredBytes', () => {
  it('counts an output and its photo-library copy, times 1.2', () => {
    expect(
      estimateRequiredBytes({ uncachedDurationMs: 0, outputDurationMs: 10_000 }, DEFAULT_EXPORT_SETTINGS),
    ).toBe(24_576_000);
  });

  it('counts missing segments with their PCM audio, times 1.2', () => {
    expect(
      estimateRequiredBytes({ uncachedDurationMs: 10_000, outputDurationMs: 0 }, DEFAULT_EXPORT_SETTINGS),
    ).toBe(16_608_000);
  });
});
