import { clamp } from 'react-native-reanimated';

import type { Take, TrimRange } from '@/domain/model';
import { getMinTrimDurationMs } from '@/domain/trims';
import { sizes } from '@/theme/dimensions';

import {
  getMsPerPoint,
  getTrackX,
  HANDLE_WIDTH,
  KNOB_AREA_HEIGHT,
  type TimelineScale,
} from './timelineScale';

// In points.
const GRAB_DISTANCE = sizes.touch / 2;
const SNAP_DISTANCE = 6;

export type RangeBound = keyof TrimRange;

export interface DragTarget {
  /** `null` for the playhead. */
  bound: RangeBound | null;
  /** From the finger to the dragged time, so that a grabbed control does not jump. */
  offsetX: number;
}

export interface TrimLimits {
  durationMs: number;
  minDurationMs: number;
  autoRange: TrimRange;
}

interface TimelineState {
  playheadMs: number;
  /** `null` while the handles are hidden. */
  handleRange: TrimRange | null;
}

export function getTrimLimits(take: Take): TrimLimits {
  return {
    durationMs: take.durationMs,
    minDurationMs: getMinTrimDurationMs(take),
    autoRange: { startMs: take.autoStartMs, endMs: take.autoEndMs },
  };
}

/** A handle within reach wins on the track. Any other touch moves the playhead. */
export function findDragTarget(
  { x, y }: { x: number; y: number },
  { playheadMs, handleRange }: TimelineState,
  scale: TimelineScale,
): DragTarget {
  'worklet';
  if (handleRange && y >= KNOB_AREA_HEIGHT) {
    const startOffsetX = getTrackX(handleRange.startMs, scale) - x;
    const endOffsetX = getTrackX(handleRange.endMs, scale) - x;
    const startDistance = Math.abs(startOffsetX - HANDLE_WIDTH / 2);
    const endDistance = Math.abs(endOffsetX + HANDLE_WIDTH / 2);
    if (startDistance <= Math.min(endDistance, GRAB_DISTANCE)) {
      return { bound: 'startMs', offsetX: startOffsetX };
    }
    if (endDistance <= GRAB_DISTANCE) return { bound: 'endMs', offsetX: endOffsetX };
  }
  const offsetX = getTrackX(playheadMs, scale) - x;
  return { bound: null, offsetX: Math.abs(offsetX) <= GRAB_DISTANCE ? offsetX : 0 };
}

export function snapTime(timeMs: number, snapMs: number, scale: TimelineScale): number {
  'worklet';
  return Math.abs(timeMs - snapMs) <= SNAP_DISTANCE * getMsPerPoint(scale) ? snapMs : timeMs;
}

/** Keeps `bound` inside the take, and at least the minimum duration away from the other bound. */
export function moveBound(
  range: TrimRange,
  bound: RangeBound,
  timeMs: number,
  limits: TrimLimits,
): TrimRange {
  'worklet';
  const { startMs, endMs } = range;
  return bound === 'startMs'
    ? { startMs: clamp(timeMs, 0, endMs - limits.minDurationMs), endMs }
    : { startMs, endMs: clamp(timeMs, startMs + limits.minDurationMs, limits.durationMs) };
}

const MIN_STEP_MS = 100;
const STEPS_PER_VIEWPORT = 50;

/** Returns the time by which one screen reader swipe moves the playhead or a handle. */
export function getAccessibilityStepMs(visibleDurationMs: number): number {
  return Math.ceil(visibleDurationMs / STEPS_PER_VIEWPORT / MIN_STEP_MS) * MIN_STEP_MS;
}
