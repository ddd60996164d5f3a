import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { getCandidates } from '@/domain/combinations';
import type { Project } from '@/domain/model';
import { UnavailableVideoScreen } from '@/features/playback/UnavailableVideoScreen';
import { usePageSelection } from '@/features/playback/usePageSelection';

import { CandidatePlayer } from './CandidatePlayer';

interface CandidatePlayerScreenProps {
  project: Project;
  initialCandidateId?: string;
}

export function CandidatePlayerScreen({
  project,
  initialCandidateId,
}: CandidatePlayerScreenProps): ReactElement {
  const candidates = getCandidates(project);
  const selection = usePageSelection(candidates, initialCandidateId);
  const candidate = candidates[selection.index];

  if (selection.isUnknownId) {
    return <UnavailableVideoScreen title="Video not found" body="This video is no longer in your batch." />;
  }
  if (!candidate) return <Screen />;
  return (
    <CandidatePlayer project={project} candidates={candidates} candidate={candidate} selection={selection} />
  );
}
