import type { SandboxPath } from '@/domain/sandboxPaths';
import { MediaError } from '@/services/mediaProcessor';

import { buildOutputProbeArguments } from '../arguments/probeArguments';
import {
  buildEncoderArguments,
  buildRemuxArguments,
  buildTransportStreamOutput,
  type Encoding,
} from '../arguments/videoArguments';
import type { EncoderRunOptions, MediaContext } from '../execution/mediaContext';
import type { Segment } from './SegmentCache';
import { verifyVideoStream } from './verification';

interface EncodeRequest {
  /** The FFmpeg inputs and filters that yield the frames. */
  frameArguments: readonly string[];
  frameCount: number;
  encoding: Encoding;
  workDirectory: SandboxPath;
}

/** Encodes and verifies a video-only MP4 file in `workDirectory`. */
export async function encodeVideo(
  context: MediaContext,
  { frameArguments, frameCount, encoding, workDirectory }: EncodeRequest,
  options: EncoderRunOptions,
): Promise<Segment> {
  const { signal } = options;
  const path: SandboxPath = `${workDirectory}/encoded.mp4`;
  const mp4Path = context.fileStorage.getAbsolutePath(path);
  const transportStreamPath = context.fileStorage.getAbsolutePath(`${workDirectory}/encoded.ts`);

  const outputArguments = buildTransportStreamOutput(frameCount, transportStreamPath);
  await context.runEncoder(
    [...frameArguments, ...buildEncoderArguments(encoding), ...outputArguments],
    options,
  );
  await context.runFfmpeg(buildRemuxArguments(transportStreamPath, encoding.fps, mp4Path), { signal });

  const { streams } = await context.runFfprobe(buildOutputProbeArguments(mp4Path), signal);
  verifyVideoStream(streams, encoding, frameCount);
  const headerHash = streams[0]?.extradata_hash;
  if (!headerHash) throw new MediaError('failed', `encoder ${encoding.encoder.name} wrote no codec header`);
  return { path, frameCount, headerHash };
}
