import { normalizeSearchText } from '../collection/search';
import type { ScarfEntry } from '../scarf/schema';
import { compareText } from '../utils/compareText';
import { memoizeByReference } from '../utils/memoize';

const MAX_SUGGESTION_COUNT = 4;

export type SuggestionField = 'designer' | 'source';

interface Candidate {
  text: string;
  normalizedText: string;
  count: number;
}

const CANDIDATE_GETTERS = {
  designer: memoizeByReference((entries: readonly ScarfEntry[]) =>
    listCandidates(entries, 'designer'),
  ),
  source: memoizeByReference((entries: readonly ScarfEntry[]) => listCandidates(entries, 'source')),
};

/** Returns the most used values of `field` in which each typed word starts a word. */
export function getSuggestions(
  entries: readonly ScarfEntry[],
  field: SuggestionField,
  typedText: string,
): string[] {
  const wordPrefixes = separateWords(typedText).match(/ [^ ]+/g) ?? [];
  const suggestions: string[] = [];
  for (const { text, normalizedText } of CANDIDATE_GETTERS[field](entries)) {
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
    if (wordPrefixes.every((prefix) => normalizedText.includes(prefix))) suggestions.push(text);
  }
  return suggestions.filter((text) => text !== typedText.trim());
}

/** Normalises `text` and puts a space before each of its words. */
function separateWords(text: string): string {
  return ` ${normalizeSearchText(text).replace(/['"(/-]/g, ' ')}`;
}

/** Values that differ only in case or accents are one candidate, in their most used spelling. */
function listCandidates(entries: readonly ScarfEntry[], field: SuggestionField): Candidate[] {
  const countByText = new Map<string, number>();
  for (const { scarf } of entries) {
    const text = scarf[field];
    if (text) countByText.set(text, (countByText.get(text) ?? 0) + 1);
  }

  const candidates = new Map<string, Candidate>();
  for (const [text, count] of [...countByText].sort((left, right) => right[1] - left[1])) {
    const normalizedText = separateWords(text);
    const candidate = candidates.get(normalizedText);
    if (candidate) candidate.count += count;
    else candidates.set(normalizedText, { text, normalizedText, count });
  }
  return [...candidates.values()].sort(
    (left, right) =>
      right.count - left.count || compareText(left.normalizedText, right.normalizedText),
  );
}
