import type { ReactElement } from 'react';

import { ProjectGuard } from '@/features/common/ProjectGuard';
import { ExportSettingsSheet } from '@/features/exportSettings/ExportSettingsSheet';

export default function ExportSettingsRoute(): ReactElement {
  return <ProjectGuard>{(project) => <ExportSettingsSheet project={project} />}</ProjectGuard>;
}
