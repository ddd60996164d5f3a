import { groupBy, invariant, isEqual, omit, sortBy, union } from 'es-toolkit';

import { getExportedCombinations } from '@/domain/combinations';
import {
  combinationSchema,
  exportJobSchema,
  exportRecordSchema,
  partSchema,
  projectRecordSchema,
  takeSchema,
  type Combination,
  type ExportJob,
  type ExportRecord,
  type Part,
  type Project,
  type ProjectRecord,
  type Take,
} from '@/domain/model';
import { indexById } from '@/domain/records';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { ChunkedCollection } from './ChunkedCollection';
import { isNewerVersionKey } from './storageKeys';

export class NewerVersionError extends Error {
  override readonly name = 'NewerVersionError';
}

/** `oldProject` is undefined for a created project, and `newProject` for a deleted one. */
interface ProjectChange {
  oldProject: Project | undefined;
  newProject: Project | undefined;
}

/** Stores projects as one collection per record type, and writes only what changed. */
export class ProjectRepository {
  private readonly projects: ChunkedCollection<ProjectRecord>;
  private readonly parts: ChunkedCollection<Part>;
  private readonly takes: ChunkedCollection<Take>;
  private readonly combinations: ChunkedCollection<Combination>;
  private readonly exports: ChunkedCollection<ExportRecord>;
  private readonly exportJobs: ChunkedCollection<ExportJob>;
  /**
   * In write order, parents first: a take index counter is stored before its take, and an interrupted
   * deletion leaves only records without a parent, which the next load removes.
   */
  private readonly collections: readonly ChunkedCollection<{ id: string }>[];
  /** The projects whose records the collections currently hold. */
  private projectsById: ReadonlyMap<string, Project> = new Map();

  private constructor(storage: KeyValueStorage) {
    this.projects = new ChunkedCollection(storage, 'projects', projectRecordSchema);
    this.parts = new ChunkedCollection(storage, 'parts', partSchema);
    this.takes = new ChunkedCollection(storage, 'takes', takeSchema);
    this.combinations = new ChunkedCollection(storage, 'combinations', combinationSchema);
    this.exports = new ChunkedCollection(storage, 'exports', exportRecordSchema);
    this.exportJobs = new ChunkedCollection(storage, 'exportJobs', exportJobSchema);
    this.collections = [
      this.projects,
      this.parts,
      this.takes,
      this.combinations,
      this.exports,
      this.exportJobs,
    ];
  }

  /** Reads and validates all stored projects without writing. Rejects when any of the data is unusable. */
  static async openStorage(storage: KeyValueStorage): Promise<ProjectRepository> {
    const allKeys = await storage.getAllKeys();
    const newerKey = allKeys.find(isNewerVersionKey);
    if (newerKey) {
      throw new NewerVersionError(`Storage key ${newerKey} belongs to a newer storage version`);
    }
    const repository = new ProjectRepository(storage);
    await Promise.all(repository.collections.map((collection) => collection.loadChunks(allKeys)));
    // Every key is created before the first record is written.
    invariant(
      repository.hasStoredData() ||
        repository.collections.every((collection) => collection.listRecords().length === 0),
      'Storage has records, but the key of at least one collection is missing',
    );
    repository.assembleProjects();
    repository.listProjects().forEach(assertCompleteHistory);
    return repository;
  }

  hasStoredData(): boolean {
    return this.collections.every((collection) => collection.hasKey());
  }

  listProjects(): Project[] {
    return [...this.projectsById.values()];
  }

  /** Calls must not overlap. After a failure, the next call also writes what this one left out. */
  async saveProjects(projectsById: ReadonlyMap<string, Project>): Promise<void> {
    if (projectsById.size === 0 && !this.hasStoredData()) {
      return;
    }
    for (const collection of this.collections) {
      await collection.createKey();
    }
    const changes = union([...this.projectsById.keys()], [...projectsById.keys()])
      .map((id) => ({ oldProject: this.projectsById.get(id), newProject: projectsById.get(id) }))
      .filter(({ oldProject, newProject }) => oldProject !== newProject);

    changes.forEach((change) => this.applyDeletions(change));
    await this.writeChangedChunks();

    changes.forEach((change) => this.applyChanges(change));
    this.projectsById = projectsById;
    await this.writeChangedChunks();
  }

