import { expect, test } from '@playwright/test';

import { scrollList, selectView } from './collectionControls';
import { openPreview, pressButton } from './preview';

test('a drag across the photo turns the page without opening the photo viewer', async ({
  page,
}) => {
  await openPreview(page, { sampleCount: 2 });
  await selectView(page, 'Lookbook');

  await page.getByRole('button', { name: /^Zoom in/ }).hover({ position: { x: 320, y: 150 } });
  await page.mouse.down();
  await page.mouse.move(40, 260, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('the filmstrip opens at the last of 300 scarves in one scroll step', async ({ page }) => {
  const scarves = Array.from({ length: 300 }, (_, index) => ({
    designName: `Scarf ${300 - index}`,
  }));
  await openPreview(page, { scarves, isPremium: true });
  await expect(async () => {
    await scrollList(page, 1_000_000);
    await expect(page.getByRole('button', { name: 'Scarf 300' })).toBeVisible({ timeout: 2000 });
  }).toPass();
  await pressButton(page, 'Scarf 300');
  const scrollOffsets = await page.evaluateHandle(() => {
    const offsets = new Set();
    window.addEventListener('scroll', ({ target }) => offsets.add(target.scrollLeft), true);
    return offsets;
  });

  await page.getByRole('button', { name: 'Open in lookbook' }).first().click();

  await expect(page.getByRole('button', { name: 'Show Scarf 300' })).toBeInViewport();
  expect(await scrollOffsets.evaluate((offsets) => [...offsets].filter(Boolean))).toHaveLength(1);
});
