import X from 'lucide-react-native/icons/x';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors } from '@/theme/colors';
import { radii } from '@/theme/dimensions';
import { timings } from '@/theme/motion';

import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { useBottomPadding } from '../useBottomPadding';
import { OverlayHeadingRefContext, useOverlayProgress } from './overlayContexts';

// Distances are in points, and the velocity is in points per second.
const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;
const EDGE_MARGIN = 12;

/** Outlasts the start of the exit animation, which waits for the JavaScript thread. */
const DISMISSAL_RESET_DELAY_MS = 300;

export interface SheetProps {
  /** The heading, and the sheet's name for screen readers. */
  title: string;
  /** Replaces the default heading. `null` leaves the heading to the content, such as a `Message`. */
  header?: ReactElement | null;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

function createDismissGesture(dragOffset: SharedValue<number>, onClose: () => void): PanGesture {
  return Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => {
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd((event, isCompleted) => {
      const isPastThreshold = event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      const isDismissal = isCompleted && isPastThreshold;
      // A dismissal resets the offset too, because `onClose` may ask a question and keep the sheet open.
      const resetDelayMs = isDismissal ? DISMISSAL_RESET_DELAY_MS : 0;
      dragOffset.set(withDelay(resetDelayMs, withTiming(0, timings.exit)));
      if (isDismissal) scheduleOnRN(onClose);
    });
}

export function SheetPanel({ title, header, footer, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const progress = useOverlayProgress();
  const headingRef = use(OverlayHeadingRefContext);
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.floor(contentHeight) > Math.ceil(viewportHeight);

  const animatedStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomPadding, EDGE_MARGIN - keyboardTranslation.get()),
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top + EDGE_MARGIN }]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, animatedStyle]}
      >
        <GestureDetector gesture={createDismissGesture(dragOffset, onClose).withTestId('sheet-drag')}>
          <View collapsable={false} className="px-gutter pb-3 pt-2.5">
            <View className="mb-4 h-1 w-10 self-center rounded-full bg-muted/70" />
            {header !== null && (
              <View ref={headingRef} accessible className="pr-9">
                {header ?? (
                  <AppText variant="title" role="heading" numberOfLines={2} isCompact>
                    {title}
                  </AppText>
                )}
              </View>
            )}
          </View>
        </GestureDetector>
        <GestureDetector gesture={createDismissGesture(dragOffset, onClose).enabled(!isScrollable)}>
          <View collapsable={false} className="shrink">
            <ScrollView
              scrollEnabled={isScrollable}
              keyboardShouldPersistTaps="handled"
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerClassName="gap-4 px-gutter py-1"
            >
              {children}
            </ScrollView>
          </View>
        </GestureDetector>
        {footer !== undefined && isScrollable && <Divider />}
        {footer !== undefined && <View className="gap-2 px-gutter pt-4">{footer}</View>}
        <IconButton
          icon={X}
          label="Close"
          variant="subtle"
          onPress={onClose}
          className="absolute right-2 top-5"
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
