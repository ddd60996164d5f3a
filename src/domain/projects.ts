import { z } from 'zod';

import { DEFAULT_EXPORT_SETTINGS } from './exportSettings';
import { MAX_PROJECT_NAME_LENGTH } from './limits';
import type { Generators, Part, Project } from './model';
import type { PartFields } from './parts';

export const DEFAULT_PARTS: readonly PartFields[] = [
  { name: 'Hook', code: 'H' },
  { name: 'Body', code: 'D' },
  { name: 'Close', code: 'C' },
];

export const projectNameSchema = z
  .string()
  .trim()
  .min(1, 'Give your project a name.')
  .max(MAX_PROJECT_NAME_LENGTH, `Keep the name to ${MAX_PROJECT_NAME_LENGTH} characters or fewer.`);

export function createInitialParts(
  projectId: string,
  partFields: readonly PartFields[],
  generators: Generators,
): Part[] {
  return partFields.map(({ name, code }, position) => ({
    id: generators.createId(),
    projectId,
    name,
    code,
    position,
    colorIndex: position,
  }));
}

export function createProject(name: string, generators: Generators, partFields = DEFAULT_PARTS): Project {
  const id = generators.createId();
  const createdAt = generators.getCurrentTime().toISOString();
  return {
    ...DEFAULT_EXPORT_SETTINGS,
    id,
    name: projectNameSchema.parse(name),
    createdAt,
    updatedAt: createdAt,
    freeExportsUsed: 0,
    nextTakeIndexByCode: {},
    batchNumber: 0,
    samplingMode: 'uniform',
    parts: createInitialParts(id, partFields, generators),
    takes: [],
    combinations: [],
    exports: [],
    exportJobs: [],
  };
}

export function renameProject(project: Project, name: string): Project {
  return { ...project, name: projectNameSchema.parse(name) };
}
