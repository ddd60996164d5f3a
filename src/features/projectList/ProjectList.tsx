import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { orderBy } from 'es-toolkit';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Project } from '@/domain/model';
import { formatCount } from '@/features/common/formatting';
import { useCurrentDate } from '@/features/common/useCurrentDate';
import { useFrozenValueDuringExport } from '@/features/common/useFrozenValue';
import { useAppState } from '@/features/runtime/useAppState';

import { hasUnfinishedExport, PendingExportNotice } from './PendingExportNotice';
import { ProjectCard } from './ProjectCard';
import { ProjectOptionsSheet } from './ProjectOptionsSheet';

function ProjectListHeader({ projects }: { projects: readonly Project[] }): ReactElement {
  return (
    <View className="gap-3 px-gutter pb-3 pt-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between">
        <AppText variant="display" role="heading">
          Projects
        </AppText>
        <AppText variant="caption">{formatCount(projects.length, 'project')}</AppText>
      </View>
      {projects.filter(hasUnfinishedExport).map((project) => (
        <PendingExportNotice key={project.id} project={project} />
      ))}
    </View>
  );
}

export function ProjectList(): ReactElement {
  const projectsById = useFrozenValueDuringExport(useAppState((state) => state.projectsById));
  const currentDate = useCurrentDate();
  const [optionsProjectId, setOptionsProjectId] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<Project>>(null);
  useScrollToTop(listRef);

  const projects = orderBy([...projectsById.values()], ['updatedAt'], ['desc']);
  const optionsProject = projects.find(({ id }) => id === optionsProjectId);

  return (
    <>
      <FlashList
        ref={listRef}
        data={projects}
        keyExtractor={({ id }) => id}
        // Anchoring would scroll a new or just edited project, which moves to index 0, out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<ProjectListHeader projects={projects} />}
        renderItem={({ item }) => (
          <ProjectCard project={item} currentDate={currentDate} onOpenOptions={setOptionsProjectId} />
        )}
      />
      {optionsProject && (
        <ProjectOptionsSheet project={optionsProject} onClose={() => setOptionsProjectId(null)} />
      )}
    </>
  );
}
