import { sumBy, uniqBy } from 'es-toolkit';

import type { FrameRate } from '@/domain/exportSettings';
import type { SandboxPath } from '@/domain/sandboxPaths';

import { buildAssemblyArguments, buildConcatInput, buildConcatList } from '../arguments/assemblyArguments';
import { buildOutputProbeArguments } from '../arguments/probeArguments';
import type { Encoding } from '../arguments/videoArguments';
import { CacheError, isProcessingFailure } from '../execution/failures';
import { moveOutOfWorkDirectory, runInWorkDirectory } from '../execution/workDirectory';
import type { RenderContext } from './renderContext';
import type { RenderProgress } from './renderProgress';
import type { Segment } from './SegmentCache';
import { verifyOutputStreams } from './verification';
import { encodeVideo } from './videoEncoding';

interface AssemblyRequest {
  videoSegments: readonly Segment[];
  audioSegments: readonly Segment[];
  encoding: Encoding;
  progress: RenderProgress;
  signal: AbortSignal;
}

/** Writes a concat demuxer list and returns its absolute path. */
async function writeConcatList(
  { fileStorage }: RenderContext,
  listPath: SandboxPath,
  segments: readonly Segment[],
  fps: FrameRate,
): Promise<string> {
  const entries = segments.map(({ path, frameCount }) => ({
    absolutePath: fileStorage.getAbsolutePath(path),
    durationMs: (frameCount * 1000) / fps,
  }));
  await fileStorage.writeText(listPath, buildConcatList(entries));
  return fileStorage.getAbsolutePath(listPath);
}

function countFrames(segments: readonly Segment[]): number {
  return sumBy(segments, (segment) => segment.frameCount);
}

/** An MP4 track has one codec header, so segments with different headers are encoded again as one. */
async function getCopyableSegments(
  context: RenderContext,
  { videoSegments, encoding, progress, signal }: AssemblyRequest,
  workDirectory: SandboxPath,
): Promise<readonly Segment[]> {
  if (uniqBy(videoSegments, (segment) => segment.headerHash).length === 1) return videoSegments;

  const listPath = await writeConcatList(context, `${workDirectory}/mixed.txt`, videoSegments, encoding.fps);
  const frameCount = countFrames(videoSegments);
  const request = { frameArguments: buildConcatInput(listPath), frameCount, encoding, workDirectory };
  const onProgress = progress.addEncode((frameCount * 1000) / encoding.fps);
  return [await encodeVideo(context, request, { signal, onProgress })];
}

async function writeOutput(
  context: RenderContext,
  { videoSegments, audioSegments, encoding, progress, signal }: AssemblyRequest,
  workDirectory: SandboxPath,
): Promise<SandboxPath> {
  const path: SandboxPath = `${workDirectory}/video.mp4`;
  const paths = {
    videoListPath: await writeConcatList(context, `${workDirectory}/video.txt`, videoSegments, encoding.fps),
    audioListPath: await writeConcatList(context, `${workDirectory}/audio.txt`, audioSegments, encoding.fps),
    outputPath: context.fileStorage.getAbsolutePath(path),
  };
  const maxLevelDb = Math.max(...audioSegments.map((segment) => segment.maxLevelDb ?? 0));
  await context.runFfmpeg(buildAssemblyArguments(paths, encoding.codec, maxLevelDb), {
    signal,
    onProgress: progress.reportAssembly,
  });

  const { streams } = await context.runFfprobe(buildOutputProbeArguments(paths.outputPath), signal);
  verifyOutputStreams(streams, encoding, countFrames(videoSegments));
  return moveOutOfWorkDirectory(context, path);
}

async function throwIfSegmentIsMissing(
  { segmentCache }: RenderContext,
  segments: readonly Segment[],
  cause: unknown,
): Promise<void> {
  for (const { path } of segments) {
    if (!(await segmentCache.hasSegment(path))) {
      throw new CacheError(`segment ${path} was deleted during assembly`, { cause });
    }
  }
}

/** Joins segments into a verified MP4 file in the temporary directory. */
export function assembleVideo(context: RenderContext, request: AssemblyRequest): Promise<SandboxPath> {
  const segments = [...request.videoSegments, ...request.audioSegments];
  return runInWorkDirectory(context, async (workDirectory) => {
    const videoSegments = await getCopyableSegments(context, request, workDirectory).catch(
      async (error: unknown) => {
        await throwIfSegmentIsMissing(context, segments, error);
        throw error;
      },
    );
    try {
      return await writeOutput(context, { ...request, videoSegments }, workDirectory);
    } catch (error) {
      if (!isProcessingFailure(error, request.signal)) throw error;
      await throwIfSegmentIsMissing(context, segments, error);
      // The segments were verified when they were written, so one of them has been damaged since.
      await Promise.all(segments.map(({ path }) => context.segmentCache.deleteSegment(path)));
      throw new CacheError(`the cached segments are unusable: ${error.message}`, { cause: error });
    }
  });
}
