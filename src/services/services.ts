import type { Generators } from '@/domain/model';

import type { AppLifecycle } from './appLifecycle';
import type { EntitlementService } from './entitlementService';
import type { FileStorage } from './fileStorage';
import type { KeyValueStorage } from './keyValueStorage';
import type { MediaProcessor } from './mediaProcessor';
import type { PhotoLibrary } from './photoLibrary';
import type { ShareSheet } from './shareSheet';

/** Everything outside the app's own logic. An entry point builds one instance and passes it to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  entitlementService: EntitlementService;
  fileStorage: FileStorage;
  generators: Generators;
  keyValueStorage: KeyValueStorage;
  mediaProcessor: MediaProcessor;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  /** Writes a handled error to the local device log. */
  logError: (message: string, error: unknown) => void;
}
