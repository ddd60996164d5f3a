import type { Combination, ExportJob, ExportRecord, Part, Project, Take } from '@/domain/model';
import { canAddPart, canChangePartCode, canDeletePart } from '@/domain/parts';
import { generateBatch, regenerateCandidate, removeCandidate } from '@/workflows/batches';
import { purchasePro, restorePurchases } from '@/workflows/entitlement';
import { startBatchPreparation } from '@/workflows/exporting/batchPreparation';
import * as exportCommands from '@/workflows/exporting/exportCommands';
import { saveExportToPhotos, shareHistoryCsv, updateExportResults } from '@/workflows/history';
import { dismissImportFailures, pickTakes } from '@/workflows/importing/importTakes';
import * as parts from '@/workflows/parts';
import * as projects from '@/workflows/projects';
import { clearRenderCache } from '@/workflows/renderCache';
import type { Runtime } from '@/workflows/runtime';
import { shareVideos } from '@/workflows/sharing';
import { checkTakeFiles } from '@/workflows/takeFiles';
import * as takes from '@/workflows/takes';

import type { SimulatedDevice } from './SimulatedDevice';

/** Random records as the screen last displayed them. Both taps of a double tap receive the same values. */
export interface ActionContext {
  device: SimulatedDevice;
  runtime: Runtime;
  project: Project;
  part: Part;
  take?: Take;
  candidate?: Combination;
  failedJob?: ExportJob;
  historyEntry?: { record: ExportRecord; combination: Combination };
  isSecondTap: boolean;
  pickElement: <T>(elements: readonly T[]) => T;
}

const PROJECT_NAMES = ['Glow serum launch', 'Glow serum launch!', 'Tea'];
const PART_FIELDS = ['H', 'D', 'C'].map((code) => ({ name: `Part ${code}`, code }));

function getUnusedPartFields(project: Project) {
  return PART_FIELDS.filter(({ code }) => project.parts.every((part) => part.code !== code));
}

