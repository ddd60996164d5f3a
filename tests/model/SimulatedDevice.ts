import { mapValues, range } from 'es-toolkit';

import type { SandboxPath } from '@/domain/sandboxPaths';
import { countChunkKeys, getStorageKey } from '@/store/persistence/storageKeys';
import { selectProjects } from '@/store/selectors';
import { getRuntime } from '@/workflows/getRuntime';
import { launchApp } from '@/workflows/launch';
import type { Runtime } from '@/workflows/runtime';

import { createFakeAppLifecycle, type FakeAppLifecycle } from '../../dev/fakeAppLifecycle';
import { createFakeServices, type FakeServices } from '../../dev/fakeServices';
import { createTestProject } from '../createTestProject';
import { storeProEntitlement, storeProjects } from '../storedData';
import { CallScheduler } from './CallScheduler';
import { Oracle, type VideoContent } from './Oracle';

const COLLECTION_NAMES = ['projects', 'parts', 'takes', 'combinations', 'exports', 'exportJobs'];

/** Equal names and few takes make file names and combinations collide. */
const SMALL_PROJECTS = [
  createTestProject({ id: 'project-1', takeCounts: [2, 1] }),
  createTestProject({ id: 'project-2', takeCounts: [4, 2] }),
];

/** Leaves two free records in the first chunk of combinations and exports. No action changes it. */
const FILLER_PROJECT = createTestProject({
  id: 'filler',
  name: 'Filler',
  takeCounts: [40, 25],
  exportedCodes: range(998).map((index) => `H${(index % 40) + 1}-D${Math.floor(index / 40) + 1}`),
});

export interface DeviceOptions {
  seed: number;
  platform: 'ios' | 'android';
  isPro: boolean;
  /** With `second-chunk`, new records go to another chunk than the stored ones in every collection. */
  storage: 'empty' | 'one-chunk' | 'second-chunk' | 'almost-full-chunk';
}

/** The storage, files and photo library of one phone, and the app process that currently runs on it. */
export class SimulatedDevice {
  readonly trace: string[] = [];
  readonly oracle = new Oracle();
  readonly scheduler = new CallScheduler(this.trace);
  /** Calls of these services bypass `scheduler`. */
  readonly services: FakeServices;
  runtime: Runtime;
  appLifecycle: FakeAppLifecycle;
  stopBatchPreparation: (() => void) | undefined;
  /** The current process found no stored data, and must therefore not clean up files. */
  isEmptyLoad: boolean;
  /** The files that an empty load found. */
  inheritedPaths: SandboxPath[];
  private readonly options: DeviceOptions;

  constructor(options: DeviceOptions) {
    this.options = options;
    this.services = createFakeServices({ seed: options.seed });
  }

  async writeInitialData() {
    const { isPro, storage } = this.options;
    if (isPro) {
      await storeProEntitlement(this.services);
    }
    if (storage !== 'empty') {
      const fillerProjects = storage === 'almost-full-chunk' ? [FILLER_PROJECT] : [];
      await storeProjects(this.services, [...fillerProjects, ...SMALL_PROJECTS]);
      this.services.fileStorage.purgeCache();
    }
    if (storage === 'second-chunk') {
      const { items } = this.services.keyValueStorage;
      for (const name of COLLECTION_NAMES) {
        items.set(getStorageKey(name, countChunkKeys([...items.keys()], name)), '[]');
      }
    }
  }

  /** Kills the current process, if there is one, and begins the launch of a new one. */
  startProcess() {
    this.trace.push('start process');
    this.scheduler.discardCalls();
    this.oracle.observeProcessDeath();
    this.stopBatchPreparation = undefined;
    const { items } = this.services.keyValueStorage;
    this.isEmptyLoad = COLLECTION_NAMES.some((name) => !items.has(getStorageKey(name)));
    this.inheritedPaths = this.isEmptyLoad ? this.services.fileStorage.getPaths() : [];
    this.appLifecycle = createFakeAppLifecycle(this.options.platform);
    this.runtime = getRuntime({
      ...this.services,
      ...this.createScheduledServices(),
      appLifecycle: this.appLifecycle,
    });
    this.connectOracle();
    void launchApp(this.runtime);
  }

  getState() {
    return this.runtime.store.getState();
  }

  getProjects() {
    return selectProjects(this.getState()).filter(({ id }) => id !== FILLER_PROJECT.id);
  }

  async readVideo(path: SandboxPath): Promise<VideoContent | undefined> {
    const { fileStorage } = this.services;
    return (await fileStorage.hasFile(path)) ? JSON.parse(await fileStorage.readText(path)) : undefined;
  }

  private createScheduledServices() {
    const { entitlementService, fileStorage, keyValueStorage, mediaProcessor, photoLibrary, shareSheet } =
      this.services;
    const render = async (clips, ...otherArguments) => {
      const path = await mediaProcessor.render(clips, ...otherArguments);
      const combinationKey = clips.map(({ takeId }) => takeId).join();
      await fileStorage.writeText(path, JSON.stringify({ combinationKey, renderId: path }));
      return path;
    };
    const saveVideo = async (path) => {
      await photoLibrary.saveVideo(path);
      this.oracle.photoLibraryVideos.push(await this.readVideo(path));
    };
    return mapValues(
      {
        entitlementService,
        fileStorage,
        keyValueStorage,
        mediaProcessor: { ...mediaProcessor, render },
        photoLibrary: { ...photoLibrary, saveVideo },
        shareSheet,
      },
      (service, serviceName) => this.scheduler.wrapService(serviceName, service),
    );
  }

  private connectOracle() {
    const { projectWriter, store } = this.runtime;
    store.subscribe((state, previousState) => {
      if (state.projectsById !== previousState.projectsById) {
        this.oracle.observeState(state, this.getProjects());
      }
    });
    const saveChanges = projectWriter.saveChanges.bind(projectWriter);
    projectWriter.saveChanges = async () => {
      const projects = this.getProjects();
      const isSaved = await saveChanges();
      if (isSaved) {
        this.oracle.confirmProjects(projects);
      }
      return isSaved;
    };
  }
}
