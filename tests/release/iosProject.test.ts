import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import plist from '@expo/plist';
import { pickBy } from 'es-toolkit';

import { prebuildTemporaryCopy, runAutolinking } from './expoProject';

let projectDirectory;
let autolinking;
let infoPlist;
let privacyManifest;

function readIosFile(relativePath) {
  return readFile(join(projectDirectory, 'ios', relativePath), 'utf8');
}

beforeAll(async () => {
  projectDirectory = await prebuildTemporaryCopy('ios');
  autolinking = await runAutolinking('resolve', 'ios', projectDirectory);
  infoPlist = plist.parse(await readIosFile('Takemix/Info.plist'));
  privacyManifest = plist.parse(await readIosFile('Takemix/PrivacyInfo.xcprivacy'));
});

afterAll(() => rm(projectDirectory, { recursive: true }));

it('declares only the expected purpose strings', () => {
  const purposeStrings = pickBy(infoPlist, (_value, key) => key.endsWith('UsageDescription'));

  expect(purposeStrings).toEqual({
    NSCameraUsageDescription:
      'Takemix imports videos you have already recorded and does not open the camera.',
    NSPhotoLibraryAddUsageDescription: 'Takemix saves your finished videos to Photos.',
    NSPhotoLibraryUsageDescription:
      'Takemix imports the videos you choose as takes. They stay on your phone.',
    // A build phase of expo-dev-client removes this key from release builds when it has this text.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

it('excludes AsyncStorage from backups', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

it('has no entitlement, such as iCloud or push notifications', async () => {
  expect(plist.parse(await readIosFile('Takemix/Takemix.entitlements'))).toEqual({});
});

describe('the privacy manifest', () => {
  it('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
  });

  it.each([
    ['DiskSpace', ['E174.1', '85F4.1']],
    ['FileTimestamp', ['C617.1', '3B52.1']],
    ['SystemBootTime', ['35F9.1']],
    ['UserDefaults', ['CA92.1']],
  ])('gives the reasons for the %s APIs', (category, expectedReasons) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expectedReasons,
    });
  });
});

it.each([
  'ffmpegkit',
  'libavcodec',
  'libavdevice',
  'libavfilter',
  'libavformat',
  'libavutil',
  'libswresample',
  'libswscale',
])('has a pod that downloads the LGPL build of %s with a checksum', async (name) => {
  const pod = autolinking.extraDependencies.find((dependency) => dependency.name === name);

  const podspec = JSON.parse(await readIosFile(pod.podspec));

  expect(podspec).toMatchObject({
    name,
    source: {
      http: `https://github.com/sk3llo/ffmpeg_kit_flutter/releases/download/8.1.3-full/${name}.xcframework.zip`,
      sha256: expect.stringMatching(/^[0-9a-f]{64}$/),
    },
    vendored_frameworks: `${name}.xcframework`,
  });
});

it.each(['DeviceFilesModule', 'FfmpegRunnerModule', 'StoreBillingModule'])('autolinks %s', (className) => {
  const linkedModules = autolinking.modules.flatMap((linkedPackage) => linkedPackage.modules);

  expect(linkedModules.map((module) => module.class)).toContain(className);
});
