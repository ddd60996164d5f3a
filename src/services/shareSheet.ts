import type { SandboxPath } from '@/domain/sandboxPaths';

export type SharedMimeType = 'video/mp4' | 'text/csv' | 'application/json';

export interface ShareSheet {
  /** Opens the system share sheet for one or more files. Dismissal is not an error. */
  shareFiles(paths: readonly SandboxPath[], mimeType: SharedMimeType): Promise<void>;
}
