import { expect, test } from './fixtures';
import {
  answerDialog,
  chooseAccountMenuItem,
  clickButton,
  clickLink,
  getPageHeading,
  readImageWidths,
  submitSignInForm,
  waitForSync,
} from './utils/actions';
import { dropPhotos, getField } from './utils/editor';

const DAY_MS = 24 * 60 * 60 * 1000;

let account;

/** Removes the Firebase SDK's stored user, then syncs until the SDK's polling has noticed. */
async function expireOpenSession(page) {
  await page.evaluate(() => {
    const request = indexedDB.open('firebaseLocalStorageDb');
    request.onsuccess = () =>
      request.result
        .transaction('firebaseLocalStorage', 'readwrite')
        .objectStore('firebaseLocalStorage')
        .clear();
  });
  await expect(async () => {
    await page.evaluate(() => window.dispatchEvent(new Event('focus')));
    await page.getByText('Please sign in again').waitFor({ timeout: 1_000 });
  }).toPass();
}

test.beforeEach(async ({ page, signIn }) => {
  account = await signIn({ scarves: [{ designName: 'Earlier' }] });
  await clickLink(page, 'Add a scarf');
  await getField(page, 'Design name').fill('Rose');
  await dropPhotos(page, ['test/photos/small.png']);
});

test('opens an empty form after Add a scarf and Discard', async ({ page }) => {
  await clickLink(page, 'Add a scarf');

  await answerDialog(page, 'Discard');

  await expect(getField(page, 'Design name')).toBeEmpty();
  await getField(page, 'Design name').fill('Syncope');
  await clickButton(page, 'Save');
  await expect(getPageHeading(page)).toHaveText('Syncope');
});

test('keeps the form while an expired session is renewed', async ({ page }) => {
  await expireOpenSession(page);
  await expect(getField(page, 'Design name')).toBeHidden();

  await submitSignInForm(page, account.email);

  await expect(getField(page, 'Design name')).toHaveValue('Rose');
  await clickButton(page, 'Save');
  await expect(getPageHeading(page)).toHaveText('Rose');
  await expect.poll(() => readImageWidths(page)).toEqual([300, 300]);
});

test('warns of the form before another tab signs out', async ({ context }) => {
  const otherTab = await context.newPage();
  await otherTab.goto('/');

  await chooseAccountMenuItem(otherTab, 'Sign out');

  await expect(otherTab.getByRole('alertdialog')).toContainText('You are still editing a scarf');
});

test('keeps the form’s photo when another tab opens the editor two days later', async ({
  page,
  context,
}) => {
  await context.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  const otherTab = await context.newPage();
  await otherTab.goto('/scarves/new');
  await getField(otherTab, 'Design name').waitFor();
  await waitForSync(otherTab);
  await context.clock.setSystemTime(Date.now());

  await clickButton(page, 'Save');

  await expect(getPageHeading(page)).toHaveText('Rose');
  await otherTab.goto(page.url());
  await expect.poll(() => readImageWidths(otherTab)).toEqual([300, 300]);
});
