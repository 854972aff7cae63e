import { listDateOrders, parseDateCell, type DateOrder } from './cells/dateCell';
import { matchHeader } from './headers';
import { findColumn, type ColumnTarget, type Mapping } from './mapping';
import type { CsvColumn, CsvTable } from './table';
import { formatCount } from '../content/counts';
import { CSV_COLUMN_NAMES, CSV_HEADERS } from '../export/csvColumns';
import { formatCalendarDate } from '../scarf/dates';

const SAMPLE_COUNT = 3;
const SAMPLED_VALUE_COUNT = 50;
const MAX_EXCERPT_LENGTH = 60;
const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  'day-first': 'Day first',
  'month-first': 'Month first',
  'year-first': 'Year first',
};

export const TARGET_LABELS: Readonly<Record<ColumnTarget, string>> = {
  labelledNote: 'Add to notes',
  skip: 'Skip',
  ...CSV_HEADERS,
};

export const MAPPING_TEXT = {
  title: 'Check the columns',
  message:
    'Choose where each one goes. Columns without a field of their own are added to the notes.',
  headerOption: 'The first row holds headings',
  headerHint: 'Otherwise it is imported as a scarf',
  currencyOption: 'Prices are in',
  currencyHint: 'Unless the row says otherwise',
  unparsedValuesOption: 'Keep values that don’t fit',
  unparsedValuesHint: 'A year such as “c. 1962” goes into the notes',
};

interface DateQuestion {
  title: string;
  message: string;
  options: { value: DateOrder; label: string; example: string }[];
}

export function listTargetGroups({
  header,
}: CsvColumn): { label: string; targets: ColumnTarget[] }[] {
  const isIdColumn = matchHeader(header)?.field === 'id';
  return [
    { label: 'Import as', targets: CSV_COLUMN_NAMES.filter((name) => name !== 'id' || isIdColumn) },
    { label: 'Or', targets: ['labelledNote', 'skip'] },
  ];
}

/** Joins `values` into one line, shortening the long ones. */
export function formatExcerpts(values: readonly string[]): string {
  return values
    .map((value) =>
      value.length > MAX_EXCERPT_LENGTH ? `${value.slice(0, MAX_EXCERPT_LENGTH)}…` : value,
    )
    .map((excerpt) => excerpt.replace(/\s+/g, ' '))
    .join('\u00a0· ');
}

export function formatSamples({ values }: CsvColumn): string {
  return formatExcerpts([...new Set(values.slice(0, SAMPLED_VALUE_COUNT))].slice(0, SAMPLE_COUNT));
}

export function describeTable({ rows, columns, titleRowCount }: CsvTable): string {
  const size = `${formatCount(rows.length, 'row')}, ${formatCount(columns.length, 'column')}`;
  return titleRowCount === 0
    ? size
    : `${size} · ${formatCount(titleRowCount, 'title row')} left out`;
}

export function getDateQuestion({ ambiguousDate, defaults }: Mapping): DateQuestion | null {
  if (ambiguousDate === null) return null;
  const options = listDateOrders(defaults.locale).flatMap((dateOrder) => {
    const date = parseDateCell(ambiguousDate, { ...defaults, dateOrder });
    if (date === null) return [];
    const example = formatCalendarDate(date, defaults.locale);
    return { value: dateOrder, label: DATE_ORDER_LABELS[dateOrder], example };
  });
  const examples = options.map((option) => option.example);
  return {
    title: `Which date is ${formatExcerpts([ambiguousDate])}?`,
    message: 'Your answer applies to the whole column.',
    options: options.filter(({ example }, index) => examples.indexOf(example) === index),
  };
}

/** Returns what the user must still decide before the preview, or null. */
export function getMappingError(mapping: Mapping): string | null {
  if (!findColumn(mapping, 'designName')) return 'Choose the column that holds the design names.';
  const question = getDateQuestion(mapping);
  if (question === null || mapping.dateOrder !== null) return null;
  return question.options.some((option) => option.value === 'year-first')
    ? 'Choose which part of the date comes first.'
    : 'Choose whether the day or the month comes first.';
}
