import { chooseFile } from '../../e2e/chooseFile';
import { openTab, pressButton, setDevSwitches } from '../../e2e/phone/preview';
import { generateCsv, readFixture } from '../../utils/importFiles';
import { captureScene, definePhoneScene } from '../phoneScene';

const SPREADSHEET_BUTTON = 'Import a spreadsheet';
const ARCHIVE_NAME = 'Silkfold backup 2027-01-08.zip';
const LONG_TEXT = 'Les Très Riches Heures du Jardin de la Duchesse '.repeat(2).trim();

async function openImport(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Import');
}

definePhoneScene('import-undone', {}, async (page) => {
  await openImport(page);
  await captureScene(page, 'import');
  await chooseFile(page, SPREADSHEET_BUTTON, readFixture('untidy.csv'));
  await captureScene(page, 'import-columns');
  await pressButton(page, 'Colourway');
  await captureScene(page, 'import-column-sheet');
  await page.getByRole('radio', { name: 'Skip' }).click();
  await pressButton(page, 'Preview');
  await captureScene(page, 'import-ready');
  await page.getByRole('radio', { name: 'Already here' }).click();
  await captureScene(page, 'import-empty-group');
  await page.getByRole('radio', { name: 'Needs attention' }).click();
  await captureScene(page, 'import-attention');
  await pressButton(page, 'Name it, row 8');
  await captureScene(page, 'import-name-sheet');
  await pressButton(page, 'Save name');
  await captureScene(page, 'import-name-error');
  await pressButton(page, 'Skip this row');
  await setDevSwitches(page, { isDiskFull: true });
  await pressButton(page, 'Import 3 scarves');
  await captureScene(page, 'import-failed');
  await setDevSwitches(page, { isDiskFull: false });
  await pressButton(page, 'Carry on');
  await captureScene(page, 'import-completed');
  await pressButton(page, 'Undo import');
});

definePhoneScene('import-discard', {}, async (page) => {
  await openImport(page);
  await chooseFile(page, SPREADSHEET_BUTTON, readFixture('untidy.csv'));
  await pressButton(page, 'Preview');
  await page.getByRole('radio', { name: 'Needs attention' }).click();
  await pressButton(page, 'Name it, row 8');
  await page.getByLabel('Design name', { exact: true }).fill('Syncope');
  await pressButton(page, 'Save name');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('dialog').waitFor();
});

definePhoneScene('import-stopped', {}, async (page) => {
  await openImport(page);
  await chooseFile(page, SPREADSHEET_BUTTON, Buffer.from('Été', 'latin1'));
  await captureScene(page, 'import-rejected');
  await chooseFile(page, 'Choose another file', 'Name,Date,Price\nRose des Vents,09/11/2021,240');
  await pressButton(page, 'Preview');
  await captureScene(page, 'import-date-question');
  await pressButton(page, 'Back');
  await chooseFile(page, SPREADSHEET_BUTTON, generateCsv(20_000));
  await pressButton(page, 'Preview');
  await page.getByText('These will be added').waitFor();
  await captureScene(page, 'import-large');
  await pressButton(page, 'Import 20,000 scarves');
  await captureScene(page, 'import-running');
  await pressButton(page, 'Stop');
});

definePhoneScene('import-reading', {}, async (page) => {
  const csv = `Name,Designer,${LONG_TEXT}\n${LONG_TEXT},${LONG_TEXT},${LONG_TEXT}`;
  await openImport(page);
  await chooseFile(page, SPREADSHEET_BUTTON, csv, `${LONG_TEXT}.csv`);
  await captureScene(page, 'import-long-columns');
  await pressButton(page, 'Preview');
  await captureScene(page, 'import-one-long-row');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  // A read that never settles keeps the loading state on screen.
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
  await chooseFile(page, SPREADSHEET_BUTTON, csv);
});

definePhoneScene('restore-completed', { generatedCount: 9 }, async (page) => {
  const archive = readFixture('backup-v1.zip');
  await openImport(page);
  await chooseFile(page, 'Restore a backup', archive.subarray(0, 1000), ARCHIVE_NAME);
  await captureScene(page, 'restore-rejected');
  // Slow reads keep the states of this small archive on screen.
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = async function readSlowly() {
      await new Promise((resolve) => setTimeout(resolve, 200));
      return arrayBuffer.call(this);
    };
  });
  await chooseFile(page, 'Choose another file', archive, ARCHIVE_NAME);
  await page.getByText('Checking 1 of 3').waitFor();
  await captureScene(page, 'restore-verifying');
  await page.getByText('Checked and complete').waitFor();
  await captureScene(page, 'restore-verified');
  await setDevSwitches(page, { isDiskFull: true });
  await pressButton(page, 'Restore');
  await page.getByText('The restore couldn’t finish').waitFor();
  await captureScene(page, 'restore-failed');
  await setDevSwitches(page, { isDiskFull: false });
  // Holding the storage lock keeps the restore from finishing before the capture.
  await page.evaluate(() => {
    void window.devDevice.services.storage.runExclusive(
      () => new Promise((resolve) => setTimeout(resolve, 4000)),
    );
  });
  await pressButton(page, 'Restore again');
  await page.getByText(/^Restoring/).waitFor();
  await captureScene(page, 'restore-running');
  await page.getByText('2 scarves restored').waitFor();
});
