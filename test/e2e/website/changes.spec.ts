import { expect, test } from './fixtures';
import { createNumberedScarves } from './utils/accounts';
import {
  answerDialog,
  changeSelectedStatus,
  chooseAccountMenuItem,
  clickButton,
  clickLink,
  deleteScarf,
  getCardLinks,
  getPageHeading,
  selectScarves,
} from './utils/actions';
import { exhaustStorageQuota } from './utils/browserFaults';

const STATUSES = ['keep', 'unsure', 'want', 'keep'];
const SCARVES = createNumberedScarves(4).map((scarf, index) => ({
  ...scarf,
  status: STATUSES[index],
}));

test.beforeEach(({ signIn }) => signIn({ scarves: SCARVES }));

test('undoes the deletion of a scarf', async ({ page }) => {
  await deleteScarf(page, 'Scarf 2');
  await expect(getCardLinks(page)).toHaveText(['Scarf 1', 'Scarf 3', 'Scarf 4']);

  await clickButton(page, 'Undo');

  await expect(getCardLinks(page)).toHaveCount(4);
});

test('restores a scarf from Recently deleted', async ({ page }) => {
  await deleteScarf(page, 'Scarf 2');
  await chooseAccountMenuItem(page, 'Recently deleted');
  await expect(page.getByText('30 days left')).toBeVisible();

  await clickButton(page, 'Restore Scarf 2');

  await clickLink(page.getByRole('main'), 'Collection');
  await expect(getCardLinks(page)).toHaveCount(4);
});

test('offers Restore at the URL of a deleted scarf', async ({ page }) => {
  const scarfPath = await getCardLinks(page).first().getAttribute('href');
  await deleteScarf(page, 'Scarf 1');
  await page.goto(scarfPath);

  await clickButton(page, 'Restore');

  await expect(getPageHeading(page)).toHaveText('Scarf 1');
});

test('undoes a status change to each scarf’s own status', async ({ page }) => {
  await selectScarves(page, ['Scarf 2', 'Scarf 3']);
  await changeSelectedStatus(page, 'Rehome');
  await expect(page.getByRole('listitem')).toHaveText([/Keep/, /Rehome/, /Rehome/, /Keep/]);

  await page.keyboard.press('Control+z');

  await expect(page.getByRole('listitem')).toHaveText([/Keep/, /Unsure/, /Want/, /Keep/]);
});

test('deletes a range selected with Shift', async ({ page }) => {
  await selectScarves(page, ['Scarf 1']);
  await page.getByText('Scarf 3').click({ modifiers: ['Shift'] });

  await clickButton(page, 'Delete');
  await answerDialog(page, 'Delete');

  await expect(getCardLinks(page)).toHaveText(['Scarf 4']);
});

test('leaves a selected scarf unchanged once a filter hides it', async ({ page }) => {
  await selectScarves(page, ['Scarf 1', 'Scarf 2']);
  await page.getByRole('checkbox', { name: 'Unsure' }).check();

  await changeSelectedStatus(page, 'Rehome');

  await clickButton(page, 'Clear filters');
  await expect(page.getByRole('listitem')).toHaveText([/Keep/, /Rehome/, /Want/, /Keep/]);
});

test('reports a change that the browser could not store', async ({ page }) => {
  await exhaustStorageQuota(page);
  await selectScarves(page, ['Scarf 1']);

  await changeSelectedStatus(page, 'Rehome');

  await expect(page.getByText('That change couldn’t be saved')).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText('Keep');
});
