import { ICON_NAMES } from './iconNames';
import { writeIconFont } from './writeIconFont';
import { writeInterFonts } from './writeInterFonts';

const OUTPUT_DIRECTORY = 'assets/fonts';

async function writeFonts(): Promise<void> {
  await writeIconFont(ICON_NAMES, OUTPUT_DIRECTORY);
  await writeInterFonts(OUTPUT_DIRECTORY);
}

void writeFonts();
