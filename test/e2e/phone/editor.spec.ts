import { expect, test } from '@playwright/test';

import { getInput, importPhotos, openScarfEditor } from './editor';
import { openPreview, pressButton } from './preview';
import { getSamplePhotoPath, readStoredPhotos, UPRIGHT_PHOTO_FILES } from '../storedPhotos';

const PHOTO_DATABASE = 'silkfold-device-1-photos';
const ROTATED_PHOTO_PATH = 'test/photos/rotated-with-gps.jpg';
const SMALL_PHOTO_PATH = 'test/photos/small.png';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Add a scarf');
});

function getImage(page, buttonName) {
  return page.getByRole('button', { name: buttonName, exact: true }).locator('img').last();
}

test('keeps a scarf with real photos through a search, an edit and a reload', async ({ page }) => {
  await importPhotos(page, [getSamplePhotoPath('rose-des-vents'), SMALL_PHOTO_PATH]);
  await getInput(page, 'Design name').fill('Rose des Vents');
  await getInput(page, 'Notes').fill('Found in Venice');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('venice');
  await openScarfEditor(page, 'Rose des Vents');
  await getInput(page, 'Price').fill('240');
  await pressButton(page, 'Save');
  await page.getByText('240.00').waitFor();

  await page.reload();
  await pressButton(page, 'Rose des Vents');

  await expect(page.getByText('240.00')).toBeVisible();
  await expect(page.getByText('Found in Venice')).toBeVisible();
  await expect(getImage(page, 'Enlarge photograph 1 of 2')).toHaveJSProperty('naturalWidth', 1200);
});

test('stores a rotated photo upright, resized and without its GPS data', async ({ page }) => {
  await importPhotos(page, [ROTATED_PHOTO_PATH]);

  expect(await readStoredPhotos(page, PHOTO_DATABASE)).toEqual(UPRIGHT_PHOTO_FILES);
});

test('reports a file that is no image, and keeps the form and a small photo as they are', async ({
  page,
}) => {
  await getInput(page, 'Design name').fill('Rose');

  await importPhotos(page, ['test/photos/not-an-image.jpg', SMALL_PHOTO_PATH]);

  await expect(page.getByText('1 photograph couldn’t be opened')).toBeVisible();
  await expect(getInput(page, 'Design name')).toHaveValue('Rose');
  const smallFile = { type: 'jpg', width: 300, height: 300 };
  expect(await readStoredPhotos(page, PHOTO_DATABASE)).toMatchObject([smallFile, smallFile]);
});

test('makes a photo the cover when it is dragged to the front', async ({ page }) => {
  await importPhotos(page, [getSamplePhotoPath('rose-des-vents'), SMALL_PHOTO_PATH]);
  await page.getByRole('button', { name: 'Photo 2', exact: true }).hover();
  const cover = await getImage(page, 'Photo 1, the cover').boundingBox();

  await page.mouse.down();
  // A held photo grows once it can be dragged.
  await expect
    .poll(async () => (await getImage(page, 'Photo 2').boundingBox()).width)
    .toBeGreaterThan(cover.width + 2);
  await page.mouse.move(cover.x + 10, cover.y + cover.height / 2, { steps: 15 });
  await expect
    .poll(async () => (await getImage(page, 'Photo 1, the cover').boundingBox()).x)
    .toBeGreaterThan(cover.x);
  await page.mouse.up();

  await expect(getImage(page, 'Photo 1, the cover')).toHaveJSProperty('naturalWidth', 300);
});

test('scrolls to the first error when Save fails', async ({ page }) => {
  await getInput(page, 'Price').fill('abc');
  await getInput(page, 'Year').fill('1800');
  await getInput(page, 'Design name').fill('Rose');
  await page.getByRole('heading', { name: 'Photographs' }).scrollIntoViewIfNeeded();

  await pressButton(page, 'Save');

  await expect(page.getByText('Enter a year from 1930')).toBeInViewport();
  await expect(getInput(page, 'Year')).toBeFocused();
});

test('keeps a date entered in Auckland through three saves in Honolulu', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await getInput(page, 'Design name').fill('Rose');
  await pressButton(page, 'Acquisition date');
  await page.getByLabel('Calendar').fill('2024-01-01');
  await pressButton(page, 'Save');

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
  for (const notes of ['First', 'Second', 'Third']) {
    await pressButton(page, 'Edit');
    await pressButton(page, 'Acquisition date');
    await getInput(page, 'Notes').fill(notes);
    await pressButton(page, 'Save');
  }

  await page.getByRole('heading', { name: 'Rose' }).waitFor();
  await expect(page.getByText('1 January 2024')).toBeVisible();
});
