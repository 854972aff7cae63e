import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

/** Returns the window's size divided by the font scale, for breakpoints that depend on how much text fits. */
export function useScaledWindowSize(): { width: number; height: number } {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  return { width: width / fontScale, height: height / fontScale };
}
