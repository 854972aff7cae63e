import { randomUUID } from 'node:crypto';

import {
  BACKEND_IMPLEMENTATIONS,
  createSignedInBackend,
  expectRefusal,
} from './backendImplementations';
import { FAKE_PURCHASE_REF_PREFIX } from '../../../dev/billing/fakePurchase';

const createPurchaseRef = () => `${FAKE_PURCHASE_REF_PREFIX}${randomUUID()}`;

describe.each(BACKEND_IMPLEMENTATIONS)('EntitlementClient of $name', (implementation) => {
  it('has no entitlement until a purchase is claimed', async () => {
    const { entitlements, userId } = await createSignedInBackend(implementation);
    const purchaseRef = createPurchaseRef();
    expect(await entitlements.readEntitlement(userId)).toBeNull();

    const entitlement = await entitlements.claimEntitlement(purchaseRef);

    expect(entitlement).toMatchObject({ isPremium: true, purchaseRef, validUntil: null });
    expect(await entitlements.readEntitlement(userId)).toEqual(entitlement);
  });

  it('refuses an unknown purchase', async () => {
    const { entitlements } = await createSignedInBackend(implementation);

    await expectRefusal(entitlements.claimEntitlement('unknown'), 'invalid-purchase');
  });

  it('refuses a purchase that another account has claimed', async () => {
    const buyer = await createSignedInBackend(implementation);
    const otherUser = await createSignedInBackend(implementation);
    const purchaseRef = createPurchaseRef();
    await buyer.entitlements.claimEntitlement(purchaseRef);

    await expectRefusal(
      otherUser.entitlements.claimEntitlement(purchaseRef),
      'purchase-already-claimed',
    );
  });
});
