import { range } from 'es-toolkit';
import { z } from 'zod';

import { updateRecord } from '@/domain/records';

import { createMemoryKeyValueStorage } from '../../../dev/memoryKeyValueStorage';
import { ChunkedCollection } from './ChunkedCollection';

const noteSchema = z.object({ id: z.string(), count: z.number() });

function createNotes(firstId, noteCount) {
  return range(firstId, firstId + noteCount).map((id) => ({ id: String(id), count: 0 }));
}

async function loadCollection(...chunks) {
  const keys = ['takemix:v1:notes', 'takemix:v1:notes:1'];
  const storage = createMemoryKeyValueStorage(
    Object.fromEntries(chunks.map((notes, index) => [keys[index], JSON.stringify(notes)])),
  );
  const collection = new ChunkedCollection(storage, 'notes', noteSchema);
  await collection.loadChunks(await storage.getAllKeys());
  return {
    collection,
    storage,
    notes: collection.listRecords(),
    saveNotes: (notes) => {
      collection.applyChanges(collection.listRecords(), notes);
      return collection.writeChangedChunks();
    },
    getWrittenKeys: () => storage.controls.setItem.calls.map(({ key }) => key),
    getStoredChunks: () => [...storage.items.values()].map((value) => JSON.parse(value)),
  };
}

describe('ChunkedCollection', () => {
  it.each([
    [1000, [1000]],
    [1001, [1000, 1]],
    [2001, [1000, 1000, 1]],
  ])('stores %d records in chunks of %j', async (noteCount, expectedSizes) => {
    const { saveNotes, getStoredChunks } = await loadCollection();

    await saveNotes(createNotes(0, noteCount));

    expect(getStoredChunks().map((chunk) => chunk.length)).toEqual(expectedSizes);
  });

  it('lists the records of all chunks in order', async () => {
    const { notes } = await loadCollection(createNotes(0, 2), createNotes(2, 1));

    expect(notes.map(({ id }) => id)).toEqual(['0', '1', '2']);
  });

  it('writes only the chunk of a changed record', async () => {
    const { notes, saveNotes, getWrittenKeys } = await loadCollection(createNotes(0, 1), createNotes(1, 1));

    await saveNotes(updateRecord(notes, '1', { count: 7 }));

    expect(getWrittenKeys()).toEqual(['takemix:v1:notes:1']);
  });

  it('writes chunks in ascending order, whichever changed first', async () => {
    const { saveNotes, getWrittenKeys } = await loadCollection(createNotes(0, 1), createNotes(1, 1));

    await saveNotes([{ id: '0', count: 7 }]);

    expect(getWrittenKeys()).toEqual(['takemix:v1:notes', 'takemix:v1:notes:1']);
  });

  it('moves no record between chunks after a deletion', async () => {
    const { notes, saveNotes, getStoredChunks } = await loadCollection(createNotes(0, 1), createNotes(1, 1));

    await saveNotes(notes.slice(1));

    expect(getStoredChunks()).toEqual([[], [{ id: '1', count: 0 }]]);
  });

  it('appends to the last chunk although an earlier one is not full', async () => {
    const { notes, saveNotes, getWrittenKeys } = await loadCollection([], createNotes(0, 1));

    await saveNotes([...notes, { id: '1', count: 0 }]);

    expect(getWrittenKeys()).toEqual(['takemix:v1:notes:1']);
  });

  it('loads the first of two records with the same id', async () => {
    const { notes } = await loadCollection([{ id: '0', count: 1 }], [{ id: '0', count: 2 }]);

    expect(notes).toEqual([{ id: '0', count: 1 }]);
  });

  it('deletes every stored copy of a duplicate id', async () => {
    const { saveNotes, getStoredChunks } = await loadCollection(createNotes(0, 1), createNotes(0, 1));

    await saveNotes([]);

    expect(getStoredChunks()).toEqual([[], []]);
  });

  it('repeats a failed write on the next call', async () => {
    const { collection, storage, saveNotes, getStoredChunks } = await loadCollection([]);
    storage.controls.setItem.failNext(new Error('disk full'));
    await Promise.allSettled([saveNotes(createNotes(0, 1))]);

    await collection.writeChangedChunks();

    expect(getStoredChunks()).toEqual([[{ id: '0', count: 0 }]]);
  });

  it('does not store a record that would fail to load', async () => {
    const { saveNotes, getWrittenKeys } = await loadCollection(createNotes(0, 1));

    await Promise.allSettled([saveNotes([{ id: '0', count: NaN }])]);

    expect(getWrittenKeys()).toEqual([]);
  });

  it('writes again once an invalid record is corrected', async () => {
    const { saveNotes, getStoredChunks } = await loadCollection(createNotes(0, 1));
    await Promise.allSettled([saveNotes([{ id: '0', count: NaN }])]);

    await saveNotes([{ id: '0', count: 7 }]);

    expect(getStoredChunks()).toEqual([[{ id: '0', count: 7 }]]);
  });

  it('refuses to overwrite records that an empty key list hid from the load', async () => {
    const { storage } = await loadCollection(createNotes(0, 1));
    const collection = new ChunkedCollection(storage, 'notes', noteSchema);
    await collection.loadChunks([]);

    await expect(collection.createKey()).rejects.toThrow('takemix:v1:notes has records that were not loaded');
  });
});
