import type { Project } from '@/domain/model';
import { hasTakeSelection } from '@/domain/takeSelection';

/** Returns the advice for a pool with too few combinations. */
export function describePoolRemedy(project: Project): string {
  return hasTakeSelection(project)
    ? 'Clear the take selection or add takes to get more.'
    : 'Add takes to get more.';
}
