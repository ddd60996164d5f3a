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

// In points.
const DIAMETER = 84;
const STROKE_WIDTH = 7;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const CIRCLE_PROPS = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: string;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  label,
  color = colors.accent,
  children,
}: ProgressRingProps): ReactElement {
  const dashOffset = useDerivedValue(() => withTiming(CIRCUMFERENCE * (1 - fraction), timings.change));
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  return (
    <View {...getProgressAccessibilityProps(label, fraction)} style={{ width: DIAMETER, height: DIAMETER }}>
      <View style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
