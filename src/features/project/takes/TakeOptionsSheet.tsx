import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { getExportedCombinations } from '@/domain/combinations';
import type { Project, Take, TakeSelection } from '@/domain/model';
import { getRecord } from '@/domain/records';
import { getTrimmedDurationMs, isHeavilyTrimmed } from '@/domain/trims';
import { formatCount, formatDuration, formatTakeName } from '@/features/common/formatting';
import { TakeThumbnail } from '@/features/common/TakeThumbnail';
import { useAppState } from '@/features/runtime/useAppState';
import { useRuntime } from '@/features/runtime/useRuntime';
import { setTakeSelection } from '@/workflows/takes';

import { DeleteTakeDialog } from './DeleteTakeDialog';
import { PinRow, SkipRow } from './SelectionRows';

interface TakeOptionsSheetProps {
  project: Project;
  take: Take;
  /** Also called after every option. */
  onClose: () => void;
  /** Omit to hide the Trim option. */
  onTrim?: () => void;
}

function describeTake(project: Project, take: Take): string {
  const exportCount = getExportedCombinations(project).filter(({ takeIds }) =>
    takeIds.includes(take.id),
  ).length;
  const usageText = exportCount === 0 ? 'not exported yet' : `used in ${formatCount(exportCount, 'export')}`;
  const keptDurationMs = getTrimmedDurationMs(take);
  return `${formatDuration(keptDurationMs)} of ${formatDuration(take.durationMs)} · ${usageText}`;
}

/** The options sheet of a take, and the delete dialog that follows it. */
export function TakeOptionsSheet({ project, take, onClose, onTrim }: TakeOptionsSheetProps): ReactElement {
  const runtime = useRuntime();
  const isMissing = useAppState((state) => state.missingTakeIds.includes(take.id));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const part = getRecord(project.parts, take.partId);
  const title = formatTakeName(part, take);

  function openTrimEditor(): void {
    onClose();
    onTrim?.();
  }

  function changeSelection(selection: TakeSelection): void {
    onClose();
    setTakeSelection(runtime, project.id, take.id, selection);
  }

  if (isConfirmingDeletion) {
    return <DeleteTakeDialog project={project} take={take} onClose={onClose} />;
  }

  const header = (
    <View className="flex-row items-center gap-3.5">
      <TakeThumbnail take={take} className="w-9 rounded-lg" />
      <View className="flex-1 gap-0.5">
        <AppText variant="title" role="heading" numberOfLines={2} isCompact>
          {title}
        </AppText>
        <AppText variant="caption">{describeTake(project, take)}</AppText>
      </View>
    </View>
  );
  return (
    <Sheet title={title} header={header} onClose={onClose}>
      {isMissing && (
        <Notice
          tone="danger"
          title="This take’s video is missing"
          message="Delete the take, then add the clip again from your photo library."
        />
      )}
      <RowGroup>
        {onTrim && !isMissing && (
          <ListRow
            label="Trim"
            description={isHeavilyTrimmed(take) ? 'More than half was cut as silence' : undefined}
            icon={Scissors}
            onPress={openTrimEditor}
          />
        )}
        {(!isMissing || take.selection === 'pinned') && <PinRow take={take} onChange={changeSelection} />}
        <SkipRow project={project} take={take} onChange={changeSelection} />
        <ListRow
          label="Delete take"
          icon={Trash}
          isDestructive
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
