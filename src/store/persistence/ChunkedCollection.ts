import { invariant, range } from 'es-toolkit';
import { z } from 'zod';

import { diffRecords } from '@/domain/records';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { countChunkKeys, getStorageKey } from './storageKeys';

/** Keeps every stored value below 1 MB. Android cannot read back a value above about 2 MB. */
const MAX_RECORDS_PER_CHUNK = 1000;
const EMPTY_CHUNK = '[]';

/** The stored records of one type, in numbered keys. A record stays in the chunk that it was appended to. */
export class ChunkedCollection<T extends { id: string }> {
  private readonly storage: KeyValueStorage;
  private readonly name: string;
  private readonly chunkSchema: z.ZodType<T[]>;
  private readonly chunks: Map<string, T>[] = [];
  private readonly changedChunks = new Set<Map<string, T>>();
  private readonly unvalidatedRecordsById = new Map<string, T>();
  /** A write changes few records of its chunk, so the others are serialized only once. */
  private readonly jsonByRecord = new WeakMap<T, string>();

  constructor(storage: KeyValueStorage, name: string, recordSchema: z.ZodType<T>) {
    this.storage = storage;
    this.name = name;
    this.chunkSchema = z.array(recordSchema);
  }

  /** Rejects when a chunk is missing or invalid. Of records with the same id, the first is kept. */
  async loadChunks(allKeys: readonly string[]): Promise<void> {
    const keys = range(countChunkKeys(allKeys, this.name)).map((index) => getStorageKey(this.name, index));
    const storedChunks = await Promise.all(keys.map((key) => this.readChunk(key)));
    const loadedIds = new Set<string>();
    for (const records of storedChunks) {
      const chunk = new Map<string, T>();
      for (const record of records) {
        if (loadedIds.has(record.id)) {
          this.changedChunks.add(chunk);
        } else {
          loadedIds.add(record.id);
          chunk.set(record.id, record);
        }
      }
      this.chunks.push(chunk);
    }
  }

  hasKey(): boolean {
    return this.chunks.length > 0;
  }

  /** Stores an empty first chunk unless one was loaded. Rejects when the load missed stored records. */
  async createKey(): Promise<void> {
    if (this.hasKey()) {
      return;
    }
    const key = getStorageKey(this.name);
    const value = await this.storage.getItem(key);
    invariant(value === null || value === EMPTY_CHUNK, `Storage key ${key} has records that were not loaded`);
    await this.storage.setItem(key, EMPTY_CHUNK);
    this.chunks.push(new Map());
  }

  listRecords(): T[] {
    return this.chunks.flatMap((chunk) => [...chunk.values()]);
  }

  /** Deletes, in memory, those of `oldRecords` whose id does not occur in `newRecords`. */
  applyDeletions(oldRecords: readonly T[], newRecords: readonly T[]): void {
    const { removed, added } = diffRecords(oldRecords, newRecords);
    const retainedIds = new Set(added.map(({ id }) => id));
    for (const { id } of removed) {
      const chunk = retainedIds.has(id) ? undefined : this.findChunk(id);
      if (chunk) {
        chunk.delete(id);
        this.changedChunks.add(chunk);
        this.unvalidatedRecordsById.delete(id);
      }
    }
  }

  /** Replaces `oldRecords` with `newRecords` in memory. A record counts as changed when its reference differs. */
  applyChanges(oldRecords: readonly T[], newRecords: readonly T[]): void {
    this.applyDeletions(oldRecords, newRecords);
    for (const record of diffRecords(oldRecords, newRecords).added) {
      const chunk = this.findChunk(record.id) ?? this.getChunkForAppend();
      chunk.set(record.id, record);
      this.changedChunks.add(chunk);
      this.unvalidatedRecordsById.set(record.id, record);
    }
  }

  /** Writes in ascending order. After a failure, the next call writes the remaining chunks. */
  async writeChangedChunks(): Promise<void> {
    // One invalid record would make every later load fail.
    this.chunkSchema.parse([...this.unvalidatedRecordsById.values()]);
    this.unvalidatedRecordsById.clear();
    for (const [chunkIndex, chunk] of this.chunks.entries()) {
      if (this.changedChunks.has(chunk)) {
        await this.storage.setItem(getStorageKey(this.name, chunkIndex), this.serializeChunk(chunk));
        this.changedChunks.delete(chunk);
      }
    }
  }

  private serializeChunk(chunk: Map<string, T>): string {
    return `[${Array.from(chunk.values(), (record) => this.serializeRecord(record)).join()}]`;
  }

  private serializeRecord(record: T): string {
    let json = this.jsonByRecord.get(record);
    if (json === undefined) {
      json = JSON.stringify(record);
      this.jsonByRecord.set(record, json);
    }
    return json;
  }

  private async readChunk(key: string): Promise<T[]> {
    const value = await this.storage.getItem(key);
    invariant(value !== null, `Storage key ${key} has no value`);
    return this.chunkSchema.parse(JSON.parse(value));
  }

  private findChunk(recordId: string): Map<string, T> | undefined {
    return this.chunks.findLast((chunk) => chunk.has(recordId));
  }

  private getChunkForAppend(): Map<string, T> {
    const lastChunk = this.chunks.at(-1);
    if (lastChunk && lastChunk.size < MAX_RECORDS_PER_CHUNK) {
      return lastChunk;
    }
    const newChunk = new Map<string, T>();
    this.chunks.push(newChunk);
    return newChunk;
  }
}
