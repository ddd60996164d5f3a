import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { useAppState } from '@/features/runtime/useAppState';

import { BrandHeader } from './BrandHeader';
import { FirstRunView } from './FirstRunView';
import { ProjectList } from './ProjectList';

export function ProjectListScreen(): ReactElement {
  const hasProjects = useAppState((state) => state.projectsById.size > 0);
  return (
    <Screen>
      <BrandHeader />
      {hasProjects ? <ProjectList /> : <FirstRunView />}
    </Screen>
  );
}
