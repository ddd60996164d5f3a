import { updateExport } from '@/domain/exportOutcomes';
import { createSlug } from '@/domain/fileNames';
import { createHistoryCsv } from '@/domain/historyCsv';
import type { ExportRecord, Project } from '@/domain/model';

import { isDiskFull } from './diskSpace';
import { confirmSave } from './exporting/exportFiles';
import type { Runtime } from './runtime';
import { shareText, type ShareResult } from './sharing';

export type SaveExportResult = 'saved' | 'permission-denied' | 'missing' | 'no-space' | 'save-failed';

export type ExportResults = Pick<ExportRecord, 'isPosted' | 'viewCount' | 'saleCount'>;

/**
 * Saves an already exported video to the photo library. This never costs a free export.
 * Concurrent calls for one video share one save.
 */
export function saveExportToPhotos(
  runtime: Runtime,
  projectId: string,
  record: ExportRecord,
): Promise<SaveExportResult> {
  const { photoSavesByPath } = runtime;
  const result =
    photoSavesByPath.get(record.outputUri) ??
    saveVideo(runtime, projectId, record).finally(() => photoSavesByPath.delete(record.outputUri));
  photoSavesByPath.set(record.outputUri, result);
  return result;
}

async function saveVideo(
  runtime: Runtime,
  projectId: string,
  record: ExportRecord,
): Promise<SaveExportResult> {
  const { projectWriter, services } = runtime;
  try {
    if (!(await services.fileStorage.hasFile(record.outputUri))) {
      return 'missing';
    }
    if ((await services.photoLibrary.requestPermission()) === 'denied') {
      return 'permission-denied';
    }
    await services.photoLibrary.saveVideo(record.outputUri);
  } catch (error) {
    services.logError(`Saving export ${record.id} to the photo library failed`, error);
    const errorCode = (await isDiskFull(services)) ? 'no-space' : 'save-failed';
    projectWriter.updateProject(projectId, (project) =>
      updateExport(project, record.id, { error: errorCode }),
    );
    return errorCode;
  }
  await confirmSave(runtime, projectId, record);
  return 'saved';
}

export function updateExportResults(
  runtime: Runtime,
  projectId: string,
  exportId: string,
  results: Partial<ExportResults>,
): void {
  runtime.projectWriter.editProject(projectId, (project) => updateExport(project, exportId, results));
}

export function shareHistoryCsv(runtime: Runtime, project: Project): Promise<ShareResult> {
  return shareText(runtime, `${createSlug(project.name)}_history.csv`, createHistoryCsv(project), 'text/csv');
}
