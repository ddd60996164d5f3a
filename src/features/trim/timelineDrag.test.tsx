import { findDragTarget, getAccessibilityStepMs, moveBound, snapTime } from './timelineDrag';

/** The time axis runs from 14 to 314, at 10 ms per point. */
const SCALE = { viewport: { startMs: 0, endMs: 3000 }, trackWidth: 328 };
/** From 114 to 214 points. */
const RANGE = { startMs: 1000, endMs: 2000 };

describe('findDragTarget', () => {
  const state = { playheadMs: 1000, handleRange: RANGE };

  it('prefers a handle to the playhead on the track', () => {
    expect(findDragTarget({ x: 110, y: 80 }, state, SCALE)).toEqual({ bound: 'startMs', offsetX: 4 });
  });

  it('selects the playhead above the track', () => {
    expect(findDragTarget({ x: 110, y: 35 }, state, SCALE)).toEqual({ bound: null, offsetX: 4 });
  });

  it('ignores hidden handles', () => {
    expect(findDragTarget({ x: 110, y: 80 }, { ...state, handleRange: null }, SCALE).bound).toBeNull();
  });

  it('selects the nearer of two adjacent handles', () => {
    const handleRange = { startMs: 1000, endMs: 1010 };

    expect(findDragTarget({ x: 118, y: 80 }, { ...state, handleRange }, SCALE).bound).toBe('endMs');
  });

  it('brings a distant playhead to the finger', () => {
    expect(findDragTarget({ x: 160, y: 80 }, state, SCALE)).toEqual({ bound: null, offsetX: 0 });
  });
});

describe('snapTime', () => {
  it('snaps within 6 points', () => {
    expect(snapTime(1060, 1000, SCALE)).toBe(1000);
  });

  it('keeps a time that is further away', () => {
    expect(snapTime(1061, 1000, SCALE)).toBe(1061);
  });
});

describe('moveBound', () => {
  const limits = { durationMs: 3000, minDurationMs: 300, autoRange: RANGE };

  it.each([
    ['startMs', -50, { startMs: 0, endMs: 2000 }],
    ['startMs', 2500, { startMs: 1700, endMs: 2000 }],
    ['endMs', 500, { startMs: 1000, endMs: 1300 }],
    ['endMs', 3500, { startMs: 1000, endMs: 3000 }],
  ] as const)('clamps %s at %i to %j', (bound, timeMs, expectedRange) => {
    expect(moveBound(RANGE, bound, timeMs, limits)).toEqual(expectedRange);
  });
});

describe('getAccessibilityStepMs', () => {
  it.each([
    [233, 100],
    [4500, 100],
    [600_000, 12_000],
  ])('steps through a viewport of %i ms by %i ms', (visibleDurationMs, expectedStepMs) => {
    expect(getAccessibilityStepMs(visibleDurationMs)).toBe(expectedStepMs);
  });
});
