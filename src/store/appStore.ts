import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement, Project } from '@/domain/model';
import type { MediaErrorCode } from '@/services/mediaProcessor';

export type LaunchStatus = 'idle' | 'loading' | 'ready' | 'unreadable' | 'newer-version';

export type ImportErrorCode = MediaErrorCode | 'too-long' | 'too-large' | 'part-full';

export interface ImportFailure {
  partId: string;
  fileName: string;
  errorCode: ImportErrorCode;
}

export interface ImportProgress {
  totalCount: number;
  /** Imported and failed files together. */
  finishedCount: number;
}

export interface ExportProgress {
  /** From 0 to 1, weighted by work. */
  fraction: number;
  /** `null` until enough work is done for an estimate. */
  remainingMs: number | null;
}

/** Only `projectsById` and `entitlement` are persisted. */
export interface AppState {
  launchStatus: LaunchStatus;
  projectsById: ReadonlyMap<string, Project>;
  /** `null` until the store has answered once on this device. */
  entitlement: Entitlement | null;
  /** The latest attempt to persist the projects failed. */
  hasSaveError: boolean;

  /** The part for which the picker is open or is still copying the selection. */
  pickingPartId: string | null;
  importProgressByPartId: Readonly<Record<string, ImportProgress>>;
  importFailures: readonly ImportFailure[];
  missingTakeIds: readonly string[];

  /** The app is in the background on a platform that cannot encode there. */
  isEncodingSuspended: boolean;
  isExportQueueRunning: boolean;
  /** Projects whose queued jobs wait for "Resume export". */
  pausedProjectIds: readonly string[];
  /** Render progress from 0 to 1 of the running job and of the queued jobs that render ahead of it. */
  renderProgressByJobId: Readonly<Record<string, number>>;
  exportProgressByProjectId: Readonly<Record<string, ExportProgress>>;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(): AppStore {
  return createStore<AppState>(() => ({
    launchStatus: 'idle',
    projectsById: new Map(),
    entitlement: null,
    hasSaveError: false,
    pickingPartId: null,
    importProgressByPartId: {},
    importFailures: [],
    missingTakeIds: [],
    isEncodingSuspended: false,
    isExportQueueRunning: false,
    pausedProjectIds: [],
    renderProgressByJobId: {},
    exportProgressByProjectId: {},
  }));
}
