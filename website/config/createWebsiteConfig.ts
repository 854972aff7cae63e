import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import type { UserConfig } from 'vite';

import { createContentSecurityPolicyPlugin } from './contentSecurityPolicy.ts';
import { createDesignTokensPlugin } from './designTokens.ts';

/** Returns the Vite settings of every entry. A build may connect only to `backendOrigins`. */
export function createWebsiteConfig(backendOrigins: readonly string[]): UserConfig {
  return {
    publicDir: fileURLToPath(new URL('../public', import.meta.url)),
    plugins: [
      react(),
      createDesignTokensPlugin(),
      createContentSecurityPolicyPlugin(backendOrigins),
    ],
    build: {
      // The policy allows no font in a data URI.
      assetsInlineLimit: 0,
      // Vite does not request a page's stylesheet again after it has failed to load.
      cssCodeSplit: false,
      sourcemap: 'hidden',
      rolldownOptions: {
        output: {
          // Libraries change less often than the app, so their chunk stays cached across releases.
          codeSplitting: {
            groups: [
              { name: 'libraries', tags: ['$initial'], test: /node_modules.+js$/ },
              { name: 'app', tags: ['$initial'] },
            ],
          },
        },
      },
    },
  };
}
