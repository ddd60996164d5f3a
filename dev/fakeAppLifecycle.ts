import type { AppLifecycle, LifecycleState } from '@/services/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  /** Notifies the listeners when `state` differs from the current state. */
  setState(state: LifecycleState): void;
  getWakeLockCount(): number;
}

export function createFakeAppLifecycle(platform: 'ios' | 'android' = 'ios'): FakeAppLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  const wakeLocks = new Set<symbol>();
  let currentState: LifecycleState = 'foreground';

  return {
    interruptsEncodingInBackground: platform === 'ios',
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    acquireWakeLock() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      return () => wakeLocks.delete(wakeLock);
    },
    setState(state) {
      if (state === currentState) return;
      currentState = state;
      for (const listener of [...listeners]) listener(state);
    },
    getWakeLockCount: () => wakeLocks.size,
  };
}
