import type * as Tokens from '@silkfold/core/theme/tokens';
import type { Plugin } from 'vite';

import { importSourceModule } from './importSourceModule.ts';

const { COLORS, DURATIONS_MS, RADII, SHADOWS, SIZES, SPACING, TYPE_SCALE } =
  await importSourceModule<typeof Tokens>('core/src/theme/tokens.ts');

const MODULE_ID = 'virtual:design-tokens.css';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;
const ROOT_FONT_SIZE_PX = 16;

const FONTS: Record<Tokens.FontName, { style: string; family: 'serif' | 'sans' }> = {
  serif: { style: '400', family: 'serif' },
  serifItalic: { style: 'italic 400', family: 'serif' },
  serifMedium: { style: '500', family: 'serif' },
  sans: { style: '400', family: 'sans' },
  sansMedium: { style: '500', family: 'sans' },
  sansSemiBold: { style: '600', family: 'sans' },
};

/** Serves core's design tokens as CSS variables, such as `--color-text-secondary`. */
export function createDesignTokensPlugin(): Plugin {
  return {
    name: 'silkfold:design-tokens',
    resolveId: (id) => (id === MODULE_ID ? RESOLVED_MODULE_ID : null),
    load: (id) => (id === RESOLVED_MODULE_ID ? createStyleSheet() : null),
  };
}

function createStyleSheet(): string {
  const formatPixels = (value: number): string => `${value}px`;
  return `
    :root {
      --font-serif: Fraunces, Georgia, serif;
      --font-sans: Inter, system-ui, sans-serif;
      ${declareVariables('type', TYPE_SCALE, formatFontShorthand)}
      ${declareVariables('space', SPACING, formatPixels)}
      ${declareVariables('radius', RADII, formatPixels)}
      ${declareVariables('size', SIZES, formatPixels)}
      ${declareVariables('duration', DURATIONS_MS, (value) => `${value}ms`)}
      ${declareVariables('shadow', SHADOWS, String)}
    }
    :root, [data-theme='light'] { ${declareColors('light')} }
    [data-theme='dark'] { ${declareColors('dark')} }
    @media (prefers-color-scheme: dark) {
      :root:not([data-theme='light']) { ${declareColors('dark')} }
    }`;
}

function declareColors(scheme: Tokens.ColorScheme): string {
  return `color-scheme: ${scheme}; ${declareVariables('color', COLORS[scheme], String)}`;
}

function declareVariables<Value>(
  prefix: string,
  tokens: Readonly<Record<string, Value>>,
  formatValue: (value: Value) => string,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabCaseName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      return `--${prefix}-${kebabCaseName}: ${formatValue(value)};`;
    })
    .join(' ');
}

// Sizes are in rem, so that text follows the browser's font size setting.
function formatFontShorthand({ font, fontSize, lineHeight }: Tokens.TypeStyle): string {
  const { style, family } = FONTS[font];
  return `${style} ${fontSize / ROOT_FONT_SIZE_PX}rem/${lineHeight / ROOT_FONT_SIZE_PX}rem var(--font-${family})`;
}
