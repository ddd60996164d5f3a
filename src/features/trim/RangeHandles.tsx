import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { TrimRange } from '@/domain/model';
import { formatTimecode } from '@/features/common/formatting';
import { getAdjustableProps, type StepDirection } from '@/features/playback/adjustableProps';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/dimensions';

import type { RangeBound } from './timelineDrag';
import { getTrackX, HANDLE_WIDTH, TRACK_HEIGHT } from './timelineScale';

const LABELS_BY_BOUND = { startMs: 'In point', endMs: 'Out point' };

interface RangeHandlesProps {
  savedRange: TrimRange;
  keptRange: SharedValue<TrimRange>;
  viewport: SharedValue<TrimRange>;
  trackWidth: number;
  onStep: (bound: RangeBound, direction: StepDirection) => void;
}

/** The frame around the kept range. Its handles lie outside that range, so they hide none of it. */
export function RangeHandles(props: RangeHandlesProps): ReactElement {
  const { keptRange, viewport, trackWidth } = props;
  const outlineStyle = useAnimatedStyle(() => {
    const scale = { viewport: viewport.get(), trackWidth };
    const left = clamp(getTrackX(keptRange.get().startMs, scale), 0, trackWidth);
    const right = clamp(getTrackX(keptRange.get().endMs, scale), 0, trackWidth);
    // One point of overlap with each handle leaves no seam. Transforms need no layout pass.
    return { transform: [{ translateX: left - 1 }, { scaleX: (right - left + 2) / trackWidth }] };
  });

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.outline, outlineStyle]} />
      <RangeHandle {...props} bound="startMs" />
      <RangeHandle {...props} bound="endMs" />
    </>
  );
}

function RangeHandle(props: RangeHandlesProps & { bound: RangeBound }): ReactElement {
  const { bound, savedRange, keptRange, viewport, trackWidth, onStep } = props;
  const animatedStyle = useAnimatedStyle(() => {
    const x = getTrackX(keptRange.get()[bound], { viewport: viewport.get(), trackWidth });
    return { transform: [{ translateX: bound === 'startMs' ? x - HANDLE_WIDTH : x }] };
  });
  const adjustableProps = getAdjustableProps({
    label: LABELS_BY_BOUND[bound],
    valueText: formatTimecode(savedRange[bound]),
    onStep: (direction) => onStep(bound, direction),
  });

  return (
    <Animated.View {...adjustableProps} style={[styles.handle, styles[bound], animatedStyle]}>
      <View className="h-5 w-[3px] rounded-full bg-onAccent" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.accent,
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    width: HANDLE_WIDTH,
    height: TRACK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  startMs: { borderTopLeftRadius: radii.thumbnail, borderBottomLeftRadius: radii.thumbnail },
  endMs: { borderTopRightRadius: radii.thumbnail, borderBottomRightRadius: radii.thumbnail },
});
