import fs from 'node:fs/promises';
import path from 'node:path';

/** Copies a file into `outputDirectory` and returns its name there, which gains `_2`, `_3` and so on if taken. */
export async function copyWithoutOverwriting(sourcePath: string, outputDirectory: string): Promise<string> {
  const { name, ext, base } = path.parse(sourcePath);
  for (let copyNumber = 1; ; copyNumber++) {
    const fileName = copyNumber === 1 ? base : `${name}_${copyNumber}${ext}`;
    try {
      await fs.copyFile(sourcePath, path.join(outputDirectory, fileName), fs.constants.COPYFILE_EXCL);
      return fileName;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
    }
  }
}
