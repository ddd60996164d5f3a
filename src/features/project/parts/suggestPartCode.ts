import { deburr } from 'es-toolkit';

const ALPHABET = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');

/**
 * Returns the first unused code among the initial of `name`, the initial followed by each later letter, and
 * the alphabet, which serves names in other scripts. A blank name gives an empty string.
 */
export function suggestPartCode(name: string, usedCodes: readonly string[]): string {
  if (name.trim() === '') return '';
  const [initial, ...laterLetters] = deburr(name).toUpperCase().match(/[A-Z]/g) ?? [];
  const nameCodes = initial === undefined ? [] : [initial, ...laterLetters.map((letter) => initial + letter)];
  return [...nameCodes, ...ALPHABET].find((code) => !usedCodes.includes(code)) ?? '';
}
