import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectGuard } from '@/features/common/ProjectGuard';
import { CandidatePlayerScreen } from '@/features/player/CandidatePlayerScreen';

export default function CandidatePlayerRoute(): ReactElement {
  const { candidateId } = useLocalSearchParams<{ candidateId?: string }>();
  return (
    <ProjectGuard>
      {(project) => <CandidatePlayerScreen project={project} initialCandidateId={candidateId} />}
    </ProjectGuard>
  );
}
