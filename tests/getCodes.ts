import { sortBy } from 'es-toolkit';

import type { Combination, Project } from '@/domain/model';

/** Returns the codes of the combinations that have `status`, in batch order. */
export function getCodes(project: Project, status: Combination['status']): string[] {
  const combinations = project.combinations.filter((combination) => combination.status === status);
  return sortBy(combinations, ['position']).map(({ code }) => code);
}
