import { expect, test } from './fixtures';
import { createAccount, createNumberedScarves, readDocuments } from './utils/accounts';
import {
  changeStatus,
  getCard,
  getCardLinks,
  getPageHeading,
  getSyncPill,
  submitSignInForm,
  syncNow,
  waitForSync,
} from './utils/actions';
import { blockFirestore } from './utils/routes';

const scarves = createNumberedScarves(2);

async function readServerStatuses(userId) {
  const documents = await readDocuments('scarves', userId);
  return Object.fromEntries(documents.map(({ designName, status }) => [designName, status]));
}

test('pushes an offline change on reconnection', async ({ page, context, signIn }) => {
  const { userId } = await signIn({ scarves });
  await context.setOffline(true);
  await changeStatus(page, 'Scarf 1', 'Rehome');
  await expect(getSyncPill(page)).toHaveText('Offline — changes saved on this device');

  await context.setOffline(false);

  await waitForSync(page);
  expect(await readServerStatuses(userId)).toEqual({ 'Scarf 1': 'rehome', 'Scarf 2': 'keep' });
});

test('reloads with an unsynced change while the backend is unreachable', async ({
  page,
  signIn,
}) => {
  await signIn({ scarves });
  await blockFirestore(page);
  await changeStatus(page, 'Scarf 1', 'Rehome');

  await page.reload();

  await expect(getCard(page, 'Scarf 1')).toContainText('Rehome');
});

test('does not call the collection empty when the first sync fails', async ({ page }) => {
  const { email } = await createAccount({ scarves });
  await blockFirestore(page);
  await page.goto('/');

  await submitSignInForm(page, email);

  await expect(getPageHeading(page)).toHaveText('We couldn’t fetch your collection');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('syncs when the window regains the focus', async ({ page, signIn }) => {
  const { email } = await signIn({ scarves });
  await createAccount({ email, scarves: [{ designName: 'From another device' }] });

  await page.evaluate(() => window.dispatchEvent(new Event('focus')));

  await expect(getCardLinks(page)).toHaveText(['Scarf 1', 'Scarf 2', 'From another device']);
});

test('keeps the simultaneous offline changes of two tabs', async ({ page, context, signIn }) => {
  const { userId } = await signIn({ scarves });
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await waitForSync(otherTab);
  await context.setOffline(true);

  await Promise.all([
    changeStatus(page, 'Scarf 1', 'Rehome'),
    changeStatus(otherTab, 'Scarf 2', 'Want'),
  ]);

  await expect(page.getByRole('listitem')).toHaveText([/Rehome/, /Want/]);
  await expect(otherTab.getByRole('listitem')).toHaveText([/Rehome/, /Want/]);
  await otherTab.close();
  await context.setOffline(false);
  await waitForSync(page);
  expect(await readServerStatuses(userId)).toEqual({ 'Scarf 1': 'rehome', 'Scarf 2': 'want' });
});

test('signs in a tab that was opened before sign-in', async ({ context, signIn }) => {
  const otherTab = await context.newPage();
  await otherTab.goto('/');

  await signIn({ scarves });

  await syncNow(otherTab);
  await expect(getCardLinks(otherTab)).toHaveCount(2);
});
