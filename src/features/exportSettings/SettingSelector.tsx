import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Hint } from '@/components/Hint';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { VideoSettings } from '@/domain/exportSettings';

import { isKnownUnsupported, type EncoderTrial } from './encoderSupport';
import { describeUnsupportedSettings, formatOptions } from './optionLabels';

interface SettingSelectorProps<Field extends keyof VideoSettings> {
  title: string;
  /** The reason for a disabled option replaces this line, so that a late trial result moves no control. */
  description: string;
  field: Field;
  values: readonly VideoSettings[Field][];
  selection: VideoSettings;
  trials: readonly EncoderTrial[];
  onChange: (changes: Partial<VideoSettings>) => void;
}

export function SettingSelector<Field extends keyof VideoSettings>({
  title,
  description,
  field,
  values,
  selection,
  trials,
  onChange,
}: SettingSelectorProps<Field>): ReactElement {
  const options = values.map((value) => {
    const settings = { ...selection, [field]: value };
    const isDisabled = isKnownUnsupported(settings, trials);
    return { value, settings, isDisabled, label: formatOptions(settings, [field]) };
  });
  const disabledOptions = options.filter(({ isDisabled }) => isDisabled);

  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        options={options}
        value={selection[field]}
        onChange={(value) => onChange({ [field]: value })}
      />
      {disabledOptions.length === 0 && <AppText variant="caption">{description}</AppText>}
      {disabledOptions.map(({ label, settings }) => (
        <Hint key={label} message={describeUnsupportedSettings(settings, trials)} />
      ))}
    </Section>
  );
}
