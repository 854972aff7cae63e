import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme/typography';

/** Returns the factor by which body text is enlarged: the system's setting, up to MAX_FONT_SCALE. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
