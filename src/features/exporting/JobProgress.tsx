import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import type { ExportJob } from '@/domain/model';
import { useAppState } from '@/features/runtime/useAppState';

/** A queued job has progress when it renders ahead of the running one. */
function describeProgress({ status }: ExportJob, percentage: number): string {
  if (percentage === 100) return 'Saving';
  return percentage > 0 || status === 'running' ? 'Rendering' : 'Waiting';
}

/** The only part of a row that a progress event re-renders. */
export function JobProgress({ job, code }: { job: ExportJob; code: string }): ReactElement {
  const percentage = useAppState((state) => Math.floor((state.renderProgressByJobId[job.id] ?? 0) * 100));
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between">
        <AppText variant="caption">{describeProgress(job, percentage)}</AppText>
        {percentage > 0 && <AppText variant="caption" isTabular aria-hidden>{`${percentage}%`}</AppText>}
      </View>
      {/* The key keeps a recycled row from animating from another job's progress. */}
      <ProgressBar key={job.id} fraction={percentage / 100} label={`Progress of ${code}`} />
    </View>
  );
}
