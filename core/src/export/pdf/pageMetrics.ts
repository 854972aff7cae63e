/** The lengths, in points, that the style sheet and the layout estimate must agree on. */
export const PAGE_METRICS = {
  // WebKit rounds the page height after scaling, and would move the overflow to an extra page.
  heightTolerance: 12,
  sideMargin: 48,
  topMargin: 38,
  bottomMargin: 24,
  headerHeight: 38,
  footerHeight: 22,
  sectionGap: 14,
  photoMargin: 8,
  maxPhotoHeight: 380,
  factLabelHeight: 17,
  factGap: 12,
  factFontSize: 10.5,
  lineHeight: 1.35,
} as const;

/** From largest to smallest. `minPhotoHeight` is how far the photo shrinks before the next scale applies. */
export const TEXT_SCALES = {
  large: { name: 25, designer: 12.5, notes: 11.5, notesLineHeight: 19, minPhotoHeight: 290 },
  medium: { name: 20, designer: 11.5, notes: 10, notesLineHeight: 15, minPhotoHeight: 200 },
  small: { name: 16, designer: 10, notes: 8.5, notesLineHeight: 11.5, minPhotoHeight: 120 },
} as const;

export type TextScaleName = keyof typeof TEXT_SCALES;

export const FACT_COLUMN_COUNT = 4;
