import { range } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { mergeClassNames } from '@/components/mergeClassNames';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { countFreeExportsLeft } from '@/domain/allowance';
import { FREE_EXPORT_LIMIT } from '@/domain/limits';
import type { Project } from '@/domain/model';
import { formatCount } from '@/features/common/formatting';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useAppState } from '@/features/runtime/useAppState';
import { selectIsPro } from '@/store/selectors';
import { colors } from '@/theme/colors';

export function ExportAllowance({ project }: { project: Project }): ReactElement {
  const isPro = useAppState(selectIsPro);
  const isNarrow = useIsNarrowWindow();
  const openPaywall = usePaywall();
  const freeExportCount = countFreeExportsLeft(project);

  if (isPro) {
    return (
      <View className="flex-row items-center gap-1">
        <Zap size={13} color={colors.accent} />
        <AppText variant="caption" className="shrink text-accent">
          {isNarrow ? 'Pro · no limit' : 'Pro · unlimited exports'}
        </AppText>
      </View>
    );
  }
  if (freeExportCount === 0) {
    return (
      <Touchable
        accessibilityHint="Shows Takemix Pro"
        onPress={() => openPaywall('export-limit', project.id)}
        className="-my-[13px] -mr-1 min-h-touch flex-row items-center"
      >
        <AppText variant="caption" className="shrink text-warning">
          No free exports left
        </AppText>
        <ChevronRight size={16} color={colors.warning} />
      </Touchable>
    );
  }
  return (
    <View className="flex-row items-center gap-1.5">
      {!isNarrow && <AllowanceDots filledCount={freeExportCount} />}
      <AppText variant="caption" className="shrink">
        {formatCount(freeExportCount, 'free export')} left
      </AppText>
    </View>
  );
}

function AllowanceDots({ filledCount }: { filledCount: number }): ReactElement {
  return (
    <View className="flex-row gap-[3px]">
      {range(FREE_EXPORT_LIMIT).map((index) => (
        <View
          key={index}
          className={mergeClassNames(
            'h-1.5 w-1.5 rounded-full',
            index < filledCount ? 'bg-accent' : 'bg-muted/60',
          )}
        />
      ))}
    </View>
  );
}
