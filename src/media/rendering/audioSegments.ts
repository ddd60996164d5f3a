import type { ExportSettings, FrameRate } from '@/domain/exportSettings';
import { getLoudnessGainDb } from '@/domain/loudness';
import type { Clip } from '@/domain/model';
import type { SandboxPath } from '@/domain/sandboxPaths';

import { buildAudioSegmentArguments, buildGainArguments } from '../arguments/audioArguments';
import { getFrameCount } from '../arguments/timing';
import { measureSegmentLoudness } from '../audioMeasurement';
import type { RenderContext } from './renderContext';
import { getSegmentPath, type CreateSegment, type Segment } from './segmentCache';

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
    await context.runFfmpeg(buildAudioSegmentArguments(source, clip, fps, outputPath), options);
    return { path, frameCount: getFrameCount(clip, fps) };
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
    const original = await getOriginalSegment(context, clip, fps, options.signal);
    const gainDb = getLoudnessGainDb(await measureSegmentLoudness(context, original.path, options.signal));
    const inputPath = context.fileStorage.getAbsolutePath(original.path);
    const outputPath = context.fileStorage.getAbsolutePath(path);
    await context.runFfmpeg(buildGainArguments(inputPath, gainDb, outputPath), options);
    return { ...original, path };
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
