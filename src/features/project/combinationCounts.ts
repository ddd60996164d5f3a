import { countAvailableCombinations } from '@/domain/batches';
import { countCombinations, countUnexportedCombinations } from '@/domain/combinations';
import type { Project } from '@/domain/model';
import { clearTakeSelection, hasTakeSelection } from '@/domain/takeSelection';

export interface CombinationCounts {
  total: bigint;
  unexported: bigint;
  /** Neither exported nor queued, and made of selected takes. */
  available: bigint;
  availableWithoutSelection: bigint;
}

/** Scans the whole export history. */
export function getCombinationCounts(project: Project): CombinationCounts {
  const available = countAvailableCombinations(project);
  return {
    total: countCombinations(project),
    unexported: countUnexportedCombinations(project),
    available,
    availableWithoutSelection: hasTakeSelection(project)
      ? countAvailableCombinations(clearTakeSelection(project))
      : available,
  };
}
