import { orderBy } from 'es-toolkit';

import {
  CODECS,
  DEFAULT_EXPORT_SETTINGS,
  FRAME_RATES,
  OUTPUT_SIZES,
  RESOLUTIONS,
  type VideoSettings,
} from '@/domain/exportSettings';

export interface EncoderTrial {
  settings: VideoSettings;
  /** `null` when the trial itself failed, for example on a full disk. */
  isSupported: boolean | null;
}

export const VIDEO_FIELDS = ['resolution', 'fps', 'codec'] as const;

const ALL_SETTINGS: readonly VideoSettings[] = orderBy(
  CODECS.flatMap((codec) =>
    RESOLUTIONS.flatMap((resolution) => FRAME_RATES.map((fps) => ({ resolution, fps, codec }))),
  ),
  [getFrameHeight, 'fps'],
  ['desc', 'desc'],
);
const HIGHEST_SETTINGS = ALL_SETTINGS.filter(({ resolution, fps }) => resolution === '4K' && fps === 60);
const BASELINE_SETTINGS: readonly VideoSettings[] = [
  DEFAULT_EXPORT_SETTINGS,
  { ...DEFAULT_EXPORT_SETTINGS, resolution: '720p' },
];

/** A failure is never inferred from other settings, because an encoder can refuse one frame size alone. */
export function isKnownUnsupported(settings: VideoSettings, trials: readonly EncoderTrial[]): boolean {
  return findTrial(settings, trials)?.isSupported === false;
}

/**
 * Returns the next settings to try, always as the same object: the selection, then each codec's highest
 * settings, whose success covers the whole codec, then whatever is one tap away and still unknown.
 */
export function findNextTrialSettings(
  selection: VideoSettings,
  trials: readonly EncoderTrial[],
): VideoSettings | undefined {
  return [
    ...ALL_SETTINGS.filter((settings) => countDifferences(settings, selection) === 0),
    ...HIGHEST_SETTINGS,
    ...ALL_SETTINGS.filter((settings) => countDifferences(settings, selection) === 1),
  ].find((settings) => !findTrial(settings, trials) && !isCoveredBySuccess(settings, trials));
}

/** Returns the supported settings closest to `selection`, or else baseline settings that have not failed. */
export function findFallbackSettings(
  selection: VideoSettings,
  trials: readonly EncoderTrial[],
): VideoSettings | undefined {
  const supportedSettings = orderBy(
    ALL_SETTINGS.filter((settings) => isCoveredBySuccess(settings, trials)),
    [(settings) => countDifferences(settings, selection), getFrameHeight, 'fps'],
    ['asc', 'desc', 'desc'],
  );
  return [...supportedSettings, ...BASELINE_SETTINGS].find(
    (settings) => !isKnownUnsupported(settings, trials),
  );
}

export function getDifferingFields(first: VideoSettings, second: VideoSettings): (keyof VideoSettings)[] {
  return VIDEO_FIELDS.filter((field) => first[field] !== second[field]);
}

/** A successful trial covers the smaller frames and lower frame rates of its codec. */
function isCoveredBySuccess(settings: VideoSettings, trials: readonly EncoderTrial[]): boolean {
  return trials.some(
    (trial) =>
      trial.isSupported &&
      trial.settings.codec === settings.codec &&
      trial.settings.fps >= settings.fps &&
      getFrameHeight(trial.settings) >= getFrameHeight(settings),
  );
}

function findTrial(settings: VideoSettings, trials: readonly EncoderTrial[]): EncoderTrial | undefined {
  return trials.findLast((trial) => countDifferences(trial.settings, settings) === 0);
}

function countDifferences(first: VideoSettings, second: VideoSettings): number {
  return getDifferingFields(first, second).length;
}

function getFrameHeight({ resolution }: VideoSettings): number {
  return OUTPUT_SIZES[resolution].height;
}
