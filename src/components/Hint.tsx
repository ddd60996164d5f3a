import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { mergeClassNames } from './mergeClassNames';
import { STYLES_BY_TONE, type Tone } from './tones';

interface HintProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

/** A caption with a leading icon: the reason for a disabled control, a field's error or a row's status. */
export function Hint({ message, tone = 'neutral', icon, className }: HintProps): ReactElement {
  const { color, icon: toneIcon } = STYLES_BY_TONE[tone];
  const Icon = icon ?? toneIcon;
  return (
    <View className={mergeClassNames('flex-row gap-1.5', className)}>
      <View className="pt-0.5">
        <Icon size={14} color={color} />
      </View>
      <AppText variant="caption" className="shrink" style={{ color }}>
        {message}
      </AppText>
    </View>
  );
}
