import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ComponentProps, ReactElement } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { formatCount } from '@/features/common/formatting';
import { navigateBack } from '@/features/navigation/navigateBack';

import type { JobActions } from './ExportJobRow';
import type { ExportOverview } from './exportOverview';

type ButtonProps = ComponentProps<typeof Button>;

interface ExportActionBarProps {
  overview: ExportOverview;
  actions: JobActions;
  isStarting: boolean;
  isSaving: boolean;
  onStop: () => void;
  onResume: () => void;
  onExport: () => void;
}

function getButtons(props: ExportActionBarProps): { primary: ButtonProps; secondary: ButtonProps } {
  const { overview, actions, isStarting, isSaving, onStop, onResume, onExport } = props;
  const { phase, records, unsavedRecords, failedJobs, exportableCandidates } = overview;
  const hasRecords = records.length > 0;
  const stopButton = { label: 'Stop', onPress: onStop };
  const doneButton = { label: 'Done', onPress: navigateBack };
  const shareButton = {
    label: hasRecords ? `Share ${formatCount(records.length, 'video')}` : 'Share',
    icon: Share,
    isDisabled: !hasRecords,
    onPress: () => actions.shareExports(records),
  };
  const shareOrDoneButton = hasRecords
    ? { ...shareButton, label: 'Share', accessibilityLabel: shareButton.label }
    : doneButton;

  if (phase === 'running') return { primary: shareButton, secondary: stopButton };
  if (phase === 'paused') {
    return { primary: { label: 'Resume export', icon: Play, onPress: onResume }, secondary: stopButton };
  }
  if (phase === 'stopped') {
    const label = `Export ${formatCount(exportableCandidates.length, 'video')}`;
    return {
      primary: { label, icon: Download, isLoading: isStarting, onPress: onExport },
      secondary: shareOrDoneButton,
    };
  }
  if (phase === 'failed') {
    const label = failedJobs.length === 1 ? 'Retry' : 'Retry all';
    return {
      primary: { label, icon: RotateCw, onPress: () => actions.retryJobs(failedJobs) },
      secondary: shareOrDoneButton,
    };
  }
  if (unsavedRecords.length > 0) {
    return {
      primary: shareButton,
      secondary: {
        label: 'Save',
        accessibilityLabel: `Save ${formatCount(unsavedRecords.length, 'video')} to Photos`,
        icon: Download,
        isLoading: isSaving,
        onPress: () => actions.saveToPhotos(unsavedRecords),
      },
    };
  }
  return { primary: shareButton, secondary: doneButton };
}

export function ExportActionBar(props: ExportActionBarProps): ReactElement {
  const { primary, secondary } = getButtons(props);
  return (
    <ActionBar className="flex-row flex-wrap">
      <Button {...secondary} variant="secondary" className="grow px-3" />
      <Button {...primary} className="grow px-3" />
    </ActionBar>
  );
}
