import * as v from 'valibot';

import { timestampSchema } from '../scarf/schema';

/** Also the format of `entitlements/{uid}`. */
export const entitlementSchema = v.object({
  isPremium: v.boolean(),
  productId: v.string(),
  purchaseRef: v.string(),
  /** Null when it does not expire. */
  validUntil: v.nullable(timestampSchema),
  checkedAt: timestampSchema,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export function isEntitlementActive(entitlement: Entitlement | null, time: number): boolean {
  return (
    entitlement !== null &&
    entitlement.isPremium &&
    (entitlement.validUntil === null || time < entitlement.validUntil)
  );
}
