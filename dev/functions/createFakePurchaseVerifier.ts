import { idSchema } from '@silkfold/core/scarf/schema';
import * as v from 'valibot';

import type { PurchaseVerifier } from '../../functions/src/premium/purchaseVerifier';
import { FAKE_PRODUCT_ID, FAKE_PURCHASE_REF_PREFIX } from '../billing/fakePurchase';

/** Accepts the purchases that the fake Billing issues. */
export function createFakePurchaseVerifier(): PurchaseVerifier {
  return {
    async verifyPurchase(purchaseRef) {
      const purchaseId = purchaseRef.slice(FAKE_PURCHASE_REF_PREFIX.length);
      return purchaseRef.startsWith(FAKE_PURCHASE_REF_PREFIX) && v.is(idSchema, purchaseId)
        ? { purchaseId, productId: FAKE_PRODUCT_ID, validUntil: null }
        : null;
    },
  };
}
