import { normalizeSearchText } from '../../collection/search';

/** Returns the runs of letters and the runs of digits in `text`, without case or accents. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/\p{L}+|\d+/gu) ?? [];
}

/** Inverts comma-separated spellings into a map from the joined words of each to its key. */
export function indexSpellings<Key extends string>(
  spellingsByKey: Record<Key, string>,
): ReadonlyMap<string, Key> {
  return new Map(
    (Object.keys(spellingsByKey) as Key[]).flatMap((key) =>
      spellingsByKey[key]
        .split(',')
        .map((spelling) => [splitWords(spelling).join(''), key] as const),
    ),
  );
}
