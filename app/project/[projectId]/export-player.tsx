import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectGuard } from '@/features/common/ProjectGuard';
import { ExportPlayerScreen } from '@/features/player/ExportPlayerScreen';

export default function ExportPlayerRoute(): ReactElement {
  const { exportId } = useLocalSearchParams<{ exportId?: string }>();
  return (
    <ProjectGuard>{(project) => <ExportPlayerScreen project={project} exportId={exportId} />}</ProjectGuard>
  );
}
