import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import type { MessageProps } from '@/components/Message';
import { MessageView } from '@/components/MessageView';
import { useBottomPadding } from '@/components/useBottomPadding';
import type { HistoryEntry } from '@/domain/exportHistory';
import { filterHistory, type HistoryFilter } from '@/domain/historySearch';
import type { Project } from '@/domain/model';
import { formatRelativeDay } from '@/features/common/formatting';
import { useCurrentDate } from '@/features/common/useCurrentDate';

import { ExportOptionsSheet } from './ExportOptionsSheet';
import { HistoryFilterBar } from './HistoryFilterBar';
import { HistoryRow } from './HistoryRow';

const NO_FILTER: HistoryFilter = { query: '', isUnpostedOnly: false };

const NO_MATCH_MESSAGE: MessageProps = {
  icon: SearchX,
  tone: 'neutral',
  title: 'No matching videos',
  body: 'Search for one take, like H2, or for a whole code, like H2-D4-C1.',
};
const ALL_POSTED_MESSAGE: MessageProps = {
  icon: CircleCheck,
  tone: 'success',
  title: 'Everything is posted',
  body: 'New exports appear here until you mark them as posted.',
};

interface VideoListProps {
  project: Project;
  history: readonly HistoryEntry[];
}

export function VideoList({ project, history }: VideoListProps): ReactElement {
  const currentDate = useCurrentDate();
  const paddingBottom = useBottomPadding();
  const [filter, setFilter] = useState(NO_FILTER);
  const [selectedExportId, setSelectedExportId] = useState<string | null>(null);
  const appliedFilter = useDeferredValue(filter);
  const entries = filterHistory(history, appliedFilter);
  const selectedEntry = history.find(({ record }) => record.id === selectedExportId);

  function getDayHeading({ record }: HistoryEntry, index: number): string | undefined {
    const previousEntry = entries[index - 1];
    const continuesDay = previousEntry && isSameDay(previousEntry.record.exportedAt, record.exportedAt);
    return continuesDay ? undefined : formatRelativeDay(record.exportedAt, currentDate);
  }

  function openOptions(exportId: string): void {
    Keyboard.dismiss();
    setSelectedExportId(exportId);
  }

  return (
    <>
      <HistoryFilterBar filter={filter} onChange={setFilter} />
      {entries.length === 0 ? (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <MessageView {...(appliedFilter.query.trim() === '' ? ALL_POSTED_MESSAGE : NO_MATCH_MESSAGE)}>
            <Button label="Show all videos" variant="secondary" onPress={() => setFilter(NO_FILTER)} />
          </MessageView>
        </KeyboardAvoidingView>
      ) : (
        <FlashList
          data={entries}
          keyExtractor={({ record }) => record.id}
          // Anchoring would hide the newer videos that a wider filter adds above the visible ones.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
          renderItem={({ item, index }) => (
            <HistoryRow
              entry={item}
              parts={project.parts}
              dayHeading={getDayHeading(item, index)}
              onOpenOptions={openOptions}
            />
          )}
        />
      )}
      {selectedEntry && (
        <ExportOptionsSheet
          project={project}
          entry={selectedEntry}
          onClose={() => setSelectedExportId(null)}
        />
      )}
    </>
  );
}
