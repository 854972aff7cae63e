import type { Page } from '@playwright/test';

import { clickButton } from './actions';
import { createPageInspector } from './pageScenarios';
import { readFixture } from '../../../utils/importFiles';
import { chooseFile } from '../../chooseFile';

/** Goes through each state of the import page, and calls `inspectStep` with its name. */
export async function visitImportSteps(page: Page, inspectStep) {
  const inspectPage = createPageInspector(page, inspectStep);

  await page.goto('/import');
  await inspectPage('import', 'Drop your spreadsheet here');
  await chooseFile(page, 'Choose a file', Buffer.from('Été', 'latin1'));
  await inspectPage('import-rejected', 'That file isn’t UTF-8 text');
  await chooseFile(page, 'Choose a file', 'Name,Date,Price\nRose des Vents,09/11/2021,240');
  await clickButton(page, 'Preview');
  await inspectPage('import-date-question', 'Choose whether the day or the month');
  await clickButton(page, 'Choose another file');
  await chooseFile(page, 'Choose a file', readFixture('untidy.csv'));
  await inspectPage('import-columns', 'Check the columns');
  await clickButton(page, 'Preview');
  await inspectPage('import-ready', 'These will be added');
  await page.getByRole('radio', { name: 'Needs attention' }).check();
  await inspectPage('import-attention', 'No design name');
  await clickButton(page, 'Name it, row 8');
  await inspectPage('import-name-dialog', 'Name row 8');
  await clickButton(page, 'Skip this row');
  await clickButton(page, 'Import 3 scarves');
  await inspectPage('import-completed', '3 scarves imported');
  await clickButton(page, 'Undo import');
  await inspectPage('import-undone', 'Import undone');
}
