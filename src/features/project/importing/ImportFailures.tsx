import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { formatCount } from '@/features/common/formatting';
import { useAppState } from '@/features/runtime/useAppState';
import { useRuntime } from '@/features/runtime/useRuntime';
import type { ImportFailure } from '@/store/appStore';
import { colors, getTintColor } from '@/theme/colors';
import { dismissImportFailures } from '@/workflows/importing/importTakes';

import { CAUSES_BY_ERROR_CODE } from './importFailureCauses';

const MAX_INLINE_FAILURE_COUNT = 3;

/** Names each file that a part refused, with its cause. */
export function ImportFailures({ partId }: { partId: string }): ReactElement | null {
  const runtime = useRuntime();
  const failures = useAppState((state) => state.importFailures).filter(
    (failure) => failure.partId === partId,
  );
  const [isShowingAll, setIsShowingAll] = useState(false);
  const title = `${formatCount(failures.length, 'clip wasn’t', 'clips weren’t')} added`;
  useAnnouncement(failures.length > 0 ? title : undefined);

  if (failures.length === 0) return null;
  return (
    <View
      className="mx-gutter mt-2 rounded-control pb-3"
      style={{ backgroundColor: getTintColor(colors.danger) }}
    >
      <View className="flex-row items-center gap-2.5 pl-3.5">
        <CircleAlert size={18} color={colors.danger} />
        <AppText variant="captionStrong" className="flex-1 text-danger">
          {title}
        </AppText>
        <IconButton
          icon={X}
          label="Dismiss"
          variant="subtle"
          onPress={() => dismissImportFailures(runtime, partId)}
        />
      </View>
      <View className="-mt-1 gap-2 pl-[42px] pr-3.5">
        <FailureList failures={failures.slice(0, MAX_INLINE_FAILURE_COUNT)} />
        {failures.length > MAX_INLINE_FAILURE_COUNT && (
          <Touchable onPress={() => setIsShowingAll(true)} className="-mb-3 -mt-2 min-h-touch justify-center">
            <AppText variant="captionStrong" className="text-danger">
              Show all {failures.length}
            </AppText>
          </Touchable>
        )}
      </View>
      {isShowingAll && (
        <Sheet title={title} onClose={() => setIsShowingAll(false)}>
          <FailureList failures={failures} />
        </Sheet>
      )}
    </View>
  );
}

function FailureList({ failures }: { failures: readonly ImportFailure[] }): ReactElement[] {
  return failures.map(({ fileName, errorCode }, index) => (
    <View key={index} accessible>
      <AppText variant="captionStrong" numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </AppText>
      <AppText variant="caption">{CAUSES_BY_ERROR_CODE[errorCode]}</AppText>
    </View>
  ));
}
