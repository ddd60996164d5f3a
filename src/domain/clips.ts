import { uniqBy } from 'es-toolkit';

import type { Clip } from './model';

/** Clips with the same key share their encoded segments. */
export function getClipKey({ takeId, startMs, endMs }: Clip): string {
  return `${takeId}:${startMs}:${endMs}`;
}

/** Returns each clip of `videos` once, in order of first use. */
export function getDistinctClips(videos: readonly (readonly Clip[])[]): Clip[] {
  return uniqBy(videos.flat(), getClipKey);
}
