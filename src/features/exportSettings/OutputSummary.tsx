import { meanBy, sumBy } from 'es-toolkit';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OUTPUT_SIZES } from '@/domain/exportSettings';
import type { Project } from '@/domain/model';
import { estimateVideoBytes } from '@/domain/storageEstimates';
import { getTakesByPart } from '@/domain/takes';
import { getTrimmedDurationMs } from '@/domain/trims';
import { formatBytes } from '@/features/common/formatting';
import { colors } from '@/theme/colors';

const MINUTE_MS = 60_000;

function describeFileSize(project: Project): string {
  const takesByPart = getTakesByPart(project);
  if (takesByPart.some((takes) => takes.length === 0)) {
    return `about ${formatBytes(estimateVideoBytes(MINUTE_MS, project))} a minute`;
  }
  const meanDurationMs = sumBy(takesByPart, (takes) => meanBy(takes, getTrimmedDurationMs));
  return `about ${formatBytes(estimateVideoBytes(meanDurationMs, project))} a video`;
}

export function OutputSummary({ project }: { project: Project }): ReactElement {
  const { width, height } = OUTPUT_SIZES[project.resolution];
  return (
    <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-1 rounded-control bg-background py-2 pl-2.5 pr-3">
      <View className="flex-row items-center gap-1.5">
        <Smartphone size={18} color={colors.accent} />
        <AppText variant="captionStrong">{`${width} × ${height}`}</AppText>
      </View>
      <AppText variant="caption">{describeFileSize(project)}</AppText>
    </View>
  );
}
