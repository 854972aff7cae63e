import { FACT_COLUMN_COUNT, PAGE_METRICS, TEXT_SCALES, type TextScaleName } from './pageMetrics';
import type { PaperSize } from './paperSize';
import { wrapText } from './wrapText';
import type { ScarfFields } from '../../scarf/fields';
import {
  getAcquisitionFields,
  getDesignFields,
  STATUS_LABELS,
  type DisplayField,
} from '../../scarf/labels';
import { splitIntoBatches } from '../../utils/batches';

const MAX_COLUMN_LINE_COUNT = 3;
const MAX_NAME_LINE_COUNT = 3;
const CONTINUATION_LINE_COUNT = 2;

export interface PageLayout {
  textScale: TextScaleName;
  columnFacts: DisplayField[];
  /** Facts that are too long for a column. Each takes a whole row. */
  wideFacts: DisplayField[];
  notes: string;
  isTruncated: boolean;
}

/** Fits `scarf` on one page. The photo shrinks first, then the type; the notes are truncated last. */
export function computePageLayout(
  scarf: ScarfFields,
  paperSize: PaperSize,
  locale: string,
): PageLayout {
  const textWidth = paperSize.width - 2 * PAGE_METRICS.sideMargin;
  const { factsHeight, ...facts } = arrangeFacts(listFacts(scarf, locale), textWidth);
  const flexibleHeight = paperSize.height - getFixedHeight() - factsHeight;

  function fitNotes(textScale: TextScaleName): PageLayout {
    const scale = TEXT_SCALES[textScale];
    const titleHeight =
      estimateTextHeight(scarf.designName, scale.name, textWidth) +
      estimateTextHeight(scarf.designer ?? '', scale.designer, textWidth);
    const notesHeight = flexibleHeight - titleHeight - scale.minPhotoHeight;
    const maxLineCount = Math.max(0, Math.floor(notesHeight / scale.notesLineHeight));
    const lines = wrapText(scarf.notes, textWidth / scale.notes);
    const isTruncated = lines.length > maxLineCount;
    const keptLines = lines.slice(0, Math.max(0, maxLineCount - CONTINUATION_LINE_COUNT));
    const notes = isTruncated ? `${keptLines.join('').trimEnd()}…` : scarf.notes;
    return { ...facts, textScale, notes, isTruncated };
  }

  for (const textScale of ['large', 'medium'] as const) {
    const layout = fitNotes(textScale);
    const nameLines = wrapText(scarf.designName, textWidth / TEXT_SCALES[textScale].name);
    if (!layout.isTruncated && nameLines.length <= MAX_NAME_LINE_COUNT) return layout;
  }
  return fitNotes('small');
}

function listFacts(scarf: ScarfFields, locale: string): DisplayField[] {
  const status = { label: 'Status', value: STATUS_LABELS[scarf.status] };
  return [...getDesignFields(scarf), status, ...getAcquisitionFields(scarf, locale)];
}

function arrangeFacts(
  facts: readonly DisplayField[],
  textWidth: number,
): Pick<PageLayout, 'columnFacts' | 'wideFacts'> & { factsHeight: number } {
  const { factFontSize, factGap, factLabelHeight } = PAGE_METRICS;
  const columnWidth = textWidth / FACT_COLUMN_COUNT - factGap;
  const wideFacts = facts.filter(
    ({ value }) => wrapText(value ?? '', columnWidth / factFontSize).length > MAX_COLUMN_LINE_COUNT,
  );
  const columnFacts = facts.filter((fact) => !wideFacts.includes(fact));

  function estimateRowHeight(row: readonly DisplayField[], width: number): number {
    const heights = row.map(({ value }) => estimateTextHeight(value || '—', factFontSize, width));
    return factLabelHeight + Math.max(...heights) + factGap;
  }

  const factsHeight = [
    ...splitIntoBatches(columnFacts, FACT_COLUMN_COUNT).map((row) =>
      estimateRowHeight(row, columnWidth),
    ),
    ...wideFacts.map((fact) => estimateRowHeight([fact], textWidth - factGap)),
  ].reduce((total, height) => total + height, factGap);
  return { columnFacts, wideFacts, factsHeight };
}

function estimateTextHeight(text: string, fontSize: number, width: number): number {
  return wrapText(text, width / fontSize).length * fontSize * PAGE_METRICS.lineHeight;
}

/** Returns the height of everything on a page that does not depend on the scarf. */
function getFixedHeight(): number {
  const { heightTolerance, topMargin, bottomMargin, headerHeight, footerHeight } = PAGE_METRICS;
  const gapsHeight = 5 * PAGE_METRICS.sectionGap + 2 * PAGE_METRICS.photoMargin;
  return heightTolerance + topMargin + bottomMargin + headerHeight + footerHeight + gapsHeight;
}
