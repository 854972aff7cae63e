import * as v from 'valibot';

export const SCARF_SIZES = ['45', '65', '70', '90', '140', 'other'] as const;
export const SCARF_MATERIALS = [
  'silk-twill',
  'silk-mousseline',
  'cashmere-silk',
  'wool',
  'cotton',
  'other',
] as const;
export const SCARF_SEASONS = ['spring-summer', 'autumn-winter', 'none'] as const;
export const SCARF_STATUSES = ['keep', 'unsure', 'rehome', 'want'] as const;

export type ScarfSize = (typeof SCARF_SIZES)[number];
export type ScarfMaterial = (typeof SCARF_MATERIALS)[number];
export type ScarfSeason = (typeof SCARF_SEASONS)[number];
export type ScarfStatus = (typeof SCARF_STATUSES)[number];

// Lengths are UTF-16 code units, which is how firestore.rules counts them.
export const MAX_DESIGN_NAME_LENGTH = 120;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_PRICE_MINOR = 999_999_999_999;
export const MIN_YEAR = 1930;

export function getMaxYear(time: number): number {
  return new Date(time).getFullYear() + 1;
}

const shortTextSchema = v.nullable(v.pipe(v.string(), v.maxLength(MAX_SHORT_TEXT_LENGTH)));

/** The fields that a collector edits. getMaxYear applies only at entry, since it depends on the clock. */
export const scarfFieldsSchema = v.object({
  designName: v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_DESIGN_NAME_LENGTH)),
  designer: shortTextSchema,
  size: v.nullable(v.picklist(SCARF_SIZES)),
  sizeOther: shortTextSchema,
  material: v.nullable(v.picklist(SCARF_MATERIALS)),
  season: v.picklist(SCARF_SEASONS),
  year: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(MIN_YEAR), v.maxValue(9999))),
  status: v.picklist(SCARF_STATUSES),
  notes: v.pipe(v.string(), v.maxLength(MAX_NOTES_LENGTH)),
  acquiredOn: v.nullable(v.pipe(v.string(), v.isoDate())),
  source: shortTextSchema,
  priceMinor: v.nullable(
    v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_PRICE_MINOR)),
  ),
  currency: v.nullable(v.pipe(v.string(), v.regex(/^[A-Z]{3}$/))),
});

export type ScarfFields = v.InferOutput<typeof scarfFieldsSchema>;
export type ScarfFieldName = keyof ScarfFields;

export const SCARF_FIELD_NAMES = Object.keys(scarfFieldsSchema.entries) as ScarfFieldName[];

export const DEFAULT_SCARF_FIELDS: ScarfFields = {
  designName: '',
  designer: null,
  size: null,
  sizeOther: null,
  material: null,
  season: 'none',
  year: null,
  status: 'keep',
  notes: '',
  acquiredOn: null,
  source: null,
  priceMinor: null,
  currency: null,
};

/** Returns only the editable fields of `source`, without ids, versions or sync state. */
export function pickScarfFields(source: ScarfFields): ScarfFields {
  return Object.fromEntries(SCARF_FIELD_NAMES.map((name) => [name, source[name]])) as ScarfFields;
}
