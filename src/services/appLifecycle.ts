export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** True on iOS, which invalidates hardware encoder sessions in the background. */
  readonly interruptsEncodingInBackground: boolean;
  /** Calls `listener` on each change of state and returns a function that unsubscribes. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
  /** Keeps the screen on until the returned function is called. Locks may overlap. Never throws. */
  acquireWakeLock(): () => void;
}
