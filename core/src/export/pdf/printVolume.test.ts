import { getPaperSize } from './paperSize';
import { printVolume } from './printVolume';
import { getVolume } from './volumes';
import {
  createBlankPdf,
  createFakePdfPrinter,
} from '../../../../test/fakes/createFakeExportServices';
import { readPdfPages } from '../../../../test/utils/readPdfPages';
import {
  createTestEntries,
  createTestEntry,
  createTestPhoto,
} from '../../../../test/utils/testEntries';

let printer;

beforeEach(() => {
  printer = createFakePdfPrinter();
});

function printEntries(
  entries,
  { regionCode = 'GB', signal = new AbortController().signal, onProgress = jest.fn() } = {},
) {
  const options = { printer, paperSize: getPaperSize(regionCode), locale: 'en-GB', time: 0 };
  return printVolume(getVolume(entries, 0), options, { signal, onProgress });
}

it('prints at most 20 pages at a time', async () => {
  await printEntries(createTestEntries(45));

  const pageCounts = printer.printHtml.mock.calls.map(([html]) => html.match(/<article/g).length);
  expect(pageCounts).toEqual([20, 20, 5]);
});

it('merges the batches in order', async () => {
  const pageWidths = Array.from({ length: 22 }, (_, index) => 100 + index);
  printer.printHtml
    .mockReturnValueOnce(createBlankPdf(pageWidths.slice(0, 20)))
    .mockReturnValueOnce(createBlankPdf(pageWidths.slice(20)));

  const { bytes } = await printEntries(createTestEntries(22));

  expect((await readPdfPages(bytes)).map((page) => page.width)).toEqual(pageWidths);
});

it.each([
  ['FR', 595, 842],
  [null, 595, 842],
  ['US', 612, 792],
  ['CA', 612, 792],
])('prints region %s at %d × %d points', async (regionCode, width, height) => {
  const { bytes } = await printEntries(createTestEntries(1), { regionCode });

  expect(await readPdfPages(bytes)).toMatchObject([{ width, height }]);
});

it('drops a page that the print engine appends', async () => {
  printer.printHtml.mockReturnValue(createBlankPdf([100, 200, 300]));

  const { bytes } = await printEntries(createTestEntries(2));

  expect(await readPdfPages(bytes)).toMatchObject([{ width: 100 }, { width: 200 }]);
});

it('rejects when the print engine omits a page', async () => {
  printer.printHtml.mockReturnValue(createBlankPdf([100]));

  await expect(printEntries(createTestEntries(2))).rejects.toThrow('expected 2');
});

it('downsizes only the first photo, to 900 pixels', async () => {
  const cover = createTestPhoto({ width: 1536, height: 2048 });

  await printEntries([createTestEntry({}, [cover, createTestPhoto()])]);

  expect(printer.createCoverUri.mock.calls).toEqual([
    [cover.fileName, { width: 675, height: 900 }],
  ]);
});

it('uses the thumbnail of a cover that is not downloaded', async () => {
  const cover = createTestPhoto({ fileName: null });

  await printEntries([createTestEntry({}, [cover])]);

  expect(printer.printHtml.mock.lastCall[0]).toContain(cover.thumbnailFileName);
});

it('counts a cover that cannot be decoded as missing', async () => {
  printer.createCoverUri.mockRejectedValue(new Error('Could not decode the image'));

  const result = await printEntries([createTestEntry({}, [createTestPhoto()]), createTestEntry()]);

  expect(result.missingCoverCount).toBe(1);
});

it('stops before printing when the signal aborts', async () => {
  const controller = new AbortController();

  const result = printEntries(createTestEntries(45), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow('signal.aborted');
  expect(printer.printHtml).not.toHaveBeenCalled();
});
