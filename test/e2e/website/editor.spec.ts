import { expect, test } from './fixtures';
import { getSamplePhotoPath, readStoredPhotos, UPRIGHT_PHOTO_FILES } from '../storedPhotos';
import { expectNoAxeViolations } from './utils/accessibility';
import { readDocuments } from './utils/accounts';
import {
  answerDialog,
  clickButton,
  clickLink,
  deleteScarf,
  getPageHeading,
  readImageWidths,
} from './utils/actions';
import { choosePhotos, dropPhotos, getField, getThumbnail, pastePhotos } from './utils/editor';
import { visitEditorStates } from './utils/editorScenario';
import { createPageInspector } from './utils/pageScenarios';

const PHOTO_DATABASE = 'silkfold-photos';
const SMALL_PHOTO_PATH = 'test/photos/small.png';

test('has no axe violation in any state of the editor', ({ page, signIn }) => {
  test.slow();
  const inspectPage = createPageInspector(page, () => expectNoAxeViolations(page));
  return visitEditorStates({ page, signIn, inspectPage });
});

test('syncs every field of a new scarf', async ({ page, signIn }) => {
  const { userId } = await signIn({
    scarves: [{ designName: 'Earlier', designer: 'Maëlle Orsavelle' }],
  });
  await page.goto('/scarves/new');
  await getField(page, 'Design name').fill('Rose');
  await getField(page, 'Designer').fill('mael');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await page.getByRole('radio', { name: 'Want' }).check();
  for (const option of ['70', 'Wool', 'Autumn–Winter']) await clickButton(page, option);
  await getField(page, 'Year').fill('1964');
  await getField(page, 'Date').fill('1965-06-03');
  await getField(page, 'Source').fill('Venice');
  await getField(page, 'Price').fill('95.12');
  await getField(page, 'Currency').selectOption('KWD');
  await getField(page, 'Notes').fill('One\nTwo');

  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expect(getPageHeading(page)).toHaveText('Rose');
  await expect.poll(() => readDocuments('scarves', userId)).toHaveLength(2);
  expect(await readDocuments('scarves', userId)).toContainEqual(
    expect.objectContaining({
      designName: 'Rose',
      designer: 'Maëlle Orsavelle',
      status: 'want',
      size: '70',
      material: 'wool',
      season: 'autumn-winter',
      year: 1964,
      acquiredOn: '1965-06-03',
      source: 'Venice',
      priceMinor: 95120,
      currency: 'KWD',
      notes: 'One\nTwo',
    }),
  );
});

test('saves an open form after another tab has deleted its scarf', async ({
  page,
  context,
  signIn,
}) => {
  const { scarfIds } = await signIn({ scarves: [{ designName: 'Rose' }] });
  await page.goto(`/scarves/${scarfIds[0]}/edit`);
  await getField(page, 'Design name').fill('Rose des Vents');
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await deleteScarf(otherTab, 'Rose');
  await page.getByText('Saving brings it back').waitFor();

  await clickButton(page, 'Save');

  await expect(getPageHeading(page)).toHaveText('Rose des Vents');
});

test.describe('a new scarf', () => {
  test.beforeEach(async ({ page, signIn }) => {
    await signIn();
    await clickLink(page.getByRole('banner'), 'Add a scarf');
  });

  test('stores a dropped photo upright, resized and without its GPS data', async ({ page }) => {
    await dropPhotos(page, ['test/photos/rotated-with-gps.jpg']);

    expect(await readStoredPhotos(page, PHOTO_DATABASE)).toEqual(UPRIGHT_PHOTO_FILES);
  });

  test('stores a pasted transparent PNG on white at its own size', async ({ page }) => {
    await pastePhotos(page, [SMALL_PHOTO_PATH]);

    const [photo] = await readStoredPhotos(page, PHOTO_DATABASE);
    expect(photo).toMatchObject({ type: 'jpg', width: 300, height: 300, isTopEdgeDark: false });
  });

  test('says what to do with a HEIC file, and adds the other photo', async ({ page }) => {
    await choosePhotos(page, ['test/photos/portrait.heic', SMALL_PHOTO_PATH]);

    await expect(page.getByRole('main').getByRole('alert')).toHaveText(
      /“portrait.heic” couldn’t be opened.*export as JPEG/,
    );
    await expect(page.getByText('1 of 10')).toBeVisible();
  });

  test('reorders photos by mouse', async ({ page }) => {
    await dropPhotos(page, [getSamplePhotoPath('rose-des-vents'), SMALL_PHOTO_PATH]);
    const cover = getThumbnail(page, 'Photo 1, the cover');

    await getThumbnail(page, 'Photo 2').dragTo(cover, { steps: 10 });

    await expect.poll(() => readImageWidths(cover)).toEqual([300]);
  });

  test('reorders photos by keyboard', async ({ page }) => {
    await dropPhotos(page, [getSamplePhotoPath('rose-des-vents'), SMALL_PHOTO_PATH]);

    await getThumbnail(page, 'Photo 2').press('Space');
    await page.getByText('Position 2 of 2').waitFor({ state: 'attached' });
    await page.keyboard.press('ArrowUp');
    await page.getByText('Position 1 of 2').waitFor({ state: 'attached' });
    await page.keyboard.press('Space');

    await expect
      .poll(() => readImageWidths(getThumbnail(page, 'Photo 1, the cover')))
      .toEqual([300]);
  });

  test('rejects a partly typed date', async ({ page }) => {
    await getField(page, 'Design name').fill('Rose');
    await getField(page, 'Date').pressSequentially('0306');

    await clickButton(page, 'Save');

    await expect(getField(page, 'Date')).toHaveAccessibleDescription(
      'Check the day, month and year',
    );
    await expect(getField(page, 'Date')).toBeFocused();
  });

  test('confirms Back, and leaves no file after Discard', async ({ page }) => {
    await dropPhotos(page, [SMALL_PHOTO_PATH]);

    await page.evaluate(() => history.back());
    await answerDialog(page, 'Discard');

    await expect(page.getByText('Add your first scarf')).toBeVisible();
    await expect.poll(() => readStoredPhotos(page, PHOTO_DATABASE)).toEqual([]);
  });

  test('asks before a tab with unsaved changes closes', async ({ page }) => {
    await getField(page, 'Design name').fill('Rose');
    const dialog = page.waitForEvent('dialog');

    await page.close({ runBeforeUnload: true });

    expect((await dialog).type()).toBe('beforeunload');
  });
});
