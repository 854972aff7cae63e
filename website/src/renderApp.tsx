import 'virtual:design-tokens.css';
import './styles/global.css';

import { createStores } from '@silkfold/core/store/createStores';
import { StrictMode, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';

import { AppContext } from './context/AppContext';
import { createRouter } from './navigation/createRouter';
import { ErrorPage, type ErrorReason } from './pages/error/ErrorPage';
import type { WebsiteServices } from './services/createBrowserServices';
import { startStores } from './services/startStores';

function renderRoot(element: ReactElement): void {
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(<StrictMode>{element}</StrictMode>);
}

export function renderStartupError(reason: ErrorReason): void {
  renderRoot(
    <main>
      <ErrorPage reason={reason} />
    </main>,
  );
}

/** Reads the browser's copy of the collection, then renders it without waiting for the network. */
export async function renderApp(services: WebsiteServices): Promise<void> {
  // Web Locks and crypto.randomUUID exist only over HTTPS and on localhost.
  if (!window.isSecureContext) return renderStartupError('insecure-context');

  const stores = createStores(services);
  try {
    await startStores(stores, services);
  } catch (error) {
    console.error(error);
    return renderStartupError('storage-unavailable');
  }
  renderRoot(
    <AppContext value={{ services, stores }}>
      <RouterProvider router={createRouter(stores)} />
    </AppContext>,
  );
}
