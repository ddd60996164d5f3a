import type { ReactElement } from 'react';

import { ProjectGuard } from '@/features/common/ProjectGuard';
import { HistoryScreen } from '@/features/history/HistoryScreen';

export default function HistoryRoute(): ReactElement {
  return <ProjectGuard>{(project) => <HistoryScreen project={project} />}</ProjectGuard>;
}
