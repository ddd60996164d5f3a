import { multiplyTakeCounts } from '../combinations';
import type { Combination, Take } from '../model';
import { getElement } from './random';

/** A combination as one zero-based offset per part into `CombinationPool.takesByPart`. */
export type TakeOffsets = readonly number[];

/** The Cartesian product of the takes of each part, less excluded combinations. Only exclusions use memory. */
export class CombinationPool {
  readonly takeCounts: readonly number[];
  readonly productSize: bigint;
  private readonly takesByPart: readonly (readonly Take[])[];
  private readonly excludedRanks = new Set<bigint>();

  constructor(takesByPart: readonly (readonly Take[])[], excludedCombinations: readonly Combination[]) {
    this.takesByPart = takesByPart;
    this.takeCounts = takesByPart.map((takes) => takes.length);
    this.productSize = multiplyTakeCounts(takesByPart);

    const offsetsByPart = takesByPart.map((takes) => new Map(takes.map((take, offset) => [take.id, offset])));
    for (const { takeIds } of excludedCombinations) {
      const offsets = takeIds.map((takeId, partIndex) => offsetsByPart[partIndex]?.get(takeId));
      if (offsets.length === takesByPart.length && offsets.every((offset) => offset !== undefined)) {
        this.delete(offsets);
      }
    }
  }

  get size(): bigint {
    return this.productSize - BigInt(this.excludedRanks.size);
  }

  has(offsets: TakeOffsets): boolean {
    return !this.excludedRanks.has(this.getRank(offsets));
  }

  delete(offsets: TakeOffsets): void {
    this.excludedRanks.add(this.getRank(offsets));
  }

  add(offsets: TakeOffsets): void {
    this.excludedRanks.delete(this.getRank(offsets));
  }

  /** Lists the whole pool in time proportional to `productSize`. */
  listCombinations(): TakeOffsets[] {
    const combinations: TakeOffsets[] = [];
    for (let rank = 0n; rank < this.productSize; rank += 1n) {
      if (!this.excludedRanks.has(rank)) {
        combinations.push(this.getOffsets(rank));
      }
    }
    return combinations;
  }

  /** Lists the ids of all takes, part after part. */
  listTakeIds(): string[] {
    return this.takesByPart.flat().map((take) => take.id);
  }

  getTakes(offsets: TakeOffsets): Take[] {
    return this.takesByPart.map((takes, partIndex) => getElement(takes, getElement(offsets, partIndex)));
  }

  /** Reads `offsets` as a mixed-radix number whose least significant digit is the first part. */
  private getRank(offsets: TakeOffsets): bigint {
    return offsets.reduceRight(
      (rank, offset, partIndex) => rank * BigInt(getElement(this.takeCounts, partIndex)) + BigInt(offset),
      0n,
    );
  }

  private getOffsets(rank: bigint): TakeOffsets {
    let quotient = rank;
    return this.takeCounts.map((takeCount) => {
      const offset = Number(quotient % BigInt(takeCount));
      quotient /= BigInt(takeCount);
      return offset;
    });
  }
}
