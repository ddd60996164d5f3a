import { invariant, sortBy } from 'es-toolkit';

import type { Generators } from '../model';

export type RandomSource = Generators['getRandomNumber'];

export function getElement<T>(elements: readonly T[], index: number): T {
  const element = elements[index];
  invariant(element !== undefined, 'index must be within the bounds of elements');
  return element;
}

export function pickRandomIndex(length: number, getRandomNumber: RandomSource): number {
  return Math.floor(getRandomNumber() * length);
}

export function pickRandomElement<T>(elements: readonly T[], getRandomNumber: RandomSource): T {
  return getElement(elements, pickRandomIndex(elements.length, getRandomNumber));
}

export function shuffleElements<T>(elements: readonly T[], getRandomNumber: RandomSource): T[] {
  const entries = elements.map((element) => ({ element, sortKey: getRandomNumber() }));
  return sortBy(entries, ['sortKey']).map(({ element }) => element);
}
