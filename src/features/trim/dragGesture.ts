import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playImpactHaptic, playSelectionHaptic } from '@/components/haptics';
import type { TrimRange } from '@/domain/model';

import { findDragTarget, moveBound, snapTime, type DragTarget, type TrimLimits } from './timelineDrag';
import { getEdgeScrolledViewport, getTrackTimeMs } from './timelineScale';

/** In points. */
const DRAG_ACTIVATION_DISTANCE = 2;

export interface Drag extends DragTarget {
  fingerX: number;
  initialRange: TrimRange;
}

/** Copied to the UI thread. The callbacks run on the JavaScript thread. */
export interface DragContext {
  drag: SharedValue<Drag | null>;
  viewport: SharedValue<TrimRange>;
  keptRange: SharedValue<TrimRange>;
  playheadMs: SharedValue<number>;
  trackWidth: number;
  limits: TrimLimits;
  hasHandles: boolean;
  onDragStart: () => void;
  onScrub: (timeMs: number) => void;
  /** `keptRange` is `null` unless a handle was released. */
  onDragEnd: (timeMs: number, keptRange: TrimRange | null) => void;
}

/** Moves the dragged control to the finger. The playhead follows a handle, so the preview shows the cut. */
function applyDrag(context: DragContext): void {
  'worklet';
  const { keptRange, playheadMs, limits } = context;
  const drag = context.drag.get();
  if (!drag) return;

  const scale = { viewport: context.viewport.get(), trackWidth: context.trackWidth };
  let timeMs = getTrackTimeMs(drag.fingerX + drag.offsetX, scale);
  if (drag.bound) {
    const autoMs = limits.autoRange[drag.bound];
    const range = moveBound(drag.initialRange, drag.bound, snapTime(timeMs, autoMs, scale), limits);
    timeMs = range[drag.bound];
    if (timeMs === autoMs && keptRange.get()[drag.bound] !== autoMs) scheduleOnRN(playSelectionHaptic);
    keptRange.set(range);
  }
  playheadMs.set(timeMs);
  scheduleOnRN(context.onScrub, timeMs);
}

/** Until the drag ends, scrolls a zoomed viewport whenever the finger is beyond an end of the time axis. */
function startEdgeScrolling(context: DragContext): void {
  'worklet';
  const { viewport, trackWidth, limits } = context;
  let previousFrameMs: number | null = null;

  function handleFrame(frameMs: number): void {
    const drag = context.drag.get();
    if (!drag) return;
    const scale = { viewport: viewport.get(), trackWidth };
    const elapsedMs = frameMs - (previousFrameMs ?? frameMs);
    const newViewport = getEdgeScrolledViewport(
      drag.fingerX + drag.offsetX,
      elapsedMs,
      scale,
      limits.durationMs,
    );
    if (newViewport.startMs !== scale.viewport.startMs) {
      viewport.set(newViewport);
      applyDrag(context);
    }
    previousFrameMs = frameMs;
    requestAnimationFrame(handleFrame);
  }

  requestAnimationFrame(handleFrame);
}

export function createDragGesture(context: DragContext): PanGesture {
  const { drag, viewport, keptRange, playheadMs, trackWidth, hasHandles, onDragStart, onDragEnd } = context;

  function moveFinger(fingerX: number): void {
    'worklet';
    const currentDrag = drag.get();
    drag.set(currentDrag && { ...currentDrag, fingerX });
    applyDrag(context);
  }

  return Gesture.Pan()
    .withTestId('timeline-drag')
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .maxPointers(1)
    .onBegin((event) => {
      const state = { playheadMs: playheadMs.get(), handleRange: hasHandles ? keptRange.get() : null };
      const target = findDragTarget(event, state, { viewport: viewport.get(), trackWidth });
      drag.set({ ...target, fingerX: event.x, initialRange: keptRange.get() });
    })
    .onStart(({ x }) => {
      if (drag.get()?.bound) scheduleOnRN(playImpactHaptic);
      scheduleOnRN(onDragStart);
      moveFinger(x);
      startEdgeScrolling(context);
    })
    .onUpdate(({ x }) => moveFinger(x))
    .onEnd((_event, isCompleted) => {
      const endedDrag = drag.get();
      // A second finger or Android's back gesture cancels the drag, which must not change the trim.
      if (endedDrag && !isCompleted) keptRange.set(endedDrag.initialRange);
      scheduleOnRN(onDragEnd, playheadMs.get(), endedDrag?.bound && isCompleted ? keptRange.get() : null);
    })
    .onFinalize(() => drag.set(null));
}
