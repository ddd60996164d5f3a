import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { TrimRange } from '@/domain/model';
import { getTrimRange } from '@/domain/trims';
import { AnimatedTimecode } from '@/features/playback/AnimatedTimecode';

import type { RangeBound } from './timelineDrag';
import { TimelineTrack, type TimelineProps } from './TimelineTrack';
import { useTimelineZoom } from './useTimelineZoom';
import { ZoomControl } from './ZoomControl';

/** Up to this duration, one point of the whole timeline is about one frame or less. */
const MAX_DURATION_WITHOUT_ZOOM_MS = 10_000;

/** Holds the zoom and the unsaved range of one take, so the caller keys it by the take's id. */
export function Timeline({
  onKeepWhole,
  ...props
}: TimelineProps & { onKeepWhole: () => void }): ReactElement {
  const { durationMs, trimStartMs, trimEndMs } = props.take;
  const zoom = useTimelineZoom(durationMs, props.playback.player.timeMs);
  const keptRange = useSharedValue(getTrimRange(props.take));

  useEffect(() => {
    keptRange.set({ startMs: trimStartMs, endMs: trimEndMs });
  }, [keptRange, trimStartMs, trimEndMs]);

  return (
    <>
      {(durationMs > MAX_DURATION_WITHOUT_ZOOM_MS || zoom.factor > 1) && <ZoomControl zoom={zoom} />}
      <TimelineTrack {...props} keptRange={keptRange} zoom={zoom} />
      <View className="h-touch flex-row items-center justify-between gap-2">
        <BoundTime label="In" bound="startMs" keptRange={keptRange} durationMs={durationMs} />
        {trimEndMs - trimStartMs < durationMs && (
          <Touchable onPress={() => onKeepWhole()} className="h-touch shrink justify-center">
            <AppText
              variant="captionStrong"
              isCompact
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-accent"
            >
              Keep whole clip
            </AppText>
          </Touchable>
        )}
        <BoundTime label="Out" bound="endMs" keptRange={keptRange} durationMs={durationMs} />
      </View>
    </>
  );
}

interface BoundTimeProps {
  label: string;
  bound: RangeBound;
  keptRange: SharedValue<TrimRange>;
  durationMs: number;
}

function BoundTime({ label, bound, keptRange, durationMs }: BoundTimeProps): ReactElement {
  const timeMs = useDerivedValue(() => keptRange.get()[bound]);
  return (
    <View aria-hidden className="flex-row items-center gap-1">
      <AppText variant="caption" isCompact>
        {label}
      </AppText>
      <AnimatedTimecode timeMs={timeMs} maxTimeMs={durationMs} variant="bound" />
    </View>
  );
}
