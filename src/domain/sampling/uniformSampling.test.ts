import { countBy, range, sumBy } from 'es-toolkit';

import { createSeededGenerators } from '../../../dev/seededGenerators';
import { createTestProject } from '../../../tests/createTestProject';
import { getTakesByPart } from '../takes';
import { CombinationPool } from './CombinationPool';
import { drawUniformSample } from './uniformSampling';

const POOL_SIZE = 10;
const TRIAL_COUNT = 5000;
/** The chi-squared value for 9 degrees of freedom at a significance level of 0.001. */
const CRITICAL_CHI_SQUARED = 27.88;

const project = createTestProject({ takeCounts: [2, 3, 2], exportedCodes: ['H1-D1-C1', 'H1-D1-C2'] });

describe('drawUniformSample', () => {
  it.each([
    { method: 'rejection sampling', count: 3, sampleIndex: 0 },
    { method: 'rejection sampling', count: 3, sampleIndex: 2 },
    { method: 'listing', count: 8, sampleIndex: 0 },
    { method: 'listing', count: 8, sampleIndex: 7 },
  ])('is uniform at index $sampleIndex with $method', ({ count, sampleIndex }) => {
    const { getRandomNumber } = createSeededGenerators(7);

    const draws = range(TRIAL_COUNT).map(() => {
      const pool = new CombinationPool(getTakesByPart(project), project.combinations);
      return drawUniformSample(pool, count, getRandomNumber)[sampleIndex];
    });

    const expectedCount = TRIAL_COUNT / POOL_SIZE;
    const observedCounts = Object.values(countBy(draws, String));
    const chiSquared = sumBy(
      observedCounts,
      (observedCount) => (observedCount - expectedCount) ** 2 / expectedCount,
    );
    expect(chiSquared).toBeLessThan(CRITICAL_CHI_SQUARED);
  });
});
