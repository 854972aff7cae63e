import { normalizeSearchText } from '..';
import { searchEntries } from './search';
import { createTestEntry } from '../../../test/utils/testEntries';

it.each([
  ['Cœur d’Été', "coeur d'ete"],
  ['STRAẞE Ærø Łódź', 'strasse aero lodz'],
  ['Spring–Summer', 'spring-summer'],
  ['Ёлка', 'елка'],
  ['ΚΉΠΟΣ', 'κηποσ'],
  ['İzmir ılık', 'izmir ilik'],
  ['Ｎｏ．７', 'no.7'],
  [' two\u00a0 \nwords ', 'two words'],
])('normalises "%s" to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it.each([
  ['жар', { designName: 'Жар-птица' }],
  ["coeur d'ete", { designName: 'Cœur d’Été' }],
  ['MAELLE', { designer: 'Maëlle Orsavelle' }],
  ['silk mousseline', { material: 'silk-mousseline' }],
  ['antichita', { source: 'Antichità Lunaspina' }],
  ['venice', { notes: 'Found in Venice.' }],
  ['120', { size: 'other', sizeOther: '120 cm' }],
  ['venice rose', { designName: 'Rose des Vents', notes: 'Found in Venice.' }],
  ['(no. 7', { designName: 'Syncope (No. 7)' }],
])('finds "%s" in %j', (searchText, fields) => {
  const entry = createTestEntry(fields);

  expect(searchEntries([createTestEntry(), entry], searchText)).toEqual([entry]);
});

it('excludes a scarf that lacks one of the words', () => {
  expect(searchEntries([createTestEntry({ designName: 'Rose' })], 'rose venice')).toEqual([]);
});

it('does not match across the boundary of two fields', () => {
  expect(
    searchEntries([createTestEntry({ designName: 'Rose', designer: 'Anna' })], 'roseanna'),
  ).toEqual([]);
});

it('returns every scarf for blank text', () => {
  const entries = [createTestEntry(), createTestEntry()];

  expect(searchEntries(entries, '  ')).toEqual(entries);
});
