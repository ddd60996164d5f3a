import { MIN_TRIM_DURATION_MS } from './limits';
import type { TrimRange } from './model';

/** The duration of the audio that one RMS level covers. */
export const LEVEL_WINDOW_MS = 20;
/** A window whose RMS level in dBFS is below this value is silent. */
const SILENCE_THRESHOLD_DB = -40;
const PADDING_MS = 80;

export function isAudible(levelDb: number): boolean {
  return levelDb >= SILENCE_THRESHOLD_DB;
}

/**
 * Returns the padded range from the first to the last audible window. Returns the whole take when no window
 * is audible or the range is shorter than `MIN_TRIM_DURATION_MS`.
 */
export function getAutoTrimRange(levelsDb: readonly number[], durationMs: number): TrimRange {
  const wholeTake = { startMs: 0, endMs: durationMs };
  const levelsWithinTake = levelsDb.slice(0, Math.ceil(durationMs / LEVEL_WINDOW_MS));
  const firstAudibleIndex = levelsWithinTake.findIndex(isAudible);
  if (firstAudibleIndex === -1) return wholeTake;

  const lastAudibleIndex = levelsWithinTake.findLastIndex(isAudible);
  const startMs = Math.max(0, firstAudibleIndex * LEVEL_WINDOW_MS - PADDING_MS);
  const endMs = Math.min(durationMs, (lastAudibleIndex + 1) * LEVEL_WINDOW_MS + PADDING_MS);
  return endMs - startMs < MIN_TRIM_DURATION_MS ? wholeTake : { startMs, endMs };
}
