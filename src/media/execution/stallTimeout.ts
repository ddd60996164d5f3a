import type { FfmpegRunner, FfmpegRunOptions } from '@/services/ffmpegRunner';
import { MediaError } from '@/services/mediaProcessor';

import type { LifecycleMonitor } from './lifecycleMonitor';

const FFMPEG_STALL_TIMEOUT_MS = 60_000;
/** ffprobe reports no progress, and reads a whole file of several gigabytes at import. */
const FFPROBE_TIMEOUT_MS = 180_000;
/** How long an aborted run may take to stop. */
const ABORT_TIMEOUT_MS = 2000;

function runWithStallTimeout<Result>(
  lifecycle: LifecycleMonitor,
  timeoutMs: number,
  run: (options: FfmpegRunOptions) => Promise<Result>,
  { signal, onProgress }: FfmpegRunOptions = {},
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const unsubscribe = lifecycle.subscribe(restartTimer);
    let timer: ReturnType<typeof setTimeout> | undefined;
    let latestOutputTimeMs = -Infinity;
    let isMonitoring = true;

    function getTimeoutMs(): number {
      return signal?.aborted ? ABORT_TIMEOUT_MS : timeoutMs;
    }

    function stopMonitoring(): void {
      isMonitoring = false;
      clearTimeout(timer);
      unsubscribe();
      signal?.removeEventListener('abort', restartTimer);
    }

    // A blocked encoder ignores the abort, so the rejection does not wait for the run to stop.
    function abandonRun(): void {
      stopMonitoring();
      controller.abort();
      reject(new MediaError('failed', `FFmpeg made no progress for ${getTimeoutMs()} ms`));
    }

    function restartTimer(): void {
      clearTimeout(timer);
      if (lifecycle.isInForeground()) timer = setTimeout(abandonRun, getTimeoutMs());
    }

    function handleProgress(outputTimeMs: number): void {
      if (!isMonitoring || outputTimeMs <= latestOutputTimeMs) return;
      latestOutputTimeMs = outputTimeMs;
      restartTimer();
      onProgress?.(outputTimeMs);
    }

    signal?.addEventListener('abort', restartTimer);
    restartTimer();
    const runSignal = signal ? AbortSignal.any([signal, controller.signal]) : controller.signal;
    run({ signal: runSignal, onProgress: handleProgress }).finally(stopMonitoring).then(resolve, reject);
  });
}

/**
 * Returns a runner that aborts and rejects a run whose output time stops advancing. The timeout does not run
 * in the background, where the process may be suspended, and restarts on return to the foreground.
 */
export function addStallTimeout(runner: FfmpegRunner, lifecycle: LifecycleMonitor): FfmpegRunner {
  return {
    runFfmpeg: (commandArguments, options) =>
      runWithStallTimeout(
        lifecycle,
        FFMPEG_STALL_TIMEOUT_MS,
        (monitoredOptions) => runner.runFfmpeg(commandArguments, monitoredOptions),
        options,
      ),
    runFfprobe: (commandArguments, options) =>
      runWithStallTimeout(
        lifecycle,
        FFPROBE_TIMEOUT_MS,
        (monitoredOptions) => runner.runFfprobe(commandArguments, monitoredOptions),
        options,
      ),
  };
}
