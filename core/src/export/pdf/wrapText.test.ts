import fc from 'fast-check';

import { wrapText } from './wrapText';

it.each([
  ['between words', 'silk twill square', ['silk twill ', 'square']],
  ['at line feeds', 'a\n\nb', ['a\n', '\n', 'b']],
  ['inside a word that is wider than a line', 'WWWWWWW', ['WWWWW', 'WW']],
  ['between CJK characters', '京都の骨董市', ['京都の骨', '董市']],
])('breaks %s', (_, text, expectedLines) => {
  expect(wrapText(text, 5)).toEqual(expectedLines);
});

it('returns lines that concatenate to the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
      expect(wrapText(text, 10).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
