import { useState, type ReactNode } from 'react';

import { useToast } from '@/components/Toast';
import { MAX_TAKES_PER_PART } from '@/domain/limits';
import type { Part } from '@/domain/model';
import { PhotoPermissionSheet } from '@/features/common/PhotoPermissionSheet';
import { useRuntime } from '@/features/runtime/useRuntime';
import type { PhotoPermission } from '@/services/photoLibrary';
import type { Services } from '@/services/services';
import { dismissImportFailures, isPartFull, pickTakes } from '@/workflows/importing/importTakes';

const MESSAGES_BY_PICK_FAILURE = {
  'no-space': 'Your phone is too full for these videos. Free up some space and try again.',
  failed: 'Couldn’t get those videos. If they’re in the cloud, check your connection and try again.',
};

function requestPermission({ photoLibrary, logError }: Services): Promise<PhotoPermission> {
  return photoLibrary.requestPermission().catch((error: unknown) => {
    logError('Requesting the photo permission failed', error);
    return 'denied';
  });
}

/** Returns the handler of "Add takes", and the permission sheet that the caller must render. */
export function useAddTakes(part: Part): { addTakes: () => void; permissionSheet: ReactNode } {
  const runtime = useRuntime();
  const showToast = useToast();
  const [isExplainingPermission, setIsExplainingPermission] = useState(false);

  async function openPicker(): Promise<void> {
    dismissImportFailures(runtime, part.id);
    const result = await pickTakes(runtime, part);
    if (result !== 'picked') showToast(MESSAGES_BY_PICK_FAILURE[result], 'danger');
  }

  async function addTakes(): Promise<void> {
    const state = runtime.store.getState();
    if (state.pickingPartId !== null && state.pickingPartId !== part.id) {
      showToast('Still getting your last videos. Try again in a moment.', 'info');
    } else if (isPartFull(state, part)) {
      showToast(`A part holds up to ${MAX_TAKES_PER_PART} takes. Delete one to add more.`, 'warning');
    } else if ((await requestPermission(runtime.services)) === 'denied') {
      setIsExplainingPermission(true);
    } else {
      await openPicker();
    }
  }

  return {
    addTakes: () => void addTakes(),
    permissionSheet: isExplainingPermission && (
      <PhotoPermissionSheet
        onChooseVideos={() => void openPicker()}
        onClose={() => setIsExplainingPermission(false)}
      />
    ),
  };
}
