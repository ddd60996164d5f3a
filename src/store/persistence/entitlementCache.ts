import { entitlementSchema, type Entitlement } from '@/domain/model';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { getStorageKey } from './storageKeys';

const ENTITLEMENT_KEY = getStorageKey('entitlement');

export async function readCachedEntitlement(storage: KeyValueStorage): Promise<Entitlement | null> {
  const value = await storage.getItem(ENTITLEMENT_KEY);
  return value === null ? null : { ...entitlementSchema.parse(JSON.parse(value)), source: 'cache' };
}

export async function writeCachedEntitlement(
  storage: KeyValueStorage,
  entitlement: Entitlement,
): Promise<void> {
  await storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
