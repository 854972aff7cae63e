/** `width` and `height` are in points. */
export interface PaperSize {
  name: string;
  width: number;
  height: number;
}

const A4: PaperSize = { name: 'A4', width: 595, height: 842 };
const LETTER: PaperSize = { name: 'US Letter', width: 612, height: 792 };

// The territories for which Unicode CLDR specifies US Letter.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
