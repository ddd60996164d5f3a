import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { Scrim } from '@/components/Scrim';
import { useBottomPadding } from '@/components/useBottomPadding';
import { applyOpacity, colors } from '@/theme/colors';
import { VIDEO_ASPECT_RATIO } from '@/theme/dimensions';

/** On a window with a smaller height-to-width ratio, the controls would cover a third of a full-width preview. */
const MIN_FULL_WIDTH_RATIO = 2;

/** In points, without the bottom padding. */
const CONTROL_SCRIM_HEIGHT = 270;
const CONTROL_SCRIM_LOCATIONS = [0, 0.22, 0.62] as const;
const CONTROL_SCRIM_COLORS = [
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0.82),
  colors.background,
] as const;

interface TrimLayoutProps {
  preview: ReactNode;
  /** Positioned within the area of the preview that the controls leave free. */
  overlay: ReactNode;
  controls: ReactNode;
}

/** On a tall phone the preview is full-width and continues behind the controls. Otherwise it fits above them. */
export function TrimLayout({ preview, overlay, controls }: TrimLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const isFullWidth = height / width >= MIN_FULL_WIDTH_RATIO;

  return (
    <Screen>
      <View className="flex-1">
        <View style={{ height: isFullWidth ? width / VIDEO_ASPECT_RATIO : '100%' }}>{preview}</View>
        <Scrim edge="top" height={110} opacity={0.85} />
        {overlay}
      </View>
      <View className="px-gutter" style={{ paddingBottom }}>
        {isFullWidth && (
          <LinearGradient
            colors={CONTROL_SCRIM_COLORS}
            locations={CONTROL_SCRIM_LOCATIONS}
            style={[styles.controlScrim, { height: CONTROL_SCRIM_HEIGHT + paddingBottom }]}
          />
        )}
        {controls}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controlScrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
