import { deletePart, renamePart } from '@/domain/parts';
import { indexById } from '@/domain/records';
import { addTake, deleteTake } from '@/domain/takeEditing';

import { createMemoryKeyValueStorage } from '../../../dev/memoryKeyValueStorage';
import { createTestProject } from '../../../tests/createTestProject';
import { ProjectRepository } from './ProjectRepository';

async function openRepository(projects, storage = createMemoryKeyValueStorage()) {
  const repository = await ProjectRepository.openStorage(storage);
  await repository.saveProjects(indexById(projects));
  const writes = storage.controls.setItem.calls;
  writes.length = 0;
  return {
    storage,
    saveProjects: (...newProjects) => repository.saveProjects(indexById(newProjects)),
    loadProjects: async () => (await ProjectRepository.openStorage(storage)).listProjects(),
    getWrittenNames: () => writes.map(({ key }) => key.replace('takemix:v1:', '')),
    /** Simulates process death: later writes have no effect. */
    limitWrites(writeCount) {
      const { setItem } = storage;
      storage.setItem = async (key, value) => writes.length < writeCount && setItem(key, value);
    },
  };
}

const project = createTestProject({
  takeCounts: [3, 1],
  exportedCodes: ['H1-D1'],
  queuedCodes: ['H2-D1'],
  candidateCodes: ['H3-D1'],
});

describe('ProjectRepository', () => {
  it('loads the projects that it saved', async () => {
    const otherProject = createTestProject({ id: 'project-2', failedCodes: ['H1-D1-C1'] });
    const { loadProjects } = await openRepository([project, otherProject]);

    expect(await loadProjects()).toEqual([project, otherProject]);
  });

  it('writes nothing before the first project exists', async () => {
    const { storage } = await openRepository([]);

    expect(storage.items.size).toBe(0);
  });

  it('writes only the collection that changed', async () => {
    const { saveProjects, getWrittenNames } = await openRepository([project]);

    await saveProjects({ ...project, name: 'Renamed' });

    expect(getWrittenNames()).toEqual(['projects']);
  });

  it('stores the changes of a failed save with the next one', async () => {
    const { saveProjects, loadProjects, storage } = await openRepository([project]);
    const changedProject = deleteTake(project, 'project-1-H3');
    storage.controls.setItem.failNext(new Error('disk full'));
    await Promise.allSettled([saveProjects(changedProject)]);

    await saveProjects(changedProject);

    expect(await loadProjects()).toEqual([changedProject]);
  });
});

describe('write order', () => {
  it('stores a take index counter before its take', async () => {
    const { saveProjects, getWrittenNames } = await openRepository([project]);

    await saveProjects(addTake(project, 'project-1-H', { ...project.takes[0], id: 'new-take' }));

    expect(getWrittenNames()).toEqual(['projects', 'takes']);
  });

  it('stores the deletion of a project before that of its children', async () => {
    const { saveProjects, getWrittenNames } = await openRepository([project]);

    await saveProjects();

    expect(getWrittenNames()).toEqual([
      'projects',
      'parts',
      'takes',
      'combinations',
      'exports',
      'exportJobs',
    ]);
  });

  it('stores the deletion of the last take of a part before the new code of the part', async () => {
    const oldProject = createTestProject({ takeCounts: [1] });
    const { saveProjects, getWrittenNames } = await openRepository([oldProject]);
    const emptyProject = deleteTake(oldProject, 'project-1-H1');

    await saveProjects(renamePart(emptyProject, 'project-1-H', { name: 'Intro', code: 'I' }));

    expect(getWrittenNames()).toEqual(['takes', 'parts']);
  });

  it('stores the deletion of a part before another part reuses its code', async () => {
    const oldProject = createTestProject({ takeCounts: [0, 1] });
    const { saveProjects, limitWrites, loadProjects } = await openRepository([oldProject]);
    const reducedProject = deletePart(oldProject, 'project-1-D');
    limitWrites(1);

    await saveProjects(renamePart(reducedProject, 'project-1-H', { name: 'Demo', code: 'D' }));

    expect(await loadProjects()).toMatchObject([{ parts: [{ code: 'H' }] }]);
  });
});

describe('an interrupted project deletion', () => {
  it.each([1, 2, 3, 4, 5])('loads no project after %d writes', async (writeCount) => {
    const { saveProjects, limitWrites, loadProjects } = await openRepository([project]);
    limitWrites(writeCount);

    await saveProjects();

    expect(await loadProjects()).toEqual([]);
  });

  it('is completed by the first save of the next process', async () => {
    const { storage } = await openRepository([project]);
    storage.items.set('takemix:v1:projects', '[]');

    await openRepository([], storage);

    expect([...storage.items.values()]).toEqual(['[]', '[]', '[]', '[]', '[]', '[]']);
  });
});

describe('an interrupted creation of the first project', () => {
  it.each([1, 2, 3, 4, 5, 6])('loads no project after %d keys were created', async (writeCount) => {
    const { saveProjects, limitWrites, loadProjects } = await openRepository([]);
    limitWrites(writeCount);

    await saveProjects(project);

    expect(await loadProjects()).toEqual([]);
  });

  it('loads the project without parts once its record is stored', async () => {
    const { saveProjects, limitWrites, loadProjects } = await openRepository([]);
    limitWrites(7);

    await saveProjects(project);

    expect(await loadProjects()).toMatchObject([{ name: 'Glow serum launch', parts: [] }]);
  });
});
