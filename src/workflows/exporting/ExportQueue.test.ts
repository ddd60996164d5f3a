import { MediaError } from '@/services/mediaProcessor';

import { createTestProject } from '../../../tests/createTestProject';
import { createExportRuntime } from '../../../tests/workflows/createExportRuntime';
import { waitUntilIdle } from '../../../tests/workflows/testRuntime';
import { deleteProject } from '../projects';
import { deleteTake } from '../takes';
import { resumeExports } from './exportCommands';

async function startHeldExport(options = {}) {
  const app = await createExportRuntime(options);
  app.renderControl.hold();
  await app.exportAll();
  return app;
}

async function releaseRenders({ renderControl }) {
  renderControl.release();
  await waitUntilIdle();
}

describe('ExportQueue', () => {
  it('serves several projects in the order of queueing', async () => {
    const otherProject = createTestProject({
      id: 'project-2',
      name: 'Citrus',
      takeCounts: [1],
      candidateCodes: ['H1'],
    });
    const app = await startHeldExport({ otherProjects: [otherProject] });
    await app.exportAll('project-2');

    await releaseRenders(app);

    expect(app.savedFileNames).toEqual(['glow_H1-D1.mp4', 'glow_H2-D1.mp4', 'citrus_H1.mp4']);
  });

  it('continues after a failed render', async () => {
    const app = await startHeldExport();
    app.renderControl.failNext(new MediaError('failed', 'decoder error'));

    await releaseRenders(app);

    expect(app.getJobStates()).toEqual(['failed', 'completed']);
  });

  it('pauses the remaining jobs when the disk fills up', async () => {
    const app = await startHeldExport();
    app.services.fileStorage.setFreeBytes(0);

    await releaseRenders(app);

    expect(app.getJobStates()).toEqual(['no-space', 'queued']);
  });

  it('finishes the paused jobs on resume', async () => {
    const app = await startHeldExport();
    app.renderControl.failNext(new MediaError('no-space', 'disk full'));
    await releaseRenders(app);

    resumeExports(app.runtime, 'project-1');
    await waitUntilIdle();

    expect(app.getJobStates()).toEqual(['no-space', 'completed']);
  });

  it('refuses a resumed job whose estimate exceeds the free space', async () => {
    const pausedProject = createTestProject({ id: 'project-2', queuedCodes: ['H1-D1-C1'] });
    const app = await createExportRuntime({ otherProjects: [pausedProject] });
    app.services.fileStorage.setFreeBytes(1_000_000);

    resumeExports(app.runtime, 'project-2');
    await waitUntilIdle();

    expect(app.getProject('project-2').exportJobs).toMatchObject([{ errorCode: 'no-space' }]);
  });

  it('fails only the video whose take file is missing', async () => {
    const app = await startHeldExport();
    await app.services.fileStorage.deleteDirectory('documents/takes/project-1-H1');

    await releaseRenders(app);

    expect(app.getJobStates()).toEqual(['source-missing', 'completed']);
  });

  it('keeps the later videos in the app when the permission is revoked during a batch', async () => {
    const app = await startHeldExport();
    app.renderControl.releaseNext();
    await waitUntilIdle();
    app.services.photoLibrary.setPermission('denied');

    await releaseRenders(app);

    expect(app.getProject().exports.map(({ saveStatus }) => saveStatus)).toEqual(['saved', 'not-saved']);
  });

  it('cancels the running export of a deleted take', async () => {
    const app = await startHeldExport();
    deleteTake(app.runtime, 'project-1', 'project-1-H1');

    await releaseRenders(app);

    expect(app.savedFileNames).toEqual(['glow_H2-D1.mp4']);
  });

  it('aborts the renders of a deleted project', async () => {
    const app = await startHeldExport();

    deleteProject(app.runtime, 'project-1');

    expect(app.renderControl.calls.map(({ signal }) => signal.aborted)).toEqual([true, true]);
  });

  it('holds a wake lock while a job runs', async () => {
    const { services } = await startHeldExport();

    expect(services.appLifecycle.getWakeLockCount()).toBe(1);
  });

  it('releases the wake lock after the last job', async () => {
    const app = await startHeldExport();

    await releaseRenders(app);

    expect(app.services.appLifecycle.getWakeLockCount()).toBe(0);
  });
});

describe('entering the background', () => {
  it.each([
    ['ios', ['interrupted', 'queued']],
    ['android', ['completed', 'completed']],
  ])('leaves the jobs on %s as %j', async (platform, expectedStates) => {
    const app = await startHeldExport({ platform });

    app.services.appLifecycle.setState('background');
    await releaseRenders(app);

    expect(app.getJobStates()).toEqual(expectedStates);
  });

  it('continues the queue on return to the foreground on iOS', async () => {
    const app = await startHeldExport({ platform: 'ios' });
    app.services.appLifecycle.setState('background');
    await releaseRenders(app);

    app.services.appLifecycle.setState('foreground');
    await waitUntilIdle();

    expect(app.getJobStates()).toEqual(['interrupted', 'completed']);
  });

  it('does not interrupt a save on iOS', async () => {
    const app = await createExportRuntime({ platform: 'ios' });
    app.saveControl.hold();
    await app.exportAll();

    app.services.appLifecycle.setState('background');
    app.saveControl.release();
    await waitUntilIdle();

    expect(app.getJobStates()).toEqual(['completed', 'queued']);
  });
});
