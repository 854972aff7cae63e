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

const widthByCharacter = new Map<string, number>();

function getCharacterWidth(character: string): number {
  let width = widthByCharacter.get(character);
  if (width === undefined) {
    width = WIDTH_BY_PATTERN.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH;
    widthByCharacter.set(character, width);
  }
  return width;
}

function getTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width;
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

  function appendToken(token: string): void {
    const width = getTextWidth(token);
    if (width > maxWidth && [...token].length > 1) return [...token].forEach(appendToken);
    // Trailing white space may exceed `maxWidth`.
    if (lineWidth + width > maxWidth && token !== ' ' && token !== '\n') endLine();
    line += token;
    lineWidth += width;
    if (token === '\n') endLine();
  }

  text.match(/[^ \n]+|[ \n]/g)?.forEach(appendToken);
  if (line !== '') endLine();
  return lines;
}
