import { createLazyBackend } from '@silkfold/core/backend/createLazyBackend';

import { renderApp, renderStartupError } from './renderApp';
import { createBrowserServices } from './services/createBrowserServices';

const projectId: string | undefined = import.meta.env.VITE_FIREBASE_PROJECT_ID;
const apiKey: string | undefined = import.meta.env.VITE_FIREBASE_API_KEY;

if (projectId && apiKey) {
  const backend = createLazyBackend(async () =>
    (await import('./services/connectToFirebase')).connectToFirebase({ projectId, apiKey }),
  );
  void renderApp(createBrowserServices(backend));
} else {
  renderStartupError('not-configured');
}
