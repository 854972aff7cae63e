import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../theme/layout';

/** Returns whether the window is wider than the content column. A tablet in split view may not be. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width > MAX_CONTENT_WIDTH;
}
