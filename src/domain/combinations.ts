import { sortBy } from 'es-toolkit';

import type { Clip, Combination, Project, Take } from './model';
import { getRecord, indexById } from './records';
import { getTakeClip, getTakeCode, getTakesByPart } from './takes';

const takesByIdCache = new WeakMap<readonly Take[], ReadonlyMap<string, Take>>();

/** Cached per `takes` array, because a batch looks up thousands of take ids. */
export function getTakesById({ takes }: Project): ReadonlyMap<string, Take> {
  const takesById = takesByIdCache.get(takes) ?? indexById(takes);
  takesByIdCache.set(takes, takesById);
  return takesById;
}

/** Returns the identity of a combination, which is its ordered list of take ids. */
export function getCombinationKey({ takeIds }: Combination): string {
  return takeIds.join();
}

/** Returns a code such as `H2-D4-C1`. */
export function getCombinationCode(project: Project, takes: readonly Take[]): string {
  return takes.map((take) => getTakeCode(getRecord(project.parts, take.partId), take)).join('-');
}

export function multiplyTakeCounts(takesByPart: readonly (readonly Take[])[]): bigint {
  return takesByPart.reduce((product, takes) => product * BigInt(takes.length), 1n);
}

export function countCombinations(project: Project): bigint {
  return multiplyTakeCounts(getTakesByPart(project));
}

/** Counts the combinations of the current parts and takes that have not been exported. */
export function countUnexportedCombinations(project: Project): bigint {
  const takesById = getTakesById(project);
  const exportedCombinations = getExportedCombinations(project).filter((combination) =>
    matchesCurrentParts(combination, project, takesById),
  );
  return countCombinations(project) - BigInt(exportedCombinations.length);
}

export function getCandidates(project: Project): Combination[] {
  const candidates = project.combinations.filter(({ status }) => status === 'candidate');
  return sortBy(candidates, ['position']);
}

export function getExportedCombinations(project: Project): Combination[] {
  return project.combinations.filter(({ status }) => status === 'exported');
}

export function isExportedOrQueued({ status }: Combination): boolean {
  return status === 'exported' || status === 'exporting';
}

/** Returns the takes of `combination` in playback order, without those that have been deleted. */
export function getCombinationTakes(project: Project, combination: Combination): Take[] {
  const takesById = getTakesById(project);
  return combination.takeIds.flatMap((takeId) => takesById.get(takeId) ?? []);
}

export function getCombinationClips(project: Project, combination: Combination): Clip[] {
  return getCombinationTakes(project, combination).map(getTakeClip);
}

/** Removes the matching combinations together with their export jobs. */
export function removeCombinations(
  project: Project,
  shouldRemove: (combination: Combination) => boolean,
): Project {
  const removedIds = new Set(project.combinations.filter(shouldRemove).map(({ id }) => id));
  if (removedIds.size === 0) {
    return project;
  }
  return {
    ...project,
    combinations: project.combinations.filter(({ id }) => !removedIds.has(id)),
    exportJobs: project.exportJobs.filter(({ combinationId }) => !removedIds.has(combinationId)),
  };
}

/**
 * Removes the candidates that no longer match the parts, and the export jobs that need a deleted take.
 * A combination that has an export record always stays.
 */
export function removeInvalidCombinations(project: Project): Project {
  const takesById = getTakesById(project);
  // The combination of the latest export record is still `exporting` while its video is being saved.
  const latestRecordedId = project.exports.at(-1)?.combinationId;
  return removeCombinations(project, (combination) => {
    if (combination.status === 'exported' || combination.id === latestRecordedId) {
      return false;
    }
    return combination.status === 'candidate'
      ? !matchesCurrentParts(combination, project, takesById)
      : combination.takeIds.some((takeId) => !takesById.has(takeId));
  });
}

function matchesCurrentParts(
  { takeIds }: Combination,
  { parts }: Project,
  takesById: ReadonlyMap<string, Take>,
): boolean {
  return (
    takeIds.length === parts.length &&
    takeIds.every((takeId, partIndex) => takesById.get(takeId)?.partId === parts[partIndex]?.id)
  );
}
