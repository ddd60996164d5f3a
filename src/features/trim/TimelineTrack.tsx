import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { Take, TrimRange } from '@/domain/model';
import { getTrimRange } from '@/domain/trims';
import type { StepDirection } from '@/features/playback/adjustableProps';
import { AnimatedTimecode } from '@/features/playback/AnimatedTimecode';
import { createTapGesture } from '@/features/playback/tapGesture';
import type { LoopPlayback } from '@/features/playback/useLoopPlayback';
import { sizes } from '@/theme/dimensions';

import { Playhead } from './Playhead';
import { RangeHandles } from './RangeHandles';
import { getAccessibilityStepMs, getTrimLimits, moveBound, type RangeBound } from './timelineDrag';
import { getTrackTimeMs, KNOB_AREA_HEIGHT } from './timelineScale';
import { TrimSummary } from './TrimSummary';
import { useAudioLevels } from './useAudioLevels';
import { useTimelineDrag } from './useTimelineDrag';
import type { TimelineZoom } from './useTimelineZoom';
import { WaveformCanvas } from './WaveformCanvas';

export interface TimelineProps {
  take: Take;
  color: string;
  playback: LoopPlayback;
  hasHandles: boolean;
  onTrim: (range: TrimRange) => void;
}

interface TimelineTrackProps extends TimelineProps {
  keptRange: SharedValue<TrimRange>;
  zoom: TimelineZoom;
}

/** The touch area of the timeline: the time and summary, and the waveform with its playhead and handles. */
export function TimelineTrack(props: TimelineTrackProps): ReactElement {
  const { take, color, playback, hasHandles, onTrim, keptRange, zoom } = props;
  const { viewport } = zoom;
  const trackWidth = useWindowDimensions().width - 2 * sizes.gutter;
  const levelsDb = useAudioLevels(take.id);
  const savedRange = getTrimRange(take);
  const limits = getTrimLimits(take);
  const stepMs = getAccessibilityStepMs(take.durationMs / zoom.factor);
  const geometry = { viewport, trackWidth };

  const dragGesture = useTimelineDrag({ ...geometry, keptRange, limits, hasHandles, playback, onTrim });
  const tapGesture = createTapGesture((x) =>
    playback.seekTo(getTrackTimeMs(x, { viewport: viewport.get(), trackWidth })),
  ).withTestId('timeline-tap');

  function stepBound(bound: RangeBound, direction: StepDirection): void {
    const range = moveBound(savedRange, bound, savedRange[bound] + direction * stepMs, limits);
    playback.seekTo(range[bound]);
    onTrim(range);
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.pinchGesture, Gesture.Race(dragGesture, tapGesture))}>
      <View collapsable={false}>
        <View className="flex-row items-center gap-2 pb-3.5" style={{ height: KNOB_AREA_HEIGHT }}>
          <AnimatedTimecode timeMs={playback.player.timeMs} maxTimeMs={take.durationMs} variant="playhead" />
          <TrimSummary take={take} levelsDb={levelsDb} />
        </View>
        <View className="overflow-hidden rounded-thumbnail bg-background">
          <WaveformCanvas
            {...geometry}
            levelsDb={levelsDb}
            color={color}
            limits={limits}
            keptRange={keptRange}
          />
          {hasHandles && (
            <RangeHandles {...geometry} savedRange={savedRange} keptRange={keptRange} onStep={stepBound} />
          )}
        </View>
        <Playhead {...geometry} playback={playback} durationMs={take.durationMs} stepMs={stepMs} />
      </View>
    </GestureDetector>
  );
}
