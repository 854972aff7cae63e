import { act, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { renderGuestApp, renderSignedInApp, signIn } from '../utils/accountActions';
import { openExport, runExport } from '../utils/exportActions';
import { readPdfPages } from '../utils/readPdfPages';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../utils/renderApp';
import { createTestEntries, createTestEntry, createTestPhoto } from '../utils/testEntries';

function createIllustratedEntry(photo = createTestPhoto()) {
  return createTestEntry({}, [photo]);
}

/** Starts a PDF export of two scarves that waits at the second cover until `resumeExport` is called. */
async function startPausedExport() {
  const services = await openExport({
    entries: [createIllustratedEntry(), createIllustratedEntry()],
  });
  let resolveCover;
  services.pdfPrinter.createCoverUri
    .mockResolvedValueOnce('data:,')
    .mockReturnValueOnce(new Promise((resolve) => (resolveCover = resolve)));
  await pressButton('Export PDF');

  async function resumeExport() {
    resolveCover('data:,');
    await advanceTime(1000);
  }

  return { ...services, resumeExport };
}

it('offers to add a scarf when the collection is empty', async () => {
  await openExport();

  expect(screen.getByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
});

it('exports the whole collection while a search is active', async () => {
  const { exportFiles } = await renderApp({ entries: createTestEntries(3), isPremium: true });
  await enterText('Search your scarves', '2');
  await openTab('Statistics');
  await pressButton('Export');

  await runExport('Export PDF');

  expect(await readPdfPages(exportFiles.sharedFiles[0].bytes)).toHaveLength(3);
});

it('shows which page is being prepared', async () => {
  await startPausedExport();

  const progressBar = await screen.findByRole('progressbar', { name: 'Preparing page 2 of 2' });
  expect(progressBar).toHaveAccessibilityValue({ now: 50 });
});

it('shares nothing and leaves no file after Cancel', async () => {
  const { exportFiles, resumeExport } = await startPausedExport();

  await pressButton('Cancel');
  await resumeExport();

  expect(exportFiles).toMatchObject({ sharedFiles: [], files: new Map() });
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
});

it('stops the export and locks the screen when Premium ends', async () => {
  const { billing, appEvents, exportFiles, resumeExport } = await startPausedExport();

  billing.controls.setState(({ purchase }) => ({ purchase: { ...purchase, isPremium: false } }));
  await act(async () => appEvents.emitResume());
  await screen.findByRole('heading', { name: 'Export is part of Premium' });
  await resumeExport();

  expect(exportFiles.sharedFiles).toEqual([]);
});

it('reports a full disk and deletes the partial file', async () => {
  const { exportFiles } = await openExport({ entries: createTestEntries(1) });
  exportFiles.isDiskFull = true;

  await runExport('Export PDF');

  expect(screen.getByText('The export didn’t finish')).toBeOnTheScreen();
  expect(exportFiles.files.size).toBe(0);
});

it('shares the file when Retry succeeds', async () => {
  const { exportFiles, pdfPrinter } = await openExport({ entries: createTestEntries(1) });
  pdfPrinter.printHtml.mockRejectedValueOnce(new Error('The page could not be rendered'));
  await runExport('Export PDF');

  await runExport('Retry');

  expect(exportFiles.sharedFiles).toHaveLength(1);
});

it.each([
  ['PDF catalogue', '1 cover photograph not downloaded yet'],
  ['Full backup', '2 photographs not downloaded yet'],
])('warns before a %s: "%s"', async (formatName, expectedText) => {
  const photos = [createTestPhoto({ fileName: null }), createTestPhoto({ fileName: null })];
  await openExport({ entries: [createTestEntry({}, photos), createIllustratedEntry()] });

  await pressControl('radio', formatName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('fetches a missing cover through Download now', async () => {
  const { server } = await renderSignedInApp({ entries: [createIllustratedEntry()] });
  await advanceTime(60_000);
  await screen.unmountAsync();
  const { services } = await renderGuestApp({ server, isPremium: true });
  services.photoFiles.isDiskFull = true;
  await signIn(server);
  await openTab('Settings');
  await pressButton('Export');
  services.photoFiles.isDiskFull = false;

  await pressButton('Download now');

  expect(screen.queryByText(/not downloaded yet/)).toBeNull();
});

it('says how many covers could not be opened', async () => {
  const { pdfPrinter } = await openExport({ entries: [createIllustratedEntry()] });
  pdfPrinter.createCoverUri.mockRejectedValue(new Error('Could not decode the image'));

  await runExport('Export PDF');

  expect(screen.getByText('1 cover photograph couldn’t be opened')).toBeOnTheScreen();
});

it('shares the chosen volume of a large catalogue', async () => {
  const { exportFiles } = await openExport({ entries: createTestEntries(253) });

  await pressButton('Next volume');
  await runExport('Export PDF');

  const [{ fileName, bytes }] = exportFiles.sharedFiles;
  expect(fileName).toMatch(/-volume-2-of-2\.pdf$/);
  expect(await readPdfPages(bytes)).toHaveLength(3);
});

it('shares a full backup that contains the photos', async () => {
  const photo = createTestPhoto();
  const { exportFiles } = await openExport({ entries: [createIllustratedEntry(photo)] });

  await pressControl('radio', 'Full backup');
  await runExport('Export backup');

  const archivedFiles = Object.values(unzipSync(exportFiles.sharedFiles[0].bytes));
  expect(archivedFiles.map((bytes) => Buffer.from(bytes).toString())).toContain(photo.fileName);
});
