import { useEffect, useState } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import type { TrimRange } from '@/domain/model';
import type { LoopPlayback } from '@/features/playback/useLoopPlayback';

import { applyDrag, createDragGesture, type Drag, type DragContext } from './dragGesture';
import { getEdgeScrolledViewport, getZoomedViewport } from './timelineScale';

interface TimelineDragOptions extends Pick<
  DragContext,
  'viewport' | 'keptRange' | 'trackWidth' | 'limits' | 'hasHandles'
> {
  playback: LoopPlayback;
  onTrim: (range: TrimRange) => void;
}

/** Drags the playhead and the handles, and scrolls a zoomed viewport so that the playhead stays visible. */
export function useTimelineDrag({ playback, onTrim, ...timeline }: TimelineDragOptions): PanGesture {
  const { viewport, trackWidth } = timeline;
  const { durationMs } = timeline.limits;
  const playheadMs = playback.player.timeMs;
  const drag = useSharedValue<Drag | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  const context: DragContext = {
    ...timeline,
    drag,
    playheadMs,
    onScrub: playback.scrubTo,
    onDragStart: () => {
      playback.pausePlayback();
      setIsDragging(true);
    },
    onDragEnd: (timeMs, keptRange) => {
      playback.seekTo(timeMs);
      setIsDragging(false);
      if (keptRange) onTrim(keptRange);
    },
  };

  const edgeScrolling = useFrameCallback(({ timeSincePreviousFrame }) => {
    const currentDrag = drag.get();
    if (!currentDrag) return;
    const scale = { viewport: viewport.get(), trackWidth };
    const x = currentDrag.fingerX + currentDrag.offsetX;
    const scrolledViewport = getEdgeScrolledViewport(x, timeSincePreviousFrame ?? 0, scale, durationMs);
    if (scrolledViewport.startMs === scale.viewport.startMs) return;
    viewport.set(scrolledViewport);
    applyDrag(context);
  }, false);
  useEffect(() => edgeScrolling.setActive(isDragging), [edgeScrolling, isDragging]);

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
