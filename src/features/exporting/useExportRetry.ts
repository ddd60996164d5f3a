import { useRef } from 'react';

import { useToast } from '@/components/Toast';
import type { ExportJob } from '@/domain/model';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useRuntime } from '@/features/runtime/useRuntime';
import { retryExport } from '@/workflows/exporting/exportCommands';

/** Returns a function that retries failed jobs. Those beyond the free limit follow after a purchase. */
export function useExportRetry(projectId: string): (jobs: readonly ExportJob[]) => void {
  const runtime = useRuntime();
  const showToast = useToast();
  const blockedJobs = useRef<ExportJob[]>([]);

  function requeueJobs(jobs: readonly ExportJob[]): void {
    blockedJobs.current = [];
    for (const job of jobs) {
      // `not-failed` follows a double tap and needs no message.
      const result = retryExport(runtime, projectId, job.id);
      if (result === 'already-exported') showToast('That video was already exported.', 'info');
      if (result === 'limit-reached') blockedJobs.current.push(job);
    }
  }

  const openPaywall = usePaywall(() => requeueJobs(blockedJobs.current));

  return (jobs) => {
    requeueJobs(jobs);
    if (blockedJobs.current.length > 0) openPaywall('export-limit', projectId);
  };
}
