import type PQueue from 'p-queue';

import type { SandboxPath } from '@/domain/sandboxPaths';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/appStore';

import type { SaveExportResult } from './history';
import type { ProjectWriter } from './ProjectWriter';

/** The state of one app process. Every workflow takes it as its first parameter. */
export interface Runtime {
  readonly services: Services;
  readonly store: AppStore;
  readonly projectWriter: ProjectWriter;
  /** Writes into take directories, several tasks at a time: picked videos and replacement thumbnails. */
  readonly takeFileQueue: PQueue;
  /** Adds analysed videos to their parts one at a time, in selection order. */
  readonly importCommitQueue: PQueue;
  readonly sharedAtMsByPath: Map<SandboxPath, number>;
  /** The saves from History that are in progress. */
  readonly photoSavesByPath: Map<SandboxPath, Promise<SaveExportResult>>;
  /** The number of purchases and restores that granted Pro in this process. */
  proGrantCount: number;
}
