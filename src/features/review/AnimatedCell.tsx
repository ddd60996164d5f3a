import { useState, type ReactElement, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { FadeInDown, useReducedMotion, ZoomOut } from 'react-native-reanimated';

import { timings } from '@/theme/motion';

/** The cells that a tall phone shows without scrolling. */
const STAGGERED_CELL_COUNT = 6;
const STAGGER_DELAY_MS = 70;

interface AnimatedCellProps extends ViewProps {
  index: number;
  ref: Ref<View>;
}

/** A FlashList cell that enters staggered, shrinks when removed, and slides into a removed cell's slot. */
export function AnimatedCell({ index, style, children, ...viewProps }: AnimatedCellProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  // A removal lowers the index by one. Recycling changes it by more, and must not slide across the screen.
  const [lastMove, setLastMove] = useState({ index, isSlide: false });
  if (lastMove.index !== index) setLastMove({ index, isSlide: index === lastMove.index - 1 });
  const delayMs = index < STAGGERED_CELL_COUNT ? index * STAGGER_DELAY_MS : 0;

  return (
    <Animated.View
      {...viewProps}
      exiting={ZoomOut.duration(timings.exit.duration)}
      style={[
        style,
        {
          transitionProperty: ['top', 'left'],
          transitionDuration: lastMove.isSlide && !isMotionReduced ? timings.change.duration : 0,
        },
      ]}
    >
      <Animated.View entering={FadeInDown.duration(timings.enter.duration).delay(delayMs)}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}
