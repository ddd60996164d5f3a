import { sortBy } from 'es-toolkit';

import { countFreeExportsLeft, getQueueAllowance } from '@/domain/allowance';
import { getCandidates } from '@/domain/combinations';
import { findJobExport, getPendingJobs } from '@/domain/exportJobs';
import type { Combination, ExportJob, ExportRecord, Project } from '@/domain/model';

/** `failed`: the queue has ended with at least one failed job. `empty`: there is nothing to show. */
export type ExportPhase = 'running' | 'paused' | 'stopped' | 'failed' | 'finished' | 'empty';

export interface ExportOverview {
  phase: ExportPhase;
  /** In queue order. */
  jobs: ExportJob[];
  pendingCount: number;
  failedJobs: ExportJob[];
  /** The records of the completed jobs, in queue order. */
  records: ExportRecord[];
  /** Those of `records` that were rendered without photo permission. */
  unsavedRecords: ExportRecord[];
  /** Candidates that the allowance permits to queue now. */
  exportableCandidates: Combination[];
  /** Candidates beyond the free limit. */
  blockedCandidates: Combination[];
  /** Every free export has been made, and candidates remain. */
  isLimitReached: boolean;
}

interface OverviewContext {
  isPro: boolean;
  isPaused: boolean;
  /** The user has pressed Stop since the screen opened. */
  wasStopped: boolean;
}

export function getExportOverview(project: Project, context: OverviewContext): ExportOverview {
  const jobs = sortBy(project.exportJobs, ['order']);
  const records = jobs
    .filter(({ status }) => status === 'completed')
    .flatMap((job) => findJobExport(project, job) ?? []);
  const candidates = getCandidates(project);
  const allowance = getQueueAllowance(project, context.isPro);
  const contents = {
    jobs,
    pendingCount: getPendingJobs(project).length,
    failedJobs: jobs.filter(({ status }) => status === 'failed'),
    records,
    unsavedRecords: records.filter(({ saveStatus }) => saveStatus === 'not-saved'),
    exportableCandidates: candidates.slice(0, allowance),
    blockedCandidates: candidates.slice(allowance),
    isLimitReached: !context.isPro && countFreeExportsLeft(project) === 0 && candidates.length > 0,
  };
  return { ...contents, phase: getPhase(contents, context) };
}

function getPhase(
  { jobs, pendingCount, failedJobs, exportableCandidates }: Omit<ExportOverview, 'phase'>,
  { isPaused, wasStopped }: OverviewContext,
): ExportPhase {
  if (pendingCount > 0) return isPaused ? 'paused' : 'running';
  if (exportableCandidates.length > 0 && (wasStopped || jobs.length === 0)) return 'stopped';
  if (failedJobs.length > 0) return 'failed';
  return jobs.length > 0 ? 'finished' : 'empty';
}
