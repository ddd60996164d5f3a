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
    return this.addWeights(this.getRows(offsets), BATCH_WEIGHTS, 1);
  }

  /** Removes a video from the batch and returns the cost that its overlap had. */
  removeVideo(offsets: TakeOffsets): number {
    return this.addWeights(this.getRows(offsets), BATCH_WEIGHTS, -1);
  }

  private getRows(offsets: TakeOffsets): number[] {
    return offsets.map((offset, partIndex) => getElement(this.firstRows, partIndex) + offset);
  }

  /** Updates the cells of one video, and returns their sum without that video's own weights. */
  private addWeights(rows: readonly number[], weights: OverlapWeights, sign: 1 | -1): number {
    let cost = 0;
    for (const row of rows) {
      for (const column of rows) {
        if (row <= column) {
          const cellIndex = row * this.rowCount + column;
          const oldValue = this.matrix[cellIndex] ?? 0;
          const newValue = oldValue + sign * (row === column ? weights.sharedTake : weights.sharedPair);
          this.matrix[cellIndex] = newValue;
          cost += Math.min(oldValue, newValue);
        }
      }
    }
    return cost;
  }
}
