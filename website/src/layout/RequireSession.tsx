import { useEffect, type ReactElement } from 'react';
import { Outlet } from 'react-router';

import { useAccountStore, useSyncStore } from '../hooks/useStores';
import { preloadPages } from '../navigation/pageLoaders';
import { SignInPage } from '../pages/signIn/SignInPage';

const PRELOAD_DELAY_MS = 1_000;

/** Shows sign-in at the requested URL, so that the requested page follows it. */
export function RequireSession(): ReactElement {
  const userId = useAccountStore((state) => state.session?.userId);
  const hasSynced = useSyncStore(
    (state) => state.lastSyncAt !== null && !state.isSyncingRecords && state.failure === null,
  );

  useEffect(() => {
    if (!hasSynced) return;
    const timer = setTimeout(preloadPages, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasSynced]);

  return userId === undefined ? <SignInPage /> : <Outlet key={userId} />;
}
