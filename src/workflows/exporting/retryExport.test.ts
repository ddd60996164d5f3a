import { MediaError } from '@/services/mediaProcessor';

import { getCodes } from '../../../tests/getCodes';
import { createExportRuntime } from '../../../tests/workflows/createExportRuntime';
import { waitUntilIdle } from '../../../tests/workflows/testRuntime';
import { generateBatch } from '../batches';
import { updateExportSettings } from '../projects';
import { dismissFailedExports, retryExport } from './exportCommands';

/** Exports the batch with a failure in the save of its first video, H1-D1. */
async function exportWithFailedSave(candidateCount = 1) {
  const app = await createExportRuntime({ candidateCount });
  app.saveControl.failNext(new Error('save refused'));
  await app.exportAll();
  const jobId = app.getProject().exportJobs[0].id;
  return { ...app, retryJob: () => retryExport(app.runtime, 'project-1', jobId) };
}

describe('a failed save', () => {
  it('costs no free export', async () => {
    const { getProject } = await exportWithFailedSave();

    expect(getProject()).toMatchObject({
      freeExportsUsed: 0,
      exports: [],
      exportJobs: [{ errorCode: 'save-failed' }],
    });
  });

  it('returns the combination to the pool', async () => {
    const { getProject, runtime } = await exportWithFailedSave();

    generateBatch(runtime, 'project-1', 5);

    expect(getCodes(getProject(), 'candidate')).toEqual(['H1-D1']);
  });

  it('loses its rendered file when it is dismissed', async () => {
    const { runtime, services } = await exportWithFailedSave();

    dismissFailedExports(runtime, 'project-1');
    await waitUntilIdle();

    expect(services.fileStorage.getPaths('documents/exports')).toEqual([]);
  });
});

describe('retryExport', () => {
  it('saves the video under its original file name', async () => {
    const { retryJob, savedFileNames } = await exportWithFailedSave();

    retryJob();
    await waitUntilIdle();

    expect(savedFileNames).toEqual(['glow_H1-D1.mp4']);
  });

  it('reuses the rendered file', async () => {
    const { renderControl, retryJob } = await exportWithFailedSave();

    retryJob();
    await waitUntilIdle();

    expect(renderControl.calls).toHaveLength(1);
  });

  it('renders again when the rendered file is missing', async () => {
    const { retryJob, savedFileNames, services } = await exportWithFailedSave();
    await services.fileStorage.deleteDirectory('documents/exports');

    retryJob();
    await waitUntilIdle();

    expect(savedFileNames).toEqual(['glow_H1-D1.mp4']);
  });

  it('ignores a double tap', async () => {
    const { retryJob } = await exportWithFailedSave();

    expect([retryJob(), retryJob()]).toEqual(['queued', 'not-failed']);
  });

  it('refuses when other videos have used the allowance', async () => {
    const { exportAll, retryJob } = await exportWithFailedSave(6);
    await exportAll();

    expect(retryJob()).toBe('limit-reached');
  });

  it('does not repeat a combination that a later batch exported', async () => {
    const { exportAll, retryJob, runtime, savedFileNames } = await exportWithFailedSave();
    generateBatch(runtime, 'project-1', 5);
    await exportAll();

    retryJob();
    await waitUntilIdle();

    expect(savedFileNames).toHaveLength(1);
  });

  it('removes a candidate with the same takes', async () => {
    const { getProject, retryJob, runtime } = await exportWithFailedSave();
    generateBatch(runtime, 'project-1', 5);

    retryJob();

    expect(getCodes(getProject(), 'candidate')).toEqual([]);
  });

  it('uses the current settings after the encoder refused the stored ones', async () => {
    const { exportAll, getProject, renderControl, runtime } = await createExportRuntime({
      candidateCount: 1,
    });
    renderControl.failNext(new MediaError('encoder-unsupported', 'no encoder'));
    await exportAll();
    updateExportSettings(runtime, 'project-1', { resolution: '720p' });

    retryExport(runtime, 'project-1', getProject().exportJobs[0].id);
    await waitUntilIdle();

    expect(getProject().exports).toMatchObject([{ resolution: '720p' }]);
  });
});
