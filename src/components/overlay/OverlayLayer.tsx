import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { timings } from '@/theme/motion';

import { OverlayHeadingRefContext, OverlayProgressContext, useOverlayDispatch } from './overlayContexts';
import type { OverlayEntry } from './overlayReducer';

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTopmost: boolean;
}

export function OverlayLayer({ entry, isTopmost }: OverlayLayerProps): ReactElement {
  const { id, content, onDismiss, isOpen } = entry;
  const dispatch = useOverlayDispatch();
  const headingRef = useRef<View>(null);
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    if (isOpen) {
      progress.set(withTiming(1, timings.enter));
      return;
    }
    progress.set(withTiming(0, timings.exit));
    const timeoutId = setTimeout(() => dispatch({ type: 'remove', id }), timings.exit.duration);
    return () => clearTimeout(timeoutId);
  }, [dispatch, id, isOpen, progress]);

  // The focus waits for the enter animation, before which the heading is off screen or transparent.
  useEffect(() => {
    if (!isTopmost) return;
    const timeoutId = setTimeout(() => {
      if (headingRef.current) AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    }, timings.enter.duration);
    return () => clearTimeout(timeoutId);
  }, [isTopmost]);

  return (
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0 overflow-hidden"
      style={{ pointerEvents: isOpen ? 'auto' : 'none' }}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropStyle]}>
        {/* Only a touch that starts here dismisses, not the end of the long press that opened the overlay. */}
        <View
          testID="overlay-backdrop"
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onDismiss()}
          className="flex-1 bg-black/70"
        />
      </Animated.View>
      <OverlayProgressContext value={progress}>
        <OverlayHeadingRefContext value={headingRef}>{content}</OverlayHeadingRefContext>
      </OverlayProgressContext>
    </View>
  );
}
