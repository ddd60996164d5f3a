import PQueue from 'p-queue';

import type { Services } from '@/services/services';
import { createAppStore } from '@/store/appStore';

import { refreshEntitlement } from './entitlement';
import { ExportQueue } from './exporting/ExportQueue';
import { ProjectWriter } from './ProjectWriter';
import type { Runtime } from './runtime';

const IMPORT_CONCURRENCY = 3;

const runtimesByServices = new WeakMap<Services, Runtime>();

/**
 * Returns the one runtime of `services`. React can mount the app again within a process, for example when
 * Android recreates the activity, and a second runtime would write to the same storage.
 */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}

function createRuntime(services: Services): Runtime {
  const store = createAppStore();
  const runtime: Runtime = {
    services,
    store,
    projectWriter: new ProjectWriter(services, store),
    // `launchApp` starts this queue once it has deleted the files that no take refers to.
    takeFileQueue: new PQueue({ concurrency: IMPORT_CONCURRENCY, autoStart: false }),
    importCommitQueue: new PQueue({ concurrency: 1 }),
    sharedAtMsByPath: new Map(),
    photoSavesByPath: new Map(),
    proGrantCount: 0,
  };
  new ExportQueue(runtime).watchStore();

  const { appLifecycle } = services;
  appLifecycle.subscribe((state) => {
    store.setState({
      isEncodingSuspended: state === 'background' && appLifecycle.interruptsEncodingInBackground,
    });
    if (state === 'foreground' && store.getState().launchStatus === 'ready') {
      void refreshEntitlement(runtime);
      // Repeats a failed save, because the user may have freed storage in another app.
      void runtime.projectWriter.saveChanges();
    }
  });
  return runtime;
}
