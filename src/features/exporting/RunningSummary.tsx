import { formatDistanceStrict } from 'date-fns';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ProgressRing } from '@/components/ProgressRing';
import { useAppState } from '@/features/runtime/useAppState';
import { selectExportPercentage } from '@/store/selectors';

import type { ExportOverview } from './exportOverview';
import { RingCard } from './RingCard';

const MIN_DISPLAYED_TIME_MS = 1000;

function describeTimeLeft(remainingMs: number | null): string {
  if (remainingMs === null) return 'Estimating time left…';
  return `About ${formatDistanceStrict(0, Math.max(remainingMs, MIN_DISPLAYED_TIME_MS))} left`;
}

// OverallRing and TimeLeft select their displayed values, so that most progress events re-render neither.

function OverallRing({ projectId }: { projectId: string }): ReactElement {
  const percentage = useAppState((state) => selectExportPercentage(state, projectId));
  return (
    <ProgressRing fraction={percentage / 100} label="Export progress">
      <AppText variant="title" isTabular isCompact>{`${percentage}%`}</AppText>
    </ProgressRing>
  );
}

function TimeLeft({ projectId }: { projectId: string }): ReactElement {
  const text = useAppState((state) =>
    describeTimeLeft(state.exportProgressByProjectId[projectId]?.remainingMs ?? null),
  );
  return <AppText variant="caption">{text}</AppText>;
}

interface RunningSummaryProps {
  projectId: string;
  overview: ExportOverview;
}

export function RunningSummary({ projectId, overview }: RunningSummaryProps): ReactElement {
  const { jobs, pendingCount } = overview;
  const projectsById = useAppState((state) => state.projectsById);
  const precedingProject = [...projectsById.values()].find(
    ({ id, exportJobs }) => id !== projectId && exportJobs.some(({ status }) => status === 'running'),
  );

  return (
    <RingCard
      ring={<OverallRing projectId={projectId} />}
      title={`Video ${jobs.length - pendingCount + 1} of ${jobs.length}`}
    >
      {precedingProject ? (
        <AppText variant="caption" numberOfLines={2}>{`Waiting for ${precedingProject.name}`}</AppText>
      ) : (
        <TimeLeft projectId={projectId} />
      )}
      <AppText variant="caption">Keep Takemix open until it finishes</AppText>
    </RingCard>
  );
}
