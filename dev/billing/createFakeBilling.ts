import {
  BillingError,
  type Billing,
  type BillingErrorReason,
} from '@silkfold/core/premium/billing';
import type { Entitlement } from '@silkfold/core/premium/entitlement';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { FAKE_PRODUCT_ID, FAKE_PURCHASE_REF_PREFIX } from './fakePurchase';

export interface FakeBillingState {
  outcome: 'success' | BillingErrorReason;
  /** What the fake store account has bought. */
  purchase: Entitlement | null;
  /** How long a new purchase is valid; null for no expiry. */
  validityMs: number | null;
  latencyMs: number;
}

export interface FakeBilling extends Billing {
  controls: StoreApi<FakeBillingState>;
}

export function createFakeBilling(createId: () => string): FakeBilling {
  const controls = createStore<FakeBillingState>(() => ({
    outcome: 'success',
    purchase: null,
    validityMs: null,
    latencyMs: 0,
  }));

  async function connectToStore(): Promise<FakeBillingState> {
    const state = controls.getState();
    if (state.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, state.latencyMs));
    if (state.outcome === 'offline' || state.outcome === 'store-unavailable')
      throw new BillingError(state.outcome);
    return state;
  }

  return {
    controls,
    async getOffer() {
      await connectToStore();
      return { productId: FAKE_PRODUCT_ID, priceLabel: '€14.99' };
    },
    async buy() {
      const { outcome, validityMs } = await connectToStore();
      if (outcome !== 'success') throw new BillingError(outcome);
      const purchase: Entitlement = {
        isPremium: true,
        productId: FAKE_PRODUCT_ID,
        purchaseRef: FAKE_PURCHASE_REF_PREFIX + createId(),
        validUntil: validityMs === null ? null : Date.now() + validityMs,
        checkedAt: Date.now(),
      };
      controls.setState({ purchase });
      return purchase;
    },
    restore: async () => (await connectToStore()).purchase,
  };
}
