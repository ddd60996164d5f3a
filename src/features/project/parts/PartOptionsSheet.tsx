import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Hint } from '@/components/Hint';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import type { Part, Project } from '@/domain/model';
import { canChangePartCode, canDeletePart, type PartFields } from '@/domain/parts';
import { getPartTakes } from '@/domain/takes';
import { formatCount } from '@/features/common/formatting';
import { PartBadge } from '@/features/common/PartBadge';
import { useRuntime } from '@/features/runtime/useRuntime';
import { renamePart } from '@/workflows/parts';

import { DeletePartDialog } from './DeletePartDialog';
import { describeBatchDiscard } from './describeBatchDiscard';
import { PartFormSheet } from './PartFormSheet';
import { usePartActions } from './usePartActions';

interface PartOptionsSheetProps {
  project: Project;
  part: Part;
  /** A take can then arrive at any moment, which fixes the part's code. */
  isImporting: boolean;
  onClose: () => void;
}

/** The options sheet of a part, and the rename sheet or delete dialog that follows it. */
export function PartOptionsSheet({
  project,
  part,
  isImporting,
  onClose,
}: PartOptionsSheetProps): ReactElement {
  const runtime = useRuntime();
  const { movePart } = usePartActions(project);
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');
  const partIndex = project.parts.indexOf(part);
  const partCount = project.parts.length;
  const discardWarning = describeBatchDiscard(project);

  function saveFields(fields: PartFields): void {
    onClose();
    renamePart(runtime, project.id, part.id, fields);
  }

  function moveByOffset(offset: number): void {
    onClose();
    movePart(part, partIndex + offset);
  }

  if (step === 'rename') {
    const isCodeFixed = isImporting || !canChangePartCode(project, part.id);
    return (
      <PartFormSheet
        project={project}
        part={part}
        isCodeFixed={isCodeFixed}
        onSubmit={saveFields}
        onClose={onClose}
      />
    );
  }
  if (step === 'delete') {
    return <DeletePartDialog project={project} part={part} onClose={onClose} />;
  }

  const header = (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <PartBadge part={part} />
        <AppText variant="title" role="heading" numberOfLines={2} isCompact className="flex-1">
          {part.name}
        </AppText>
      </View>
      <AppText variant="caption">
        Part {partIndex + 1} of {partCount} · {formatCount(getPartTakes(project, part.id).length, 'take')}
      </AppText>
    </View>
  );
  return (
    <Sheet title={part.name} header={header} onClose={onClose}>
      <View>
        <RowGroup>
          <ListRow label="Rename" icon={Pencil} onPress={() => setStep('rename')} />
          {partIndex > 0 && (
            <ListRow
              label="Move up"
              description={discardWarning}
              icon={ArrowUp}
              onPress={() => moveByOffset(-1)}
            />
          )}
          {partIndex < partCount - 1 && (
            <ListRow
              label="Move down"
              description={discardWarning}
              icon={ArrowDown}
              onPress={() => moveByOffset(1)}
            />
          )}
          <ListRow
            label="Delete part"
            icon={Trash}
            isDestructive
            isDisabled={!canDeletePart(project)}
            onPress={() => setStep('delete')}
          />
        </RowGroup>
        {!canDeletePart(project) && <Hint message="A project needs at least one part." />}
      </View>
    </Sheet>
  );
}
