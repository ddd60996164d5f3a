const STORAGE_VERSION = 1;
const KEY_PATTERN = /^takemix:v(\d+):/;

/** Returns `takemix:v1:<name>` for the first chunk, then `takemix:v1:<name>:1` and so on. */
export function getStorageKey(name: string, chunkIndex = 0): string {
  const key = `takemix:v${STORAGE_VERSION}:${name}`;
  return chunkIndex === 0 ? key : `${key}:${chunkIndex}`;
}

export function countChunkKeys(allKeys: readonly string[], name: string): number {
  const firstKey = getStorageKey(name);
  return allKeys.filter((key) => key === firstKey || key.startsWith(`${firstKey}:`)).length;
}

export function isAppKey(key: string): boolean {
  return KEY_PATTERN.test(key);
}

export function isNewerVersionKey(key: string): boolean {
  return Number(KEY_PATTERN.exec(key)?.[1] ?? 0) > STORAGE_VERSION;
}
