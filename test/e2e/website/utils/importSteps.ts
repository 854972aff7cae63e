import type { Page } from '@playwright/test';

import { clickButton } from './actions';
import { readFixture } from '../../../utils/importFiles';
import { chooseFile } from '../../chooseFile';

/** Goes through each state of the import page, and calls `inspectStep` with its name. */
export async function visitImportSteps(page: Page, inspectStep) {
  async function inspectOnceVisible(name, text) {
    await page.getByText(text).first().waitFor();
    await inspectStep(name);
  }

  await page.goto('/import');
  await inspectOnceVisible('import', 'Drop your spreadsheet here');
  await chooseFile(page, 'Choose a file', Buffer.from('Été', 'latin1'));
  await inspectOnceVisible('import-rejected', 'That file isn’t UTF-8 text');
  await chooseFile(page, 'Choose a file', 'Name,Date,Price\nRose des Vents,09/11/2021,240');
  await clickButton(page, 'Preview');
  await inspectOnceVisible('import-date-question', 'Choose whether the day or the month');
  await clickButton(page, 'Choose another file');
  await chooseFile(page, 'Choose a file', readFixture('untidy.csv'));
  await inspectOnceVisible('import-columns', 'Check the columns');
  await clickButton(page, 'Preview');
  await inspectOnceVisible('import-ready', 'These will be added');
  await page.getByRole('radio', { name: 'Needs attention' }).check();
  await inspectOnceVisible('import-attention', 'No design name');
  await clickButton(page, 'Name it, row 8');
  await inspectOnceVisible('import-name-dialog', 'Name row 8');
  await clickButton(page, 'Skip this row');
  await clickButton(page, 'Import 3 scarves');
  await inspectOnceVisible('import-completed', '3 scarves imported');
  await clickButton(page, 'Undo import');
  await inspectOnceVisible('import-undone', 'Import undone');
}
