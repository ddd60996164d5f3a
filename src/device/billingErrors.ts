import { z } from 'zod';

import { BillingError, type BillingErrorCode } from '@/services/entitlementService';

// Values of `BillingClient.BillingResponseCode`.
const PLAY_SERVICE_TIMEOUT = 'PLAY_-3';
const PLAY_SERVICE_DISCONNECTED = 'PLAY_-1';
const PLAY_USER_CANCELED = 'PLAY_1';
const PLAY_SERVICE_UNAVAILABLE = 'PLAY_2';
const PLAY_ITEM_ALREADY_OWNED = 'PLAY_7';
const PLAY_NETWORK_ERROR = 'PLAY_12';

const BILLING_ERROR_CODE_BY_STORE_CODE: Record<string, BillingErrorCode> = {
  STOREKIT_USER_CANCELLED: 'cancelled',
  STOREKIT_PENDING: 'pending',
  STOREKIT_NETWORK_ERROR: 'unreachable',
  [PLAY_USER_CANCELED]: 'cancelled',
  [PLAY_SERVICE_TIMEOUT]: 'unreachable',
  [PLAY_SERVICE_DISCONNECTED]: 'unreachable',
  [PLAY_SERVICE_UNAVAILABLE]: 'unreachable',
  [PLAY_NETWORK_ERROR]: 'unreachable',
};

const storeErrorSchema = z.object({ code: z.string() });

function getStoreCode(error: unknown): string {
  return storeErrorSchema.safeParse(error).data?.code ?? 'UNKNOWN';
}

export function isAlreadyOwnedError(error: unknown): boolean {
  return getStoreCode(error) === PLAY_ITEM_ALREADY_OWNED;
}

/** Converts a rejection of `request` to a `BillingError`. An unlisted store code becomes `defaultCode`. */
export async function mapStoreErrors<Result>(
  request: Promise<Result>,
  defaultCode: BillingErrorCode,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof BillingError) throw error;
    const storeCode = getStoreCode(error);
    const code = BILLING_ERROR_CODE_BY_STORE_CODE[storeCode] ?? defaultCode;
    throw new BillingError(code, `The store request failed with code ${storeCode}`, { cause: error });
  }
}
