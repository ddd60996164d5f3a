import type { SandboxPath } from '@/domain/sandboxPaths';
import { isAudible } from '@/domain/silence';
import { MediaError } from '@/services/mediaProcessor';

import { buildFirstFrameProbeArguments } from '../arguments/probeArguments';
import { measureSourceLevels } from '../audioMeasurement';
import type { MediaContext } from '../execution/mediaContext';
import { SharedTasks } from '../execution/SharedTasks';
import type { ProbeOutput } from '../probeOutput';
import type { Source } from './source';
import { readHeader, readVerifiedHeader } from './sourceHeader';
import {
  describeVideoStream,
  getDemuxer,
  listDecodableAudioStreams,
  selectVideoStream,
} from './sourceStreams';
import { measureTimeline } from './sourceTimeline';

async function assertSourceExists({ fileStorage }: MediaContext, path: SandboxPath): Promise<void> {
  if (!(await fileStorage.hasFile(path))) {
    throw new MediaError('source-missing', `source ${path} does not exist`);
  }
}

async function describeSource(
  context: MediaContext,
  path: SandboxPath,
  header: ProbeOutput,
  signal: AbortSignal,
): Promise<Source> {
  const absolutePath = context.fileStorage.getAbsolutePath(path);
  const videoStream = selectVideoStream(header);
  const demuxer = getDemuxer(header);
  const frameProbeArguments = buildFirstFrameProbeArguments(absolutePath, demuxer, videoStream.index);
  const { frames } = await context.runFfprobe(frameProbeArguments, signal);
  const { originMs, durationMs, videoDelayMs } = await measureTimeline(context, absolutePath, header, signal);
  const audioTracks = listDecodableAudioStreams(header).map(({ index, channels }) => ({
    index,
    channelCount: channels,
  }));
  const source: Source = {
    absolutePath,
    demuxer,
    originMs,
    durationMs,
    video: describeVideoStream(videoStream, frames[0], videoDelayMs),
    audio: audioTracks[0] ?? null,
  };
  if (audioTracks.length < 2) return source;

  // A screen recording can have a silent app track before its microphone track.
  for (const audio of audioTracks) {
    const levelsDb = await measureSourceLevels(context, { ...source, audio }, signal);
    if (levelsDb.some(isAudible)) return { ...source, audio };
  }
  return source;
}

/** Describes take files. A take's file never changes, so each is probed once per launch. */
export class SourceCatalog {
  private readonly sourcesByPath = new Map<SandboxPath, Source>();
  private readonly probes = new SharedTasks<Source>();

  /** Reads the whole file, and rejects with the cause when it cannot be a take. */
  async verifySource(context: MediaContext, path: SandboxPath, signal: AbortSignal): Promise<Source> {
    await assertSourceExists(context, path);
    const source = await describeSource(
      context,
      path,
      await readVerifiedHeader(context, path, signal),
      signal,
    );
    this.sourcesByPath.set(path, source);
    return source;
  }

  async getSource(context: MediaContext, path: SandboxPath, callerSignal: AbortSignal): Promise<Source> {
    await assertSourceExists(context, path);
    const source =
      this.sourcesByPath.get(path) ??
      (await this.probes.run(
        path,
        async ({ signal }) => describeSource(context, path, await readHeader(context, path, signal), signal),
        { signal: callerSignal },
      ));
    this.sourcesByPath.set(path, source);
    return source;
  }
}
