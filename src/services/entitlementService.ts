import type { Entitlement } from '@/domain/model';

export interface SubscriptionOffer {
  productId: string;
  /** The monthly price, formatted by the store for the user's region. */
  localizedPrice: string;
}

export type EntitlementStatus = Pick<Entitlement, 'isPro' | 'checkedAt'>;

/** `pending`: the purchase awaits parental approval or a cash payment, and grants nothing yet. */
export type BillingErrorCode = 'cancelled' | 'pending' | 'refused' | 'unreachable';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** A resolved status is confirmed by the store. Every other outcome rejects with a `BillingError`. */
export interface EntitlementService {
  getOffer(): Promise<SubscriptionOffer>;
  purchase(): Promise<EntitlementStatus>;
  restore(): Promise<EntitlementStatus>;
  getStatus(): Promise<EntitlementStatus>;
  openManagement(): Promise<void>;
}
