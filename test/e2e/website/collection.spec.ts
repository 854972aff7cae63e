import { expect, test } from './fixtures';
import { createNumberedScarves } from './utils/accounts';
import { clickButton, clickLink, getCardLinks, getPageHeading } from './utils/actions';

const SCARVES = [
  { designName: 'Rose des Vents', designer: 'Théophile', year: 1998, notes: 'Found in Venice' },
  { designName: 'Cœur d’Été', designer: 'Maëlle', year: 2005, status: 'want' },
  { designName: 'Syncope', designer: 'Théophile', year: 2005, priceMinor: 24000, currency: 'EUR' },
];

function readScrollTop(page) {
  return page.evaluate(() => window.scrollY);
}

test.describe('with three scarves', () => {
  test.beforeEach(({ signIn }) => signIn({ scarves: SCARVES }));

  test('searches as the user types after pressing /', async ({ page }) => {
    await page.keyboard.type('/venice');

    await expect(getCardLinks(page)).toHaveText(['Rose des Vents']);
    await expect(page.getByText('1 of 3 scarves')).toBeVisible();
  });

  test('combines filters across fields, and Back removes the last one', async ({ page }) => {
    await page.getByRole('checkbox', { name: '2005' }).check();
    await page.getByRole('checkbox', { name: 'Théophile' }).check();
    await expect(getCardLinks(page)).toHaveText(['Syncope']);

    await page.goBack();

    await expect(getCardLinks(page)).toHaveText(['Cœur d’Été', 'Syncope']);
  });

  test('keeps the search, filters, sort order and view across a reload', async ({ page }) => {
    await page.getByRole('searchbox').fill('theophile');
    await page.getByRole('checkbox', { name: 'Keep' }).check();
    await page.getByLabel('Sort by').selectOption('Year');
    await clickLink(page, 'Table');

    await page.reload();

    await expect(page.getByRole('rowheader')).toHaveText(['Syncope', 'Rose des Vents']);
    await expect(page.getByRole('searchbox')).toHaveValue('theophile');
    await expect(page.getByRole('checkbox', { name: 'Keep' })).toBeChecked();
  });

  test('sorts the table by a column header', async ({ page }) => {
    await clickLink(page, 'Table');

    await clickButton(page.getByRole('table'), 'Name');

    await expect(page.getByRole('rowheader')).toHaveText([
      'Cœur d’Été',
      'Rose des Vents',
      'Syncope',
    ]);
  });

  test('keeps the designer and year in a narrow table', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });

    await clickLink(page, 'Table');

    await expect(page.getByRole('row', { name: 'Rose des Vents Théophile · 1998' })).toBeVisible();
  });

  test('recovers from a URL whose filter matches nothing', async ({ page }) => {
    await page.goto('/?designer=nobody&sort=unknown&view=unknown');

    await clickButton(page, 'Clear search and filters');

    await expect(getCardLinks(page)).toHaveCount(3);
  });

  test('filters in a drawer in a narrow window', async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 740 });
    await clickButton(page, 'Filter');

    await page.getByRole('dialog').getByRole('checkbox', { name: 'Want' }).check();
    await clickButton(page, 'Show 1 scarf');

    await expect(getCardLinks(page)).toHaveText(['Cœur d’Été']);
  });

  test('opens, steps through and closes scarves by keyboard', async ({ page }) => {
    await getCardLinks(page).first().press('ArrowRight');
    await page.keyboard.press('Enter');
    await expect(getPageHeading(page)).toHaveText('Cœur d’Été');
    await page.keyboard.press('ArrowRight');
    await expect(getPageHeading(page)).toHaveText('Syncope');

    await page.keyboard.press('Escape');

    await expect(page.getByRole('link', { name: 'Syncope' })).toBeFocused();
  });

  test('keeps the lookbook on its scarf and its filtered set across a reload', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Théophile' }).check();
    await clickLink(page, 'Lookbook');
    await clickButton(page, 'Next scarf');

    await page.reload();

    await expect(getPageHeading(page)).toHaveText('Syncope');
    await expect(page.getByRole('status')).toHaveText('2 of 2');
  });

  test('focuses the card of the scarf on which the lookbook closes', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Théophile' }).check();
    await clickLink(page, 'Lookbook');
    await clickButton(page, 'Next scarf');
    await expect(getPageHeading(page)).toHaveText('Syncope');

    await page.keyboard.press('Escape');

    await expect(page.getByRole('link', { name: 'Syncope' })).toBeFocused();
  });

  test('opens in the default view chosen in Settings', async ({ page }) => {
    await page.goto('/settings');
    await page.getByRole('radio', { name: 'Table' }).click();

    await clickLink(page, 'Collection');

    await expect(page.getByRole('row', { name: 'Syncope' })).toContainText('€240.00');
  });
});

test.describe('scroll position', () => {
  const SCROLL_TOP = 3000;

  test.beforeEach(async ({ page, signIn }) => {
    await signIn({ scarves: createNumberedScarves(100), isPremium: true });
    await expect(page.getByText('100 scarves', { exact: true })).toBeVisible();
    await page.evaluate((top) => window.scrollTo({ top }), SCROLL_TOP);
    await expect(page.getByRole('link', { name: 'Scarf 37' })).toBeInViewport();
  });

  test('survives a reload', async ({ page }) => {
    await page.reload();

    await expect(page.getByRole('link', { name: 'Scarf 37' })).toBeInViewport();
    expect(await readScrollTop(page)).toBe(SCROLL_TOP);
  });

  test('is restored by Back after stepping through scarves', async ({ page }) => {
    await clickLink(page, 'Scarf 37');
    await clickButton(page, 'Next scarf');
    await expect(getPageHeading(page)).toHaveText('Scarf 38');

    await page.goBack();

    await expect(page.getByRole('link', { name: 'Scarf 37' })).toBeInViewport();
    expect(await readScrollTop(page)).toBe(SCROLL_TOP);
  });
});
