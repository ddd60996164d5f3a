import { useEffect } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

import type { TrimRange } from '@/domain/model';
import type { LoopPlayback } from '@/features/playback/useLoopPlayback';

import { createDragGesture, type Drag, type DragContext } from './dragGesture';
import { getZoomedViewport } from './timelineScale';

interface TimelineDragOptions extends Pick<
  DragContext,
  'viewport' | 'keptRange' | 'trackWidth' | 'limits' | 'hasHandles'
> {
  playback: LoopPlayback;
  onTrim: (range: TrimRange) => void;
}

/** Drags the playhead and the handles, and scrolls a zoomed viewport so that the playhead stays visible. */
export function useTimelineDrag({ playback, onTrim, ...timeline }: TimelineDragOptions): PanGesture {
  const { viewport } = timeline;
  const { durationMs } = timeline.limits;
  const playheadMs = playback.player.timeMs;
  const drag = useSharedValue<Drag | null>(null);

  const context: DragContext = {
    ...timeline,
    drag,
    playheadMs,
    onScrub: playback.scrubTo,
    onDragStart: playback.pausePlayback,
    onDragEnd: (timeMs, keptRange) => {
      playback.seekTo(timeMs);
      if (keptRange) onTrim(keptRange);
    },
  };

  // An unmounted gesture gets no final event, and its edge scrolling would never stop.
  useEffect(() => () => drag.set(null), [drag]);

  useAnimatedReaction(
    () => playheadMs.get(),
    (timeMs) => {
      const { startMs, endMs } = viewport.get();
      if (drag.get() || (timeMs >= startMs && timeMs <= endMs)) return;
      viewport.set(getZoomedViewport(durationMs / (endMs - startMs), timeMs, 0.5, durationMs));
    },
  );

  return createDragGesture(context);
}
