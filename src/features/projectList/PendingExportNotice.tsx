import CirclePause from 'lucide-react-native/icons/circle-pause';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { getPendingJobs } from '@/domain/exportJobs';
import type { Project } from '@/domain/model';
import { formatCount } from '@/features/common/formatting';
import { useExportLink } from '@/features/common/useExportLink';

export function hasUnfinishedExport(project: Project): boolean {
  return (
    getPendingJobs(project).length > 0 ||
    project.exportJobs.some(({ errorCode }) => errorCode === 'interrupted')
  );
}

/** Leads to Export Progress. `project` satisfies `hasUnfinishedExport`. */
export function PendingExportNotice({ project }: { project: Project }): ReactElement {
  const { isPaused, openProgress, resumeExport } = useExportLink(project.id);
  const pendingCount = getPendingJobs(project).length;
  const message = `${formatCount(pendingCount, 'video')} left in ${project.name}`;

  if (pendingCount === 0) {
    return (
      <Notice
        tone="warning"
        title="Export interrupted"
        message={`A video in ${project.name} didn’t finish`}
        action={{ label: 'View export', onPress: openProgress }}
      />
    );
  }
  if (isPaused) {
    return (
      <Notice
        tone="warning"
        icon={CirclePause}
        title="Export interrupted"
        message={message}
        action={{ label: 'Resume export', onPress: resumeExport }}
      />
    );
  }
  return (
    <Notice
      icon={Download}
      title="Exporting"
      message={message}
      action={{ label: 'View export', onPress: openProgress }}
    />
  );
}
