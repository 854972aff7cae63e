import type { Stores } from '@silkfold/core/store/createStores';
import { createBrowserRouter, type LoaderFunctionArgs, type RouteObject } from 'react-router';

import { PAGE_LOADERS } from './pageLoaders';
import { createQueryParams, parseQueryParams } from './queryParams';
import { LoadingState } from '../components/LoadingState';
import { RequireSession } from '../layout/RequireSession';
import { RootLayout } from '../layout/RootLayout';
import { SiteLayout } from '../layout/SiteLayout';
import { CollectionPage } from '../pages/collection/CollectionPage';
import { ErrorPage } from '../pages/error/ErrorPage';
import { NotFoundPage } from '../pages/error/NotFoundPage';

function createLazyRoute(
  path: string,
  pageName: keyof typeof PAGE_LOADERS,
  loader?: RouteObject['loader'],
): RouteObject {
  // The object form of `lazy` renders nothing after a failed import, instead of the errorElement.
  return { path, loader, lazy: async () => ({ Component: await PAGE_LOADERS[pageName]() }) };
}

/** Puts `children` below the header, which stays when one of them fails. */
function createSiteRoute(children: RouteObject[]): RouteObject {
  return {
    Component: SiteLayout,
    children: [{ errorElement: <ErrorPage reason="unexpected" />, children }],
  };
}

export function createRouter({ query }: Stores): ReturnType<typeof createBrowserRouter> {
  function applyUrlQuery({ request }: LoaderFunctionArgs): void {
    const urlQuery = parseQueryParams(new URL(request.url).searchParams);
    const isApplied = `${createQueryParams(urlQuery)}` === `${createQueryParams(query.getState())}`;
    if (!isApplied) query.getState().updateQuery(urlQuery);
  }

  const signedInRoutes = [
    createSiteRoute([
      { index: true, loader: applyUrlQuery, Component: CollectionPage },
      createLazyRoute('scarves/:scarfId', 'detail', applyUrlQuery),
      createLazyRoute('scarves/new', 'editor', applyUrlQuery),
      createLazyRoute('scarves/:scarfId/edit', 'editor', applyUrlQuery),
      createLazyRoute('deleted', 'deleted'),
      createLazyRoute('import', 'import'),
      createLazyRoute('statistics', 'statistics'),
      createLazyRoute('export', 'export'),
      createLazyRoute('premium', 'premium'),
      createLazyRoute('settings', 'settings'),
    ]),
    createLazyRoute('lookbook/:scarfId?', 'lookbook', applyUrlQuery),
  ];
  const publicRoute = createSiteRoute([
    createLazyRoute('privacy', 'privacy'),
    createLazyRoute('delete-account', 'deleteAccount'),
    { path: '*', Component: NotFoundPage },
  ]);

  return createBrowserRouter([
    {
      Component: RootLayout,
      errorElement: <ErrorPage reason="unexpected" />,
      hydrateFallbackElement: <LoadingState message="Opening Silkfold…" />,
      children: [{ Component: RequireSession, children: signedInRoutes }, publicRoute],
    },
  ]);
}