/** Each action has the precondition that its screen has. Nothing awaits the returned promises. */
export const USER_ACTIONS = {
  createProject: ({ runtime, pickElement }) =>
    projects.createProject(runtime, pickElement(PROJECT_NAMES), PART_FIELDS.slice(0, pickElement([1, 2]))),
  openProject: ({ runtime, project }) => checkTakeFiles(runtime, project.id),
  renameProject: ({ runtime, project, pickElement }) =>
    projects.renameProject(runtime, project.id, pickElement(PROJECT_NAMES)),
  deleteProject({ device, runtime, project }) {
    device.oracle.deletedIds.add(project.id);
    projects.deleteProject(runtime, project.id);
  },
  changeExportSettings: ({ runtime, project, pickElement }) =>
    projects.updateExportSettings(runtime, project.id, { codec: pickElement(['H264', 'HEVC']) }),
  changeSamplingMode: ({ runtime, project, pickElement }) =>
    projects.setSamplingMode(runtime, project.id, pickElement(['uniform', 'balanced'])),

  addPart({ runtime, project, pickElement, isSecondTap }) {
    const fields = pickElement(getUnusedPartFields(project));
    // The form ignores a second submission.
    if (fields && canAddPart(project) && !isSecondTap) {
      parts.addPart(runtime, project.id, fields);
    }
  },
  renamePart({ runtime, project, part, pickElement }) {
    const newFields = canChangePartCode(project, part.id) && pickElement(getUnusedPartFields(project));
    parts.renamePart(runtime, project.id, part.id, newFields || { name: 'Renamed', code: part.code });
  },
  deletePart({ device, runtime, project, part }) {
    if (canDeletePart(project)) {
      device.oracle.deletedIds.add(part.id);
      parts.deletePart(runtime, project.id, part.id);
    }
  },
  reorderParts: ({ runtime, project }) =>
    parts.reorderParts(runtime, project.id, project.parts.map(({ id }) => id).reverse()),

  addTakes({ device, runtime, project, part, pickElement }) {
    const emptyPart = project.parts.find(({ id }) => project.takes.every(({ partId }) => partId !== id));
    device.services.photoLibrary.setSelection(pickElement([['a.mp4'], ['a.mp4', 'b.mov']]));
    return pickTakes(runtime, emptyPart ?? part);
  },
  dismissImportFailures: ({ runtime, part }) => dismissImportFailures(runtime, part.id),
  trimTake({ runtime, project, take, pickElement }) {
    const startMs = pickElement([0, 2000, 3500]);
    return take && takes.trimTake(runtime, project.id, take.id, { startMs, endMs: startMs + 1000 });
  },
  resetTrim: ({ runtime, project, take }) => take && takes.resetTakeTrim(runtime, project.id, take.id),
  selectTake: ({ runtime, project, take, pickElement }) =>
    take && takes.setTakeSelection(runtime, project.id, take.id, pickElement(['pinned', 'skipped'])),
  pinOnlyTake: ({ runtime, project, take }) => take && takes.pinOnlyTake(runtime, project.id, take.id),
  clearTakeSelection: ({ runtime, project }) => takes.clearTakeSelection(runtime, project.id),
  deleteTake({ device, runtime, project, take }) {
    if (take) {
      device.oracle.deletedIds.add(take.id);
      takes.deleteTake(runtime, project.id, take.id);
    }
  },

  generateBatch: ({ runtime, project, pickElement }) =>
    generateBatch(runtime, project.id, pickElement([1, 2, 5, 10])),
  regenerateCandidate: ({ runtime, project, candidate }) =>
    candidate && regenerateCandidate(runtime, project.id, candidate.id),
  removeCandidate: ({ runtime, project, candidate }) =>
    candidate && removeCandidate(runtime, project.id, candidate.id),
  reviewBatch({ device, runtime, project }) {
    device.stopBatchPreparation?.();
    device.stopBatchPreparation = startBatchPreparation(runtime, project.id);
  },

  exportAll: ({ runtime, project }) => exportCommands.exportCandidates(runtime, project.id),
  stopExports: ({ runtime, project }) => exportCommands.stopExports(runtime, project.id),
  resumeExports: ({ runtime, project }) => exportCommands.resumeExports(runtime, project.id),
  retryExport: ({ runtime, project, failedJob }) =>
    failedJob && exportCommands.retryExport(runtime, project.id, failedJob.id),
  dismissFailedExports: ({ runtime, project }) => exportCommands.dismissFailedExports(runtime, project.id),

  saveFromHistory({ device, runtime, project, historyEntry, isSecondTap }) {
    if (historyEntry && !isSecondTap) {
      device.oracle.manuallySavedKeys.push(historyEntry.combination.takeIds.join());
    }
    return historyEntry && saveExportToPhotos(runtime, project.id, historyEntry.record);
  },
  shareFromHistory: ({ runtime, historyEntry }) =>
    historyEntry && shareVideos(runtime, [historyEntry.record.outputUri]),
  shareHistoryCsv: ({ runtime, project }) => shareHistoryCsv(runtime, project),
  enterResults: ({ runtime, project, historyEntry }) =>
    historyEntry &&
    updateExportResults(runtime, project.id, historyEntry.record.id, { isPosted: true, viewCount: 12_400 }),

  purchasePro({ device, runtime, pickElement }) {
    device.services.entitlementService.setNextResult(pickElement(['success', 'success', 'pending']));
    return purchasePro(runtime);
  },
  restorePurchases: ({ runtime }) => restorePurchases(runtime),
  // The Settings screen handles the rejection.
  clearRenderCache: ({ runtime }) => Promise.allSettled([clearRenderCache(runtime)]),
  retrySavingChanges: ({ runtime }) => runtime.projectWriter.saveChanges(),
} satisfies Record<string, (context: ActionContext) => unknown>;
