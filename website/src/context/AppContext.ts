import type { Stores } from '@silkfold/core/store/createStores';
import { createContext } from 'react';

import type { WebsiteServices } from '../services/createBrowserServices';

export interface AppContextValue {
  services: WebsiteServices;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);
