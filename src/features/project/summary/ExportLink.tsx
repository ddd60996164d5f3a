import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { countUnfinishedJobs, getPendingJobs } from '@/domain/exportJobs';
import type { Project } from '@/domain/model';
import { formatCount } from '@/features/common/formatting';
import { useExportLink } from '@/features/common/useExportLink';
import { useAppState } from '@/features/runtime/useAppState';
import { selectExportPercentage } from '@/store/selectors';
import { colors } from '@/theme/colors';

import { LinkRow } from './LinkRow';

/** Leads to Export Progress. `project` has a pending or a failed job. */
export function ExportLink({ project }: { project: Project }): ReactElement {
  const { isPaused, openProgress, resumeExport } = useExportLink(project.id);
  const jobCount = project.exportJobs.length;
  const pendingCount = getPendingJobs(project).length;

  if (pendingCount === 0) {
    return (
      <LinkRow
        label="View export"
        title={`${formatCount(countUnfinishedJobs(project), 'video')} didn’t export`}
        leading={<IconTile icon={CircleAlert} color={colors.danger} size={36} />}
        onPress={openProgress}
      >
        <AppText variant="caption">See why and retry</AppText>
      </LinkRow>
    );
  }
  if (isPaused) {
    return (
      <LinkRow
        label="View export"
        title="Export interrupted"
        leading={<IconTile icon={CirclePause} color={colors.warning} size={36} />}
        action={
          <Button
            label="Resume"
            accessibilityLabel="Resume export"
            variant="text"
            onPress={resumeExport}
            className="-mr-2"
          />
        }
        onPress={openProgress}
      >
        <AppText variant="caption">{formatCount(pendingCount, 'video')} left</AppText>
      </LinkRow>
    );
  }
  return (
    <LinkRow
      label="View export"
      title={`Exporting video ${jobCount - pendingCount + 1} of ${jobCount}`}
      leading={<IconTile icon={Download} size={36} />}
      onPress={openProgress}
    >
      <ExportProgressLine projectId={project.id} />
    </LinkRow>
  );
}

/** The only component of the Project screen that re-renders on an export progress event. */
function ExportProgressLine({ projectId }: { projectId: string }): ReactElement {
  const percentage = useAppState((state) => selectExportPercentage(state, projectId));
  return (
    <View className="flex-row items-center gap-2">
      <ProgressBar fraction={percentage / 100} className="flex-1" />
      <AppText variant="caption" isTabular className="min-w-8 text-right">
        {percentage}%
      </AppText>
    </View>
  );
}
