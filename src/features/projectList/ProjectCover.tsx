import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { Project, Take } from '@/domain/model';
import { getTakesByPart } from '@/domain/takes';
import { TakeFan } from '@/features/common/TakeFan';

/** Returns the first take of each part, followed by the other takes. */
function getCoverTakes(project: Project): Take[] {
  const firstTakes = compact(getTakesByPart(project).map((takes) => takes[0]));
  return uniq([...firstTakes, ...project.takes]);
}

/** `cardWidth` is in points. */
export function ProjectCover({ project, cardWidth }: { project: Project; cardWidth: number }): ReactElement {
  return <TakeFan takes={getCoverTakes(project)} cardWidth={cardWidth} spread={0.26} />;
}
