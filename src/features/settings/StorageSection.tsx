import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { RowSection } from '@/components/RowSection';
import { useToast } from '@/components/Toast';
import { formatBytes } from '@/features/common/formatting';
import { useRuntime } from '@/features/runtime/useRuntime';
import { clearRenderCache, type ClearCacheResult } from '@/workflows/renderCache';

import { StorageSummary } from './StorageSummary';
import { useStorageUsage } from './useStorageUsage';

function describeClearResult({ freedBytes, inUseBytes }: ClearCacheResult): string {
  const freedText = `Freed ${formatBytes(freedBytes)}`;
  return inUseBytes === 0
    ? freedText
    : `${freedText}. An export or share is still using ${formatBytes(inUseBytes)}.`;
}

export function StorageSection(): ReactElement {
  const runtime = useRuntime();
  const showToast = useToast();
  const { status, usage, refreshUsage } = useStorageUsage();
  const [clearStep, setClearStep] = useState<'idle' | 'confirming' | 'clearing'>('idle');
  const isCacheEmpty = usage?.cachedRenderBytes === 0;

  async function clearCache(): Promise<void> {
    setClearStep('clearing');
    try {
      showToast(describeClearResult(await clearRenderCache(runtime)));
    } catch (error) {
      runtime.services.logError('Clearing the render cache failed', error);
      showToast('Couldn’t clear everything. Try again.', 'danger');
    }
    setClearStep('idle');
    refreshUsage();
  }

  return (
    <>
      <RowSection title="Storage">
        {status === 'failed' ? (
          <ListRow
            label="Couldn’t measure storage"
            description="Tap to try again"
            icon={RefreshCw}
            onPress={refreshUsage}
          />
        ) : (
          <StorageSummary usage={usage} />
        )}
        <ListRow
          label="Clear cached renders"
          icon={Trash}
          isDestructive={!isCacheEmpty}
          isDisabled={isCacheEmpty || status === 'measuring'}
          isLoading={clearStep === 'clearing'}
          onPress={() => setClearStep('confirming')}
        />
      </RowSection>
      {clearStep === 'confirming' && (
        <ConfirmDialog
          icon={Trash}
          title="Clear cached renders?"
          body="Your takes, your history and videos not yet in Photos are kept. Saved videos will then play only from Photos."
          confirmLabel="Clear"
          isDestructive
          onConfirm={() => void clearCache()}
          onCancel={() => setClearStep('idle')}
        />
      )}
    </>
  );
}
