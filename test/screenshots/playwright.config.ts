import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../utils/chromium';

const VIEWPORTS_BY_CLIENT = {
  phone: [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
    { width: 820, height: 1180 },
  ],
  website: [
    { width: 390, height: 844 },
    { width: 1360, height: 860 },
  ],
};

const sizeProjects = Object.entries(VIEWPORTS_BY_CLIENT).flatMap(([client, viewports]) =>
  viewports.flatMap((viewport) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${client}-${viewport.width}-${colorScheme}`,
      testMatch: `${client}/*.scenes.ts`,
      use: { viewport, colorScheme },
    })),
  ),
);

const largeTextProject = {
  name: 'phone-390-large-text',
  testMatch: 'phone/*.scenes.ts',
  metadata: { fontScale: 1.35 },
  use: { viewport: { width: 390, height: 844 } },
};

export default defineConfig({
  outputDir: `../../test-results/screenshots-${process.ppid}`,
  fullyParallel: true,
  reporter: 'dot',
  timeout: 120_000,
  use: { launchOptions: CHROMIUM_LAUNCH_OPTIONS, locale: 'en-GB', actionTimeout: 30_000 },
  projects: [...sizeProjects, largeTextProject],
});
