import { SCARF_MATERIALS, SCARF_SEASONS, SCARF_SIZES, SCARF_STATUSES } from './fields';
import type { FormFieldName } from './formValues';
import { MATERIAL_LABELS, SEASON_LABELS, SIZE_LABELS, STATUS_LABELS } from './labels';

export const FORM_LABELS: Record<FormFieldName, string> = {
  designName: 'Design name',
  designer: 'Designer',
  status: 'Status',
  size: 'Size in cm',
  sizeOther: 'Other size',
  material: 'Material',
  season: 'Season',
  year: 'Year',
  acquiredOn: 'Date',
  source: 'Source',
  price: 'Price',
  currency: 'Currency',
  notes: 'Notes',
};

export const FORM_PLACEHOLDERS: Partial<Record<FormFieldName, string>> = {
  designer: 'Who drew it?',
  sizeOther: 'Such as 55 × 55 cm',
  year: 'When was it issued?',
  source: 'A shop, an auction, a gift…',
  notes: 'Its story, where it came from, the days you wore it…',
};

export const FORM_OPTIONS = {
  status: SCARF_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] })),
  size: SCARF_SIZES.map((value) => ({
    value,
    label: value === 'other' ? SIZE_LABELS.other : value,
  })),
  material: SCARF_MATERIALS.map((value) => ({ value, label: MATERIAL_LABELS[value] })),
  season: SCARF_SEASONS.filter((value) => value !== 'none').map((value) => ({
    value,
    label: SEASON_LABELS[value],
  })),
};

/** The value of each optional choice while none of its options is selected. */
export const UNSELECTED_VALUES = { size: null, material: null, season: 'none' } as const;

export type ChoiceFieldName = keyof typeof UNSELECTED_VALUES;
