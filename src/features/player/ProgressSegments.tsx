import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Take, TrimRange } from '@/domain/model';
import { getTrimmedDurationMs, getTrimRange } from '@/domain/trims';
import { colors } from '@/theme/colors';

interface ProgressSegmentsProps {
  takes: readonly Take[];
  activeIndex: number;
  /** The position in the active take's file. */
  timeMs: SharedValue<number>;
}

/** One bar per part, with a width in proportion to its duration. */
export function ProgressSegments({ takes, activeIndex, timeMs }: ProgressSegmentsProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Part ${activeIndex + 1} of ${takes.length}`}
      className="flex-row gap-1"
    >
      {takes.map((take, index) => (
        <View
          key={take.id}
          className="h-[3px] min-w-1.5 overflow-hidden rounded-full bg-foreground/35"
          style={{ flex: getTrimmedDurationMs(take) }}
        >
          {index < activeIndex && <View style={styles.fill} />}
          {index === activeIndex && <ActiveFill {...getTrimRange(take)} timeMs={timeMs} />}
        </View>
      ))}
    </View>
  );
}

function ActiveFill({ startMs, endMs, timeMs }: TrimRange & { timeMs: SharedValue<number> }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: interpolate(timeMs.get(), [startMs, endMs], [0, 1], 'clamp') }],
  }));
  return <Animated.View style={[styles.fill, animatedStyle]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.foreground, transformOrigin: 'left' },
});
