import { median, orderBy } from 'es-toolkit';

import type { HistoryEntry } from './exportHistory';
import type { Take } from './model';

/** From three videos on, one outlier cannot move the median. */
export const MIN_RELIABLE_VIDEO_COUNT = 3;

export type ResultMetric = 'viewCount' | 'saleCount';

export interface TakeResult {
  take: Take;
  /** The number of posted videos that use the take and have a value for the metric. */
  videoCount: number;
  /** 0 when `videoCount` is 0. */
  median: number;
}

export interface LeadingTake extends TakeResult {
  /** `preliminary`: fewer than two takes have enough videos to be compared. */
  verdict: 'best' | 'tied' | 'preliminary';
}

export function hasMetric({ record }: HistoryEntry, metric: ResultMetric): boolean {
  return record.isPosted && record[metric] !== null;
}

/** Sorts `takes` by descending median. Takes without videos come last. */
export function rankTakes(
  takes: readonly Take[],
  history: readonly HistoryEntry[],
  metric: ResultMetric,
): TakeResult[] {
  const measuredEntries = history.filter((entry) => hasMetric(entry, metric));
  const results = takes.map((take) => {
    const values = measuredEntries
      .filter((entry) => entry.takes.includes(take))
      .flatMap(({ record }) => record[metric] ?? []);
    return { take, videoCount: values.length, median: values.length > 0 ? median(values) : 0 };
  });
  return orderBy(results, ['median', 'videoCount'], ['desc', 'desc']);
}

export function isReliableResult({ videoCount }: TakeResult): boolean {
  return videoCount >= MIN_RELIABLE_VIDEO_COUNT;
}

export function findLeadingTake(ranking: readonly TakeResult[]): LeadingTake | undefined {
  const [first, second] = ranking.filter(isReliableResult);
  if (first && second) {
    return { ...first, verdict: first.median > second.median ? 'best' : 'tied' };
  }
  const firstMeasured = ranking.find(({ videoCount }) => videoCount > 0);
  return firstMeasured && { ...firstMeasured, verdict: 'preliminary' };
}
