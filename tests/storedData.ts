import type { Project } from '@/domain/model';
import { getRenderedVideoPaths } from '@/domain/projectFiles';
import { indexById } from '@/domain/records';
import { writeCachedEntitlement } from '@/store/persistence/entitlementCache';
import { ProjectRepository } from '@/store/persistence/ProjectRepository';
import { writeAudioLevels } from '@/workflows/takeFiles';

import { DEFAULT_SILENCE_ANALYSIS } from '../dev/fakeMediaProcessor';
import { createFakeServices, type FakeServices } from '../dev/fakeServices';

export interface StoredDataOptions {
  projects?: readonly Project[];
  /** Sets both the cached entitlement and the fake store's account. */
  isPro?: boolean;
}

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

/** Returns fake services on which an earlier process has stored the given data. */
export async function createStoredServices(
  { projects = [], isPro = false }: StoredDataOptions,
  platform?: 'ios' | 'android',
) {
  const services = createFakeServices({ platform });
  await storeProjects(services, projects);
  if (isPro) {
    await storeProEntitlement(services);
  }
  return services;
}
