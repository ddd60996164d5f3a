import { compact } from 'es-toolkit';

import type { ExportRecord } from '@/domain/model';
import { formatCompactNumber } from '@/features/common/formatting';

export const SAVE_STATUS_TEXTS: Record<ExportRecord['saveStatus'], string | null> = {
  saved: null,
  unconfirmed: 'May not be in Photos',
  'not-saved': 'Not in Photos',
};

function formatCompactCount(count: number | null, singular: string): string | null {
  return count === null ? null : `${formatCompactNumber(count)} ${singular}${count === 1 ? '' : 's'}`;
}

/** Returns texts such as "18.4K views" and "3 sales" for the counts that have been entered. */
export function describeResults({ viewCount, saleCount }: ExportRecord): string[] {
  return compact([formatCompactCount(viewCount, 'view'), formatCompactCount(saleCount, 'sale')]);
}
