import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import {
  BillingError,
  type EntitlementService,
  type EntitlementStatus,
  type SubscriptionOffer,
} from '@/services/entitlementService';

import { storeBillingModule, type StorePurchase } from '../../modules/store-billing';
import { isAlreadyOwnedError, mapStoreErrors } from './billingErrors';
import { logError } from './logError';

/** The subscription's id in both App Store Connect and the Play Console. */
const PRO_PRODUCT_ID = 'takemix_pro_monthly';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

function createStatus(isPro: boolean): EntitlementStatus {
  return { isPro, checkedAt: new Date().toISOString() };
}

function findProPurchase(
  purchases: readonly StorePurchase[],
  state: StorePurchase['state'],
): StorePurchase | undefined {
  return purchases.find(
    (purchase) => purchase.state === state && purchase.productIds.includes(PRO_PRODUCT_ID),
  );
}

async function grantPro({ unacknowledgedToken }: StorePurchase): Promise<EntitlementStatus> {
  if (unacknowledgedToken) {
    // Google Play refunds a purchase that stays unacknowledged for 3 days. Each status request retries.
    await storeBillingModule
      .acknowledgePurchase(unacknowledgedToken)
      .catch((error: unknown) => logError(`Acknowledging ${PRO_PRODUCT_ID} failed`, error));
  }
  return createStatus(true);
}

async function getOffer(): Promise<SubscriptionOffer> {
  const localizedPrice = await storeBillingModule.getLocalizedPrice(PRO_PRODUCT_ID);
  return { productId: PRO_PRODUCT_ID, localizedPrice };
}

async function assertStoreIsReachable(): Promise<void> {
  await getOffer();
  // A store may answer the product query from its cache.
  if (!(await storeBillingModule.isOnline())) throw new BillingError('unreachable', 'The device is offline');
}

async function getStatus(): Promise<EntitlementStatus> {
  const proPurchase = findProPurchase(await storeBillingModule.getPurchases(), 'purchased');
  if (proPurchase) return grantPro(proPurchase);

  // A store that cannot refresh its local record also reports no purchases.
  await assertStoreIsReachable();
  return createStatus(false);
}

async function showPurchaseSheet(): Promise<StorePurchase[]> {
  try {
    return await storeBillingModule.purchaseProduct(PRO_PRODUCT_ID);
  } catch (error) {
    if (isAlreadyOwnedError(error)) return storeBillingModule.getPurchases();
    throw error;
  }
}

async function purchasePro(): Promise<EntitlementStatus> {
  const purchases = await showPurchaseSheet();
  const proPurchase = findProPurchase(purchases, 'purchased');
  if (proPurchase) return grantPro(proPurchase);

  if (findProPurchase(purchases, 'pending')) {
    throw new BillingError('pending', `The purchase of ${PRO_PRODUCT_ID} awaits payment`);
  }
  throw new BillingError('refused', `The store returned no verified purchase of ${PRO_PRODUCT_ID}`);
}

async function restorePurchases(): Promise<EntitlementStatus> {
  // Google Play synchronizes by itself.
  if (Platform.OS === 'ios') await storeBillingModule.syncPurchases();
  return getStatus();
}

async function openManagement(): Promise<void> {
  if (Platform.OS === 'ios') {
    await storeBillingModule.showManageSubscriptions();
    return;
  }
  const packageName = storeBillingModule.getPackageName();
  await openURL(`${PLAY_SUBSCRIPTIONS_URL}?sku=${PRO_PRODUCT_ID}&package=${packageName}`);
}

export const deviceEntitlementService: EntitlementService = {
  getOffer: () => mapStoreErrors(getOffer(), 'unreachable'),
  getStatus: () => mapStoreErrors(getStatus(), 'unreachable'),
  purchase: () => mapStoreErrors(purchasePro(), 'refused'),
  restore: () => mapStoreErrors(restorePurchases(), 'unreachable'),
  openManagement: () => mapStoreErrors(openManagement(), 'unreachable'),
};
