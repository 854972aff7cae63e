import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAccountErrorText } from './accountText';

export interface AccountActionState {
  isBusy: boolean;
  /** Why the last action failed. */
  errorText: string | null;
  /** Never rejects: a rejection of `action` sets `errorText`. */
  runAction: (action: () => Promise<void>) => Promise<void>;
  clearError: () => void;
}

/** Holds the progress and the failure of an action of the account store. */
export function createAccountActionStore(): StoreApi<AccountActionState> {
  return createStore<AccountActionState>((setState) => ({
    isBusy: false,
    errorText: null,
    async runAction(action) {
      setState({ isBusy: true, errorText: null });
      const errorText = await action().then(() => null, getAccountErrorText);
      setState({ isBusy: false, errorText });
    },
    clearError: () => setState({ errorText: null }),
  }));
}
