import type { ImportRow, RowProblem } from './convertRow';
import type { RowGroupName, RowGroups } from './groupRows';
import { formatExcerpts } from './mappingText';
import { FREE_SCARF_LIMIT } from '../collection/freeLimit';
import { formatCount, formatNumber, formatScarfCount } from '../content/counts';
import type { TitledMessage } from '../content/titledMessage';
import { MAX_DESIGN_NAME_LENGTH, MAX_NOTES_LENGTH } from '../scarf/fields';
import { getAcquisitionFields, getDesignFields, type DisplayField } from '../scarf/labels';

const MAX_QUOTED_CELL_COUNT = 12;

export const ROW_GROUP_TEXT: Record<
  RowGroupName,
  { label: string; message: string; emptyMessage: string }
> = {
  ready: {
    label: 'Ready',
    message: 'These will be added to your collection.',
    emptyMessage: 'This file has nothing new to add.',
  },
  invalid: {
    label: 'Needs attention',
    message:
      'These rows will be skipped as they are. Name them here, or correct the file and import it again.',
    emptyMessage: 'No row needs your attention.',
  },
  duplicate: {
    label: 'Already here',
    message: 'These are in your collection, and won’t be added again.',
    emptyMessage: 'None of these rows is in your collection yet.',
  },
};

export const ROW_PROBLEM_TEXT: Record<RowProblem, string> = {
  'missing-name': 'No design name',
  'long-name': `Name is over ${MAX_DESIGN_NAME_LENGTH} characters`,
  'total-row': 'Looks like a total, not a scarf',
  'section-row': 'Looks like a heading. It won’t apply to the rows below',
  'repeated-header': 'Repeats the headings',
  'extra-cells': 'More cells than there are headings',
  'long-notes': `Notes would be over ${formatNumber(MAX_NOTES_LENGTH)} characters`,
};

export const DISCARD_NAMES_TEXT = {
  title: 'Leave this import?',
  message: 'The names you typed will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

function joinValues(fields: readonly DisplayField[]): string {
  return formatExcerpts(fields.map((field) => field.value).filter((value) => value !== null));
}

/** Returns a line each for the designer, the design and the acquisition, where the row has them. */
export function describeFields({ fields }: ImportRow, locale: string): string[] {
  return [
    fields.designer ?? '',
    joinValues(getDesignFields(fields)),
    joinValues(getAcquisitionFields(fields, locale)),
  ].filter(Boolean);
}

/** Quotes the row as the file has it, so that the user can recognise a row without a name. */
export function describeCells({ cells }: ImportRow): string {
  return formatExcerpts(cells.filter(Boolean).slice(0, MAX_QUOTED_CELL_COUNT));
}

export function describeUnparsedValues({ unparsedValues }: ImportRow, isKept: boolean): string {
  if (unparsedValues.length === 0) return '';
  return `${isKept ? 'Kept in the notes' : 'Left out'} — ${formatExcerpts(unparsedValues)}`;
}

export function getImportLabel({ ready }: RowGroups): string {
  return ready.length === 0 ? 'Nothing to import' : `Import ${formatScarfCount(ready.length)}`;
}

export function getSkipWarning({ invalid }: RowGroups): string | null {
  return invalid.length === 0
    ? null
    : `${formatCount(invalid.length, 'row')} needing attention will be skipped.`;
}

export function getFreeLimitNotice(
  existingScarfCount: number,
  newScarfCount: number,
  isPremium: boolean,
): TitledMessage | null {
  const scarfCount = existingScarfCount + newScarfCount;
  if (isPremium || newScarfCount === 0 || scarfCount <= FREE_SCARF_LIMIT) return null;
  return {
    title: `All are kept, and the first ${FREE_SCARF_LIMIT} are shown`,
    message: `You’ll have ${formatScarfCount(scarfCount)}. Premium lets you see every one.`,
  };
}
