import { expect, test } from './fixtures';
import { createAccount, readDocuments } from './utils/accounts';
import {
  answerDialog,
  changeStatus,
  chooseAccountMenuItem,
  clickButton,
  clickLink,
  getPageHeading,
  readImageWidths,
  submitSignInForm,
  waitForSync,
} from './utils/actions';
import { expireSessionWithUnsyncedChange } from './utils/sessions';
import { createTestEmail } from '../../runner/testBackend';

const scarves = [{ designName: 'Rose', photoFileNames: ['rose-des-vents.jpg'] }];

async function signOut(page) {
  await chooseAccountMenuItem(page, 'Sign out');
  await Promise.all([page.waitForEvent('load'), answerDialog(page, 'Sign out')]);
  await page.getByLabel('Email').waitFor();
}

/** Returns every cookie, Web Storage item and IndexedDB record of the browser. */
async function readStoredData(page) {
  const { cookies, origins } = await page.context().storageState({ indexedDB: true });
  const databases = origins.flatMap((origin) => origin.indexedDB ?? []);
  return [
    ...cookies,
    ...origins.flatMap((origin) => origin.localStorage),
    ...(await page.evaluate(() => Object.entries(sessionStorage))),
    ...databases
      // It holds only the Firebase SDK's version and today's date.
      .filter(({ name }) => name !== 'firebase-heartbeat-database')
      .flatMap(({ stores }) => stores.flatMap(({ records }) => records)),
  ];
}

test('leaves nothing in the browser after sign-out', async ({ page, signIn }) => {
  await signIn({ scarves, isPremium: true });
  await page.getByRole('searchbox').fill('rose');
  await page.reload();
  await expect.poll(() => readImageWidths(page)).toEqual([400]);
  expect(JSON.stringify(await readStoredData(page))).toContain('Rose');

  await signOut(page);

  expect(await readStoredData(page)).toEqual([]);
});

test('signs out every tab', async ({ page, context, signIn }) => {
  await signIn({ scarves });
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await clickLink(otherTab, 'Rose');

  await signOut(page);

  await expect(otherTab.getByLabel('Email')).toBeEmpty();
  await expect.poll(() => readStoredData(otherTab)).toEqual([]);
});

test('removes the search text from another tab’s URL at sign-out', async ({
  page,
  context,
  signIn,
}) => {
  await signIn({ scarves });
  const otherTab = await context.newPage();
  await otherTab.goto('/?q=rose');
  await waitForSync(otherTab);

  await signOut(page);

  await expect(otherTab).toHaveURL('/');
});

test('reloads a page restored from the back/forward cache', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Email').fill(createTestEmail());

  // Playwright disables the cache itself.
  await page.evaluate(() =>
    window.dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true })),
  );

  await expect(page.getByLabel('Email')).toBeEmpty();
});

test('warns of unsynced changes before sign-out', async ({ page, context, signIn }) => {
  await signIn({ scarves });
  await context.setOffline(true);
  await changeStatus(page, 'Rose', 'Rehome');

  await chooseAccountMenuItem(page, 'Sign out');

  await expect(page.getByRole('alertdialog')).toContainText('1 scarf has changes');
  await expect(page.getByRole('button', { name: 'Stay signed in' })).toBeFocused();
});

test('pushes the changes of an expired session after the next sign-in', async ({
  page,
  signIn,
}) => {
  const { email, userId } = await signIn({ scarves });
  await expireSessionWithUnsyncedChange(page, 'Rose');

  await submitSignInForm(page, email);

  await waitForSync(page);
  expect(await readDocuments('scarves', userId)).toMatchObject([{ status: 'rehome' }]);
});

test('keeps the scarves of an expired session from another account', async ({ page, signIn }) => {
  await signIn({ scarves });
  await expireSessionWithUnsyncedChange(page, 'Rose');

  await submitSignInForm(page, createTestEmail());
  await answerDialog(page, 'Remove from this browser');

  await expect(getPageHeading(page)).toHaveText('Add your first scarf');
});

test('deletes an account from the public page', async ({ page }) => {
  const { email, userId } = await createAccount({ scarves });
  await page.goto('/delete-account');
  await submitSignInForm(page, email);

  await clickButton(page, 'Delete my account');
  await answerDialog(page, 'Delete account');

  await expect(getPageHeading(page)).toHaveText('Your account has been deleted');
  expect(await readDocuments('scarves', userId)).toEqual([]);
});

test('keeps the chosen appearance across a reload', async ({ page, signIn }) => {
  await signIn();
  await chooseAccountMenuItem(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await page.reload();

  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(24, 20, 17)');
});
