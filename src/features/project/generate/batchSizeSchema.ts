import { z } from 'zod';

import { MAX_BATCH_SIZE } from '@/domain/limits';

/** Parses the typed batch size. `maxBatchSize` is the smaller of `MAX_BATCH_SIZE` and the pool size. */
export function createBatchSizeSchema(maxBatchSize: number): z.ZodType<number, string> {
  const rangeMessage = `Enter a whole number from 1 to ${maxBatchSize}.`;
  const maxMessage =
    maxBatchSize < MAX_BATCH_SIZE
      ? `Only ${maxBatchSize} new combinations left`
      : `A batch holds up to ${MAX_BATCH_SIZE} videos.`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, rangeMessage)
    .transform(Number)
    .pipe(z.number(rangeMessage).min(1, rangeMessage).max(maxBatchSize, maxMessage));
}
