export interface FfmpegRunOptions {
  signal?: AbortSignal;
  /** Receives the timestamp of the output written so far. ffprobe never calls it. */
  onProgress?: (outputTimeMs: number) => void;
}

export interface FfmpegResult {
  exitCode: number;
  /** What the command-line program prints to standard error. */
  log: string;
}

export interface FfprobeResult extends FfmpegResult {
  /** What the command-line program prints to standard output. */
  output: string;
}

/**
 * Executes FFmpeg without a shell. A failed or aborted run resolves with a non-zero `exitCode` once it has
 * stopped; the promise rejects only when the program cannot start.
 */
export interface FfmpegRunner {
  runFfmpeg(commandArguments: readonly string[], options?: FfmpegRunOptions): Promise<FfmpegResult>;
  runFfprobe(commandArguments: readonly string[], options?: FfmpegRunOptions): Promise<FfprobeResult>;
}
