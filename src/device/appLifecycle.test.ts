import { setImmediate as flushPromises } from 'node:timers/promises';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { deviceAppLifecycle } from './appLifecycle';
import { logError } from './logError';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('react-native', () => ({ AppState: {}, Platform: { OS: 'ios' } }));
jest.mock('./logError');

describe('subscribe', () => {
  const statusListeners = new Set();

  function emitStatuses(statuses) {
    for (const status of statuses) statusListeners.forEach((listener) => listener(status));
  }

  beforeEach(() => {
    statusListeners.clear();
    AppState.currentState = 'active';
    AppState.addEventListener = (_eventName, listener) => {
      statusListeners.add(listener);
      return { remove: () => statusListeners.delete(listener) };
    };
  });

  it('reports leaving and returning to the foreground', () => {
    const states = [];
    deviceAppLifecycle.subscribe((state) => states.push(state));

    emitStatuses(['inactive', 'background', 'active']);

    expect(states).toEqual(['background', 'foreground']);
  });

  it('reports nothing for an iOS system dialog', () => {
    const listener = jest.fn();
    deviceAppLifecycle.subscribe(listener);

    emitStatuses(['inactive', 'active']);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the foreground to a listener that subscribed in the background', () => {
    AppState.currentState = 'background';
    const listener = jest.fn();
    deviceAppLifecycle.subscribe(listener);

    emitStatuses(['active']);

    expect(listener).toHaveBeenCalledWith('foreground');
  });

  it('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = deviceAppLifecycle.subscribe(listener);
    unsubscribe();

    emitStatuses(['background']);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('acquireWakeLock', () => {
  const activeTags = new Set();

  beforeEach(() => {
    activeTags.clear();
    activateKeepAwakeAsync.mockImplementation((tag) => Promise.resolve().then(() => activeTags.add(tag)));
    deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  });

  it('keeps the screen on while an overlapping lock is held', async () => {
    const releaseFirstLock = deviceAppLifecycle.acquireWakeLock();
    deviceAppLifecycle.acquireWakeLock();

    releaseFirstLock();
    await flushPromises();

    expect(activeTags.size).toBe(1);
  });

  it('releases a lock whose activation is still in progress', async () => {
    const releaseLock = deviceAppLifecycle.acquireWakeLock();

    releaseLock();
    await flushPromises();

    expect(activeTags.size).toBe(0);
  });

  it('logs a failed activation', async () => {
    const error = new Error('No activity');
    activateKeepAwakeAsync.mockRejectedValue(error);

    deviceAppLifecycle.acquireWakeLock();
    await flushPromises();

    expect(logError).toHaveBeenCalledWith('The wake lock failed', error);
  });
});
