import type { StoreApi } from 'zustand/vanilla';

import { createScarfRepository, type ScarfRepository } from '../db/repository';
import type { CoreServices } from '../services';
import { createCollectionStore, type CollectionState } from './collectionStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createQueryStore, type QueryState } from './queryStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

export interface Stores {
  repository: ScarfRepository;
  collection: StoreApi<CollectionState>;
  query: StoreApi<QueryState>;
  settings: StoreApi<SettingsState>;
  entitlement: StoreApi<EntitlementState>;
  /** Reads what the first screen needs from storage. It makes no network request. */
  loadState(): Promise<void>;
  /** Starts the work that follows loadState, and returns the function that stops it. */
  startBackgroundTasks(): () => void;
}

export function createStores(services: CoreServices): Stores {
  const repository = createScarfRepository(services.storage);
  const settings = createSettingsStore(services);
  const entitlement = createEntitlementStore(services);
  const query = createQueryStore({ repository, entitlement });
  const collection = createCollectionStore({ services, repository, getOwnerId: () => null });

  return {
    repository,
    collection,
    query,
    settings,
    entitlement,
    async loadState() {
      await Promise.all([
        repository.loadEntries(),
        settings.getState().loadSettings(),
        entitlement.getState().loadEntitlements(),
      ]);
    },
    startBackgroundTasks() {
      // A failed purge runs again at the next launch.
      collection
        .getState()
        .purgeExpiredGuestScarves()
        .catch(() => undefined);
      void entitlement.getState().recheckPurchase();
      return entitlement.getState().cancelTimers;
    },
  };
}
