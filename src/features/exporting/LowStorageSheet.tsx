import HardDrive from 'lucide-react-native/icons/hard-drive';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Message } from '@/components/Message';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { formatBytes } from '@/features/common/formatting';
import { useRuntime } from '@/features/runtime/useRuntime';
import { useStorageUsage } from '@/features/settings/useStorageUsage';
import { colors } from '@/theme/colors';
import type { StorageShortage } from '@/workflows/exporting/storageCheck';
import { clearRenderCache } from '@/workflows/renderCache';

const TITLE = 'Not enough storage';

interface LowStorageSheetProps {
  shortage: StorageShortage;
  onChangeSettings: () => void;
  onRetry: () => void;
  onClose: () => void;
}

export function LowStorageSheet({
  shortage: { freeBytes, requiredBytes },
  onChangeSettings,
  onRetry,
  onClose,
}: LowStorageSheetProps): ReactElement {
  const runtime = useRuntime();
  const cachedBytes = useStorageUsage().usage?.cachedRenderBytes ?? 0;
  const [isClearing, setIsClearing] = useState(false);

  async function clearCacheAndRetry(): Promise<void> {
    setIsClearing(true);
    await clearRenderCache(runtime).catch((error: unknown) =>
      runtime.services.logError('Clearing the render cache before an export failed', error),
    );
    setIsClearing(false);
    onRetry();
  }

  return (
    <Sheet
      title={TITLE}
      header={null}
      onClose={onClose}
      footer={<Button label="Try again" onPress={onRetry} />}
    >
      <Message
        icon={HardDrive}
        tone="warning"
        title={TITLE}
        body={`Free up ${formatBytes(requiredBytes - freeBytes)} on this phone, or remove some videos from the batch.`}
      />
      <View className="gap-2">
        <ProgressBar fraction={freeBytes / requiredBytes} color={colors.warning} height={8} />
        <View className="flex-row flex-wrap justify-between">
          <AppText
            variant="captionStrong"
            className="text-warning"
          >{`${formatBytes(freeBytes)} free`}</AppText>
          <AppText variant="caption">{`${formatBytes(requiredBytes)} needed`}</AppText>
        </View>
        <RowGroup>
          {cachedBytes > 0 && (
            <ListRow
              icon={Trash}
              label="Clear cached renders"
              description={`Frees up to ${formatBytes(cachedBytes)}. Takes are kept.`}
              isLoading={isClearing}
              onPress={() => void clearCacheAndRetry()}
            />
          )}
          <ListRow
            icon={Settings}
            label="Change export settings"
            description="720p and HEVC need less space."
            hasChevron
            onPress={onChangeSettings}
          />
        </RowGroup>
      </View>
    </Sheet>
  );
}
