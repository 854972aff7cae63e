import { expect, test } from '@playwright/test';
import { getPaperSize } from '@silkfold/core/export/pdf/paperSize';
import { printVolume } from '@silkfold/core/export/pdf/printVolume';
import { getVolume } from '@silkfold/core/export/pdf/volumes';
import { readFile, writeFile } from 'node:fs/promises';

import { SAMPLE_SCARVES } from '../../../dev/data/sampleScarves';
import { readPdfPages } from '../../utils/readPdfPages';
import { createSeedEntries } from '../../utils/seedEntries';

const [SAMPLE_SCARF] = SAMPLE_SCARVES;
const SCRIPT_TEXT = '</p><script>document.title = "run"</script><b>';

function createLongestScarf(pattern) {
  const fillText = (length) => ''.padEnd(length, pattern);
  return {
    ...SAMPLE_SCARF,
    designName: fillText(120),
    designer: fillText(200),
    size: 'other',
    sizeOther: fillText(200),
    source: fillText(200),
    notes: fillText(10_000),
    priceMinor: 999_999_999_999,
  };
}

const EDGE_CASE_SCARVES = [
  { designName: 'No photo' },
  {
    ...SAMPLE_SCARF,
    designName: SCRIPT_TEXT,
    designer: SCRIPT_TEXT,
    source: SCRIPT_TEXT,
    notes: SCRIPT_TEXT,
  },
  ...[700, 1500, 3500, 10_000].map((length) => ({
    ...SAMPLE_SCARF,
    notes: ''.padEnd(length, `${SAMPLE_SCARF.notes} `),
  })),
  { ...SAMPLE_SCARF, notes: 'Worn\n'.repeat(2000) },
  ...[
    'Les Très Riches Heures du Jardin ',
    'W',
    '京都の骨董市で見つけた桜のスカーフ。',
    'ЖАР-ПТИЦА шёлковый ',
    'وشاح من الحرير ',
    '🧣',
  ].map(createLongestScarf),
];

/** Runs the phone's PDF export with Chromium in place of expo-print, and keeps the file for inspection. */
async function printScarves(page, scarves, regionCode = 'GB') {
  const printer = {
    createCoverUri: async (fileName) =>
      `data:image/jpeg;base64,${await readFile(`dev/sample-collection/${fileName}`, 'base64')}`,
    async printHtml(html) {
      await page.setContent(html);
      return new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
    },
  };
  const { bytes } = await printVolume(
    getVolume(createSeedEntries(scarves), 0),
    { printer, paperSize: getPaperSize(regionCode), locale: 'en-GB', time: Date.now() },
    { signal: new AbortController().signal, onProgress: () => undefined },
  );
  await writeFile(test.info().outputPath('catalogue.pdf'), bytes);
  return readPdfPages(bytes);
}

test('check 11: prints 4 scarves as 4 A4 pages with a cover each', async ({ page }) => {
  const pages = await printScarves(page, SAMPLE_SCARVES.slice(0, 4));

  expect(pages).toEqual(Array(4).fill({ width: 595, height: 842, imageCount: 1 }));
});

test('keeps every cover when batches of Letter pages are merged', async ({ page }) => {
  const pages = await printScarves(page, Array(21).fill(SAMPLE_SCARF), 'US');

  expect(pages).toEqual(Array(21).fill({ width: 612, height: 792, imageCount: 1 }));
});

for (const regionCode of ['GB', 'US']) {
  test(`prints each edge case on one page with nothing clipped in region ${regionCode}`, async ({
    page,
  }) => {
    const pages = await printScarves(page, EDGE_CASE_SCARVES, regionCode);

    const overflows = await page
      .locator('.page')
      .evaluateAll((elements) =>
        elements.map(
          ({ scrollHeight, clientHeight, scrollWidth, clientWidth }) =>
            scrollHeight - clientHeight + scrollWidth - clientWidth,
        ),
      );
    expect(pages).toHaveLength(EDGE_CASE_SCARVES.length);
    expect(overflows).toEqual(EDGE_CASE_SCARVES.map(() => 0));
  });
}

test('keeps each cover at least an inch high', async ({ page }) => {
  await printScarves(page, EDGE_CASE_SCARVES, 'US');

  const heights = await page
    .locator('.photo')
    .evaluateAll((elements) => elements.map((element) => element.clientHeight));
  expect(Math.min(...heights)).toBeGreaterThanOrEqual(96);
});
