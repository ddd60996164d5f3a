import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { getCandidates } from '@/domain/combinations';
import { countUnfinishedJobs } from '@/domain/exportJobs';
import type { Project } from '@/domain/model';
import { formatCount } from '@/features/common/formatting';

interface DeletionNoticeProps {
  project: Project;
  projectAfterDeletion: Project;
}

/** Names the candidates and export jobs that deleting a take or a part would remove. */
export function DeletionNotice({ project, projectAfterDeletion }: DeletionNoticeProps): ReactElement | null {
  const candidateCount = getCandidates(project).length - getCandidates(projectAfterDeletion).length;
  const jobCount = countUnfinishedJobs(project) - countUnfinishedJobs(projectAfterDeletion);
  const effects = compact([
    candidateCount > 0 && `removes ${formatCount(candidateCount, 'video')} from your batch`,
    jobCount > 0 && `cancels ${formatCount(jobCount, 'unfinished export')}`,
  ]);
  return effects.length > 0 ? <Notice tone="warning" title={`This ${effects.join(' and ')}.`} /> : null;
}
