import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Scrim } from '@/components/Scrim';
import type { Take } from '@/domain/model';
import { TakeThumbnail } from '@/features/common/TakeThumbnail';
import { colors } from '@/theme/colors';

const MAX_INSET_COUNT = 2;

/** With more takes than insets, the last inset shows how many takes it stands for. */
function TakeInsets({ takes }: { takes: readonly Take[] }): ReactElement[] {
  return takes.slice(0, MAX_INSET_COUNT).map((take, index) => (
    <TakeThumbnail key={take.partId} take={take} className="w-[22%] rounded-[7px]">
      {index === MAX_INSET_COUNT - 1 && takes.length > MAX_INSET_COUNT && (
        <View className="absolute inset-0 items-center justify-center bg-background/70">
          <AppText variant="micro" allowFontScaling={false}>{`+${takes.length - index}`}</AppText>
        </View>
      )}
      <View className="absolute inset-0 rounded-[7px] border-[1.5px] border-foreground" />
    </TakeThumbnail>
  ));
}

interface CandidateCoverProps {
  /** In playback order. */
  takes: readonly Take[];
  durationText: string;
  needsPro: boolean;
  hasMissingTake: boolean;
}

export function CandidateCover({
  takes,
  durationText,
  needsPro,
  hasMissingTake,
}: CandidateCoverProps): ReactElement {
  const [firstTake, ...laterTakes] = takes;
  return (
    <TakeThumbnail take={firstTake} className="w-full rounded-control">
      <Scrim edge="bottom" height={110} />
      {hasMissingTake && (
        <View className="absolute inset-0 items-center justify-center gap-2 bg-background/80">
          <TriangleAlert size={24} color={colors.warning} />
          <AppText variant="captionStrong" isCompact>
            Take missing
          </AppText>
        </View>
      )}
      {needsPro && (
        <View className="absolute left-2 top-2.5 min-h-6 flex-row items-center gap-1 rounded-full bg-background/70 px-2">
          <Lock size={11} strokeWidth={2.5} color={colors.foreground} />
          <AppText variant="micro">Pro</AppText>
        </View>
      )}
      <View className="absolute inset-x-2 bottom-2 flex-row items-end gap-[3px]">
        <View className="flex-1 flex-row items-center gap-1">
          <Play size={12} color={colors.foreground} fill={colors.foreground} />
          <AppText variant="captionStrong" isCompact>
            {durationText}
          </AppText>
        </View>
        <TakeInsets takes={laterTakes} />
      </View>
    </TakeThumbnail>
  );
}
