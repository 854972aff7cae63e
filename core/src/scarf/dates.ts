import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { memoizeByText } from '../utils/memoize';

/** Dates and times appear inside English sentences, so other languages use the British form. */
export function toEnglishLocale(locale: string): string {
  return locale.startsWith('en') ? locale : 'en-GB';
}

const getLongDateFormat = memoizeByText(
  (locale: string) =>
    new Intl.DateTimeFormat(toEnglishLocale(locale), {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    }),
);

/** Returns the `YYYY-MM-DD` calendar date on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date | number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon on `calendarDate`. Noon stays on that date under any daylight-saving shift. */
export function toLocalDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}

export function getCalendarYear(calendarDate: string): number {
  return Number(calendarDate.slice(0, 4));
}

/** Formats a `YYYY-MM-DD` date, such as "8 October 2019". */
export function formatCalendarDate(calendarDate: string, locale: string): string {
  return getLongDateFormat(locale).format(new Date(`${calendarDate}T12:00:00Z`));
}

/** Formats the local date on which the instant `time` falls. */
export function formatTimestampDate(time: number, locale: string): string {
  return formatCalendarDate(toCalendarDate(time), locale);
}
