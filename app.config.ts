// Lets this file and the config plugins import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { colors } from './src/theme/colors';

const APPLICATION_ID = 'app.takemix.mobile';

const READ_PHOTOS_PURPOSE = 'Takemix imports the videos you choose as takes. They stay on your phone.';
const SAVE_PHOTOS_PURPOSE = 'Takemix saves your finished videos to Photos.';
// App Store validation requires this string, because expo-image-picker links the camera API.
const CAMERA_PURPOSE = 'Takemix imports videos you have already recorded and does not open the camera.';

/** Apple's required-reason APIs. The list covers FFmpegKit, which ships no privacy manifest. */
const PRIVACY_REASONS_BY_API = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Takemix',
  slug: 'takemix',
  scheme: 'takemix',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS_BY_API).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: api,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: colors.background,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    allowBackup: false,
    // Expo's template and libraries declare these, but the app uses none of them.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // The sitemap is a debug page that a deep link would open in release builds.
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: colors.background },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: READ_PHOTOS_PURPOSE,
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: READ_PHOTOS_PURPOSE,
        savePhotosPermission: SAVE_PHOTOS_PURPOSE,
        granularPermissions: [],
      },
    ],
    './modules/ffmpeg-runner/app.plugin.ts',
    './plugins/withoutAndroidBackup.ts',
    './plugins/withoutReleaseInternet.ts',
    ['./plugins/withAsyncStorageSize.ts', { sizeMb: 256 }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
