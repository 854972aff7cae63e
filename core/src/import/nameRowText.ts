import type { ImportRow } from './convertRow';

export const NAME_ROW_TEXT = {
  openLabel: 'Name it',
  saveLabel: 'Save name',
  skipLabel: 'Skip this row',
};

export function formatNameRowLabel({ rowNumber }: ImportRow): string {
  return `${NAME_ROW_TEXT.openLabel}, row ${rowNumber}`;
}

export function formatNameRowTitle({ rowNumber }: ImportRow): string {
  return `Name row ${rowNumber}`;
}
