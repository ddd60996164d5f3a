import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors } from '@/theme/colors';
import { timings } from '@/theme/motion';

import { AppText } from './AppText';
import { mergeClassNames } from './mergeClassNames';
import { Touchable } from './Touchable';

/** The track width less its padding and the thumb width, in points. */
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: LucideIcon;
}

/** The whole row is the switch, so that it is one touch target and one screen reader element. */
export function SwitchRow({ label, value, onChange, description, icon: Icon }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, timings.change) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className="min-h-row flex-row items-center gap-3 py-2.5"
    >
      {Icon && <Icon size={20} color={colors.secondary} />}
      <View className="flex-1">
        <AppText className="font-inter-medium">{label}</AppText>
        {description !== undefined && <AppText variant="caption">{description}</AppText>}
      </View>
      <View
        className={mergeClassNames(
          'w-[50px] flex-row rounded-full p-[3px]',
          value ? 'bg-accent' : 'bg-muted',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-foreground" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
