import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceAppLifecycle } from '@/device/appLifecycle';
import { deviceGenerators } from '@/device/generators';
import { logError } from '@/device/logError';
import { getFileName } from '@/domain/sandboxPaths';
import { createFfmpegMediaProcessor } from '@/media/ffmpegMediaProcessor';
import type { Services } from '@/services/services';
import type { ShareSheet } from '@/services/shareSheet';

import { createFakeMediaProcessor } from '../fakeMediaProcessor';
import { COMPUTER_ENCODERS } from '../node/computerEncoders';
import type { ServerInfo } from '../server/protocol';
import { createBrowserEntitlement } from './browserEntitlement';
import { browserPhotoLibrary } from './browserPhotoLibrary';
import { recordActivity } from './devSettings';
import { remoteFfmpegRunner } from './remoteFfmpegRunner';
import { createRemoteFileStorage } from './remoteFileStorage';
import { callServer } from './serverClient';

const FAKE_PROCESSOR_DELAY_MS = 300;

const browserShareSheet: ShareSheet = {
  async shareFiles(paths) {
    for (const path of paths) {
      await callServer('shareFile', { path });
      recordActivity({ kind: 'shared', fileName: getFileName(path) });
    }
  },
};

function createMediaProcessor(
  fileStorage: Services['fileStorage'],
  hasFfmpeg: boolean,
): Services['mediaProcessor'] {
  const { createId } = deviceGenerators;
  if (!hasFfmpeg) {
    const fakeProcessor = createFakeMediaProcessor({ fileStorage, createId });
    fakeProcessor.setDelayMs(FAKE_PROCESSOR_DELAY_MS);
    return fakeProcessor;
  }
  return createFfmpegMediaProcessor({
    ffmpegRunner: remoteFfmpegRunner,
    fileStorage,
    keyValueStorage: AsyncStorage,
    appLifecycle: deviceAppLifecycle,
    createId,
    logError,
    encoders: COMPUTER_ENCODERS,
  });
}

export function createBrowserServices({ sandboxDirectory, hasFfmpeg }: ServerInfo): Services {
  const fileStorage = createRemoteFileStorage(sandboxDirectory);
  return {
    appLifecycle: deviceAppLifecycle,
    entitlementService: createBrowserEntitlement(deviceGenerators),
    fileStorage,
    generators: deviceGenerators,
    keyValueStorage: AsyncStorage,
    mediaProcessor: createMediaProcessor(fileStorage, hasFfmpeg),
    photoLibrary: browserPhotoLibrary,
    shareSheet: browserShareSheet,
    openSystemSettings() {
      recordActivity({ kind: 'system-settings' });
      return Promise.resolve();
    },
    logError,
  };
}
