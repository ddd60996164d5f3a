import { createExportRuntime } from '../../../tests/createExportRuntime';
import { waitUntilIdle } from '../../../tests/createTestRuntime';

describe('export progress', () => {
  it('rises in several steps and never falls', async () => {
    const { exportAll, renderControl, runtime } = await createExportRuntime({
      candidateCount: 12,
      isPro: true,
    });
    const steps = [];
    runtime.store.subscribe((state, previousState) => {
      const [fraction, previousFraction] = [state, previousState].map(
        ({ exportProgressByProjectId }) => exportProgressByProjectId['project-1']?.fraction,
      );
      steps.push(Math.sign(fraction - previousFraction));
    });
    renderControl.failNext(new Error('decoder error'));

    await exportAll();

    expect(new Set(steps.filter(Boolean))).toEqual(new Set([1]));
  });

  it('derives the time left from the elapsed time and the finished work', async () => {
    const { exportAll, getState, renderControl, services } = await createExportRuntime({ candidateCount: 1 });
    renderControl.hold();
    await exportAll();
    services.generators.advanceTime(6000);

    renderControl.calls[0].onProgress(0.75);

    expect(getState().exportProgressByProjectId['project-1']).toEqual({ fraction: 0.75, remainingMs: 2000 });
  });

  it('is removed when the batch ends', async () => {
    const { exportAll, getState } = await createExportRuntime();

    await exportAll();
    await waitUntilIdle();

    expect([getState().exportProgressByProjectId, getState().renderProgressByJobId]).toEqual([{}, {}]);
  });
});
