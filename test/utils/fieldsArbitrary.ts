import { CURRENCIES, getCurrencyExponent } from '@silkfold/core/scarf/currencies';
import {
  SCARF_MATERIALS,
  SCARF_SEASONS,
  SCARF_SIZES,
  SCARF_STATUSES,
} from '@silkfold/core/scarf/fields';
import { toScarfFields } from '@silkfold/core/scarf/formValidation';
import fc from 'fast-check';

const SPECIAL_TEXTS = [
  ...',;\t|"\'=+-@ \n',
  '\r\n',
  'n/a',
  'Total',
  'Notes',
  '90',
  'Other',
  '桜',
  '🧣',
];

const textArbitrary = fc.string({
  unit: fc.oneof(fc.constantFrom(...SPECIAL_TEXTS), fc.string({ unit: 'grapheme', maxLength: 2 })),
  maxLength: 6,
});
const dateArbitrary = fc
  .date({ min: new Date('1930-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

/** Any ScarfFields that the editor can save. */
export const fieldsArbitrary = fc
  .record({
    designName: textArbitrary,
    designer: textArbitrary,
    status: fc.constantFrom(...SCARF_STATUSES),
    size: fc.constantFrom(null, ...SCARF_SIZES),
    sizeOther: textArbitrary,
    material: fc.constantFrom(null, ...SCARF_MATERIALS),
    season: fc.constantFrom(...SCARF_SEASONS),
    year: fc.option(fc.integer({ min: 1930, max: 2026 }).map(String), { nil: '' }),
    acquiredOn: fc.option(dateArbitrary, { nil: '' }),
    source: textArbitrary,
    hundredths: fc.option(fc.nat()),
    currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
    notes: textArbitrary,
  })
  .map(({ hundredths, ...values }) => {
    const decimalCount = Math.min(2, getCurrencyExponent(values.currency));
    const price = hundredths === null ? '' : (hundredths / 100).toFixed(decimalCount);
    return toScarfFields({ ...values, price }, 'en-GB');
  })
  .filter((fields) => fields.designName !== '');
