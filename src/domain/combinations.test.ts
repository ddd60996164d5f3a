import { createTestProject } from '../../tests/createTestProject';
import { countCombinations, countUnexportedCombinations } from './combinations';
import { reorderParts } from './parts';
import { deleteTake } from './takeEditing';

describe('countCombinations', () => {
  it('multiplies the take counts', () => {
    expect(countCombinations(createTestProject({ takeCounts: [2, 3, 4] }))).toBe(24n);
  });

  it('is 0 when a part has no takes', () => {
    expect(countCombinations(createTestProject({ takeCounts: [5, 5, 0] }))).toBe(0n);
  });

  it('is exact beyond the safe integer range', () => {
    const project = createTestProject({ takeCounts: Array(12).fill(99) });

    expect(countCombinations(project)).toBe(886384871716129280658801n);
  });
});

describe('countUnexportedCombinations', () => {
  it('subtracts exported combinations', () => {
    const project = createTestProject({ exportedCodes: ['H1-D1-C1', 'H2-D1-C1'] });

    expect(countUnexportedCombinations(project)).toBe(123n);
  });

  it('does not subtract candidates, queued or failed combinations', () => {
    const project = createTestProject({
      candidateCodes: ['H1-D1-C1'],
      queuedCodes: ['H2-D1-C1'],
      failedCodes: ['H3-D1-C1'],
    });

    expect(countUnexportedCombinations(project)).toBe(125n);
  });

  it('does not subtract an export whose take was deleted', () => {
    const project = deleteTake(createTestProject({ exportedCodes: ['H1-D1-C1'] }), 'project-1-H1');

    expect(countUnexportedCombinations(project)).toBe(100n);
  });

  it('does not subtract an export with another part order', () => {
    const project = createTestProject({ exportedCodes: ['H1-D1-C1'] });

    const reorderedProject = reorderParts(project, ['project-1-D', 'project-1-H', 'project-1-C']);

    expect(countUnexportedCombinations(reorderedProject)).toBe(125n);
  });
});
