import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import type { Part } from '@/domain/model';
import { formatCount } from '@/features/common/formatting';
import { PartBadge } from '@/features/common/PartBadge';
import { useAppState } from '@/features/runtime/useAppState';
import type { ImportProgress } from '@/store/appStore';
import { colors } from '@/theme/colors';

interface PartHeaderProps {
  part: Part;
  takeCount: number;
  isPicking: boolean;
  onAddTakes: () => void;
  onShowOptions: () => void;
}

function describeStatus(takeCount: number, isPicking: boolean, progress: ImportProgress | undefined): string {
  if (progress) return `Adding ${progress.finishedCount + 1} of ${progress.totalCount}`;
  if (isPicking) return 'Getting videos';
  return takeCount === 0 ? 'No takes' : formatCount(takeCount, 'take');
}

export function PartHeader({
  part,
  takeCount,
  isPicking,
  onAddTakes,
  onShowOptions,
}: PartHeaderProps): ReactElement {
  const importProgress = useAppState((state) => state.importProgressByPartId[part.id]);
  return (
    <View className="flex-row items-center pr-2">
      <Sortable.Handle>
        <View
          testID={`drag-handle-${part.code}`}
          className="min-h-touch flex-row items-center gap-1.5 pl-[18px] pr-2"
        >
          <GripVertical size={18} color={colors.secondary} />
          <PartBadge part={part} />
        </View>
      </Sortable.Handle>
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2 py-1.5">
        <AppText variant="headline" role="heading" numberOfLines={1} className="max-w-full">
          {part.name}
        </AppText>
        <AppText variant="caption" isCompact numberOfLines={1}>
          {describeStatus(takeCount, isPicking, importProgress)}
        </AppText>
      </View>
      <Touchable
        aria-label={`Add takes to ${part.name}`}
        onPress={() => onAddTakes()}
        className="min-h-touch flex-row items-center gap-1 pl-1.5"
      >
        <Plus size={16} color={colors.accent} />
        <AppText variant="captionStrong" isCompact className="text-accent">
          Add takes
        </AppText>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${part.name}`}
        variant="subtle"
        onPress={onShowOptions}
      />
    </View>
  );
}
