import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { openPreview, openTab, pressButton } from './preview';
import { readPdfPages } from '../../utils/readPdfPages';

test('loads pdf-lib from the Metro bundle and exports one page per scarf', async ({ page }) => {
  await openPreview(page, { sampleCount: 4, isPremium: true });
  await openTab(page, 'Statistics');
  await pressButton(page, 'Export');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export PDF'),
  ]);

  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  expect(await readPdfPages(await readFile(filePath))).toHaveLength(4);
});
