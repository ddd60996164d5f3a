import * as batchRules from '@/domain/batches';
import { getCandidates } from '@/domain/combinations';

import type { Runtime } from './runtime';

/** Returns the number of new candidates. When it is 0, the previous candidates stay. */
export function generateBatch(runtime: Runtime, projectId: string, batchSize: number): number {
  let generatedCount = 0;
  runtime.projectWriter.editProject(projectId, (project) => {
    const changedProject = batchRules.replaceCandidates(project, batchSize, runtime.services.generators);
    generatedCount = changedProject === project ? 0 : getCandidates(changedProject).length;
    return changedProject;
  });
  return generatedCount;
}

/** Returns false when no unused combination is left. The new candidate has a new id and the same position. */
export function regenerateCandidate(runtime: Runtime, projectId: string, candidateId: string): boolean {
  let isReplaced = false;
  runtime.projectWriter.editProject(projectId, (project) => {
    const changedProject = batchRules.replaceCandidate(project, candidateId, runtime.services.generators);
    isReplaced = changedProject !== project;
    return changedProject;
  });
  return isReplaced;
}

export function removeCandidate(runtime: Runtime, projectId: string, candidateId: string): void {
  runtime.projectWriter.editProject(projectId, (project) => batchRules.removeCandidate(project, candidateId));
}
