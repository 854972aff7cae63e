import { BackendError } from '@silkfold/core/backend/BackendError';
import { parseMediaKey } from '@silkfold/core/backend/mediaKeys';
import type { Entitlement } from '@silkfold/core/premium/entitlement';

import { createFakeDatabase } from './createFakeDatabase';
import { createFakeSignInCodes } from './createFakeSignInCodes';
import { FAKE_PRODUCT_ID, FAKE_PURCHASE_REF_PREFIX } from '../../dev/billing/fakePurchase';

export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-memory server that any number of devices share, each through its own createFakeBackend. */
export function createFakeServer(getBaseTime: () => number = () => Date.now()) {
  let timeOffsetMs = 0;
  let accountCount = 0;
  const getTime = () => getBaseTime() + timeOffsetMs;
  const signInCodes = createFakeSignInCodes(getTime);
  const database = createFakeDatabase(getTime);
  const media = new Map<string, Uint8Array>();
  const userIdByEmail = new Map<string, string>();
  const entitlements = new Map<string, Entitlement>();

  function deleteMediaByPrefix(keyPrefix: string) {
    for (const key of media.keys()) if (key.startsWith(keyPrefix)) media.delete(key);
  }

  return {
    database,
    /** Bytes by media key. */
    media,
    /** By userId. */
    entitlements,
    inbox: signInCodes.inbox,
    getTime,
    advanceTime(durationMs: number) {
      timeOffsetMs += durationMs;
    },
    getLatestCode: (email: string) =>
      signInCodes.inbox.findLast((message) => message.email === email)?.code,
    requestCode: signInCodes.sendCode,
    verifyCode(emailText: string, code: string) {
      const email = signInCodes.consumeCode(emailText, code);
      if (!userIdByEmail.has(email)) userIdByEmail.set(email, `user${(accountCount += 1)}`);
      return { userId: userIdByEmail.get(email), email };
    },
    hasAccount: (userId: string) => [...userIdByEmail.values()].includes(userId),
    deleteAccount(email: string) {
      const userId = userIdByEmail.get(email);
      userIdByEmail.delete(email);
      entitlements.delete(userId);
      database.deleteDocuments('scarves', (scarf) => scarf.ownerId === userId);
      database.deleteDocuments('photos', (photo) => photo.ownerId === userId);
      deleteMediaByPrefix(`${userId}/`);
    },
    isLiveKey(key: string) {
      const { ownerId, scarfId, photoId } = parseMediaKey(key);
      const photo = database.getDocument('photos', ownerId, photoId);
      return photo?.deletedAt === null && photo.scarfId === scarfId;
    },
    claimEntitlement(userId: string, purchaseRef: string) {
      if (!purchaseRef.startsWith(FAKE_PURCHASE_REF_PREFIX)) {
        throw new BackendError('invalid-purchase');
      }
      const claim = [...entitlements].find(([, claimed]) => claimed.purchaseRef === purchaseRef);
      if (claim && claim[0] !== userId) throw new BackendError('purchase-already-claimed');
      entitlements.set(userId, {
        isPremium: true,
        productId: FAKE_PRODUCT_ID,
        purchaseRef,
        validUntil: null,
        checkedAt: getTime(),
      });
      return entitlements.get(userId);
    },
    /** Runs the daily job at the server's current time. */
    purgeDeletedRecords() {
      for (const { ownerId, id } of database.purgeExpiredScarves()) {
        deleteMediaByPrefix(`${ownerId}/${id}/`);
      }
    },
  };
}
