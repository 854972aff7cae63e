const lightColors = {
  background: '#F7F3EC',
  surface: '#FFFDF9',
  muted: '#EFE8DC',
  border: '#E3DACB',
  text: '#2E2722',
  textSecondary: '#6B6056',
  primary: '#75593A',
  onPrimary: '#FFFDF9',
  accent: '#A4512B',
  danger: '#A83A32',
  keep: '#3D6B47',
  keepFill: '#E3EDE0',
  unsure: '#7A5A10',
  unsureFill: '#F6EACB',
  rehome: '#9A4630',
  rehomeFill: '#F7E1D8',
  want: '#45588A',
  wantFill: '#E2E7F3',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Readonly<Record<ColorName, string>>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#181411',
  surface: '#241E1A',
  muted: '#312923',
  border: '#3D342C',
  text: '#F3ECE2',
  textSecondary: '#B3A697',
  primary: '#D9B98C',
  onPrimary: '#241A10',
  accent: '#E8A27A',
  danger: '#F0928A',
  keep: '#9CCBA3',
  keepFill: '#233226',
  unsure: '#E5C678',
  unsureFill: '#3A3018',
  rehome: '#F0A891',
  rehomeFill: '#40261E',
  want: '#AEBEEA',
  wantFill: '#252C42',
};

export const COLORS: Readonly<Record<ColorScheme, Colors>> = {
  light: lightColors,
  dark: darkColors,
};

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
} as const;
export const RADII = { photo: 6, input: 12, button: 16, card: 20, sheet: 28, pill: 999 } as const;
export const SIZES = { chip: 36, touchTarget: 44, input: 48, button: 52, addButton: 60 } as const;
export const DURATIONS_MS = { short: 150, medium: 200, long: 250 } as const;

/** CSS box-shadow values, which React Native also accepts. */
export const SHADOWS = {
  card: '0 2px 8px rgba(30, 20, 10, 0.05)',
  photo: '0 3px 10px rgba(30, 20, 10, 0.16)',
  floating: '0 8px 24px rgba(30, 20, 10, 0.26)',
} as const;

export type FontName =
  'serif' | 'serifItalic' | 'serifMedium' | 'sans' | 'sansMedium' | 'sansSemiBold';

export interface TypeStyle {
  font: FontName;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

/** The serif is Fraunces and the sans is Inter, at weights 400, 500 (medium) and 600 (semi-bold). */
export const TYPE_SCALE = {
  display: { font: 'serifMedium', fontSize: 32, lineHeight: 38 },
  title: { font: 'serifMedium', fontSize: 26, lineHeight: 32 },
  heading: { font: 'serifMedium', fontSize: 19, lineHeight: 24 },
  name: { font: 'serifMedium', fontSize: 16, lineHeight: 21 },
  story: { font: 'serif', fontSize: 17, lineHeight: 27 },
  storyItalic: { font: 'serifItalic', fontSize: 17, lineHeight: 27 },
  input: { font: 'sans', fontSize: 16, lineHeight: 22 },
  rowTitle: { font: 'sansMedium', fontSize: 16, lineHeight: 22 },
  button: { font: 'sansSemiBold', fontSize: 16, lineHeight: 22 },
  body: { font: 'sans', fontSize: 15, lineHeight: 21 },
  bodyMedium: { font: 'sansMedium', fontSize: 15, lineHeight: 21 },
  bodyStrong: { font: 'sansSemiBold', fontSize: 15, lineHeight: 21 },
  chip: { font: 'sansMedium', fontSize: 14, lineHeight: 20 },
  small: { font: 'sans', fontSize: 13, lineHeight: 18 },
  label: { font: 'sansMedium', fontSize: 13, lineHeight: 18 },
  badge: { font: 'sansSemiBold', fontSize: 12, lineHeight: 16 },
  overline: {
    font: 'sansSemiBold',
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE_SCALE;
