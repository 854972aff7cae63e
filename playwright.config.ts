import { defineConfig, type FullConfig } from '@playwright/test';

import { LOOPBACK_HOST, OFFLINE_ENVIRONMENT } from './dev/backend/config';
import { TEST_CLIENT_PORTS } from './dev/backend/ports';
import { PHONE_CONTEXT_OPTIONS } from './test/e2e/phone/preview';
import { CHROMIUM_LAUNCH_OPTIONS } from './test/utils/chromium';

const WEBSITE_CONFIG = '--config dev/website/vite.config.ts';

// With E2E_WEBSITE_URL, the tests use the servers of a running `npm run dev` instead of builds.
const usesBuilds = process.env.E2E_WEBSITE_URL === undefined;
if (usesBuilds) {
  const backendName = process.env.SILKFOLD_BACKEND ?? 'dev';
  process.env.SILKFOLD_PREVIEW_URL ??= `http://${LOOPBACK_HOST}:${TEST_CLIENT_PORTS.preview}/?backend=${backendName}`;
}

function createWebServer(
  buildCommand: string,
  previewArguments: string,
  port: number,
): NonNullable<FullConfig['webServer']> {
  return {
    command: `${buildCommand} && vite preview ${previewArguments} --host ${LOOPBACK_HOST} --port ${port} --strictPort`,
    url: `http://${LOOPBACK_HOST}:${port}`,
    env: OFFLINE_ENVIRONMENT,
    timeout: 600_000,
  };
}

const WEB_SERVERS = [
  createWebServer(`vite build ${WEBSITE_CONFIG}`, WEBSITE_CONFIG, TEST_CLIENT_PORTS.website),
  createWebServer('expo export dev --platform web', 'dev', TEST_CLIENT_PORTS.preview),
];

export default defineConfig({
  outputDir: 'test-results/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  grepInvert: usesBuilds ? undefined : /@build/,
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'website',
      testDir: 'test/e2e/website',
      use: {
        baseURL:
          process.env.E2E_WEBSITE_URL ?? `http://${LOOPBACK_HOST}:${TEST_CLIENT_PORTS.website}`,
        viewport: { width: 1360, height: 860 },
      },
    },
    { name: 'phone', testDir: 'test/e2e/phone', use: PHONE_CONTEXT_OPTIONS },
  ],
  webServer: usesBuilds ? WEB_SERVERS : [],
});
