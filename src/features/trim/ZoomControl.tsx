import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';

import type { TimelineZoom } from './useTimelineZoom';

const ZOOM_STEP = 4;

export function ZoomControl({ zoom }: { zoom: TimelineZoom }): ReactElement {
  const { factor, maxFactor, multiplyZoom } = zoom;
  return (
    <View className="absolute -top-12 right-3 flex-row items-center rounded-full bg-raised">
      <IconButton
        icon={ZoomOut}
        label="Zoom out"
        isDisabled={factor <= 1}
        onPress={() => multiplyZoom(1 / ZOOM_STEP)}
      />
      <AppText variant="captionStrong" isTabular isCompact className="min-w-9 text-center">
        {Number(factor.toFixed(factor < 10 ? 1 : 0))}×
      </AppText>
      <IconButton
        icon={ZoomIn}
        label="Zoom in"
        isDisabled={factor >= maxFactor}
        onPress={() => multiplyZoom(ZOOM_STEP)}
      />
    </View>
  );
}
