import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Scrim } from '@/components/Scrim';
import { useBottomPadding } from '@/components/useBottomPadding';
import { VIDEO_ASPECT_RATIO } from '@/theme/dimensions';

/** On a window with a smaller height-to-width ratio, the controls would cover a third of a full-width preview. */
const MIN_FULL_WIDTH_RATIO = 2;

interface TrimLayoutProps {
  preview: ReactNode;
  header: ReactNode;
  /** Positioned within the visible area of the preview. */
  overlay: ReactNode;
  controls: ReactNode;
}

/** The preview is either full-width, with the controls covering its lower edge, or fits whole above them. */
export function TrimLayout({ preview, header, overlay, controls }: TrimLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const [isFullWidth, setIsFullWidth] = useState(height / width >= MIN_FULL_WIDTH_RATIO);

  return (
    <Screen>
      <View className="flex-1 overflow-hidden">
        <View className={isFullWidth ? 'flex-1' : 'mb-1 mt-row flex-1'}>
          <View style={{ height: isFullWidth ? width / VIDEO_ASPECT_RATIO : '100%' }}>{preview}</View>
          {isFullWidth && <Scrim edge="top" height={100} opacity={1} />}
          {isFullWidth && <Scrim edge="bottom" height={72} opacity={1} />}
          {overlay}
        </View>
        {header}
        <IconButton
          icon={isFullWidth ? Minimize : Maximize}
          label={isFullWidth ? 'Show whole frame' : 'Fill screen'}
          variant="overlay"
          onPress={() => setIsFullWidth(!isFullWidth)}
          className="absolute bottom-1 left-3"
        />
      </View>
      <View className="px-gutter" style={{ paddingBottom }}>
        {controls}
      </View>
    </Screen>
  );
}
