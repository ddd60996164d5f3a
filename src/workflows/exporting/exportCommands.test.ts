import { createTestProject } from '../../../tests/createTestProject';
import { getCodes } from '../../../tests/getCodes';
import { createExportRuntime } from '../../../tests/workflows/createExportRuntime';
import { waitUntilIdle } from '../../../tests/workflows/testRuntime';
import { refreshEntitlement } from '../entitlement';
import { updateExportSettings } from '../projects';
import { trimTake } from '../takes';
import { stopExports } from './exportCommands';

describe('exportCandidates', () => {
  it('saves the videos in batch order under the slug and the code', async () => {
    const { exportAll, savedFileNames } = await createExportRuntime();

    await exportAll();

    expect(savedFileNames).toEqual(['glow_H1-D1.mp4', 'glow_H2-D1.mp4']);
  });

  it('adds _2 to a name in the history of another project, even after a cache purge', async () => {
    const otherProject = createTestProject({
      id: 'project-2',
      name: 'GLOW',
      takeCounts: [1, 1],
      exportedCodes: ['H1-D1'],
    });
    const { exportAll, savedFileNames, services } = await createExportRuntime({
      otherProjects: [otherProject],
    });
    services.fileStorage.purgeCache();

    await exportAll();

    expect(savedFileNames).toEqual(['glow_H1-D1_2.mp4', 'glow_H2-D1.mp4']);
  });

  it('adds _3 when files have the first two names', async () => {
    const { exportAll, savedFileNames, services } = await createExportRuntime({ candidateCount: 1 });
    services.fileStorage.addFile('cache/renders/exports/glow_H1-D1.mp4');
    services.fileStorage.addFile('documents/exports/glow_H1-D1_2.mp4');

    await exportAll();

    expect(savedFileNames).toEqual(['glow_H1-D1_3.mp4']);
  });

  it('renders with the trims and settings from the time of queueing', async () => {
    const { exportAll, renderControl, runtime } = await createExportRuntime({
      candidateCount: 12,
      isPro: true,
    });
    renderControl.hold();
    await exportAll();

    trimTake(runtime, 'project-1', 'project-1-D1', { startMs: 0, endMs: 3000 });
    updateExportSettings(runtime, 'project-1', { resolution: '720p' });
    renderControl.release();
    await waitUntilIdle();

    expect(renderControl.calls[11]).toMatchObject({
      clips: [{ takeId: 'project-1-H12' }, { startMs: 1420, endMs: 4020 }],
      settings: { resolution: '1080p' },
    });
  });

  it('refuses when the free space is below the estimate', async () => {
    const { exportAll, services } = await createExportRuntime({ candidateCount: 1 });
    services.fileStorage.setFreeBytes(21_000_000);

    expect(await exportAll()).toEqual({
      status: 'low-storage',
      requiredBytes: 21_415_680,
      freeBytes: 21_000_000,
    });
  });

  it('refuses settings that the encoder does not support', async () => {
    const { exportAll, services } = await createExportRuntime();
    services.mediaProcessor.setUnsupportedSettings([{ codec: 'H264' }]);

    expect(await exportAll()).toEqual({ status: 'encoder-unsupported' });
  });

  it('keeps the only copy outside the cache when the photo permission is denied', async () => {
    const { exportAll, getProject, services } = await createExportRuntime({ candidateCount: 1 });
    services.photoLibrary.setPermission('denied');

    await exportAll();

    expect(getProject()).toMatchObject({
      freeExportsUsed: 1,
      exports: [{ saveStatus: 'not-saved', outputUri: 'documents/exports/glow_H1-D1.mp4' }],
    });
  });
});

describe('the free limit', () => {
  it('leaves the candidates after the fifth in the batch', async () => {
    const { exportAll, getProject } = await createExportRuntime({ candidateCount: 7 });

    await exportAll();

    expect(getCodes(getProject(), 'candidate')).toEqual(['H6-D1', 'H7-D1']);
  });

  it('refuses once it is reached', async () => {
    const { exportAll } = await createExportRuntime({ candidateCount: 7 });
    await exportAll();

    expect(await exportAll()).toEqual({ status: 'limit-reached' });
  });

  it('holds on a double tap', async () => {
    const { exportAll, savedFileNames } = await createExportRuntime({ candidateCount: 10 });

    await Promise.all([exportAll(), exportAll()]);

    expect(savedFileNames).toHaveLength(5);
  });

  it('does not apply to Pro exports', async () => {
    const { exportAll, getProject } = await createExportRuntime({ candidateCount: 7, isPro: true });

    await exportAll();

    expect(getProject().exports).toHaveLength(7);
  });

  it('does not count Pro exports', async () => {
    const { exportAll, getProject } = await createExportRuntime({ candidateCount: 7, isPro: true });

    await exportAll();

    expect(getProject().freeExportsUsed).toBe(0);
  });

  it('applies to the queued jobs when Pro ends', async () => {
    const { exportAll, getProject, renderControl, runtime, services } = await createExportRuntime({
      candidateCount: 8,
      isPro: true,
    });
    renderControl.hold();
    await exportAll();

    services.entitlementService.setIsPro(false);
    await refreshEntitlement(runtime);
    renderControl.release();
    await waitUntilIdle();

    expect(getCodes(getProject(), 'candidate')).toEqual(['H7-D1', 'H8-D1']);
  });
});

describe('stopExports', () => {
  it('returns the unfinished videos to the batch', async () => {
    const { exportAll, getProject, renderControl, runtime } = await createExportRuntime();
    renderControl.hold();
    await exportAll();

    stopExports(runtime, 'project-1');
    await waitUntilIdle();

    expect(getCodes(getProject(), 'candidate')).toEqual(['H1-D1', 'H2-D1']);
  });

  it('lets the video that is being saved finish', async () => {
    const { exportAll, getProject, saveControl, runtime } = await createExportRuntime();
    saveControl.hold();
    await exportAll();

    stopExports(runtime, 'project-1');
    saveControl.release();
    await waitUntilIdle();

    expect(getCodes(getProject(), 'exported')).toEqual(['H1-D1']);
  });

  it('deletes videos that were rendered ahead', async () => {
    const { exportAll, saveControl, runtime, services } = await createExportRuntime();
    saveControl.hold();
    await exportAll();

    stopExports(runtime, 'project-1');
    await waitUntilIdle();

    expect(services.fileStorage.getPaths('cache/temporary')).toEqual([]);
  });
});
