import { getCandidates } from '@/domain/combinations';
import type { Project } from '@/domain/model';
import * as partRules from '@/domain/parts';

import type { Runtime } from './runtime';

export interface PartChangeResult {
  discardedCandidateCount: number;
}

export function addPart(runtime: Runtime, projectId: string, fields: partRules.PartFields): PartChangeResult {
  return changeParts(runtime, projectId, (project) =>
    partRules.addPart(project, fields, runtime.services.generators),
  );
}

export function renamePart(
  runtime: Runtime,
  projectId: string,
  partId: string,
  fields: partRules.PartFields,
): void {
  runtime.projectWriter.editProject(projectId, (project) => partRules.renamePart(project, partId, fields));
}

/** Cancels the exports that need the part's takes and deletes their files. */
export function deletePart(runtime: Runtime, projectId: string, partId: string): PartChangeResult {
  return changeParts(runtime, projectId, (project) => partRules.deletePart(project, partId));
}

export function reorderParts(
  runtime: Runtime,
  projectId: string,
  orderedPartIds: readonly string[],
): PartChangeResult {
  return changeParts(runtime, projectId, (project) => partRules.reorderParts(project, orderedPartIds));
}

function changeParts(
  runtime: Runtime,
  projectId: string,
  applyChange: (project: Project) => Project,
): PartChangeResult {
  let discardedCandidateCount = 0;
  runtime.projectWriter.editProject(projectId, (project) => {
    const changedProject = applyChange(project);
    discardedCandidateCount = getCandidates(project).length - getCandidates(changedProject).length;
    return changedProject;
  });
  return { discardedCandidateCount };
}
