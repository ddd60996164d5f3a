import { LinearGradient } from 'expo-linear-gradient';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Scrim } from '@/components/Scrim';
import { useBottomPadding } from '@/components/useBottomPadding';
import { applyOpacity, colors } from '@/theme/colors';
import { sizes, VIDEO_ASPECT_RATIO } from '@/theme/dimensions';

/** On a window with a smaller height-to-width ratio, the controls would cover a third of a full-width preview. */
const MIN_FULL_WIDTH_RATIO = 2;

const CONTROL_SCRIM_LOCATIONS = [0, 0.23, 0.62] as const;
const CONTROL_SCRIM_COLORS = [
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0.9),
  colors.background,
] as const;

interface TrimLayoutProps {
  preview: ReactNode;
  /** Positioned within the area above the controls. */
  overlay: ReactNode;
  controls: ReactNode;
}

/** The preview is either full-width and continues behind the header and controls, or fits whole between them. */
export function TrimLayout({ preview, overlay, controls }: TrimLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const [isFullWidth, setIsFullWidth] = useState(height / width >= MIN_FULL_WIDTH_RATIO);

  return (
    <Screen className="overflow-hidden">
      <View className="flex-1">
        <View style={isFullWidth ? { height: width / VIDEO_ASPECT_RATIO } : styles.fittedPreview}>
          {preview}
        </View>
        {isFullWidth && <Scrim edge="top" height={100} opacity={1} />}
        {overlay}
      </View>
      <View className="px-gutter" style={{ paddingBottom }}>
        {isFullWidth && (
          <LinearGradient
            colors={CONTROL_SCRIM_COLORS}
            locations={CONTROL_SCRIM_LOCATIONS}
            style={styles.controlScrim}
          />
        )}
        <IconButton
          icon={isFullWidth ? Minimize : Maximize}
          label={isFullWidth ? 'Show whole frame' : 'Fill screen'}
          variant="subtle"
          onPress={() => setIsFullWidth(!isFullWidth)}
          className="absolute -top-12 left-3 rounded-full bg-raised/90"
        />
        {controls}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fittedPreview: { flex: 1, marginTop: sizes.row, marginBottom: 4 },
  // Also keeps touches between the controls away from the preview behind them.
  controlScrim: { position: 'absolute', top: -60, left: 0, right: 0, bottom: 0 },
});
