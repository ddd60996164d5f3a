import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { timings } from '@/theme/motion';

import { OverlayProgressContext, useOverlayDispatch } from './overlayContexts';
import type { OverlayEntry } from './overlayReducer';

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTopmost: boolean;
}

export function OverlayLayer({ entry, isTopmost }: OverlayLayerProps): ReactElement {
  const { id, content, onDismiss, isOpen } = entry;
  const dispatch = useOverlayDispatch();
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
      <OverlayProgressContext value={progress}>{content}</OverlayProgressContext>
    </View>
  );
}
