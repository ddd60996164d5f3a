import { AUDIO_SAMPLE_RATE, type FrameRate } from '@/domain/exportSettings';
import type { TrimRange } from '@/domain/model';
import { LEVEL_WINDOW_MS } from '@/domain/silence';

import type { Source, SourceAudio } from '../source/source';
import { escapeFilterValue } from './escaping';
import { buildSeekedAudioInput, buildTimestampExpression } from './sourceInput';
import { alignToFrame, getSampleCount } from './timing';

const SAMPLES_PER_MS = AUDIO_SAMPLE_RATE / 1000;
const FADE_SAMPLE_COUNT = 5 * SAMPLES_PER_MS;
/** A longer timestamp gap is filled with silence. A shorter one is treated as jitter. */
const MAX_JITTER_SECONDS = 0.03;
const PCM_OUTPUT_ARGUMENTS = ['-map_metadata', '-1', '-c:a', 'pcm_f32le', '-f', 'wav'];
const STEREO_FILTER = 'aformat=sample_fmts=flt:channel_layouts=stereo';
const LEVEL_FILTERS = [
  `asetnsamples=n=${LEVEL_WINDOW_MS * SAMPLES_PER_MS}:p=0`,
  'astats=metadata=1:reset=1:measure_perchannel=none:measure_overall=RMS_level',
];

/** Returns filters that output gapless 48 kHz float samples from `startMs`, with the source's channels. */
function buildTimelineFilters(source: Source, startMs: number): string[] {
  return [
    `asetpts=${buildTimestampExpression(source, startMs)}`,
    'atrim=start=0',
    `aresample=${AUDIO_SAMPLE_RATE}:async=1:first_pts=0:min_hard_comp=${MAX_JITTER_SECONDS}`,
    'aformat=sample_fmts=flt',
  ];
}

function buildStereoFilters({ channelCount }: SourceAudio): string[] {
  // FFmpeg's own upmix lowers mono by 3 dB.
  if (channelCount === 1) return ['pan=stereo|c0=c0|c1=c0'];
  if (channelCount === 2) return [STEREO_FILTER];
  // A float downmix keeps the level of each channel, so their sum is limited to -1 dBFS.
  return [STEREO_FILTER, 'alimiter=limit=0.89:level=0:latency=1'];
}

/** The log level is global in the phone library, so measurements go to a file instead of the log. */
function buildReportFilter(reportPath: string): string {
  return `ametadata=mode=print:file=${escapeFilterValue(reportPath)}`;
}

function buildMeasurementOutput(filters: readonly string[], reportPath: string): string[] {
  return ['-af', [...filters, buildReportFilter(reportPath)].join(','), '-f', 'null', '-'];
}

/** Writes stereo PCM that lasts exactly as long as the video segment of the same range, and reports its levels. */
export function buildAudioSegmentArguments(
  source: Source,
  trimRange: TrimRange,
  fps: FrameRate,
  { outputPath, reportPath }: { outputPath: string; reportPath: string },
): string[] {
  const sampleCount = getSampleCount(trimRange, fps);
  const outputFilters = [
    `atrim=end_sample=${sampleCount}`,
    `afade=type=in:nb_samples=${FADE_SAMPLE_COUNT}`,
    `afade=type=out:nb_samples=${FADE_SAMPLE_COUNT}:start_sample=${sampleCount - FADE_SAMPLE_COUNT}`,
    ...LEVEL_FILTERS,
    buildReportFilter(reportPath),
  ];
  if (!source.audio) {
    const silenceGraph = [`anullsrc=sample_rate=${AUDIO_SAMPLE_RATE}`, STEREO_FILTER, ...outputFilters].join(
      ',',
    );
    return ['-filter_complex', silenceGraph, ...PCM_OUTPUT_ARGUMENTS, outputPath];
  }

  const filters = [
    ...buildTimelineFilters(source, alignToFrame(source, trimRange.startMs, fps)),
    ...buildStereoFilters(source.audio),
    'apad',
    'asetpts=N/SR/TB',
    ...outputFilters,
  ];
  return [
    buildSeekedAudioInput(source, trimRange.startMs),
    ['-map', `0:${source.audio.index}`],
    ['-af', filters.join(',')],
    [...PCM_OUTPUT_ARGUMENTS, outputPath],
  ].flat();
}

export function buildGainArguments(segmentPath: string, gainDb: number, outputPath: string): string[] {
  return [
    '-f',
    'wav',
    '-i',
    segmentPath,
    '-af',
    `volume=${gainDb.toFixed(2)}dB`,
    ...PCM_OUTPUT_ARGUMENTS,
    outputPath,
  ];
}

export function buildSourceLevelArguments(source: Source, audio: SourceAudio, reportPath: string): string[] {
  return [
    buildSeekedAudioInput(source, 0),
    ['-map', `0:${audio.index}`],
    buildMeasurementOutput([...buildTimelineFilters(source, 0), ...LEVEL_FILTERS], reportPath),
  ].flat();
}

export function buildSegmentLoudnessArguments(segmentPath: string, reportPath: string): string[] {
  // `ebur128` reports once per complete 100 ms, and needs 400 ms for its first loudness value.
  const filters = ['apad=pad_dur=0.1', 'apad=whole_dur=0.4', 'ebur128=metadata=1:peak=true'];
  return ['-f', 'wav', '-i', segmentPath, ...buildMeasurementOutput(filters, reportPath)];
}
