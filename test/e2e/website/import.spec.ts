import { expect, test } from './fixtures';
import { expectNoAxeViolations } from './utils/accessibility';
import { answerDialog, clickButton, clickLink, getCardLinks, syncNow } from './utils/actions';
import { visitImportSteps } from './utils/importSteps';
import { generateCsv, readFixture } from '../../utils/importFiles';
import { chooseFile } from '../chooseFile';

async function previewSpreadsheet(page, content) {
  await page.goto('/import');
  await chooseFile(page, 'Choose a file', content);
  await clickButton(page, 'Preview');
}

async function nameLastRow(page) {
  await page.getByRole('radio', { name: 'Needs attention' }).check();
  await clickButton(page, 'Name it, row 8');
  await page.getByRole('textbox', { name: 'Design name' }).fill('Syncope');
  await page.keyboard.press('Enter');
}

test.beforeEach(({ signIn }) => signIn());

test('imports and syncs a spreadsheet, and adds nothing the second time', async ({ page }) => {
  await previewSpreadsheet(page, readFixture('untidy.csv'));
  await nameLastRow(page);
  await clickButton(page, 'Import 4 scarves');
  await clickLink(page, 'View collection');
  await syncNow(page);
  await expect(getCardLinks(page)).toHaveText([
    'Syncope',
    'La Parade du Paon',
    'Cœur de Pivoine',
    'Rêverie du Cachemire',
  ]);

  await previewSpreadsheet(page, readFixture('untidy.csv'));

  await expect(page.getByRole('radio', { name: '3 Already here' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('previews a dropped file with the chosen mapping and date order', async ({ page }) => {
  await page.goto('/import');
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['Name,Drawn by,Date\nRose,Inès,03/04/2021'], 'dropped.csv'));
    return transfer;
  });

  await page.getByText('Drop your spreadsheet here').dispatchEvent('drop', { dataTransfer });
  await page.getByLabel('Drawn by goes to').selectOption('Designer');
  await page.getByRole('radio', { name: 'Month first' }).check();
  await clickButton(page, 'Preview');

  await expect(page.getByRole('list', { name: 'Rows' })).toContainText('Inès · 4 March 2021');
});

test('mounts only the visible rows of 20,000, and tells a free user about the limit', async ({
  page,
}) => {
  await previewSpreadsheet(page, generateCsv(20_000));
  await expect(page.getByText('All are kept, and the first 10 are shown')).toBeVisible();

  await page.evaluate(() => window.scrollTo(0, document.body.scrollHeight));

  await expect(page.getByText('Design 20000', { exact: true })).toBeVisible();
  expect(await page.getByRole('list', { name: 'Rows' }).getByRole('listitem').count()).toBeLessThan(
    40,
  );
});

test('asks before navigation discards an entered name', async ({ page }) => {
  await previewSpreadsheet(page, readFixture('untidy.csv'));
  await nameLastRow(page);

  await clickLink(page, 'Collection');
  await answerDialog(page, 'Stay');

  await expect(page.getByRole('button', { name: 'Import 4 scarves' })).toBeVisible();
});

test('has no accessibility violation in any step', async ({ page }) => {
  test.slow();
  await visitImportSteps(page, () => expectNoAxeViolations(page));
});
