import { create as parseFont, type Font } from 'fontkit';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

const SOURCE_PATH = 'scripts/fonts/Ionicons.ttf';

function findCodePoint(font: Font, iconName: string): number {
  const codePoint = font.characterSet.find(
    (candidate) => font.glyphForCodePoint(candidate).name === iconName,
  );
  if (codePoint === undefined) throw new Error(`No glyph named "${iconName}" in ${SOURCE_PATH}`);
  return codePoint;
}

/** Writes a font of the icons in `iconNames`, and the map from their names to code points. */
export async function writeIconFont(iconNames: string[], outputDirectory: string): Promise<void> {
  const sourceBytes = await readFile(SOURCE_PATH);
  const font = parseFont(sourceBytes) as Font;
  const glyphMap = Object.fromEntries(iconNames.map((name) => [name, findCodePoint(font, name)]));
  const subsetBytes = await subsetFont(
    sourceBytes,
    String.fromCodePoint(...Object.values(glyphMap)),
  );
  await writeFile(path.join(outputDirectory, 'Ionicons.ttf'), subsetBytes);
  await writeFile(
    path.join(outputDirectory, 'Ionicons.json'),
    `${JSON.stringify(glyphMap, null, 2)}\n`,
  );
}
