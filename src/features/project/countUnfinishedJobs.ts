import type { Project } from '@/domain/model';

/** Counts the queued, running and failed export jobs. */
export function countUnfinishedJobs(project: Project): number {
  return project.exportJobs.filter(({ status }) => status !== 'completed').length;
}
