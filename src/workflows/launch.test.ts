import { createFakeServices } from '../../dev/fakeServices';
import { createTestProject } from '../../tests/createTestProject';
import { createStoredServices } from '../../tests/storedData';
import { createExportRuntime } from '../../tests/workflows/createExportRuntime';
import { launchTestRuntime, waitUntilIdle } from '../../tests/workflows/testRuntime';
import { getRuntime } from './getRuntime';
import { importTakes } from './importing/importTakes';
import { launchApp } from './launch';
import { createProject } from './projects';

async function createLaunchServices() {
  const project = createTestProject({
    takeCounts: [2],
    exportedCodes: ['H1'],
    exportOverrides: { H1: { saveStatus: 'not-saved' } },
  });
  const services = await createStoredServices({ projects: [project] });
  services.fileStorage.addFile('cache/temporary/partial.mp4');
  return services;
}

describe.each([
  ['truncated JSON', 'unreadable', (items) => items.set('takemix:v1:takes', '[{"id":')],
  ['an invalid record', 'unreadable', (items) => items.set('takemix:v1:parts', '[{"id":"part"}]')],
  ['a missing projects key', 'unreadable', (items) => items.delete('takemix:v1:projects')],
  ['a missing takes key', 'unreadable', (items) => items.delete('takemix:v1:takes')],
  ['a listed key without a value', 'unreadable', (items) => items.set('takemix:v1:takes', null)],
  ['a gap in the chunk numbers', 'unreadable', (items) => items.set('takemix:v1:takes:2', '[]')],
  ['a missing export record', 'unreadable', (items) => items.set('takemix:v1:exports', '[]')],
  ['a key of version 2', 'newer-version', (items) => items.set('takemix:v2:projects', '[]')],
])('storage with %s', (_, expectedStatus, damageItems) => {
  async function createDamagedServices() {
    const services = await createLaunchServices();
    damageItems(services.keyValueStorage.items);
    return services;
  }

  it(`sets launchStatus to ${expectedStatus}`, async () => {
    const { getState } = await launchTestRuntime(await createDamagedServices());

    expect(getState().launchStatus).toBe(expectedStatus);
  });

  it('is not overwritten by a later change', async () => {
    const services = await createDamagedServices();
    const storedItems = new Map(services.keyValueStorage.items);
    const { runtime } = await launchTestRuntime(services);

    createProject(runtime, 'Citrus');
    await waitUntilIdle();

    expect(services.keyValueStorage.items).toEqual(storedItems);
  });

  it('keeps every file', async () => {
    const services = await createDamagedServices();
    const storedPaths = services.fileStorage.getPaths();

    await launchTestRuntime(services);

    expect(services.fileStorage.getPaths()).toEqual(storedPaths);
  });
});

describe('an empty load', () => {
  it('is ready without projects', async () => {
    const { getState } = await launchTestRuntime(createFakeServices());

    expect(getState()).toMatchObject({ launchStatus: 'ready', projectsById: new Map() });
  });

  it('writes no collection', async () => {
    const { services } = await launchTestRuntime(createFakeServices());

    expect(await services.keyValueStorage.getAllKeys()).toEqual(['takemix:v1:entitlement']);
  });

  it('keeps every file', async () => {
    const services = await createLaunchServices();
    const storedPaths = services.fileStorage.getPaths();
    services.keyValueStorage.items.clear();

    await launchTestRuntime(services);

    expect(services.fileStorage.getPaths()).toEqual(storedPaths);
  });
});

describe('launchApp', () => {
  it('loads the projects on a second attempt after a failed read', async () => {
    const services = await createLaunchServices();
    services.keyValueStorage.controls.getItem.failAlways(new Error('database is locked'));
    const { getProject, runtime } = await launchTestRuntime(services);
    services.keyValueStorage.controls.getItem.failAlways(null);

    await launchApp(runtime);

    expect(getProject().name).toBe('Glow serum launch');
  });

  it('loads once when it is called twice', async () => {
    const services = await createLaunchServices();
    const getAllKeys = jest.spyOn(services.keyValueStorage, 'getAllKeys');

    await Promise.all([launchApp(getRuntime(services)), launchApp(getRuntime(services))]);

    expect(getAllKeys).toHaveBeenCalledTimes(1);
  });

  it('needs no write to open consistent data on a full disk', async () => {
    const services = await createLaunchServices();
    services.keyValueStorage.controls.setItem.failAlways(new Error('database or disk is full'));

    const { getState } = await launchTestRuntime(services);

    expect(getState()).toMatchObject({ launchStatus: 'ready', hasSaveError: false });
  });
});

describe('a moved sandbox', () => {
  it('invalidates no stored path, because every path is relative', async () => {
    const { exportAll, getProject, runtime, saveControl, services } = await createExportRuntime();
    await importTakes(runtime, getProject().parts[0], [{ name: 'a.mov', uri: 'file:///sandbox/tmp/a.mov' }]);
    saveControl.failNext(new Error('save refused'));

    await exportAll();

    const storedText = [...services.keyValueStorage.items.values()].join();
    const rootNames = [...storedText.matchAll(/"([^"/]*)\//g)].map(([, rootName]) => rootName);
    expect(new Set(rootNames)).toEqual(new Set(['documents', 'cache']));
  });
});
