import type { Project } from '@/domain/model';
import { getPartTakes, getTakeCode } from '@/domain/takes';
import { getSelectedTakes } from '@/domain/takeSelection';

import type { CombinationCounts } from '../combinationCounts';
import { formatList } from '../formatList';

/** Returns what the user must do before a batch can be generated, or `null` when nothing prevents it. */
export function findGenerateHint(
  project: Project,
  counts: CombinationCounts,
  missingTakeIds: readonly string[],
): string | null {
  return (
    describeEmptyParts(project) ??
    describeSkippedPart(project) ??
    describeMissingTakes(project, missingTakeIds) ??
    describeEmptyPool(counts)
  );
}

function describeEmptyParts(project: Project): string | null {
  const names = project.parts
    .filter(({ id }) => getPartTakes(project, id).length === 0)
    .map(({ name }) => name);
  if (names.length === 0) return null;
  return `Add ${names.length === 1 ? 'a take' : 'takes'} to ${formatList(names)} to generate`;
}

function describeSkippedPart(project: Project): string | null {
  const part = project.parts.find(({ id }) => getSelectedTakes(project, id).length === 0);
  return part ? `Every take in ${part.name} is skipped. Use one again to generate.` : null;
}

function describeMissingTakes(project: Project, missingTakeIds: readonly string[]): string | null {
  const takeCodes = project.parts.flatMap((part) =>
    getSelectedTakes(project, part.id)
      .filter(({ id }) => missingTakeIds.includes(id))
      .map((take) => getTakeCode(part, take)),
  );
  if (takeCodes.length === 0) return null;
  return `Delete the missing ${takeCodes.length === 1 ? 'take' : 'takes'} ${formatList(takeCodes)} to generate`;
}

function describeEmptyPool({
  available,
  availableWithoutSelection,
  unexported,
}: CombinationCounts): string | null {
  if (available > 0n) return null;
  if (availableWithoutSelection > 0n) {
    return 'This selection has no new combinations. Clear it to generate more.';
  }
  if (unexported > 0n) return 'The last combinations are queued for export. Add a take to make more.';
  return 'You’ve exported every combination. Add a take to make more.';
}
