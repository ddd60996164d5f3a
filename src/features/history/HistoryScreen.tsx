import FileDown from 'lucide-react-native/icons/file-down';
import Film from 'lucide-react-native/icons/film';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { MessageView } from '@/components/MessageView';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useToast } from '@/components/Toast';
import { getExportHistory } from '@/domain/exportHistory';
import type { Project } from '@/domain/model';
import { formatInteger } from '@/features/common/formatting';
import { ProjectArtwork } from '@/features/common/ProjectArtwork';
import { navigateBack } from '@/features/navigation/navigateBack';
import { ResultsView } from '@/features/results/ResultsView';
import { useRuntime } from '@/features/runtime/useRuntime';
import { shareHistoryCsv } from '@/workflows/history';

import { VideoList } from './VideoList';

const TABS = [
  { value: 'videos', label: 'Videos' },
  { value: 'results', label: 'Results' },
] as const;

function ShareCsvButton({ project }: { project: Project }): ReactElement {
  const runtime = useRuntime();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareCsv(): Promise<void> {
    setIsSharing(true);
    const result = await shareHistoryCsv(runtime, project);
    setIsSharing(false);
    if (result !== 'shared') {
      showToast('Couldn’t share the spreadsheet. Check your free storage and try again.', 'danger');
    }
  }

  return (
    <IconButton
      icon={FileDown}
      label="Share as spreadsheet"
      isDisabled={isSharing}
      onPress={() => void shareCsv()}
    />
  );
}

export function HistoryScreen({ project }: { project: Project }): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('videos');
  const showToast = useToast();
  const history = getExportHistory(project);

  function promptForVideo(): void {
    setTab('videos');
    showToast('Tap a video, then Views and sales.', 'info');
  }

  if (history.length === 0) {
    return (
      <Screen>
        <NavigationHeader title="History" subtitle={project.name} onBack={navigateBack} />
        <MessageView
          artwork={<ProjectArtwork project={project} icon={Film} />}
          title="Nothing exported yet"
          body="Every video you export is listed here with its code, so you can tell which takes did best."
        >
          <Button label="Back to project" onPress={navigateBack} />
        </MessageView>
      </Screen>
    );
  }

  return (
    <Screen>
      <NavigationHeader
        title="History"
        subtitle={`${formatInteger(history.length)} exported · ${project.name}`}
        onBack={navigateBack}
        actions={<ShareCsvButton project={project} />}
      />
      <View className="px-gutter pb-2 pt-1.5">
        <SegmentedControl label="History view" options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'videos' ? (
        <VideoList project={project} history={history} />
      ) : (
        <ResultsView project={project} history={history} onShowVideos={promptForVideo} />
      )}
    </Screen>
  );
}
