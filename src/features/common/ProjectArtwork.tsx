import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Project } from '@/domain/model';
import { getTakesByPart } from '@/domain/takes';
import { colors } from '@/theme/colors';

import { TakeFan } from './TakeFan';

const CARD_WIDTH_PER_WINDOW_HEIGHT = 0.115;

/** The `artwork` of an empty state inside a project: its first takes, with `icon` as a badge. */
export function ProjectArtwork({
  project,
  icon: Icon,
}: {
  project: Project;
  icon: LucideIcon;
}): ReactElement {
  const cardWidth = Math.round(useWindowDimensions().height * CARD_WIDTH_PER_WINDOW_HEIGHT);
  return (
    <View className="items-center">
      <TakeFan takes={getTakesByPart(project).flat()} cardWidth={cardWidth} />
      <View className="-mt-7 rounded-full border-4 border-background bg-raised p-3">
        <Icon size={22} color={colors.accent} />
      </View>
    </View>
  );
}
