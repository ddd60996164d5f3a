import { setImmediate } from 'node:timers/promises';

import type { Project } from '@/domain/model';
import { getRenderedVideoPaths } from '@/domain/projectFiles';
import { indexById } from '@/domain/records';
import { writeCachedEntitlement } from '@/store/persistence/entitlementCache';
import { ProjectRepository } from '@/store/persistence/ProjectRepository';
import { getRuntime } from '@/workflows/getRuntime';
import { launchApp } from '@/workflows/launch';
import { writeAudioLevels } from '@/workflows/takeFiles';

import { DEFAULT_SILENCE_ANALYSIS } from '../dev/fakeMediaProcessor';
import { createFakeServices, type FakeServices } from '../dev/fakeServices';

/** Writes `projects` and placeholders of all their files, as an earlier process would have. */
export async function storeProjects(services: FakeServices, projects: readonly Project[]) {
  const repository = await ProjectRepository.openStorage(services.keyValueStorage);
  await repository.saveProjects(indexById(projects));
  for (const take of projects.flatMap(({ takes }) => takes)) {
    services.fileStorage.addFile(take.fileUri);
    services.fileStorage.addFile(take.thumbnailUri);
    await writeAudioLevels(services, take.id, DEFAULT_SILENCE_ANALYSIS.levelsDb);
  }
  projects.flatMap(getRenderedVideoPaths).forEach((path) => services.fileStorage.addFile(path));
}

/** Subscribes the store account and caches that, as an earlier process would have. */
export async function storeProEntitlement(services: FakeServices) {
  services.entitlementService.setIsPro(true);
  const checkedAt = services.generators.getCurrentTime().toISOString();
  await writeCachedEntitlement(services.keyValueStorage, { isPro: true, checkedAt, source: 'store' });
}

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

interface TestRuntimeOptions {
  projects?: Project[];
  isPro?: boolean;
  platform?: 'ios' | 'android';
}

/** Launches the app's workflows, without screens, on in-memory services. */
export async function createTestRuntime({ projects = [], isPro = false, platform }: TestRuntimeOptions = {}) {
  const services = createFakeServices({ platform });
  await storeProjects(services, projects);
  if (isPro) {
    await storeProEntitlement(services);
  }
  return launchTestRuntime(services);
}
