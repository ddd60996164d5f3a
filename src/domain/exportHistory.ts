import { getCombinationTakes, getExportedCombinations } from './combinations';
import type { Combination, ExportRecord, Project, Take } from './model';
import { indexById } from './records';

export interface HistoryEntry {
  record: ExportRecord;
  combination: Combination;
  /** The takes of the video that still exist, in playback order. */
  takes: Take[];
  isSourceRemoved: boolean;
}

/** Returns the finished exports, newest first. */
export function getExportHistory(project: Project): HistoryEntry[] {
  const combinationsById = indexById(getExportedCombinations(project));
  const entries = project.exports.flatMap((record) => {
    const combination = combinationsById.get(record.combinationId);
    if (!combination) {
      return [];
    }
    const takes = getCombinationTakes(project, combination);
    return { record, combination, takes, isSourceRemoved: takes.length < combination.takeIds.length };
  });
  return entries.reverse();
}

/** Returns the exports whose file in the sandbox may be the user's only copy. */
export function getUnsavedExports(project: Project): ExportRecord[] {
  return project.exports.filter(({ saveStatus }) => saveStatus !== 'saved');
}
