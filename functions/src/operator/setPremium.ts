import type { Entitlement } from '@silkfold/core/premium/entitlement';

import { createAccountQuery } from '../account/accounts';
import { COLLECTIONS } from '../collections';
import type { ServerContext } from '../context';

const OPERATOR_GRANT_ID = 'operator-grant';

export interface PremiumChange extends Pick<Entitlement, 'isPremium' | 'validUntil'> {
  email: string;
}

/** Replaces the entitlement of an existing account. It creates none, so a mistyped address fails. */
export async function setPremium(
  { firestore, time }: Pick<ServerContext, 'firestore' | 'time'>,
  { email, isPremium, validUntil }: PremiumChange,
): Promise<void> {
  const [account] = (await createAccountQuery(firestore, email).get()).docs;
  if (!account) throw new Error(`No account has email "${email}"; its owner must sign in first`);

  const entitlement: Entitlement = {
    isPremium,
    productId: OPERATOR_GRANT_ID,
    purchaseRef: OPERATOR_GRANT_ID,
    validUntil,
    checkedAt: time,
  };
  await firestore.collection(COLLECTIONS.entitlements).doc(account.id).set(entitlement);
}
