import { getVideoBitrate, OUTPUT_SIZES, type FrameRate, type VideoSettings } from '@/domain/exportSettings';

import type { VideoEncoder } from '../encoders';
import type { Source } from '../source/source';
import { buildSeekedInput } from './sourceInput';
import { buildFrameSelectionFilters, buildPictureFilters, type PictureFormat } from './videoFilters';

/** The video settings together with the encoder that produces them. */
export interface Encoding extends VideoSettings {
  encoder: VideoEncoder;
}

interface SourcePosition {
  source: Source;
  startMs: number;
  /** The absolute path of the `lut3d` table, or null when the source needs none. */
  colorTablePath: string | null;
}

const GOP_SECONDS = 2;
const MPEG_TS_TICKS_PER_SECOND = 90_000;
const THUMBNAIL_FPS = 60;
/** JPEG decoders assume full-range BT.601. */
const THUMBNAIL_FORMAT: PictureFormat = {
  width: 540,
  height: 960,
  pixelFormat: 'yuvj420p',
  colorMatrix: 'bt601',
  colorRange: 'pc',
};
const COLOR_TAG_FILTER =
  'setparams=field_mode=prog:range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709';

/** Every tag is fixed, because one inherited from a source would change that segment's codec header. */
export const COLOR_TAG_ARGUMENTS = [
  ['-color_range', 'tv'],
  ['-colorspace', 'bt709'],
  ['-color_primaries', 'bt709'],
  ['-color_trc', 'bt709'],
  ['-chroma_sample_location', 'left'],
].flat();

/** Returns the input and filters that yield a source's frames in the format of `encoding`. */
export function buildSourceFrameArguments(
  { source, startMs, colorTablePath }: SourcePosition,
  { resolution, fps, encoder }: Encoding,
): string[] {
  const format: PictureFormat = {
    ...OUTPUT_SIZES[resolution],
    pixelFormat: encoder.pixelFormat,
    colorMatrix: 'bt709',
    colorRange: 'tv',
  };
  const filters = [
    ...buildFrameSelectionFilters(source, startMs, fps),
    ...buildPictureFilters(source.video, format, colorTablePath),
    COLOR_TAG_FILTER,
  ];
  return [...buildSeekedInput(source, startMs), '-map', `0:${source.video.index}`, '-vf', filters.join(',')];
}

/** `-xerror` makes a decoder fault fail the run, instead of freezing the picture. */
export function buildHardwareDecoderArguments(hardwareDecoder: string): string[] {
  return ['-xerror', '-hwaccel', hardwareDecoder];
}

/** Returns a generated input in the format of `encoding`. */
export function buildTrialFrameArguments({ resolution, fps }: Encoding): string[] {
  const { width, height } = OUTPUT_SIZES[resolution];
  return ['-filter_complex', `testsrc2=size=${width}x${height}:rate=${fps},${COLOR_TAG_FILTER}`];
}

export function buildEncoderArguments(encoding: Encoding): string[] {
  const { encoder, fps } = encoding;
  return [
    // `cfr` fills the time before a late first frame, and the frames that a restart of the filters loses.
    ['-fps_mode', 'cfr', '-r', `${fps}`],
    ['-c:v', encoder.name, ...encoder.options],
    ['-pix_fmt', encoder.pixelFormat],
    ['-b:v', `${getVideoBitrate(encoding)}`],
    ['-g', `${GOP_SECONDS * fps}`],
    ['-bf', '0'],
    COLOR_TAG_ARGUMENTS,
  ].flat();
}

/** Encoders write MPEG-TS, because MediaCodec provides no codec header before the MP4 muxer needs it. */
export function buildTransportStreamOutput(frameCount: number, outputPath: string): string[] {
  return ['-frames:v', `${frameCount}`, '-map_metadata', '-1', '-f', 'mpegts', outputPath];
}

/** Copies an MPEG-TS stream into MP4. The codec headers also stay in the keyframes. */
export function buildRemuxArguments(inputPath: string, fps: FrameRate, outputPath: string): string[] {
  return [
    // The first frame gives every stream parameter. The default probe decodes more and doubles the time.
    ['-probesize', '4096', '-f', 'mpegts', '-i', inputPath],
    ['-c', 'copy'],
    // MPEG-TS stores no packet duration, and an MP4 edit list hides a last frame that has none.
    ['-bsf:v', `setts=pts=PTS:dts=DTS:duration=${MPEG_TS_TICKS_PER_SECOND / fps}`],
    ['-f', 'mp4', outputPath],
  ].flat();
}

export function buildThumbnailArguments(
  { source, startMs, colorTablePath }: SourcePosition,
  outputPath: string,
): string[] {
  const filters = [
    ...buildFrameSelectionFilters(source, startMs, THUMBNAIL_FPS),
    ...buildPictureFilters(source.video, THUMBNAIL_FORMAT, colorTablePath),
  ];
  return [
    buildSeekedInput(source, startMs),
    ['-map', `0:${source.video.index}`],
    ['-vf', filters.join(',')],
    ['-frames:v', '1'],
    ['-c:v', 'mjpeg', '-q:v', '4'],
    // The `image2` muxer would expand a percent sign in `outputPath`.
    ['-f', 'mjpeg', outputPath],
  ].flat();
}
