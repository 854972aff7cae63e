import { COLORS } from './tokens';
import { SCARF_STATUSES } from '../scarf/fields';

const TEXT_COLOR_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'danger'].flatMap((text) =>
    ['background', 'surface', 'muted'].map((background) => [text, background]),
  ),
  ...SCARF_STATUSES.flatMap((status) =>
    [status, 'text', 'primary'].map((text) => [text, `${status}Fill`]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

// The formulas are those of WCAG 2.2.
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s theme', (_, colors) => {
  it.each(TEXT_COLOR_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
