import { getAccountErrorText } from '@silkfold/core/account/accountText';
import { useState } from 'react';

interface ActionStatus {
  isBusy: boolean;
  /** Why the last run failed. */
  errorText: string | null;
}

interface AccountAction extends ActionStatus {
  run: () => Promise<void>;
  clearError: () => void;
}

/** Wraps an action of the account store, so that its failure becomes text. */
export function useAccountAction(action: () => Promise<void>): AccountAction {
  const [status, setStatus] = useState<ActionStatus>({ isBusy: false, errorText: null });
  return {
    ...status,
    async run() {
      setStatus({ isBusy: true, errorText: null });
      const errorText = await action().then(() => null, getAccountErrorText);
      setStatus({ isBusy: false, errorText });
    },
    clearError: () => setStatus(({ isBusy }) => ({ isBusy, errorText: null })),
  };
}
