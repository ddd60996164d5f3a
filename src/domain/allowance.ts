import { sortBy } from 'es-toolkit';

import { getCandidates } from './combinations';
import { getPendingJobs } from './exportJobs';
import { FREE_EXPORT_LIMIT } from './limits';
import type { Combination, ExportJob, Project } from './model';

export function countFreeExportsLeft(project: Project): number {
  return Math.max(0, FREE_EXPORT_LIMIT - project.freeExportsUsed);
}

/** Returns how many more jobs may be queued. Each pending job reserves one free export. */
export function getQueueAllowance(project: Project, isPro: boolean): number {
  return isPro ? Infinity : Math.max(0, countFreeExportsLeft(project) - getPendingJobs(project).length);
}

/** Returns the candidates that "Export all" would queue now. */
export function getExportableCandidates(project: Project, isPro: boolean): Combination[] {
  return getCandidates(project).slice(0, getQueueAllowance(project, isPro));
}

/** Returns the pending jobs beyond the free limit, which exist when Pro ends after they were queued. */
export function getJobsOverAllowance(project: Project, isPro: boolean): ExportJob[] {
  return isPro ? [] : sortBy(getPendingJobs(project), ['order']).slice(countFreeExportsLeft(project));
}
