import { getAccountErrorText } from '@silkfold/core/account/accountText';
import { useState } from 'react';

interface AccountActionState {
  isBusy: boolean;
  errorText: string | null;
  runAction: (action: () => Promise<void>) => void;
}

/** Tracks the progress and failure of an action of the account store. */
export function useAccountAction(): AccountActionState {
  const [isBusy, setIsBusy] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  function runAction(action: () => Promise<void>): void {
    setIsBusy(true);
    setErrorText(null);
    action()
      .catch((error: unknown) => setErrorText(getAccountErrorText(error)))
      .finally(() => setIsBusy(false));
  }

  return { isBusy, errorText, runAction };
}
