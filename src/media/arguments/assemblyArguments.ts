import { AUDIO_BITRATE, type Codec } from '@/domain/exportSettings';

import { quoteToken } from './escaping';
import { formatSeconds } from './timing';
import { COLOR_TAG_ARGUMENTS } from './videoArguments';

interface ConcatEntry {
  absolutePath: string;
  durationMs: number;
}

interface AssemblyPaths {
  videoListPath: string;
  audioListPath: string;
  outputPath: string;
}

/** The quantizer of the `fast` AAC coder saturates on a tone above this RMS level in dBFS, and distorts it. */
const MAX_FAST_CODER_LEVEL_DB = -10;

const SAMPLE_ENTRY_ARGUMENTS: Record<Codec, string[]> = {
  H264: ['-tag:v', 'avc1'],
  // Photos refuses FFmpeg's default `hev1`. `hvc1` forbids parameter sets (NAL types 32 to 34) in samples.
  HEVC: ['-tag:v', 'hvc1', '-bsf:v', 'filter_units=remove_types=32-34'],
};

export function buildConcatList(entries: readonly ConcatEntry[]): string {
  // The `file:` prefix stops the demuxer from resolving the path as a URL.
  return entries
    .map(
      ({ absolutePath, durationMs }) =>
        `file ${quoteToken(`file:${absolutePath}`)}\nduration ${formatSeconds(durationMs)}\n`,
    )
    .join('');
}

export function buildConcatInput(listPath: string): string[] {
  return ['-f', 'concat', '-safe', '0', '-auto_convert', '0', '-i', listPath];
}

/** `maxLevelDb` is the RMS level of the loudest window of the audio. */
export function buildAacArguments(maxLevelDb: number): string[] {
  const coder = maxLevelDb > MAX_FAST_CODER_LEVEL_DB ? 'twoloop' : 'fast';
  return ['-c:a', 'aac', '-b:a', `${AUDIO_BITRATE}`, '-aac_coder', coder];
}

/** Copies the video packets and encodes the audio once, because copied AAC segments click and drift. */
export function buildAssemblyArguments(paths: AssemblyPaths, codec: Codec, maxLevelDb: number): string[] {
  return [
    // Copying needs no decoder. With one, probing the segments takes a third of the run's time.
    ['-codec_whitelist', 'none', ...buildConcatInput(paths.videoListPath)],
    buildConcatInput(paths.audioListPath),
    ['-map', '0:v', '-c:v', 'copy', ...SAMPLE_ENTRY_ARGUMENTS[codec]],
    COLOR_TAG_ARGUMENTS,
    ['-map', '1:a', ...buildAacArguments(maxLevelDb)],
    ['-map_metadata', '-1'],
    ['-movflags', '+faststart'],
    ['-f', 'mp4', paths.outputPath],
  ].flat();
}
