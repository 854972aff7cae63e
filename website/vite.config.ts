import { fileURLToPath } from 'node:url';
import { defineConfig, loadEnv } from 'vite';

import { listBackendOrigins } from './config/backendOrigins.ts';
import { createWebsiteConfig } from './config/createWebsiteConfig.ts';

const root = fileURLToPath(new URL('.', import.meta.url));

export default defineConfig(({ mode }) => ({
  ...createWebsiteConfig(listBackendOrigins(loadEnv(mode, root))),
  root,
}));
