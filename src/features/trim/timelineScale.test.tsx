import {
  getEdgeScrolledViewport,
  getMaxZoom,
  getTrackTimeMs,
  getTrackX,
  getZoomedViewport,
} from './timelineScale';

/** The time axis runs from 14 to 314, at 10 ms per point. */
const SCALE = { viewport: { startMs: 1000, endMs: 4000 }, trackWidth: 328 };

describe('getTrackX', () => {
  it.each([
    [1000, 14],
    [4000, 314],
    [250, -61],
  ])('maps %i ms to %i points', (timeMs, expectedX) => {
    expect(getTrackX(timeMs, SCALE)).toBe(expectedX);
  });
});

describe('getTrackTimeMs', () => {
  it('rounds to whole milliseconds', () => {
    expect(getTrackTimeMs(114.26, SCALE)).toBe(2003);
  });

  it('clamps a position beyond the track to the viewport', () => {
    expect(getTrackTimeMs(400, SCALE)).toBe(4000);
  });
});

describe('getZoomedViewport', () => {
  it('keeps the anchor at its fraction of the width', () => {
    expect(getZoomedViewport(10, 30_000, 0.25, 60_000)).toEqual({ startMs: 28_500, endMs: 34_500 });
  });

  it('stays inside the take', () => {
    expect(getZoomedViewport(10, 59_000, 0.5, 60_000)).toEqual({ startMs: 54_000, endMs: 60_000 });
  });
});

describe('getMaxZoom', () => {
  it.each([
    [600_000, 200],
    [233, 1],
  ])('limits a take of %i ms to a zoom of %i', (durationMs, expectedZoom) => {
    expect(getMaxZoom(durationMs)).toBe(expectedZoom);
  });
});

describe('getEdgeScrolledViewport', () => {
  it('does not scroll while the finger is on the time axis', () => {
    expect(getEdgeScrolledViewport(314, 100, SCALE, 60_000)).toEqual({ startMs: 1000, endMs: 4000 });
  });

  it('scrolls towards a finger beyond the time axis', () => {
    expect(getEdgeScrolledViewport(324, 100, SCALE, 60_000)).toEqual({ startMs: 1120, endMs: 4120 });
  });

  it('stops at the start of the take', () => {
    expect(getEdgeScrolledViewport(-10, 1000, SCALE, 60_000)).toEqual({ startMs: 0, endMs: 3000 });
  });
});
