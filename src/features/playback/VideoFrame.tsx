import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, VIDEO_ASPECT_RATIO } from '@/theme/dimensions';

interface VideoFrameProps {
  /** The offset in points from the parent's left edge. */
  left?: number;
  children: ReactNode;
}

/** The largest 9:16 box within the window's width and the parent's height. Sibling frames overlap exactly. */
export function VideoFrame({ left = 0, children }: VideoFrameProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.bounds, { left, width, maxHeight: width / VIDEO_ASPECT_RATIO }]}>
      <View style={styles.frame}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { position: 'absolute', top: 0, height: '100%', alignItems: 'center', pointerEvents: 'box-none' },
  frame: {
    flex: 1,
    aspectRatio: VIDEO_ASPECT_RATIO,
    borderRadius: radii.card,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
