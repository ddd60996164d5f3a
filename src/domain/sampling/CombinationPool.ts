import { range } from 'es-toolkit';

import { multiplyTakeCounts } from '../combinations';
import type { Combination, Take } from '../model';
import { getElement } from './random';

/** A combination as one zero-based offset per part into `CombinationPool.takesByPart`. */
export type TakeOffsets = readonly number[];

/** The Cartesian product of the takes of each part, less excluded combinations. Only exclusions use memory. */
export class CombinationPool {
  readonly takeCounts: readonly number[];
  private readonly productSize: bigint;
  private readonly takesByPart: readonly (readonly Take[])[];
  private readonly excludedKeys = new Set<string>();

  constructor(takesByPart: readonly (readonly Take[])[], excludedCombinations: readonly Combination[]) {
    this.takesByPart = takesByPart;
    this.takeCounts = takesByPart.map((takes) => takes.length);
    this.productSize = multiplyTakeCounts(takesByPart);

    const keysByPart = takesByPart.map(
      (takes) => new Map(takes.map((take, offset) => [take.id, encodeOffsets([offset])])),
    );
    for (const { takeIds } of excludedCombinations) {
      const key = takeIds.reduce(
        (prefix, takeId, partIndex) => prefix + (keysByPart[partIndex]?.get(takeId) ?? ''),
        '',
      );
      // A shorter key has a take outside the product.
      if (takeIds.length === takesByPart.length && key.length === takesByPart.length) {
        this.excludedKeys.add(key);
      }
    }
  }

  get size(): bigint {
    return this.productSize - BigInt(this.excludedKeys.size);
  }

  has(offsets: TakeOffsets): boolean {
    return !this.excludedKeys.has(encodeOffsets(offsets));
  }

  delete(offsets: TakeOffsets): void {
    this.excludedKeys.add(encodeOffsets(offsets));
  }

  add(offsets: TakeOffsets): void {
    this.excludedKeys.delete(encodeOffsets(offsets));
  }

  /** Lists the whole pool in time proportional to `productSize`. */
  listCombinations(): TakeOffsets[] {
    if (this.size === 0n) {
      return [];
    }
    let keys = [''];
    for (const takeCount of this.takeCounts) {
      const suffixes = range(takeCount).map((offset) => encodeOffsets([offset]));
      keys = keys.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix));
    }
    return keys.filter((key) => !this.excludedKeys.has(key)).map(decodeOffsets);
  }

  /** Lists the ids of all takes, part after part. */
  listTakeIds(): string[] {
    return this.takesByPart.flat().map((take) => take.id);
  }

  getTakes(offsets: TakeOffsets): Take[] {
    return this.takesByPart.map((takes, partIndex) => getElement(takes, getElement(offsets, partIndex)));
  }
}

/** Returns a set key with one character per part. */
function encodeOffsets(offsets: TakeOffsets): string {
  return String.fromCharCode(...offsets);
}

function decodeOffsets(key: string): TakeOffsets {
  return Array.from(key, (character) => character.charCodeAt(0));
}
