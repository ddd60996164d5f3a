import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { playImpactHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import {
  countCombinations,
  countUnexportedCombinations,
  getExportedCombinations,
} from '@/domain/combinations';
import type { Project } from '@/domain/model';
import { formatCount, formatInteger, formatRelativeDay } from '@/features/common/formatting';

import { ProjectCover } from './ProjectCover';

interface ProjectCardProps {
  project: Project;
  currentDate: Date;
  onOpenOptions: (projectId: string) => void;
}

export function ProjectCard({ project, currentDate, onOpenOptions }: ProjectCardProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const combinationCount = countCombinations(project);
  const usedCount = Number(combinationCount - countUnexportedCombinations(project));
  const sizeText = `${formatCount(project.parts.length, 'part')} · ${formatCount(combinationCount, 'combination')}`;
  const exportedText = `${formatInteger(getExportedCombinations(project).length)} exported`;
  const editedText = formatRelativeDay(project.updatedAt, currentDate);

  function handleLongPress(): void {
    playImpactHaptic();
    onOpenOptions(project.id);
  }

  return (
    <View className="mx-gutter mb-3">
      <Touchable
        aria-label={`${project.name}, ${sizeText}, ${exportedText}, edited ${editedText}`}
        onPress={() => router.navigate(`/project/${project.id}`)}
        onLongPress={handleLongPress}
        className="flex-row items-center gap-3.5 rounded-card bg-surface p-3.5 pr-4"
      >
        <ProjectCover project={project} cardWidth={isNarrowWindow ? 36 : 54} />
        <View className="flex-1 gap-0.5">
          <AppText variant="headline" numberOfLines={2} className="pr-6">
            {project.name}
          </AppText>
          <AppText variant="caption">{sizeText}</AppText>
          {/* The key keeps a recycled row from animating from the previous project's value. */}
          <ProgressBar
            key={project.id}
            fraction={usedCount === 0 ? 0 : usedCount / Number(combinationCount)}
            className="mb-1.5 mt-2.5"
          />
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <AppText variant="caption">{exportedText}</AppText>
            <AppText variant="caption">{editedText}</AppText>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${project.name}`}
        variant="subtle"
        onPress={() => onOpenOptions(project.id)}
        className="absolute right-0 top-1.5"
      />
    </View>
  );
}
