import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import type { AppLifecycle, LifecycleState } from '@/services/appLifecycle';

import { logError } from './logError';

function subscribeToLifecycle(listener: (state: LifecycleState) => void): () => void {
  let previousState: LifecycleState = AppState.currentState === 'background' ? 'background' : 'foreground';
  const subscription = AppState.addEventListener('change', (status) => {
    // iOS reports `inactive` under system dialogs and in the app switcher, where encoding continues.
    if (status !== 'active' && status !== 'background') return;
    const state = status === 'active' ? 'foreground' : 'background';
    if (state === previousState) return;
    previousState = state;
    listener(state);
  });
  return () => subscription.remove();
}

async function holdWakeLockUntil(releasePromise: Promise<void>): Promise<void> {
  // expo-keep-awake keeps the screen on while any tag is active.
  const tag = randomUUID();
  await activateKeepAwakeAsync(tag);
  await releasePromise;
  await deactivateKeepAwake(tag);
}

function acquireWakeLock(): () => void {
  let resolveRelease: () => void;
  const releasePromise = new Promise<void>((resolve) => {
    resolveRelease = resolve;
  });
  holdWakeLockUntil(releasePromise).catch((error: unknown) => logError('The wake lock failed', error));
  return () => resolveRelease();
}

export const deviceAppLifecycle: AppLifecycle = {
  interruptsEncodingInBackground: Platform.OS === 'ios',
  subscribe: subscribeToLifecycle,
  acquireWakeLock,
};
