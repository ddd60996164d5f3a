import { noop } from 'es-toolkit';

import { createFakeAppLifecycle } from '../../../dev/fakeAppLifecycle';
import { createLifecycleMonitor } from './lifecycleMonitor';
import { addStallTimeout } from './stallTimeout';

/** Starts a run that never ends by itself. */
function startBlockedRun() {
  const appLifecycle = createFakeAppLifecycle();
  const controller = new AbortController();
  const runFfmpeg = jest.fn(() => new Promise(noop));
  const onRejected = jest.fn();
  addStallTimeout({ runFfmpeg }, createLifecycleMonitor(appLifecycle))
    .runFfmpeg([], { signal: controller.signal })
    .catch(onRejected);
  const [, runOptions] = runFfmpeg.mock.lastCall;
  return { appLifecycle, controller, onRejected, runOptions };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('addStallTimeout', () => {
  it('aborts a run after 60 s without progress', async () => {
    const { runOptions } = startBlockedRun();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(runOptions.signal.aborted).toBe(true);
  });

  it('restarts when the output time advances', async () => {
    const { runOptions, onRejected } = startBlockedRun();
    await jest.advanceTimersByTimeAsync(50_000);

    runOptions.onProgress(100);
    await jest.advanceTimersByTimeAsync(50_000);

    expect(onRejected).not.toHaveBeenCalled();
  });

  it('rejects a run that keeps reporting the same output time', async () => {
    const { runOptions, onRejected } = startBlockedRun();
    runOptions.onProgress(100);
    await jest.advanceTimersByTimeAsync(50_000);

    runOptions.onProgress(100);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'failed' }));
  });

  it('does not count time in the background', async () => {
    const { appLifecycle, onRejected } = startBlockedRun();

    appLifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(onRejected).not.toHaveBeenCalled();
  });

  it('counts again after the return to the foreground', async () => {
    const { appLifecycle, onRejected } = startBlockedRun();
    appLifecycle.setState('background');

    appLifecycle.setState('foreground');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(onRejected).toHaveBeenCalledTimes(1);
  });

  it('waits only 2 s for an aborted run', async () => {
    const { controller, onRejected } = startBlockedRun();

    controller.abort();
    await jest.advanceTimersByTimeAsync(2000);

    expect(onRejected).toHaveBeenCalledTimes(1);
  });
});
