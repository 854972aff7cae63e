import { isValid } from 'date-fns/isValid';

import { getCurrencyExponent } from './currencies';
import { toLocalDate } from './dates';
import {
  getMaxYear,
  MAX_DESIGN_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MIN_YEAR,
  type ScarfFields,
} from './fields';
import { FORM_FIELD_NAMES, type FormFieldName, type ScarfFormValues } from './formValues';
import { formatPriceInput, getMaxPriceDecimals, parsePrice } from './money';
import { formatNumber } from '../content/counts';
import type { CoreServices } from '../services';
import { normalizeDigits } from '../utils/normalizeDigits';

const EXAMPLE_PRICE = 1250;

type FormErrors = Partial<Record<FormFieldName, { type: 'validate'; message: string }>>;

/** The result that react-hook-form expects of a resolver. */
type ResolverResult =
  | { values: ScarfFields; errors: Record<string, never> }
  | { values: Record<string, never>; errors: FormErrors };

/** Converts `values` without validating them. A year or price that cannot be parsed becomes null. */
export function toScarfFields(values: ScarfFormValues, locale: string): ScarfFields {
  const priceMinor = parsePrice(values.price, values.currency, locale);
  const yearText = normalizeDigits(values.year).trim();
  return {
    designName: toSingleLine(values.designName),
    designer: toSingleLine(values.designer) || null,
    status: values.status,
    size: values.size,
    sizeOther: (values.size === 'other' && toSingleLine(values.sizeOther)) || null,
    material: values.material,
    season: values.season,
    year: /^\d{4}$/.test(yearText) ? Number(yearText) : null,
    acquiredOn: values.acquiredOn || null,
    source: toSingleLine(values.source) || null,
    priceMinor,
    currency: priceMinor === null ? null : values.currency,
    notes: values.notes.replace(/\r\n?/g, '\n').trim(),
  };
}

/** Returns the first and last acquisition date that can be entered. A future date records an order. */
export function getAcquisitionDateRange(time: number): { minDate: string; maxDate: string } {
  return { minDate: `${MIN_YEAR}-01-01`, maxDate: `${getMaxYear(time)}-12-31` };
}

/** Returns a react-hook-form resolver that turns valid form values into ScarfFields. */
export function createScarfResolver({
  region: { locale },
  getTime,
}: Pick<CoreServices, 'region' | 'getTime'>): (values: ScarfFormValues) => ResolverResult {
  return (values) => {
    const fields = toScarfFields(values, locale);
    const hasInvalidPrice = values.price.trim() !== '' && fields.priceMinor === null;
    const messages: Partial<Record<FormFieldName, string | null>> = {
      designName: getDesignNameError(fields.designName),
      designer: getLengthError(fields.designer, MAX_SHORT_TEXT_LENGTH),
      sizeOther: getLengthError(fields.sizeOther, MAX_SHORT_TEXT_LENGTH),
      year: values.year.trim() && getYearError(fields.year, getTime()),
      acquiredOn: fields.acquiredOn && getDateError(fields.acquiredOn, getTime()),
      source: getLengthError(fields.source, MAX_SHORT_TEXT_LENGTH),
      price: hasInvalidPrice ? describeInvalidPrice(values, locale) : null,
      notes: getLengthError(fields.notes, MAX_NOTES_LENGTH),
    };

    const errors: FormErrors = {};
    for (const name of FORM_FIELD_NAMES) {
      const message = messages[name];
      if (message) errors[name] = { type: 'validate', message };
    }
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: fields, errors: {} };
  };
}

export function getDesignNameError(designName: string): string | null {
  return designName ? getLengthError(designName, MAX_DESIGN_NAME_LENGTH) : 'Give this scarf a name';
}

export function toSingleLine(text: string): string {
  return text.replace(/[\r\n\t]+/g, ' ').trim();
}

function getLengthError(text: string | null, maxLength: number): string | null {
  if (text === null || text.length <= maxLength) return null;
  return `Keep this to ${formatNumber(maxLength)} characters. It has ${formatNumber(text.length)}`;
}

function getYearError(year: number | null, time: number): string | null {
  const maxYear = getMaxYear(time);
  const isInRange = year !== null && year >= MIN_YEAR && year <= maxYear;
  return isInRange ? null : `Enter a year from ${MIN_YEAR} to ${maxYear}`;
}

function getDateError(date: string, time: number): string | null {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(date) || !isValid(toLocalDate(date))) {
    return 'Check the day, month and year';
  }
  const { minDate, maxDate } = getAcquisitionDateRange(time);
  const isInRange = date >= minDate && date <= maxDate;
  return isInRange ? null : `Choose a date from ${MIN_YEAR} to ${getMaxYear(time)}`;
}

function describeInvalidPrice({ price, currency }: ScarfFormValues, locale: string): string {
  const text = normalizeDigits(price).trim();
  const exampleMinor = EXAMPLE_PRICE * 10 ** getCurrencyExponent(currency);
  const example = formatPriceInput(exampleMinor, currency, locale);
  const maxDecimalCount = getMaxPriceDecimals(currency);
  const decimalCount = /[.,](\d+)$/.exec(text)?.[1]?.length ?? 0;

  if (/^\D*[-−–]\D*\d/.test(text)) return 'The price must be 0 or more';
  if (decimalCount > maxDecimalCount) {
    return maxDecimalCount === 0
      ? `${currency} has no decimals. Enter a whole amount, such as ${example}`
      : `Use at most ${maxDecimalCount} decimals, such as ${example}`;
  }
  if (/^\d+([.,]\d*)?$/.test(text)) return 'That price is too large';
  return `Enter just the amount, such as ${example}`;
}
