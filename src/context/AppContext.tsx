import { createStores, type Stores } from '@silkfold/core';
import { createContext, useContext, useState, type ReactNode } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { createToastStore, type ToastState } from './toastStore';
import type { AppServices } from '../services/services';

export interface AppStores extends Stores {
  toast: StoreApi<ToastState>;
}

interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppProvider({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactNode {
  const [value] = useState(() => ({
    services,
    stores: { ...createStores(services), toast: createToastStore() },
  }));
  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) throw new Error('AppContext is null; expected an AppProvider ancestor');
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}
