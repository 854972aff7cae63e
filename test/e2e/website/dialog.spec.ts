import { expect, test } from './fixtures';
import { chooseAccountMenuItem } from './utils/actions';

const BACKDROP_POINT = [20, 400] as const;

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await chooseAccountMenuItem(page, 'Sign out');
  await page.getByRole('alertdialog').waitFor();
});

test('closes a dialog on a click of its backdrop', async ({ page }) => {
  await page.mouse.click(...BACKDROP_POINT);

  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('keeps a dialog open when a text selection ends on its backdrop', async ({ page }) => {
  await page.getByRole('heading', { name: 'Sign out?' }).hover();

  await page.mouse.down();
  await page.mouse.move(...BACKDROP_POINT);
  await page.mouse.up();

  await expect(page.getByRole('alertdialog')).toBeVisible();
});
