import * as v from 'valibot';

import { scarfFieldsSchema, type ScarfFields } from './fields';
import { formatPriceInput } from './money';

const { status, size, material, season } = scarfFieldsSchema.entries;

/** The editor's fields as they are typed, in the order in which it shows them. Blank text is ''. */
export const scarfFormValuesSchema = v.object({
  designName: v.string(),
  designer: v.string(),
  status,
  size,
  sizeOther: v.string(),
  material,
  season,
  year: v.string(),
  acquiredOn: v.string(),
  source: v.string(),
  price: v.string(),
  currency: v.string(),
  notes: v.string(),
});

export type ScarfFormValues = v.InferOutput<typeof scarfFormValuesSchema>;
export type FormFieldName = keyof ScarfFormValues;
export type TextFieldName = Exclude<FormFieldName, 'status' | 'size' | 'material' | 'season'>;

export const FORM_FIELD_NAMES = Object.keys(scarfFormValuesSchema.entries) as FormFieldName[];

export function toFormValues(
  fields: ScarfFields,
  { locale, defaultCurrency }: { locale: string; defaultCurrency: string },
): ScarfFormValues {
  const currency = fields.currency ?? defaultCurrency;
  return {
    designName: fields.designName,
    designer: fields.designer ?? '',
    status: fields.status,
    size: fields.size,
    sizeOther: fields.sizeOther ?? '',
    material: fields.material,
    season: fields.season,
    year: fields.year?.toString() ?? '',
    acquiredOn: fields.acquiredOn ?? '',
    source: fields.source ?? '',
    price: fields.priceMinor === null ? '' : formatPriceInput(fields.priceMinor, currency, locale),
    currency,
    notes: fields.notes,
  };
}
