import { z } from 'zod';

const MAX_COUNT = 999_999_999_999;
const MULTIPLIERS: Record<string, number> = { K: 1e3, M: 1e6, B: 1e9 };

/** 12400; 12,400; 1,24,000; 12 400; 1.240.000. A single group after a point could be a fraction. */
const WHOLE_NUMBER_PATTERN =
  /^(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3}|[1-9]\d{0,2}( \d{3})+|[1-9]\d{0,2}(\.\d{3}){2,})$/;
/** 12K; 12.4K; 12,4 K. Three digits after the separator could be a thousands group. */
const ABBREVIATED_NUMBER_PATTERN = /^(\d+(?:[.,]\d{1,2})?) ?([KMB])$/;
const AMBIGUOUS_NUMBER_PATTERN = /^\d+[.,]\d{3}( ?[KMB])?$/;

function parseCount(text: string): number | undefined {
  if (WHOLE_NUMBER_PATTERN.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  const [, digits = '', suffix = ''] = ABBREVIATED_NUMBER_PATTERN.exec(text) ?? [];
  const multiplier = MULTIPLIERS[suffix];
  return multiplier === undefined ? undefined : Math.round(Number(digits.replace(',', '.')) * multiplier);
}

/** Parses a count of views or sales as platforms display it. Empty text is `null`, meaning not entered. */
export const countInputSchema = z.string().transform((input, context) => {
  // NFKC turns full-width digits and no-break spaces into their ASCII forms.
  const text = input.normalize('NFKC').trim().toUpperCase();
  if (text === '') {
    return null;
  }
  const count = parseCount(text);
  if (count === undefined) {
    context.addIssue(
      AMBIGUOUS_NUMBER_PATTERN.test(text)
        ? `${text} can be read in two ways. Type the whole number, like 12400.`
        : 'Type a whole number, like 12400, 12,400 or 12.4K.',
    );
  } else if (count > MAX_COUNT) {
    context.addIssue('That’s too large. Type a number below 1 trillion.');
  }
  return count ?? null;
});
