import { difference, invariant } from 'es-toolkit';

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
  const updatedRecords = records.slice();
  const index = records.findLastIndex((record) => record.id === id);
  if (records[index]) {
    updatedRecords[index] = { ...records[index], ...changes };
  }
  return updatedRecords;
}

/** Compares by reference, so an updated record is `removed` in its old form and `added` in its new one. */
export function diffRecords<T extends Identified>(
  oldRecords: readonly T[],
  newRecords: readonly T[],
): { removed: T[]; added: T[] } {
  // Most changes are near the end of a long history, and skipping the common prefix avoids hashing it.
  let prefixLength = oldRecords === newRecords ? oldRecords.length : 0;
  while (prefixLength < oldRecords.length && oldRecords[prefixLength] === newRecords[prefixLength]) {
    prefixLength += 1;
  }
  const oldSuffix = oldRecords.slice(prefixLength);
  const newSuffix = newRecords.slice(prefixLength);
  return { removed: difference(oldSuffix, newSuffix), added: difference(newSuffix, oldSuffix) };
}

export function indexById<T extends Identified>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the smallest non-negative integer greater than every element of `sequenceNumbers`. */
export function getNextSequenceNumber(sequenceNumbers: readonly number[]): number {
  return sequenceNumbers.reduce((next, value) => Math.max(next, value + 1), 0);
}
