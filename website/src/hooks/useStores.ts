import type { Stores } from '@silkfold/core/store/createStores';
import { use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { AppContext, type AppContextValue } from '../context/AppContext';
import type { WebsiteServices } from '../services/createBrowserServices';

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null)
    throw new Error('AppContext is null; expected an AppContext provider ancestor');
  return value;
}

export function useServices(): WebsiteServices {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

type StoreHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

function createStoreHook<State>(
  selectStore: (stores: Stores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelectedState(selector) {
    return useStore(selectStore(useStores()), selector);
  };
}

export const useAccountStore = createStoreHook((stores) => stores.account);
export const useCollectionStore = createStoreHook((stores) => stores.collection);
export const useEntitlementStore = createStoreHook((stores) => stores.entitlement);
export const useQueryStore = createStoreHook((stores) => stores.query);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useSignInStore = createStoreHook((stores) => stores.signIn);
export const useSyncStore = createStoreHook((stores) => stores.sync);
