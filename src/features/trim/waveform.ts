import { isAudible, LEVEL_WINDOW_MS } from '@/domain/silence';

import { getMsPerPoint, getTrackX, TRACK_HEIGHT, type TimelineScale } from './timelineScale';

// In points.
const BAR_PITCH = 5;
const MAX_BAR_HEIGHT = TRACK_HEIGHT - 22;

const MAX_AMPLITUDE = 255;
/** A take whose loudest level is below this one does not fill the track. */
const MIN_FULL_SCALE_DB = -24;
/** A fall of this many decibels shrinks a bar to a tenth. A linear scale (20) would flatten quiet speech. */
const DECIBELS_PER_DECADE = 30;

interface Point {
  x: number;
  y: number;
}

/** Converts RMS levels to bar heights from 0 to 255. A typed array reaches the UI thread in a single copy. */
export function convertLevelsToAmplitudes(levelsDb: readonly number[]): Uint8Array {
  const fullScaleDb = levelsDb.reduce((maxDb, levelDb) => Math.max(maxDb, levelDb), MIN_FULL_SCALE_DB);
  return Uint8Array.from(levelsDb, (levelDb) =>
    isAudible(levelDb) ? MAX_AMPLITUDE * 10 ** ((levelDb - fullScaleDb) / DECIBELS_PER_DECADE) : 0,
  );
}

function getPeakAmplitude(amplitudes: Uint8Array, startMs: number, endMs: number): number {
  'worklet';
  let peakAmplitude = 0;
  const endIndex = Math.ceil(endMs / LEVEL_WINDOW_MS);
  for (let index = Math.floor(startMs / LEVEL_WINDOW_MS); index < endIndex; index += 1) {
    peakAmplitude = Math.max(peakAmplitude, amplitudes[index] ?? 0);
  }
  return peakAmplitude;
}

/**
 * Returns the top and bottom point of each visible bar. Bars are aligned to time 0, not to the viewport,
 * so they keep their heights while the viewport scrolls.
 */
export function getWaveformPoints(amplitudes: Uint8Array, scale: TimelineScale): Point[] {
  'worklet';
  const barDurationMs = BAR_PITCH * getMsPerPoint(scale);
  const endIndex = Math.round(scale.viewport.endMs / barDurationMs);
  const points: Point[] = [];
  for (let index = Math.round(scale.viewport.startMs / barDurationMs); index < endIndex; index += 1) {
    const amplitude = getPeakAmplitude(amplitudes, index * barDurationMs, (index + 1) * barDurationMs);
    const height = (amplitude / MAX_AMPLITUDE) * MAX_BAR_HEIGHT;
    const x = getTrackX((index + 0.5) * barDurationMs, scale);
    points.push({ x, y: (TRACK_HEIGHT - height) / 2 }, { x, y: (TRACK_HEIGHT + height) / 2 });
  }
  return points;
}
