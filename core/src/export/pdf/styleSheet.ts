import { FACT_COLUMN_COUNT, PAGE_METRICS, TEXT_SCALES } from './pageMetrics';
import type { PaperSize } from './paperSize';
import { COLORS } from '../../theme/tokens';

// Only the website has Fraunces and Inter. A phone's print engine uses the system fonts.
const SERIF_FONTS = "Fraunces, Georgia, 'Noto Serif', serif";
const SANS_FONTS = 'Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif';

export function createPaperRule({ width, height }: PaperSize): string {
  return `@page { size: ${width}pt ${height}pt; margin: 0; }`;
}

/**
 * Returns the rules for `.page` elements. Their fixed width makes WebKit scale a page to the paper as
 * Chromium does, and their fixed height with clipped overflow keeps any content from adding a page.
 */
export function createPageStyleSheet({ width, height }: PaperSize): string {
  const metrics = PAGE_METRICS;
  const colors = COLORS.light;
  const rule = `0.75pt solid ${colors.border}`;
  const textScaleRules = Object.entries(TEXT_SCALES).map(
    ([name, scale]) => `
.${name} h2 { font-size: ${scale.name}pt; }
.${name} .designer { font-size: ${scale.designer}pt; }
.${name} .notes { font-size: ${scale.notes}pt; line-height: ${scale.notesLineHeight}pt; }`,
  );
  return `
* { box-sizing: border-box; margin: 0; }
.page {
  display: flex; flex-direction: column; gap: ${metrics.sectionGap}pt;
  width: ${width}pt; height: ${height - metrics.heightTolerance}pt; overflow: hidden;
  padding: ${metrics.topMargin}pt ${metrics.sideMargin}pt ${metrics.bottomMargin}pt;
  color: ${colors.text}; font: 400 ${metrics.factFontSize}pt/${metrics.lineHeight} ${SANS_FONTS};
  overflow-wrap: anywhere; page-break-inside: avoid; -webkit-text-size-adjust: none;
}
.page + .page { page-break-before: always; }
.page > * { flex: none; }
.header, .footer { display: flex; justify-content: space-between; }
.header { align-items: center; height: ${metrics.headerHeight}pt; padding-bottom: 12pt; border-bottom: ${rule}; }
.footer { align-items: flex-end; height: ${metrics.footerHeight}pt; margin-top: auto; }
.brand { display: flex; align-items: center; gap: 5pt; font: 500 13pt ${SERIF_FONTS}; }
.brand svg { width: 22pt; height: 22pt; }
.overline { color: ${colors.textSecondary}; font-size: 7.5pt; font-weight: 600; letter-spacing: 0.1em; text-transform: uppercase; }
.page > .photo { position: relative; flex: 0 1 ${metrics.maxPhotoHeight}pt; min-height: 0; margin: ${metrics.photoMargin}pt 0; }
.photo > * { position: absolute; inset: 0; width: 100%; height: 100%; object-fit: contain; }
.placeholder {
  display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 10pt;
  max-width: ${metrics.maxPhotoHeight}pt; margin: auto; border: ${rule};
}
.placeholder svg { height: 30%; }
.title { text-align: center; }
h2 { font-family: ${SERIF_FONTS}; font-weight: 500; }
.designer { color: ${colors.textSecondary}; }
dl { display: flex; flex-wrap: wrap; padding-top: ${metrics.factGap}pt; border-top: ${rule}; border-bottom: ${rule}; }
dl > div { padding: 0 ${metrics.factGap}pt ${metrics.factGap}pt 0; }
.column { width: ${100 / FACT_COLUMN_COUNT}%; }
.wide { width: 100%; }
dt { line-height: ${metrics.factLabelHeight}pt; }
dd { font-weight: 500; text-align: left; }
dd.missing { color: ${colors.textSecondary}; font-weight: 400; }
.notes { font-family: ${SERIF_FONTS}; }
.notes p { white-space: pre-line; unicode-bidi: plaintext; }
.continuation { color: ${colors.accent}; font-style: italic; text-align: right; }
${textScaleRules.join('')}`;
}
