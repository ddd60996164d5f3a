import { AUDIO_BITRATE, AUDIO_SAMPLE_RATE, getVideoBitrate, type VideoSettings } from './exportSettings';

/** Phones refuse writes before the reported free space reaches zero. */
export const FULL_DISK_THRESHOLD_BYTES = 100_000_000;

const SAFETY_FACTOR = 1.2;
/** Audio segments are stereo PCM with at most 32 bits per sample. */
const SEGMENT_AUDIO_BITRATE = AUDIO_SAMPLE_RATE * 2 * 32;
/** An output exists in the sandbox and in the photo library. */
const COPIES_PER_OUTPUT = 2;

interface ExportWorkload {
  /** Total duration of the distinct clips that have no cached segment. */
  uncachedDurationMs: number;
  /** Total duration of the videos. */
  outputDurationMs: number;
}

export function estimateVideoBytes(durationMs: number, settings: VideoSettings): number {
  return convertToBytes(durationMs, getVideoBitrate(settings) + AUDIO_BITRATE);
}

export function estimateSegmentBytes(durationMs: number, settings: VideoSettings): number {
  return convertToBytes(durationMs, getVideoBitrate(settings) + SEGMENT_AUDIO_BITRATE);
}

/** Returns the free space below which `workload` is refused. */
export function estimateRequiredBytes(workload: ExportWorkload, settings: VideoSettings): number {
  const segmentBytes = estimateSegmentBytes(workload.uncachedDurationMs, settings);
  const outputBytes = estimateVideoBytes(workload.outputDurationMs, settings) * COPIES_PER_OUTPUT;
  return Math.round((segmentBytes + outputBytes) * SAFETY_FACTOR);
}

function convertToBytes(durationMs: number, bitrate: number): number {
  return Math.round((durationMs / 1000) * (bitrate / 8));
}
