import { MATERIAL_LABELS } from '../scarf/labels';
import type { Scarf, ScarfEntry } from '../scarf/schema';
import { memoizeByReference } from '../utils/memoize';

// Letters that Unicode normalisation does not decompose.
const PLAIN_FORM_BY_LETTER: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER_PATTERN = new RegExp(`[${Object.keys(PLAIN_FORM_BY_LETTER).join('')}]`, 'g');
// Characters outside printable ASCII, with the spaces between them. Only they need Unicode handling.
const NON_ASCII_RUN_PATTERN = /[^ -~][^!-~]*/g;

/** Removes case, accents and typographic variants, so that texts can be compared as people type them. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(NON_ASCII_RUN_PATTERN, normalizeNonAsciiText)
    .replace(/`/g, "'")
    .replace(/ {2,}/g, ' ')
    .toLowerCase()
    .trim();
}

function normalizeNonAsciiText(text: string): string {
  return text
    .replace(/[‘’‛ʼʻ′´]/g, "'")
    .replace(/[“”„]/g, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(SPECIAL_LETTER_PATTERN, (letter) => PLAIN_FORM_BY_LETTER[letter] ?? letter)
    .replace(/\s/g, ' ');
}

/** The normalised text of every searchable field, starting with the design name. */
export const getSearchableText = memoizeByReference((scarf: Scarf): string => {
  const material = scarf.material && MATERIAL_LABELS[scarf.material];
  return normalizeSearchText(
    [scarf.designName, scarf.designer, material, scarf.source, scarf.sizeOther, scarf.notes].join(
      ' ',
    ),
  );
});

const getSearchableTexts = memoizeByReference((entries: readonly ScarfEntry[]): string[] =>
  entries.map((entry) => getSearchableText(entry.scarf)),
);

/** Returns the entries in which every word of `searchText` occurs in some text field. */
export function searchEntries(
  entries: readonly ScarfEntry[],
  searchText: string,
): readonly ScarfEntry[] {
  const [firstWord, ...otherWords] = normalizeSearchText(searchText).split(' ');
  if (!firstWord) return entries;

  const texts = getSearchableTexts(entries);
  let matches = entries.filter((_, index) => texts[index]?.includes(firstWord));
  for (const word of otherWords) {
    matches = matches.filter((entry) => getSearchableText(entry.scarf).includes(word));
  }
  return matches;
}
