import { getJobClips } from '@/domain/exportJobs';
import type { SandboxPath } from '@/domain/sandboxPaths';
import type { Services } from '@/services/services';
import type { QueueEntry } from '@/store/selectors';

import { assertVideoFits } from './storageCheck';

export type RenderOutcome =
  /** `path` is a temporary file. It is deleted when the job leaves the queue, unless it has been moved. */
  | { status: 'rendered'; path: SandboxPath }
  /** `path` is the job's `renderedFileUri`. */
  | { status: 'reused'; path: SandboxPath }
  | { status: 'failed'; error: unknown };

export interface JobRender {
  /** Never rejects. */
  outcome: Promise<RenderOutcome>;
  abortController: AbortController;
}

/** Keeps one render per job for the jobs at the head of the queue. */
export class JobRenderer {
  private readonly services: Services;
  private readonly onProgress: (entry: QueueEntry, fraction: number) => void;
  private readonly rendersByJobId = new Map<string, JobRender>();

  constructor(services: Services, onProgress: (entry: QueueEntry, fraction: number) => void) {
    this.services = services;
    this.onProgress = onProgress;
  }

  /** Returns the render of `entry`, and starts it if necessary. */
  ensureRender(entry: QueueEntry): JobRender {
    let render = this.rendersByJobId.get(entry.job.id);
    if (!render) {
      const abortController = new AbortController();
      render = { abortController, outcome: this.renderJob(entry, abortController.signal) };
      this.rendersByJobId.set(entry.job.id, render);
    }
    return render;
  }

  /** Aborts and discards the render of every job that is not in `entries`. */
  retainRenders(entries: readonly QueueEntry[]): void {
    for (const [jobId, render] of this.rendersByJobId) {
      if (!entries.some(({ job }) => job.id === jobId)) {
        this.rendersByJobId.delete(jobId);
        render.abortController.abort();
        void this.deleteTemporaryOutput(render);
      }
    }
  }

  private async renderJob(entry: QueueEntry, signal: AbortSignal): Promise<RenderOutcome> {
    const { fileStorage, mediaProcessor } = this.services;
    const { project, job } = entry;
    const reportProgress = (fraction: number): void => {
      if (!signal.aborted) {
        this.onProgress(entry, fraction);
      }
    };
    try {
      if (job.renderedFileUri && (await fileStorage.hasFile(job.renderedFileUri))) {
        reportProgress(1);
        return { status: 'reused', path: job.renderedFileUri };
      }
      const clips = getJobClips(project, job);
      await assertVideoFits(this.services, clips, job.settings);
      const path = await mediaProcessor.render(clips, job.settings, reportProgress, signal);
      return { status: 'rendered', path };
    } catch (error) {
      return { status: 'failed', error };
    }
  }

  private async deleteTemporaryOutput(render: JobRender): Promise<void> {
    const outcome = await render.outcome;
    if (outcome.status === 'rendered') {
      await this.services.fileStorage
        .deleteFile(outcome.path)
        .catch((error: unknown) => this.services.logError(`Deleting ${outcome.path} failed`, error));
    }
  }
}
