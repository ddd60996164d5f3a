import type { Entitlement } from '@/domain/model';
import { BillingError, type BillingErrorCode, type EntitlementStatus } from '@/services/entitlementService';
import { readCachedEntitlement, writeCachedEntitlement } from '@/store/persistence/entitlementCache';

import type { Runtime } from './runtime';

export type BillingResult = 'subscribed' | 'not-subscribed' | BillingErrorCode;

export async function loadCachedEntitlement({ services, store }: Runtime): Promise<void> {
  try {
    store.setState({ entitlement: await readCachedEntitlement(services.keyValueStorage) });
  } catch (error) {
    services.logError('Reading the cached entitlement failed', error);
  }
}

/** Asks the store for the current status. Without an answer, the last known status stays in force. */
export async function refreshEntitlement(runtime: Runtime): Promise<void> {
  const { services, store, proGrantCount } = runtime;
  const { entitlement } = store.getState();
  try {
    await storeStatus(runtime, await services.entitlementService.getStatus(), proGrantCount);
  } catch (error) {
    services.logError('Requesting the subscription status failed', error);
    if (entitlement && entitlement === store.getState().entitlement) {
      store.setState({ entitlement: { ...entitlement, source: 'cache' } });
    }
  }
}

export function purchasePro(runtime: Runtime): Promise<BillingResult> {
  return requestPro(runtime, runtime.services.entitlementService.purchase());
}

export function restorePurchases(runtime: Runtime): Promise<BillingResult> {
  return requestPro(runtime, runtime.services.entitlementService.restore());
}

async function requestPro(runtime: Runtime, request: Promise<EntitlementStatus>): Promise<BillingResult> {
  const grantCountAtStart = runtime.proGrantCount;
  try {
    const status = await request;
    if (status.isPro) {
      runtime.proGrantCount += 1;
    }
    await storeStatus(runtime, status, grantCountAtStart);
    return status.isPro ? 'subscribed' : 'not-subscribed';
  } catch (error) {
    runtime.services.logError('The billing request did not complete', error);
    return error instanceof BillingError ? error.code : 'unreachable';
  }
}

async function storeStatus(
  runtime: Runtime,
  status: EntitlementStatus,
  grantCountAtStart: number,
): Promise<void> {
  const predatesPurchase = grantCountAtStart !== runtime.proGrantCount;
  if (predatesPurchase && !status.isPro) {
    return;
  }
  const entitlement: Entitlement = { ...status, source: 'store' };
  runtime.store.setState({ entitlement });
  try {
    await writeCachedEntitlement(runtime.services.keyValueStorage, entitlement);
  } catch (error) {
    runtime.services.logError('Caching the entitlement failed', error);
  }
}
