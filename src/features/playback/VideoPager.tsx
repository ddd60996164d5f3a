import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Take } from '@/domain/model';
import { TakeThumbnail } from '@/features/common/TakeThumbnail';
import { timings } from '@/theme/motion';

import { getAdjustableProps } from './adjustableProps';
import { getDraggedIndex, getReleasedIndex, hasPage } from './paging';
import { createTapGesture } from './tapGesture';
import type { PageSelection } from './usePageSelection';
import { VideoFrame } from './VideoFrame';

// In points.
const PAGE_GAP = 12;
const SWIPE_ACTIVATION_DISTANCE = 12;
/** Left to Android's back gesture on each side. */
const SYSTEM_EDGE_WIDTH = 24;

interface VideoPagerProps {
  label: string;
  selection: PageSelection;
  /** Returns the take whose thumbnail a page shows beneath its video. */
  getPosterTake: (index: number) => Take | undefined;
  onTogglePlayback: () => void;
  /** The content of the selected page. It stays mounted when the selection changes. */
  children: ReactNode;
}

function createSwipeGesture(
  { index, count, selectIndex }: PageSelection,
  scrollIndex: SharedValue<number>,
  pageWidth: number,
): PanGesture {
  return Gesture.Pan()
    .withTestId('pager-swipe')
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .hitSlop({ horizontal: -SYSTEM_EDGE_WIDTH })
    .onUpdate(({ translationX }) => {
      scrollIndex.set(getDraggedIndex({ index, count }, translationX / pageWidth));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const releasedIndex = isCompleted
        ? getReleasedIndex({ index, count }, translationX / pageWidth, velocityX / pageWidth)
        : index;
      scrollIndex.set(withTiming(releasedIndex, timings.change));
      scheduleOnRN(selectIndex, releasedIndex);
    });
}

/** Pages through 9:16 videos. Adjacent pages are thumbnails, so paging needs no further player. */
export function VideoPager({
  label,
  selection,
  getPosterTake,
  onTogglePlayback,
  children,
}: VideoPagerProps): ReactElement {
  const { index, count, selectIndex } = selection;
  const pageWidth = useWindowDimensions().width + PAGE_GAP;
  const scrollIndex = useSharedValue(index);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollIndex.get() * pageWidth }],
  }));

  useEffect(() => {
    scrollIndex.set(withTiming(index, timings.change));
  }, [scrollIndex, index]);

  const gesture = Gesture.Race(
    createSwipeGesture(selection, scrollIndex, pageWidth),
    createTapGesture(onTogglePlayback).withTestId('pager-tap'),
  );
  const adjustableProps = getAdjustableProps({
    label,
    valueText: `${index + 1} of ${count}`,
    onStep: (direction) => selectIndex(index + direction),
    activation: { label: 'Play or pause', onActivate: onTogglePlayback },
  });
  const posterIndexes = [index - 1, index, index + 1].filter((pageIndex) => hasPage(selection, pageIndex));

  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} collapsable={false} className="absolute inset-0 overflow-hidden">
        <Animated.View style={[{ flex: 1, width: count * pageWidth, pointerEvents: 'none' }, scrollStyle]}>
          {/* A separate parent, so that adding a poster never re-inserts the native video views. */}
          <View collapsable={false} className="flex-1">
            {posterIndexes.map((pageIndex) => (
              <VideoFrame key={pageIndex} left={pageIndex * pageWidth}>
                <TakeThumbnail take={getPosterTake(pageIndex)} className="w-full" />
              </VideoFrame>
            ))}
          </View>
          <VideoFrame left={index * pageWidth}>{children}</VideoFrame>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
