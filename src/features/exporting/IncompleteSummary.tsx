import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ProgressRing } from '@/components/ProgressRing';
import { formatCount } from '@/features/common/formatting';
import { useAppState } from '@/features/runtime/useAppState';
import { selectIsPro } from '@/store/selectors';
import { colors } from '@/theme/colors';

import type { ExportOverview } from './exportOverview';
import { RingCard } from './RingCard';

interface SummaryContent {
  icon: ReactElement;
  totalCount: number;
  caption: string;
}

function getSummaryContent(overview: ExportOverview, isPro: boolean): SummaryContent {
  const { phase, jobs, pendingCount, failedJobs, exportableCandidates } = overview;
  if (phase === 'paused') {
    return {
      icon: <Pause size={26} color={colors.warning} fill={colors.warning} />,
      totalCount: jobs.length,
      caption: `${formatCount(pendingCount, 'video is', 'videos are')} waiting.\nNothing is lost.`,
    };
  }
  if (phase === 'stopped') {
    return {
      icon: <Square size={22} color={colors.secondary} fill={colors.secondary} />,
      totalCount: jobs.length + exportableCandidates.length,
      caption: `${formatCount(exportableCandidates.length, 'video is', 'videos are')} back in the batch.`,
    };
  }
  const failureText = `${formatCount(failedJobs.length, 'video')} failed.`;
  return {
    icon: <TriangleAlert size={28} color={colors.danger} />,
    totalCount: jobs.length,
    caption: isPro ? failureText : `${failureText}\nFailures cost no free exports.`,
  };
}

/** The summary of the `paused`, `stopped` and `failed` phases. */
export function IncompleteSummary({ overview }: { overview: ExportOverview }): ReactElement {
  const isPro = useAppState(selectIsPro);
  const { icon, totalCount, caption } = getSummaryContent(overview, isPro);
  const exportedCount = overview.records.length;
  const ring = (
    <ProgressRing fraction={exportedCount / totalCount} label="Export progress" color={colors.success}>
      {icon}
    </ProgressRing>
  );
  return (
    <RingCard ring={ring} title={`${exportedCount} of ${totalCount} exported`}>
      <AppText variant="caption">{caption}</AppText>
    </RingCard>
  );
}
