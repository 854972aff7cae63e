import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';

import { indexSpellings, splitWords } from './spellings';
import { toCalendarDate } from '../../scarf/dates';
import { MIN_YEAR } from '../../scarf/fields';

export type DateOrder = 'day-first' | 'month-first' | 'year-first';

const MONTH_BY_NAME = indexSpellings({
  '1': 'jan, january, janv, janvier, januar, gennaio, enero',
  '2': 'feb, february, fevr, fevrier, februar, febbraio, febrero',
  '3': 'mar, march, mars, mrz, marz, marzo',
  '4': 'apr, april, avr, avril, aprile, abril',
  '5': 'may, mai, maggio, mayo',
  '6': 'jun, june, juin, juni, giugno, junio',
  '7': 'jul, july, juil, juillet, juli, luglio, julio',
  '8': 'aug, august, aout, agosto',
  '9': 'sep, sept, september, septembre, settembre, septiembre',
  '10': 'oct, october, octobre, okt, oktober, ottobre, octubre',
  '11': 'nov, november, novembre, noviembre',
  '12': 'dec, december, decembre, dez, dezember, dicembre, diciembre',
});
const FILLER_WORD_PATTERNS = [
  /^(st|nd|rd|th|er|of|de)$/,
  /^(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?$/,
  /^((lun|mar|mercre|jeu|vendre|same)di|dimanche)$/,
  /^((mon|diens|donners|frei|sams|sonn)tag|mittwoch)$/,
  /^[年月日火水木金土曜]+$/,
];
const TIME_OF_DAY_PATTERN = /(T|\s(at\s)?)\d{1,2}:\d{2}.*$/;
const SERIAL_DATE_PATTERN = /^\d{5}(?=([.,]\d+)?$)/;
const SHORT_DATE_PATTERN = /^\d{2}[./-] ?\d{1,2}[./-] ?\d{1,2}\b/;
const DAY_AND_MONTH_PATTERN = /^(\d{1,2})[^\d年]{1,3}(\d{1,2})\D{1,3}\d{2}/;

export interface DateOptions {
  /** Applies only to a date that has several readings. */
  dateOrder: DateOrder | null;
  maxYear: number;
}

/** Returns `text` as `YYYY-MM-DD`, or null unless it gives an existing day, month and year. */
export function parseDateCell(text: string, { dateOrder, maxYear }: DateOptions): string | null {
  const words = splitWords(expandCompactDate(text).replace(TIME_OF_DAY_PATTERN, '')).filter(
    (word) => !FILLER_WORD_PATTERNS.some((pattern) => pattern.test(word)),
  );
  const isYearFirst =
    text.includes('年') || (dateOrder === 'year-first' && SHORT_DATE_PATTERN.test(text));
  const orderedWords = isYearFirst ? words : orderDateWords(words, dateOrder);
  const [yearText = '', monthText = '', dayText] = orderedWords;
  if (words.length !== 3 || !/^(\d{2}|\d{4})$/.test(yearText)) return null;

  const year = expandYear(yearText, maxYear);
  const monthIndex = Number(MONTH_BY_NAME.get(monthText) ?? monthText) - 1;
  const day = Number(dayText);
  const isValid = year >= MIN_YEAR && year <= maxYear && isExists(year, monthIndex, day);
  return isValid ? new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10) : null;
}

/** Reads two digits as the latest such year that does not exceed `maxYear`. */
export function expandYear(yearText: string, maxYear: number): number {
  const year = Number(yearText);
  return yearText.length > 2 ? year : maxYear - ((maxYear - year) % 100);
}

/** Includes `year-first` only when `locale` writes dates that way, as in Japan. */
export function listDateOrders(locale: string): DateOrder[] {
  const sample = new Intl.DateTimeFormat(locale).format(new Date(2001, 11, 15));
  return sample.startsWith('2001')
    ? ['year-first', 'day-first', 'month-first']
    : ['day-first', 'month-first'];
}

/** Returns the order that `values` determine, or else an ambiguous value for the user to resolve. */
export function detectDateOrder(
  values: readonly string[],
  { maxYear, locale }: { maxYear: number; locale: string },
): {
  dateOrder: DateOrder | null;
  ambiguousDate: string | null;
} {
  // Where "21/05/22" can start with its year, a first number over 12 does not determine the order.
  if (listDateOrders(locale).includes('year-first')) {
    const shortDate = values.find((value) => hasYearFirstReading(value, maxYear));
    if (shortDate) {
      return parseDateCell(shortDate, { dateOrder: 'day-first', maxYear }) === null
        ? { dateOrder: 'year-first', ambiguousDate: null }
        : { dateOrder: null, ambiguousDate: shortDate };
    }
  }

  const detectedOrders = new Set<DateOrder>();
  let ambiguousDate: string | null = null;
  for (const value of values) {
    const [, first, second] = DAY_AND_MONTH_PATTERN.exec(value)?.map(Number) ?? [];
    if (!first || !second || first === second || Math.min(first, second) > 12) continue;
    if (first > 12) detectedOrders.add('day-first');
    else if (second > 12) detectedOrders.add('month-first');
    else ambiguousDate ??= parseDateCell(value, { dateOrder: 'day-first', maxYear }) && value;
  }
  const [dateOrder] = detectedOrders;
  return dateOrder && detectedOrders.size === 1
    ? { dateOrder, ambiguousDate: null }
    : { dateOrder: null, ambiguousDate };
}

function hasYearFirstReading(text: string, maxYear: number): boolean {
  if (!SHORT_DATE_PATTERN.test(text)) return false;
  const date = parseDateCell(text, { dateOrder: 'year-first', maxYear });
  return date !== null && date !== parseDateCell(text, { dateOrder: 'day-first', maxYear });
}

/** Expands `YYYYMMDD`, and the count of days since 30 December 1899 that an unformatted date cell holds. */
function expandCompactDate(text: string): string {
  const dayCount = SERIAL_DATE_PATTERN.exec(text)?.[0];
  return dayCount
    ? toCalendarDate(addDays(new Date(1899, 11, 30, 12), Number(dayCount)))
    : text.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
}

/** Returns the words as year, month and day; none when their order is unknown. */
function orderDateWords(words: readonly string[], dateOrder: DateOrder | null): readonly string[] {
  const [first = '', second = '', third = ''] = words;
  if (/^\d{4}$/.test(first)) return words;
  if (MONTH_BY_NAME.has(first) || Number(second) > 12) return [third, first, second];
  if (MONTH_BY_NAME.has(second) || Number(first) > 12 || Number(first) === Number(second)) {
    return [third, second, first];
  }
  if (dateOrder === 'day-first') return [third, second, first];
  return dateOrder === 'month-first' ? [third, first, second] : [];
}
