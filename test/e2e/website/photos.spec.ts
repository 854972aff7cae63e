import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';
import { bucket, createAccount, readDocuments, writeObject } from './utils/accounts';
import {
  clickButton,
  clickLink,
  getPageHeading,
  readImageWidths,
  submitSignInForm,
  syncNow,
} from './utils/actions';
import { BUCKET_URL_PATTERN } from './utils/routes';

const scarves = [
  { designName: 'Rose', photoFileNames: ['rose-des-vents.jpg', 'rose-des-vents-corner.jpg'] },
];

test('downloads only the cover’s thumbnail for the gallery', async ({ page, signIn }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await signIn({ scarves });

  await expect.poll(() => readImageWidths(page)).toEqual([400]);
  expect(requestedUrls.filter((url) => BUCKET_URL_PATTERN.test(url))).toEqual([
    expect.stringContaining('/thumbnail.jpg'),
  ]);
});

test('shows a viewed photo again after its signed URL has expired', async ({ page, signIn }) => {
  await signIn({ scarves });
  await clickLink(page, 'Rose');
  await expect.poll(() => readImageWidths(page)).toEqual([400, 400, 400, 1200]);
  await page.route(BUCKET_URL_PATTERN, (route) => route.fulfill({ status: 403 }));

  await page.reload();

  await expect.poll(() => readImageWidths(page)).toEqual([400, 400, 400, 1200]);
});

test('replaces the placeholder once another device has uploaded the photo', async ({ page }) => {
  const { email, userId } = await createAccount({ scarves });
  const cover = (await readDocuments('photos', userId)).find((photo) => photo.order === 0);
  const thumbnailKey = cover.remoteKey.replace('full.jpg', 'thumbnail.jpg');
  await bucket.deleteKeys([thumbnailKey]);
  await page.goto('/');
  await submitSignInForm(page, email);
  await expect(page.getByText('Photo on its way')).toBeVisible();

  await writeObject(
    thumbnailKey,
    await readFile('dev/sample-collection/thumbnails/rose-des-vents.jpg'),
  );
  await syncNow(page);

  await expect.poll(() => readImageWidths(page)).toEqual([400]);
});

test.describe('zoom', () => {
  test.beforeEach(async ({ page, signIn }) => {
    await signIn({ scarves });
    await clickLink(page, 'Rose');
    await clickButton(page, 'Enlarge photograph');
  });

  test('magnifies around the clicked point', async ({ page }) => {
    const image = page.getByRole('dialog').getByRole('img', { name: 'Rose' });
    const before = await image.boundingBox();

    await page.mouse.click(before.x + 300, before.y + 200);

    const after = await image.boundingBox();
    expect(after.width).toBeCloseTo(before.width * 3, 0);
    expect(after.x + 3 * 300).toBeCloseTo(before.x + 300, -1);
    expect(after.y + 3 * 200).toBeCloseTo(before.y + 200, -1);
  });

  test('closes with Escape and leaves the scarf open at the same photo', async ({ page }) => {
    await page.keyboard.press('ArrowRight');

    await page.keyboard.press('Escape');

    await expect(page.getByRole('button', { name: 'Enlarge photograph' })).toBeFocused();
    await expect(getPageHeading(page)).toHaveText('Rose');
    await expect(page.getByRole('button', { pressed: true })).toHaveAccessibleName(
      'Photograph 2 of 2',
    );
  });
});
