import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { timings } from '@/theme/motion';

/** The resolution of the interpolation, which needs integers because a total can exceed 2^53. */
const STEP_COUNT = 1000;

function interpolateCount(startCount: bigint, endCount: bigint, fraction: number): bigint {
  const step = BigInt(Math.round(fraction * STEP_COUNT));
  return startCount + ((endCount - startCount) * step) / BigInt(STEP_COUNT);
}

/** Returns a value that counts towards `count` after each change, re-rendering the caller on every frame. */
export function useAnimatedCount(count: bigint): bigint {
  const isMotionReduced = useReducedMotion();
  const [displayedCount, setDisplayedCount] = useState(count);
  const getDisplayedCount = useEffectEvent(() => displayedCount);

  useEffect(() => {
    const startCount = getDisplayedCount();
    if (isMotionReduced || startCount === count) return;
    const startTimeMs = performance.now();
    let frameId: number;
    const renderFrame = (): void => {
      const progress = Math.min(1, (performance.now() - startTimeMs) / timings.enter.duration);
      setDisplayedCount(interpolateCount(startCount, count, timings.enter.easing(progress)));
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    };
    frameId = requestAnimationFrame(renderFrame);
    return () => cancelAnimationFrame(frameId);
  }, [count, isMotionReduced]);

  return isMotionReduced ? count : displayedCount;
}
