import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import type { Generators } from '@/domain/model';

const START_TIME = '2026-03-14T09:30:00.000Z';
/** The first outputs of xoroshiro128+ correlate with a small seed. */
const DISCARDED_OUTPUT_COUNT = 16;

export interface SeededGenerators extends Generators {
  /** The clock stands still between calls of this method. */
  advanceTime: (durationMs: number) => void;
}

/** Equal seeds give equal sequences. Ids of different seeds never collide. */
export function createSeededGenerators(seed: number): SeededGenerators {
  const randomGenerator = xoroshiro128plus(seed);
  for (let index = 0; index < DISCARDED_OUTPUT_COUNT; index += 1) randomGenerator.unsafeNext();
  const idPrefix = (seed >>> 0).toString(16).padStart(8, '0');
  let idCount = 0;
  let currentTimeMs = Date.parse(START_TIME);

  return {
    createId: () => {
      idCount += 1;
      return `${idPrefix}-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
    getCurrentTime: () => new Date(currentTimeMs),
    getRandomNumber: () => unsafeUniformIntDistribution(0, 2 ** 53 - 1, randomGenerator) / 2 ** 53,
    advanceTime: (durationMs) => {
      currentTimeMs += durationMs;
    },
  };
}
