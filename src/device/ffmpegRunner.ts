import { without } from 'es-toolkit';

import type { FfmpegRunner, FfmpegRunOptions } from '@/services/ffmpegRunner';

import { ffmpegRunnerModule, type SessionResult } from '../../modules/ffmpeg-runner';

/** FFmpeg's own exit code after an interrupt. */
const CANCELLED_EXIT_CODE = 255;

let activeRunCount = 0;

function createFfmpegSession(commandArguments: readonly string[]): Promise<number> {
  // With `-nostats`, FFmpegKit emits a progress event for every packet instead of every 500 ms.
  return ffmpegRunnerModule.createFfmpegSession(without(commandArguments, '-nostats'));
}

async function executeSession(
  sessionId: number,
  { signal, onProgress }: FfmpegRunOptions,
): Promise<SessionResult> {
  if (signal?.aborted) return { exitCode: CANCELLED_EXIT_CODE, output: '', log: '' };

  const cancelSession = (): void => ffmpegRunnerModule.cancelSession(sessionId);
  signal?.addEventListener('abort', cancelSession);
  const subscription = ffmpegRunnerModule.addListener('onFfmpegProgress', (progress) => {
    if (progress.sessionId !== sessionId) return;
    // FFmpegKit discards a cancellation that precedes the start of the session's thread, so it is repeated.
    if (signal?.aborted) cancelSession();
    else onProgress?.(Math.max(0, progress.outputTimeMs));
  });

  try {
    const result = await ffmpegRunnerModule.executeSession(sessionId);
    return signal?.aborted ? { ...result, exitCode: CANCELLED_EXIT_CODE } : result;
  } finally {
    subscription.remove();
    signal?.removeEventListener('abort', cancelSession);
  }
}

async function runSession(
  createSession: () => Promise<number>,
  options: FfmpegRunOptions = {},
): Promise<SessionResult> {
  let result: SessionResult;
  activeRunCount += 1;
  try {
    result = await executeSession(await createSession(), options);
  } finally {
    activeRunCount -= 1;
  }
  // FFmpegKit retains the log of every session and can only free all sessions at once.
  if (activeRunCount === 0) ffmpegRunnerModule.clearSessions();
  return result;
}

export const deviceFfmpegRunner: FfmpegRunner = {
  runFfmpeg: (commandArguments, options) => runSession(() => createFfmpegSession(commandArguments), options),
  runFfprobe: (commandArguments, options) =>
    runSession(() => ffmpegRunnerModule.createFfprobeSession(commandArguments), options),
};
