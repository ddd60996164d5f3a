import { setImmediate } from 'node:timers/promises';

import { createFakeAppLifecycle } from '../../../dev/fakeAppLifecycle';
import { createLifecycleMonitor, runInForeground } from './lifecycleMonitor';

function startTaskInBackground() {
  const appLifecycle = createFakeAppLifecycle();
  const lifecycle = createLifecycleMonitor(appLifecycle);
  const controller = new AbortController();
  const task = jest.fn().mockResolvedValue(undefined);
  appLifecycle.setState('background');
  return { appLifecycle, controller, task, result: runInForeground(lifecycle, task, controller.signal) };
}

describe('runInForeground', () => {
  it('does not start a task in the background', async () => {
    const { task } = startTaskInBackground();

    await setImmediate();

    expect(task).not.toHaveBeenCalled();
  });

  it('starts a waiting task on return to the foreground', async () => {
    const { appLifecycle, task, result } = startTaskInBackground();

    appLifecycle.setState('foreground');
    await result;

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('rejects a waiting task when it is aborted', async () => {
    const { controller, result } = startTaskInBackground();

    controller.abort();

    await expect(result).rejects.toThrow('signal was aborted');
  });
});
