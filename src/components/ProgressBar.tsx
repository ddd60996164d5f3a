import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { colors } from '@/theme/colors';
import { timings } from '@/theme/motion';

import { mergeClassNames } from './mergeClassNames';
import { getProgressAccessibilityProps } from './progressAccessibility';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Omit when adjacent text already gives the value; screen readers then skip the bar. */
  label?: string;
  color?: string;
  /** In points. */
  height?: number;
  className?: string;
}

export function ProgressBar({
  fraction,
  label,
  color = colors.accent,
  height = 4,
  className,
}: ProgressBarProps): ReactElement {
  const percentage = useDerivedValue(() => withTiming(fraction * 100, timings.change));
  const widthStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));
  const minWidth = fraction > 0 ? height : 0;
  return (
    <View
      className={mergeClassNames('overflow-hidden rounded-full bg-border', className)}
      {...(label !== undefined && getProgressAccessibilityProps(label, fraction))}
    >
      <Animated.View
        style={[{ height, minWidth, borderRadius: height, backgroundColor: color }, widthStyle]}
      />
    </View>
  );
}
