import { useEffect, useState } from 'react';

import { navigateBack } from '@/features/navigation/navigateBack';

import { hasPage, type PagePosition } from './paging';

export interface PageSelection extends PagePosition {
  /** `initialId` matched no record when the screen opened. */
  isUnknownId: boolean;
  /** Ignores an index without a page. */
  selectIndex: (index: number) => void;
}

/** Selects one of `records`. A removed record gives way to the next one, and removing all closes the screen. */
export function usePageSelection(records: readonly { id: string }[], initialId?: string): PageSelection {
  const [selectedIndex, setSelectedIndex] = useState(() => records.findIndex(({ id }) => id === initialId));
  const position = { index: Math.min(selectedIndex, records.length - 1), count: records.length };
  const isUnknownId = selectedIndex === -1;
  const shouldClose = !isUnknownId && records.length === 0;

  useEffect(() => {
    if (shouldClose) navigateBack();
  }, [shouldClose]);

  function selectIndex(index: number): void {
    if (hasPage(position, index)) setSelectedIndex(index);
  }

  return { ...position, isUnknownId, selectIndex };
}
