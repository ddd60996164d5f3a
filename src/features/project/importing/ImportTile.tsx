import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/mergeClassNames';
import { Spinner } from '@/components/Spinner';
import { colors } from '@/theme/colors';
import { VIDEO_ASPECT_RATIO } from '@/theme/dimensions';

/** The placeholder of a video that is being imported (`isActive`) or is queued behind one. */
export function ImportTile({ isActive }: { isActive: boolean }): ReactElement {
  return (
    <View
      accessible
      aria-label={isActive ? 'Adding take' : 'Take waiting to be added'}
      aria-busy
      className={mergeClassNames(
        'w-full items-center justify-center rounded-thumbnail',
        isActive ? 'bg-raised' : 'bg-surface',
      )}
      style={{ aspectRatio: VIDEO_ASPECT_RATIO }}
    >
      {isActive ? <Spinner /> : <Clock size={18} color={colors.secondary} />}
    </View>
  );
}
