import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { colors } from '@/theme/colors';
import { timings } from '@/theme/motion';

import { getProgressAccessibilityProps } from './progressAccessibility';

const AnimatedCircle = createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: string;
  /** The outer diameter in points. */
  size?: number;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  label,
  color = colors.accent,
  size = 84,
  children,
}: ProgressRingProps): ReactElement {
  const strokeWidth = size / 12;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const dashOffset = useDerivedValue(() => withTiming(circumference * (1 - fraction), timings.change));
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  return (
    <View {...getProgressAccessibilityProps(label, fraction)} style={{ width: size, height: size }}>
      <View style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          <AnimatedCircle
            {...circleProps}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
