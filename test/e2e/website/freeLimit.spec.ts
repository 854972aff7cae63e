import { expect, test } from './fixtures';
import { createNumberedScarves } from './utils/accounts';
import { clickButton, clickLink, getCardLinks, getPageHeading } from './utils/actions';
import { grantPremium } from '../../runner/admin';

const scarves = createNumberedScarves(12);

test('shows ten scarves and counts the others', async ({ page, signIn }) => {
  await signIn({ scarves });

  await expect(getCardLinks(page)).toHaveCount(10);
  await expect(page.getByRole('link', { name: '2 more scarves — upgrade to view' })).toBeVisible();
});

test('only counts a locked scarf that matches the search', async ({ page, signIn }) => {
  await signIn({ scarves });

  await page.getByRole('searchbox').fill('12');

  await expect(page.getByRole('link', { name: '1 more scarf — upgrade to view' })).toBeVisible();
  await expect(getCardLinks(page)).toHaveCount(0);
});

test('shows nothing of a locked scarf at any of its URLs', async ({ page, signIn }) => {
  const lockedId = (await signIn({ scarves })).scarfIds[11];

  for (const path of [
    `/scarves/${lockedId}`,
    `/scarves/${lockedId}/edit`,
    `/lookbook/${lockedId}`,
  ]) {
    await page.goto(`${path}?q=12`);
    await expect(getPageHeading(page)).toHaveText('This scarf is beyond your first ten');
    expect(await page.content()).not.toContain('Scarf 12');
  }
});

test('keeps a scarf that the sort order unlocked open across a reload', async ({
  page,
  signIn,
}) => {
  await signIn({ scarves });
  await page.getByLabel('Sort by').selectOption('Oldest acquired');
  await clickLink(page, 'Scarf 12');
  await page.waitForURL('/scarves/**');

  await page.reload();

  await expect(getPageHeading(page)).toHaveText('Scarf 12');
});

test('counts every locked scarf in the lookbook of a scarf that the search excludes', async ({
  page,
  signIn,
}) => {
  const { scarfIds } = await signIn({ scarves });

  await page.goto(`/lookbook/${scarfIds[9]}?q=12`);

  await expect(page.getByRole('link')).toHaveText('2 more scarves — upgrade to view');
});

test('selects only the unlocked scarves with Select all', async ({ page, signIn }) => {
  await signIn({ scarves });
  await clickButton(page, 'Select scarves');

  await clickButton(page, 'Select all');

  await expect(page.getByText('10 selected')).toBeVisible();
});

test('finds the account’s entitlement from the Premium page', async ({ page, signIn }) => {
  const { email } = await signIn({ scarves });
  await page.getByRole('link', { name: '2 more scarves' }).click();
  await expect(page.getByText('Premium is bought in the app')).toBeVisible();
  await grantPremium(email);

  await clickButton(page, 'Check for my purchase');
  await clickLink(page, 'Go to your collection');

  await expect(getCardLinks(page)).toHaveCount(12);
});

test('says that Premium has ended, whatever the search', async ({ page, signIn }) => {
  const { email } = await signIn({ scarves });
  await grantPremium(email, Date.now());

  await page.goto('/?q=3');

  await expect(page.getByText('Premium has ended')).toBeVisible();
});

test('scrolls a field’s error clear of the editor’s limit notice', async ({ page, signIn }) => {
  await page.setViewportSize({ width: 390, height: 660 });
  await signIn({ scarves: createNumberedScarves(10) });
  await clickLink(page, 'Add a scarf');

  await clickButton(page, 'Save');

  await expect(page.getByLabel('Design name')).toBeFocused();
  const errorBox = await page.getByText('Give this scarf a name').boundingBox();
  const noticeBox = await page.getByText('This scarf will be saved').boundingBox();
  expect(errorBox.y + errorBox.height).toBeLessThan(noticeBox.y);
});
