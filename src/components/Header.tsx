import { useNavigation } from '@react-navigation/native';
import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FixedBar } from './FixedBar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { layoutStyles } from '../theme/layout';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

// The window width in which the longest fixed title fits between its buttons, at the default text size.
const MIN_WIDTH_FOR_TITLE = 288;

interface StackHeaderProps {
  title?: string;
  /** Defaults to the Back button. */
  left?: ReactNode;
  right?: ReactNode;
  /** Centre content, in place of a title. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  left = <BackButton />,
  right,
  children,
}: StackHeaderProps): ReactNode {
  const { width } = useWindowDimensions();
  const maxTitleScale = Math.max(1, Math.min(MAX_BAR_FONT_SCALE, width / MIN_WIDTH_FOR_TITLE));
  return (
    <FixedBar style={styles.header}>
      <View style={styles.side}>{left}</View>
      <View style={layoutStyles.fill}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxTitleScale}
          >
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      <View style={styles.side}>{right}</View>
    </FixedBar>
  );
}

interface TabHeaderProps {
  title: string;
  /** Moves below the title when it does not fit beside it. */
  accessory?: ReactNode;
  /** Spans a tablet's whole width in place of the content column. */
  isFullWidth?: boolean;
}

export function TabHeader({ title, accessory, isFullWidth }: TabHeaderProps): ReactNode {
  return (
    <FixedBar style={[styles.header, styles.tabHeader, !isFullWidth && layoutStyles.column]}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {accessory}
    </FixedBar>
  );
}

function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: SIZES.touchTarget + 2 * SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  tabHeader: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
  },
  side: { flexDirection: 'row', gap: SPACING.sm, minWidth: SIZES.touchTarget },
});
