import type { StoreApi } from 'zustand/vanilla';

import { createAccountStore, type AccountState } from './accountStore';
import { createCollectionStore, type CollectionState } from './collectionStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createQueryStore, type QueryState } from './queryStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSignInStore, type SignInState } from './signInStore';
import { createSyncStore, type SyncState } from './syncStore';
import { ACCOUNT_KEY, createAccountStorage, getOwnerId } from '../account/accountStorage';
import { precomputeSearchText } from '../collection/precomputeSearchText';
import { createScarfRepository, ENTRY_KEY_PREFIX, type ScarfRepository } from '../db/repository';
import type { CoreServices } from '../services';
import { scheduleSync } from '../sync/schedule';

export interface Stores {
  repository: ScarfRepository;
  collection: StoreApi<CollectionState>;
  query: StoreApi<QueryState>;
  settings: StoreApi<SettingsState>;
  entitlement: StoreApi<EntitlementState>;
  signIn: StoreApi<SignInState>;
  account: StoreApi<AccountState>;
  sync: StoreApi<SyncState>;
  /** Reads what the first screen needs from storage. It makes no network request. */
  loadState(): Promise<void>;
  /** Reads `keys` again after another browser tab has written or removed them. */
  reloadKeys(keys: readonly string[]): Promise<void>;
  /** Starts the work that follows loadState, and returns the function that stops it. */
  startBackgroundTasks(): () => void;
}

export function createStores(services: CoreServices): Stores {
  const { storage, appEvents } = services;
  const repository = createScarfRepository(storage);
  const accountStorage = createAccountStorage(storage);
  const accountContext = { ...services, repository, accountStorage };

  const settings = createSettingsStore(services);
  const entitlement = createEntitlementStore(services);
  const query = createQueryStore({ repository, entitlement });
  const collection = createCollectionStore({
    services,
    repository,
    getOwnerId: () => getOwnerId(accountStorage.store.getState()),
  });
  const { syncEntitlement, setSignedInUser, recheckPurchase } = entitlement.getState();
  const account = createAccountStore(accountContext, () => void sync.getState().syncNow());
  const signIn = createSignInStore(services, account.getState().startSession);
  const sync: StoreApi<SyncState> = createSyncStore(accountContext, { account, syncEntitlement });
  account.subscribe(({ session }) => setSignedInUser(session?.userId ?? null));

  async function loadSettingsAndEntitlements(): Promise<void> {
    await Promise.all([
      settings.getState().loadSettings(),
      entitlement.getState().loadEntitlements(),
    ]);
  }

  return {
    repository,
    collection,
    query,
    settings,
    entitlement,
    signIn,
    account,
    sync,
    async loadState() {
      await Promise.all([repository.loadEntries(), loadSettingsAndEntitlements()]);
      await account.getState().loadAccount();
    },
    async reloadKeys(keys) {
      const entryIds = keys
        .filter((key) => key.startsWith(ENTRY_KEY_PREFIX))
        .map((key) => key.slice(ENTRY_KEY_PREFIX.length));
      if (entryIds.length > 0) await repository.reloadEntries(entryIds);
      if (entryIds.length < keys.length) await loadSettingsAndEntitlements();
      if (keys.includes(ACCOUNT_KEY)) await account.getState().reloadAccount();
    },
    startBackgroundTasks() {
      // A failed purge runs again at the next launch.
      collection
        .getState()
        .purgeExpiredGuestScarves()
        .catch(() => undefined);
      void recheckPurchase();
      const stopFunctions = [
        scheduleSync({ account, sync, repository, appEvents }),
        precomputeSearchText(query),
        appEvents.subscribeToResume(() => void recheckPurchase()),
        entitlement.getState().cancelTimers,
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
