import { Canvas, Group, Points, Rect, type SkRect } from '@shopify/react-native-skia';
import { range } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { TrimRange } from '@/domain/model';
import { applyOpacity, colors } from '@/theme/colors';

import { getTrackX, HANDLE_WIDTH, TRACK_HEIGHT, type TimelineScale } from './timelineScale';
import type { TrimLimits } from './timelineDrag';
import { convertLevelsToAmplitudes, getWaveformPoints } from './waveform';

// In points.
const BAR_WIDTH = 3;
const HATCH_PITCH = 9;
const HATCH_LINE_WIDTH = 1.5;

const HATCH_COLOR = applyOpacity(colors.secondary, 0.22);

interface WaveformCanvasProps {
  levelsDb: readonly number[];
  color: string;
  limits: TrimLimits;
  keptRange: SharedValue<TrimRange>;
  viewport: SharedValue<TrimRange>;
  trackWidth: number;
}

/** A range that reaches an end of the take also covers the track's inset at that end. */
function getRangeRect({ startMs, endMs }: TrimRange, durationMs: number, scale: TimelineScale): SkRect {
  'worklet';
  const left = getTrackX(startMs, scale) - (startMs === 0 ? HANDLE_WIDTH : 0);
  const right = getTrackX(endMs, scale) + (endMs === durationMs ? HANDLE_WIDTH : 0);
  return { x: left, y: 0, width: right - left, height: TRACK_HEIGHT };
}

/** The kept range is lit in the part's colour. Detected silence is hatched, whether it is kept or not. */
export function WaveformCanvas({
  levelsDb,
  color,
  limits: { autoRange, durationMs },
  keptRange,
  viewport,
  trackWidth,
}: WaveformCanvasProps): ReactElement {
  const amplitudes = useMemo(() => convertLevelsToAmplitudes(levelsDb), [levelsDb]);
  const scale = useDerivedValue(() => ({ viewport: viewport.get(), trackWidth }));
  const barPoints = useDerivedValue(() => getWaveformPoints(amplitudes, scale.get()));
  const keptRect = useDerivedValue(() => getRangeRect(keptRange.get(), durationMs, scale.get()));
  const audibleRect = useDerivedValue(() => getRangeRect(autoRange, durationMs, scale.get()));
  const hatchPoints = range(0, trackWidth + TRACK_HEIGHT, HATCH_PITCH).flatMap((x) => [
    { x, y: 0 },
    { x: x - TRACK_HEIGHT, y: TRACK_HEIGHT },
  ]);

  return (
    <Canvas style={{ width: trackWidth, height: TRACK_HEIGHT }} colorSpace="srgb">
      <Rect rect={keptRect} color={colors.raised} />
      <Group clip={audibleRect} invertClip>
        <Points points={hatchPoints} mode="lines" color={HATCH_COLOR} strokeWidth={HATCH_LINE_WIDTH} />
      </Group>
      <Group strokeWidth={BAR_WIDTH} strokeCap="round">
        <Group clip={keptRect} invertClip>
          <Points points={barPoints} mode="lines" color={colors.muted} />
        </Group>
        <Group clip={keptRect}>
          <Points points={barPoints} mode="lines" color={color} />
        </Group>
      </Group>
    </Canvas>
  );
}
