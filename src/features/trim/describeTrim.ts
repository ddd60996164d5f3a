import type { Take } from '@/domain/model';
import { isAudible } from '@/domain/silence';
import { getTrimmedDurationMs } from '@/domain/trims';
import { formatDuration } from '@/features/common/formatting';

/** A shorter duration would be formatted as "0.0s". */
const MIN_REPORTED_DURATION_MS = 50;

/** Says what the trim removes, or why it removes nothing. `levelsDb` is empty while the levels are unknown. */
export function describeTrim(take: Take, levelsDb: readonly number[]): string {
  const removedMs = take.durationMs - getTrimmedDurationMs(take);
  if (removedMs >= MIN_REPORTED_DURATION_MS) {
    return `${formatDuration(removedMs)} ${take.trimMode === 'auto' ? 'of silence removed' : 'trimmed by you'}`;
  }
  if (!take.hasAudio) return 'this take has no sound';
  if (levelsDb.length > 0 && !levelsDb.some(isAudible)) return 'this take is all silent';
  return take.trimMode === 'auto' ? 'no silence removed' : 'whole clip';
}
