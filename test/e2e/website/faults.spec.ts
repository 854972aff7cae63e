import { expect, test } from './fixtures';
import { bucket, createAccount, createNumberedScarves, readDocuments } from './utils/accounts';
import {
  changeStatus,
  clickButton,
  clickLink,
  getCardLinks,
  getPageHeading,
  getSyncPill,
  readImageWidths,
  submitSignInForm,
  syncNow,
  waitForSync,
} from './utils/actions';
import { callObjectStore, exhaustStorageQuota } from './utils/browserFaults';
import { dropPhotos, getField } from './utils/editor';
import { FIRESTORE_URL_PATTERN } from './utils/routes';

const PHOTO_PATH = 'test/photos/small.png';
const SCARVES = createNumberedScarves(2);

async function fillNewScarf(page) {
  await clickLink(page.getByRole('banner'), 'Add a scarf');
  await getField(page, 'Design name').fill('Rose');
  await dropPhotos(page, [PHOTO_PATH]);
}

test.describe('a full disk', () => {
  test('keeps the form and its photo, which save once there is space', async ({ page, signIn }) => {
    await signIn();
    await fillNewScarf(page);
    const restoreQuota = await exhaustStorageQuota(page, /^scarf:/);
    await clickButton(page, 'Save');
    await expect(page.getByText('This scarf couldn’t be saved')).toBeVisible();

    await restoreQuota();
    await clickButton(page, 'Save');

    await expect(getPageHeading(page)).toHaveText('Rose');
    await expect.poll(() => readImageWidths(page)).toEqual([300, 300]);
  });

  test('names the photo that was not stored, and keeps the form', async ({ page, signIn }) => {
    await signIn();
    await exhaustStorageQuota(page, /\.jpg$/);

    await fillNewScarf(page);

    await expect(page.getByText('“small.png” couldn’t be stored')).toBeVisible();
    await expect(getField(page, 'Design name')).toHaveValue('Rose');
  });

  test('is named as the cause of a failed first sync', async ({ page }) => {
    const { email } = await createAccount({ scarves: SCARVES });
    await page.goto('/');
    const restoreQuota = await exhaustStorageQuota(page, /^scarf:/);
    await submitSignInForm(page, email);
    await expect(page.getByRole('main')).toContainText('Free up some space');

    await restoreQuota();
    await syncNow(page);

    await expect(getCardLinks(page)).toHaveCount(2);
  });
});

for (const [stepName, urlPattern] of [
  ['push', /documents:commit/],
  ['upload', /full\.jpg\?/],
]) {
  test(`finishes the ${stepName} of a tab that was killed`, async ({ page, context, signIn }) => {
    const { userId } = await signIn();
    await fillNewScarf(page);
    await page.route(urlPattern, () => undefined);
    await Promise.all([page.waitForRequest(urlPattern), clickButton(page, 'Save')]);
    await page.close();

    const newTab = await context.newPage();
    await newTab.goto('/');

    await waitForSync(newTab);
    const [{ remoteKey }] = await readDocuments('photos', userId);
    const download = await fetch(await bucket.createSignedUrl({ method: 'GET', key: remoteKey }));
    expect(download.status).toBe(200);
    expect(await readDocuments('scarves', userId)).toMatchObject([{ designName: 'Rose' }]);
  });
}

test('syncs a scarf whose photo file is missing, and says what to do', async ({ page, signIn }) => {
  const { userId } = await signIn();
  await fillNewScarf(page);
  await callObjectStore(page, 'silkfold-photos', 'clear');
  await clickButton(page, 'Save');
  await expect(getSyncPill(page)).toHaveText('Photo missing');

  await getSyncPill(page).click();

  await expect(page.getByText('Remove it from its scarf and add it again')).toBeVisible();
  expect(await readDocuments('scarves', userId)).toMatchObject([{ designName: 'Rose' }]);
});

for (const readableCount of [0, 1]) {
  test(`reports and keeps an unreadable value beside ${readableCount} readable ones`, async ({
    page,
    signIn,
  }) => {
    const { scarfIds } = await signIn({ scarves: createNumberedScarves(readableCount + 1) });
    const key = `scarf:${scarfIds[0]}`;
    await callObjectStore(page, 'silkfold', 'put', '{"truncated', key);

    await page.reload();

    await waitForSync(page);
    await expect(page.getByText('1 scarf couldn’t be opened')).toBeVisible();
    await expect(getCardLinks(page)).toHaveCount(readableCount);
    expect(await callObjectStore(page, 'silkfold', 'get', key)).toBe('{"truncated');
  });
}

test('times out on a server that never answers, then pushes the change', async ({
  page,
  signIn,
}) => {
  await page.clock.install();
  const { userId } = await signIn({ scarves: createNumberedScarves(1) });
  await page.route(FIRESTORE_URL_PATTERN, () => undefined);
  await Promise.all([
    page.waitForRequest(/documents:commit/),
    changeStatus(page, 'Scarf 1', 'Rehome'),
  ]);

  await page.clock.fastForward('00:30');

  await expect(getSyncPill(page)).toHaveText('Offline — changes saved on this device');
  await page.route(FIRESTORE_URL_PATTERN, (route) => route.continue());
  await syncNow(page);
  expect(await readDocuments('scarves', userId)).toMatchObject([{ status: 'rehome' }]);
});
