import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { difference } from 'es-toolkit';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Hint';
import type { Combination, ExportJob, Project } from '@/domain/model';
import { useRuntime } from '@/features/runtime/useRuntime';
import { dismissFailedExports } from '@/workflows/exporting/exportCommands';

import { ExportJobRow, type JobActions } from './ExportJobRow';
import type { ExportOverview } from './exportOverview';
import { VideoRow } from './VideoRow';

interface Heading {
  id: string;
  title: string;
  action?: { label: string; accessibilityLabel: string; onPress: () => void };
}

type ListItem = Heading | ExportJob | Combination;

function createSection(heading: Heading, rows: readonly ListItem[]): ListItem[] {
  return rows.length === 0 ? [] : [{ ...heading, title: `${heading.title} · ${rows.length}` }, ...rows];
}

function ListHeading({ title, action }: Heading): ReactElement {
  return (
    <View className="min-h-touch flex-row items-center pl-gutter pr-3 pt-1">
      <AppText variant="captionStrong" role="heading" className="flex-1 text-secondary">
        {title}
      </AppText>
      {action && <Button {...action} variant="text" />}
    </View>
  );
}

interface ExportListProps {
  project: Project;
  overview: ExportOverview;
  actions: JobActions;
  header: ReactElement;
}

export function ExportList({ project, overview, actions, header }: ExportListProps): ReactElement {
  const runtime = useRuntime();
  const { jobs, pendingCount, failedJobs, exportableCandidates, blockedCandidates } = overview;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const isRunning = overview.phase === 'running';

  // The result of a run is in the header.
  useEffect(() => {
    if (!isRunning) listRef.current?.scrollToTop({ animated: true });
  }, [isRunning]);

  const dismissAction = {
    label: 'Dismiss',
    accessibilityLabel: 'Dismiss failed videos',
    onPress: () => dismissFailedExports(runtime, project.id),
  };
  const reviewAction = {
    label: 'Review',
    accessibilityLabel: 'Review batch',
    onPress: () => router.replace(`/project/${project.id}/review`),
  };

  // Once the queue has ended, failures move to the top, where a long batch cannot hide them.
  const jobItems =
    pendingCount === 0 && failedJobs.length > 0
      ? [
          ...createSection({ id: 'failed', title: 'Failed', action: dismissAction }, failedJobs),
          ...createSection({ id: 'exported', title: 'Exported' }, difference(jobs, failedJobs)),
        ]
      : jobs;
  const candidateItems = createSection(
    { id: 'candidates', title: 'Still in the batch', action: reviewAction },
    [...exportableCandidates, ...blockedCandidates],
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('title' in item) return <ListHeading {...item} />;
    if ('combinationId' in item) return <ExportJobRow project={project} job={item} actions={actions} />;
    return (
      <VideoRow project={project} combination={item}>
        {blockedCandidates.includes(item) ? (
          <Hint icon={Lock} message="Needs Pro" />
        ) : (
          <Hint icon={Clock} message="Not exported yet" />
        )}
      </VideoRow>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={[...jobItems, ...candidateItems]}
      keyExtractor={({ id }) => id}
      getItemType={(item) => ('title' in item ? 'heading' : 'video')}
      // Anchoring would follow a retried job to the end of the queue.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 12 }}
      ListHeaderComponent={header}
      renderItem={renderItem}
    />
  );
}
