import { memoize, range } from 'es-toolkit';

import type { SandboxPath } from '@/domain/sandboxPaths';
import type { FileStorage } from '@/services/fileStorage';

import type { ColorProfile, Source } from './source/source';
import { convertToSdr } from './toneMapping';

const TABLE_SIZE = 33;

/** Returns a 3D lookup table in the `.cube` format, in which red varies fastest. */
function buildColorTable(profile: ColorProfile): string {
  const steps = range(TABLE_SIZE).map((index) => index / (TABLE_SIZE - 1));
  const lines = [`LUT_3D_SIZE ${TABLE_SIZE}`];
  for (const blue of steps) {
    for (const green of steps) {
      for (const red of steps) {
        const sdrColor = convertToSdr([red, green, blue], profile);
        lines.push(sdrColor.map((value) => value.toFixed(4)).join(' '));
      }
    }
  }
  return `${lines.join('\n')}\n`;
}

const getColorTable = memoize(buildColorTable, {
  getCacheKey: ({ transfer, primaries }) => `${transfer}:${primaries}`,
});

/** Writes the table that converts `source` to SDR BT.709. Returns its absolute path, or null for none. */
export async function writeColorTable(
  fileStorage: FileStorage,
  { video }: Source,
  workDirectory: SandboxPath,
): Promise<string | null> {
  if (!video.colorProfile) return null;
  const tablePath: SandboxPath = `${workDirectory}/color.cube`;
  await fileStorage.writeText(tablePath, getColorTable(video.colorProfile));
  return fileStorage.getAbsolutePath(tablePath);
}
