import { createTestProject } from '../../tests/createTestProject';
import { createTestRuntime } from '../../tests/workflows/testRuntime';
import { saveExportToPhotos } from './history';

async function createUnsavedExport() {
  const project = createTestProject({
    name: 'Glow',
    takeCounts: [1],
    exportedCodes: ['H1'],
    exportOverrides: { H1: { saveStatus: 'not-saved' } },
  });
  const app = await createTestRuntime({ projects: [project] });
  return {
    ...app,
    saveExport: () => saveExportToPhotos(app.runtime, 'project-1', app.getProject().exports[0]),
  };
}

describe('saveExportToPhotos', () => {
  it('moves the saved video to the cache without using a free export', async () => {
    const { getProject, saveExport } = await createUnsavedExport();

    await saveExport();

    expect(getProject()).toMatchObject({
      freeExportsUsed: 1,
      exports: [{ saveStatus: 'saved', outputUri: 'cache/renders/exports/glow_H1.mp4' }],
    });
  });

  it('keeps the only copy when the save fails', async () => {
    const { saveExport, services } = await createUnsavedExport();
    services.photoLibrary.controls.saveVideo.failNext(new Error('save refused'));

    await saveExport();

    expect(services.fileStorage.getPaths('documents/exports')).toEqual(['documents/exports/glow_H1.mp4']);
  });

  it('reports a denied permission', async () => {
    const { saveExport, services } = await createUnsavedExport();
    services.photoLibrary.setPermission('denied');

    expect(await saveExport()).toBe('permission-denied');
  });

  it('reports a missing file', async () => {
    const { saveExport, services } = await createUnsavedExport();
    await services.fileStorage.deleteDirectory('documents/exports');

    expect(await saveExport()).toBe('missing');
  });
});
