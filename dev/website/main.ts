import { createLazyBackend } from '@silkfold/core/backend/createLazyBackend';

import { renderApp } from '../../website/src/renderApp';
import { createBrowserServices } from '../../website/src/services/createBrowserServices';
import { getBackendPorts } from '../backend/ports';

const backend = createLazyBackend(async () =>
  (await import('../firebase/createEmulatorBackend')).createEmulatorBackend({
    host: window.location.hostname,
    ports: getBackendPorts(import.meta.env.VITE_SILKFOLD_BACKEND),
    appName: 'website',
  }),
);

void renderApp(createBrowserServices(backend));
