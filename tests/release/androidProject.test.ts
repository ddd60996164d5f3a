import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { difference, partition, uniq } from 'es-toolkit';
import { XML } from 'expo/config-plugins';

import { prebuildTemporaryCopy, runAutolinking } from './expoProject';

let projectDirectory;
let expoProjects;
let libraryDirectories;
let mainManifest;

function readXml(...pathSegments) {
  return XML.readXMLAsync({ path: join(...pathSegments) });
}

function getPermissionName(element) {
  return element.$['android:name'];
}

/** Merges the manifests of the app and its npm libraries. Maven libraries are visible only to Gradle. */
async function listMergedPermissions(buildType) {
  const manifestPaths = [join(projectDirectory, 'android/app'), ...libraryDirectories]
    .flatMap((directory) => [join(directory, 'src/main'), join(directory, 'src', buildType)])
    .map((sourceSet) => join(sourceSet, 'AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const documents = await Promise.all(manifestPaths.map((path) => readXml(path)));
  const elements = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const [removals, declarations] = partition(elements, (element) => element.$['tools:node'] === 'remove');
  return uniq(difference(declarations.map(getPermissionName), removals.map(getPermissionName))).sort();
}

beforeAll(async () => {
  projectDirectory = await prebuildTemporaryCopy('android');
  const { modules } = await runAutolinking('resolve', 'android', projectDirectory);
  const { dependencies } = await runAutolinking('react-native-config', 'android', projectDirectory);
  expoProjects = modules.flatMap((module) => module.projects);
  const reactNativeProjects = Object.values(dependencies).map((dependency) => dependency.platforms.android);
  libraryDirectories = [...expoProjects, ...reactNativeProjects].map((project) => project.sourceDir);
  mainManifest = (await readXml(projectDirectory, 'android/app/src/main/AndroidManifest.xml')).manifest;
});

afterAll(() => rm(projectDirectory, { recursive: true }));

describe('permissions', () => {
  it('are limited to those in use in the release build, without INTERNET', async () => {
    expect(await listMergedPermissions('release')).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  it('include INTERNET in the debug build, which loads its bundle from Metro', async () => {
    expect(await listMergedPermissions('debug')).toContain('android.permission.INTERNET');
  });

  it('include storage access only below Android 13', () => {
    const permission = mainManifest['uses-permission'].find(
      (element) => getPermissionName(element) === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );

    expect(permission.$['android:maxSdkVersion']).toBe('32');
  });
});

describe('backup', () => {
  it('is disabled in the manifest', () => {
    expect(mainManifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'rules exclude files and databases from %s',
    async (section) => {
      const rules = await readXml(projectDirectory, 'android/app/src/main/res/xml/data_extraction_rules.xml');

      expect(rules['data-extraction-rules'][section][0].exclude).toEqual(
        expect.arrayContaining([
          { $: { domain: 'file', path: '.' } },
          { $: { domain: 'database', path: '.' } },
        ]),
      );
    },
  );
});

describe("expo-sharing's file provider", () => {
  const SOURCE_DIRECTORY = 'node_modules/expo-sharing/android/src/main';

  it('has the authority that the device-files module uses', async () => {
    const { manifest } = await readXml(projectDirectory, SOURCE_DIRECTORY, 'AndroidManifest.xml');

    expect(manifest.application[0].provider[0].$['android:authorities']).toBe(
      '${applicationId}.SharingFileProvider',
    );
  });

  it('reaches the documents and cache directories', async () => {
    const { paths } = await readXml(projectDirectory, SOURCE_DIRECTORY, 'res/xml/sharing_provider_paths.xml');

    expect(paths).toMatchObject({
      'files-path': [{ $: { path: '.' } }],
      'cache-path': [{ $: { path: '.' } }],
    });
  });
});

it('raises the size limit of AsyncStorage to 256 MB', async () => {
  const properties = await readFile(join(projectDirectory, 'android/gradle.properties'), 'utf8');

  expect(properties).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
});

it.each([
  'app.takemix.devicefiles.DeviceFilesModule',
  'app.takemix.ffmpegrunner.FfmpegRunnerModule',
  'app.takemix.storebilling.StoreBillingModule',
])('autolinks %s', (className) => {
  const linkedModules = expoProjects.flatMap((project) => project.modules);

  expect(linkedModules.map((module) => module.classifier)).toContain(className);
});
