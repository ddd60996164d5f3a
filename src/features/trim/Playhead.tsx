import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { TrimRange } from '@/domain/model';
import type { LoopPlayback } from '@/features/playback/useLoopPlayback';
import { usePlayheadAccessibility } from '@/features/playback/usePlayheadAccessibility';

import { getTrackX, KNOB_AREA_HEIGHT, TRACK_HEIGHT } from './timelineScale';

// In points.
const KNOB_SIZE = 14;
const BOTTOM_OVERHANG = 5;

interface PlayheadProps {
  playback: LoopPlayback;
  durationMs: number;
  stepMs: number;
  viewport: SharedValue<TrimRange>;
  trackWidth: number;
}

export function Playhead({
  playback,
  durationMs,
  stepMs,
  viewport,
  trackWidth,
}: PlayheadProps): ReactElement {
  const { timeMs } = playback.player;
  const accessibilityProps = usePlayheadAccessibility(playback, durationMs, stepMs);
  const animatedStyle = useAnimatedStyle(() => {
    const x = getTrackX(Math.min(timeMs.get(), durationMs), { viewport: viewport.get(), trackWidth });
    return { transform: [{ translateX: x }] };
  });

  return (
    <Animated.View {...accessibilityProps} style={[styles.playhead, animatedStyle]}>
      <View className="aspect-square w-full rounded-full bg-playhead" />
      <View className="-mt-px w-[3px] flex-1 rounded-b-full bg-playhead" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: KNOB_AREA_HEIGHT - KNOB_SIZE,
    left: -KNOB_SIZE / 2,
    width: KNOB_SIZE,
    height: KNOB_SIZE + TRACK_HEIGHT + BOTTOM_OVERHANG,
    alignItems: 'center',
  },
});
