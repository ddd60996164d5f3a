import { getCandidates } from '@/domain/combinations';
import type { Project } from '@/domain/model';
import { formatCount } from '@/features/common/formatting';

/** Returns the warning that precedes adding or moving a part, or `undefined` without candidates. */
export function describeBatchDiscard(project: Project): string | undefined {
  const candidateCount = getCandidates(project).length;
  return candidateCount > 0 ? `This clears your batch of ${formatCount(candidateCount, 'video')}` : undefined;
}
