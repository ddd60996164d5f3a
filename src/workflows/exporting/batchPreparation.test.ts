import { createExportRuntime } from '../../../tests/workflows/createExportRuntime';
import { waitUntilIdle } from '../../../tests/workflows/testRuntime';
import { generateBatch, removeCandidate } from '../batches';
import { purchasePro } from '../entitlement';
import { updateExportSettings } from '../projects';
import { startBatchPreparation } from './batchPreparation';

async function startHeldPreparation(options = {}) {
  const app = await createExportRuntime(options);
  const { prepareSegments } = app.services.mediaProcessor.controls;
  prepareSegments.hold();
  const stopPreparation = startBatchPreparation(app.runtime, 'project-1');
  await waitUntilIdle();
  return {
    ...app,
    stopPreparation,
    getActiveCalls: () => prepareSegments.calls.filter(({ signal }) => !signal.aborted),
  };
}

describe('startBatchPreparation', () => {
  it('prepares each take of the five exportable candidates once, in export order', async () => {
    const { getActiveCalls } = await startHeldPreparation({ candidateCount: 7 });

    const takeCodes = getActiveCalls()[0].clips.map(({ takeId }) => takeId.replace('project-1-', ''));

    expect(takeCodes).toEqual(['H1', 'D1', 'H2', 'H3', 'H4', 'H5']);
  });

  it('stops when the batch is left', async () => {
    const { getActiveCalls, stopPreparation } = await startHeldPreparation();

    stopPreparation();

    expect(getActiveCalls()).toEqual([]);
  });

  it('restarts with changed settings', async () => {
    const { getActiveCalls, runtime } = await startHeldPreparation();

    updateExportSettings(runtime, 'project-1', { fps: 60 });
    await waitUntilIdle();

    expect(getActiveCalls()).toMatchObject([{ settings: { fps: 60 } }]);
  });

  it.each(['ios', 'android'])('stops in the background on %s', async (platform) => {
    const { getActiveCalls, services } = await startHeldPreparation({ platform });

    services.appLifecycle.setState('background');

    expect(getActiveCalls()).toEqual([]);
  });

  it('restarts on return to the foreground', async () => {
    const { getActiveCalls, services } = await startHeldPreparation();
    services.appLifecycle.setState('background');

    services.appLifecycle.setState('foreground');
    await waitUntilIdle();

    expect(getActiveCalls()).toHaveLength(1);
  });

  it('keeps the work in progress when a candidate is removed', async () => {
    const { getActiveCalls, runtime } = await startHeldPreparation();
    const [firstCall] = getActiveCalls();

    removeCandidate(runtime, 'project-1', 'project-1-candidate-H2-D1');
    await waitUntilIdle();

    expect(getActiveCalls()).toEqual([firstCall]);
  });

  it('prepares the candidates that a purchase unlocks after the work in progress', async () => {
    const { getActiveCalls, runtime, services } = await startHeldPreparation({ candidateCount: 7 });
    await purchasePro(runtime);

    services.mediaProcessor.controls.prepareSegments.releaseNext();
    await waitUntilIdle();

    expect(getActiveCalls().map(({ clips }) => clips.length)).toEqual([6, 8]);
  });

  it('starts nothing during an export', async () => {
    const { exportAll, renderControl, runtime, services } = await createExportRuntime();
    removeCandidate(runtime, 'project-1', 'project-1-candidate-H2-D1');
    renderControl.hold();
    await exportAll();
    generateBatch(runtime, 'project-1', 5);

    startBatchPreparation(runtime, 'project-1');
    await waitUntilIdle();

    expect(services.mediaProcessor.controls.prepareSegments.calls).toEqual([]);
  });

  it('prepares nothing when space is low', async () => {
    const { runtime, services } = await createExportRuntime();
    services.fileStorage.setFreeBytes(1_000_000);

    startBatchPreparation(runtime, 'project-1');
    await waitUntilIdle();

    expect(services.fileStorage.getPaths('cache/renders')).toEqual([]);
  });
});
