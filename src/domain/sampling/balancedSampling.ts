import { clamp, range, sumBy } from 'es-toolkit';

import type { CombinationPool, TakeOffsets } from './CombinationPool';
import { OverlapCosts, type ExistingVideos } from './OverlapCosts';
import { getElement, pickRandomElement, pickRandomIndex, shuffleElements, type RandomSource } from './random';
import { drawUniformSample } from './uniformSampling';

const STEPS_PER_VIDEO = 300;
const MIN_STEP_COUNT = 1500;
/** Divided by the number of parts, because each part makes a step more expensive. */
const MAX_STEP_BUDGET = 36_000;
const ALTERNATIVE_COUNT = 200;

/** Pairs an index of the sample with the combination proposed for it. */
type Replacement = readonly [index: number, offsets: TakeOffsets];

/**
 * Removes up to `count` combinations from `pool` that overlap as little as possible, and returns them.
 * Starts from an even rotation of the takes, then keeps each random change that does not raise the cost.
 */
export function drawBalancedSample(
  pool: CombinationPool,
  count: number,
  existingVideos: ExistingVideos,
  getRandomNumber: RandomSource,
): TakeOffsets[] {
  const sample = drawRotation(pool, count, getRandomNumber);
  sample.push(...drawUniformSample(pool, count - sample.length, getRandomNumber));
  if (pool.size === 0n) {
    return sample;
  }

  const alternatives = drawUniformSample(pool, ALTERNATIVE_COUNT, getRandomNumber);
  alternatives.forEach((offsets) => pool.add(offsets));
  const costs = new OverlapCosts(pool, existingVideos);
  sample.forEach((offsets) => costs.addVideo(offsets));

  const stepCount = clamp(count * STEPS_PER_VIDEO, MIN_STEP_COUNT, MAX_STEP_BUDGET / pool.takeCounts.length);
  for (let step = 0; step < stepCount; step += 1) {
    const replacements = proposeReplacements(sample, alternatives, pool.takeCounts, getRandomNumber);
    applyUnlessWorse(replacements, sample, pool, costs);
  }
  return sample;
}

/**
 * Cycles through the shuffled takes of every part. After each full cycle a part skips ahead by its own
 * index, so that its takes meet different takes of the other parts, as in a Latin square.
 */
function drawRotation(pool: CombinationPool, count: number, getRandomNumber: RandomSource): TakeOffsets[] {
  const cycles = pool.takeCounts.map((takeCount) => shuffleElements(range(takeCount), getRandomNumber));
  const sample: TakeOffsets[] = [];
  for (let videoIndex = 0; videoIndex < count && pool.size > 0n; videoIndex += 1) {
    const offsets = cycles.map((cycle, partIndex) => {
      const completedCycleCount = Math.floor(videoIndex / cycle.length);
      return getElement(cycle, (videoIndex + partIndex * completedCycleCount) % cycle.length);
    });
    if (pool.has(offsets)) {
      pool.delete(offsets);
      sample.push(offsets);
    }
  }
  return sample;
}

/** Proposes to replace a whole video, to replace one take of a video, or to swap a take between two videos. */
function proposeReplacements(
  sample: readonly TakeOffsets[],
  alternatives: readonly TakeOffsets[],
  takeCounts: readonly number[],
  getRandomNumber: RandomSource,
): Replacement[] {
  const firstIndex = pickRandomIndex(sample.length, getRandomNumber);
  const secondIndex = pickRandomIndex(sample.length, getRandomNumber);
  const partIndex = pickRandomIndex(takeCounts.length, getRandomNumber);
  const getOffset = (index: number): number => getElement(getElement(sample, index), partIndex);
  const replaceOffset = (index: number, newOffset: number): Replacement => [
    index,
    getElement(sample, index).map((offset, offsetIndex) => (offsetIndex === partIndex ? newOffset : offset)),
  ];

  switch (pickRandomElement(['video', 'take', 'swap', 'swap'] as const, getRandomNumber)) {
    case 'video':
      return [[firstIndex, pickRandomElement(alternatives, getRandomNumber)]];
    case 'take':
      return [replaceOffset(firstIndex, pickRandomIndex(getElement(takeCounts, partIndex), getRandomNumber))];
    case 'swap':
      return [
        replaceOffset(firstIndex, getOffset(secondIndex)),
        replaceOffset(secondIndex, getOffset(firstIndex)),
      ];
  }
}

function applyUnlessWorse(
  replacements: readonly Replacement[],
  sample: TakeOffsets[],
  pool: CombinationPool,
  costs: OverlapCosts,
): void {
  const newVideos = replacements.map(([, offsets]) => offsets);
  if (!newVideos.every((offsets) => pool.has(offsets))) {
    return;
  }
  const oldVideos = replacements.map(([index]) => getElement(sample, index));
  const oldCost = sumBy(oldVideos, (offsets) => costs.removeVideo(offsets));
  const newCost = sumBy(newVideos, (offsets) => costs.addVideo(offsets));
  if (newCost > oldCost) {
    newVideos.forEach((offsets) => costs.removeVideo(offsets));
    oldVideos.forEach((offsets) => costs.addVideo(offsets));
    return;
  }
  oldVideos.forEach((offsets) => pool.add(offsets));
  for (const [index, offsets] of replacements) {
    pool.delete(offsets);
    sample[index] = offsets;
  }
}
