import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/Toast';
import { useRuntime } from '@/features/runtime/useRuntime';
import { shareStoredData, shareStoredVideos } from '@/workflows/dataRecovery';
import { launchApp } from '@/workflows/launch';
import type { ShareResult } from '@/workflows/sharing';

const MESSAGES_BY_CAUSE = {
  unreadable: {
    icon: FolderX,
    tone: 'warning',
    title: 'Couldn’t open your projects',
    body: 'Nothing has been changed or deleted. Try again, or restart your phone. Save your clips and data before reinstalling.',
  },
  'newer-version': {
    icon: CircleArrowUp,
    tone: 'info',
    title: 'Update Takemix to continue',
    body: 'Your projects were saved by a newer version. They are untouched, and will open again once you update.',
  },
} as const;

export function DataRecoveryScreen({ cause }: { cause: keyof typeof MESSAGES_BY_CAUSE }): ReactElement {
  const runtime = useRuntime();
  const showToast = useToast();

  async function retryLaunch(): Promise<void> {
    await launchApp(runtime);
    if (runtime.store.getState().launchStatus !== 'ready') {
      showToast('Your projects still won’t open.', 'warning');
    }
  }

  function reportShareResult(result: ShareResult): void {
    if (result === 'failed') {
      showToast('Couldn’t share the files. Free up some space and try again.', 'danger');
    } else if (result === 'missing') showToast('There are no clips in Takemix to save.', 'info');
  }

  return (
    <Screen>
      <MessageView {...MESSAGES_BY_CAUSE[cause]}>
        <Button label="Try again" onPress={() => void retryLaunch()} />
        <Button
          label="Save my clips"
          variant="secondary"
          icon={Film}
          onPress={() => void shareStoredVideos(runtime).then(reportShareResult)}
        />
        <Button
          label="Save project data"
          variant="secondary"
          icon={FileText}
          onPress={() => void shareStoredData(runtime).then(reportShareResult)}
        />
      </MessageView>
    </Screen>
  );
}
