import { setImmediate } from 'node:timers/promises';

import { getRuntime } from '@/workflows/getRuntime';
import { launchApp } from '@/workflows/launch';

import type { FakeServices } from '../../dev/fakeServices';
import { createStoredServices, type StoredDataOptions } from '../storedData';

/** The fakes use no timers, so all work that is not held has finished after one macrotask. */
export async function waitUntilIdle() {
  await setImmediate();
}

export async function launchTestRuntime(services: FakeServices) {
  const runtime = getRuntime(services);
  await launchApp(runtime);
  await waitUntilIdle();
  return {
    runtime,
    services,
    getState: runtime.store.getState,
    getProject: (projectId = 'project-1') => runtime.store.getState().projectsById.get(projectId),
  };
}

interface TestRuntimeOptions extends StoredDataOptions {
  platform?: 'ios' | 'android';
}

/** Launches the app's workflows, without screens, on in-memory services. */
export async function createTestRuntime({ platform, ...storedData }: TestRuntimeOptions = {}) {
  return launchTestRuntime(await createStoredServices(storedData, platform));
}
