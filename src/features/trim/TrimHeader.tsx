import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { TakeSelection } from '@/domain/model';
import { navigateBack } from '@/features/navigation/navigateBack';
import type { PagePosition } from '@/features/playback/paging';

import { PageDots } from './PageDots';
import { SelectionBadge } from './SelectionBadge';

interface TrimHeaderProps {
  title: string;
  position: PagePosition;
  takeSelection: TakeSelection;
  onShowOptions: () => void;
  onDelete: () => void;
}

/** Drawn over the top edge of the preview. */
export function TrimHeader({
  title,
  position,
  takeSelection,
  onShowOptions,
  onDelete,
}: TrimHeaderProps): ReactElement {
  return (
    <>
      <View className="absolute inset-x-3 top-1.5 flex-row items-center gap-2">
        <IconButton icon={ChevronLeft} label="Back" variant="overlay" onPress={navigateBack} />
        <View className="flex-1 items-center">
          <AppText variant="headline" role="heading" isCompact numberOfLines={1} ellipsizeMode="middle">
            {title}
          </AppText>
          <PageDots index={position.index} count={position.count} />
        </View>
        <IconButton icon={Trash} label="Delete take" variant="overlay" onPress={onDelete} />
      </View>
      <SelectionBadge selection={takeSelection} />
      <IconButton
        icon={Ellipsis}
        label="Take options"
        variant="overlay"
        onPress={onShowOptions}
        className="absolute right-3 top-[58px]"
      />
    </>
  );
}
