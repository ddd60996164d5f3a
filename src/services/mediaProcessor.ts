import type { ExportSettings, VideoSettings } from '@/domain/exportSettings';
import type { Clip, Take } from '@/domain/model';
import type { SandboxPath } from '@/domain/sandboxPaths';

/** `width` and `height` are display dimensions: rotation and pixel aspect ratio are applied. */
export type MediaInfo = Pick<Take, 'durationMs' | 'width' | 'height' | 'hasAudio'>;

export interface SilenceAnalysis extends Pick<Take, 'autoStartMs' | 'autoEndMs'> {
  /** Finite RMS level in dBFS of each 20 ms window from time 0. Empty when the source has no audio. */
  levelsDb: number[];
}

export type MediaErrorCode =
  | 'no-space'
  | 'encoder-unsupported'
  | 'failed'
  | 'source-missing'
  | 'empty'
  | 'truncated'
  | 'no-video'
  | 'unreadable';

export class MediaError extends Error {
  override readonly name = 'MediaError';
  readonly code: MediaErrorCode;

  constructor(code: MediaErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/**
 * Methods may be called concurrently; the processor bounds its own concurrency. A failure rejects with a
 * `MediaError` and leaves no incomplete file. An aborted call also rejects, so callers check `signal.aborted`.
 * Returned files are in `TEMPORARY_DIRECTORY` and belong to the caller.
 */
export interface MediaProcessor {
  probe(source: SandboxPath, signal?: AbortSignal): Promise<MediaInfo>;
  detectSilence(source: SandboxPath, signal?: AbortSignal): Promise<SilenceAnalysis>;
  /** Writes the 9:16 crop of the frame at `timeMs` as a JPEG file. */
  thumbnail(source: SandboxPath, timeMs: number, signal?: AbortSignal): Promise<SandboxPath>;
  /** Writes and verifies one MP4 file. `onProgress` receives non-decreasing fractions from 0 to 1. */
  render(
    combination: readonly Clip[],
    settings: ExportSettings,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<SandboxPath>;
  /** Encodes the uncached segments of `clips` in order, so that a later `render` only assembles. */
  prepareSegments(clips: readonly Clip[], settings: ExportSettings, signal?: AbortSignal): Promise<void>;
  /** Returns the elements of `clips` whose video segment is not cached. */
  findUncachedClips(clips: readonly Clip[], settings: VideoSettings): Promise<Clip[]>;
  /** Returns whether this device can encode `settings`. The first call for a value runs a trial encode. */
  getEncoderSupport(settings: VideoSettings): Promise<boolean>;
}
