import type { LoudnessMeasurement } from '@/domain/loudness';
import type { SandboxPath } from '@/domain/sandboxPaths';
import { LEVEL_WINDOW_MS } from '@/domain/silence';

import { buildSegmentLoudnessArguments, buildSourceLevelArguments } from './arguments/audioArguments';
import type { MediaContext } from './execution/mediaContext';
import { runInWorkDirectory } from './execution/workDirectory';
import type { Source } from './source/source';

/** Stands for digital silence, whose level is negative infinity. */
const MIN_LEVEL_DB = -100;
/** `ebur128` prints linear peaks with three decimals. */
const PEAK_ROUNDING_ERROR = 0.0005;

const LEVEL_PATTERN = /^lavfi\.astats\.Overall\.RMS_level=(.+)$/gm;
const INTEGRATED_LOUDNESS_PATTERN = /^lavfi\.r128\.I=(.+)$/gm;
const TRUE_PEAK_PATTERN = /^lavfi\.r128\.true_peaks_ch\d=(.+)$/gm;

function runMeasurement(
  context: MediaContext,
  buildArguments: (reportPath: string) => string[],
  signal: AbortSignal,
): Promise<string> {
  return runInWorkDirectory(context, async (workDirectory) => {
    const reportPath: SandboxPath = `${workDirectory}/report.txt`;
    await context.runFfmpeg(buildArguments(context.fileStorage.getAbsolutePath(reportPath)), { signal });
    return context.fileStorage.readText(reportPath);
  });
}

function parseValues(report: string, pattern: RegExp): number[] {
  return Array.from(report.matchAll(pattern), (match) => Number(match[1]));
}

/** Runs a command that reports RMS levels, and returns them in dBFS. */
export async function measureLevels(
  context: MediaContext,
  buildArguments: (reportPath: string) => string[],
  signal: AbortSignal,
): Promise<number[]> {
  const report = await runMeasurement(context, buildArguments, signal);
  return parseValues(report, LEVEL_PATTERN).map((levelDb) =>
    Number.isFinite(levelDb) ? Math.max(MIN_LEVEL_DB, levelDb) : MIN_LEVEL_DB,
  );
}

export function getMaxLevelDb(levelsDb: readonly number[]): number {
  return levelsDb.reduce((maxLevelDb, levelDb) => Math.max(maxLevelDb, levelDb), MIN_LEVEL_DB);
}

/** Returns the RMS level in dBFS of every window of the take, or no levels when it has no audio. */
export async function measureSourceLevels(
  context: MediaContext,
  source: Source,
  signal: AbortSignal,
): Promise<number[]> {
  const { audio, durationMs } = source;
  if (!audio) return [];
  const levelsDb = await measureLevels(
    context,
    (reportPath) => buildSourceLevelArguments(source, audio, reportPath),
    signal,
  );
  const windowCount = Math.ceil(durationMs / LEVEL_WINDOW_MS);
  return Array.from({ length: windowCount }, (_, index) => levelsDb[index] ?? MIN_LEVEL_DB);
}

export async function measureSegmentLoudness(
  context: MediaContext,
  segmentPath: SandboxPath,
  signal: AbortSignal,
): Promise<Omit<LoudnessMeasurement, 'maxLevelDb'>> {
  const absolutePath = context.fileStorage.getAbsolutePath(segmentPath);
  const report = await runMeasurement(
    context,
    (reportPath) => buildSegmentLoudnessArguments(absolutePath, reportPath),
    signal,
  );
  // Both values are cumulative, so the last report of the two channels covers the whole segment.
  const truePeak = Math.max(0, ...parseValues(report, TRUE_PEAK_PATTERN).slice(-2));
  return {
    integratedLufs: parseValues(report, INTEGRATED_LOUDNESS_PATTERN).at(-1) ?? -Infinity,
    truePeakDbtp: 20 * Math.log10(truePeak + PEAK_ROUNDING_ERROR),
  };
}
