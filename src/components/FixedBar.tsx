import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { MaxFontScaleContext } from './Text';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

/** A view that does not scroll. Its text grows less with the system's setting, which leaves room for the content. */
export function FixedBar(viewProps: ViewProps): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
