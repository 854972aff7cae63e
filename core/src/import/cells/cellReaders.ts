import {
  findNearestStatus,
  parseMaterialCell,
  parseSeasonCell,
  parseSizeCell,
  parseStatusCell,
} from './choiceCells';
import { expandYear, parseDateCell, type DateOptions } from './dateCell';
import { parseCurrencyCell, parsePriceCell, type PriceOptions } from './priceCell';
import {
  MAX_DESIGN_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MIN_YEAR,
  type ScarfFieldName,
  type ScarfFields,
} from '../../scarf/fields';
import { normalizeDigits } from '../../utils/normalizeDigits';

const UNITLESS_SIZE_PATTERN = /^\d[\d.,x×* ]*$/i;

type CellOptions = DateOptions & PriceOptions & { isSizeInInches: boolean };

/** `hasRemainder` marks a cell with content that the returned fields omit. */
type CellReading = Partial<ScarfFields> & { hasRemainder?: boolean };

/** Returns null when `text` is invalid for the field. `fields` holds the results of the earlier readers. */
type CellReader = (text: string, options: CellOptions, fields: ScarfFields) => CellReading | null;

/** In the order in which they run. */
export const CELL_READERS: Record<ScarfFieldName, CellReader> = {
  designName: (text) => (text.length <= MAX_DESIGN_NAME_LENGTH ? { designName: text } : null),
  designer: (text) => (isShortText(text) ? { designer: text } : null),
  source: (text) => (isShortText(text) ? { source: text } : null),
  notes: (text) => ({ notes: text }),
  size(text, { isSizeInInches }) {
    const sizeText = isSizeInInches && UNITLESS_SIZE_PATTERN.test(text) ? `${text} in` : text;
    const size = parseSizeCell(sizeText);
    return size ? { size } : readOtherSize(sizeText);
  },
  sizeOther: (text, _, { size, sizeOther }) =>
    (size ?? 'other') === 'other' && sizeOther === null ? readOtherSize(text) : null,
  material(text) {
    const material = parseMaterialCell(text);
    const hasRemainder = /\d|blend/i.test(normalizeDigits(text).replace('100', ''));
    return material && { material, hasRemainder };
  },
  year(text, { maxYear }) {
    // A number format can write 2005 as "2,005" or "2005.0".
    const [, thousands, rest] =
      /^(\d)[.,'’\s]?(\d{3})(?:[.,]0+|年)?$/.exec(normalizeDigits(text)) ?? [];
    const year = Number(`${thousands}${rest}`);
    return year >= MIN_YEAR && year <= maxYear ? { year } : null;
  },
  season: (text, options, fields) => readSeason(normalizeDigits(text), options, fields),
  status(text) {
    const exactStatus = parseStatusCell(text);
    const status = exactStatus ?? findNearestStatus(text);
    return status && { status, hasRemainder: exactStatus === null };
  },
  acquiredOn(text, options) {
    const acquiredOn = parseDateCell(text, options);
    return acquiredOn === null ? null : { acquiredOn };
  },
  priceMinor: parsePriceCell,
  currency(text, options, fields) {
    // The price has taken this currency already, unless it has a sign of its own.
    const currency = parseCurrencyCell(text, options.currency);
    return currency !== null && currency === (fields.currency ?? currency) ? {} : null;
  },
};

function isShortText(text: string): boolean {
  return text.length <= MAX_SHORT_TEXT_LENGTH;
}

function readOtherSize(text: string): CellReading | null {
  return isShortText(text) ? { size: 'other', sizeOther: text } : null;
}

/** A season such as "SS19" also gives the year, unless the row has another. */
function readSeason(
  text: string,
  { maxYear }: CellOptions,
  fields: ScarfFields,
): CellReading | null {
  const season = parseSeasonCell(text);
  if (season === null) return null;
  const yearText = /^\D*(\d{2}|\d{4})\D*$/.exec(text)?.[1];
  const year = yearText ? expandYear(yearText, maxYear) : 0;
  const isUsableYear = year >= MIN_YEAR && year <= maxYear && year === (fields.year ?? year);
  return isUsableYear ? { season, year } : { season, hasRemainder: /\d/.test(text) };
}
