import type { Generators } from '@/domain/model';
import type { EntitlementService } from '@/services/entitlementService';

import { createFakeEntitlement } from '../fakeEntitlement';
import { devSettings, recordActivity, updateDevSettings } from './devSettings';

/** The fake store, with its state in the dev settings so that it survives a reload. */
export function createBrowserEntitlement(generators: Generators): EntitlementService {
  function createConfiguredStore(): EntitlementService {
    const { isPro, storeResult, storeDelayMs } = devSettings.getValue();
    const store = createFakeEntitlement(generators);
    store.setIsPro(isPro);
    store.setNextResult(storeResult);
    store.setIsReachable(storeResult !== 'unreachable');
    store.setDelayMs(storeDelayMs);
    return store;
  }

  return {
    getOffer: () => createConfiguredStore().getOffer(),
    getStatus: () => createConfiguredStore().getStatus(),
    restore: () => createConfiguredStore().restore(),
    async purchase() {
      const status = await createConfiguredStore().purchase();
      updateDevSettings({ isPro: status.isPro });
      return status;
    },
    async openManagement() {
      await createConfiguredStore().openManagement();
      recordActivity({ kind: 'subscription-management' });
    },
  };
}
