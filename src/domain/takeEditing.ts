import { invariant } from 'es-toolkit';

import { removeInvalidCombinations } from './combinations';
import { MAX_TAKES_PER_PART } from './limits';
import type { Project, Take } from './model';
import { getRecord } from './records';
import { getPartTakes } from './takes';

/** The fields of a take that come from analysing its file. */
export type AnalyzedTake = Omit<
  Take,
  'partId' | 'index' | 'trimStartMs' | 'trimEndMs' | 'trimMode' | 'selection'
>;

export function addTake(project: Project, partId: string, analyzedTake: AnalyzedTake): Project {
  invariant(
    getPartTakes(project, partId).length < MAX_TAKES_PER_PART,
    `Part ${partId} already has the maximum of ${MAX_TAKES_PER_PART} takes`,
  );
  const { code } = getRecord(project.parts, partId);
  const index = project.nextTakeIndexByCode[code] ?? 1;
  const take: Take = {
    ...analyzedTake,
    partId,
    index,
    trimStartMs: analyzedTake.autoStartMs,
    trimEndMs: analyzedTake.autoEndMs,
    trimMode: 'auto',
    selection: 'included',
  };
  return {
    ...project,
    nextTakeIndexByCode: { ...project.nextTakeIndexByCode, [code]: index + 1 },
    takes: [...project.takes, take],
  };
}

/** Also removes the candidates and export jobs that need the take. Export history stays. */
export function deleteTake(project: Project, takeId: string): Project {
  return removeInvalidCombinations({ ...project, takes: project.takes.filter((take) => take.id !== takeId) });
}
