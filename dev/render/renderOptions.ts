import { Command, InvalidArgumentError, Option } from 'commander';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import {
  CODECS,
  DEFAULT_EXPORT_SETTINGS,
  FRAME_RATES,
  RESOLUTIONS,
  type ExportSettings,
  type FrameRate,
} from '@/domain/exportSettings';
import { MAX_BATCH_SIZE, MAX_PART_COUNT } from '@/domain/limits';
import { SAMPLING_MODES, type SamplingMode } from '@/domain/model';
import { partCodeSchema } from '@/domain/parts';

export interface TakeOption {
  partCode: string;
  sourcePath: string;
}

export interface RenderOptions extends ExportSettings {
  take: TakeOption[];
  outputDirectory: string;
  count: number;
  sampling: SamplingMode;
}

const DEFAULT_COUNT = 5;
const TAKE_PATTERN = /^([^=]*)=(.+)$/s;
const countSchema = z.coerce.number().int().min(1).max(MAX_BATCH_SIZE);

/** Returns the distinct part codes in order of first appearance. */
export function getPartCodes(takes: readonly TakeOption[]): string[] {
  return uniq(takes.map((take) => take.partCode));
}

function appendTake(value: string, previousTakes: TakeOption[] = []): TakeOption[] {
  const [, code, sourcePath] = TAKE_PATTERN.exec(value) ?? [];
  const partCode = partCodeSchema.safeParse(code).data;
  if (!partCode || !sourcePath) {
    throw new InvalidArgumentError('Expected CODE=path, where CODE is one or two letters from A to Z.');
  }
  const takes = [...previousTakes, { partCode, sourcePath }];
  if (getPartCodes(takes).length > MAX_PART_COUNT) {
    throw new InvalidArgumentError(`A project has at most ${MAX_PART_COUNT} parts.`);
  }
  return takes;
}

function parseCount(value: string): number {
  const count = countSchema.safeParse(value).data;
  if (!count) throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_BATCH_SIZE}.`);
  return count;
}

function parseFrameRate(value: string): FrameRate {
  const fps = FRAME_RATES.find((frameRate) => String(frameRate) === value);
  if (!fps) throw new InvalidArgumentError(`Allowed choices are ${FRAME_RATES.join(', ')}.`);
  return fps;
}

/** Returns the parser whose options are `RenderOptions`. */
export function createRenderCommand(): Command {
  const { resolution, fps, codec } = DEFAULT_EXPORT_SETTINGS;
  return new Command('npm run render --')
    .description('Imports takes, generates a batch and exports it, as a Pro user of the app would.')
    .requiredOption('--take <CODE=path>', 'a video file for the part CODE; repeatable', appendTake)
    .requiredOption('--output-directory <path>', 'receives the videos; created if missing')
    .option('--count <count>', 'batch size', parseCount, DEFAULT_COUNT)
    .addOption(
      new Option('--resolution <resolution>', 'output size').choices(RESOLUTIONS).default(resolution),
    )
    .option('--fps <fps>', `frame rate: ${FRAME_RATES.join(', ')}`, parseFrameRate, fps)
    .addOption(new Option('--codec <codec>', 'video codec').choices(CODECS).default(codec))
    .addOption(
      new Option('--sampling <mode>', 'how combinations are chosen')
        .choices(SAMPLING_MODES)
        .default('uniform'),
    )
    .option('--match-loudness', 'apply one gain per take toward -16 LUFS', false);
}
