import { expect, test } from './fixtures';
import { getPageHeading } from './utils/actions';
import { blockStorage, simulateInsecureContext } from './utils/browserFaults';

test('explains that the browser refuses storage', async ({ page }) => {
  await blockStorage(page);

  await page.goto('/');

  await expect(getPageHeading(page)).toHaveText('Silkfold can’t use this browser’s storage');
});

test('asks for HTTPS outside a secure context', async ({ page }) => {
  await simulateInsecureContext(page);

  await page.goto('/');

  await expect(getPageHeading(page)).toHaveText('Silkfold needs a secure connection');
  await expect(page.getByRole('button', { name: 'Reload' })).toBeHidden();
});
