import { createTestProject } from '../../tests/createTestProject';
import { getCodes } from '../../tests/getCodes';
import { createExportRuntime } from '../../tests/workflows/createExportRuntime';
import { waitUntilIdle } from '../../tests/workflows/testRuntime';
import { saveExportToPhotos } from './history';
import { deleteProject } from './projects';
import { deleteTake, resetTakeTrim, trimTake } from './takes';

async function runDuringPhotoSave(runAction) {
  const app = await createExportRuntime();
  app.saveControl.hold();
  await app.exportAll();
  runAction(app);
  app.saveControl.release();
  await waitUntilIdle();
  return app;
}

describe('an action during a save to the photo library', () => {
  it('keeps the export in the history when it deletes a take', async () => {
    const { getProject } = await runDuringPhotoSave(({ runtime }) =>
      deleteTake(runtime, 'project-1', 'project-1-D1'),
    );

    expect(getCodes(getProject(), 'exported')).toEqual(['H1-D1']);
  });

  it('leaves no cached video when it deletes the project', async () => {
    const app = await runDuringPhotoSave(({ runtime, services }) => {
      services.keyValueStorage.controls.setItem.hold();
      deleteProject(runtime, 'project-1');
    });

    expect(app.services.fileStorage.getPaths('cache/renders/exports')).toEqual([]);
  });
});

describe('a save from History', () => {
  it('reaches the photo library once on a double tap', async () => {
    const { exportAll, getProject, runtime, savedFileNames, services } = await createExportRuntime();
    services.photoLibrary.setPermission('denied');
    await exportAll();
    services.photoLibrary.setPermission('granted');
    const saveExport = () => saveExportToPhotos(runtime, 'project-1', getProject().exports[0]);

    await Promise.all([saveExport(), saveExport()]);

    expect(savedFileNames).toEqual(['glow_H1-D1.mp4']);
  });

  it('reserves its file name after its project is deleted', async () => {
    const oldProject = createTestProject({
      id: 'old',
      name: 'Glow',
      takeCounts: [1, 1],
      exportedCodes: ['H1-D1'],
    });
    const app = await createExportRuntime({ otherProjects: [oldProject] });
    app.saveControl.hold();
    void saveExportToPhotos(app.runtime, 'old', oldProject.exports[0]);
    deleteProject(app.runtime, 'old');
    await waitUntilIdle();

    await app.exportAll();

    expect(app.getProject().exports[0].fileName).toBe('glow_H1-D1_2.mp4');
  });
});

describe('a trim while a thumbnail is being replaced', () => {
  it('discards the new thumbnail when it lies outside the latest trim', async () => {
    const { getProject, runtime } = await createExportRuntime();
    trimTake(runtime, 'project-1', 'project-1-H1', { startMs: 0, endMs: 900 });

    resetTakeTrim(runtime, 'project-1', 'project-1-H1');
    await waitUntilIdle();

    expect(getProject().takes[0].thumbnailTimeMs).toBe(2120);
  });
});
