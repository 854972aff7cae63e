import { expect, test } from '@playwright/test';

import { signIn, waitForSyncedPill } from './accountActions';
import { getCards } from './collectionControls';
import { openScarfEditor } from './editor';
import { openPreview, openTab, pressButton, pullDown } from './preview';
import { SAMPLE_SCARVES } from '../../../dev/data/sampleScarves';
import { createTestEmail } from '../../runner/testBackend';

/** Returns the name of each card, with the SHA-256 of the image that it shows. */
function readCards(page) {
  return getCards(page).evaluateAll((cards) =>
    Promise.all(
      cards.map(async (card) => {
        const bytes = await (await fetch(card.querySelector('img').src)).arrayBuffer();
        const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
        return `${card.ariaLabel} ${hash.join('.')}`;
      }),
    ).then((descriptions) => descriptions.sort()),
  );
}

test('a guest’s photographed scarves reach a second device, whose offline edit comes back', async ({
  page: firstPhone,
  browser,
}) => {
  const email = createTestEmail();
  const secondPhone = await browser.newPage();
  await openPreview(secondPhone);
  await signIn(secondPhone, email);
  await waitForSyncedPill(secondPhone);

  await openPreview(firstPhone, { sampleCount: 3 });
  await signIn(firstPhone, email);
  await waitForSyncedPill(firstPhone);
  await pullDown(secondPhone);
  await expect(getCards(secondPhone).locator('img')).toHaveCount(3);
  await waitForSyncedPill(secondPhone);

  await secondPhone.context().setOffline(true);
  await openScarfEditor(secondPhone, SAMPLE_SCARVES[0].designName);
  await secondPhone.getByLabel('Design name').fill('Edited offline');
  await pressButton(secondPhone, 'Save');
  await pressButton(secondPhone, 'Back');
  await expect(secondPhone.getByText('Offline — changes saved on this device')).toBeVisible();
  await secondPhone.context().setOffline(false);
  await waitForSyncedPill(secondPhone);

  await pullDown(firstPhone);
  await expect(firstPhone.getByRole('button', { name: 'Edited offline' })).toBeVisible();
  // A card's image mounts after its name.
  await expect(async () => {
    expect(await readCards(firstPhone)).toEqual(await readCards(secondPhone));
  }).toPass();
  await secondPhone.close();
});

test('a session outlasts a restart', async ({ page }) => {
  await openPreview(page);
  await signIn(page, createTestEmail());
  await waitForSyncedPill(page);

  const [query] = await Promise.all([page.waitForResponse(/:runQuery/), page.reload()]);

  expect(query.status()).toBe(200);
  await waitForSyncedPill(page);
});

test('no request leaves a guest’s page', async ({ page }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openPreview(page, { sampleCount: 3, isPremium: true });

  await pullDown(page);
  await pressButton(page, 'Sign in');
  await page.getByLabel('Email', { exact: true }).fill(createTestEmail());
  for (const tab of ['Statistics', 'Settings', 'Collection']) await openTab(page, tab);
  await pressButton(page, SAMPLE_SCARVES[0].designName);
  await page.waitForLoadState('networkidle');

  expect([...origins]).toEqual([new URL(page.url()).origin]);
});
