import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { VIDEO_ASPECT_RATIO } from '@/theme/dimensions';

import { CardFan } from './CardFan';

interface FanArtworkProps {
  /** In points. */
  height: number;
  /** Imported image assets. */
  images: Record<'left' | 'front' | 'right', number>;
}

export function FanArtwork({ height, images }: FanArtworkProps): ReactElement {
  return (
    <CardFan
      cardWidth={height * VIDEO_ASPECT_RATIO}
      left={<Image source={images.left} alt="" style={StyleSheet.absoluteFill} />}
      front={<Image source={images.front} alt="" style={StyleSheet.absoluteFill} />}
      right={<Image source={images.right} alt="" style={StyleSheet.absoluteFill} />}
    />
  );
}
