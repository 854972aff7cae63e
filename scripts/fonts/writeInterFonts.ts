import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

const SOURCE_PATHS = [
  require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
];

// The phone draws any other character with a system font.
const CODE_POINT_RANGES: [first: number, last: number][] = [
  [0x0020, 0x024f], // Latin, with Extended-A and Extended-B
  [0x0259, 0x0259], // Schwa, an Azerbaijani letter
  [0x02b9, 0x02dd], // Modifier apostrophes and spacing accents
  [0x0300, 0x036f], // Combining marks
  [0x0370, 0x052f], // Greek and Cyrillic
  [0x0e3f, 0x0e3f], // Baht sign
  [0x1e00, 0x1fff], // Latin Extended Additional, which has Vietnamese, and Greek Extended
  [0x2000, 0x206f], // Punctuation
  [0x20a0, 0x20cf], // Currency signs
  [0x2100, 0x214f], // Letterlike symbols, such as № and ™
  [0x2190, 0x2193], // Arrows
  [0x2212, 0x2212], // Minus sign
];

const SUBSET_OPTIONS = {
  // The OpenType features that apply by default, and tnum for fontVariant "tabular-nums".
  keepFeatures: ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
  // The name table's licence description and licence URL.
  preserveNameIds: [13, 14],
};

/** Writes each weight of Inter without the glyphs and features that the phone app does not use. */
export async function writeInterFonts(outputDirectory: string): Promise<void> {
  const codePoints = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
  const characters = String.fromCodePoint(...codePoints);
  for (const sourcePath of SOURCE_PATHS) {
    const subsetBytes = await subsetFont(await readFile(sourcePath), characters, SUBSET_OPTIONS);
    await writeFile(path.join(outputDirectory, path.basename(sourcePath)), subsetBytes);
  }
}
