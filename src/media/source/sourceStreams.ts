import type { FrameSize } from '@/domain/exportSettings';
import { MediaError } from '@/services/mediaProcessor';

import { VIDEO_DEMUXERS } from '../arguments/sourceInput';
import type { ProbedFrame, ProbedStream, ProbeOutput } from '../probeOutput';
import type { ColorProfile, SourceVideo } from './source';

/** HEIF and AVIF photos use the MP4 container. */
const STILL_IMAGE_BRANDS = ['heic', 'heix', 'mif1', 'avif'];
const INTERLACED_FIELD_ORDERS = ['tt', 'bb', 'tb', 'bt'];
const ALPHA_PIXEL_FORMAT_PATTERN = /^(yuva|gbrap|ya\d|rgba|bgra|argb|abgr)/;
const MIN_HD_LINE_COUNT = 720;

const COLOR_MATRIX_BY_TAG: Record<string, string> = {
  bt709: 'bt709',
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  smpte240m: 'smpte240m',
  fcc: 'fcc',
  bt2020nc: 'bt2020',
  bt2020c: 'bt2020',
};
const TRANSFER_BY_TAG: Record<string, ColorProfile['transfer']> = { 'arib-std-b67': 'hlg', smpte2084: 'pq' };
const PRIMARIES_BY_TAG: Record<string, ColorProfile['primaries']> = {
  bt709: 'bt709',
  bt2020: 'bt2020',
  smpte432: 'displayP3',
};

/** Returns the first of the demuxer's names, such as `mov` for `mov,mp4,m4a`. */
export function getDemuxer({ format }: ProbeOutput): string {
  return format.format_name?.split(',')[0] ?? '';
}

/** Returns the first decodable video stream that is not cover art, or throws the cause of its absence. */
export function selectVideoStream(probeOutput: ProbeOutput): ProbedStream {
  const demuxer = getDemuxer(probeOutput);
  const isStillImage = STILL_IMAGE_BRANDS.includes(probeOutput.format.tags?.major_brand ?? '');
  const videoStreams = probeOutput.streams.filter(
    (stream) => stream.codec_type === 'video' && !stream.disposition?.attached_pic,
  );
  if (videoStreams.length === 0 || isStillImage || !VIDEO_DEMUXERS.includes(demuxer)) {
    throw new MediaError('no-video', `source with demuxer "${demuxer}" has no video stream`);
  }

  // Only a decoder reports the pixel format.
  const decodableStream = videoStreams.find((stream) => stream.pix_fmt && stream.width > 0);
  if (!decodableStream) throw new MediaError('unreadable', 'source has no decodable video stream');
  return decodableStream;
}

/** Only a decoder reports the sample format, so the APAC stream of iPhone spatial audio has none. */
export function listDecodableAudioStreams({ streams }: ProbeOutput): ProbedStream[] {
  return streams.filter(
    (stream) => stream.codec_type === 'audio' && stream.sample_fmt && stream.channels > 0,
  );
}

function getDisplaySize(stream: ProbedStream): FrameSize {
  const [numerator, denominator] = stream.sample_aspect_ratio?.split(':').map(Number) ?? [];
  const pixelAspectRatio = numerator && denominator ? numerator / denominator : 1;
  const width = Math.round(stream.width * pixelAspectRatio);
  const isTransposed = stream.side_data_list.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return isTransposed ? { width: stream.height, height: width } : { width, height: stream.height };
}

function getColorProfile(stream: ProbedStream): ColorProfile | null {
  const transfer = TRANSFER_BY_TAG[stream.color_transfer ?? ''] ?? 'sdr';
  const primaries =
    PRIMARIES_BY_TAG[stream.color_primaries ?? ''] ?? (transfer === 'sdr' ? 'bt709' : 'bt2020');
  return transfer === 'sdr' && primaries === 'bt709' ? null : { transfer, primaries };
}

function getColorMatrix(stream: ProbedStream): string {
  const taggedMatrix = COLOR_MATRIX_BY_TAG[stream.color_space ?? ''];
  if (taggedMatrix) return taggedMatrix;
  if (getColorProfile(stream)?.primaries === 'bt2020') return 'bt2020';
  return stream.height >= MIN_HD_LINE_COUNT ? 'bt709' : 'bt601';
}

/** The tags of a decoded frame take precedence, because a container can carry stale or no colour tags. */
export function describeVideoStream(
  containerStream: ProbedStream,
  firstFrame: ProbedFrame | undefined,
  delayMs: number,
): SourceVideo {
  const stream = { ...containerStream, ...firstFrame };
  return {
    index: stream.index,
    displaySize: getDisplaySize(stream),
    delayMs,
    colorMatrix: getColorMatrix(stream),
    colorRange: stream.color_range === 'pc' ? 'pc' : 'tv',
    colorProfile: getColorProfile(stream),
    isInterlaced: stream.interlaced_frame === 1 || INTERLACED_FIELD_ORDERS.includes(stream.field_order ?? ''),
    hasAlpha: ALPHA_PIXEL_FORMAT_PATTERN.test(stream.pix_fmt ?? ''),
  };
}
