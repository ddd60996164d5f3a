import { sumBy } from 'es-toolkit';

import { typeScale } from '@/theme/typography';

// Upper bounds for the advance widths in Inter Bold with tabular digits, in multiples of the font size.
const SEPARATOR_WIDTH = 0.25;
const GLYPH_WIDTH = 0.65;

interface FormulaLayout {
  factorFontSize: number;
  totalFontSize: number;
  isTotalOnOwnLine: boolean;
}

interface AvailableWidths {
  /** The whole line, in points. */
  lineWidth: number;
  /** The part of the line that the caption beside a one-line formula takes. */
  captionWidth: number;
}

function getFittingFontSize(text: string, width: number): number {
  const textWidth = sumBy(Array.from(text), (character) =>
    ' ,'.includes(character) ? SEPARATOR_WIDTH : GLYPH_WIDTH,
  );
  return Math.min(typeScale.display.fontSize, Math.floor(width / textWidth));
}

/** Keeps the formula on one line down to the title size. A longer one wraps, and its total never does. */
export function getFormulaLayout(
  factors: readonly number[],
  totalText: string,
  { lineWidth, captionWidth }: AvailableWidths,
): FormulaLayout {
  const fontSize = getFittingFontSize(`${factors.join(' × ')} = ${totalText}`, lineWidth - captionWidth);
  if (fontSize >= typeScale.title.fontSize) {
    return { factorFontSize: fontSize, totalFontSize: fontSize, isTotalOnOwnLine: false };
  }
  const totalFontSize = getFittingFontSize(totalText, lineWidth);
  return {
    factorFontSize: Math.min(typeScale.headline.fontSize, totalFontSize),
    totalFontSize,
    isTotalOnOwnLine: true,
  };
}
