import type { ExportSettings } from '@/domain/exportSettings';
import type { Project, SamplingMode } from '@/domain/model';
import type { PartFields } from '@/domain/parts';
import * as projectRules from '@/domain/projects';

import type { Runtime } from './runtime';

/** Without `partFields` the project starts with Hook, Body and Close. */
export function createProject(runtime: Runtime, name: string, partFields?: readonly PartFields[]): Project {
  const project = projectRules.createProject(name, runtime.services.generators, partFields);
  runtime.projectWriter.addProject(project);
  return project;
}

export function renameProject(runtime: Runtime, projectId: string, name: string): void {
  runtime.projectWriter.editProject(projectId, (project) => projectRules.renameProject(project, name));
}

/** Cancels the project's exports and deletes its takes, history and rendered files. */
export function deleteProject(runtime: Runtime, projectId: string): void {
  runtime.projectWriter.deleteProject(projectId);
}

export function updateExportSettings(
  runtime: Runtime,
  projectId: string,
  changes: Partial<ExportSettings>,
): void {
  runtime.projectWriter.editProject(projectId, (project) => ({ ...project, ...changes }));
}

export function setSamplingMode(runtime: Runtime, projectId: string, samplingMode: SamplingMode): void {
  runtime.projectWriter.editProject(projectId, (project) => ({ ...project, samplingMode }));
}
