import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/AppText';
import { formatDuration } from '@/features/common/formatting';
import { AnimatedTimecode } from '@/features/playback/AnimatedTimecode';
import type { LoopPlayback } from '@/features/playback/useLoopPlayback';
import { usePlayheadAccessibility } from '@/features/playback/usePlayheadAccessibility';
import { colors } from '@/theme/colors';

const KNOB_SIZE = 14;
const ACCESSIBILITY_STEP_MS = 1000;

interface PlaybackSliderProps {
  playback: LoopPlayback;
  durationMs: number;
}

function createScrubGesture(
  { playback, durationMs }: PlaybackSliderProps,
  trackWidth: SharedValue<number>,
): PanGesture {
  const { scrubTo, seekTo } = playback;
  const { timeMs } = playback.player;

  function movePlayhead({ x }: { x: number }): void {
    'worklet';
    const targetMs = interpolate(x, [0, trackWidth.get()], [0, durationMs], 'clamp');
    timeMs.set(targetMs);
    scheduleOnRN(scrubTo, targetMs);
  }

  return Gesture.Pan()
    .withTestId('playback-slider-drag')
    .minDistance(0)
    .onBegin(movePlayhead)
    .onUpdate(movePlayhead)
    .onFinalize(() => scheduleOnRN(seekTo, timeMs.get()));
}

/** The position, a draggable track and the duration, over the bottom edge of a `VideoFrame`. */
export function PlaybackSlider({ playback, durationMs }: PlaybackSliderProps): ReactElement {
  const { timeMs } = playback.player;
  const accessibilityProps = usePlayheadAccessibility(playback, durationMs, ACCESSIBILITY_STEP_MS);
  const trackWidth = useSharedValue(0);
  const fraction = useDerivedValue(() => Math.min(timeMs.get() / durationMs, 1));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }));
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * trackWidth.get() }],
  }));

  return (
    <View className="absolute inset-x-2 bottom-2 flex-row items-center gap-3.5 rounded-control bg-background/85 px-3">
      <AnimatedTimecode timeMs={timeMs} maxTimeMs={durationMs} variant="playhead" />
      <GestureDetector gesture={createScrubGesture({ playback, durationMs }, trackWidth)}>
        <View
          {...accessibilityProps}
          collapsable={false}
          onLayout={(event) => trackWidth.set(event.nativeEvent.layout.width)}
          className="h-touch flex-1 justify-center"
        >
          <View className="h-1 overflow-hidden rounded-full bg-foreground/25">
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
          <Animated.View style={[styles.knob, knobStyle]} />
        </View>
      </GestureDetector>
      <AppText variant="captionStrong" isCompact>
        {formatDuration(durationMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.foreground, transformOrigin: 'left' },
  knob: {
    position: 'absolute',
    left: -KNOB_SIZE / 2,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    backgroundColor: colors.playhead,
  },
});
