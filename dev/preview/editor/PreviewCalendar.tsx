import { COLORS, RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';

import type { InlineCalendarProps } from '../../../src/services/editor/editorServices';
import { FONT_FAMILIES } from '../../../src/theme/typography';

/** Stands in for the iOS calendar with the browser's date input. */
export function PreviewCalendar({
  date,
  minDate,
  maxDate,
  colorScheme,
  onChange,
}: InlineCalendarProps): ReactNode {
  const colors = COLORS[colorScheme];
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={date}
      min={minDate}
      max={maxDate}
      style={{
        padding: SPACING.md,
        border: 0,
        borderRadius: RADII.input,
        font: `16px ${FONT_FAMILIES.sans}`,
        color: colors.text,
        background: colors.muted,
      }}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
    />
  );
}
