// The messages between the dev server and its browser clients. Both sides import this module.
import { z } from 'zod';

import type { FfprobeResult } from '@/services/ffmpegRunner';

export interface ServerInfo {
  hasFfmpeg: boolean;
  /** Absolute, with forward slashes on every platform. */
  sandboxDirectory: string;
  photoLibraryDirectory: string;
}

/** Stops the run, which then reports its result. Closing the socket also stops it. */
export const CANCEL_MESSAGE = 'cancel';

/** The first message on a run's WebSocket. */
export const runRequestSchema = z.object({
  program: z.enum(['ffmpeg', 'ffprobe']),
  commandArguments: z.array(z.string()).readonly(),
});

export type RunRequest = z.infer<typeof runRequestSchema>;

export type RunEvent =
  | { type: 'progress'; outputTimeMs: number }
  | { type: 'result'; result: FfprobeResult }
  | { type: 'error'; message: string };
