import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { storeBillingModule as store } from '../../modules/store-billing';
import { deviceEntitlementService as service } from './entitlementService';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('../../modules/store-billing', () => ({ storeBillingModule: {} }));
jest.mock('./logError');
jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });

const PRO_PURCHASE = { productIds: ['takemix_pro_monthly'], state: 'purchased', unacknowledgedToken: null };

function createStoreError(code) {
  return Object.assign(new Error('The native call was rejected'), { code });
}

beforeEach(() => {
  Platform.OS = 'android';
  Object.assign(store, {
    getLocalizedPrice: jest.fn().mockResolvedValue('9,99 €'),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn().mockResolvedValue([PRO_PURCHASE]),
    isOnline: jest.fn().mockResolvedValue(true),
    syncPurchases: jest.fn().mockResolvedValue(),
    showManageSubscriptions: jest.fn().mockResolvedValue(),
    acknowledgePurchase: jest.fn().mockResolvedValue(),
    getPackageName: () => 'app.takemix.mobile',
  });
});

describe('getOffer', () => {
  it("returns the store's localized price", async () => {
    expect(await service.getOffer()).toEqual({ productId: 'takemix_pro_monthly', localizedPrice: '9,99 €' });
  });

  it('is unreachable when the store does not offer the product', async () => {
    store.getLocalizedPrice.mockRejectedValue(createStoreError('PLAY_4'));

    await expect(service.getOffer()).rejects.toMatchObject({ name: 'BillingError', code: 'unreachable' });
  });
});

describe('getStatus', () => {
  it("is Pro offline when the store's local record holds the subscription", async () => {
    store.getPurchases.mockResolvedValue([PRO_PURCHASE]);
    store.isOnline.mockResolvedValue(false);

    expect(await service.getStatus()).toEqual({ isPro: true, checkedAt: '2027-01-08T12:00:00.000Z' });
  });

  it.each([
    ['no purchase', []],
    ['a pending purchase', [{ ...PRO_PURCHASE, state: 'pending' }]],
    ['an unverified purchase', [{ ...PRO_PURCHASE, state: 'unverified' }]],
    ['another product', [{ ...PRO_PURCHASE, productIds: ['other'] }]],
  ])('is not Pro when a reachable store reports %s', async (_description, purchases) => {
    store.getPurchases.mockResolvedValue(purchases);

    expect((await service.getStatus()).isPro).toBe(false);
  });

  it('is unreachable when the store reports no purchase while offline', async () => {
    store.isOnline.mockResolvedValue(false);

    await expect(service.getStatus()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it.each(['getPurchases', 'getLocalizedPrice'])('is unreachable when %s fails', async (methodName) => {
    store[methodName].mockRejectedValue(createStoreError('PLAY_3'));

    await expect(service.getStatus()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('acknowledges a purchase that completed outside the app', async () => {
    store.getPurchases.mockResolvedValue([{ ...PRO_PURCHASE, unacknowledgedToken: 'token' }]);

    await service.getStatus();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it.each([
    ['an acknowledged', PRO_PURCHASE],
    ['a pending', { ...PRO_PURCHASE, state: 'pending', unacknowledgedToken: 'token' }],
  ])('does not acknowledge %s purchase', async (_description, purchase) => {
    store.getPurchases.mockResolvedValue([purchase]);

    await service.getStatus();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  it('grants Pro for a completed purchase', async () => {
    expect(await service.purchase()).toEqual({ isPro: true, checkedAt: '2027-01-08T12:00:00.000Z' });
  });

  it('acknowledges a completed purchase', async () => {
    store.purchaseProduct.mockResolvedValue([{ ...PRO_PURCHASE, unacknowledgedToken: 'token' }]);

    await service.purchase();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it('grants Pro when only the acknowledgement fails', async () => {
    store.purchaseProduct.mockResolvedValue([{ ...PRO_PURCHASE, unacknowledgedToken: 'token' }]);
    store.acknowledgePurchase.mockRejectedValue(createStoreError('PLAY_12'));

    expect((await service.purchase()).isPro).toBe(true);
  });

  it('grants Pro when the account already owns the subscription', async () => {
    store.purchaseProduct.mockRejectedValue(createStoreError('PLAY_7'));
    store.getPurchases.mockResolvedValue([PRO_PURCHASE]);

    expect((await service.purchase()).isPro).toBe(true);
  });

  it.each([
    ['pending', 'pending'],
    ['unverified', 'refused'],
  ])('rejects a purchase in state %s as %s', async (state, expectedCode) => {
    store.purchaseProduct.mockResolvedValue([{ ...PRO_PURCHASE, state }]);

    await expect(service.purchase()).rejects.toMatchObject({ name: 'BillingError', code: expectedCode });
  });

  it.each([
    ['STOREKIT_USER_CANCELLED', 'cancelled'],
    ['STOREKIT_PENDING', 'pending'],
    ['STOREKIT_NETWORK_ERROR', 'unreachable'],
    ['STOREKIT_ERROR', 'refused'],
    ['PLAY_-3', 'unreachable'],
    ['PLAY_-2', 'refused'],
    ['PLAY_-1', 'unreachable'],
    ['PLAY_1', 'cancelled'],
    ['PLAY_2', 'unreachable'],
    ['PLAY_3', 'refused'],
    ['PLAY_4', 'refused'],
    ['PLAY_5', 'refused'],
    ['PLAY_6', 'refused'],
    ['PLAY_7', 'refused'],
    ['PLAY_12', 'unreachable'],
    [undefined, 'refused'],
  ])('maps store code %s to %s', async (storeCode, expectedCode) => {
    store.purchaseProduct.mockRejectedValue(createStoreError(storeCode));

    await expect(service.purchase()).rejects.toMatchObject({ name: 'BillingError', code: expectedCode });
  });
});

describe('restore', () => {
  it('finds a subscription that the App Store synchronizes', async () => {
    Platform.OS = 'ios';
    store.syncPurchases.mockImplementation(async () => store.getPurchases.mockResolvedValue([PRO_PURCHASE]));

    expect((await service.restore()).isPro).toBe(true);
  });

  it('is cancelled when the user dismisses the App Store sign-in', async () => {
    Platform.OS = 'ios';
    store.syncPurchases.mockRejectedValue(createStoreError('STOREKIT_USER_CANCELLED'));

    await expect(service.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('finds a Google Play subscription without the iOS-only synchronization', async () => {
    store.syncPurchases = undefined;
    store.getPurchases.mockResolvedValue([PRO_PURCHASE]);

    expect((await service.restore()).isPro).toBe(true);
  });

  it('is not Pro when there is nothing to restore', async () => {
    expect((await service.restore()).isPro).toBe(false);
  });
});

describe('openManagement', () => {
  it('shows the subscriptions sheet on iOS', async () => {
    Platform.OS = 'ios';

    await service.openManagement();

    expect(store.showManageSubscriptions).toHaveBeenCalledTimes(1);
  });

  it("opens the subscription's Google Play page on Android", async () => {
    await service.openManagement();

    expect(openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/account/subscriptions?sku=takemix_pro_monthly&package=app.takemix.mobile',
    );
  });
});
