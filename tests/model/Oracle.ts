import type { Project } from '@/domain/model';
import type { AppState } from '@/store/appStore';

/** The content of a simulated video file. */
export interface VideoContent {
  /** The take ids in playback order, joined by commas. */
  combinationKey: string;
  /** Differs between two renders of one combination. */
  renderId: string;
}

/**
 * Records what the user did, what the app displayed or reported as persisted, and what reached the photo
 * library. It survives process death and uses none of the app's rules.
 */
export class Oracle {
  readonly photoLibraryVideos: VideoContent[] = [];
  /** One combination key per "Save" in History. A double tap counts once. */
  readonly manuallySavedKeys: string[] = [];
  /** The projects, parts and takes that the user deleted. */
  readonly deletedIds = new Set<string>();
  /** The takes whose video file the simulation removed. */
  readonly damagedTakeIds = new Set<string>();
  /** The projects, parts, takes and exports that must exist unless they or an ancestor were deleted. */
  readonly confirmedIds = new Set<string>();
  readonly ancestorIdsById = new Map<string, string[]>();
  /** The keys have the form `<project id> <take code>`. */
  readonly takeIdsByCode = new Map<string, Set<string>>();
  /** The exports whose job started while the app displayed the free tier. */
  readonly freeExportIds = new Set<string>();
  readonly exportIdsOfCurrentProcess = new Set<string>();
  private runningJob: { id?: string; isFree?: boolean } = {};

  observeState(state: AppState, projects: Project[]) {
    const job = projects.flatMap(({ exportJobs }) => exportJobs).find(({ status }) => status === 'running');
    if (job?.id !== this.runningJob.id) {
      this.runningJob = { id: job?.id, isFree: !state.entitlement?.isPro };
    }
    for (const project of projects) {
      this.observeTakes(project);
      this.observeExports(project);
    }
  }

  confirmProjects(projects: Project[]) {
    for (const project of projects) {
      [project, ...project.parts, ...project.takes].forEach(({ id }) => this.confirmedIds.add(id));
    }
  }

  /** A take that was never persisted dies with its process, and no video carries its code. */
  observeProcessDeath() {
    this.exportIdsOfCurrentProcess.clear();
    for (const [code, takeIds] of this.takeIdsByCode) {
      this.takeIdsByCode.set(code, new Set([...takeIds].filter((id) => this.confirmedIds.has(id))));
    }
  }

  isDeleted(id: string) {
    return [id, ...(this.ancestorIdsById.get(id) ?? [])].some((otherId) => this.deletedIds.has(otherId));
  }

  getProjectId({ combinationKey }: VideoContent) {
    const [firstTakeId] = combinationKey.split(',');
    return this.ancestorIdsById.get(firstTakeId)[0];
  }

  private observeTakes(project: Project) {
    for (const part of project.parts) {
      this.ancestorIdsById.set(part.id, [project.id]);
      for (const take of project.takes.filter(({ partId }) => partId === part.id)) {
        this.ancestorIdsById.set(take.id, [project.id, part.id]);
        const code = `${project.id} ${part.code}${take.index}`;
        this.takeIdsByCode.set(code, (this.takeIdsByCode.get(code) ?? new Set()).add(take.id));
      }
    }
  }

  private observeExports(project: Project) {
    for (const record of project.exports) {
      if (!this.ancestorIdsById.has(record.id)) {
        this.ancestorIdsById.set(record.id, [project.id]);
        this.exportIdsOfCurrentProcess.add(record.id);
        if (this.runningJob.isFree) {
          this.freeExportIds.add(record.id);
        }
      }
      if (project.combinations.find(({ id }) => id === record.combinationId)?.status === 'exported') {
        this.confirmedIds.add(record.id);
      }
    }
  }
}
