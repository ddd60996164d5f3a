import * as fc from 'fast-check';
import { difference, range } from 'es-toolkit';

import { createSeededGenerators } from '../../dev/seededGenerators';
import { createTestProject } from '../../tests/createTestProject';
import { getCodes } from '../../tests/getCodes';
import {
  countAvailableCombinations,
  getMaxBatchSize,
  removeCandidate,
  replaceCandidate,
  replaceCandidates,
} from './batches';
import { SAMPLING_MODES } from './model';

const generators = createSeededGenerators(1);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };

function listAllCodes(takeCounts) {
  return takeCounts
    .map((takeCount, partIndex) => range(takeCount).map((offset) => `${'HDCP'[partIndex]}${offset + 1}`))
    .reduce((codes, takeCodes) =>
      codes.flatMap((code) => takeCodes.map((takeCode) => `${code}-${takeCode}`)),
    );
}

/** A random shape with a random export history, and its remaining pool by brute force. */
const partlyExportedShapes = fc
  .array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 4 })
  .chain((takeCounts) =>
    fc.subarray(listAllCodes(takeCounts)).map((exportedCodes) => ({
      takeCounts,
      exportedCodes,
      remainingCodes: difference(listAllCodes(takeCounts), exportedCodes),
    })),
  );

function generateCodes(projectOptions, batchSize) {
  return getCodes(replaceCandidates(createTestProject(projectOptions), batchSize, generators), 'candidate');
}

describe('countAvailableCombinations', () => {
  it('equals the size of the brute-force pool', () => {
    fc.assert(
      fc.property(partlyExportedShapes, ({ remainingCodes, ...shape }) => {
        expect(Number(countAvailableCombinations(createTestProject(shape)))).toBe(remainingCodes.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getMaxBatchSize', () => {
  it.each([
    [[5, 5, 5], 125],
    [[6, 6, 6], 200],
  ])('limits take counts %j to %i', (takeCounts, expectedSize) => {
    expect(getMaxBatchSize(createTestProject({ takeCounts }))).toBe(expectedSize);
  });
});

describe.each(SAMPLING_MODES)('replaceCandidates with %s sampling', (samplingMode) => {
  it('returns exactly the brute-force pool when batchSize exceeds it', () => {
    fc.assert(
      fc.property(partlyExportedShapes, ({ remainingCodes, ...shape }) => {
        expect(generateCodes({ ...shape, samplingMode }, 200).sort()).toEqual(remainingCodes);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns batchSize distinct members of the brute-force pool', () => {
    fc.assert(
      fc.property(
        partlyExportedShapes,
        fc.integer({ min: 1, max: 8 }),
        ({ remainingCodes, ...shape }, batchSize) => {
          const codes = generateCodes({ ...shape, samplingMode }, batchSize);

          expect(remainingCodes.filter((code) => codes.includes(code))).toHaveLength(
            Math.min(batchSize, remainingCodes.length),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('excludes queued combinations', () => {
    expect(generateCodes({ samplingMode, takeCounts: [2, 1, 1], queuedCodes: ['H1-D1-C1'] }, 5)).toEqual([
      'H2-D1-C1',
    ]);
  });

  it('includes failed combinations', () => {
    expect(generateCodes({ samplingMode, takeCounts: [1, 1, 1], failedCodes: ['H1-D1-C1'] }, 5)).toEqual([
      'H1-D1-C1',
    ]);
  });

  it('draws 200 distinct combinations from 12 parts of 100 takes', () => {
    expect(new Set(generateCodes({ samplingMode, takeCounts: Array(12).fill(100) }, 200)).size).toBe(200);
  });

  it('returns nothing when the last of 12 large parts is empty', () => {
    expect(generateCodes({ samplingMode, takeCounts: [...Array(11).fill(100), 0] }, 5)).toEqual([]);
  });

  it('gives one video per hook when Body and Close are pinned', () => {
    const takeOverrides = { D2: { selection: 'pinned' }, C4: { selection: 'pinned' } };

    const codes = generateCodes({ samplingMode, takeCounts: [3, 5, 5], takeOverrides }, 10);

    expect(codes.sort()).toEqual(['H1-D2-C4', 'H2-D2-C4', 'H3-D2-C4']);
  });

  it('excludes skipped takes', () => {
    const takeOverrides = { H1: { selection: 'skipped' } };

    expect(generateCodes({ samplingMode, takeCounts: [2, 1, 1], takeOverrides }, 5)).toEqual(['H2-D1-C1']);
  });
});

describe('replaceCandidates', () => {
  it('discards the previous candidates', () => {
    expect(generateCodes({ candidateCodes: ['H1-D1-C1', 'H2-D2-C2'] }, 5)).toHaveLength(5);
  });

  it('keeps queued combinations', () => {
    const project = replaceCandidates(createTestProject({ queuedCodes: ['H1-D1-C1'] }), 5, generators);

    expect(getCodes(project, 'exporting')).toEqual(['H1-D1-C1']);
  });

  it.each([0, 201, 1.5, NaN])('rejects batchSize %d', (batchSize) => {
    expect(() => generateCodes({}, batchSize)).toThrow(
      `batchSize must be an integer from 1 to 200, received ${batchSize}`,
    );
  });
});

describe.each(SAMPLING_MODES)('replaceCandidate with %s sampling', (samplingMode) => {
  it('puts the only unused combination at the position of the replaced candidate', () => {
    const project = createTestProject({
      samplingMode,
      takeCounts: [4, 1, 1],
      exportedCodes: ['H3-D1-C1'],
      candidateCodes: ['H1-D1-C1', 'H2-D1-C1'],
    });

    const changedProject = replaceCandidate(project, 'project-1-candidate-H1-D1-C1', generators);

    expect(getCodes(changedProject, 'candidate')).toEqual(['H4-D1-C1', 'H2-D1-C1']);
  });

  it('changes nothing when every combination is a candidate', () => {
    const project = createTestProject({
      samplingMode,
      takeCounts: [2, 1, 1],
      candidateCodes: ['H1-D1-C1', 'H2-D1-C1'],
    });

    expect(replaceCandidate(project, 'project-1-candidate-H1-D1-C1', generators)).toBe(project);
  });
});

describe('removeCandidate', () => {
  it('removes only that candidate', () => {
    const project = createTestProject({ candidateCodes: ['H1-D1-C1', 'H2-D1-C1'] });

    expect(getCodes(removeCandidate(project, 'project-1-candidate-H1-D1-C1'), 'candidate')).toEqual([
      'H2-D1-C1',
    ]);
  });

  it('ignores a queued combination', () => {
    const project = createTestProject({ queuedCodes: ['H1-D1-C1'] });

    expect(removeCandidate(project, 'project-1-exporting-H1-D1-C1')).toBe(project);
  });
});
