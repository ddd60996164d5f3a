import ChartColumn from 'lucide-react-native/icons/chart-column';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import type { HistoryEntry } from '@/domain/exportHistory';
import type { Project } from '@/domain/model';
import { CombinationCode } from '@/features/common/CombinationCode';
import { TakeThumbnail } from '@/features/common/TakeThumbnail';
import { useSaveToPhotos } from '@/features/common/useSaveToPhotos';
import { useRuntime } from '@/features/runtime/useRuntime';
import { updateExportResults, type ExportResults } from '@/workflows/history';

import { describeResults } from './describeExport';
import { ExportFileActions } from './ExportFileActions';
import { ResultsFormSheet } from './ResultsFormSheet';
import { useCopyCode } from './useCopyCode';

interface ExportOptionsSheetProps {
  project: Project;
  entry: HistoryEntry;
  onClose: () => void;
}

export function ExportOptionsSheet({ project, entry, onClose }: ExportOptionsSheetProps): ReactElement {
  const { record, combination, takes } = entry;
  const runtime = useRuntime();
  const copyCode = useCopyCode();
  const { saveToPhotos, isSaving, permissionSheet } = useSaveToPhotos(project.id);
  const [isEditingResults, setIsEditingResults] = useState(false);
  const resultTexts = describeResults(record);

  function updateResults(results: Partial<ExportResults>): void {
    updateExportResults(runtime, project.id, record.id, results);
  }

  function copyCodeAndClose(): void {
    copyCode(combination.code);
    onClose();
  }

  if (isEditingResults) {
    return (
      <ResultsFormSheet code={combination.code} record={record} onSave={updateResults} onClose={onClose} />
    );
  }
  if (permissionSheet) {
    return permissionSheet;
  }

  const header = (
    <View className="flex-row items-center gap-3.5">
      <TakeThumbnail take={takes[0]} className="w-9 rounded-lg" />
      <View className="flex-1 gap-0.5">
        <CombinationCode code={combination.code} parts={project.parts} className="text-headline" />
        <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {record.fileName}
        </AppText>
      </View>
    </View>
  );
  return (
    <Sheet title={`Video ${combination.code}`} header={header} onClose={onClose}>
      <ExportFileActions
        projectId={project.id}
        record={record}
        isSaving={isSaving}
        onSave={() => saveToPhotos([record])}
      />
      <RowGroup>
        <SwitchRow
          label="Posted"
          icon={Send}
          value={record.isPosted}
          onChange={(isPosted) => updateResults({ isPosted })}
        />
        <ListRow
          label="Views and sales"
          description={resultTexts.length > 0 ? resultTexts.join(' · ') : 'Add them to find your best takes'}
          icon={ChartColumn}
          hasChevron
          onPress={() => setIsEditingResults(true)}
        />
        <ListRow label="Copy code" icon={Copy} onPress={copyCodeAndClose} />
      </RowGroup>
    </Sheet>
  );
}
