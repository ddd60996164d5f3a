import { compact, uniq } from 'es-toolkit';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Project, Take } from '@/domain/model';
import { getTakesByPart } from '@/domain/takes';
import { CardFan } from '@/features/common/CardFan';
import { TakeThumbnail } from '@/features/common/TakeThumbnail';
import { applyOpacity, getPartColor } from '@/theme/colors';

/** Returns the first take of each part, followed by the other takes. */
function getCoverTakes(project: Project): Take[] {
  const firstTakes = compact(getTakesByPart(project).map((takes) => takes[0]));
  return uniq([...firstTakes, ...project.takes]);
}

/** `cardWidth` is in points. */
export function ProjectCover({ project, cardWidth }: { project: Project; cardWidth: number }): ReactElement {
  const takes = getCoverTakes(project);

  function renderCard(index: number): ReactElement {
    if (index < takes.length) return <TakeThumbnail take={takes[index]} className="w-full rounded-none" />;
    if (index > 0) {
      return <View className="flex-1" style={{ backgroundColor: applyOpacity(getPartColor(index), 0.6) }} />;
    }
    return (
      <View className="flex-1 items-center justify-center bg-border">
        <Clapperboard size={cardWidth * 0.42} color={getPartColor(0)} />
      </View>
    );
  }

  return (
    <CardFan
      cardWidth={cardWidth}
      spread={0.26}
      front={renderCard(0)}
      left={renderCard(1)}
      right={renderCard(2)}
    />
  );
}
