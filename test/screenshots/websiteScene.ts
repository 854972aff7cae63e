import { expect, type Page } from '@playwright/test';

import { captureScene } from './phoneScene';
import { WEBSITE_PORT } from '../../dev/backend/ports';
import { test as websiteTest } from '../e2e/website/fixtures';

/** The website's fixtures, pointed at a running `npm run dev`. */
export const test = websiteTest.extend({ baseURL: `http://127.0.0.1:${WEBSITE_PORT}` });

/** Like captureScene, but first waits for the photographs. */
export async function captureWebsiteScene(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await expect(page.locator('[data-photo-loading]')).toHaveCount(0, { timeout: 30_000 });
  await captureScene(page, name);
}
