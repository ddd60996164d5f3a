import { CODEC_LABELS, DEFAULT_EXPORT_SETTINGS, type VideoSettings } from '@/domain/exportSettings';

import { VIDEO_FIELDS, type EncoderTrial } from './encoderSupport';

export function getOptionLabel(
  { resolution, fps, codec }: VideoSettings,
  field: keyof VideoSettings,
): string {
  return { resolution, fps: `${fps} fps`, codec: CODEC_LABELS[codec] }[field];
}

/** Names only the options that differ from the defaults, unless those have worked with other options. */
export function describeUnsupportedSettings(
  settings: VideoSettings,
  trials: readonly EncoderTrial[],
): string {
  const changedFields = VIDEO_FIELDS.filter((field) => settings[field] !== DEFAULT_EXPORT_SETTINGS[field]);
  const hasWorkingVariant = trials.some(
    (trial) => trial.isSupported && changedFields.every((field) => trial.settings[field] === settings[field]),
  );
  const fields = changedFields.length === 0 || hasWorkingVariant ? VIDEO_FIELDS : changedFields;
  return `This phone can’t encode ${fields.map((field) => getOptionLabel(settings, field)).join(' ')} video.`;
}
