import { isEqual } from 'es-toolkit';

import { AUDIO_SAMPLE_RATE, OUTPUT_SIZES, type Codec, type VideoSettings } from '@/domain/exportSettings';
import { MediaError } from '@/services/mediaProcessor';

import type { ProbedStream } from '../probeOutput';

const CODEC_NAMES: Record<Codec, string> = { H264: 'h264', HEVC: 'hevc' };
const VIDEO_TOLERANCE_SECONDS = 0.002;
/** FFmpeg versions differ in whether the duration includes the AAC encoder's priming frame. */
const AUDIO_TOLERANCE_SECONDS = VIDEO_TOLERANCE_SECONDS + 1024 / AUDIO_SAMPLE_RATE;

function assertEqual(name: string, actual: unknown, expected: unknown): void {
  if (!isEqual(actual, expected)) {
    throw new MediaError(
      'failed',
      `${name} must be ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`,
    );
  }
}

function assertDuration(
  stream: ProbedStream | undefined,
  expectedSeconds: number,
  toleranceSeconds: number,
): void {
  const actualSeconds = stream?.duration ?? 0;
  if (Math.abs(actualSeconds - expectedSeconds) > toleranceSeconds) {
    const streamType = stream?.codec_type ?? 'missing';
    throw new MediaError(
      'failed',
      `${streamType} stream must last ${expectedSeconds} s, received ${actualSeconds} s`,
    );
  }
}

/** Throws unless the first stream is video with `settings` and exactly `frameCount` frames. */
export function verifyVideoStream(
  [stream]: readonly ProbedStream[],
  { codec, resolution, fps }: VideoSettings,
  frameCount: number,
): void {
  assertEqual('video codec', stream?.codec_name, CODEC_NAMES[codec]);
  assertEqual('frame size', { width: stream?.width, height: stream?.height }, OUTPUT_SIZES[resolution]);
  assertEqual('frameCount', stream?.nb_read_packets, frameCount);
  assertDuration(stream, frameCount / fps, VIDEO_TOLERANCE_SECONDS);
}

/** Throws unless the streams are the expected video and AAC audio of the same duration. */
export function verifyOutputStreams(
  streams: readonly ProbedStream[],
  settings: VideoSettings,
  frameCount: number,
): void {
  assertEqual('stream count', streams.length, 2);
  verifyVideoStream(streams, settings, frameCount);
  assertEqual('audio codec', streams[1]?.codec_name, 'aac');
  assertDuration(streams[1], frameCount / settings.fps, AUDIO_TOLERANCE_SECONDS);
}
