import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { TYPE_SCALE, type FontName, type TypeVariant } from '@silkfold/core/theme/tokens';
import { StyleSheet, type TextStyle } from 'react-native';

import Inter_400Regular from '../../assets/fonts/Inter_400Regular.ttf';
import Inter_500Medium from '../../assets/fonts/Inter_500Medium.ttf';
import Inter_600SemiBold from '../../assets/fonts/Inter_600SemiBold.ttf';

export const FONT_ASSETS = {
  Fraunces_400Regular,
  Fraunces_400Regular_Italic,
  Fraunces_500Medium,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

export const FONT_FAMILIES: Record<FontName, keyof typeof FONT_ASSETS> = {
  serif: 'Fraunces_400Regular',
  serifItalic: 'Fraunces_400Regular_Italic',
  serifMedium: 'Fraunces_500Medium',
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansSemiBold: 'Inter_600SemiBold',
};

/** Text follows the system's size setting up to this factor, the 200% that WCAG asks for. */
export const MAX_FONT_SCALE = 2;
/** The limit inside a FixedBar. The systems scale their own bars less than content, too. */
export const MAX_BAR_FONT_SCALE = 1.35;

export const TEXT_STYLES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE_SCALE).map(([variant, { font, ...metrics }]) => [
      variant,
      { ...metrics, fontFamily: FONT_FAMILIES[font] },
    ]),
  ) as Record<TypeVariant, TextStyle>,
);

// A lineHeight moves the text of a single-line input off centre on iOS.
export const INPUT_TEXT_STYLE: TextStyle = {
  fontFamily: FONT_FAMILIES.sans,
  fontSize: TYPE_SCALE.input.fontSize,
};
