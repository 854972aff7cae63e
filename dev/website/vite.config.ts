import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

import { createWebsiteConfig } from '../../website/config/createWebsiteConfig.ts';
import { importSourceModule } from '../../website/config/importSourceModule.ts';
import type * as Ports from '../backend/ports.ts';

const { getBackendPorts, WEBSITE_PORT } =
  await importSourceModule<typeof Ports>('dev/backend/ports.ts');
const { auth, firestore, functions, bucket } = getBackendPorts(process.env.VITE_SILKFOLD_BACKEND);
const backendOrigins = ['localhost', '127.0.0.1'].flatMap((host) =>
  [auth, firestore, functions, bucket].map((port) => `http://${host}:${port}`),
);

export default defineConfig({
  ...createWebsiteConfig(backendOrigins),
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: '../../node_modules/.vite',
  clearScreen: false,
  server: { host: '127.0.0.1', port: WEBSITE_PORT, strictPort: true },
});
