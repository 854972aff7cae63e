import { formatPosition } from '../content/counts';
import { toCalendarDate } from '../scarf/dates';
import type { TaskProgress } from '../utils/timeSlices';

/** `uti` is the Uniform Type Identifier that iOS uses in place of `mimeType`. */
export const EXPORT_FORMATS = {
  pdf: {
    title: 'PDF catalogue',
    description: 'One illustrated page per scarf',
    actionLabel: 'Export PDF',
    progressLabel: 'Preparing page',
    baseName: 'Silkfold-catalogue',
    extension: 'pdf',
    mimeType: 'application/pdf',
    uti: 'com.adobe.pdf',
  },
  csv: {
    title: 'CSV spreadsheet',
    description: 'One row per scarf, opens in Excel',
    actionLabel: 'Export CSV',
    progressLabel: 'Writing row',
    baseName: 'Silkfold-collection',
    extension: 'csv',
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
  },
  backup: {
    title: 'Full backup',
    description: 'Every record and every photograph',
    actionLabel: 'Export backup',
    progressLabel: 'Packing scarf',
    baseName: 'Silkfold-backup',
    extension: 'zip',
    mimeType: 'application/zip',
    uti: 'public.zip-archive',
  },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export const EXPORT_FAILURE_TITLE = 'The export didn’t finish';

export const LOCKED_EXPORT_TEXT = {
  title: 'Export is part of Premium',
  message: 'Premium turns your whole collection into an illustrated catalogue or a spreadsheet.',
} as const;

export const EMPTY_EXPORT_TEXT = {
  title: 'Nothing to export yet',
  message: 'Add a scarf, and you can make a catalogue for your insurer or a spreadsheet to keep.',
} as const;

/** Returns a file name without its extension, such as "Silkfold-catalogue-2027-01-08". */
export function createExportName(format: ExportFormat, time: number): string {
  return `${EXPORT_FORMATS[format].baseName}-${toCalendarDate(time)}`;
}

export function formatExportProgress(
  format: ExportFormat,
  { completedCount, totalCount }: TaskProgress,
): string {
  if (totalCount === 0) return 'Getting ready';
  if (completedCount === totalCount) return 'Finishing';
  return `${EXPORT_FORMATS[format].progressLabel} ${formatPosition(completedCount, totalCount)}`;
}
