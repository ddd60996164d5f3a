import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import type { Part } from '@/domain/model';
import { isReliableResult, type TakeResult } from '@/domain/takeResults';
import { getTakeCode } from '@/domain/takes';
import { CombinationCode } from '@/features/common/CombinationCode';
import { formatCompactNumber, formatCount } from '@/features/common/formatting';
import { TakeThumbnail } from '@/features/common/TakeThumbnail';
import { colors, getPartColor } from '@/theme/colors';

interface TakeResultRowProps {
  result: TakeResult;
  part: Part;
  /** The median that fills the whole bar. */
  maxMedian: number;
}

function describeSampleSize(result: TakeResult): string {
  if (result.videoCount === 0) return 'No results yet';
  const videoCountText = formatCount(result.videoCount, 'video');
  return isReliableResult(result) ? videoCountText : `${videoCountText} · too few to tell`;
}

export function TakeResultRow({ result, part, maxMedian }: TakeResultRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 py-2">
      <TakeThumbnail take={result.take} className="w-10 rounded-lg" />
      <View className="flex-1 gap-2">
        <View className="flex-row items-baseline gap-2">
          <CombinationCode code={getTakeCode(part, result.take)} parts={[part]} className="shrink-0" />
          <AppText variant="caption" className="flex-1">
            {describeSampleSize(result)}
          </AppText>
          {result.videoCount > 0 && (
            <AppText variant="bodyStrong">{formatCompactNumber(result.median)}</AppText>
          )}
        </View>
        {/* The key keeps a recycled row from animating from another take's value. */}
        <ProgressBar
          key={result.take.id}
          fraction={maxMedian > 0 ? result.median / maxMedian : 0}
          color={isReliableResult(result) ? getPartColor(part.colorIndex) : colors.muted}
          height={6}
        />
      </View>
    </View>
  );
}
