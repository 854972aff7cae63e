import { describeCount } from '@silkfold/core/collection/statisticsText';
import { formatNumber } from '@silkfold/core/content/counts';
import { RADII, SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { createStyleHook } from '../../theme/createStyleHook';

const DIGIT_WIDTH = 10;
const SHORT_LABEL_WIDTH = 48;
const MAX_LABEL_WIDTH = 220;
const CHEVRON_SIZE = 14;

interface CountRowProps {
  label: string;
  count: number;
  /** The count that fills the bar. A row without it has no bar and is dimmed. */
  maxCount?: number;
  /** Gives the bar the width that a name would need. For years and decades. */
  hasShortLabel?: boolean;
  onPress?: () => void;
}

export function CountRow({
  label,
  count,
  maxCount,
  hasShortLabel,
  onPress,
}: CountRowProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const isNarrow = useIsNarrowForText();
  const hasBar = maxCount !== undefined && (hasShortLabel || !isNarrow);
  const color = maxCount === undefined || count === 0 ? 'textSecondary' : 'text';
  const countWidth = formatNumber(maxCount ?? count).length * DIGIT_WIDTH * fontScale;
  const labelStyle = hasShortLabel
    ? { minWidth: SHORT_LABEL_WIDTH * fontScale }
    : [styles.label, { maxWidth: MAX_LABEL_WIDTH * fontScale }];
  const Row = onPress ? Touchable : View;
  return (
    <Row
      accessible
      aria-label={describeCount({ label, count })}
      style={styles.row}
      onPress={onPress}
    >
      <Text color={color} numberOfLines={2} style={labelStyle}>
        {label}
      </Text>
      {hasBar && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
        </View>
      )}
      <Text
        variant="bodyStrong"
        color={color}
        align="right"
        style={[styles.count, { minWidth: countWidth }]}
      >
        {formatNumber(count)}
      </Text>
      <View style={styles.chevron}>
        {onPress && <Icon name="chevron-forward" size={CHEVRON_SIZE} color="textSecondary" />}
      </View>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1.7 },
  track: {
    flex: 1,
    height: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
  count: { marginLeft: 'auto' },
  chevron: { width: CHEVRON_SIZE, marginHorizontal: -SPACING.xs },
}));
