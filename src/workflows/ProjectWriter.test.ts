import { noop } from 'es-toolkit';

import { createTestProject } from '../../tests/createTestProject';
import { createExportRuntime } from '../../tests/workflows/createExportRuntime';
import { relaunchTestRuntime } from '../../tests/workflows/relaunchTestRuntime';
import { waitUntilIdle } from '../../tests/workflows/testRuntime';
import { deleteProject, renameProject } from './projects';
import { deleteTake } from './takes';

const TAKE_PATH = 'documents/takes/project-1-H1/video.mp4';

async function launchWithFailingStorage(options) {
  const app = await createExportRuntime(options);
  const writeControl = app.services.keyValueStorage.controls.setItem;
  writeControl.failAlways(new Error('database or disk is full'));
  return { ...app, writeControl };
}

describe('a full disk while saving state', () => {
  it('sets hasSaveError', async () => {
    const { getState, runtime } = await launchWithFailingStorage();

    renameProject(runtime, 'project-1', 'Citrus');
    await waitUntilIdle();

    expect(getState().hasSaveError).toBe(true);
  });

  it('clears hasSaveError after a successful retry', async () => {
    const { getState, runtime, writeControl } = await launchWithFailingStorage();
    renameProject(runtime, 'project-1', 'Citrus');
    await waitUntilIdle();
    writeControl.failAlways(null);

    await runtime.projectWriter.saveChanges();

    expect(getState().hasSaveError).toBe(false);
  });

  it('persists the change on the next return to the foreground', async () => {
    const { runtime, services, writeControl } = await launchWithFailingStorage();
    renameProject(runtime, 'project-1', 'Citrus');
    await waitUntilIdle();
    services.appLifecycle.setState('background');
    writeControl.failAlways(null);

    services.appLifecycle.setState('foreground');
    await waitUntilIdle();

    expect((await relaunchTestRuntime(services)).getProject().name).toBe('Citrus');
  });

  it('keeps the files of a take whose deletion is not persisted', async () => {
    const { runtime, services } = await launchWithFailingStorage();

    deleteTake(runtime, 'project-1', 'project-1-H1');
    await waitUntilIdle();

    expect(await services.fileStorage.hasFile(TAKE_PATH)).toBe(true);
  });

  it('saves no video to the photo library without its export record', async () => {
    const { exportAll, savedFileNames } = await launchWithFailingStorage();

    await exportAll();

    expect(savedFileNames).toEqual([]);
  });

  it('fails the current export and pauses the others', async () => {
    const { exportAll, getJobStates } = await launchWithFailingStorage();

    await exportAll();

    expect(getJobStates()).toEqual(['save-failed', 'queued']);
  });
});

describe('ProjectWriter', () => {
  it('combines the changes made during a write into one further write', async () => {
    const { runtime, services } = await createExportRuntime();
    const writeControl = services.keyValueStorage.controls.setItem;
    writeControl.hold();
    renameProject(runtime, 'project-1', 'First');
    await waitUntilIdle();
    writeControl.calls.length = 0;

    ['Second', 'Third'].forEach((name) => renameProject(runtime, 'project-1', name));
    writeControl.release();
    await waitUntilIdle();

    expect(writeControl.calls).toHaveLength(1);
  });

  it('persists a change while released files are still being deleted', async () => {
    const { runtime, services } = await createExportRuntime();
    jest.spyOn(services.fileStorage, 'deleteDirectory').mockReturnValue(new Promise(noop));
    deleteTake(runtime, 'project-1', 'project-1-H1');

    renameProject(runtime, 'project-1', 'Citrus');
    await waitUntilIdle();

    expect((await relaunchTestRuntime(services)).getProject().name).toBe('Citrus');
  });

  it('deletes the other released files when one deletion fails', async () => {
    const { runtime, services } = await createExportRuntime();
    jest.spyOn(services.fileStorage, 'deleteDirectory').mockRejectedValueOnce(new Error('EBUSY'));

    deleteProject(runtime, 'project-1');
    await waitUntilIdle();

    expect(services.fileStorage.getPaths('documents/takes/project-1-H2')).toEqual([]);
  });

  it('keeps the file that a completed job hands to its unsaved export', async () => {
    const { exportAll, services } = await createExportRuntime({ candidateCount: 1 });
    services.photoLibrary.setPermission('denied');

    await exportAll();

    expect(services.fileStorage.getPaths('documents/exports')).toEqual(['documents/exports/glow_H1-D1.mp4']);
  });

  it('keeps a new export from taking a path whose deletion is pending', async () => {
    const oldProject = createTestProject({
      id: 'old',
      name: 'Glow',
      takeCounts: [1, 1],
      exportedCodes: ['H1-D1'],
    });
    const app = await createExportRuntime({ candidateCount: 1, otherProjects: [oldProject] });
    app.services.fileStorage.purgeCache();
    app.services.keyValueStorage.controls.setItem.hold();
    deleteProject(app.runtime, 'old');

    await app.exportAll();

    expect(app.services.fileStorage.getPaths('documents/exports')).toEqual([
      'documents/exports/glow_H1-D1_2.mp4',
    ]);
  });
});
