import { sum } from 'es-toolkit';

import type { Combination } from '../model';
import type { CombinationPool, TakeOffsets } from './CombinationPool';
import { getElement } from './random';

interface OverlapWeights {
  sharedTake: number;
  sharedPair: number;
}

// Each magnitude exceeds any sum of the smaller ones, which orders the goals: even use of the takes,
// then few takes shared within the batch, then few shared with exported videos.
const BATCH_WEIGHTS: OverlapWeights = { sharedTake: 1e12, sharedPair: 1e7 };
const HISTORY_WEIGHTS: OverlapWeights = { sharedTake: 1, sharedPair: 2 };

export interface ExistingVideos {
  /** Candidates that stay in the batch beside the new sample. */
  batch: readonly Combination[];
  /** Exported and queued combinations. */
  history: readonly Combination[];
}

/** Tracks the cost of using each take, and each pair of takes, in one more video. */
export class OverlapCosts {
  /** The matrix row of each part's first take. */
  private readonly firstRows: readonly number[];
  private readonly rowCount: number;
  /** An upper triangular matrix with one row and one column per take. The diagonal holds single takes. */
  private readonly matrix: Float64Array;

  constructor(pool: CombinationPool, { batch, history }: ExistingVideos) {
    this.firstRows = pool.takeCounts.map((_, partIndex) => sum(pool.takeCounts.slice(0, partIndex)));
    this.rowCount = sum(pool.takeCounts);
    this.matrix = new Float64Array(this.rowCount * this.rowCount);

    const rowsByTakeId = new Map(pool.listTakeIds().map((takeId, row) => [takeId, row]));
    const findRows = ({ takeIds }: Combination): number[] =>
      takeIds.map((takeId) => rowsByTakeId.get(takeId)).filter((row) => row !== undefined);
    batch.forEach((combination) => this.addWeights(findRows(combination), BATCH_WEIGHTS, 1));
    history.forEach((combination) => this.addWeights(findRows(combination), HISTORY_WEIGHTS, 1));
  }

  /** Adds a video to the batch and returns the cost of its overlap with the other videos. */
  addVideo(offsets: TakeOffsets): number {
    const rows = this.getRows(offsets);
    const cost = this.sumCosts(rows);
    this.addWeights(rows, BATCH_WEIGHTS, 1);
    return cost;
  }

  /** Removes a video from the batch and returns the cost that its overlap had. */
  removeVideo(offsets: TakeOffsets): number {
    const rows = this.getRows(offsets);
    this.addWeights(rows, BATCH_WEIGHTS, -1);
    return this.sumCosts(rows);
  }

  private getRows(offsets: TakeOffsets): number[] {
    return offsets.map((offset, partIndex) => getElement(this.firstRows, partIndex) + offset);
  }

  private sumCosts(rows: readonly number[]): number {
    let cost = 0;
    this.visitCells(rows, (cellIndex) => (cost += this.matrix[cellIndex] ?? 0));
    return cost;
  }

  private addWeights(rows: readonly number[], weights: OverlapWeights, sign: 1 | -1): void {
    this.visitCells(rows, (cellIndex, isDiagonal) => {
      const weight = isDiagonal ? weights.sharedTake : weights.sharedPair;
      this.matrix[cellIndex] = (this.matrix[cellIndex] ?? 0) + sign * weight;
    });
  }

  private visitCells(
    rows: readonly number[],
    visitCell: (cellIndex: number, isDiagonal: boolean) => void,
  ): void {
    for (const row of rows) {
      for (const column of rows) {
        if (row <= column) {
          visitCell(row * this.rowCount + column, row === column);
        }
      }
    }
  }
}
