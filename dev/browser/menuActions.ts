import { zip } from 'es-toolkit';

import { RENDER_CACHE_DIRECTORY, TAKES_DIRECTORY, UNSAVED_EXPORTS_DIRECTORY } from '@/domain/sandboxPaths';
import type { Services } from '@/services/services';
import { isAppKey } from '@/store/persistence/storageKeys';
import { getRuntime } from '@/workflows/getRuntime';
import { importTakes } from '@/workflows/importing/importTakes';
import { launchApp } from '@/workflows/launch';
import { createProject } from '@/workflows/projects';

import { createFakeAppLifecycle } from '../fakeAppLifecycle';
import { SAMPLE_FILE_NAMES_BY_PART } from '../sampleTakes';
import { getSampleVideo } from './serverClient';

/** Imports the sample takes into a new project. The app must not be running. */
export async function loadSampleProject(services: Services): Promise<void> {
  // Without lifecycle events, this runtime never writes again after the app has launched.
  const runtime = getRuntime({ ...services, appLifecycle: createFakeAppLifecycle() });
  await launchApp(runtime);
  const { parts } = createProject(runtime, 'Glow serum launch');
  await Promise.all(
    zip(parts, SAMPLE_FILE_NAMES_BY_PART).map(([part, fileNames]) =>
      importTakes(runtime, part, fileNames.map(getSampleVideo)),
    ),
  );
}

/** Deletes the app's records and files, as a reinstall does. The app must not be running. */
export async function eraseAppData({ fileStorage }: Services): Promise<void> {
  for (const key of Object.keys(localStorage).filter(isAppKey)) localStorage.removeItem(key);
  for (const directory of [TAKES_DIRECTORY, UNSAVED_EXPORTS_DIRECTORY, RENDER_CACHE_DIRECTORY] as const) {
    await fileStorage.deleteDirectory(directory);
  }
}
