import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Part, Take } from '@/domain/model';
import { formatDuration, formatTakeName } from '@/features/common/formatting';
import { getPartColor } from '@/theme/colors';

const PILL_CLASS_NAME = 'flex-row items-center gap-1.5 rounded-full bg-background/70 px-2.5 py-1';

interface ActiveTakeCaptionProps {
  part: Part;
  take: Take;
  totalDurationMs: number;
}

/** Names the take on screen and the length of the whole video, over the bottom edge of a `VideoFrame`. */
export function ActiveTakeCaption({ part, take, totalDurationMs }: ActiveTakeCaptionProps): ReactElement {
  return (
    <View
      className="absolute inset-x-3 bottom-3 flex-row justify-between gap-2"
      style={{ pointerEvents: 'none' }}
    >
      <View className={`${PILL_CLASS_NAME} shrink`}>
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: getPartColor(part.colorIndex) }} />
        <AppText
          variant="captionStrong"
          isCompact
          numberOfLines={1}
          ellipsizeMode="middle"
          className="shrink"
        >
          {formatTakeName(part, take)}
        </AppText>
      </View>
      <View className={PILL_CLASS_NAME}>
        <AppText variant="captionStrong" isCompact>
          {formatDuration(totalDurationMs)}
        </AppText>
      </View>
    </View>
  );
}
