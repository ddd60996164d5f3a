import type { CombinationPool, TakeOffsets } from './CombinationPool';
import { pickRandomIndex, shuffleElements, type RandomSource } from './random';

/** Removes up to `count` uniformly random combinations from `pool` and returns them. */
export function drawUniformSample(
  pool: CombinationPool,
  count: number,
  getRandomNumber: RandomSource,
): TakeOffsets[] {
  // Rejection sampling slows down as the pool runs out. The product of so small a pool is hardly larger
  // than the history, so it can be listed instead.
  if (pool.size <= BigInt(2 * count)) {
    const sample = shuffleElements(pool.listCombinations(), getRandomNumber).slice(0, count);
    sample.forEach((offsets) => pool.delete(offsets));
    return sample;
  }

  const sample: TakeOffsets[] = [];
  while (sample.length < count) {
    const offsets = pool.takeCounts.map((takeCount) => pickRandomIndex(takeCount, getRandomNumber));
    if (pool.has(offsets)) {
      pool.delete(offsets);
      sample.push(offsets);
    }
  }
  return sample;
}
