import { once } from 'es-toolkit';
import { z } from 'zod';

import { MediaError } from '@/services/mediaProcessor';

import { buildDecodeProbeArguments } from '../arguments/probeArguments';
import { buildTrialFrameArguments, type Encoding } from '../arguments/videoArguments';
import { isProcessingFailure } from '../execution/failures';
import type { MediaContext } from '../execution/mediaContext';
import { SharedTasks } from '../execution/SharedTasks';
import { runInWorkDirectory } from '../execution/workDirectory';
import { encodeVideo } from './videoEncoding';

const STORAGE_KEY = 'takemix:v1:encoderSupport';
const TRIAL_FRAME_COUNT = 4;
/** A screen waits for the result, so a trial starts before queued segments. */
const TRIAL_PRIORITY = 1;

const storedKeysSchema = z.array(z.string());

function getEncodingKey({ encoder, resolution, fps }: Encoding): string {
  return `${encoder.name}:${resolution}:${fps}`;
}

/** Encodes a few generated frames and decodes them again. */
function runTrial(context: MediaContext, encoding: Encoding, signal: AbortSignal): Promise<void> {
  return runInWorkDirectory(context, async (workDirectory) => {
    const frameArguments = buildTrialFrameArguments(encoding);
    const request = { frameArguments, frameCount: TRIAL_FRAME_COUNT, encoding, workDirectory };
    const { path } = await encodeVideo(context, request, { signal, priority: TRIAL_PRIORITY });

    const probeArguments = buildDecodeProbeArguments(context.fileStorage.getAbsolutePath(path));
    const { streams } = await context.runFfprobe(probeArguments, signal);
    const decodedFrameCount = streams[0]?.nb_read_frames ?? 0;
    if (decodedFrameCount !== TRIAL_FRAME_COUNT) {
      throw new MediaError(
        'failed',
        `decodedFrameCount must be ${TRIAL_FRAME_COUNT}, received ${decodedFrameCount}`,
      );
    }
  });
}

/** Remembers trial results. Only successes outlive the process, because a failure can be temporary. */
export class EncoderTrials {
  private readonly context: MediaContext;
  private readonly resultsByKey = new Map<string, boolean>();
  private readonly trials = new SharedTasks<boolean>();
  private readonly loadSuccessesOnce = once(() => this.loadSuccesses());

  constructor(context: MediaContext) {
    this.context = context;
  }

  async isSupported(encoding: Encoding, signal: AbortSignal): Promise<boolean> {
    await this.loadSuccessesOnce();
    const key = getEncodingKey(encoding);
    return (
      this.resultsByKey.get(key) ??
      this.trials.run(key, (options) => this.recordTrial(encoding, options.signal), { signal })
    );
  }

  private async recordTrial(encoding: Encoding, signal: AbortSignal): Promise<boolean> {
    const key = getEncodingKey(encoding);
    try {
      await runTrial(this.context, encoding, signal);
    } catch (error) {
      if (!isProcessingFailure(error, signal)) throw error;
      this.context.logError(`The trial encode of ${key} failed`, error);
      this.resultsByKey.set(key, false);
      return false;
    }
    this.resultsByKey.set(key, true);
    await this.saveSuccesses();
    return true;
  }

  private async loadSuccesses(): Promise<void> {
    try {
      const json = await this.context.keyValueStorage.getItem(STORAGE_KEY);
      for (const key of storedKeysSchema.parse(JSON.parse(json ?? '[]'))) this.resultsByKey.set(key, true);
    } catch (error) {
      this.context.logError(`Failed to read ${STORAGE_KEY}`, error);
    }
  }

  private async saveSuccesses(): Promise<void> {
    const supportedKeys = [...this.resultsByKey].filter(([, isSupported]) => isSupported).map(([key]) => key);
    try {
      await this.context.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(supportedKeys));
    } catch (error) {
      this.context.logError(`Failed to write ${STORAGE_KEY}`, error);
    }
  }
}
