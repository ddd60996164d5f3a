export function assertNotAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Error('The call was aborted through its signal');
}

/** Resolves when `subscribe` invokes its callback or `signal` aborts. `subscribe` returns its cleanup. */
export function waitForCallback(
  subscribe: (callback: () => void) => () => void,
  signal?: AbortSignal,
): Promise<void> {
  if (signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = subscribe(stopWaiting);
    signal?.addEventListener('abort', stopWaiting);

    function stopWaiting(): void {
      unsubscribe();
      signal?.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}
