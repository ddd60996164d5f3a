import { getAutoTrimRange } from '@/domain/silence';
import type { MediaProcessor } from '@/services/mediaProcessor';

import { measureSourceLevels } from './audioMeasurement';
import { retryOnStorageError } from './execution/failures';
import { createMediaContexts, type MediaDependencies } from './execution/mediaContext';
import { EncoderSelector } from './rendering/EncoderSelector';
import type { RenderContext } from './rendering/renderContext';
import { ignoreDecreases } from './rendering/renderProgress';
import { prepareClipSegments, renderVideo } from './rendering/renderVideo';
import { SegmentCache } from './rendering/SegmentCache';
import { findClipsWithoutVideoSegment } from './rendering/videoSegments';
import { SourceCatalog } from './source/SourceCatalog';
import { writeThumbnail } from './thumbnail';

/** Implements `MediaProcessor` on FFmpeg. See docs/media-pipeline.md. */
export function createFfmpegMediaProcessor(dependencies: MediaDependencies): MediaProcessor {
  const { importContext, exportContext } = createMediaContexts(dependencies);
  const sourceCatalog = new SourceCatalog();
  const encoderSelector = new EncoderSelector(exportContext);
  const segmentCache = new SegmentCache(exportContext);
  const renderContext: RenderContext = { ...exportContext, sourceCatalog, encoderSelector, segmentCache };

  function runOperation<Result>(
    callerSignal: AbortSignal | undefined,
    operation: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const signal = callerSignal ?? new AbortController().signal;
    return retryOnStorageError(dependencies.fileStorage, signal, () => operation(signal));
  }

  return {
    probe: (path, callerSignal) =>
      runOperation(callerSignal, async (signal) => {
        const { durationMs, video, audio } = await sourceCatalog.verifySource(importContext, path, signal);
        return { durationMs, ...video.displaySize, hasAudio: audio !== null };
      }),

    detectSilence: (path, callerSignal) =>
      runOperation(callerSignal, async (signal) => {
        const source = await sourceCatalog.getSource(importContext, path, signal);
        const levelsDb = await measureSourceLevels(importContext, source, signal);
        const { startMs, endMs } = getAutoTrimRange(levelsDb, source.durationMs);
        return { levelsDb, autoStartMs: startMs, autoEndMs: endMs };
      }),

    thumbnail: (path, timeMs, callerSignal) =>
      runOperation(callerSignal, async (signal) => {
        const source = await sourceCatalog.getSource(importContext, path, signal);
        return writeThumbnail(importContext, source, timeMs, signal);
      }),

    render(clips, settings, onProgress, callerSignal) {
      const reportFraction = ignoreDecreases(onProgress);
      return runOperation(callerSignal, (signal) =>
        renderVideo(renderContext, clips, settings, reportFraction, signal),
      );
    },

    prepareSegments: (clips, settings, callerSignal) =>
      runOperation(callerSignal, (signal) => prepareClipSegments(renderContext, clips, settings, signal)),

    findUncachedClips: (clips, settings) =>
      runOperation(undefined, async (signal) => {
        const encoding = await encoderSelector.findEncoding(settings, signal);
        return encoding ? findClipsWithoutVideoSegment(renderContext, clips, encoding) : [...clips];
      }),

    getEncoderSupport: (settings) =>
      runOperation(
        undefined,
        async (signal) => (await encoderSelector.findEncoding(settings, signal)) !== null,
      ),
  };
}
