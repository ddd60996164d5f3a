import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import type { Part, Take } from '@/domain/model';
import { getTakeCode } from '@/domain/takes';
import { getTrimmedDurationMs, isHeavilyTrimmed } from '@/domain/trims';
import { formatDuration } from '@/features/common/formatting';
import { TakeTile } from '@/features/common/TakeTile';
import { useAppState } from '@/features/runtime/useAppState';

import { TakeMarks } from './TakeMarks';

const ACCESSIBILITY_ACTIONS = [{ name: 'showOptions', label: 'Take options' }];

interface TakeButtonProps {
  take: Take;
  part: Part;
  /** Whether new batches may use the take. */
  isSelected: boolean;
  onTrim: (takeId: string) => void;
  onShowOptions: (takeId: string) => void;
}

export function TakeButton({ take, part, isSelected, onTrim, onShowOptions }: TakeButtonProps): ReactElement {
  const isMissing = useAppState((state) => state.missingTakeIds.includes(take.id));
  const isPinned = take.selection === 'pinned';
  const label = compact([
    `Take ${getTakeCode(part, take)}`,
    formatDuration(getTrimmedDurationMs(take)),
    isMissing && 'video missing',
    isHeavilyTrimmed(take) && 'heavily trimmed',
    isPinned && 'pinned',
    !isSelected && 'not in new batches',
  ]).join(', ');

  return (
    <Touchable
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onShowOptions(take.id)}
      onPress={() => (isMissing ? onShowOptions(take.id) : onTrim(take.id))}
      onLongPress={() => onShowOptions(take.id)}
    >
      <TakeTile take={take} part={part} className="w-full">
        <TakeMarks take={take} isSelected={isSelected} isMissing={isMissing} />
      </TakeTile>
      {isPinned && <View className="absolute inset-0 rounded-thumbnail border-2 border-accent" />}
    </Touchable>
  );
}
