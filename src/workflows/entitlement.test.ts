import { selectIsPro } from '@/store/selectors';

import { createTestRuntime, launchTestRuntime, waitUntilIdle } from '../../tests/workflows/testRuntime';
import { purchasePro, refreshEntitlement, restorePurchases } from './entitlement';

describe('the entitlement at launch', () => {
  it('uses the cache while the store is slow', async () => {
    const { services } = await createTestRuntime({ isPro: true });
    services.entitlementService.controls.getStatus.hold();

    const { getState } = await launchTestRuntime({ ...services });

    expect(getState()).toMatchObject({
      launchStatus: 'ready',
      entitlement: { isPro: true, source: 'cache' },
    });
  });

  it('stays Pro after a purchase when the store is unreachable', async () => {
    const { runtime, services } = await createTestRuntime();
    await purchasePro(runtime);
    services.entitlementService.setIsReachable(false);

    const { getState } = await launchTestRuntime({ ...services });

    expect(getState().entitlement).toMatchObject({ isPro: true, source: 'cache' });
  });

  it('overwrites the cache when the store confirms that the subscription ended', async () => {
    const { services } = await createTestRuntime({ isPro: true });
    services.entitlementService.setIsPro(false);

    await launchTestRuntime({ ...services });

    expect(JSON.parse(services.keyValueStorage.items.get('takemix:v1:entitlement')).isPro).toBe(false);
  });

  it('asks the store when the cache is corrupt', async () => {
    const { services } = await createTestRuntime({ isPro: true });
    services.keyValueStorage.items.set('takemix:v1:entitlement', '{');

    const { getState } = await launchTestRuntime({ ...services });

    expect(getState().entitlement).toMatchObject({ isPro: true, source: 'store' });
  });
});

describe('refreshEntitlement', () => {
  it('runs on return to the foreground', async () => {
    const { services, getState } = await createTestRuntime();
    services.appLifecycle.setState('background');
    services.entitlementService.setIsPro(true);

    services.appLifecycle.setState('foreground');
    await waitUntilIdle();

    expect(selectIsPro(getState())).toBe(true);
  });

  it('does not overwrite a purchase made after it started', async () => {
    const { runtime, services, getState } = await createTestRuntime();
    services.entitlementService.controls.getStatus.hold();
    const refresh = refreshEntitlement(runtime);
    await purchasePro(runtime);

    services.entitlementService.controls.getStatus.release();
    await refresh;

    expect(selectIsPro(getState())).toBe(true);
  });
});

describe('purchasePro', () => {
  it.each([
    ['success', 'subscribed'],
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['refused', 'refused'],
    ['unreachable', 'unreachable'],
  ])('reports the store result %s as %s', async (storeResult, expectedResult) => {
    const { runtime, services } = await createTestRuntime();
    services.entitlementService.setNextResult(storeResult);

    expect(await purchasePro(runtime)).toBe(expectedResult);
  });

  it('grants Pro after a successful purchase', async () => {
    const { runtime, getState } = await createTestRuntime();

    await purchasePro(runtime);

    expect(selectIsPro(getState())).toBe(true);
  });

  it.each(['cancelled', 'pending', 'refused', 'unreachable'])(
    'does not grant Pro after the store result %s',
    async (storeResult) => {
      const { runtime, services, getState } = await createTestRuntime();
      services.entitlementService.setNextResult(storeResult);

      await purchasePro(runtime);

      expect(selectIsPro(getState())).toBe(false);
    },
  );

  it('grants Pro when the cache cannot be written', async () => {
    const { runtime, services, getState } = await createTestRuntime();
    services.keyValueStorage.controls.setItem.failAlways(new Error('disk full'));

    await purchasePro(runtime);

    expect(selectIsPro(getState())).toBe(true);
  });
});

describe('restorePurchases', () => {
  it.each([
    [true, 'subscribed'],
    [false, 'not-subscribed'],
  ])('reports an account with isPro %s as %s', async (isPro, expectedResult) => {
    const { runtime, services } = await createTestRuntime();
    services.entitlementService.setIsPro(isPro);

    expect(await restorePurchases(runtime)).toBe(expectedResult);
  });
});
