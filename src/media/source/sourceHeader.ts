import { MAX_TAKE_DURATION_MS } from '@/domain/limits';
import type { SandboxPath } from '@/domain/sandboxPaths';
import { MediaError, type MediaErrorCode } from '@/services/mediaProcessor';

import {
  buildDecoderCheckArguments,
  buildSignatureProbeArguments,
  buildSourceProbeArguments,
} from '../arguments/probeArguments';
import { isProcessingFailure } from '../execution/failures';
import type { MediaContext } from '../execution/mediaContext';
import type { ProbeOutput } from '../probeOutput';
import { selectVideoStream } from './sourceStreams';
import { hasSampleTable } from './sourceTimeline';

/** Matches the hex dump of a file that starts as MP4, QuickTime or Matroska. */
const CONTAINER_SIGNATURE_PATTERN = /ftyp|wide|mdat|1a45 dfa3/;
const TRUNCATED_DATA_PATTERN = /partial file|ended prematurely/;
/** A longer file is refused for its duration, so reading the rest would only delay that. */
const MAX_READ_SECONDS = MAX_TAKE_DURATION_MS / 1000 + 1;

/** FFmpeg falls back to the file extension, so its log is the same for a truncated MP4 and for any text. */
async function diagnoseOpenFailure(
  context: MediaContext,
  absolutePath: string,
  signal: AbortSignal,
): Promise<MediaErrorCode> {
  const { packets } = await context.runFfprobe(buildSignatureProbeArguments(absolutePath), signal);
  const hexDump = packets[0]?.data;
  if (!hexDump) return 'empty';
  return CONTAINER_SIGNATURE_PATTERN.test(hexDump) ? 'truncated' : 'unreadable';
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
    const code = await diagnoseOpenFailure(context, absolutePath, signal);
    throw new MediaError(code, `source ${path} is ${code}`, { cause: error });
  }
}

/** When a decoder fails to open, the phone library's ffprobe exits the app's process. Its ffmpeg does not. */
async function assertDecodersOpen(
  context: MediaContext,
  path: SandboxPath,
  signal: AbortSignal,
): Promise<void> {
  try {
    await context.runFfmpeg(buildDecoderCheckArguments(context.fileStorage.getAbsolutePath(path)), {
      signal,
    });
  } catch (error) {
    if (!isProcessingFailure(error, signal)) throw error;
    // ffprobe survives every other failure, such as a codec without a decoder, and finds its cause.
    if (error.message.includes('Error while opening decoder')) {
      throw new MediaError('unreadable', `source ${path} has a damaged codec header`, { cause: error });
    }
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
  await assertDecodersOpen(context, path, signal);
  const header = await readHeader(context, path, signal, [
    '-count_packets',
    '-read_intervals',
    `%+${MAX_READ_SECONDS}`,
  ]);
  if ((header.format.duration ?? 0) > MAX_READ_SECONDS) return header;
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
