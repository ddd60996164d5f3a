import { createTestProject, type TestProjectOptions } from '../../../../tests/createTestProject';
import { getCombinationCounts } from '../combinationCounts';
import { findGenerateHint } from './generateHint';

function findHint(projectOptions: TestProjectOptions, missingTakeIds: string[] = []) {
  const project = createTestProject(projectOptions);
  return findGenerateHint(project, getCombinationCounts(project), missingTakeIds);
}

it('gives no hint while one combination is available', () => {
  expect(findHint({ takeCounts: [2, 1, 1], exportedCodes: ['H1-D1-C1'] })).toBeNull();
});

it('gives no hint when the only combination is a candidate', () => {
  expect(findHint({ takeCounts: [1, 1, 1], candidateCodes: ['H1-D1-C1'] })).toBeNull();
});

it('names each empty part', () => {
  expect(findHint({ takeCounts: [0, 2, 0] })).toBe('Add takes to Hook and Close to generate');
});

it('names a part whose takes are all skipped', () => {
  const hint = findHint({ takeCounts: [2, 1, 1], takeOverrides: { D1: { selection: 'skipped' } } });

  expect(hint).toBe('Every take in Body is skipped. Use one again to generate.');
});

it('names a selected take whose file is missing', () => {
  expect(findHint({}, ['project-1-H2'])).toBe('Delete the missing take H2 to generate');
});

it('ignores a missing take that is skipped', () => {
  expect(findHint({ takeOverrides: { H2: { selection: 'skipped' } } }, ['project-1-H2'])).toBeNull();
});

it('suggests clearing a selection that hides the remaining combinations', () => {
  const hint = findHint({
    takeCounts: [2, 1, 1],
    exportedCodes: ['H1-D1-C1'],
    takeOverrides: { H1: { selection: 'pinned' } },
  });

  expect(hint).toBe('This selection has no new combinations. Clear it to generate more.');
});

it('suggests a new take when clearing the selection would give nothing', () => {
  const hint = findHint({
    takeCounts: [2, 1, 1],
    exportedCodes: ['H1-D1-C1', 'H2-D1-C1'],
    takeOverrides: { H1: { selection: 'pinned' } },
  });

  expect(hint).toBe('You’ve exported every combination. Add a take to make more.');
});

it('distinguishes queued combinations from exported ones', () => {
  const hint = findHint({ takeCounts: [1, 1, 1], queuedCodes: ['H1-D1-C1'] });

  expect(hint).toBe('The last combinations are queued for export. Add a take to make more.');
});
