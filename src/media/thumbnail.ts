import type { SandboxPath } from '@/domain/sandboxPaths';
import { MediaError } from '@/services/mediaProcessor';

import { buildThumbnailArguments } from './arguments/videoArguments';
import { writeColorTable } from './colorTable';
import type { MediaContext } from './execution/mediaContext';
import { moveOutOfWorkDirectory, runInWorkDirectory } from './execution/workDirectory';
import type { Source } from './source/source';

export function writeThumbnail(
  context: MediaContext,
  source: Source,
  timeMs: number,
  signal: AbortSignal,
): Promise<SandboxPath> {
  const { fileStorage } = context;
  return runInWorkDirectory(context, async (workDirectory) => {
    const outputPath: SandboxPath = `${workDirectory}/thumbnail.jpg`;
    const colorTablePath = await writeColorTable(fileStorage, source, workDirectory);
    const position = { source, startMs: timeMs, colorTablePath };
    await context.runFfmpeg(buildThumbnailArguments(position, fileStorage.getAbsolutePath(outputPath)), {
      signal,
    });
    const files = await fileStorage.listFiles(workDirectory);
    if (files.some(({ path, sizeBytes }) => path === outputPath && sizeBytes === 0)) {
      throw new MediaError('unreadable', `source has no decodable frame at timeMs ${timeMs}`);
    }
    return moveOutOfWorkDirectory(context, outputPath);
  });
}
