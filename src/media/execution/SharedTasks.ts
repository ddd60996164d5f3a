import { assertNotAborted, createAbortError } from './cancellation';
import type { RunOptions } from './mediaContext';

interface SharedTask<Result> {
  result: Promise<Result>;
  controller: AbortController;
  callers: Set<RunOptions>;
}

type Task<Result> = (options: RunOptions) => Promise<Result>;

/** Deduplicates concurrent tasks by key. A task is aborted only when every caller has aborted. */
export class SharedTasks<Result> {
  private readonly tasksByKey = new Map<string, SharedTask<Result>>();

  async run(key: string, task: Task<Result>, { signal, onProgress }: RunOptions): Promise<Result> {
    assertNotAborted(signal);
    const { result, controller, callers } = this.findActiveTask(key) ?? this.startTask(key, task);
    const caller = { signal, onProgress };
    callers.add(caller);

    return new Promise((resolve, reject) => {
      const removeCaller = (): void => {
        callers.delete(caller);
        // The last caller keeps waiting, until the aborted task has deleted its files.
        if (callers.size === 0) controller.abort();
        else reject(createAbortError());
      };
      signal.addEventListener('abort', removeCaller);
      result.finally(() => signal.removeEventListener('abort', removeCaller)).then(resolve, reject);
    });
  }

  private findActiveTask(key: string): SharedTask<Result> | undefined {
    const sharedTask = this.tasksByKey.get(key);
    return sharedTask?.controller.signal.aborted ? undefined : sharedTask;
  }

  private startTask(key: string, task: Task<Result>): SharedTask<Result> {
    const controller = new AbortController();
    const callers = new Set<RunOptions>();
    const result = task({
      signal: controller.signal,
      onProgress: (outputTimeMs) => callers.forEach((caller) => caller.onProgress?.(outputTimeMs)),
    }).finally(() => {
      if (this.tasksByKey.get(key)?.controller === controller) this.tasksByKey.delete(key);
    });
    const sharedTask = { result, controller, callers };
    this.tasksByKey.set(key, sharedTask);
    return sharedTask;
  }
}
