import { range, uniq } from 'es-toolkit';

import { MAX_PART_COUNT } from '@/domain/limits';

import { applyOpacity, colors, getPartColor } from './colors';

const partColors = range(MAX_PART_COUNT).map(getPartColor);
const { foreground, secondary, accent, success, warning, danger } = colors;

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(lighterColor: string, darkerColor: string) {
  return (getLuminance(lighterColor) + 0.05) / (getLuminance(darkerColor) + 0.05);
}

it('has a different colour for each of twelve parts', () => {
  expect(uniq(partColors)).toHaveLength(12);
});

it.each([foreground, secondary, accent, success, warning, danger, ...partColors])(
  'gives text in %s AA contrast on the lightest surface',
  (color) => {
    expect(getContrastRatio(color, colors.raised)).toBeGreaterThanOrEqual(4.5);
  },
);

it('gives text on the accent colour AA contrast', () => {
  expect(getContrastRatio(accent, colors.onAccent)).toBeGreaterThanOrEqual(4.5);
});

it('pads a small opacity to two hexadecimal digits', () => {
  expect(applyOpacity('#3CBCFA', 0)).toBe('#3CBCFA00');
});
