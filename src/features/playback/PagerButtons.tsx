import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';

import { hasPage } from './paging';
import type { PageSelection } from './usePageSelection';

interface PagerButtonsProps {
  selection: PageSelection;
  /** Completes the labels "Previous …" and "Next …". */
  noun: string;
}

/**
 * The alternative to swiping a `VideoPager`, at the side edges of the parent. The radius gives each touch target
 * a background on Android, without which Gesture Handler passes its touches to the pager.
 */
export function PagerButtons({ selection, noun }: PagerButtonsProps): ReactElement {
  const { index, selectIndex } = selection;
  return (
    <>
      {hasPage(selection, index - 1) && (
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${noun}`}
          variant="overlaySmall"
          onPress={() => selectIndex(index - 1)}
          className="absolute left-1 top-1/2 -mt-[22px] rounded-full"
        />
      )}
      {hasPage(selection, index + 1) && (
        <IconButton
          icon={ChevronRight}
          label={`Next ${noun}`}
          variant="overlaySmall"
          onPress={() => selectIndex(index + 1)}
          className="absolute right-1 top-1/2 -mt-[22px] rounded-full"
        />
      )}
    </>
  );
}
