import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';

import { getFileName } from '@/domain/sandboxPaths';
import { createFfmpegMediaProcessor } from '@/media/ffmpegMediaProcessor';
import type { FfmpegRunner } from '@/services/ffmpegRunner';
import type { Services } from '@/services/services';
import { purchasePro } from '@/workflows/entitlement';
import { getRuntime } from '@/workflows/getRuntime';
import { launchApp } from '@/workflows/launch';
import type { Runtime } from '@/workflows/runtime';

import { createFakeServices } from '../fakeServices';
import { COMPUTER_ENCODERS } from '../node/computerEncoders';
import { createNodeFileStorage } from '../node/nodeFileStorage';
import { copyWithoutOverwriting } from './outputDirectory';

interface HeadlessApp {
  runtime: Runtime;
  /** Maps the file name of each export to its name in the output directory. */
  savedFileNames: ReadonlyMap<string, string>;
}

interface HeadlessAppOptions {
  sandboxDirectory: string;
  /** Takes the role of the photo library. */
  outputDirectory: string;
  ffmpegRunner: FfmpegRunner;
  getRandomNumber: () => number;
  logError: Services['logError'];
}

/** Launches the app's workflows without screens, on real files and FFmpeg, as a Pro user. */
export async function launchHeadlessApp({
  sandboxDirectory,
  outputDirectory,
  ffmpegRunner,
  getRandomNumber,
  logError,
}: HeadlessAppOptions): Promise<HeadlessApp> {
  await fs.mkdir(outputDirectory, { recursive: true });
  const fakeServices = createFakeServices();
  const fileStorage = createNodeFileStorage(sandboxDirectory);
  const savedFileNames = new Map<string, string>();

  const runtime = getRuntime({
    ...fakeServices,
    fileStorage,
    logError,
    generators: { createId: randomUUID, getCurrentTime: () => new Date(), getRandomNumber },
    mediaProcessor: createFfmpegMediaProcessor({
      ffmpegRunner,
      fileStorage,
      logError,
      keyValueStorage: fakeServices.keyValueStorage,
      appLifecycle: fakeServices.appLifecycle,
      createId: randomUUID,
      encoders: COMPUTER_ENCODERS,
    }),
    photoLibrary: {
      ...fakeServices.photoLibrary,
      async saveVideo(path) {
        const savedFileName = await copyWithoutOverwriting(
          fileStorage.getAbsolutePath(path),
          outputDirectory,
        );
        savedFileNames.set(getFileName(path), savedFileName);
      },
    },
  });
  await launchApp(runtime);
  await purchasePro(runtime);
  return { runtime, savedFileNames };
}
