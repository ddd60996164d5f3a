import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import type { FfmpegResult, FfmpegRunner, FfmpegRunOptions } from '@/services/ffmpegRunner';

/** The exit code of a cancelled run in the phone library. */
const ABORTED_EXIT_CODE = 255;
const OUTPUT_TIME_PATTERN = /^out_time_us=(\d+)$/;

async function runProgram<Output>(
  program: string,
  commandArguments: readonly string[],
  { signal, workingDirectory }: { signal?: AbortSignal; workingDirectory?: string },
  readOutput: (stdout: Readable) => Promise<Output>,
): Promise<FfmpegResult & { output: Output }> {
  const child = spawn(program, commandArguments, {
    cwd: workingDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = (): boolean => child.kill('SIGKILL');
  signal?.addEventListener('abort', killChild);
  if (signal?.aborted) killChild();
  try {
    const [output, log] = await Promise.all([
      readOutput(child.stdout),
      text(child.stderr),
      once(child, 'close'),
    ]);
    return { exitCode: child.exitCode ?? ABORTED_EXIT_CODE, log, output };
  } finally {
    signal?.removeEventListener('abort', killChild);
  }
}

async function forwardProgress(stdout: Readable, onProgress: FfmpegRunOptions['onProgress']): Promise<void> {
  for await (const line of createInterface({ input: stdout })) {
    const match = OUTPUT_TIME_PATTERN.exec(line);
    if (match) onProgress?.(Number(match[1]) / 1000);
  }
}

/** Runs the `ffmpeg` and `ffprobe` programs found on `PATH`. */
export function createNodeFfmpegRunner(workingDirectory?: string): FfmpegRunner {
  return {
    async runFfmpeg(commandArguments, { signal, onProgress } = {}) {
      const { exitCode, log } = await runProgram(
        'ffmpeg',
        ['-progress', 'pipe:1', ...commandArguments],
        { signal, workingDirectory },
        (stdout) => forwardProgress(stdout, onProgress),
      );
      return { exitCode, log };
    },
    runFfprobe: (commandArguments, { signal } = {}) =>
      runProgram('ffprobe', commandArguments, { signal, workingDirectory }, text),
  };
}
