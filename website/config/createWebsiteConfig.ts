import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import type { UserConfig } from 'vite';

import { createContentSecurityPolicyPlugin } from './contentSecurityPolicy';
import { createDesignTokensPlugin } from './designTokens';

/** Returns the Vite settings of every entry. A build may connect only to `backendOrigins`. */
export function createWebsiteConfig(backendOrigins: readonly string[]): UserConfig {
  return {
    publicDir: fileURLToPath(new URL('../public', import.meta.url)),
    plugins: [
      react(),
      createDesignTokensPlugin(),
      createContentSecurityPolicyPlugin(backendOrigins),
    ],
    // The policy allows no font in a data URI.
    build: { assetsInlineLimit: 0 },
  };
}