  /**
   * Deleting a part frees its code, and deleting a part's last take lets its code change. These deletions
   * are stored first, so that process death cannot restore a record whose code has a new meaning.
   */
  private applyDeletions({ oldProject, newProject }: ProjectChange): void {
    this.projects.applyDeletions(getProjectRecords(oldProject), getProjectRecords(newProject));
    this.parts.applyDeletions(oldProject?.parts ?? [], newProject?.parts ?? []);
    this.takes.applyDeletions(oldProject?.takes ?? [], newProject?.takes ?? []);
  }

  private applyChanges({ oldProject, newProject }: ProjectChange): void {
    const oldRecords = getProjectRecords(oldProject);
    const newRecords = getProjectRecords(newProject);
    if (!isEqual(oldRecords, newRecords)) {
      this.projects.applyChanges(oldRecords, newRecords);
    }
    this.parts.applyChanges(oldProject?.parts ?? [], newProject?.parts ?? []);
    this.takes.applyChanges(oldProject?.takes ?? [], newProject?.takes ?? []);
    this.combinations.applyChanges(oldProject?.combinations ?? [], newProject?.combinations ?? []);
    this.exports.applyChanges(oldProject?.exports ?? [], newProject?.exports ?? []);
    this.exportJobs.applyChanges(oldProject?.exportJobs ?? [], newProject?.exportJobs ?? []);
  }

  private async writeChangedChunks(): Promise<void> {
    for (const collection of this.collections) {
      await collection.writeChangedChunks();
    }
  }

  private assembleProjects(): void {
    const projectRecordsById = indexById(this.projects.listRecords());
    const partsById = indexById(this.parts.listRecords());
    const combinationsById = indexById(this.combinations.listRecords());

    /** Also removes the records that belong to no stored project from `collection`. */
    function groupByProject<T extends { id: string }>(
      collection: ChunkedCollection<T>,
      findParent: (record: T) => { projectId: string } | undefined,
    ): Record<string, T[]> {
      const groups = groupBy(collection.listRecords(), (record) => findParent(record)?.projectId ?? '');
      for (const [projectId, records] of Object.entries(groups)) {
        if (!projectRecordsById.has(projectId)) {
          collection.applyDeletions(records, []);
        }
      }
      return groups;
    }

    const parts = groupByProject(this.parts, (part) => part);
    const takes = groupByProject(this.takes, (take) => partsById.get(take.partId));
    const combinations = groupByProject(this.combinations, (combination) => combination);
    const exportRecords = groupByProject(this.exports, (record) =>
      combinationsById.get(record.combinationId),
    );
    const exportJobs = groupByProject(this.exportJobs, (job) => combinationsById.get(job.combinationId));
    this.projectsById = indexById(
      [...projectRecordsById.values()].map((record) => ({
        ...record,
        parts: sortBy(parts[record.id] ?? [], ['position']),
        takes: takes[record.id] ?? [],
        combinations: combinations[record.id] ?? [],
        exports: exportRecords[record.id] ?? [],
        exportJobs: exportJobs[record.id] ?? [],
      })),
    );
  }
}

function getProjectRecords(project: Project | undefined): ProjectRecord[] {
  return project ? [omit(project, ['parts', 'takes', 'combinations', 'exports', 'exportJobs'])] : [];
}

/** A combination is stored as `exported` only after its export record, so a shortfall is lost data. */
function assertCompleteHistory(project: Project): void {
  const exportedCount = getExportedCombinations(project).length;
  invariant(
    project.exports.length >= exportedCount,
    `Project ${project.id} has ${exportedCount} exported combinations but ${project.exports.length} export records`,
  );
}
