import { clamp, sumBy } from 'es-toolkit';

import { MIN_TRIM_DURATION_MS } from './limits';
import type { Take, TrimRange } from './model';

export function getRangeDurationMs({ startMs, endMs }: TrimRange): number {
  return endMs - startMs;
}

export function getTotalDurationMs(ranges: readonly TrimRange[]): number {
  return sumBy(ranges, getRangeDurationMs);
}

export function getTrimRange(take: Take): TrimRange {
  return { startMs: take.trimStartMs, endMs: take.trimEndMs };
}

export function getTrimmedDurationMs(take: Take): number {
  return getRangeDurationMs(getTrimRange(take));
}

export function getMinTrimDurationMs(take: Take): number {
  return Math.min(MIN_TRIM_DURATION_MS, take.durationMs);
}

/** Clamps `requestedRange` to the take and widens it to the minimum duration. */
export function applyManualTrim(take: Take, requestedRange: TrimRange): Take {
  const minDurationMs = getMinTrimDurationMs(take);
  const trimStartMs = clamp(Math.round(requestedRange.startMs), 0, take.durationMs - minDurationMs);
  const trimEndMs = clamp(Math.round(requestedRange.endMs), trimStartMs + minDurationMs, take.durationMs);
  return { ...take, trimStartMs, trimEndMs, trimMode: 'manual' };
}

export function applyAutoTrim(take: Take): Take {
  return { ...take, trimStartMs: take.autoStartMs, trimEndMs: take.autoEndMs, trimMode: 'auto' };
}

/** Returns whether the automatic trim is in effect and removes more than half of the take. */
export function isHeavilyTrimmed(take: Take): boolean {
  return take.trimMode === 'auto' && getTrimmedDurationMs(take) < take.durationMs / 2;
}

/** The first frames of a take often show the creator reaching back from the record button. */
const THUMBNAIL_OFFSET_MS = 700;

export function getThumbnailTimeMs(range: TrimRange): number {
  return Math.floor(range.startMs + Math.min(THUMBNAIL_OFFSET_MS, getRangeDurationMs(range) / 2));
}
