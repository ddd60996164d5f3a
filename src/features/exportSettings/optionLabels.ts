import { CODEC_LABELS, DEFAULT_EXPORT_SETTINGS, type VideoSettings } from '@/domain/exportSettings';

import { getDifferingFields, VIDEO_FIELDS, type EncoderTrial } from './encoderSupport';

/** Returns the labels of `fields`, such as "4K 60 fps". */
export function formatOptions(
  { resolution, fps, codec }: VideoSettings,
  fields: readonly (keyof VideoSettings)[],
): string {
  const labels = { resolution, fps: `${fps} fps`, codec: CODEC_LABELS[codec] };
  return fields.map((field) => labels[field]).join(' ');
}

/** Names only the options that differ from the defaults, unless those have worked with other options. */
export function describeUnsupportedSettings(
  settings: VideoSettings,
  trials: readonly EncoderTrial[],
): string {
  const changedFields = getDifferingFields(settings, DEFAULT_EXPORT_SETTINGS);
  const hasWorkingVariant = trials.some(
    (trial) => trial.isSupported && changedFields.every((field) => trial.settings[field] === settings[field]),
  );
  const fields = changedFields.length === 0 || hasWorkingVariant ? VIDEO_FIELDS : changedFields;
  return `This phone can’t encode ${formatOptions(settings, fields)} video.`;
}
