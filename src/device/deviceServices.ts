import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { ANDROID_ENCODERS, IOS_ENCODERS } from '@/media/encoders';
import { createFfmpegMediaProcessor } from '@/media/ffmpegMediaProcessor';
import type { Services } from '@/services/services';

import { deviceAppLifecycle } from './appLifecycle';
import { deviceEntitlementService } from './entitlementService';
import { deviceFfmpegRunner } from './ffmpegRunner';
import { deviceFileStorage } from './fileStorage';
import { deviceGenerators } from './generators';
import { logError } from './logError';
import { devicePhotoLibrary } from './photoLibrary';
import { deviceShareSheet } from './shareSheet';

export const deviceServices: Services = {
  appLifecycle: deviceAppLifecycle,
  entitlementService: deviceEntitlementService,
  fileStorage: deviceFileStorage,
  generators: deviceGenerators,
  keyValueStorage: AsyncStorage,
  mediaProcessor: createFfmpegMediaProcessor({
    ffmpegRunner: deviceFfmpegRunner,
    fileStorage: deviceFileStorage,
    keyValueStorage: AsyncStorage,
    appLifecycle: deviceAppLifecycle,
    createId: deviceGenerators.createId,
    logError,
    encoders: Platform.OS === 'ios' ? IOS_ENCODERS : ANDROID_ENCODERS,
  }),
  photoLibrary: devicePhotoLibrary,
  shareSheet: deviceShareSheet,
  openSystemSettings: openSettings,
  logError,
};
