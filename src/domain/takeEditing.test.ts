import { createSeededGenerators } from '../../dev/seededGenerators';
import { createTestProject } from '../../tests/createTestProject';
import { getCodes } from '../../tests/getCodes';
import { getExportHistory } from './exportHistory';
import { addPart, deletePart } from './parts';
import { addTake, deleteTake } from './takeEditing';

const analyzedTake = { ...createTestProject().takes[0], id: 'new-take', autoStartMs: 200, autoEndMs: 900 };

describe('addTake', () => {
  it('starts with the automatic trim', () => {
    const project = addTake(createTestProject(), 'project-1-H', analyzedTake);

    expect(project.takes.at(-1)).toMatchObject({ trimStartMs: 200, trimEndMs: 900, trimMode: 'auto' });
  });

  it('never reuses the index of a deleted take', () => {
    const project = deleteTake(createTestProject(), 'project-1-H5');

    expect(addTake(project, 'project-1-H', analyzedTake).takes.at(-1).index).toBe(6);
  });

  it.each([
    ['H', 6],
    ['X', 1],
  ])(
    'gives the first take of a new part with code %s index %i after Hook is deleted',
    (code, expectedIndex) => {
      const project = addPart(
        deletePart(createTestProject(), 'project-1-H'),
        { name: 'Intro', code },
        createSeededGenerators(1),
      );

      expect(addTake(project, project.parts.at(-1).id, analyzedTake).takes.at(-1).index).toBe(expectedIndex);
    },
  );
});

describe('deleteTake', () => {
  it('keeps the indexes of the other takes', () => {
    const project = deleteTake(createTestProject({ takeCounts: [3] }), 'project-1-H2');

    expect(project.takes.map(({ index }) => index)).toEqual([1, 3]);
  });

  it('removes only the candidates that use the take', () => {
    const project = deleteTake(
      createTestProject({ candidateCodes: ['H1-D1-C1', 'H2-D1-C1'] }),
      'project-1-H1',
    );

    expect(getCodes(project, 'candidate')).toEqual(['H2-D1-C1']);
  });

  it('cancels only the jobs that use the take', () => {
    const project = deleteTake(createTestProject({ queuedCodes: ['H1-D1-C1', 'H2-D1-C1'] }), 'project-1-H1');

    expect(project.exportJobs.map(({ id }) => id)).toEqual(['project-1-job-H2-D1-C1']);
  });

  it('keeps the history and marks the source as removed', () => {
    const project = deleteTake(
      createTestProject({ exportedCodes: ['H1-D1-C1', 'H2-D1-C1'] }),
      'project-1-H1',
    );

    expect(getExportHistory(project)).toMatchObject([
      { combination: { code: 'H2-D1-C1' }, isSourceRemoved: false },
      { combination: { code: 'H1-D1-C1' }, isSourceRemoved: true },
    ]);
  });
});
