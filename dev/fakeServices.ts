import { noop } from 'es-toolkit';

import type { Services } from '@/services/services';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeEntitlement, type FakeEntitlement } from './fakeEntitlement';
import { createFakeMediaProcessor, type FakeMediaProcessor } from './fakeMediaProcessor';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './fakePhotoLibrary';
import { createFakeShareSheet, type FakeShareSheet } from './fakeShareSheet';
import { createMemoryFileStorage, type MemoryFileStorage } from './memoryFileStorage';
import { createMemoryKeyValueStorage, type MemoryKeyValueStorage } from './memoryKeyValueStorage';
import { MethodControl } from './MethodControl';
import { createSeededGenerators, type SeededGenerators } from './seededGenerators';

const DEFAULT_SEED = 2026;

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  entitlementService: FakeEntitlement;
  fileStorage: MemoryFileStorage;
  generators: SeededGenerators;
  keyValueStorage: MemoryKeyValueStorage;
  mediaProcessor: FakeMediaProcessor;
  photoLibrary: FakePhotoLibrary;
  shareSheet: FakeShareSheet;
  controls: { openSystemSettings: MethodControl };
}

interface FakeServicesOptions {
  seed?: number;
  platform?: 'ios' | 'android';
}

/** Returns in-memory services: empty storage, photo permission granted, no subscription. */
export function createFakeServices({
  seed = DEFAULT_SEED,
  platform,
}: FakeServicesOptions = {}): FakeServices {
  const generators = createSeededGenerators(seed);
  const fileStorage = createMemoryFileStorage();
  const controls = { openSystemSettings: new MethodControl() };

  return {
    appLifecycle: createFakeAppLifecycle(platform),
    entitlementService: createFakeEntitlement(generators),
    fileStorage,
    generators,
    keyValueStorage: createMemoryKeyValueStorage(),
    mediaProcessor: createFakeMediaProcessor({ fileStorage, createId: generators.createId }),
    photoLibrary: createFakePhotoLibrary(fileStorage),
    shareSheet: createFakeShareSheet(),
    openSystemSettings: () => controls.openSystemSettings.handleCall(),
    logError: noop,
    controls,
  };
}
