import { useSyncExternalStore } from 'react';

import { subscribeToStorage, type StoredValue } from './storedValue';

export function useStoredValue<Value>({ key, parseValue }: StoredValue<Value>): Value {
  return parseValue(useSyncExternalStore(subscribeToStorage, () => localStorage.getItem(key)));
}
