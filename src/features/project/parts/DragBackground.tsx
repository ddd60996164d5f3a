import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';

import { colors } from '@/theme/colors';
import { radii } from '@/theme/dimensions';

/** The card that fades in behind the enclosing sortable item while it is dragged. */
export function DragBackground(): ReactElement {
  const { activationAnimationProgress } = useItemContext();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));
  return <Animated.View style={[styles.card, opacityStyle]} />;
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -14,
    left: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: '0 10px 28px rgba(0, 0, 0, 0.7)',
    pointerEvents: 'none',
  },
});
