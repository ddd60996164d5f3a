import { createExportRuntime } from '../../../tests/workflows/createExportRuntime';

/** Exports twelve videos, of which the first fails, and returns every published fraction. */
async function recordBatchProgress() {
  const { exportAll, renderControl, runtime } = await createExportRuntime({
    candidateCount: 12,
    isPro: true,
  });
  const fractions = [];
  runtime.store.subscribe(({ exportProgressByProjectId }) => {
    const progress = exportProgressByProjectId['project-1'];
    if (progress) fractions.push(progress.fraction);
  });
  renderControl.failNext(new Error('decoder error'));
  await exportAll();
  return fractions;
}

describe('export progress', () => {
  it('never decreases', async () => {
    const fractions = await recordBatchProgress();

    const decreases = fractions.filter((fraction, index) => index > 0 && fraction < fractions[index - 1]);

    expect(decreases).toEqual([]);
  });

  it('advances in several steps', async () => {
    const fractions = await recordBatchProgress();

    expect(new Set(fractions).size).toBeGreaterThan(5);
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

    expect(getState().exportProgressByProjectId).toEqual({});
    expect(getState().renderProgressByJobId).toEqual({});
  });
});
