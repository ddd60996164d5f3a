import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

interface AndroidFile {
  /** Relative to the generated `android` directory. */
  path: string;
  contents: string;
}

/** Writes a file for which Expo has no dedicated mod. */
export const withAndroidFile: ConfigPlugin<AndroidFile> = (config, { path, contents }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const absolutePath = join(modConfig.modRequest.platformProjectRoot, path);
      await mkdir(dirname(absolutePath), { recursive: true });
      await writeFile(absolutePath, contents);
      return modConfig;
    },
  ]);
