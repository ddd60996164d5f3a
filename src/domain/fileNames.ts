const MAX_SLUG_BYTES = 120;
const FALLBACK_SLUG = 'video';

/** A word starts with a letter or a digit, which excludes the variation selector that follows an emoji. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const APOSTROPHE_PATTERN = /['’]/g;

export function createSlug(name: string): string {
  const words = name.toLowerCase().normalize('NFC').replace(APOSTROPHE_PATTERN, '').match(WORD_PATTERN);
  return words ? truncateUtf8(words.join('-'), MAX_SLUG_BYTES).replace(/-$/, '') : FALLBACK_SLUG;
}

/** Returns `<slug>_<code>.mp4`, with the suffix `_2`, `_3` and so on from `copyNumber` 2. */
export function createExportFileName(projectName: string, combinationCode: string, copyNumber = 1): string {
  const suffix = copyNumber > 1 ? `_${copyNumber}` : '';
  return `${createSlug(projectName)}_${combinationCode}${suffix}.mp4`;
}

function truncateUtf8(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  const codePoints = Array.from(text);
  while (encoder.encode(codePoints.join('')).length > maxBytes) {
    codePoints.pop();
  }
  return codePoints.join('');
}
