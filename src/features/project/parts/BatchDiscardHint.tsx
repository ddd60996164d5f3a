import type { ReactElement } from 'react';

import { Hint } from '@/components/Hint';
import { getCandidates } from '@/domain/combinations';
import type { Project } from '@/domain/model';
import { formatCount } from '@/features/common/formatting';

/** Warns that `change`, such as "Adding a part", discards the candidates, if there are any. */
export function BatchDiscardHint({
  project,
  change,
}: {
  project: Project;
  change: string;
}): ReactElement | null {
  const candidateCount = getCandidates(project).length;
  if (candidateCount === 0) return null;
  return (
    <Hint
      tone="warning"
      message={`${change} clears your batch of ${formatCount(candidateCount, 'video')}.`}
    />
  );
}
