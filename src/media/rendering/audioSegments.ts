import type { ExportSettings, FrameRate } from '@/domain/exportSettings';
import { getLoudnessGainDb } from '@/domain/loudness';
import type { Clip } from '@/domain/model';
import type { SandboxPath } from '@/domain/sandboxPaths';

import { buildAudioSegmentArguments, buildGainArguments } from '../arguments/audioArguments';
import { getFrameCount } from '../arguments/timing';
import { getMaxLevelDb, measureLevels, measureSegmentLoudness } from '../audioMeasurement';
import type { RenderContext } from './renderContext';
import { getSegmentPath, type CreateSegment, type Segment } from './SegmentCache';

function getOriginalSegment(
  context: RenderContext,
  clip: Clip,
  fps: FrameRate,
  signal: AbortSignal,
): Promise<Segment> {
  const createSegment: CreateSegment = async (workDirectory, options) => {
    const path: SandboxPath = `${workDirectory}/original.wav`;
    const source = await context.sourceCatalog.getSource(context, clip.fileUri, options.signal);
    const outputPath = context.fileStorage.getAbsolutePath(path);
    const levelsDb = await measureLevels(
      context,
      (reportPath) => buildAudioSegmentArguments(source, clip, fps, { outputPath, reportPath }),
      options.signal,
    );
    return { path, frameCount: getFrameCount(clip, fps), maxLevelDb: getMaxLevelDb(levelsDb) };
  };
  return context.segmentCache.getSegment(getSegmentPath(clip, `${fps}_original.wav`), createSegment, {
    signal,
  });
}

function getLoudnessMatchedSegment(
  context: RenderContext,
  clip: Clip,
  fps: FrameRate,
  signal: AbortSignal,
): Promise<Segment> {
  const createSegment: CreateSegment = async (workDirectory, options) => {
    const path: SandboxPath = `${workDirectory}/matched.wav`;
    const {
      path: originalPath,
      frameCount,
      maxLevelDb = 0,
    } = await getOriginalSegment(context, clip, fps, options.signal);
    const loudness = await measureSegmentLoudness(context, originalPath, options.signal);
    const gainDb = getLoudnessGainDb({ ...loudness, maxLevelDb });
    const inputPath = context.fileStorage.getAbsolutePath(originalPath);
    const outputPath = context.fileStorage.getAbsolutePath(path);
    await context.runFfmpeg(buildGainArguments(inputPath, gainDb, outputPath), options);
    return { path, frameCount, maxLevelDb: maxLevelDb + gainDb };
  };
  return context.segmentCache.getSegment(getSegmentPath(clip, `${fps}_matched.wav`), createSegment, {
    signal,
  });
}

export function getAudioSegment(
  context: RenderContext,
  clip: Clip,
  { fps, matchLoudness }: ExportSettings,
  signal: AbortSignal,
): Promise<Segment> {
  return matchLoudness
    ? getLoudnessMatchedSegment(context, clip, fps, signal)
    : getOriginalSegment(context, clip, fps, signal);
}
