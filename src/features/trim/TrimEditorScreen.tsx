import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import type { Project } from '@/domain/model';
import { getPartTakes } from '@/domain/takes';
import { UnavailableVideoScreen } from '@/features/playback/UnavailableVideoScreen';
import { usePageSelection } from '@/features/playback/usePageSelection';

import { TrimEditor } from './TrimEditor';

interface TrimEditorScreenProps {
  project: Project;
  initialTakeId?: string;
}

export function TrimEditorScreen({ project, initialTakeId }: TrimEditorScreenProps): ReactElement {
  // In state, because the editor stays open after its initial take is deleted.
  const [partId] = useState(() => project.takes.find(({ id }) => id === initialTakeId)?.partId);
  const partTakes = partId === undefined ? [] : getPartTakes(project, partId);
  const selection = usePageSelection(partTakes, initialTakeId);
  const take = partTakes[selection.index];

  if (selection.isUnknownId) {
    return <UnavailableVideoScreen title="Take not found" body="This take is no longer in the project." />;
  }
  if (!take) return <Screen />;
  return <TrimEditor project={project} partTakes={partTakes} take={take} selection={selection} />;
}
