import type { Source } from '../source/source';
import { formatSeconds } from './timing';

/** Playlist demuxers are excluded, because they open other files. */
export const VIDEO_DEMUXERS = [
  'mov',
  'matroska',
  'avi',
  'mpegts',
  'mpeg',
  'flv',
  'asf',
  'ogg',
  'mxf',
  'dv',
  'gif',
];
/** Opened only to tell a sound file or a picture from an unreadable file. */
const NON_VIDEO_DEMUXERS = [
  'mp3',
  'wav',
  'aac',
  'flac',
  'aiff',
  'caf',
  'amr',
  'jpeg_pipe',
  'png_pipe',
  'webp_pipe',
];

/** Covers the leading pictures of an open GOP and the warm-up of an audio decoder. */
const PREROLL_MS = 300;
/** These demuxers seek to any packet, not to a keyframe, so their preroll must span a whole GOP. */
const UNINDEXED_DEMUXERS = ['mpegts', 'mpeg'];
const UNINDEXED_PREROLL_MS = 20_000;

/** Stops stream probing at the first packet. By default FFmpeg decodes several frames. */
const SHORT_PROBE_ARGUMENTS = ['-probesize', '32'];

export function buildSourceInput(absolutePath: string): string[] {
  return [
    ['-protocol_whitelist', 'file'],
    ['-format_whitelist', [...VIDEO_DEMUXERS, ...NON_VIDEO_DEMUXERS].join(',')],
    ['-i', absolutePath],
  ].flat();
}

/**
 * Opens `source` before `startMs` and keeps its container timestamps. Without `-copyts`, FFmpeg moves the
 * origin of an MPEG-TS file to the mapped stream, so that picture and sound lose their relative offset.
 */
export function buildSeekedInput(source: Source, startMs: number): string[] {
  const seekMs = startMs - (UNINDEXED_DEMUXERS.includes(source.demuxer) ? UNINDEXED_PREROLL_MS : PREROLL_MS);
  const seekArguments =
    seekMs > 0
      ? ['-noaccurate_seek', '-seek_timestamp', '1', '-ss', formatSeconds(source.originMs + seekMs)]
      : [];
  // An MP4 or QuickTime header describes every stream.
  const probeArguments = source.demuxer === 'mov' ? SHORT_PROBE_ARGUMENTS : [];
  return ['-copyts', ...probeArguments, ...seekArguments, ...buildSourceInput(source.absolutePath)];
}

/** Like `buildSeekedInput`, without the decoding of a video frame that stream probing would do. */
export function buildSeekedAudioInput(source: Source, startMs: number): string[] {
  return ['-skip_frame:v', 'all', ...buildSeekedInput(source, startMs)];
}

/** Returns the `setpts` or `asetpts` expression that moves `startMs` of a seeked input to timestamp 0. */
export function buildTimestampExpression(source: Source, startMs: number): string {
  return `PTS-round(${formatSeconds(source.originMs + startMs)}/TB)`;
}
