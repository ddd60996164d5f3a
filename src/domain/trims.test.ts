import { createTestProject } from '../../tests/createTestProject';
import { applyAutoTrim, applyManualTrim, getThumbnailTimeMs, getTrimRange, isHeavilyTrimmed } from './trims';

/** 4500 ms long, with automatic bounds of 1420 and 4020 ms. */
const [take] = createTestProject().takes;

describe('applyManualTrim', () => {
  it.each([
    ['rounds to milliseconds', { startMs: 100.4, endMs: 900.6 }, { startMs: 100, endMs: 901 }],
    ['clamps to the take', { startMs: -50, endMs: 9000 }, { startMs: 0, endMs: 4500 }],
    ['keeps 300 ms', { startMs: 1000, endMs: 1100 }, { startMs: 1000, endMs: 1300 }],
    ['keeps 300 ms at the end', { startMs: 4450, endMs: 4500 }, { startMs: 4200, endMs: 4500 }],
  ])('%s', (_, requestedRange, expectedRange) => {
    expect(getTrimRange(applyManualTrim(take, requestedRange))).toEqual(expectedRange);
  });

  it('keeps the whole of a take shorter than 300 ms', () => {
    const trimmedTake = applyManualTrim({ ...take, durationMs: 233 }, { startMs: 50, endMs: 100 });

    expect(getTrimRange(trimmedTake)).toEqual({ startMs: 0, endMs: 233 });
  });
});

describe('applyAutoTrim', () => {
  it('restores the detected bounds', () => {
    const trimmedTake = applyManualTrim(take, { startMs: 0, endMs: 500 });

    expect(applyAutoTrim(trimmedTake)).toMatchObject({
      trimStartMs: 1420,
      trimEndMs: 4020,
      trimMode: 'auto',
    });
  });
});

describe('isHeavilyTrimmed', () => {
  it.each([
    ['auto', 2249, true],
    ['auto', 2250, false],
    ['manual', 500, false],
  ])('with trimMode %s and %i of 4500 ms kept is %s', (trimMode, trimEndMs, expected) => {
    expect(isHeavilyTrimmed({ ...take, trimMode, trimStartMs: 0, trimEndMs })).toBe(expected);
  });
});

describe('getThumbnailTimeMs', () => {
  it.each([
    [{ startMs: 1000, endMs: 9000 }, 1700],
    [{ startMs: 1000, endMs: 1300 }, 1150],
  ])('stays inside %j', (trimRange, expectedMs) => {
    expect(getThumbnailTimeMs(trimRange)).toBe(expectedMs);
  });
});
