import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { Outlet, ScrollRestoration, useLocation, type Location } from 'react-router';

import { ToastRegion } from '../components/ToastRegion';
import { dismissToast } from '../components/toastStore';
import { useAccountStore, useSettingsStore } from '../hooks/useStores';

export function RootLayout(): ReactElement {
  const { pathname } = useLocation();
  const appearance = useSettingsStore((state) => state.settings.appearance);
  const isSignedIn = useAccountStore((state) => state.session !== null);

  useLayoutEffect(() => {
    document.documentElement.dataset.theme = appearance;
  }, [appearance]);

  // A toast can name a scarf, and the keys of saved scroll positions contain search text.
  useEffect(() => {
    if (isSignedIn) return;
    dismissToast();
    sessionStorage.clear();
  }, [isSignedIn]);

  useEffect(() => {
    if (!isSignedIn) window.scrollTo(0, 0);
  }, [isSignedIn, pathname]);

  return (
    <>
      <Outlet />
      <ToastRegion />
      {isSignedIn && <ScrollRestoration getKey={getScrollKey} />}
    </>
  );
}

/** The collection's position belongs to its query, so a link restores it just as Back does. */
function getScrollKey({ pathname, search, key }: Location): string {
  return pathname === '/' ? `/${search}` : `${key}${pathname}`;
}
