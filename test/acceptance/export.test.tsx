import { screen } from '@testing-library/react-native';

import { openExport, runExport } from '../utils/exportActions';
import { readPdfPages } from '../utils/readPdfPages';
import { pressButton, pressControl } from '../utils/renderApp';
import {
  createTestEntries,
  createTestEntry,
  createTestPhoto,
  getDesignNames,
} from '../utils/testEntries';

const BUY_BUTTON_NAME = 'Buy Premium · €14.99';

it('check 10: opens Premium when a free user taps Export', async () => {
  await openExport({ entries: createTestEntries(1), isPremium: false });

  expect(await screen.findByRole('button', { name: BUY_BUTTON_NAME })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'CSV spreadsheet' })).not.toBeOnTheScreen();
});

it('check 10: shares a CSV with a header row and one row per scarf after the purchase', async () => {
  const entries = createTestEntries(12);
  const { exportFiles } = await openExport({ entries, isPremium: false });
  await pressButton(BUY_BUTTON_NAME);

  await pressControl('radio', 'CSV spreadsheet');
  await runExport('Export CSV');

  const [{ fileName, bytes }] = exportFiles.sharedFiles;
  const lines = Buffer.from(bytes).toString().trim().split('\r\n');
  expect(fileName).toMatch(/^Silkfold-collection-\d{4}-\d\d-\d\d\.csv$/);
  expect(lines.map((line) => line.split(',')[0])).toEqual([
    'Design name',
    ...getDesignNames(entries),
  ]);
});

// test/e2e/phone/pdfMarkup.spec.ts prints the same markup with a real engine.
it('check 11: shares a 4-page PDF with the cover photos of 4 scarves', async () => {
  const covers = Array.from({ length: 4 }, () => createTestPhoto());
  const entries = covers.map((cover, index) =>
    createTestEntry({ createdAt: 10 - index }, [cover, createTestPhoto()]),
  );
  const { exportFiles, pdfPrinter } = await openExport({ entries });

  await runExport('Export PDF');

  const [html] = pdfPrinter.printHtml.mock.lastCall;
  expect(html.match(/[\w-]+\.jpg/g)).toEqual(covers.map((cover) => cover.fileName));
  expect(await readPdfPages(exportFiles.sharedFiles[0].bytes)).toHaveLength(4);
});
