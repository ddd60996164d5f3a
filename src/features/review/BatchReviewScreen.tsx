import { Redirect, router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { mergeClassNames } from '@/components/mergeClassNames';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { getCandidates, getCombinationClips } from '@/domain/combinations';
import type { Project } from '@/domain/model';
import { estimateVideoBytes } from '@/domain/storageEstimates';
import { getTotalDurationMs } from '@/domain/trims';
import { formatBytes, formatCount } from '@/features/common/formatting';
import { useFrozenValue } from '@/features/common/useFrozenValue';
import { useExportStart } from '@/features/exporting/useExportStart';
import { navigateBack } from '@/features/navigation/navigateBack';
import { useRuntime } from '@/features/runtime/useRuntime';
import { startBatchPreparation } from '@/workflows/exporting/batchPreparation';
import { checkTakeFiles } from '@/workflows/takeFiles';

import { CandidateGrid } from './CandidateGrid';
import { EmptyBatchView } from './EmptyBatchView';
import { ExportAllBar } from './ExportAllBar';

function describeBatch(project: Project): string {
  const candidates = getCandidates(project);
  const clips = candidates.flatMap((candidate) => getCombinationClips(project, candidate));
  const byteCount = estimateVideoBytes(getTotalDurationMs(clips), project);
  return `${formatCount(candidates.length, 'video')} · about ${formatBytes(byteCount)}`;
}

interface BatchReviewScreenProps {
  project: Project;
  /** The batch size that Generate asked for, or 0 when a waiting batch is reopened. */
  requestedCount: number;
}

export function BatchReviewScreen({ project, requestedCount }: BatchReviewScreenProps): ReactElement {
  const runtime = useRuntime();
  const { status, startExport, refusalOverlay } = useExportStart(project);
  const isStarting = status === 'starting' || status === 'queued';
  // Queueing removes the candidates, which would empty the grid before Export Progress covers it.
  const displayedProject = useFrozenValue(project, isStarting);
  const hasCandidates = getCandidates(displayedProject).length > 0;

  // Not a focus effect: preparation continues beneath the player and the settings sheet.
  useEffect(() => startBatchPreparation(runtime, project.id), [runtime, project.id]);

  useEffect(() => {
    void checkTakeFiles(runtime, project.id);
  }, [runtime, project.id]);

  return (
    <Screen>
      <NavigationHeader
        title="Review batch"
        subtitle={hasCandidates ? describeBatch(displayedProject) : project.name}
        onBack={navigateBack}
        actions={
          <IconButton
            icon={Settings}
            label="Export settings"
            isDisabled={isStarting}
            onPress={() => router.navigate(`/project/${project.id}/export-settings`)}
          />
        }
      />
      {hasCandidates ? (
        <>
          <View
            className={mergeClassNames('flex-1 pt-1.5', isStarting && 'opacity-60')}
            style={{ pointerEvents: isStarting ? 'none' : 'auto' }}
          >
            <CandidateGrid project={displayedProject} requestedCount={requestedCount} />
          </View>
          <ExportAllBar project={displayedProject} isStarting={isStarting} onExport={startExport} />
        </>
      ) : (
        <EmptyBatchView project={project} />
      )}
      {refusalOverlay}
      {/* A redirect replaces this route, so Back never returns to the emptied batch. */}
      {status === 'queued' && <Redirect href={`/project/${project.id}/export?origin=review`} />}
    </Screen>
  );
}
