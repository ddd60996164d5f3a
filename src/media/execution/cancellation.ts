import type PQueue from 'p-queue';

import { MediaError } from '@/services/mediaProcessor';

type StartTask = <Result>(task: (signal: AbortSignal) => Promise<Result>) => Promise<Result>;

export function createAbortError(): MediaError {
  return new MediaError('failed', 'signal was aborted');
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw createAbortError();
}

/** Runs `task` in `queue`. An abort rejects at once while the task waits; a started task handles its own. */
export async function runInQueue<Result>(
  queue: PQueue,
  task: () => Promise<Result>,
  signal: AbortSignal,
  priority = 0,
): Promise<Result> {
  assertNotAborted(signal);
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(createAbortError());
    signal.addEventListener('abort', rejectAsAborted);
    const startTask = async (): Promise<Result> => {
      signal.removeEventListener('abort', rejectAsAborted);
      assertNotAborted(signal);
      return task();
    };
    queue.add(startTask, { priority }).then(resolve, reject);
  });
}

/** Runs `body`, then aborts and awaits the tasks that it started, so that none outlives a failure. */
export async function runTaskGroup<Result>(
  signal: AbortSignal,
  body: (startTask: StartTask) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const results: Promise<unknown>[] = [];
  try {
    return await body((task) => {
      const result = task(AbortSignal.any([signal, controller.signal]));
      results.push(result);
      return result;
    });
  } finally {
    controller.abort();
    await Promise.allSettled(results);
  }
}
