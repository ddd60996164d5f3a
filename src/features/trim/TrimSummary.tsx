import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { mergeClassNames } from '@/components/mergeClassNames';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import type { Take } from '@/domain/model';
import { getTrimmedDurationMs, isHeavilyTrimmed } from '@/domain/trims';
import { formatDuration } from '@/features/common/formatting';

import { describeTrim } from './describeTrim';

export function TrimSummary({ take, levelsDb }: { take: Take; levelsDb: readonly number[] }): ReactElement {
  const sizeClassName = useIsNarrowWindow() ? 'text-micro' : undefined;
  return (
    <View accessible className="flex-1 flex-row items-center justify-end">
      <AppText variant="captionStrong" isCompact className={sizeClassName}>
        {formatDuration(getTrimmedDurationMs(take))} kept ·{' '}
      </AppText>
      <AppText
        variant="caption"
        isCompact
        numberOfLines={1}
        adjustsFontSizeToFit
        className={mergeClassNames('shrink', sizeClassName, isHeavilyTrimmed(take) && 'text-warning')}
      >
        {describeTrim(take, levelsDb)}
      </AppText>
    </View>
  );
}
