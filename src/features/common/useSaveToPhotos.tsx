import { useRef, useState, type ReactElement } from 'react';

import { useToast } from '@/components/Toast';
import type { ExportRecord } from '@/domain/model';
import { useRuntime } from '@/features/runtime/useRuntime';
import { saveExportToPhotos, type SaveExportResult } from '@/workflows/history';

import { PhotoPermissionSheet } from './PhotoPermissionSheet';

const MESSAGES_BY_FAILURE = {
  missing: 'That video is no longer in Takemix.',
  'no-space': 'Not enough storage. Free up space and save again.',
  'save-failed': 'Couldn’t save to Photos. Try again.',
};

interface SaveToPhotos {
  /** Saves in order, stops at the first failure, and reports the result in a toast. */
  saveToPhotos: (records: readonly ExportRecord[]) => void;
  isSaving: boolean;
  /** Explains a denied permission. The caller renders it. */
  permissionSheet: ReactElement | null;
}

export function useSaveToPhotos(projectId: string): SaveToPhotos {
  const runtime = useRuntime();
  const showToast = useToast();
  const [status, setStatus] = useState<SaveExportResult | 'idle' | 'saving'>('idle');
  // A save moves its file, so an overlapping request would hold outdated paths.
  const isInProgress = useRef(false);

  async function saveUntilFailure(records: readonly ExportRecord[]): Promise<SaveExportResult> {
    for (const record of records) {
      const result = await saveExportToPhotos(runtime, projectId, record);
      if (result !== 'saved') return result;
    }
    return 'saved';
  }

  async function saveToPhotos(records: readonly ExportRecord[]): Promise<void> {
    if (isInProgress.current) return;
    isInProgress.current = true;
    setStatus('saving');
    const result = await saveUntilFailure(records);
    isInProgress.current = false;
    setStatus(result);

    if (result === 'saved') {
      showToast(records.length === 1 ? 'Saved to Photos' : `${records.length} videos saved to Photos`);
    } else if (result !== 'permission-denied') {
      showToast(MESSAGES_BY_FAILURE[result], 'danger');
    }
  }

  return {
    saveToPhotos: (records) => void saveToPhotos(records),
    isSaving: status === 'saving',
    permissionSheet:
      status === 'permission-denied' ? <PhotoPermissionSheet onClose={() => setStatus('idle')} /> : null,
  };
}
