import { getClipKey } from './clips';
import type { Clip } from './model';
import { getTotalDurationMs } from './trims';

/** The time to assemble, verify and save one second of video, relative to the time to encode it. */
export const ASSEMBLY_WORK_RATIO = 0.05;
/** An earlier estimate would mostly measure start-up time. */
const MIN_ELAPSED_MS = 1500;
const MIN_FRACTION = 0.03;

/** Returns the relative work of each video. An uncached clip counts for the first video that uses it. */
export function estimateVideoWork(
  videos: readonly (readonly Clip[])[],
  uncachedClips: readonly Clip[],
): number[] {
  const uncachedKeys = new Set(uncachedClips.map(getClipKey));
  return videos.map((clips) => {
    const encodedClips = clips.filter((clip) => uncachedKeys.has(getClipKey(clip)));
    encodedClips.forEach((clip) => uncachedKeys.delete(getClipKey(clip)));
    return getTotalDurationMs(encodedClips) + getTotalDurationMs(clips) * ASSEMBLY_WORK_RATIO;
  });
}

/** Extrapolates the time left from the `fraction` of work done in `elapsedMs`. Never exceeds `previousMs`. */
export function estimateRemainingMs(
  fraction: number,
  elapsedMs: number,
  previousMs: number | null,
): number | null {
  if (elapsedMs < MIN_ELAPSED_MS || fraction < MIN_FRACTION) {
    return previousMs;
  }
  return Math.min(Math.round((elapsedMs * (1 - fraction)) / fraction), previousMs ?? Infinity);
}
