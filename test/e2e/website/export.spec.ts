import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';
import { createNumberedScarves, SAMPLE_SCARVES } from './utils/accounts';
import { answerDialog, clickButton, clickLink } from './utils/actions';
import { BUCKET_URL_PATTERN, respondNotFound } from './utils/routes';
import { readPdfPages } from '../../utils/readPdfPages';

/** Opens Export, and returns an array that receives the document title at each call of print(). */
async function openExport({ page, signIn }, scarves) {
  const printedTitles = [];
  await signIn({ scarves, isPremium: true });
  await page.exposeFunction('recordPrint', (title) => printedTitles.push(title));
  // page.pdf() takes the place of the print dialog, and Chromium refuses it while that dialog is open.
  await page.evaluate(() => {
    window.print = () => window.recordPrint(document.title);
  });
  await clickLink(page, 'Export');
  return printedTitles;
}

async function printToPdf(page) {
  const path = test.info().outputPath('catalogue.pdf');
  return readPdfPages(await page.pdf({ path, preferCSSPageSize: true, printBackground: true }));
}

test('downloads a CSV with a header and one row per scarf', async ({ page, signIn }) => {
  await openExport({ page, signIn }, createNumberedScarves(2));
  await page.getByRole('radio', { name: 'CSV spreadsheet' }).check();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Export CSV'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Silkfold-collection-[\d-]+\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffDesign name,.+\r\nScarf 1,.+\r\nScarf 2,.+\r\n$/,
  );
});

test('prints one page per scarf with its cover, and none of the site', async ({ page, signIn }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const printedTitles = await openExport({ page, signIn }, SAMPLE_SCARVES.slice(0, 4));

  await clickButton(page, 'Export PDF');

  await expect.poll(() => printedTitles).toEqual([expect.stringMatching(/^Silkfold-catalogue-/)]);
  expect(await printToPdf(page)).toEqual(Array(4).fill({ width: 595, height: 842, imageCount: 1 }));
});

test('asks before printing without a cover that is not uploaded', async ({ page, signIn }) => {
  const printedTitles = await openExport({ page, signIn }, SAMPLE_SCARVES.slice(0, 1));
  await page.route(BUCKET_URL_PATTERN, respondNotFound);

  await clickButton(page, 'Export PDF');
  await expect(page.getByRole('alertdialog')).toContainText('1 cover photograph not here yet');
  expect(printedTitles).toEqual([]);
  await answerDialog(page, 'Export anyway');

  await expect.poll(() => printedTitles).toHaveLength(1);
});

test('removes the printed pages when Export is left', async ({ page, signIn }) => {
  await openExport({ page, signIn }, createNumberedScarves(2));
  const printedPages = page.locator('#printed-catalogue article');
  await clickButton(page, 'Export PDF');
  await expect(printedPages).toHaveCount(2);

  await clickLink(page, 'Statistics');

  await expect(printedPages).toHaveCount(0);
});
