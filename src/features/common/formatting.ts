import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import prettyBytes from 'pretty-bytes';

import { CODEC_LABELS, type VideoSettings } from '@/domain/exportSettings';
import type { Part, Take } from '@/domain/model';

const COMPACT_SUFFIXES = ['K', 'M', 'B', 'T'];

/** 2800 → "2.8s"; from one minute, 65000 → "1:05". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 100) / 10;
  return seconds < 60 ? `${seconds.toFixed(1)}s` : formatMinutesAndSeconds(Math.round(durationMs / 1000));
}

/** A position in a video: 2350 → "0:02.35". Also callable on the UI thread. */
export function formatTimecode(timeMs: number): string {
  'worklet';
  const centiseconds = Math.round(timeMs / 10);
  const minutes = Math.floor(centiseconds / 6000);
  const seconds = (centiseconds % 6000) / 100;
  return `${minutes}:${seconds.toFixed(2).padStart(5, '0')}`;
}

function formatMinutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** 1234567n → "1,234,567". Hermes does not group digits in `BigInt#toLocaleString`. */
export function formatInteger(value: number | bigint): string {
  return value.toString().replace(/\B(?=(\d{3})+$)/g, ',');
}

/** (1, "take") → "1 take"; (1200, "take") → "1,200 takes". */
export function formatCount(count: number | bigint, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${Number(count) === 1 ? singular : plural}`;
}

/** 17200 → "17.2K", with at most one decimal. Hermes has no compact notation on iOS. */
export function formatCompactNumber(value: number): string {
  let scaledValue = value;
  let suffix = '';
  for (const nextSuffix of COMPACT_SUFFIXES) {
    if (Number(scaledValue.toFixed(1)) < 1000) break;
    scaledValue /= 1000;
    suffix = nextSuffix;
  }
  return `${Number(scaledValue.toFixed(1))}${suffix}`;
}

/** 13_400_000 → "13 MB"; from one gigabyte, "1.4 GB". */
export function formatBytes(byteCount: number): string {
  // The precision options of pretty-bytes need Intl's `roundingMode`, which Hermes does not document.
  const unitBytes = [1e9, 1e6, 1e3].find((bytes) => bytes <= byteCount) ?? 1;
  const precisionBytes = unitBytes === 1e9 ? unitBytes / 10 : unitBytes;
  return prettyBytes(byteCount - (byteCount % precisionBytes));
}

/** An ISO timestamp → "Today", "Yesterday", "Jan 3", or "Jan 3, 2025" in another year than `now`. */
export function formatRelativeDay(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(timestamp, isSameYear(timestamp, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** An ISO timestamp → "18:02" in the local time zone. */
export function formatTimeOfDay(timestamp: string): string {
  return format(timestamp, 'H:mm');
}

/** "1080p · 30 fps · H.264" */
export function formatVideoSettings({ resolution, fps, codec }: VideoSettings): string {
  return `${resolution} · ${fps} fps · ${CODEC_LABELS[codec]}`;
}

/** "Hook · Take 2" */
export function formatTakeName(part: Part, take: Take): string {
  return `${part.name} · Take ${take.index}`;
}
