import { useIsFocused } from '@react-navigation/native';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { useStores } from '../../context/AppContext';

const FIRST_RENDER_ENTRY_COUNT = 100;
const UPDATE_DELAY_MS = 400;

/**
 * Returns the entries for the list. FlashList lays out every entry whenever its data changes, so
 * that work is kept out of the launch and out of the screens that cover the list.
 */
export function useListEntries(): readonly ScarfEntry[] {
  const entries = useVisibleEntries();
  const [isComplete, setIsComplete] = useState(entries.length <= FIRST_RENDER_ENTRY_COUNT);

  useEffect(() => {
    const timer = setTimeout(() => setIsComplete(true), UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isComplete ? entries : entries.slice(0, FIRST_RENDER_ENTRY_COUNT);
}

/** While the screen is not focused, a burst of changes causes one update, after its end. */
function useVisibleEntries(): readonly ScarfEntry[] {
  const { query } = useStores();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (isFocused) return query.subscribe(onChange);
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = query.subscribe(() => {
        clearTimeout(timer);
        timer = setTimeout(onChange, UPDATE_DELAY_MS);
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [query, isFocused],
  );
  return useSyncExternalStore(subscribe, () => query.getState().visibleEntries);
}
