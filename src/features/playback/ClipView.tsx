import { VideoView } from 'expo-video';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClipPlayer } from './useClipPlayer';

/** `VideoView` may reload a replaced source when it renders again, which loses the position. */
const MemoizedVideoView = memo(VideoView);

interface ClipViewProps {
  player: ClipPlayer;
  isActive?: boolean;
}

/**
 * Fills a `VideoFrame` with the same centre crop as an export. It hides by opacity alone, because unmounting,
 * reordering or flattening the view destroys its surface on Android, together with the pre-seeked frame.
 */
export function ClipView({ player, isActive = true }: ClipViewProps): ReactElement {
  const opacity = isActive && player.status === 'ready' ? 1 : 0;
  return (
    <View
      aria-hidden
      collapsable={false}
      style={[StyleSheet.absoluteFill, { opacity, pointerEvents: 'none' }]}
    >
      <MemoizedVideoView
        player={player.videoPlayer}
        contentFit="cover"
        surfaceType="textureView"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        onFirstFrameRender={player.markReady}
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
