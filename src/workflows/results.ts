import { createSlug } from '@/domain/fileNames';
import { createHistoryCsv } from '@/domain/historyCsv';
import type { Project } from '@/domain/model';
import * as selectionRules from '@/domain/takeSelection';

import type { Runtime } from './runtime';
import { shareText, type ShareResult } from './sharing';

export function shareHistoryCsv(runtime: Runtime, project: Project): Promise<ShareResult> {
  return shareText(runtime, `${createSlug(project.name)}_history.csv`, createHistoryCsv(project), 'text/csv');
}

export function pinOnlyTake(runtime: Runtime, projectId: string, takeId: string): void {
  runtime.projectWriter.editProject(projectId, (project) => selectionRules.pinOnlyTake(project, takeId));
}
