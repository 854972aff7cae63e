import { useStore, type StoreApi } from 'zustand';

import { useStores, type AppStores } from '../context/AppContext';

type StoreHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

function createStoreHook<State>(
  selectStore: (stores: AppStores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelectedState(selector) {
    return useStore(selectStore(useStores()), selector);
  };
}

export const useCollectionStore = createStoreHook((stores) => stores.collection);
export const useQueryStore = createStoreHook((stores) => stores.query);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useEntitlementStore = createStoreHook((stores) => stores.entitlement);
export const useAccountStore = createStoreHook((stores) => stores.account);
export const useSyncStore = createStoreHook((stores) => stores.sync);
export const useToastStore = createStoreHook((stores) => stores.toast);
export const useSignInStore = createStoreHook((stores) => stores.signIn);
