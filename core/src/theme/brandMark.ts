const LONG_PETAL_PATH = 'M50 45Q41.5 37 50 26Q58.5 37 50 45Z';
const SHORT_PETAL_PATH = 'M50 44Q45 39 50 33Q55 39 50 44Z';

export const BRAND_TAGLINE = 'Every scarf has a story.';

/** The shapes of the Silkfold mark in a 100 × 100 view box. */
const BRAND_MARK = {
  outlines: [
    { path: 'M50 5L95 50L50 95L5 50Z', strokeWidth: 3.5 },
    { path: 'M50 16L84 50L50 84L16 50Z', strokeWidth: 1.4 },
  ],
  petals: [0, 45, 90, 135, 180, 225, 270, 315].map((angle) => ({
    path: angle % 90 === 0 ? LONG_PETAL_PATH : SHORT_PETAL_PATH,
    transform: `rotate(${angle} 50 50)`,
  })),
  centerRadius: 2.6,
} as const;

/** Returns the mark as SVG markup that fills its container. */
export function createBrandMarkSvg(color: string): string {
  const outlines = BRAND_MARK.outlines.map(
    ({ path, strokeWidth }) =>
      `<path d="${path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>`,
  );
  const petals = BRAND_MARK.petals.map(
    ({ path, transform }) => `<path d="${path}" transform="${transform}"/>`,
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" fill="${color}" stroke-linejoin="round">`,
    ...outlines,
    ...petals,
    `<circle cx="50" cy="50" r="${BRAND_MARK.centerRadius}"/></svg>`,
  ].join('');
}
