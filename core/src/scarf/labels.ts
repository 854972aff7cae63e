import { formatCalendarDate } from './dates';
import type { ScarfFields, ScarfMaterial, ScarfSeason, ScarfSize, ScarfStatus } from './fields';
import { formatPrice } from './money';

export const SIZE_LABELS: Record<ScarfSize, string> = {
  '45': '45 cm',
  '65': '65 cm',
  '70': '70 cm',
  '90': '90 cm',
  '140': '140 cm',
  other: 'Other',
};

export const MATERIAL_LABELS: Record<ScarfMaterial, string> = {
  'silk-twill': 'Silk twill',
  'silk-mousseline': 'Silk mousseline',
  'cashmere-silk': 'Cashmere-silk',
  wool: 'Wool',
  cotton: 'Cotton',
  other: 'Other',
};

export const SEASON_LABELS: Record<ScarfSeason, string> = {
  'spring-summer': 'Spring–Summer',
  'autumn-winter': 'Autumn–Winter',
  none: 'None',
};

export const STATUS_LABELS: Record<ScarfStatus, string> = {
  keep: 'Keep',
  unsure: 'Unsure',
  rehome: 'Rehome',
  want: 'Want',
};

export const NOT_RECORDED_LABEL = 'Not recorded';

/** A labelled value for display. `value` is null when the field is not recorded. */
export interface DisplayField {
  label: string;
  value: string | null;
}

/** Returns '' when neither `designer` nor `year` is recorded. */
export function formatByline({ designer, year }: Pick<ScarfFields, 'designer' | 'year'>): string {
  return [designer, year].filter(Boolean).join(' · ');
}

export function formatSize({
  size,
  sizeOther,
}: Pick<ScarfFields, 'size' | 'sizeOther'>): string | null {
  if (size === null) return null;
  return size === 'other' && sizeOther !== null ? sizeOther : SIZE_LABELS[size];
}

export function getDesignFields(scarf: ScarfFields): DisplayField[] {
  return [
    { label: 'Size', value: formatSize(scarf) },
    { label: 'Material', value: scarf.material && MATERIAL_LABELS[scarf.material] },
    { label: 'Season', value: scarf.season === 'none' ? null : SEASON_LABELS[scarf.season] },
    { label: 'Year', value: scarf.year?.toString() ?? null },
  ];
}

export function getAcquisitionFields(scarf: ScarfFields, locale: string): DisplayField[] {
  const { acquiredOn, priceMinor, currency, source } = scarf;
  const hasPrice = priceMinor !== null && currency !== null;
  return [
    { label: 'Acquired', value: acquiredOn && formatCalendarDate(acquiredOn, locale) },
    { label: 'Price', value: hasPrice ? formatPrice(priceMinor, currency, locale) : null },
    { label: 'Source', value: source },
  ];
}
