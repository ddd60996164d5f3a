import { clamp } from 'es-toolkit';
import type { ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { formatTimecode } from '@/features/common/formatting';

import { getAdjustableProps } from './adjustableProps';
import type { LoopPlayback } from './useLoopPlayback';

/** Returns the props that let a screen reader move the playhead by `stepMs`. */
export function usePlayheadAccessibility(
  playback: LoopPlayback,
  durationMs: number,
  stepMs: number,
): ViewProps {
  const { controller, timeMs } = playback.player;
  const restingTimeMs = useStore(controller.store, (state) => state.restingTimeMs);
  return getAdjustableProps({
    label: 'Playhead',
    valueText: formatTimecode(restingTimeMs),
    onStep: (direction) => playback.seekTo(clamp(timeMs.get() + direction * stepMs, 0, durationMs)),
  });
}
