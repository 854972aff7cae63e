import type { Entitlement } from './entitlement';

export interface Offer {
  productId: string;
  /** Formatted by the store, such as "€14.99". */
  priceLabel: string;
}

/** The app store's billing. Every method rejects with BillingError. */
export interface Billing {
  getOffer(): Promise<Offer>;
  buy(): Promise<Entitlement>;
  /**
   * Returns the store account's purchase without prompting, or null when it has none.
   * A refunded or lapsed purchase is returned with `isPremium: false`.
   */
  restore(): Promise<Entitlement | null>;
}

export type BillingErrorReason = 'cancelled' | 'failed' | 'offline' | 'store-unavailable';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason) {
    super(`Billing request failed with reason "${reason}"`);
    this.reason = reason;
  }
}

/** The Billing of a client that has no store integration. */
export function createUnavailableBilling(): Billing {
  const rejectRequest = (): Promise<never> => Promise.reject(new BillingError('store-unavailable'));
  return { getOffer: rejectRequest, buy: rejectRequest, restore: rejectRequest };
}
