import { getJobsOverAllowance } from '@/domain/allowance';
import { failJob, updateExportJob } from '@/domain/exportOutcomes';
import { cancelJobs } from '@/domain/exportQueueing';
import type { ExportErrorCode } from '@/domain/model';
import { hasQueueInputChanged, selectIsPro, selectRunnableEntries, type QueueEntry } from '@/store/selectors';

import { enforceRenderCacheLimit } from '../renderCache';
import type { Runtime } from '../runtime';
import { checkTakeFiles } from '../takeFiles';
import { finishJob } from './finishJob';
import { JobRenderer } from './JobRenderer';
import { ProgressTracker } from './ProgressTracker';

/** Jobs that render at the same time, so that assembling one video overlaps encoding and saving others. */
const CONCURRENT_RENDER_COUNT = 4;

/**
 * Executes the export jobs in the store. It has no commands: adding a job to the store starts it, and
 * removing one cancels it. Only one job at a time is `running`, so file names, the free allowance and
 * the order in the photo library are decided serially.
 */
export class ExportQueue {
  private readonly runtime: Runtime;
  private readonly progressTracker: ProgressTracker;
  private readonly renderer: JobRenderer;

  constructor(runtime: Runtime) {
    this.runtime = runtime;
    this.progressTracker = new ProgressTracker(runtime);
    this.renderer = new JobRenderer(runtime.services, (entry, fraction) =>
      this.progressTracker.reportRenderProgress(entry, fraction),
    );
  }

  watchStore(): void {
    this.runtime.store.subscribe((state, previousState) => {
      if (hasQueueInputChanged(state, previousState)) {
        this.synchronizeWithStore();
      }
    });
  }

  private synchronizeWithStore(): void {
    const entries = selectRunnableEntries(this.runtime.store.getState());
    const leadingEntries = entries.slice(0, CONCURRENT_RENDER_COUNT);
    this.renderer.retainRenders(leadingEntries);
    this.progressTracker.trackEntries(entries);
    leadingEntries.forEach((entry) => this.renderer.ensureRender(entry));
    if (entries.length > 0 && !this.runtime.store.getState().isExportQueueRunning) {
      void this.runJobs();
    }
  }

  private async runJobs(): Promise<void> {
    const { services, store } = this.runtime;
    store.setState({ isExportQueueRunning: true });
    const releaseWakeLock = services.appLifecycle.acquireWakeLock();
    try {
      for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) {
        await this.runJob(entry);
      }
    } finally {
      releaseWakeLock();
      store.setState({ isExportQueueRunning: false });
    }
    await enforceRenderCacheLimit(this.runtime);
  }

  private findNextEntry(): QueueEntry | undefined {
    return selectRunnableEntries(this.runtime.store.getState())[0];
  }

  private async runJob(entry: QueueEntry): Promise<void> {
    const { projectWriter, store } = this.runtime;
    const { project, job } = entry;
    const isPro = selectIsPro(store.getState());
    const jobsOverAllowance = getJobsOverAllowance(project, isPro);
    if (jobsOverAllowance.length > 0) {
      projectWriter.updateProject(project.id, (current) => cancelJobs(current, jobsOverAllowance));
      return;
    }

    projectWriter.updateProject(project.id, (current) =>
      updateExportJob(current, job.id, { status: 'running' }),
    );
    const render = this.renderer.ensureRender(entry);
    const errorCode = await finishJob(this.runtime, { ...entry, render, usesFreeAllowance: !isPro });
    if (errorCode) {
      this.handleFailure(entry, errorCode);
    }
  }

  private handleFailure({ project, job }: QueueEntry, errorCode: ExportErrorCode): void {
    const { projectWriter, store } = this.runtime;
    // Without space, or without storage for their records, the remaining jobs would fail too.
    if (errorCode === 'no-space' || (errorCode === 'save-failed' && store.getState().hasSaveError)) {
      store.setState(({ pausedProjectIds }) => ({ pausedProjectIds: [...pausedProjectIds, project.id] }));
    }
    if (errorCode === 'source-missing') {
      void checkTakeFiles(this.runtime, project.id);
    }
    projectWriter.updateProject(project.id, (current) => failJob(current, job, errorCode));
  }
}
