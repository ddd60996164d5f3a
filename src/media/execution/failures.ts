import { FULL_DISK_THRESHOLD_BYTES } from '@/domain/storageEstimates';
import type { FfmpegResult } from '@/services/ffmpegRunner';
import type { FileStorage } from '@/services/fileStorage';
import { MediaError } from '@/services/mediaProcessor';

import { assertNotAborted } from './cancellation';

const MAX_ATTEMPT_COUNT = 3;
const MAX_LOG_LENGTH = 2000;
const NO_SPACE_PATTERN = /No space left on device|quota exceeded/i;

/** A cached or temporary file is gone or damaged. Like every storage error, it causes a retry. */
export class CacheError extends Error {
  override readonly name = 'CacheError';
}

/** Returns whether FFmpeg or a verification failed, for a reason other than storage or cancellation. */
export function isProcessingFailure(error: unknown, signal: AbortSignal): error is MediaError {
  return !signal.aborted && error instanceof MediaError && error.code === 'failed';
}

export function assertSuccess(program: string, { exitCode, log }: FfmpegResult): void {
  const message = `${program} exited with code ${exitCode}: ${log.slice(-MAX_LOG_LENGTH)}`;
  // FFmpeg can exit with code 0 after failing to write the end of a file.
  if (NO_SPACE_PATTERN.test(log)) throw new MediaError('no-space', message);
  if (exitCode === 0) return;
  throw log.includes('No such file or directory')
    ? new CacheError(message)
    : new MediaError('failed', message);
}

/** Free space is checked too, because the phone library loses the log of FFmpeg's muxer thread. */
export async function throwIfDiskIsFull(fileStorage: FileStorage, cause: unknown): Promise<void> {
  const freeBytes = await fileStorage.getFreeBytes();
  if (freeBytes < FULL_DISK_THRESHOLD_BYTES || NO_SPACE_PATTERN.test(String(cause))) {
    throw new MediaError('no-space', `a write failed with freeBytes ${freeBytes}`, { cause });
  }
}

/** Repeats `operation` after a storage error, such as a cache purge. Rejects only with a `MediaError`. */
export async function retryOnStorageError<Result>(
  fileStorage: FileStorage,
  signal: AbortSignal,
  operation: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    assertNotAborted(signal);
    try {
      return await operation();
    } catch (error) {
      if (error instanceof MediaError) throw error;
      await throwIfDiskIsFull(fileStorage, error);
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        throw new MediaError('failed', `${attemptCount} attempts failed: ${String(error)}`, { cause: error });
      }
    }
  }
}
