// A viewport is the time range that the track shows. Offsets and widths are in points.
// A worklet captures only functions that are declared above it.
import { clamp, interpolate } from 'react-native-reanimated';

import type { TrimRange } from '@/domain/model';

/** The time axis is inset by this width on each side, so that a handle at either end stays on the track. */
export const HANDLE_WIDTH = 14;
export const TRACK_HEIGHT = 72;
/** The touch area above the track, which holds the playhead's knob. */
export const KNOB_AREA_HEIGHT = 44;
const MIN_VISIBLE_DURATION_MS = 3000;

export interface TimelineScale {
  viewport: TrimRange;
  trackWidth: number;
}

export function getTrackX(timeMs: number, { viewport, trackWidth }: TimelineScale): number {
  'worklet';
  return interpolate(timeMs, [viewport.startMs, viewport.endMs], [HANDLE_WIDTH, trackWidth - HANDLE_WIDTH]);
}

export function getMsPerPoint({ viewport, trackWidth }: TimelineScale): number {
  'worklet';
  return (viewport.endMs - viewport.startMs) / (trackWidth - 2 * HANDLE_WIDTH);
}

/** Returns whole milliseconds within the viewport. */
export function getTrackTimeMs(x: number, scale: TimelineScale): number {
  'worklet';
  const { startMs, endMs } = scale.viewport;
  return Math.round(clamp(startMs + (x - HANDLE_WIDTH) * getMsPerPoint(scale), startMs, endMs));
}

function createViewport(startMs: number, visibleMs: number, durationMs: number): TrimRange {
  'worklet';
  const clampedStartMs = Math.round(clamp(startMs, 0, durationMs - visibleMs));
  return { startMs: clampedStartMs, endMs: clampedStartMs + visibleMs };
}

/** Returns the viewport that shows `1 / zoom` of the take, with `anchorMs` at `anchorFraction` of its width. */
export function getZoomedViewport(
  zoom: number,
  anchorMs: number,
  anchorFraction: number,
  durationMs: number,
): TrimRange {
  'worklet';
  const visibleMs = Math.round(durationMs / zoom);
  return createViewport(anchorMs - anchorFraction * visibleMs, visibleMs, durationMs);
}

export function getMaxZoom(durationMs: number): number {
  return Math.max(1, durationMs / MIN_VISIBLE_DURATION_MS);
}

/** Scrolled points per second, for each point that the finger is beyond an end of the time axis. */
const EDGE_SCROLL_RATE = 12;

/** Returns the viewport after a finger has rested at `x` for `elapsedMs`. */
export function getEdgeScrolledViewport(
  x: number,
  elapsedMs: number,
  scale: TimelineScale,
  durationMs: number,
): TrimRange {
  'worklet';
  const { viewport, trackWidth } = scale;
  const overshoot = x - clamp(x, HANDLE_WIDTH, trackWidth - HANDLE_WIDTH);
  const offsetMs = overshoot * EDGE_SCROLL_RATE * (elapsedMs / 1000) * getMsPerPoint(scale);
  return createViewport(viewport.startMs + offsetMs, viewport.endMs - viewport.startMs, durationMs);
}
