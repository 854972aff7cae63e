import { computePageLayout, type PageLayout } from './pageLayout';
import { getPaperSize, type PaperSize } from './paperSize';
import { createPageStyleSheet, createPaperRule } from './styleSheet';
import { formatNumber } from '../../content/counts';
import { formatTimestampDate } from '../../scarf/dates';
import { NOT_RECORDED_LABEL, type DisplayField } from '../../scarf/labels';
import { getCoverPhoto } from '../../scarf/photos';
import type { ScarfEntry } from '../../scarf/schema';
import type { CoreServices } from '../../services';
import { createBrandMarkSvg } from '../../theme/brandMark';
import { COLORS } from '../../theme/tokens';
import { escapeHtml } from '../../utils/escapeHtml';

export interface CataloguePage {
  entry: ScarfEntry;
  /** Null when the scarf has no photo, or its cover is unavailable. */
  coverUri: string | null;
  pageNumber: number;
  totalPageCount: number;
}

export interface CatalogueOptions {
  paperSize: PaperSize;
  locale: string;
  /** The timestamp whose date is printed on each page. */
  time: number;
}

export function getCatalogueOptions({
  region,
  getTime,
}: Pick<CoreServices, 'region' | 'getTime'>): CatalogueOptions {
  return { paperSize: getPaperSize(region.regionCode), locale: region.locale, time: getTime() };
}

/** Returns a self-contained HTML document, which has no script and loads nothing. */
export function renderCatalogueDocument(
  pages: readonly CataloguePage[],
  options: CatalogueOptions,
): string {
  const styleSheet = createPaperRule(options.paperSize) + createPageStyleSheet(options.paperSize);
  // Without the DOCTYPE, iOS appends a blank page.
  return `<!DOCTYPE html>
<html lang="en-GB">
<head><meta charset="utf-8"><title>Silkfold catalogue</title><style>${styleSheet}</style></head>
<body>${renderCataloguePages(pages, options)}</body>
</html>`;
}

/** Returns one `.page` element for each of `pages`. They have no style attribute, which the website's CSP forbids. */
export function renderCataloguePages(
  pages: readonly CataloguePage[],
  options: CatalogueOptions,
): string {
  return pages.map((page) => renderPage(page, options)).join('');
}

function renderPage(page: CataloguePage, { paperSize, locale, time }: CatalogueOptions): string {
  const { scarf } = page.entry;
  const layout = computePageLayout(scarf, paperSize, locale);
  const facts = [
    ...layout.columnFacts.map((fact) => renderFact(fact, 'column')),
    ...layout.wideFacts.map((fact) => renderFact(fact, 'wide')),
  ];
  return `<article class="page ${layout.textScale}">
<div class="header">
  <span class="brand">${createBrandMarkSvg(COLORS.light.primary)}Silkfold</span>
  <span class="overline">Collection record · ${formatTimestampDate(time, locale)}</span>
</div>
<div class="photo">${renderCover(page)}</div>
<div class="title">
  <h2 dir="auto">${escapeHtml(scarf.designName)}</h2>
  <p class="designer" dir="auto">${escapeHtml(scarf.designer ?? '')}</p>
</div>
<dl>${facts.join('')}</dl>
<div class="notes">${renderNotes(layout)}</div>
<div class="footer overline">
  <span>Ref. ${scarf.id.slice(0, 8)}</span>
  <span>${formatNumber(page.pageNumber)} of ${formatNumber(page.totalPageCount)}</span>
</div>
</article>`;
}

function renderCover({ entry, coverUri }: CataloguePage): string {
  if (coverUri !== null) return `<img src="${escapeHtml(coverUri)}" alt="Cover photograph">`;
  const caption = getCoverPhoto(entry) ? 'Photograph not available' : 'No photograph';
  const mark = createBrandMarkSvg(COLORS.light.border);
  return `<div class="placeholder">${mark}<span class="overline">${caption}</span></div>`;
}

function renderFact({ label, value }: DisplayField, className: 'column' | 'wide'): string {
  const description = value
    ? `<dd dir="auto">${escapeHtml(value)}</dd>`
    : `<dd class="missing">${NOT_RECORDED_LABEL}</dd>`;
  return `<div class="${className}"><dt class="overline">${label}</dt>${description}</div>`;
}

function renderNotes({ notes, isTruncated }: PageLayout): string {
  const continuation = '<p class="continuation">The story continues in the CSV export</p>';
  return `<p>${escapeHtml(notes)}</p>${isTruncated ? continuation : ''}`;
}
