import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { assertRefused, createAccount, readCollection, setUpServer } from './setUpServer';
import { getOutcomes } from './setUpSignIn';
import { FAKE_PRODUCT_ID, FAKE_PURCHASE_REF_PREFIX } from '../../../dev/billing/fakePurchase';
import { createFakePurchaseVerifier } from '../../../dev/functions/createFakePurchaseVerifier';
import { findOrCreateAccount } from '../../../functions/src/account/accounts';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { setPremium } from '../../../functions/src/operator/setPremium';
import { claimEntitlement } from '../../../functions/src/premium/claimEntitlement';

const EMAIL = 'ada@example.com';
const PURCHASE_REF = FAKE_PURCHASE_REF_PREFIX + randomUUID();

const context = setUpServer();
let ownerId;

beforeEach(async () => {
  context.purchaseVerifier = createFakePurchaseVerifier();
  ownerId = await findOrCreateAccount(context, EMAIL);
});

const readEntitlements = () => readCollection(context, 'entitlements');

describe('claimEntitlement', () => {
  function claimPurchase(claimantId, purchaseRef = PURCHASE_REF) {
    return claimEntitlement(context, claimantId, { purchaseRef });
  }

  /** Makes every purchaseRef a receipt of one purchase. */
  function stubPurchase(validUntil) {
    const purchase = { purchaseId: 'GPA/1', productId: FAKE_PRODUCT_ID, validUntil };
    context.purchaseVerifier = { verifyPurchase: async () => purchase };
  }

  test('stores and returns the entitlement of a verified purchase', async () => {
    const expected = {
      isPremium: true,
      productId: FAKE_PRODUCT_ID,
      purchaseRef: PURCHASE_REF,
      validUntil: null,
      checkedAt: context.time,
    };
    expect(await claimPurchase(ownerId)).toEqual(expected);
    expect(await readEntitlements()).toEqual([expected]);
  });

  test('accepts a repeated claim by the same account', async () => {
    expect(await claimPurchase(ownerId)).toEqual(await claimPurchase(ownerId));
  });

  test.each(['invented', `${FAKE_PURCHASE_REF_PREFIX}invented`, 'operator-grant'])(
    'refuses the invented purchaseRef %s',
    async (purchaseRef) => {
      await assertRefused(claimPurchase(ownerId, purchaseRef), 'invalid-purchase');
      expect(await readEntitlements()).toEqual([]);
    },
  );

  test('gives a purchase to one of two accounts that claim it in parallel', async () => {
    const otherId = await createAccount(context);
    const outcomes = await getOutcomes([claimPurchase(ownerId), claimPurchase(otherId)]);
    expect(outcomes).toEqual(['accepted', 'purchase-already-claimed']);
    expect(await readEntitlements()).toHaveLength(1);
  });

  test('refuses another receipt of a purchase that another account claimed', async () => {
    stubPurchase(null);
    await claimPurchase(ownerId, 'receipt-1');
    const otherId = await createAccount(context);
    await assertRefused(claimPurchase(otherId, 'receipt-2'), 'purchase-already-claimed');
  });

  test('accepts a purchase whose previous account was deleted', async () => {
    await claimPurchase(ownerId);
    await deleteAccount(context, ownerId);
    expect(await claimPurchase(await createAccount(context))).toMatchObject({ isPremium: true });
  });

  test('stores nothing for an account that was deleted after authentication', async () => {
    await deleteAccount(context, ownerId);
    await assertRefused(claimPurchase(ownerId), 'account-deleted');
    expect(await readCollection(context, 'purchases')).toEqual([]);
  });

  test('ends Premium when the store reports its purchase as refunded', async () => {
    stubPurchase(null);
    await claimPurchase(ownerId, 'receipt-1');
    stubPurchase(context.time - 1);
    await claimPurchase(ownerId, 'receipt-2');
    expect(await readEntitlements()).toMatchObject([{ isPremium: false }]);
  });

  test("keeps an operator's grant when a lapsed purchase is claimed", async () => {
    await setPremium(context, { email: EMAIL, isPremium: true, validUntil: null });
    stubPurchase(context.time - 1);
    expect(await claimPurchase(ownerId)).toMatchObject({ isPremium: true, validUntil: null });
  });

  test('keeps the entitlement when the store is unreachable', async () => {
    const entitlement = await claimPurchase(ownerId);
    context.purchaseVerifier = { verifyPurchase: () => Promise.reject(new Error('Store timeout')) };
    await expect(claimPurchase(ownerId)).rejects.toThrow('Store timeout');
    expect(await readEntitlements()).toEqual([entitlement]);
  });
});

describe('the operator command', () => {
  function runCommand(...args) {
    const nodeArgs = ['--import', 'tsx', 'functions/src/operator/main.ts'];
    return promisify(execFile)('node', [...nodeArgs, ...args, '--project', context.projectId], {
      env: process.env,
    });
  }

  test('grants Premium through the given day', async () => {
    const { stdout } = await runCommand('grant', 'Ada@Example.com', '--until', '2999-12-31');
    expect(stdout).toContain(`Granted Premium to ${EMAIL}`);
    expect(await readEntitlements()).toMatchObject([
      { isPremium: true, validUntil: Date.UTC(3000, 0, 1) },
    ]);
  });

  test('revokes Premium', async () => {
    await setPremium(context, { email: EMAIL, isPremium: true, validUntil: null });
    await runCommand('revoke', EMAIL);
    expect(await readEntitlements()).toMatchObject([{ isPremium: false }]);
  });

  test('exits with code 1 for an address without an account', () =>
    expect(runCommand('grant', 'nobody@example.com')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No account has email "nobody@example.com"'),
    }));
});
