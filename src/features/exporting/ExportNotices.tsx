import { uniq } from 'es-toolkit';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { formatCount } from '@/features/common/formatting';
import { useOpenSystemSettings } from '@/features/common/useOpenSystemSettings';

import type { ExportOverview } from './exportOverview';
import { getFailureMessage } from './failureMessages';

interface ExportNoticesProps {
  projectId: string;
  overview: ExportOverview;
  onUpgrade: () => void;
}

/** Explains each reason why a video is not in Photos, with its way forward. */
export function ExportNotices({ projectId, overview, onUpgrade }: ExportNoticesProps): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  const { failedJobs, unsavedRecords, blockedCandidates, isLimitReached } = overview;
  return (
    <>
      {uniq(failedJobs.map(getFailureMessage)).map(({ cause, advice, action }) => (
        <Notice
          key={cause}
          tone="danger"
          title={cause}
          message={advice}
          action={action && { label: action.label, onPress: () => action.openRoute(projectId) }}
        />
      ))}
      {unsavedRecords.length > 0 && (
        <Notice
          tone="warning"
          icon={ImageOff}
          title={`${formatCount(unsavedRecords.length, 'video isn’t', 'videos aren’t')} in Photos`}
          message="Allow photo access, then tap Save. Or share from here."
          action={{ label: 'Open Settings', onPress: openSystemSettings }}
        />
      )}
      {isLimitReached && (
        <Notice
          icon={Lock}
          title="No free exports left"
          message={`${formatCount(blockedCandidates.length, 'video is', 'videos are')} waiting.`}
          action={{ label: 'Upgrade', onPress: onUpgrade }}
        />
      )}
    </>
  );
}
