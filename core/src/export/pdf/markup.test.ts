import { renderCatalogueDocument } from './markup';
import { getPaperSize } from './paperSize';
import { createTestEntry, createTestPhoto } from '../../../../test/utils/testEntries';

const OPTIONS = {
  paperSize: getPaperSize('GB'),
  locale: 'en-GB',
  time: new Date(2027, 0, 8).getTime(),
};
const CONTINUATION_TEXT = 'continues in the CSV export';

function renderScarf(fields, photos = []) {
  const page = {
    entry: createTestEntry(fields, photos),
    coverUri: null,
    pageNumber: 11,
    totalPageCount: 1600,
  };
  return renderCatalogueDocument([page], OPTIONS);
}

function createNotes(length) {
  return ''.padEnd(length, 'Found in Venice on a wet afternoon. ');
}

it.each(['designName', 'designer', 'sizeOther', 'source', 'notes'])('escapes %s', (fieldName) => {
  const html = renderScarf({ size: 'other', [fieldName]: '<script>"&' });

  expect(html).toContain('&#60;script&#62;&#34;&#38;');
  expect(html).not.toContain('<script');
});

it('dates and numbers the page', () => {
  expect(renderScarf({})).toMatch(/8 January 2027.*11 of 1,600/s);
});

it('prints a price of zero as a price', () => {
  expect(renderScarf({ priceMinor: 0, currency: 'EUR' })).toContain('€0.00');
});

it('distinguishes a scarf with no photo from one whose cover is unavailable', () => {
  expect(renderScarf({})).toContain('No photograph');
  expect(renderScarf({}, [createTestPhoto()])).toContain('Photograph not available');
});

it.each([
  [300, 'large'],
  [1500, 'medium'],
  [3000, 'small'],
])('prints %d characters of notes in full at the %s scale', (length, textScale) => {
  const html = renderScarf({ notes: createNotes(length) });

  expect(html).toContain(`class="page ${textScale}"`);
  expect(html).toContain(`<p>${createNotes(length)}</p></div>`);
});

it('says where truncated notes continue', () => {
  expect(renderScarf({ notes: createNotes(10_000) })).toContain(CONTINUATION_TEXT);
});

it('does not truncate inside a surrogate pair', () => {
  expect(renderScarf({ notes: `a${'🧣'.repeat(4999)}` }).isWellFormed()).toBe(true);
});
