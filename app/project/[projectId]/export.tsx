import type { ReactElement } from 'react';

import { ProjectGuard } from '@/features/common/ProjectGuard';
import { ExportProgressScreen } from '@/features/exporting/ExportProgressScreen';

export default function ExportProgressRoute(): ReactElement {
  return <ProjectGuard>{(project) => <ExportProgressScreen project={project} />}</ProjectGuard>;
}
