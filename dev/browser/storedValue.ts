import type { z } from 'zod';

/** A JSON value in localStorage, shared by the dev menu, the app's frame and Playwright. */
export interface StoredValue<Value> {
  key: string;
  parseValue: (text: string | null) => Value;
  getValue: () => Value;
  setValue: (value: Value) => void;
}

export function subscribeToStorage(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** `schema` receives `undefined` when `key` is absent. */
export function createStoredValue<Value>(key: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const parseValue = (text: string | null): Value =>
    schema.parse(text === null ? undefined : JSON.parse(text));
  return {
    key,
    parseValue,
    getValue: () => parseValue(localStorage.getItem(key)),
    setValue: (value) => {
      localStorage.setItem(key, JSON.stringify(value));
      // Browsers notify only the other windows.
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
  };
}
