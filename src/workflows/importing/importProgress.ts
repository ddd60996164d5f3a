import { omit } from 'es-toolkit';

import type { AppState, AppStore, ImportProgress } from '@/store/appStore';

const NO_PROGRESS: ImportProgress = { totalCount: 0, finishedCount: 0 };

export function countPendingImports(state: AppState, partId: string): number {
  const { totalCount, finishedCount } = state.importProgressByPartId[partId] ?? NO_PROGRESS;
  return totalCount - finishedCount;
}

/** Adds `increment` to the counts of a part, and removes the part's entry once every file is finished. */
export function addImportProgress(store: AppStore, partId: string, increment: Partial<ImportProgress>): void {
  store.setState(({ importProgressByPartId }) => {
    const progress = importProgressByPartId[partId] ?? NO_PROGRESS;
    const totalCount = progress.totalCount + (increment.totalCount ?? 0);
    const finishedCount = progress.finishedCount + (increment.finishedCount ?? 0);
    return {
      importProgressByPartId:
        finishedCount < totalCount
          ? { ...importProgressByPartId, [partId]: { totalCount, finishedCount } }
          : omit(importProgressByPartId, [partId]),
    };
  });
}
