import { Easing } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`, which skips the animation when Reduce Motion is on. */
export const timings = {
  enter: { duration: 280, easing },
  exit: { duration: 200, easing },
  change: { duration: 240, easing },
} as const;
