import { createExportRuntime } from '../../../tests/workflows/createExportRuntime';
import { waitUntilIdle } from '../../../tests/workflows/testRuntime';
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

  it('stops when an export starts', async () => {
    const { exportAll, getActiveCalls, renderControl } = await startHeldPreparation({ candidateCount: 7 });
    renderControl.hold();

    await exportAll();

    expect(getActiveCalls()).toEqual([]);
  });

  it('prepares nothing when space is low', async () => {
    const { runtime, services } = await createExportRuntime();
    services.fileStorage.setFreeBytes(1_000_000);

    startBatchPreparation(runtime, 'project-1');
    await waitUntilIdle();

    expect(services.fileStorage.getPaths('cache/renders')).toEqual([]);
  });
});
