import { Image } from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/components/mergeClassNames';
import type { Take } from '@/domain/model';
import { useServices } from '@/services/ServicesContext';
import { colors } from '@/theme/colors';
import { VIDEO_ASPECT_RATIO } from '@/theme/dimensions';

interface TakeThumbnailProps extends ViewProps {
  /** `undefined` for a deleted take. */
  take: Pick<Take, 'thumbnailUri'> | undefined;
}

/** A 9:16 still, or an icon when the take or its image is missing. The caller sets the width. */
export function TakeThumbnail({
  take,
  className,
  style,
  children,
  ...viewProps
}: TakeThumbnailProps): ReactElement {
  const { fileStorage } = useServices();
  // Holds the URI and not a flag, because a virtualized list reuses this component for other takes.
  const [failedUri, setFailedUri] = useState<string>();
  const uri = take && fileStorage.getUri(take.thumbnailUri);

  return (
    <View
      className={mergeClassNames('overflow-hidden rounded-thumbnail bg-raised', className)}
      style={[{ aspectRatio: VIDEO_ASPECT_RATIO }, style]}
      {...viewProps}
    >
      {uri === undefined || uri === failedUri ? (
        <View className="absolute inset-0 items-center justify-center">
          <Film size={18} color={colors.muted} />
        </View>
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="cover"
          alt=""
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
