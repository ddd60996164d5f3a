import { createSeededGenerators } from '../../dev/seededGenerators';
import { createTestProject } from '../../tests/createTestProject';
import { getCodes } from '../../tests/getCodes';
import { reconcileProject } from './reconciliation';

const generators = createSeededGenerators(1);

function setStoredStatus(project, status) {
  return {
    ...project,
    combinations: project.combinations.map((combination) => ({ ...combination, status })),
  };
}

describe('reconcileProject', () => {
  it('leaves a consistent project unchanged', () => {
    const project = createTestProject({
      takeCounts: [4],
      exportedCodes: ['H1'],
      failedCodes: ['H2'],
      queuedCodes: ['H3'],
      candidateCodes: ['H4'],
    });

    expect(reconcileProject(project, generators)).toEqual(project);
  });

  it('fails a running job that has no export record', () => {
    const project = createTestProject({
      takeCounts: [1],
      queuedCodes: ['H1'],
      jobOverrides: { H1: { status: 'running' } },
    });

    expect(reconcileProject(project, generators)).toMatchObject({
      combinations: [{ status: 'failed' }],
      exportJobs: [{ status: 'failed', errorCode: 'interrupted' }],
    });
  });

  it.each(['queued', 'running', 'failed'])('completes a %s job that has an export record', (status) => {
    const project = createTestProject({
      takeCounts: [1],
      exportedCodes: ['H1'],
      jobOverrides: { H1: { status } },
    });

    expect(reconcileProject(setStoredStatus(project, 'exporting'), generators)).toMatchObject({
      combinations: [{ status: 'exported' }],
      exportJobs: [{ status: 'completed' }],
    });
  });

  it('returns a combination to the batch when its job was not stored', () => {
    const project = { ...createTestProject({ takeCounts: [1], queuedCodes: ['H1'] }), exportJobs: [] };

    expect(getCodes(reconcileProject(project, generators), 'candidate')).toEqual(['H1']);
  });

  it('keeps a combination queued when the removal of its job was not stored', () => {
    const project = setStoredStatus(createTestProject({ takeCounts: [1], queuedCodes: ['H1'] }), 'candidate');

    expect(getCodes(reconcileProject(project, generators), 'exporting')).toEqual(['H1']);
  });

  it.each([0, 5])('counts the free exports from their records when %d are stored', (freeExportsUsed) => {
    const project = createTestProject({
      takeCounts: [3],
      exportedCodes: ['H1', 'H2', 'H3'],
      freeExportsUsed: 2,
    });

    expect(reconcileProject({ ...project, freeExportsUsed }, generators).freeExportsUsed).toBe(2);
  });

  it.each(['candidateCodes', 'queuedCodes', 'failedCodes'])(
    'removes %s that need a deleted take',
    (option) => {
      const project = createTestProject({ takeCounts: [1], [option]: ['H2'] });

      expect(reconcileProject(project, generators)).toMatchObject({ combinations: [], exportJobs: [] });
    },
  );

  it('keeps the history of a deleted take', () => {
    const project = createTestProject({ takeCounts: [1], exportedCodes: ['H2', 'H1'] });

    expect(getCodes(reconcileProject(project, generators), 'exported')).toEqual(['H2', 'H1']);
  });

  it('removes the candidates from before a part was added', () => {
    const project = createTestProject({ takeCounts: [1, 1], candidateCodes: ['H1'] });

    expect(reconcileProject(project, generators).combinations).toEqual([]);
  });

  it.each(['exportedCodes', 'queuedCodes'])('removes a candidate that repeats one of %s', (option) => {
    const project = createTestProject({ takeCounts: [2], [option]: ['H1'], candidateCodes: ['H1', 'H2'] });

    expect(getCodes(reconcileProject(project, generators), 'candidate')).toEqual(['H2']);
  });

  it('creates the default parts when none was stored', () => {
    const { parts } = reconcileProject(createTestProject({ takeCounts: [] }), generators);

    expect(parts.map(({ name }) => name)).toEqual(['Hook', 'Body', 'Close']);
  });
});
