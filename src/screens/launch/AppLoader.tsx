import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { ICON_FONT_ASSETS } from '../../components/Icon';
import { useServices, useStores } from '../../context/AppContext';
import { FONT_ASSETS } from '../../theme/typography';

/** Keeps the splash screen up until the fonts and the collection have loaded. */
export function AppLoader({ children }: { children: ReactNode }): ReactNode {
  const stores = useStores();
  const { exportFiles } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    Promise.all([stores.loadState(), loadFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS })])
      .then(() => setIsLoaded(true), showBoundary)
      .finally(hideSplashScreen);
  }, [stores, showBoundary]);

  useEffect(() => {
    if (!isLoaded) return;
    // A failed deletion runs again at the next launch.
    exportFiles.deleteExpiredFiles().catch(() => undefined);
    return stores.startBackgroundTasks();
  }, [isLoaded, stores, exportFiles]);

  return isLoaded ? children : null;
}
