import type { KeyValueStorage } from '@/services/keyValueStorage';

import { MethodControl } from './MethodControl';

export interface MemoryKeyValueStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  readonly controls: {
    getItem: MethodControl<string>;
    setItem: MethodControl<{ key: string; valueLength: number }>;
  };
}

export function createMemoryKeyValueStorage(
  initialItems: Record<string, string> = {},
): MemoryKeyValueStorage {
  const items = new Map(Object.entries(initialItems));
  const controls: MemoryKeyValueStorage['controls'] = {
    getItem: new MethodControl(),
    setItem: new MethodControl(),
  };

  return {
    items,
    controls,
    getAllKeys: () => Promise.resolve([...items.keys()]),
    async getItem(key) {
      await controls.getItem.handleCall(key);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      await controls.setItem.handleCall({ key, valueLength: value.length });
      items.set(key, value);
    },
  };
}
