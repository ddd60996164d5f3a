import { combinations, countBy, intersection, range, uniq } from 'es-toolkit';

import { createSeededGenerators } from '../../../dev/seededGenerators';
import { createTestProject } from '../../../tests/createTestProject';
import { getCodes } from '../../../tests/getCodes';
import { replaceCandidate, replaceCandidates } from '../batches';

const SEEDS = range(10);

/** Returns the candidate codes of one batch per seed. */
function generateBatches(projectOptions, batchSize) {
  const project = createTestProject({ samplingMode: 'balanced', ...projectOptions });
  return SEEDS.map((seed) =>
    getCodes(replaceCandidates(project, batchSize, createSeededGenerators(seed)), 'candidate'),
  );
}

function getTakeUseCounts(codes) {
  return Object.values(
    countBy(
      codes.flatMap((code) => code.split('-')),
      String,
    ),
  );
}

function getMaxSharedTakeCount(codes) {
  return Math.max(
    ...combinations(codes, 2).map(
      ([first, second]) => intersection(first.split('-'), second.split('-')).length,
    ),
  );
}

describe('balanced sampling', () => {
  it.each([
    { takeCounts: [5, 5, 5], batchSize: 5, useCounts: [1] },
    { takeCounts: [5, 5, 5], batchSize: 20, useCounts: [4] },
    { takeCounts: [2, 3, 4], batchSize: 12, useCounts: [3, 4, 6] },
    { takeCounts: [6, 6, 6], batchSize: 20, useCounts: [3, 4] },
    { takeCounts: [4, 4, 4, 4, 4], batchSize: 20, useCounts: [5] },
  ])(
    'uses each take $useCounts times in $batchSize videos from $takeCounts',
    ({ takeCounts, batchSize, useCounts }) => {
      const batches = generateBatches({ takeCounts }, batchSize);

      expect(uniq(batches.flatMap(getTakeUseCounts)).sort()).toEqual(useCounts);
    },
  );

  it.each([
    { takeCounts: [5, 5, 5], batchSize: 20 },
    { takeCounts: [6, 6, 6], batchSize: 20 },
    { takeCounts: [3, 4, 5], batchSize: 10 },
    { takeCounts: [2, 2, 2], batchSize: 4 },
  ])('lets no two of $batchSize videos from $takeCounts share two takes', ({ takeCounts, batchSize }) => {
    const batches = generateBatches({ takeCounts }, batchSize);

    expect(uniq(batches.map(getMaxSharedTakeCount))).toEqual([1]);
  });

  it('shares at most one take with each exported video when that is possible', () => {
    const exportedCodes = ['H1-D1-C1', 'H2-D2-C2', 'H3-D3-C3', 'H4-D4-C4', 'H5-D5-C5'];

    const batches = generateBatches({ exportedCodes }, 5);

    expect(uniq(batches.map((codes) => getMaxSharedTakeCount([...codes, ...exportedCodes])))).toEqual([1]);
  });

  it('prefers takes that no exported video has', () => {
    const batches = generateBatches({ takeCounts: [3, 3, 3], exportedCodes: ['H1-D1-C1', 'H2-D2-C2'] }, 1);

    expect(uniq(batches.flat())).toEqual(['H3-D3-C3']);
  });

  it('ranks even use within the batch above the export history', () => {
    const exportedCodes = ['H1-D1-C2', 'H1-D2-C3', 'H1-D3-C4', 'H1-D4-C5', 'H1-D5-C1', 'H1-D1-C1'];

    const batches = generateBatches({ exportedCodes }, 5);

    expect(uniq(batches.flatMap(getTakeUseCounts))).toEqual([1]);
  });

  it('gives a different batch for each seed', () => {
    expect(uniq(generateBatches({}, 5).map((codes) => codes.sort().join()))).toHaveLength(10);
  });

  it('regenerates a candidate from takes that the other candidates do not use', () => {
    const project = createTestProject({
      samplingMode: 'balanced',
      candidateCodes: ['H1-D1-C1', 'H2-D2-C2', 'H3-D3-C3', 'H4-D4-C4', 'H1-D2-C3'],
    });

    const changedProject = replaceCandidate(
      project,
      'project-1-candidate-H1-D2-C3',
      createSeededGenerators(1),
    );

    expect(getCodes(changedProject, 'candidate').at(-1)).toBe('H5-D5-C5');
  });
});
