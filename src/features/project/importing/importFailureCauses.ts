import { millisecondsToMinutes } from 'date-fns';

import { MAX_TAKE_DURATION_MS, MAX_TAKE_SIDE_PIXELS, MAX_TAKES_PER_PART } from '@/domain/limits';
import { formatInteger } from '@/features/common/formatting';
import type { ImportErrorCode } from '@/store/appStore';

const UNKNOWN_CAUSE = 'Something went wrong. Try adding it again.';

export const CAUSES_BY_ERROR_CODE: Record<ImportErrorCode, string> = {
  'too-long': `It’s over the ${millisecondsToMinutes(MAX_TAKE_DURATION_MS)}-minute limit. Shorten it first.`,
  'too-large': `It’s over the limit of ${formatInteger(MAX_TAKE_SIDE_PIXELS)} pixels a side.`,
  'part-full': `A part holds up to ${MAX_TAKES_PER_PART} takes.`,
  'no-space': 'Your phone is full. Free up some space.',
  'no-video': 'It has no picture.',
  'source-missing': 'The file is no longer on this phone.',
  empty: 'The file is empty.',
  truncated: 'It’s incomplete. Download it again.',
  unreadable: 'It’s damaged, or it isn’t a video.',
  'encoder-unsupported': UNKNOWN_CAUSE,
  failed: UNKNOWN_CAUSE,
};
