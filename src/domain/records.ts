import { invariant } from 'es-toolkit';

interface Identified {
  id: string;
}

/** Searches from the end, because callers mostly look up recent records of a long history. */
export function getRecord<T extends Identified>(records: readonly T[], id: string): T {
  const record = records.findLast((element) => element.id === id);
  invariant(record, `No record has id ${id}`);
  return record;
}

/** Returns `records` with `changes` applied to the record that has `id`, if there is one. */
export function updateRecord<T extends Identified>(
  records: readonly T[],
  id: string,
  changes: Partial<T>,
): T[] {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function indexById<T extends Identified>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the smallest non-negative integer greater than every element of `sequenceNumbers`. */
export function getNextSequenceNumber(sequenceNumbers: readonly number[]): number {
  return sequenceNumbers.reduce((next, value) => Math.max(next, value + 1), 0);
}
