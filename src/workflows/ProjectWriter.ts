import { invariant } from 'es-toolkit';
import PQueue from 'p-queue';

import type { Project } from '@/domain/model';
import { getReleasedPaths, type ProjectPaths } from '@/domain/projectFiles';
import { reconcileProject } from '@/domain/reconciliation';
import { indexById } from '@/domain/records';
import type { SandboxPath } from '@/domain/sandboxPaths';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/appStore';
import { ProjectRepository } from '@/store/persistence/ProjectRepository';

/**
 * The only writer of `AppState.projectsById`. A change appears at once and is persisted in the background.
 * Files that a change releases are deleted after it is persisted, so stored records never lose their files.
 */
export class ProjectWriter {
  private readonly services: Services;
  private readonly store: AppStore;
  private readonly saveQueue = new PQueue({ concurrency: 1 });
  /** One entry per change that is not persisted yet. */
  private readonly releasedPaths: ProjectPaths[] = [];
  private readonly filesAwaitingDeletion = new Set<SandboxPath>();
  /** `null` until a load succeeds, so that unreadable data is never overwritten. */
  private repository: ProjectRepository | null = null;

  constructor(services: Services, store: AppStore) {
    this.services = services;
    this.store = store;
  }

  async loadProjects(): Promise<{ hasStoredData: boolean }> {
    const repository = await ProjectRepository.openStorage(this.services.keyValueStorage);
    const projects = repository
      .listProjects()
      .map((project) => reconcileProject(project, this.services.generators));
    this.repository = repository;
    this.store.setState({ projectsById: indexById(projects) });
    return { hasStoredData: repository.hasStoredData() };
  }

  addProject(project: Project): void {
    this.replaceProject(project.id, project);
  }

  /** Does nothing when the project has been deleted. */
  updateProject(projectId: string, applyChange: (project: Project) => Project): void {
    const project = this.store.getState().projectsById.get(projectId);
    if (project) {
      this.replaceProject(projectId, applyChange(project));
    }
  }

  /** Like `updateProject` for a change made by the user, which also sets `updatedAt`. */
  editProject(projectId: string, applyChange: (project: Project) => Project): void {
    this.updateProject(projectId, (project) => {
      const changedProject = applyChange(project);
      const updatedAt = this.services.generators.getCurrentTime().toISOString();
      return changedProject === project ? project : { ...changedProject, updatedAt };
    });
  }

  deleteProject(projectId: string): void {
    this.replaceProject(projectId, undefined);
  }

  /** Resolves with whether every change made before the call is persisted. Never rejects. */
  saveChanges(): Promise<boolean> {
    return this.saveQueue.add(async () => {
      const releasedCount = this.releasedPaths.length;
      const isSaved = await this.writeProjects();
      const hasSaveError = !isSaved;
      if (hasSaveError !== this.store.getState().hasSaveError) {
        this.store.setState({ hasSaveError });
      }
      if (isSaved) {
        void this.deletePaths(this.releasedPaths.splice(0, releasedCount));
      }
      return isSaved;
    });
  }

  /** A new file at such a path would be deleted, even if the released file no longer exists. */
  isAwaitingDeletion(path: SandboxPath): boolean {
    return this.filesAwaitingDeletion.has(path);
  }

  private replaceProject(projectId: string, newProject: Project | undefined): void {
    const projectsById = new Map(this.store.getState().projectsById);
    const oldProject = projectsById.get(projectId);
    if (oldProject === newProject) {
      return;
    }
    if (oldProject) {
      const paths = getReleasedPaths(oldProject, newProject);
      this.releasedPaths.push(paths);
      paths.files.forEach((file) => this.filesAwaitingDeletion.add(file));
    }
    if (newProject) {
      projectsById.set(projectId, newProject);
    } else {
      projectsById.delete(projectId);
    }
    this.store.setState({ projectsById });
    void this.saveChanges();
  }

  private async writeProjects(): Promise<boolean> {
    try {
      invariant(this.repository, 'saveChanges requires a successful loadProjects');
      await this.repository.saveProjects(this.store.getState().projectsById);
      return true;
    } catch (error) {
      this.services.logError('Persisting the projects failed', error);
      return false;
    }
  }

  private async deletePaths(releasedPaths: readonly ProjectPaths[]): Promise<void> {
    const { fileStorage, logError } = this.services;
    const logFailure = (error: unknown): void =>
      logError('Deleting a released path failed; the next launch deletes it', error);
    for (const directory of releasedPaths.flatMap(({ directories }) => directories)) {
      await fileStorage.deleteDirectory(directory).catch(logFailure);
    }
    for (const file of releasedPaths.flatMap(({ files }) => files)) {
      await fileStorage.deleteFile(file).catch(logFailure);
      this.filesAwaitingDeletion.delete(file);
    }
  }
}
