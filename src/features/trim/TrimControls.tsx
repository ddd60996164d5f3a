import { isEqual } from 'es-toolkit';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import type { Part, Take, TrimRange } from '@/domain/model';
import { navigateBack } from '@/features/navigation/navigateBack';
import { PlaybackToggle } from '@/features/playback/PlaybackToggle';
import type { LoopPlayback } from '@/features/playback/useLoopPlayback';
import { useRuntime } from '@/features/runtime/useRuntime';
import { getPartColor } from '@/theme/colors';
import { resetTakeTrim, trimTake } from '@/workflows/takes';

import { Timeline } from './Timeline';
import { getTrimLimits } from './timelineDrag';

interface TrimControlsProps {
  part: Part;
  take: Take;
  playback: LoopPlayback;
}

export function TrimControls({ part, take, playback }: TrimControlsProps): ReactElement {
  const runtime = useRuntime();
  const [hasHandles, setHasHandles] = useState(false);
  const isNarrowWindow = useIsNarrowWindow();
  const { autoRange } = getTrimLimits(take);

  function saveRange(range: TrimRange): void {
    if (isEqual(range, autoRange)) resetTakeTrim(runtime, part.projectId, take.id);
    else trimTake(runtime, part.projectId, take.id, range);
  }

  function replaceRange(range: TrimRange): void {
    saveRange(range);
    playback.seekTo(range.startMs);
  }

  return (
    <>
      <Timeline
        key={take.id}
        take={take}
        color={getPartColor(part.colorIndex)}
        playback={playback}
        hasHandles={hasHandles}
        onTrim={saveRange}
        onKeepWhole={() => replaceRange({ startMs: 0, endMs: take.durationMs })}
      />
      <View className="flex-row gap-2">
        <PlaybackToggle playback={playback} />
        <IconButton
          icon={Scissors}
          label="Trim handles"
          variant="filled"
          isSelected={hasHandles}
          onPress={() => setHasHandles(!hasHandles)}
        />
        <Button
          label={isNarrowWindow ? 'Reset' : 'Reset to auto'}
          accessibilityLabel="Reset to auto"
          variant="secondary"
          isDisabled={take.trimMode === 'auto'}
          onPress={() => replaceRange(autoRange)}
          className="shrink grow px-1"
        />
        <Button label="Done" onPress={navigateBack} className="grow px-1" />
      </View>
    </>
  );
}
