import type { Stores } from '@silkfold/core/store/createStores';
import { use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { AppContext, type AppContextValue } from '../context/AppContext';
import type { WebsiteServices } from '../services/createBrowserServices';

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) throw new Error('AppContext has no provider');
  return value;
}

export function useServices(): WebsiteServices {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>) {
  return function useSelection<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(getStore(useStores()), selector);
  };
}

export const useAccountStore = createStoreHook((stores) => stores.account);
export const useCollectionStore = createStoreHook((stores) => stores.collection);
export const useEntitlementStore = createStoreHook((stores) => stores.entitlement);
export const useQueryStore = createStoreHook((stores) => stores.query);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useSignInStore = createStoreHook((stores) => stores.signIn);
export const useSyncStore = createStoreHook((stores) => stores.sync);
