import { without } from 'es-toolkit';

import type { VideoSettings } from '@/domain/exportSettings';
import { MediaError } from '@/services/mediaProcessor';

import type { Encoding } from '../arguments/videoArguments';
import type { VideoEncoder } from '../encoders';
import { isProcessingFailure } from '../execution/failures';
import type { MediaContext } from '../execution/mediaContext';
import { EncoderTrials } from './EncoderTrials';

/** Chooses among the platform's encoders, by preference, trial result and failures since launch. */
export class EncoderSelector {
  private readonly logError: MediaContext['logError'];
  private readonly trials: EncoderTrials;
  private encodersByPreference: readonly VideoEncoder[];

  constructor(context: MediaContext) {
    this.logError = context.logError;
    this.trials = new EncoderTrials(context);
    this.encodersByPreference = context.encoders.videoEncoders;
  }

  /** Returns the encoding that a render tries first, or null when no encoder supports `settings`. */
  async findEncoding(settings: VideoSettings, signal: AbortSignal): Promise<Encoding | null> {
    for (const encoding of this.listCandidates(settings)) {
      if (await this.trials.isSupported(encoding, signal)) return encoding;
    }
    return null;
  }

  /**
   * Runs `task` with each supported encoder until it succeeds. A failed encoder becomes the last choice, so
   * a damaged source, which fails all of them in turn, leaves their order unchanged.
   */
  async runWithFallback<Result>(
    settings: VideoSettings,
    signal: AbortSignal,
    task: (encoding: Encoding) => Promise<Result>,
  ): Promise<Result> {
    const { codec, resolution, fps } = settings;
    let failure = new MediaError(
      'encoder-unsupported',
      `no encoder supports ${codec} at ${resolution} and ${fps} fps`,
    );
    for (const encoding of this.listCandidates(settings)) {
      if (!(await this.trials.isSupported(encoding, signal))) continue;
      try {
        return await task(encoding);
      } catch (error) {
        if (!isProcessingFailure(error, signal)) throw error;
        const { encoder } = encoding;
        this.logError(`Failed to render with encoder ${encoder.name}`, error);
        this.encodersByPreference = [...without(this.encodersByPreference, encoder), encoder];
        failure = error;
      }
    }
    throw failure;
  }

  private listCandidates({ codec, resolution, fps }: VideoSettings): Encoding[] {
    return this.encodersByPreference
      .filter((encoder) => encoder.codec === codec && encoder.resolutions.includes(resolution))
      .map((encoder) => ({ codec, resolution, fps, encoder }));
  }
}
