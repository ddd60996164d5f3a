import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectGuard } from '@/features/common/ProjectGuard';
import { BatchReviewScreen } from '@/features/review/BatchReviewScreen';

export default function BatchReviewRoute(): ReactElement {
  const { requestedCount = '0' } = useLocalSearchParams<{ requestedCount?: string }>();
  return (
    <ProjectGuard>
      {(project) => <BatchReviewScreen project={project} requestedCount={Number(requestedCount)} />}
    </ProjectGuard>
  );
}
