import {
  createAccountActionStore,
  type AccountActionState,
} from '@silkfold/core/account/accountActionStore';
import { useState } from 'react';
import { useStore } from 'zustand';

export function useAccountAction(): AccountActionState {
  const [store] = useState(createAccountActionStore);
  return useStore(store);
}
