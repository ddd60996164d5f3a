import { createSeededGenerators } from '../../dev/seededGenerators';
import { createTestProject } from '../../tests/createTestProject';
import { getCodes } from '../../tests/getCodes';
import { addPart, deletePart, renamePart, reorderParts } from './parts';

const generators = createSeededGenerators(1);
const OFFER = { name: 'Offer', code: 'O' };

describe('addPart', () => {
  it('appends the part with an uppercase code', () => {
    const project = addPart(createTestProject(), { name: 'Offer', code: 'of' }, generators);

    expect(project.parts.map(({ code }) => code)).toEqual(['H', 'D', 'C', 'OF']);
  });

  it('reuses the colour of a deleted part', () => {
    const project = addPart(deletePart(createTestProject(), 'project-1-D'), OFFER, generators);

    expect(project.parts.map(({ colorIndex }) => colorIndex)).toEqual([0, 2, 1]);
  });

  it.each(['', 'ABC', 'A1', 'É', 'ß', '-'])('rejects the code "%s"', (code) => {
    expect(() => addPart(createTestProject(), { ...OFFER, code }, generators)).toThrow(
      'Use one or two letters',
    );
  });

  it('rejects the code of another part', () => {
    expect(() => addPart(createTestProject(), { ...OFFER, code: 'h' }, generators)).toThrow(
      'Hook already uses H.',
    );
  });

  it('rejects a name of 31 characters', () => {
    expect(() => addPart(createTestProject(), { ...OFFER, name: 'a'.repeat(31) }, generators)).toThrow(
      '30 characters or fewer',
    );
  });

  it('rejects a thirteenth part', () => {
    const project = createTestProject({ takeCounts: Array(12).fill(0) });

    expect(() => addPart(project, { name: 'Extra', code: 'X' }, generators)).toThrow('maximum of 12 parts');
  });
});

describe('renamePart', () => {
  it('keeps the candidates', () => {
    const project = renamePart(createTestProject({ candidateCodes: ['H1-D1-C1'] }), 'project-1-H', {
      name: 'Intro',
      code: 'H',
    });

    expect(getCodes(project, 'candidate')).toEqual(['H1-D1-C1']);
  });

  it('changes the code of a part without takes', () => {
    const project = renamePart(createTestProject({ takeCounts: [0, 1, 1] }), 'project-1-H', OFFER);

    expect(project.parts[0]).toMatchObject({ name: 'Offer', code: 'O' });
  });

  it('rejects a new code for a part with takes', () => {
    expect(() => renamePart(createTestProject(), 'project-1-H', OFFER)).toThrow('its code cannot change');
  });
});

describe('deletePart', () => {
  it('deletes the takes of the part', () => {
    const project = deletePart(createTestProject({ takeCounts: [1, 2, 1] }), 'project-1-D');

    expect(project.takes.map(({ id }) => id)).toEqual(['project-1-H1', 'project-1-C1']);
  });

  it('cancels queued exports', () => {
    expect(deletePart(createTestProject({ queuedCodes: ['H1-D1-C1'] }), 'project-1-D').exportJobs).toEqual(
      [],
    );
  });

  it('rejects the last part', () => {
    expect(() => deletePart(createTestProject({ takeCounts: [1] }), 'project-1-H')).toThrow(
      'is the last part',
    );
  });
});

describe('reorderParts', () => {
  it('keeps the colour of each part', () => {
    const project = reorderParts(createTestProject(), ['project-1-C', 'project-1-H', 'project-1-D']);

    expect(project.parts).toMatchObject([
      { code: 'C', position: 0, colorIndex: 2 },
      { code: 'H', position: 1, colorIndex: 0 },
      { code: 'D', position: 2, colorIndex: 1 },
    ]);
  });

  it('keeps the candidates when the order is unchanged', () => {
    const project = reorderParts(createTestProject({ candidateCodes: ['H1-D1-C1'] }), [
      'project-1-H',
      'project-1-D',
      'project-1-C',
    ]);

    expect(getCodes(project, 'candidate')).toEqual(['H1-D1-C1']);
  });
});

describe('a change of the part structure', () => {
  const project = createTestProject({
    exportedCodes: ['H1-D1-C1'],
    queuedCodes: ['H2-D1-C1'],
    candidateCodes: ['H3-D1-C1'],
  });

  it.each([
    ['addPart', addPart(project, OFFER, generators), ['exported', 'exporting']],
    [
      'reorderParts',
      reorderParts(project, ['project-1-C', 'project-1-H', 'project-1-D']),
      ['exported', 'exporting'],
    ],
    ['deletePart', deletePart(project, 'project-1-C'), ['exported']],
  ])('discards the candidates on %s', (_, changedProject, expectedStatuses) => {
    expect(changedProject.combinations.map(({ status }) => status)).toEqual(expectedStatuses);
  });
});
