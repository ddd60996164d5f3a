import type { Project, Take, TakeSelection } from './model';
import { getRecord, updateRecord } from './records';
import { getPartTakes } from './takes';

/** Returns the takes of a part that new batches may use. */
export function getSelectedTakes(project: Project, partId: string): Take[] {
  const takes = getPartTakes(project, partId);
  const pinnedTake = takes.find((take) => take.selection === 'pinned');
  return pinnedTake ? [pinnedTake] : takes.filter((take) => take.selection !== 'skipped');
}

export function hasTakeSelection(project: Project): boolean {
  return project.takes.some((take) => take.selection !== 'included');
}

/** Returns whether the part of `take` has another take that is not skipped. */
export function canSkipTake(project: Project, take: Take): boolean {
  return getPartTakes(project, take.partId).some(
    ({ id, selection }) => id !== take.id && selection !== 'skipped',
  );
}

/** Pinning a take unpins the other takes of its part. */
export function setTakeSelection(project: Project, takeId: string, selection: TakeSelection): Project {
  const { partId } = getRecord(project.takes, takeId);
  const takes =
    selection === 'pinned'
      ? includeTakes(project.takes, (take) => take.partId === partId && take.selection === 'pinned')
      : project.takes;
  return { ...project, takes: updateRecord(takes, takeId, { selection }) };
}

/** Pins one take and unpins those of every other part, so that it combines with all of their takes. */
export function pinOnlyTake(project: Project, takeId: string): Project {
  const takes = includeTakes(project.takes, (take) => take.selection === 'pinned');
  return setTakeSelection({ ...project, takes }, takeId, 'pinned');
}

export function clearTakeSelection(project: Project): Project {
  return { ...project, takes: includeTakes(project.takes, (take) => take.selection !== 'included') };
}

function includeTakes(takes: readonly Take[], shouldInclude: (take: Take) => boolean): Take[] {
  return takes.map((take) => (shouldInclude(take) ? { ...take, selection: 'included' } : take));
}
