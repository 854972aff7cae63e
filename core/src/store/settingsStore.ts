import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStoredValue } from '../db/storedValue';
import { isCurrencyCode } from '../scarf/currencies';
import type { CoreServices } from '../services';

const FALLBACK_CURRENCY = 'EUR';

const settingsSchema = v.object({
  defaultView: v.picklist(['gallery', 'list']),
  defaultCurrency: v.string(),
  appearance: v.picklist(['system', 'light', 'dark']),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export interface SettingsState {
  settings: Settings;
  loadSettings: () => Promise<void>;
  /** Rejects, and changes nothing, when storage fails. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function createSettingsStore({ storage, region }: CoreServices): StoreApi<SettingsState> {
  const storedSettings = createStoredValue(storage, 'settings', settingsSchema);
  const defaultCurrency =
    region.currencyCode && isCurrencyCode(region.currencyCode)
      ? region.currencyCode
      : FALLBACK_CURRENCY;

  return createStore<SettingsState>((setState, getState) => ({
    settings: { defaultView: 'gallery', defaultCurrency, appearance: 'system' },
    async loadSettings() {
      // Unreadable settings must not keep the collection from opening.
      const settings = await storedSettings.read().catch(() => null);
      if (settings) setState({ settings });
    },
    updateSettings: (changes) =>
      storage.runExclusive(async () => {
        const settings = { ...getState().settings, ...changes };
        await storedSettings.write(settings);
        setState({ settings });
      }),
  }));
}
