import PQueue from 'p-queue';

import type { Generators } from '@/domain/model';
import type { FfmpegRunner, FfmpegRunOptions } from '@/services/ffmpegRunner';
import type { Services } from '@/services/services';

import type { PlatformEncoders } from '../encoders';
import { parseProbeOutput, type ProbeOutput } from '../probeOutput';
import { assertNotAborted, runInQueue } from './cancellation';
import { assertSuccess } from './failures';
import { createLifecycleMonitor, runInForeground } from './lifecycleMonitor';
import { addStallTimeout } from './stallTimeout';

export interface MediaDependencies extends Pick<
  Services,
  'appLifecycle' | 'fileStorage' | 'keyValueStorage' | 'logError'
> {
  ffmpegRunner: FfmpegRunner;
  createId: Generators['createId'];
  encoders: PlatformEncoders;
}

export interface RunOptions extends FfmpegRunOptions {
  signal: AbortSignal;
}

export interface EncoderRunOptions extends RunOptions {
  /** A waiting run with a greater value starts first. The default is 0. */
  priority?: number;
}

/** The services and the queued FFmpeg commands of one kind of work. A command rejects when its run fails. */
export interface MediaContext extends Omit<MediaDependencies, 'appLifecycle' | 'ffmpegRunner'> {
  runFfmpeg(commandArguments: readonly string[], options: RunOptions): Promise<void>;
  /** Like `runFfmpeg`, for a command that opens a video encoder. Only one runs at a time. */
  runEncoder(commandArguments: readonly string[], options: EncoderRunOptions): Promise<void>;
  runFfprobe(
    commandArguments: readonly string[],
    signal: AbortSignal,
  ): Promise<ProbeOutput & { log: string }>;
}

// On a phone, all runs share the app's process and its memory limit.
const IMPORT_CONCURRENCY = 3;
const EXPORT_CONCURRENCY = 4;

/** The log level is global in the phone library, so every run sets the same one. */
const LOG_ARGUMENTS = ['-hide_banner', '-loglevel', 'error'];
const FFMPEG_ARGUMENTS = [...LOG_ARGUMENTS, '-nostdin', '-nostats', '-y'];

/** Imports have their own queue, so that they never wait for a batch. */
export function createMediaContexts({
  appLifecycle,
  ffmpegRunner,
  ...services
}: MediaDependencies): Record<'importContext' | 'exportContext', MediaContext> {
  const lifecycle = createLifecycleMonitor(appLifecycle);
  const runner = addStallTimeout(ffmpegRunner, lifecycle);
  const encoderQueue = new PQueue({ concurrency: 1 });

  const executeFfmpeg: MediaContext['runFfmpeg'] = async (commandArguments, options) => {
    const result = await runner.runFfmpeg([...FFMPEG_ARGUMENTS, ...commandArguments], options);
    assertNotAborted(options.signal);
    assertSuccess('ffmpeg', result);
  };

  const executeEncoder: MediaContext['runEncoder'] = (commandArguments, options) =>
    appLifecycle.interruptsEncodingInBackground
      ? runInForeground(
          lifecycle,
          (signal) => executeFfmpeg(commandArguments, { ...options, signal }),
          options.signal,
        )
      : executeFfmpeg(commandArguments, options);

  const executeFfprobe: MediaContext['runFfprobe'] = async (commandArguments, signal) => {
    const result = await runner.runFfprobe([...LOG_ARGUMENTS, ...commandArguments], { signal });
    assertNotAborted(signal);
    assertSuccess('ffprobe', result);
    return { ...parseProbeOutput(result.output), log: result.log };
  };

  function createContext(concurrency: number): MediaContext {
    const queue = new PQueue({ concurrency });
    return {
      ...services,
      runFfmpeg: (commandArguments, options) =>
        runInQueue(queue, () => executeFfmpeg(commandArguments, options), options.signal),
      runEncoder: (commandArguments, options) =>
        runInQueue(
          encoderQueue,
          () => executeEncoder(commandArguments, options),
          options.signal,
          options.priority,
        ),
      runFfprobe: (commandArguments, signal) =>
        runInQueue(queue, () => executeFfprobe(commandArguments, signal), signal),
    };
  }

  return {
    importContext: createContext(IMPORT_CONCURRENCY),
    exportContext: createContext(EXPORT_CONCURRENCY),
  };
}
