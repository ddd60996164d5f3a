import { useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { clamp, interpolate, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TrimRange } from '@/domain/model';
import { timings } from '@/theme/motion';

import { getMaxZoom, getZoomedViewport } from './timelineScale';

export interface TimelineZoom {
  viewport: SharedValue<TrimRange>;
  /** The take's duration divided by the visible duration. It follows a pinch on release. */
  factor: number;
  maxFactor: number;
  /** Also centres the playhead. */
  multiplyZoom: (multiplier: number) => void;
  pinchGesture: PinchGesture;
}

interface PinchContext {
  viewport: SharedValue<TrimRange>;
  playheadMs: SharedValue<number>;
  durationMs: number;
  onZoomChange: (factor: number) => void;
}

function createPinchGesture({ viewport, playheadMs, durationMs, onZoomChange }: PinchContext): PinchGesture {
  const maxFactor = getMaxZoom(durationMs);
  return Gesture.Pinch()
    .withTestId('timeline-pinch')
    .onChange(({ scaleChange }) => {
      const { startMs, endMs } = viewport.get();
      const factor = clamp((durationMs / (endMs - startMs)) * scaleChange, 1, maxFactor);
      const playheadFraction = interpolate(playheadMs.get(), [startMs, endMs], [0, 1], 'clamp');
      viewport.set(getZoomedViewport(factor, playheadMs.get(), playheadFraction, durationMs));
    })
    .onEnd(() => {
      const { startMs, endMs } = viewport.get();
      scheduleOnRN(onZoomChange, durationMs / (endMs - startMs));
    });
}

/** Zooms the timeline around the playhead, by pinch or by button. */
export function useTimelineZoom(durationMs: number, playheadMs: SharedValue<number>): TimelineZoom {
  const viewport = useSharedValue({ startMs: 0, endMs: durationMs });
  const [factor, setFactor] = useState(1);
  const maxFactor = getMaxZoom(durationMs);

  function multiplyZoom(multiplier: number): void {
    const newFactor = clamp(factor * multiplier, 1, maxFactor);
    viewport.set(withTiming(getZoomedViewport(newFactor, playheadMs.get(), 0.5, durationMs), timings.change));
    setFactor(newFactor);
  }

  const pinchGesture = createPinchGesture({ viewport, playheadMs, durationMs, onZoomChange: setFactor });
  return { viewport, factor, maxFactor, multiplyZoom, pinchGesture };
}
