import { getAutoTrimRange } from './silence';

/** Expands pairs of a duration in milliseconds and a level in dBFS into 20 ms windows. */
function createLevels(...runs: [number, number][]) {
  return runs.flatMap(([durationMs, levelDb]) => Array(durationMs / 20).fill(levelDb));
}

describe('getAutoTrimRange', () => {
  it('keeps 80 ms around the sound', () => {
    const levelsDb = createLevels([1500, -60], [2000, -20], [1000, -60]);

    expect(getAutoTrimRange(levelsDb, 4500)).toEqual({ startMs: 1420, endMs: 3580 });
  });

  it('keeps interior silence', () => {
    const levelsDb = createLevels([500, -60], [100, -20], [2000, -60], [100, -20], [300, -60]);

    expect(getAutoTrimRange(levelsDb, 3000)).toEqual({ startMs: 420, endMs: 2780 });
  });

  it('limits the padding to the take', () => {
    const levelsDb = createLevels([40, -60], [920, -20], [40, -60]);

    expect(getAutoTrimRange(levelsDb, 993)).toEqual({ startMs: 0, endMs: 993 });
  });

  it('counts exactly -40 dBFS as sound', () => {
    const levelsDb = createLevels([500, -40.1], [500, -40], [500, -40.1]);

    expect(getAutoTrimRange(levelsDb, 1500)).toEqual({ startMs: 420, endMs: 1080 });
  });

  it('accepts a range of exactly 300 ms', () => {
    const levelsDb = createLevels([500, -60], [140, -20], [360, -60]);

    expect(getAutoTrimRange(levelsDb, 1000)).toEqual({ startMs: 420, endMs: 720 });
  });

  it.each([
    ['the range is shorter than 300 ms', createLevels([500, -60], [120, -20], [380, -60])],
    ['every window is silent', createLevels([1000, -60])],
    ['the only sound lies after its end', createLevels([1000, -60], [500, -20])],
    ['there is no audio', []],
  ])('returns the whole take when %s', (_, levelsDb) => {
    expect(getAutoTrimRange(levelsDb, 1000)).toEqual({ startMs: 0, endMs: 1000 });
  });
});
