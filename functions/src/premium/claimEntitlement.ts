import { isEntitlementActive, type Entitlement } from '@silkfold/core/premium/entitlement';
import { createHash } from 'node:crypto';
import * as v from 'valibot';

import type { PurchaseVerifier } from './purchaseVerifier';
import { COLLECTIONS } from '../collections';
import type { ServerContext } from '../context';
import { createRefusal, parseRequest } from '../refusal';

// A signed App Store transaction, with its certificate chain, is several thousand characters.
const MAX_PURCHASE_REF_LENGTH = 20_000;

const requestSchema = v.object({
  purchaseRef: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PURCHASE_REF_LENGTH)),
});

/** Assigns a verified purchase to `ownerId`, and returns the account's resulting entitlement. */
export async function claimEntitlement(
  context: ServerContext & { purchaseVerifier: PurchaseVerifier },
  ownerId: string,
  data: unknown,
): Promise<Entitlement> {
  const { purchaseRef } = parseRequest(requestSchema, data);
  const purchase = await context.purchaseVerifier.verifyPurchase(purchaseRef);
  if (purchase === null) throw createRefusal('invalid-purchase');

  const { purchaseId, productId, validUntil } = purchase;
  const isPremium = validUntil === null || context.time < validUntil;
  const entitlement = { isPremium, productId, purchaseRef, validUntil, checkedAt: context.time };
  return storeClaim(context, ownerId, purchaseId, entitlement);
}

function storeClaim(
  { firestore, time }: ServerContext,
  ownerId: string,
  purchaseId: string,
  claimed: Entitlement,
): Promise<Entitlement> {
  // Hashed, because a store's id may contain "/" or exceed the length of a document id.
  const purchaseHash = createHash('sha256').update(purchaseId).digest('hex');
  const purchaseReference = firestore.collection(COLLECTIONS.purchases).doc(purchaseHash);
  const entitlementReference = firestore.collection(COLLECTIONS.entitlements).doc(ownerId);

  return firestore.runTransaction(async (transaction) => {
    const [account, purchase, entitlement] = await Promise.all([
      transaction.get(firestore.collection(COLLECTIONS.accounts).doc(ownerId)),
      transaction.get(purchaseReference),
      transaction.get(entitlementReference),
    ]);
    // Rechecked here, or a deletion during verification would bind the purchase to no account.
    if (!account.exists) throw createRefusal('account-deleted');
    if (purchase.exists && purchase.get('ownerId') !== ownerId) {
      throw createRefusal('purchase-already-claimed');
    }
    transaction.set(purchaseReference, { ownerId, purchaseRef: claimed.purchaseRef });

    // A purchase updates its own entitlement, but never shortens one from another source.
    const stored = entitlement.data() as Entitlement | undefined;
    const isFromOtherSource = stored && stored.purchaseRef !== purchase.get('purchaseRef');
    if (isFromOtherSource && getEndTime(stored, time) > getEndTime(claimed, time)) return stored;

    transaction.set(entitlementReference, claimed);
    return claimed;
  });
}

function getEndTime(entitlement: Entitlement, time: number): number {
  return isEntitlementActive(entitlement, time) ? (entitlement.validUntil ?? Infinity) : time;
}
