import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Project } from '@/domain/model';
import type { FileStorage } from '@/services/fileStorage';

import { devSettings, storedProfileId, type DevSettings } from '../../dev/browser/devSettings';
import { createNodeFileStorage } from '../../dev/node/nodeFileStorage';
import { DATA_DIRECTORY, getProfileDirectories } from '../../dev/server/directories';
import { createStoredServices } from '../../tests/storedData';
import { writeProjectFiles } from './sampleProject';

const LAUNCH_TIMEOUT_MS = 90_000;

interface LaunchOptions {
  url?: string;
  /** Stored before launch, with real files for their takes and exports. */
  projects?: readonly Project[];
  /** Sets both the cached entitlement and the fake store's account. */
  isPro?: boolean;
  settings?: Partial<DevSettings>;
  /** Raw AsyncStorage values, which replace those of `projects`. */
  storageItems?: Record<string, string>;
  /** Runs after the files of `projects` are written. */
  beforeLaunch?: (fileStorage: FileStorage) => unknown;
}

export async function createStorageItems(projects: readonly Project[], isPro: boolean) {
  const services = await createStoredServices({ projects, isPro });
  return Object.fromEntries(services.keyValueStorage.items);
}

/** Controls the app's environment in one browser profile: storage, stand-ins and the picker. */
export class AppDriver {
  private readonly page: Page;
  private readonly profileId = randomUUID();
  readonly directories = getProfileDirectories(DATA_DIRECTORY, this.profileId);
  readonly fileStorage = createNodeFileStorage(this.directories.sandboxDirectory);

  constructor(page: Page) {
    this.page = page;
  }

  /** Replaces the stored state and opens `url`. `page.reload()` then relaunches on what the app stored. */
  async launch({
    url = '/',
    projects = [],
    isPro = false,
    settings,
    storageItems,
    beforeLaunch,
  }: LaunchOptions = {}) {
    // Metro's status page gives access to the origin's localStorage without running the app.
    await this.page.goto('/status');
    for (const project of projects) await writeProjectFiles(this.fileStorage, project);
    await beforeLaunch?.(this.fileStorage);
    await this.page.evaluate(
      (items) => {
        localStorage.clear();
        for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
      },
      {
        [storedProfileId.key]: JSON.stringify(this.profileId),
        [devSettings.key]: JSON.stringify({ isPro, ...settings }),
        ...(await createStorageItems(projects, isPro)),
        ...storageItems,
      },
    );
    await this.page.goto(url);
    await this.page.locator('#root > *').first().waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Changes dev settings while the app runs. A held call resumes when its outcomes change. */
  async updateSettings(changes: Partial<DevSettings>) {
    await this.page.evaluate(
      ({ key, changes }) => {
        localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage[key]), ...changes }));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: devSettings.key, changes },
    );
  }

  /** Selects sample takes, such as `hook-1.mp4`, in the open picker and confirms. */
  async pickSampleTakes(fileNames: readonly string[]) {
    const picker = this.page.getByRole('dialog', { name: 'Choose videos' });
    for (const name of fileNames) await picker.getByRole('checkbox', { name }).tap();
    await picker.getByRole('button', { name: 'Add', exact: true }).tap();
  }

  /** Returns the sorted absolute paths of the files in the photo library directory. */
  getSavedVideoPaths() {
    const directory = this.directories.photoLibraryDirectory;
    const fileNames = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
    return fileNames.sort().map((fileName) => path.join(directory, fileName));
  }
}
