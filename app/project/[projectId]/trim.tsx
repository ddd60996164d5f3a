import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectGuard } from '@/features/common/ProjectGuard';
import { TrimEditorScreen } from '@/features/trim/TrimEditorScreen';

export default function TrimEditorRoute(): ReactElement {
  const { takeId } = useLocalSearchParams<{ takeId?: string }>();
  return (
    <ProjectGuard>{(project) => <TrimEditorScreen project={project} initialTakeId={takeId} />}</ProjectGuard>
  );
}
