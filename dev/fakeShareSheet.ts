import type { SandboxPath } from '@/domain/sandboxPaths';
import type { SharedMimeType, ShareSheet } from '@/services/shareSheet';

import { MethodControl } from './MethodControl';

export interface FakeShareSheet extends ShareSheet {
  readonly controls: {
    shareFiles: MethodControl<{ paths: readonly SandboxPath[]; mimeType: SharedMimeType }>;
  };
}

export function createFakeShareSheet(): FakeShareSheet {
  const controls: FakeShareSheet['controls'] = { shareFiles: new MethodControl() };
  return { controls, shareFiles: (paths, mimeType) => controls.shareFiles.handleCall({ paths, mimeType }) };
}
