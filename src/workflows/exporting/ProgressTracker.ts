import { pick, sum, uniq, zip } from 'es-toolkit';

import { getDistinctClips } from '@/domain/clips';
import { getJobClips, getPendingJobs } from '@/domain/exportJobs';
import type { Project } from '@/domain/model';
import { estimateRemainingMs, estimateVideoWork } from '@/domain/workEstimates';
import type { ExportProgress } from '@/store/appStore';
import type { QueueEntry } from '@/store/selectors';

import type { Runtime } from '../runtime';

/** The jobs of one project that were pending when it last gained a job. */
interface WorkPlan {
  jobIds: readonly string[];
  /** Relative work of each of `jobIds`. Empty until the segment cache has been checked. */
  jobWork: readonly number[];
  /** The progress that was reached before this plan. */
  startFraction: number;
  /** Time of the first progress event, because the jobs can wait behind another project. */
  startedAtMs: number | null;
}

/** Publishes the render progress of each job and the overall progress of each project. */
export class ProgressTracker {
  private readonly runtime: Runtime;
  private plansByProjectId: Record<string, WorkPlan> = {};
  private runnableJobIds = new Set<string>();

  constructor(runtime: Runtime) {
    this.runtime = runtime;
  }

  trackEntries(runnableEntries: readonly QueueEntry[]): void {
    const projectIds = uniq(runnableEntries.map(({ project }) => project.id));
    const newEntries = runnableEntries.filter(({ job }) => !this.runnableJobIds.has(job.id));
    this.runnableJobIds = new Set(runnableEntries.map(({ job }) => job.id));
    this.plansByProjectId = pick(this.plansByProjectId, projectIds);
    this.runtime.store.setState((state) => ({
      renderProgressByJobId: pick(state.renderProgressByJobId, [...this.runnableJobIds]),
      exportProgressByProjectId: pick(state.exportProgressByProjectId, projectIds),
    }));
    new Set(newEntries.map(({ project }) => project)).forEach((project) => void this.planWork(project));
    projectIds.forEach((projectId) => this.publishProgress(projectId));
  }

  reportRenderProgress({ project, job }: QueueEntry, fraction: number): void {
    const plan = this.plansByProjectId[project.id];
    if (plan) {
      plan.startedAtMs ??= this.getCurrentTimeMs();
    }
    this.runtime.store.setState(({ renderProgressByJobId }) => ({
      renderProgressByJobId: { ...renderProgressByJobId, [job.id]: fraction },
    }));
    this.publishProgress(project.id);
  }

  private async planWork(project: Project): Promise<void> {
    const { services, store } = this.runtime;
    const jobs = getPendingJobs(project);
    const finishedFraction = 1 - jobs.length / project.exportJobs.length;
    const startFraction =
      store.getState().exportProgressByProjectId[project.id]?.fraction ?? finishedFraction;
    const plan: WorkPlan = {
      jobIds: jobs.map(({ id }) => id),
      jobWork: [],
      startFraction,
      startedAtMs: null,
    };
    this.plansByProjectId[project.id] = plan;
    this.setProgress(project.id, { fraction: startFraction, remainingMs: null });

    const videos = jobs.map((job) => getJobClips(project, job));
    const clips = getDistinctClips(videos);
    const uncachedClips = await services.mediaProcessor
      .findUncachedClips(clips, jobs[0]?.settings ?? project)
      .catch(() => clips);
    plan.jobWork = estimateVideoWork(videos, uncachedClips);
    this.publishProgress(project.id);
  }

  private publishProgress(projectId: string): void {
    const { exportProgressByProjectId, renderProgressByJobId } = this.runtime.store.getState();
    const plan = this.plansByProjectId[projectId];
    const previous = exportProgressByProjectId[projectId];
    if (!plan || !previous || plan.jobWork.length === 0) {
      return;
    }
    const finishedWork = zip(plan.jobIds, plan.jobWork).map(([jobId, work]) =>
      this.runnableJobIds.has(jobId) ? work * (renderProgressByJobId[jobId] ?? 0) : work,
    );
    const planFraction = sum(finishedWork) / sum(plan.jobWork);
    const elapsedMs = plan.startedAtMs === null ? 0 : this.getCurrentTimeMs() - plan.startedAtMs;
    this.setProgress(projectId, {
      fraction: Math.max(previous.fraction, plan.startFraction + (1 - plan.startFraction) * planFraction),
      remainingMs: estimateRemainingMs(planFraction, elapsedMs, previous.remainingMs),
    });
  }

  private setProgress(projectId: string, progress: ExportProgress): void {
    this.runtime.store.setState(({ exportProgressByProjectId }) => ({
      exportProgressByProjectId: { ...exportProgressByProjectId, [projectId]: progress },
    }));
  }

  private getCurrentTimeMs(): number {
    return this.runtime.services.generators.getCurrentTime().getTime();
  }
}
