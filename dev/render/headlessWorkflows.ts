import path from 'node:path';

import { invariant } from 'es-toolkit';

import type { Project } from '@/domain/model';
import { exportCandidates, type ExportStartResult } from '@/workflows/exporting/exportCommands';
import { importTakes, type ImportResult } from '@/workflows/importing/importTakes';
import { createProject } from '@/workflows/projects';
import type { Runtime } from '@/workflows/runtime';

import { getPartCodes, type TakeOption } from './renderOptions';

export type TakeImport = ImportResult & { sourcePath: string };

const PROJECT_NAME = 'render';

export function getProject({ store }: Runtime, projectId: string): Project {
  const project = store.getState().projectsById.get(projectId);
  invariant(project, `projectId ${projectId} does not exist`);
  return project;
}

/** Creates a project with the parts that `takes` name, and imports the takes in order. */
export async function importProject(
  runtime: Runtime,
  takes: readonly TakeOption[],
): Promise<{ projectId: string; takeImports: TakeImport[] }> {
  const partFields = getPartCodes(takes).map((code) => ({ name: code, code }));
  const project = createProject(runtime, PROJECT_NAME, partFields);

  const importsByTake = await Promise.all(
    takes.map(async ({ partCode, sourcePath }) => {
      const part = project.parts.find(({ code }) => code === partCode);
      invariant(part, `partCode ${partCode} does not exist`);
      const video = { uri: path.resolve(sourcePath), name: path.basename(sourcePath) };
      const results = await importTakes(runtime, part, [video]);
      return results.map((result) => ({ ...result, sourcePath }));
    }),
  );
  return { projectId: project.id, takeImports: importsByTake.flat() };
}

function waitUntilQueueStops({ store }: Runtime): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkQueue);
    checkQueue();

    function checkQueue(): void {
      if (store.getState().isExportQueueRunning) return;
      unsubscribe();
      resolve();
    }
  });
}

/** Runs "Export all" and resolves when the export queue has stopped. */
export async function exportBatch(runtime: Runtime, projectId: string): Promise<ExportStartResult> {
  const result = await exportCandidates(runtime, projectId);
  await waitUntilQueueStops(runtime);
  return result;
}
