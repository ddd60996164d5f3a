import PQueue from 'p-queue';

import type { ExportSettings } from '@/domain/exportSettings';
import type { Clip } from '@/domain/model';
import type { SandboxPath } from '@/domain/sandboxPaths';
import { getRangeDurationMs, getTotalDurationMs } from '@/domain/trims';

import type { Encoding } from '../arguments/videoArguments';
import { runInQueue, runTaskGroup } from '../execution/cancellation';
import type { RunOptions } from '../execution/mediaContext';
import { assembleVideo } from './assembly';
import { getAudioSegment } from './audioSegments';
import type { RenderContext } from './renderContext';
import { createRenderProgress } from './renderProgress';
import type { Segment } from './SegmentCache';
import { findClipsWithoutVideoSegment, getVideoSegment } from './videoSegments';

type ClipSegments = [video: Segment, audio: Segment];

/** The next clip waits at the encoder, which is therefore busy while the previous clip is verified. */
const PREPARATION_CONCURRENCY = 2;

function getClipSegments(
  context: RenderContext,
  clip: Clip,
  settings: ExportSettings & Encoding,
  options: RunOptions,
): Promise<ClipSegments> {
  return runTaskGroup(options.signal, (startTask) =>
    Promise.all([
      startTask((signal) => getVideoSegment(context, clip, settings, { ...options, signal })),
      startTask((signal) => getAudioSegment(context, clip, settings, signal)),
    ]),
  );
}

export async function prepareClipSegments(
  context: RenderContext,
  clips: readonly Clip[],
  settings: ExportSettings,
  callerSignal: AbortSignal,
): Promise<void> {
  const queue = new PQueue({ concurrency: PREPARATION_CONCURRENCY });
  await context.encoderSelector.runWithFallback(settings, callerSignal, (encoding) => {
    const prepareClip = (clip: Clip, signal: AbortSignal): Promise<ClipSegments> =>
      runInQueue(
        queue,
        () => getClipSegments(context, clip, { ...settings, ...encoding }, { signal }),
        signal,
      );

    return runTaskGroup(callerSignal, (startTask) =>
      Promise.all(clips.map((clip) => startTask((signal) => prepareClip(clip, signal)))),
    );
  });
}

export function renderVideo(
  context: RenderContext,
  clips: readonly Clip[],
  settings: ExportSettings,
  reportFraction: (fraction: number) => void,
  callerSignal: AbortSignal,
): Promise<SandboxPath> {
  return context.encoderSelector.runWithFallback(settings, callerSignal, async (encoding) => {
    const uncachedClips = await findClipsWithoutVideoSegment(context, clips, encoding);
    const progress = createRenderProgress(getTotalDurationMs(clips), reportFraction);

    async function prepareClip(clip: Clip, signal: AbortSignal): Promise<ClipSegments> {
      const onProgress = uncachedClips.includes(clip)
        ? progress.addEncode(getRangeDurationMs(clip))
        : undefined;
      const segments = await getClipSegments(
        context,
        clip,
        { ...settings, ...encoding },
        { signal, onProgress },
      );
      onProgress?.(getRangeDurationMs(clip));
      return segments;
    }

    const segmentsByClip = await runTaskGroup(callerSignal, (startTask) =>
      Promise.all(clips.map((clip) => startTask((signal) => prepareClip(clip, signal)))),
    );
    const outputPath = await assembleVideo(context, {
      videoSegments: segmentsByClip.map(([video]) => video),
      audioSegments: segmentsByClip.map(([, audio]) => audio),
      encoding,
      progress,
      signal: callerSignal,
    });
    reportFraction(1);
    return outputPath;
  });
}
