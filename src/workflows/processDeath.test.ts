import { createExportRuntime } from '../../tests/workflows/createExportRuntime';
import { relaunchTestRuntime } from '../../tests/workflows/relaunchTestRuntime';
import { waitUntilIdle } from '../../tests/workflows/testRuntime';
import { resumeExports, retryExport } from './exporting/exportCommands';
import { importTakes } from './importing/importTakes';

async function relaunchDuringExport(heldControlName: 'renderControl' | 'saveControl') {
  const app = await createExportRuntime();
  app[heldControlName].hold();
  await app.exportAll();
  app.services.fileStorage.purgeCache();
  return relaunchTestRuntime(app.services);
}

describe('process death during a render', () => {
  it('fails the current video and keeps the rest queued', async () => {
    const { getProject } = await relaunchDuringExport('renderControl');

    expect(getProject().exportJobs).toMatchObject([
      { status: 'failed', errorCode: 'interrupted' },
      { status: 'queued' },
    ]);
  });

  it('costs no free export', async () => {
    const { getProject } = await relaunchDuringExport('renderControl');

    expect(getProject().freeExportsUsed).toBe(0);
  });

  it('starts no render until the user resumes', async () => {
    const { services } = await relaunchDuringExport('renderControl');

    expect(services.mediaProcessor.controls.render.calls).toEqual([]);
  });

  it('exports the queued videos on resume', async () => {
    const { runtime, services } = await relaunchDuringExport('renderControl');

    resumeExports(runtime, 'project-1');
    await waitUntilIdle();

    expect(services.photoLibrary.savedFileNames).toEqual(['glow_H2-D1.mp4']);
  });
});

describe('process death during a save to the photo library', () => {
  it('counts the video as an unconfirmed export', async () => {
    const { getProject } = await relaunchDuringExport('saveControl');

    expect(getProject()).toMatchObject({
      freeExportsUsed: 1,
      combinations: [{ status: 'exported' }, { status: 'exporting' }],
      exports: [{ saveStatus: 'unconfirmed' }],
    });
  });

  it('keeps the file outside the cache', async () => {
    const { services } = await relaunchDuringExport('saveControl');

    expect(services.fileStorage.getPaths('documents/exports')).toEqual(['documents/exports/glow_H1-D1.mp4']);
  });

  it('does not save the video again on resume', async () => {
    const { runtime, services } = await relaunchDuringExport('saveControl');

    resumeExports(runtime, 'project-1');
    await waitUntilIdle();

    expect(services.photoLibrary.savedFileNames).toEqual(['glow_H2-D1.mp4']);
  });
});

describe('process death after a failed save', () => {
  it('lets Retry save the rendered file', async () => {
    const app = await createExportRuntime({ candidateCount: 1 });
    app.saveControl.failNext(new Error('save refused'));
    await app.exportAll();
    const { runtime, services } = await relaunchTestRuntime(app.services);
    services.mediaProcessor.controls.render.hold();

    retryExport(runtime, 'project-1', app.getProject().exportJobs[0].id);
    await waitUntilIdle();

    expect(services.photoLibrary.savedFileNames).toEqual(['glow_H1-D1.mp4']);
  });
});

describe('process death during an import', () => {
  it('leaves no file of the unfinished take', async () => {
    const app = await createExportRuntime();
    const earlierPaths = app.services.fileStorage.getPaths();
    app.services.mediaProcessor.controls.thumbnail.hold();
    void importTakes(app.runtime, app.getProject().parts[0], [{ name: 'a.mov', uri: 'file:///a.mov' }]);
    await waitUntilIdle();

    const { services } = await relaunchTestRuntime(app.services);

    expect(services.fileStorage.getPaths()).toEqual(earlierPaths);
  });
});
