import { createTestProject } from '../../tests/createTestProject';
import { getRecord } from './records';
import { canSkipTake, clearTakeSelection, pinOnlyTake, setTakeSelection } from './takeSelection';

const project = createTestProject({
  takeCounts: [3, 2],
  takeOverrides: {
    H1: { selection: 'pinned' },
    H2: { selection: 'skipped' },
    D1: { selection: 'pinned' },
    D2: { selection: 'skipped' },
  },
});

function getSelections({ takes }) {
  return takes.map(({ selection }) => selection);
}

describe('take selection', () => {
  it('unpins only the other take of the same part', () => {
    expect(getSelections(setTakeSelection(project, 'project-1-H3', 'pinned'))).toEqual([
      'included',
      'skipped',
      'pinned',
      'pinned',
      'skipped',
    ]);
  });

  it('unpins the other parts but keeps skipped takes when one take is pinned alone', () => {
    expect(getSelections(pinOnlyTake(project, 'project-1-H3'))).toEqual([
      'included',
      'skipped',
      'pinned',
      'included',
      'skipped',
    ]);
  });

  it('includes every take after clearing', () => {
    expect(getSelections(clearTakeSelection(project))).toEqual(Array(5).fill('included'));
  });

  it('allows skipping a take whose part has another usable take', () => {
    expect(canSkipTake(project, getRecord(project.takes, 'project-1-H1'))).toBe(true);
  });

  it('refuses to skip the last usable take of a part', () => {
    expect(canSkipTake(project, getRecord(project.takes, 'project-1-D1'))).toBe(false);
  });
});
