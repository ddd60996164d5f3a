import type { ReactElement } from 'react';

import { ProjectGuard } from '@/features/common/ProjectGuard';
import { ProjectScreen } from '@/features/project/ProjectScreen';

export default function ProjectRoute(): ReactElement {
  return <ProjectGuard>{(project) => <ProjectScreen project={project} />}</ProjectGuard>;
}
