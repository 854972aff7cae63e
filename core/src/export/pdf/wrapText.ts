// Advance widths in em, rounded up from the widest fonts that a page may be printed in.
const WIDTH_BY_PATTERN: readonly [RegExp, number][] = [
  [/\p{Mn}/u, 0],
  [/[ \t.,:;'’]/, 0.28],
  [/[fijlt!()-]/, 0.38],
  [/[mwMW@%&—…œæŒÆжмфшщыю]/, 1],
  [/[\da-zß-ÿ]/, 0.59],
  [/[A-ZÀ-Þ]/, 0.76],
  [/[\p{Ll}\p{ASCII}\u0590-\u06ff]/u, 0.68],
  [/[\p{Lu}\u2e80-\ud7af\uff00-\uffef]/u, 1.02],
];
const FALLBACK_WIDTH = 1.4;

function getCharacterWidth(character: string): number {
  return WIDTH_BY_PATTERN.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH;
}

/**
 * Estimates the lines that `text` takes at a line width of `maxWidth` em, erring towards more lines.
 * The print engines run no script, so nothing can be measured there. The lines concatenate to `text`.
 */
export function wrapText(text: string, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function endLine(): void {
    lines.push(line);
    line = '';
    lineWidth = 0;
  }

  for (const token of text.match(/[^ \n]+|[ \n]/g) ?? []) {
    const glyphs = [...token].map((character) => ({
      character,
      width: getCharacterWidth(character),
    }));
    const isWord = token !== ' ' && token !== '\n';
    const tokenWidth = glyphs.reduce((total, { width }) => total + width, 0);
    if (isWord && line !== '' && lineWidth + tokenWidth > maxWidth) endLine();
    for (const { character, width } of glyphs) {
      if (isWord && lineWidth + width > maxWidth) endLine();
      line += character;
      lineWidth += width;
    }
    if (token === '\n') endLine();
  }
  if (line !== '') endLine();
  return lines;
}
