import { useRef } from 'react';

import { useToast } from '@/components/Toast';
import type { ExportRecord } from '@/domain/model';
import { useRuntime } from '@/features/runtime/useRuntime';
import { shareVideos } from '@/workflows/sharing';

/** Returns a function that opens the share sheet for exported videos, and reports a failure in a toast. */
export function useShareExports(): (records: readonly ExportRecord[]) => void {
  const runtime = useRuntime();
  const showToast = useToast();
  // Both platforms reject a second share request while the first is open.
  const isSharing = useRef(false);

  async function shareExports(records: readonly ExportRecord[]): Promise<void> {
    if (isSharing.current) return;
    isSharing.current = true;
    const paths = records.map(({ outputUri }) => outputUri);
    const result = await shareVideos(runtime, paths);
    isSharing.current = false;

    if (result === 'failed') {
      showToast('Couldn’t open sharing. Try again.', 'danger');
    } else if (result === 'missing') {
      const subject = records.length === 1 ? 'This video is' : 'These videos are';
      showToast(`${subject} no longer in Takemix. Look in Photos.`, 'warning');
    }
  }

  return (records) => void shareExports(records);
}
