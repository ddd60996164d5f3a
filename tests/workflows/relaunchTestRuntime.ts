import { createFakeServices, type FakeServices } from '../../dev/fakeServices';
import { launchTestRuntime } from './testRuntime';

/** Returns new services with a copy of what survives process death: the stored values and the files. */
function copyPersistentData({ fileStorage, generators, keyValueStorage }: FakeServices): FakeServices {
  const services = { ...createFakeServices(), generators };
  keyValueStorage.items.forEach((value, key) => services.keyValueStorage.items.set(key, value));
  fileStorage.getPaths().forEach((path) => services.fileStorage.addFile(path));
  return services;
}

/** Simulates process death and a cold launch. Calls that `services` holds never reach the new process. */
export function relaunchTestRuntime(services: FakeServices) {
  return launchTestRuntime(copyPersistentData(services));
}
