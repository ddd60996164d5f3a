import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTintColor } from '@/theme/colors';

import { AppText } from './AppText';
import { mergeClassNames } from './mergeClassNames';
import { STYLES_BY_TONE, type Tone } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  /** Whether screen readers speak the notice when it appears. By default, only a `warning` or `danger`. */
  isAnnounced?: boolean;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** An inline banner. Its action moves below the text when both do not fit side by side. */
export function Notice({
  title,
  message,
  tone = 'info',
  isAnnounced,
  icon,
  action,
  className,
}: NoticeProps): ReactElement {
  const { color, icon: toneIcon } = STYLES_BY_TONE[tone];
  const Icon = icon ?? toneIcon;
  const shouldAnnounce = isAnnounced ?? (tone === 'warning' || tone === 'danger');
  useAnnouncement(shouldAnnounce ? compact([title, message]).join('. ') : undefined);

  return (
    <View
      className={mergeClassNames('flex-row items-start rounded-control px-3.5', className)}
      style={{ backgroundColor: getTintColor(color) }}
    >
      <View className="h-touch justify-center pr-2.5">
        <Icon size={18} color={color} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2 py-[13px]">
        <View className="shrink grow basis-36 gap-0.5">
          <AppText variant="captionStrong">{title}</AppText>
          {message !== undefined && <AppText variant="caption">{message}</AppText>}
        </View>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="-my-[13px] min-h-touch min-w-touch justify-center"
          >
            <AppText variant="captionStrong" isCompact style={{ color }}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}
