import type { CombinationPool, TakeOffsets } from './CombinationPool';
import { pickRandomIndex, shuffleElements, type RandomSource } from './random';

/** Removes up to `count` uniformly random combinations from `pool` and returns them. */
export function drawUniformSample(
  pool: CombinationPool,
  count: number,
  getRandomNumber: RandomSource,
): TakeOffsets[] {
  // Rejection sampling slows down once half of the product is excluded. Such a product is at most
  // twice the size of the history and the sample, so it is small enough to list.
  if ((pool.size - BigInt(count)) * 2n < pool.productSize) {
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
