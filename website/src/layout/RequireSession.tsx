import { Activity, useEffect, useRef, useState, type ReactElement } from 'react';
import { Outlet, useNavigate } from 'react-router';

import { useAccountStore, useSyncStore } from '../hooks/useStores';
import { preloadPages } from '../navigation/pageLoaders';
import { SignInPage } from '../pages/signIn/SignInPage';

const PRELOAD_DELAY_MS = 1_000;

/** Shows sign-in at the requested URL, so that the requested page follows it. */
export function RequireSession(): ReactElement {
  const navigate = useNavigate();
  const isSignedIn = useAccountStore((state) => state.session !== null);
  const pageOwnerId = usePageOwnerId();
  const previousOwnerIdRef = useRef(pageOwnerId);
  const hasSynced = useSyncStore(
    (state) => state.lastSyncAt !== null && !state.isSyncingRecords && state.failure === null,
  );

  useEffect(() => {
    if (!hasSynced) return;
    const timer = setTimeout(preloadPages, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasSynced]);

  // The URL holds the previous owner's search text and filters, also in a tab that did not sign out.
  useEffect(() => {
    const previousOwnerId = previousOwnerIdRef.current;
    previousOwnerIdRef.current = pageOwnerId;
    if (previousOwnerId && previousOwnerId !== pageOwnerId) void navigate('/', { replace: true });
  }, [pageOwnerId, navigate]);

  return (
    <>
      {!isSignedIn && <SignInPage />}
      {pageOwnerId !== null && (
        <Activity key={pageOwnerId} mode={isSignedIn ? 'visible' : 'hidden'}>
          <Outlet />
        </Activity>
      )}
    </>
  );
}

/** Returns the session's user id. It persists after an expiry, so that an open form is hidden and not lost. */
function usePageOwnerId(): string | null {
  const userId = useAccountStore((state) => state.session?.userId ?? null);
  const hasStoredCollection = useAccountStore((state) => state.lastEmail !== null);
  const [lastOwnerId, setLastOwnerId] = useState(userId);
  const ownerId = userId ?? (hasStoredCollection ? lastOwnerId : null);
  if (ownerId !== lastOwnerId) setLastOwnerId(ownerId);
  return ownerId;
}
