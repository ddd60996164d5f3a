import type { Clip } from '@/domain/model';
import type { SandboxPath } from '@/domain/sandboxPaths';

import { getFrameCount } from '../arguments/timing';
import {
  buildHardwareDecoderArguments,
  buildSourceFrameArguments,
  type Encoding,
} from '../arguments/videoArguments';
import { writeColorTable } from '../colorTable';
import { isProcessingFailure } from '../execution/failures';
import type { RunOptions } from '../execution/mediaContext';
import type { RenderContext } from './renderContext';
import { getSegmentPath, type CreateSegment, type Segment } from './SegmentCache';
import { encodeVideo } from './videoEncoding';

function getVideoSegmentPath(clip: Clip, { resolution, fps, encoder }: Encoding): SandboxPath {
  return getSegmentPath(clip, `${resolution}_${fps}_${encoder.name}.mp4`);
}

/** Encodes with the platform's hardware decoder, if any, and again with software decoding if that fails. */
const encodeWithDecoderFallback: typeof encodeVideo = async (context, request, options) => {
  const { hardwareDecoder } = context.encoders;
  if (hardwareDecoder) {
    const frameArguments = [...buildHardwareDecoderArguments(hardwareDecoder), ...request.frameArguments];
    try {
      return await encodeVideo(context, { ...request, frameArguments }, options);
    } catch (error) {
      if (!isProcessingFailure(error, options.signal)) throw error;
      context.logError(`Failed to encode a segment with hardwareDecoder ${hardwareDecoder}`, error);
    }
  }
  return encodeVideo(context, request, options);
};

export function getVideoSegment(
  context: RenderContext,
  clip: Clip,
  encoding: Encoding,
  callerOptions: RunOptions,
): Promise<Segment> {
  const createSegment: CreateSegment = async (workDirectory, options) => {
    const source = await context.sourceCatalog.getSource(context, clip.fileUri, options.signal);
    const colorTablePath = await writeColorTable(context.fileStorage, source, workDirectory);
    const frameArguments = buildSourceFrameArguments(
      { source, startMs: clip.startMs, colorTablePath },
      encoding,
    );
    const frameCount = getFrameCount(clip, encoding.fps);
    return encodeWithDecoderFallback(
      context,
      { frameArguments, frameCount, encoding, workDirectory },
      options,
    );
  };
  return context.segmentCache.getSegment(getVideoSegmentPath(clip, encoding), createSegment, callerOptions);
}

export async function findClipsWithoutVideoSegment(
  { segmentCache }: RenderContext,
  clips: readonly Clip[],
  encoding: Encoding,
): Promise<Clip[]> {
  const isCachedByIndex = await Promise.all(
    clips.map((clip) => segmentCache.hasSegment(getVideoSegmentPath(clip, encoding))),
  );
  return clips.filter((_, index) => !isCachedByIndex[index]);
}
