import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBackendErrorReason } from '../backend/BackendError';
import { getRetryDelayMs } from '../backend/retryDelay';
import { createStoredValue } from '../db/storedValue';
import { entitlementSchema, isEntitlementActive, type Entitlement } from '../premium/entitlement';
import type { CoreServices } from '../services';

// setTimeout fires at once when its delay exceeds 32 bits, so a distant expiry is checked daily.
const MAX_EXPIRY_DELAY_MS = 24 * 60 * 60 * 1000;

const storedEntitlementsSchema = v.object({
  /** Bought or restored on this device. It persists after sign-out. */
  deviceEntitlement: v.nullable(entitlementSchema),
  /** The server's last response for `userId`. */
  account: v.nullable(v.object({ userId: v.string(), entitlement: entitlementSchema })),
});

type StoredEntitlements = v.InferOutput<typeof storedEntitlementsSchema>;

export type ClaimRefusal = 'invalid-purchase' | 'purchase-already-claimed';

export interface EntitlementState {
  isPremium: boolean;
  activeEntitlement: Entitlement | null;
  /** True when the server confirms Premium for the signed-in account. */
  isOnAccount: boolean;
  /** True when a known entitlement has expired or been revoked, and no other is active. */
  hasEnded: boolean;
  /** Why the server refused to attach this device's purchase to an account that lacks Premium. */
  claimRefusal: ClaimRefusal | null;
  loadEntitlements: () => Promise<void>;
  /** Rejects with BillingError. */
  buyPremium: () => Promise<void>;
  /** Returns false when the store has no active purchase. Rejects with BillingError. */
  restorePremium: () => Promise<boolean>;
  /** Asks the store about this device's purchase. A failed check changes nothing. */
  recheckPurchase: () => Promise<void>;
  /** Reads the account's entitlement and claims this device's purchase. A failed request is retried. */
  syncEntitlement: () => Promise<void>;
  setSignedInUser: (userId: string | null) => void;
  cancelTimers: () => void;
}

export function createEntitlementStore(services: CoreServices): StoreApi<EntitlementState> {
  const { storage, billing, backend, getTime } = services;
  const storedValue = createStoredValue(storage, 'entitlements', storedEntitlementsSchema);
  let entitlements: StoredEntitlements = { deviceEntitlement: null, account: null };
  let signedInUserId: string | null = null;
  let claimRefusal: ClaimRefusal | null = null;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishState(): void {
    const { deviceEntitlement, account } = entitlements;
    const time = getTime();
    const accountEntitlement = account?.userId === signedInUserId ? account.entitlement : null;
    const knownEntitlements = [accountEntitlement, deviceEntitlement].filter(
      (entitlement) => entitlement !== null,
    );
    const activeEntitlement =
      knownEntitlements.find((entitlement) => isEntitlementActive(entitlement, time)) ?? null;
    const isOnAccount = isEntitlementActive(accountEntitlement, time);
    store.setState({
      activeEntitlement,
      isPremium: activeEntitlement !== null,
      isOnAccount,
      claimRefusal: isOnAccount ? null : claimRefusal,
      hasEnded: activeEntitlement === null && knownEntitlements.length > 0,
    });

    clearTimeout(expiryTimer);
    if (activeEntitlement?.validUntil) {
      expiryTimer = setTimeout(
        publishState,
        Math.min(activeEntitlement.validUntil - time, MAX_EXPIRY_DELAY_MS),
      );
    }
  }

  async function updateEntitlements(changes: Partial<StoredEntitlements>): Promise<void> {
    const previousEntitlements = entitlements;
    entitlements = { ...entitlements, ...changes };
    publishState();
    if (JSON.stringify(entitlements) === JSON.stringify(previousEntitlements)) return;
    // A paid purchase applies even on a full disk; the store and the server can supply it again.
    await storedValue.write(entitlements).catch(() => undefined);
  }

  async function storePurchase(deviceEntitlement: Entitlement): Promise<void> {
    claimRefusal = null;
    await updateEntitlements({ deviceEntitlement });
    void syncEntitlement();
  }

  async function storeAccountEntitlement(
    userId: string,
    entitlement: Entitlement | null,
  ): Promise<void> {
    if (userId === signedInUserId)
      await updateEntitlements({ account: entitlement && { userId, entitlement } });
  }

  function getPurchaseToClaim(): Entitlement | null {
    const { deviceEntitlement, account } = entitlements;
    const { isOnAccount } = store.getState();
    if (deviceEntitlement === null || claimRefusal !== null) return null;
    if (isEntitlementActive(deviceEntitlement, getTime()))
      return isOnAccount ? null : deviceEntitlement;
    // The server detects a refund only by verifying the account's purchase again.
    const isSameProduct = account?.entitlement.productId === deviceEntitlement.productId;
    return isOnAccount && isSameProduct ? account.entitlement : null;
  }

  async function syncEntitlement(failureCount = 0): Promise<void> {
    const userId = signedInUserId;
    clearTimeout(retryTimer);
    if (backend === null || userId === null) return;
    try {
      await storeAccountEntitlement(userId, await backend.entitlements.readEntitlement(userId));
      const purchase = userId === signedInUserId ? getPurchaseToClaim() : null;
      if (purchase)
        await storeAccountEntitlement(
          userId,
          await backend.entitlements.claimEntitlement(purchase.purchaseRef),
        );
    } catch (error) {
      if (userId !== signedInUserId) return;
      const reason = getBackendErrorReason(error);
      if (reason === 'invalid-purchase' || reason === 'purchase-already-claimed') {
        claimRefusal = reason;
        publishState();
      } else {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(
          () => void syncEntitlement(failureCount + 1),
          getRetryDelayMs(failureCount + 1),
        );
      }
    }
  }

  const store = createStore<EntitlementState>(() => ({
    isPremium: false,
    activeEntitlement: null,
    isOnAccount: false,
    hasEnded: false,
    claimRefusal: null,
    async loadEntitlements() {
      // An unreadable value must not fail the launch; the store and the server can supply it again.
      entitlements = (await storedValue.read().catch(() => null)) ?? entitlements;
      publishState();
    },
    buyPremium: async () => storePurchase(await billing.buy()),
    async restorePremium() {
      const entitlement = await billing.restore();
      if (entitlement) await storePurchase(entitlement);
      return isEntitlementActive(entitlement, getTime());
    },
    async recheckPurchase() {
      publishState();
      if (entitlements.deviceEntitlement === null) return;
      const deviceEntitlement = await billing.restore().catch(() => null);
      if (deviceEntitlement) await updateEntitlements({ deviceEntitlement });
    },
    syncEntitlement: () => syncEntitlement(),
    setSignedInUser(userId) {
      if (userId === signedInUserId) return;
      signedInUserId = userId;
      clearTimeout(retryTimer);
      claimRefusal = null;
      void updateEntitlements(userId === null ? { account: null } : {});
    },
    cancelTimers() {
      clearTimeout(expiryTimer);
      clearTimeout(retryTimer);
    },
  }));
  return store;
}
