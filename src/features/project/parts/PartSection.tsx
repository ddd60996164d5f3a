import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Part, Project } from '@/domain/model';
import { getPartTakes } from '@/domain/takes';
import { useAppState } from '@/features/runtime/useAppState';
import { countPendingImports } from '@/workflows/importing/importProgress';

import { ImportFailures } from '../importing/ImportFailures';
import { useAddTakes } from '../importing/useAddTakes';
import { TakeList } from '../takes/TakeList';
import { DragBackground } from './DragBackground';
import { EmptyPart } from './EmptyPart';
import { PartHeader } from './PartHeader';
import { PartOptionsSheet } from './PartOptionsSheet';

interface PartSectionProps {
  project: Project;
  part: Part;
  tileWidth: number;
}

export function PartSection({ project, part, tileWidth }: PartSectionProps): ReactElement {
  const takes = getPartTakes(project, part.id);
  const { addTakes, permissionSheet } = useAddTakes(part);
  const isPicking = useAppState((state) => state.pickingPartId === part.id);
  const pendingImportCount = useAppState((state) => countPendingImports(state, part.id));
  const [isShowingOptions, setIsShowingOptions] = useState(false);
  // The size of the selection is unknown until the picker has copied it, so it gets one placeholder.
  const placeholderCount = pendingImportCount + (isPicking ? 1 : 0);

  return (
    <View>
      <DragBackground />
      <PartHeader
        part={part}
        takeCount={takes.length}
        isPicking={isPicking}
        onAddTakes={addTakes}
        onShowOptions={() => setIsShowingOptions(true)}
      />
      {takes.length + pendingImportCount === 0 ? (
        <EmptyPart part={part} isPicking={isPicking} onAddTakes={addTakes} />
      ) : (
        <TakeList
          project={project}
          part={part}
          takes={takes}
          tileWidth={tileWidth}
          placeholderCount={placeholderCount}
          onAddTakes={addTakes}
        />
      )}
      <ImportFailures partId={part.id} />
      {permissionSheet}
      {isShowingOptions && (
        <PartOptionsSheet
          project={project}
          part={part}
          isImporting={placeholderCount > 0}
          onClose={() => setIsShowingOptions(false)}
        />
      )}
    </View>
  );
}
