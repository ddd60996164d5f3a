import { getParentDirectory, type SandboxPath } from '@/domain/sandboxPaths';
import type { FileStorage } from '@/services/fileStorage';
import { MediaError } from '@/services/mediaProcessor';

import { buildSourceProbeArguments } from '../arguments/probeArguments';
import { isProcessingFailure } from '../execution/failures';
import type { MediaContext } from '../execution/mediaContext';
import type { ProbeOutput } from '../probeOutput';
import { selectVideoStream } from './sourceStreams';
import { hasSampleTable } from './sourceTimeline';

const TRUNCATED_HEADER_PATTERN = /moov atom not found|error reading header|End of file|ended prematurely/;
const TRUNCATED_DATA_PATTERN = /partial file|ended prematurely/;

export async function isEmptyFile(fileStorage: FileStorage, path: SandboxPath): Promise<boolean> {
  const files = await fileStorage.listFiles(getParentDirectory(path));
  return files.some((file) => file.path === path && file.sizeBytes === 0);
}

/** Reads the container header with the ffprobe `options`, or throws why the file cannot be opened. */
export async function readHeader(
  context: MediaContext,
  path: SandboxPath,
  signal: AbortSignal,
  options: readonly string[] = [],
): ReturnType<MediaContext['runFfprobe']> {
  const absolutePath = context.fileStorage.getAbsolutePath(path);
  try {
    return await context.runFfprobe(buildSourceProbeArguments(absolutePath, options), signal);
  } catch (error) {
    if (!isProcessingFailure(error, signal)) throw error;
    if (await isEmptyFile(context.fileStorage, path))
      throw new MediaError('empty', `source ${path} has 0 bytes`);
    const code = TRUNCATED_HEADER_PATTERN.test(error.message) ? 'truncated' : 'unreadable';
    throw new MediaError(code, `ffprobe cannot open source ${path}`, { cause: error });
  }
}

function lacksListedPackets(header: ProbeOutput): boolean {
  const { nb_frames = 0, nb_read_packets = 0 } = selectVideoStream(header);
  return hasSampleTable(header) && nb_read_packets < nb_frames;
}

/** Like `readHeader`, and also reads the whole file to confirm that it holds what its header announces. */
export async function readVerifiedHeader(
  context: MediaContext,
  path: SandboxPath,
  signal: AbortSignal,
): Promise<ProbeOutput> {
  const header = await readHeader(context, path, signal, ['-count_packets']);
  // A live recording announces no duration, so it is complete wherever it ends.
  if (header.format.duration !== undefined && TRUNCATED_DATA_PATTERN.test(header.log)) {
    throw new MediaError(
      'truncated',
      `source ${path} ends before its duration of ${header.format.duration} s`,
    );
  }
  if (!lacksListedPackets(header)) return header;

  // An edit list also hides packets.
  if (
    lacksListedPackets(await readHeader(context, path, signal, ['-count_packets', '-ignore_editlist', '1']))
  ) {
    throw new MediaError('truncated', `source ${path} has fewer packets than its sample table lists`);
  }
  return header;
}
