import type { AppLifecycle } from '@/services/appLifecycle';

import { assertNotAborted } from './cancellation';

export interface LifecycleMonitor extends Pick<AppLifecycle, 'subscribe'> {
  isInForeground(): boolean;
}

export function createLifecycleMonitor(appLifecycle: AppLifecycle): LifecycleMonitor {
  let isInForeground = true;
  appLifecycle.subscribe((state) => {
    isInForeground = state === 'foreground';
  });
  return { isInForeground: () => isInForeground, subscribe: (listener) => appLifecycle.subscribe(listener) };
}

function waitForForegroundOrAbort(lifecycle: LifecycleMonitor, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.subscribe(checkCondition);
    signal.addEventListener('abort', checkCondition);
    checkCondition();

    function checkCondition(): void {
      if (!lifecycle.isInForeground() && !signal.aborted) return;
      unsubscribe();
      signal.removeEventListener('abort', checkCondition);
      resolve();
    }
  });
}

/** Runs `task` only in the foreground: entering the background aborts it, and it restarts on return. */
export async function runInForeground(
  lifecycle: LifecycleMonitor,
  task: (signal: AbortSignal) => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  await waitForForegroundOrAbort(lifecycle, signal);
  assertNotAborted(signal);
  const interruption = new AbortController();
  const unsubscribe = lifecycle.subscribe((state) => {
    if (state === 'background') interruption.abort();
  });
  try {
    await task(AbortSignal.any([signal, interruption.signal])).finally(unsubscribe);
  } catch (error) {
    if (!interruption.signal.aborted) throw error;
    await runInForeground(lifecycle, task, signal);
  }
}
