import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { DEFAULT_PARTS } from '@/domain/projects';
import { PartBadge } from '@/features/common/PartBadge';
import { navigateBack } from '@/features/navigation/navigateBack';
import { useRuntime } from '@/features/runtime/useRuntime';
import { createProject } from '@/workflows/projects';

import { ProjectNameSheet } from './ProjectNameSheet';

export function NewProjectSheet(): ReactElement {
  const runtime = useRuntime();

  function createAndOpenProject(name: string): void {
    const project = createProject(runtime, name);
    router.replace(`/project/${project.id}`);
  }

  return (
    <ProjectNameSheet
      title="New project"
      submitLabel="Create project"
      onSubmit={createAndOpenProject}
      onClose={navigateBack}
    >
      <Section title="Starts with">
        <View className="flex-row flex-wrap gap-2">
          {DEFAULT_PARTS.map(({ name, code }, colorIndex) => (
            <View
              key={code}
              accessible
              className="min-h-touch grow flex-row items-center gap-1.5 rounded-control bg-raised px-2"
            >
              <PartBadge part={{ code, colorIndex }} />
              <AppText variant="bodyStrong">{name}</AppText>
            </View>
          ))}
        </View>
        <AppText variant="caption">You can add, rename and reorder parts later.</AppText>
      </Section>
    </ProjectNameSheet>
  );
}
