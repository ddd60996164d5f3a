import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { mergeClassNames } from '@/components/mergeClassNames';
import { Spinner } from '@/components/Spinner';
import { formatBytes } from '@/features/common/formatting';
import { colors } from '@/theme/colors';
import type { StorageUsage } from '@/workflows/renderCache';

const EMPTY_USAGE: StorageUsage = { takeBytes: 0, unsavedExportBytes: 0, cachedRenderBytes: 0 };

interface StorageCategory {
  label: string;
  color: string;
  byteCount: number;
}

function getCategories(usage: StorageUsage): StorageCategory[] {
  const takes = { label: 'Takes', color: colors.accent, byteCount: usage.takeBytes };
  const unsavedExports = {
    label: 'Videos not in Photos',
    color: colors.warning,
    byteCount: usage.unsavedExportBytes,
  };
  const cachedRenders = { label: 'Cached renders', color: colors.muted, byteCount: usage.cachedRenderBytes };
  return usage.unsavedExportBytes > 0 ? [takes, unsavedExports, cachedRenders] : [takes, cachedRenders];
}

/** `usage` is `undefined` during the first measurement. */
export function StorageSummary({ usage }: { usage: StorageUsage | undefined }): ReactElement {
  const categories = getCategories(usage ?? EMPTY_USAGE);
  const totalBytes = sumBy(categories, ({ byteCount }) => byteCount);

  return (
    <View className="gap-2.5 py-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText className="font-inter-medium">Storage used</AppText>
        {usage ? (
          <AppText variant="headline">{formatBytes(totalBytes)}</AppText>
        ) : (
          <Spinner label="Measuring storage" />
        )}
      </View>
      <View
        className={mergeClassNames(
          'h-2 flex-row gap-0.5 overflow-hidden rounded-full',
          totalBytes === 0 && 'bg-border',
        )}
      >
        {categories
          .filter(({ byteCount }) => byteCount > 0)
          .map(({ label, color, byteCount }) => (
            <View
              key={label}
              className="min-w-1"
              style={{ flex: byteCount / totalBytes, backgroundColor: color }}
            />
          ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {categories.map(({ label, color, byteCount }) => (
          <View key={label} className="shrink flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
            <AppText variant="caption" className="shrink">
              {usage ? `${label} ${formatBytes(byteCount)}` : label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
