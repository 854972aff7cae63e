import type { Settings } from '@silkfold/core/store/settingsStore';
import { useState } from 'react';

import { useSettingsStore } from '../../hooks/useStores';

export type CollectionView = Settings['defaultView'];

/** Returns the current view and its setter. A change of the default view setting resets it. */
export function useCollectionView(): [CollectionView, (view: CollectionView) => void] {
  const defaultView = useSettingsStore((state) => state.settings.defaultView);
  const [view, setView] = useState(defaultView);
  const [previousDefaultView, setPreviousDefaultView] = useState(defaultView);
  if (defaultView !== previousDefaultView) {
    setPreviousDefaultView(defaultView);
    setView(defaultView);
  }
  return [view, setView];
}
