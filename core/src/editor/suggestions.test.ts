import { getSuggestions } from './suggestions';
import { createTestEntry } from '../../../test/utils/testEntries';

function suggestSources(sources, typedText) {
  return getSuggestions(
    sources.map((source) => createTestEntry({ source })),
    'source',
    typedText,
  );
}

it.each(['le t', 'APOLL', "d'apolline", 'paris tiroir'])(
  'finds a source from "%s"',
  (typedText) => {
    expect(suggestSources(['Le Tiroir d’Apolline, Paris', 'Gift', null], typedText)).toEqual([
      'Le Tiroir d’Apolline, Paris',
    ]);
  },
);

it('does not match inside a word', () => {
  expect(suggestSources(['Paris'], 'ris')).toEqual([]);
});

it('offers the four most used values before anything is typed', () => {
  expect(suggestSources(['E', 'D', 'C', 'B', 'A', 'E'], '')).toEqual(['E', 'A', 'B', 'C']);
});

it('offers only the most used spelling', () => {
  expect(suggestSources(['marche', 'Marché', 'Marché'], 'marche')).toEqual(['Marché']);
});

it('omits the value that is entered already', () => {
  expect(suggestSources(['Gift', 'Gift from Anna'], 'Gift ')).toEqual(['Gift from Anna']);
});
