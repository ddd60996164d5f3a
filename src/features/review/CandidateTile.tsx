import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { mergeClassNames } from '@/components/mergeClassNames';
import { Touchable } from '@/components/Touchable';
import { getCombinationTakes } from '@/domain/combinations';
import type { Combination, Project } from '@/domain/model';
import { getTotalDurationMs, getTrimRange } from '@/domain/trims';
import { CombinationCode } from '@/features/common/CombinationCode';
import { formatDuration } from '@/features/common/formatting';

import { CandidateCover } from './CandidateCover';

/** The code of a candidate with more takes wraps, and uses a smaller font. */
const MAX_SINGLE_LINE_TAKE_COUNT = 4;

interface CandidateTileProps {
  project: Project;
  candidate: Combination;
  needsPro: boolean;
  hasMissingTake: boolean;
  onRemove: (candidateId: string) => void;
  onRegenerate: (candidateId: string) => void;
}

export function CandidateTile({
  project,
  candidate,
  needsPro,
  hasMissingTake,
  onRemove,
  onRegenerate,
}: CandidateTileProps): ReactElement {
  const { id, code } = candidate;
  const takes = getCombinationTakes(project, candidate);
  const durationText = formatDuration(getTotalDurationMs(takes.map(getTrimRange)));
  const hints = compact([durationText, needsPro && 'needs Pro to export', hasMissingTake && 'take missing']);

  return (
    <View className="px-1.5">
      <Touchable
        aria-label={`Play ${code}`}
        accessibilityHint={hints.join(', ')}
        onPress={() => router.navigate(`/project/${project.id}/player?candidateId=${id}`)}
      >
        <CandidateCover
          takes={takes}
          durationText={durationText}
          needsPro={needsPro}
          hasMissingTake={hasMissingTake}
        />
      </Touchable>
      <IconButton
        icon={X}
        label={`Remove ${code}`}
        variant="overlaySmall"
        onPress={() => onRemove(id)}
        className="absolute right-1.5 top-0"
      />
      <View className="flex-row items-center pl-0.5">
        <CombinationCode
          code={code}
          parts={project.parts}
          className={mergeClassNames(
            'flex-1 py-2',
            takes.length > MAX_SINGLE_LINE_TAKE_COUNT && 'text-micro',
          )}
        />
        <IconButton
          icon={RefreshCw}
          label={`Regenerate ${code}`}
          variant="subtle"
          onPress={() => onRegenerate(id)}
          className="-mr-1.5"
        />
      </View>
    </View>
  );
}
