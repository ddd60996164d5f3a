import { MediaError } from '@/services/mediaProcessor';

import { buildPacketProbeArguments } from '../arguments/probeArguments';
import type { MediaContext } from '../execution/mediaContext';
import type { ProbedPacket, ProbedStream, ProbeOutput } from '../probeOutput';
import { getDemuxer, listDecodableAudioStreams, selectVideoStream } from './sourceStreams';

interface Timeline {
  originMs: number;
  durationMs: number;
  videoDelayMs: number;
}

/** Audio that extends this little beyond the video is codec padding. Keeping it would repeat a frame. */
const MAX_PADDING_MS = 100;
/** A packet without a real duration has none, or one tick of a millisecond time base. */
const MIN_PACKET_DURATION_MS = 2;
const DEFAULT_PACKET_DURATION_MS = 1000 / 30;
/** Only this much of the end of a long file is listed, because each packet is a log entry on a phone. */
const PACKET_SCAN_MS = 30_000;

/** Only an unfragmented MP4 or QuickTime file lists every packet in its header. */
export function hasSampleTable(header: ProbeOutput): boolean {
  return getDemuxer(header) === 'mov' && selectVideoStream(header).nb_frames !== undefined;
}

function getHeaderEndMs({ start_time = 0, duration = 0 }: ProbedStream): number {
  return (start_time + duration) * 1000;
}

function getPacketEndMs({ pts_time, dts_time, duration_time = 0 }: ProbedPacket): number {
  const startMs = (pts_time ?? dts_time ?? -Infinity) * 1000;
  const durationMs = duration_time * 1000;
  return startMs + (durationMs < MIN_PACKET_DURATION_MS ? DEFAULT_PACKET_DURATION_MS : durationMs);
}

function getLastPacketEndMs(packets: readonly ProbedPacket[], stream: ProbedStream): number {
  return packets
    .filter((packet) => packet.stream_index === stream.index)
    .reduce((endMs, packet) => Math.max(endMs, getPacketEndMs(packet)), -Infinity);
}

function getTimeline(header: ProbeOutput, getEndMs: (stream: ProbedStream) => number): Timeline {
  const videoStream = selectVideoStream(header);
  const containerStartMs = (header.format.start_time ?? 0) * 1000;
  const videoStartMs = (videoStream.start_time ?? header.format.start_time ?? 0) * 1000;
  const originMs = videoStartMs - containerStartMs > MAX_PADDING_MS ? containerStartMs : videoStartMs;

  const videoEndMs = getEndMs(videoStream);
  if (videoEndMs === -Infinity) throw new MediaError('truncated', 'the video stream has no packets');
  const audioEndMs = Math.max(...listDecodableAudioStreams(header).map(getEndMs));
  const endMs = audioEndMs - videoEndMs > MAX_PADDING_MS ? audioEndMs : videoEndMs;

  return {
    originMs,
    durationMs: Math.max(1, Math.round(endMs - originMs)),
    videoDelayMs: videoStartMs - originMs,
  };
}

/** Finds where the take starts and ends. Without a sample table, a header's duration is only an estimate. */
export async function measureTimeline(
  context: MediaContext,
  absolutePath: string,
  header: ProbeOutput,
  signal: AbortSignal,
): Promise<Timeline> {
  if (hasSampleTable(header)) return getTimeline(header, getHeaderEndMs);

  const scanStartMs = (header.format.duration ?? 0) * 1000 - PACKET_SCAN_MS;
  const { packets } = await context.runFfprobe(buildPacketProbeArguments(absolutePath, scanStartMs), signal);
  return getTimeline(header, (stream) => getLastPacketEndMs(packets, stream));
}
