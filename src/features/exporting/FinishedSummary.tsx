import { uniq } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { getCombinationTakes } from '@/domain/combinations';
import type { ExportJob, Project, Take } from '@/domain/model';
import { getRecord } from '@/domain/records';
import { formatCount, formatVideoSettings } from '@/features/common/formatting';
import { TakeFan } from '@/features/common/TakeFan';
import { colors } from '@/theme/colors';
import { timings } from '@/theme/motion';

import type { ExportOverview } from './exportOverview';

const CARD_WIDTH_PER_WINDOW_HEIGHT = 0.095;

/** Returns the opening take of each video, followed by the other takes. */
function getCoverTakes(project: Project, jobs: readonly ExportJob[]): Take[] {
  const takesByVideo = jobs.map((job) =>
    getCombinationTakes(project, getRecord(project.combinations, job.combinationId)),
  );
  return uniq([...takesByVideo.flatMap((takes) => takes.slice(0, 1)), ...takesByVideo.flat()]);
}

interface FinishedSummaryProps {
  project: Project;
  overview: ExportOverview;
}

export function FinishedSummary({
  project,
  overview: { jobs, records },
}: FinishedSummaryProps): ReactElement {
  const cardWidth = Math.round(useWindowDimensions().height * CARD_WIDTH_PER_WINDOW_HEIGHT);

  return (
    <Card className="items-center pt-5">
      <Animated.View entering={FadeInDown.duration(timings.enter.duration)}>
        <TakeFan takes={getCoverTakes(project, jobs)} cardWidth={cardWidth} />
      </Animated.View>
      <View className="-mt-6 mb-1">
        <Animated.View entering={ZoomIn.delay(timings.enter.duration)}>
          <View className="rounded-full border-4 border-surface bg-success p-2">
            <Check size={20} strokeWidth={3.5} color={colors.background} />
          </View>
        </Animated.View>
      </View>
      <AppText variant="title" className="mb-0.5 text-center">
        {`${formatCount(records.length, 'video')} ready to post`}
      </AppText>
      <AppText variant="caption" className="text-center">
        {uniq(records.map(formatVideoSettings)).join('\n')}
      </AppText>
    </Card>
  );
}
