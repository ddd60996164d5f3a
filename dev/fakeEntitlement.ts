import type { Generators } from '@/domain/model';
import {
  BillingError,
  type BillingErrorCode,
  type EntitlementService,
  type EntitlementStatus,
  type SubscriptionOffer,
} from '@/services/entitlementService';

import { MethodControl } from './MethodControl';

const OFFER: SubscriptionOffer = { productId: 'takemix_pro_monthly', localizedPrice: '$4.99' };

export type StoreResult = 'success' | BillingErrorCode;

export interface FakeEntitlement extends EntitlementService {
  readonly controls: Record<keyof EntitlementService, MethodControl>;
  /** Sets whether the store account has the subscription. */
  setIsPro(isPro: boolean): void;
  /** Sets the result of the next `purchase` or `restore`. Later ones succeed. */
  setNextResult(result: StoreResult): void;
  /** While false, every method rejects with `unreachable`, as in airplane mode. */
  setIsReachable(isReachable: boolean): void;
  setDelayMs(delayMs: number): void;
}

export function createFakeEntitlement({
  getCurrentTime,
}: Pick<Generators, 'getCurrentTime'>): FakeEntitlement {
  const controls: FakeEntitlement['controls'] = {
    getOffer: new MethodControl(),
    purchase: new MethodControl(),
    restore: new MethodControl(),
    getStatus: new MethodControl(),
    openManagement: new MethodControl(),
  };
  let isPro = false;
  let isReachable = true;
  let nextResult: StoreResult = 'success';

  async function callStore(methodName: keyof EntitlementService): Promise<void> {
    await controls[methodName].handleCall();
    if (!isReachable) throw new BillingError('unreachable', `${methodName} failed: isReachable is false`);
  }

  function consumeNextResult(): void {
    const result = nextResult;
    nextResult = 'success';
    if (result !== 'success') throw new BillingError(result, `The fake store returned result ${result}`);
  }

  function createStatus(): EntitlementStatus {
    return { isPro, checkedAt: getCurrentTime().toISOString() };
  }

  return {
    controls,
    async getOffer() {
      await callStore('getOffer');
      return OFFER;
    },
    async purchase() {
      await callStore('purchase');
      consumeNextResult();
      isPro = true;
      return createStatus();
    },
    async restore() {
      await callStore('restore');
      consumeNextResult();
      return createStatus();
    },
    async getStatus() {
      // A slow response describes the account at the time of the request.
      const status = createStatus();
      await callStore('getStatus');
      return status;
    },
    openManagement: () => callStore('openManagement'),

    setIsPro: (value) => {
      isPro = value;
    },
    setNextResult: (result) => {
      nextResult = result;
    },
    setIsReachable: (value) => {
      isReachable = value;
    },
    setDelayMs: (delayMs) => {
      for (const control of Object.values(controls)) control.delayMs = delayMs;
    },
  };
}
