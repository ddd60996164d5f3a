import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Project } from '@/domain/model';
import { useProject } from '@/features/runtime/useAppState';

import { NotFoundScreen } from './NotFoundScreen';

/** Passes the project named by the route's `projectId` parameter to `children`, if it exists. */
export function ProjectGuard({ children }: { children: (project: Project) => ReactElement }): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  if (!project) {
    return <NotFoundScreen title="Project not found" body="It was deleted, or isn’t on this phone." />;
  }
  return children(project);
}
