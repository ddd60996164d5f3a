import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { ExportRecord } from '@/domain/model';
import { useHasFile } from '@/features/common/useHasFile';
import { useShareExports } from '@/features/common/useShareExports';

import { SAVE_STATUS_TEXTS } from './describeExport';

interface ExportFileActionsProps {
  projectId: string;
  record: ExportRecord;
  isSaving: boolean;
  onSave: () => void;
}

/** Play, Share and Save while the video's file exists in the app, and an explanation when it does not. */
export function ExportFileActions({
  projectId,
  record,
  isSaving,
  onSave,
}: ExportFileActionsProps): ReactElement {
  const hasFile = useHasFile(record.outputUri);
  const shareExports = useShareExports();
  const saveStatusText = SAVE_STATUS_TEXTS[record.saveStatus];

  function openPlayer(): void {
    router.navigate({
      pathname: '/project/[projectId]/export-player',
      params: { projectId, exportId: record.id },
    });
  }

  if (hasFile === false) {
    return record.saveStatus === 'saved' ? (
      <Notice
        tone="neutral"
        title="Find this video in Photos"
        message="Takemix cleared its own copy to free up space."
      />
    ) : (
      <Notice
        tone="warning"
        title="This video’s file is missing"
        message="Look for it in Photos, or wherever you shared it."
      />
    );
  }

  return (
    <>
      {saveStatusText !== null && (
        <Notice
          tone="warning"
          title={saveStatusText}
          message="Takemix keeps this video until you save it or delete the project."
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button label="Play" icon={Play} variant="secondary" onPress={openPlayer} className="grow px-2" />
        <Button
          label="Share"
          icon={Share}
          variant="secondary"
          onPress={() => shareExports([record])}
          className="grow px-2"
        />
        <Button
          label="Save"
          accessibilityLabel="Save to Photos"
          icon={Download}
          variant={saveStatusText === null ? 'secondary' : 'primary'}
          isLoading={isSaving}
          onPress={onSave}
          className="grow px-2"
        />
      </View>
    </>
  );
}
