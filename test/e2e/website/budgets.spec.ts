import { gzipSync } from 'node:zlib';

import { expect, test } from './fixtures';
import { createNumberedScarves } from './utils/accounts';
import { clickLink, getCardLinks } from './utils/actions';

const MAX_SCRIPT_BYTE_LENGTH = 250_000;
const MAX_MOUNTED_CARD_COUNT = 80;

test(
  'loads at most 250 KB of gzipped JavaScript before the collection shows',
  { tag: '@build' },
  async ({ page, signIn }) => {
    await page.addInitScript(() => {
      new MutationObserver(() => {
        window.initialResources ??=
          document.querySelector('[role=listitem]') && performance.getEntriesByType('resource');
      }).observe(document, { childList: true, subtree: true });
    });

    await signIn({ scarves: createNumberedScarves(1) });

    const urls = await page.evaluate(() => window.initialResources.map(({ name }) => name));
    let byteLength = 0;
    for (const url of urls.filter((name) => name.endsWith('.js'))) {
      byteLength += gzipSync(await (await page.request.get(url)).body()).byteLength;
    }
    expect(byteLength).toBeGreaterThan(0);
    expect(byteLength).toBeLessThanOrEqual(MAX_SCRIPT_BYTE_LENGTH);
  },
);

test(
  'allows only its own scripts in the Content-Security-Policy',
  { tag: '@build' },
  async ({ page }) => {
    await page.goto('/');

    await expect(page.locator('meta[http-equiv=Content-Security-Policy]')).toHaveAttribute(
      'content',
      /^default-src 'none'; script-src 'self'; style-src 'self';/,
    );
  },
);

test('mounts at most 80 cards or rows with 5,000 scarves', async ({ page, signIn }) => {
  test.slow();
  await page.setViewportSize({ width: 1920, height: 1080 });
  await signIn({ scarves: createNumberedScarves(5000), isPremium: true });
  await expect(page.getByText('5,000 scarves', { exact: true })).toBeVisible();

  await page.evaluate(() => window.scrollTo(0, document.body.scrollHeight / 2));
  await expect(page.getByRole('link', { name: 'Scarf 2505' })).toBeInViewport();
  expect(await getCardLinks(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);

  await clickLink(page, 'Table');
  await page.getByRole('table').waitFor();
  await page.keyboard.press('End');
  await expect(page.getByRole('link', { name: 'Scarf 5000' })).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
});
