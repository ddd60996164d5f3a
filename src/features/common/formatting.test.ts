import {
  formatBytes,
  formatTimeOfDay,
  formatCompactNumber,
  formatCount,
  formatDuration,
  formatRelativeDay,
  formatTimecode,
  formatVideoSettings,
} from './formatting';

it.each([
  [300, '0.3s'],
  [7000, '7.0s'],
  [59_949, '59.9s'],
  [59_950, '1:00'],
  [605_000, '10:05'],
])('formats a duration of %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [0, '0:00.00'],
  [2350, '0:02.35'],
  [59_996, '1:00.00'],
  [600_000, '10:00.00'],
])('formats a position of %i ms as %s', (timeMs, expected) => {
  expect(formatTimecode(timeMs)).toBe(expected);
});

it.each([
  [0, '0 takes'],
  [1, '1 take'],
  [1200, '1,200 takes'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'take')).toBe(expected);
});

it('keeps every digit of a count above the safe integer range', () => {
  expect(formatCount(99n ** 12n, 'combination')).toBe('886,384,871,716,129,280,658,801 combinations');
});

it.each([
  [999, '999'],
  [1000, '1K'],
  [17_200, '17.2K'],
  [999_960, '1M'],
  [2_500_000_000, '2.5B'],
])('abbreviates %i as %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

it.each([
  [0, '0 B'],
  [13_400_000, '13 MB'],
  [999_600_000, '999 MB'],
  [1_420_000_000, '1.4 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  ['2026-03-14T00:01', 'Today'],
  ['2026-03-13T23:59', 'Yesterday'],
  ['2026-01-03T12:00', 'Jan 3'],
  ['2025-12-31T12:00', 'Dec 31, 2025'],
])('formats the local time %s as %s on 14 March 2026', (localTime, expected) => {
  expect(formatRelativeDay(new Date(localTime).toISOString(), new Date('2026-03-14T00:05'))).toBe(expected);
});

it('formats a clock time in the local time zone', () => {
  expect(formatTimeOfDay(new Date('2026-03-14T18:02').toISOString())).toBe('18:02');
});

it('formats video settings with the display name of the codec', () => {
  expect(formatVideoSettings({ resolution: '1080p', fps: 30, codec: 'H264' })).toBe('1080p · 30 fps · H.264');
});
