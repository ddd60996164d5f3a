import { invariant, range, sortBy } from 'es-toolkit';
import { z } from 'zod';

import { removeInvalidCombinations } from './combinations';
import { MAX_PART_COUNT, MAX_PART_NAME_LENGTH } from './limits';
import type { Generators, Part, Project } from './model';
import { getNextSequenceNumber, getRecord, updateRecord } from './records';
import { getPartTakes } from './takes';

export type PartFields = Pick<Part, 'name' | 'code'>;

const partNameSchema = z
  .string()
  .trim()
  .min(1, 'Give this part a name.')
  .max(MAX_PART_NAME_LENGTH, `Keep the name to ${MAX_PART_NAME_LENGTH} characters or fewer.`);

export const partCodeSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z]{1,2}$/, 'Use one or two letters from A to Z.')
  .toUpperCase();

/** Validates a new part of `project`, or the changed fields of the part `editedPartId`. */
export function createPartFieldsSchema(
  project: Project,
  editedPartId?: string,
): z.ZodType<PartFields, PartFields> {
  const uniqueCodeSchema = partCodeSchema.superRefine((code, context) => {
    const conflictingPart = project.parts.find((part) => part.code === code && part.id !== editedPartId);
    if (conflictingPart) {
      context.addIssue(`${conflictingPart.name} already uses ${code}.`);
    }
  });
  return z.object({ name: partNameSchema, code: uniqueCodeSchema });
}

export function canAddPart(project: Project): boolean {
  return project.parts.length < MAX_PART_COUNT;
}

export function canDeletePart(project: Project): boolean {
  return project.parts.length > 1;
}

/** The code of a part that has takes is fixed, because file names identify each take by it. */
export function canChangePartCode(project: Project, partId: string): boolean {
  return getPartTakes(project, partId).length === 0;
}

export function getUnusedColorIndex(project: Project): number {
  const usedIndexes = project.parts.map((part) => part.colorIndex);
  return range(usedIndexes.length).find((index) => !usedIndexes.includes(index)) ?? usedIndexes.length;
}

export function addPart(project: Project, fields: PartFields, generators: Generators): Project {
  invariant(canAddPart(project), `Project ${project.id} already has the maximum of ${MAX_PART_COUNT} parts`);
  const part: Part = {
    ...createPartFieldsSchema(project).parse(fields),
    id: generators.createId(),
    projectId: project.id,
    position: getNextSequenceNumber(project.parts.map(({ position }) => position)),
    colorIndex: getUnusedColorIndex(project),
  };
  return removeInvalidCombinations({ ...project, parts: [...project.parts, part] });
}

export function renamePart(project: Project, partId: string, fields: PartFields): Project {
  const validFields = createPartFieldsSchema(project, partId).parse(fields);
  invariant(
    validFields.code === getRecord(project.parts, partId).code || canChangePartCode(project, partId),
    `Part ${partId} has takes, so its code cannot change to ${validFields.code}`,
  );
  return { ...project, parts: updateRecord(project.parts, partId, validFields) };
}

export function deletePart(project: Project, partId: string): Project {
  const parts = project.parts.filter((part) => part.id !== partId);
  invariant(parts.length > 0, `Part ${partId} is the last part of project ${project.id}`);
  const takes = project.takes.filter((take) => take.partId !== partId);
  return removeInvalidCombinations({ ...project, parts, takes });
}

export function reorderParts(project: Project, orderedPartIds: readonly string[]): Project {
  const orderedParts = sortBy(project.parts, [(part) => orderedPartIds.indexOf(part.id)]);
  const parts = orderedParts.map((part, position) => ({ ...part, position }));
  return removeInvalidCombinations({ ...project, parts });
}
