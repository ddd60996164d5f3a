import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { playSuccessHaptic } from '@/components/haptics';
import { MessageView } from '@/components/MessageView';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Project } from '@/domain/model';
import { ProjectArtwork } from '@/features/common/ProjectArtwork';
import { useSaveToPhotos } from '@/features/common/useSaveToPhotos';
import { useShareExports } from '@/features/common/useShareExports';
import { navigateBack } from '@/features/navigation/navigateBack';
import { useAppState } from '@/features/runtime/useAppState';
import { useRuntime } from '@/features/runtime/useRuntime';
import { selectIsExportPaused, selectIsPro } from '@/store/selectors';
import { resumeExports, stopExports } from '@/workflows/exporting/exportCommands';

import { ExportActionBar } from './ExportActionBar';
import { ExportList } from './ExportList';
import { ExportNotices } from './ExportNotices';
import { getExportOverview, type ExportOverview, type ExportPhase } from './exportOverview';
import { FinishedSummary } from './FinishedSummary';
import { IncompleteSummary } from './IncompleteSummary';
import { RunningSummary } from './RunningSummary';
import { useExportRetry } from './useExportRetry';
import { useExportStart } from './useExportStart';
import { useQueueEnd } from './useQueueEnd';

const TITLES_BY_PHASE: Record<ExportPhase, string> = {
  running: 'Exporting',
  paused: 'Export interrupted',
  stopped: 'Export stopped',
  failed: 'Export incomplete',
  finished: 'Export finished',
  empty: 'Export',
};

function ExportSummary({ project, overview }: { project: Project; overview: ExportOverview }): ReactElement {
  if (overview.phase === 'running') return <RunningSummary projectId={project.id} overview={overview} />;
  if (overview.phase === 'finished') return <FinishedSummary project={project} overview={overview} />;
  return <IncompleteSummary overview={overview} />;
}

export function ExportProgressScreen({ project }: { project: Project }): ReactElement {
  const runtime = useRuntime();
  const isPro = useAppState(selectIsPro);
  const isPaused = useAppState((state) => selectIsExportPaused(state, project.id));
  const [wasStopped, setWasStopped] = useState(false);
  const { status, startExport, openExportPaywall, refusalOverlay } = useExportStart(project);
  const { saveToPhotos, isSaving, permissionSheet } = useSaveToPhotos(project.id);
  const actions = { retryJobs: useExportRetry(project.id), shareExports: useShareExports(), saveToPhotos };

  const overview = getExportOverview(project, { isPro, isPaused, wasStopped });
  const title = TITLES_BY_PHASE[overview.phase];
  useAnnouncement(title);
  useQueueEnd(overview.pendingCount > 0, () => {
    if (overview.phase === 'finished') playSuccessHaptic();
    if (overview.isLimitReached) openExportPaywall();
  });

  function stopQueue(): void {
    setWasStopped(true);
    stopExports(runtime, project.id);
  }

  const listHeader = (
    <View className="gap-2 px-gutter pb-2.5">
      <ExportSummary project={project} overview={overview} />
      {/* A notice that appeared during the run would move the rows under the user's finger. */}
      {overview.phase !== 'running' && (
        <ExportNotices projectId={project.id} overview={overview} onUpgrade={openExportPaywall} />
      )}
    </View>
  );

  return (
    <Screen>
      <NavigationHeader title={title} subtitle={project.name} onBack={navigateBack} />
      {overview.phase === 'empty' ? (
        <MessageView
          artwork={<ProjectArtwork project={project} icon={Download} />}
          title="Nothing is exporting"
          body="Generate a batch and tap Export all. Earlier exports are in History."
        >
          <Button label="Back to project" onPress={() => router.dismissTo(`/project/${project.id}`)} />
        </MessageView>
      ) : (
        <>
          <View className="flex-1 pt-1.5">
            <ExportList project={project} overview={overview} actions={actions} header={listHeader} />
          </View>
          <ExportActionBar
            overview={overview}
            actions={actions}
            isStarting={status === 'starting'}
            isSaving={isSaving}
            onStop={stopQueue}
            onResume={() => resumeExports(runtime, project.id)}
            onExport={startExport}
          />
        </>
      )}
      {refusalOverlay}
      {permissionSheet}
    </Screen>
  );
}
