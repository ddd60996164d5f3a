import { difference, invariant, range } from 'es-toolkit';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import { countChunkKeys, getStorageKey } from './storageKeys';

/** Keeps every stored value below 1 MB. Android cannot read back a value above about 2 MB. */
const MAX_RECORDS_PER_CHUNK = 1000;

/** The stored records of one type, in numbered keys. A record stays in the chunk that it was appended to. */
export class ChunkedCollection<T extends { id: string }> {
  private readonly storage: KeyValueStorage;
  private readonly name: string;
  private readonly chunkSchema: z.ZodType<T[]>;
  private readonly chunks: Map<string, T>[] = [];
  private readonly changedChunks = new Set<Map<string, T>>();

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

  /** Stores an empty first chunk unless one exists. */
  async createKey(): Promise<void> {
    if (!this.hasKey()) {
      await this.storage.setItem(getStorageKey(this.name), '[]');
      this.chunks.push(new Map());
    }
  }

  listRecords(): T[] {
    return this.chunks.flatMap((chunk) => [...chunk.values()]);
  }

  /** Replaces `oldRecords` with `newRecords` in memory. A record counts as changed when its reference differs. */
  replaceRecords(oldRecords: readonly T[], newRecords: readonly T[]): void {
    if (oldRecords === newRecords) {
      return;
    }
    const changedRecords = difference(newRecords, oldRecords);
    const changedIds = new Set(changedRecords.map(({ id }) => id));
    for (const { id } of difference(oldRecords, newRecords)) {
      if (!changedIds.has(id)) {
        this.getChunkForUpdate(id).delete(id);
      }
    }
    for (const record of changedRecords) {
      this.getChunkForUpdate(record.id).set(record.id, record);
    }
  }

  /** Writes in ascending order. After a failure, the next call writes the remaining chunks. */
  async writeChangedChunks(): Promise<void> {
    for (const [chunkIndex, chunk] of this.chunks.entries()) {
      if (this.changedChunks.has(chunk)) {
        await this.storage.setItem(getStorageKey(this.name, chunkIndex), JSON.stringify([...chunk.values()]));
        this.changedChunks.delete(chunk);
      }
    }
  }

  private async readChunk(key: string): Promise<T[]> {
    const value = await this.storage.getItem(key);
    invariant(value !== null, `Storage key ${key} has no value`);
    return this.chunkSchema.parse(JSON.parse(value));
  }

  private getChunkForUpdate(recordId: string): Map<string, T> {
    const chunk = this.chunks.find((records) => records.has(recordId)) ?? this.getChunkForAppend();
    this.changedChunks.add(chunk);
    return chunk;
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
