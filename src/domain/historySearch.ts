import type { HistoryEntry } from './exportHistory';

export interface HistoryFilter {
  query: string;
  isUnpostedOnly: boolean;
}

export function filterHistory(
  history: readonly HistoryEntry[],
  { query, isUnpostedOnly }: HistoryFilter,
): HistoryEntry[] {
  const matchesQuery = createQueryMatcher(query.trim().toLowerCase());
  return history.filter((entry) => !(isUnpostedOnly && entry.record.isPosted) && matchesQuery(entry));
}

/**
 * A query is a pasted file name, or take codes in any order. `h1` does not match H10, and a code that
 * has no digits yet matches as a prefix.
 */
function createQueryMatcher(query: string): (entry: HistoryEntry) => boolean {
  if (query.includes('_')) {
    return ({ record }) => record.fileName.toLowerCase().includes(query);
  }
  const terms = query.toUpperCase().match(/[A-Z]+\d*|[^\s,-]/g) ?? [];
  const fragments = terms.map((term) => (/\d$/.test(term) ? `-${term}-` : `-${term}`));
  return ({ combination }) => fragments.every((fragment) => `-${combination.code}-`.includes(fragment));
}
