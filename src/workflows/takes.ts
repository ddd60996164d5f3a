import type { Take, TakeSelection, TrimRange } from '@/domain/model';
import { updateRecord } from '@/domain/records';
import * as takeRules from '@/domain/takeEditing';
import * as selectionRules from '@/domain/takeSelection';
import { applyAutoTrim, applyManualTrim, getTrimRange } from '@/domain/trims';

import type { Runtime } from './runtime';
import { writeThumbnail } from './takeFiles';

/** Cancels the exports that need the take and deletes its files. */
export function deleteTake(runtime: Runtime, projectId: string, takeId: string): void {
  runtime.projectWriter.editProject(projectId, (project) => takeRules.deleteTake(project, takeId));
}

export function trimTake(runtime: Runtime, projectId: string, takeId: string, trimRange: TrimRange): void {
  changeTrim(runtime, projectId, takeId, (take) => applyManualTrim(take, trimRange));
}

export function resetTakeTrim(runtime: Runtime, projectId: string, takeId: string): void {
  changeTrim(runtime, projectId, takeId, applyAutoTrim);
}

export function setTakeSelection(
  runtime: Runtime,
  projectId: string,
  takeId: string,
  selection: TakeSelection,
): void {
  runtime.projectWriter.editProject(projectId, (project) =>
    selectionRules.setTakeSelection(project, takeId, selection),
  );
}

export function pinOnlyTake(runtime: Runtime, projectId: string, takeId: string): void {
  runtime.projectWriter.editProject(projectId, (project) => selectionRules.pinOnlyTake(project, takeId));
}

export function clearTakeSelection(runtime: Runtime, projectId: string): void {
  runtime.projectWriter.editProject(projectId, selectionRules.clearTakeSelection);
}

function findTake({ store }: Runtime, projectId: string, takeId: string): Take | undefined {
  const project = store.getState().projectsById.get(projectId);
  return project?.takes.find(({ id }) => id === takeId);
}

function changeTrim(
  runtime: Runtime,
  projectId: string,
  takeId: string,
  applyTrim: (take: Take) => Take,
): void {
  const oldTake = findTake(runtime, projectId, takeId);
  if (!oldTake) {
    return;
  }
  const take = applyTrim(oldTake);
  runtime.projectWriter.editProject(projectId, (project) => ({
    ...project,
    takes: updateRecord(project.takes, takeId, take),
  }));
  if (!isWithinTrim(take, take.thumbnailTimeMs)) {
    // The priority puts the thumbnail ahead of waiting imports.
    void runtime.takeFileQueue.add(() => replaceThumbnail(runtime, projectId, take), { priority: 1 });
  }
}

function isWithinTrim(take: Take, timeMs: number): boolean {
  return timeMs >= take.trimStartMs && timeMs < take.trimEndMs;
}

async function replaceThumbnail(runtime: Runtime, projectId: string, take: Take): Promise<void> {
  try {
    const thumbnail = await writeThumbnail(runtime.services, take, getTrimRange(take));
    const currentTake = findTake(runtime, projectId, take.id);
    if (currentTake && isWithinTrim(currentTake, thumbnail.thumbnailTimeMs)) {
      runtime.projectWriter.updateProject(projectId, (project) => ({
        ...project,
        takes: updateRecord(project.takes, take.id, thumbnail),
      }));
    } else {
      await runtime.services.fileStorage.deleteFile(thumbnail.thumbnailUri);
    }
  } catch (error) {
    runtime.services.logError(`Replacing the thumbnail of take ${take.id} failed`, error);
  }
}
