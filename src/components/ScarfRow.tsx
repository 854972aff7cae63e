import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from './Card';
import { ScarfImage } from './ScarfImage';
import { Text } from './Text';
import { useScaledWindowSize } from '../hooks/useScaledWindowSize';

const THUMBNAIL_SIZE = 76;
const MAX_LINE_COUNT = 4;
// In a narrower scaled window, the accessory moves below the text.
const MIN_WIDTH_FOR_SIDE_ACCESSORY = 310;

interface ScarfRowProps {
  entry: ScarfEntry;
  /** The lines below the name. Empty ones are omitted. */
  details: readonly (string | null)[];
  accessory: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ScarfRow({ entry, details, accessory, style }: ScarfRowProps): ReactNode {
  const isStacked = useScaledWindowSize().width < MIN_WIDTH_FOR_SIDE_ACCESSORY;
  const detailLines = details.filter(Boolean);
  return (
    <Card style={[styles.row, style]}>
      <ScarfImage photo={getCoverPhoto(entry)} style={styles.thumbnail} />
      <View style={styles.text}>
        <Text variant="name" numberOfLines={MAX_LINE_COUNT - detailLines.length}>
          {entry.scarf.designName}
        </Text>
        {detailLines.map((detail, index) => (
          <Text key={index} variant="small" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        ))}
        {isStacked && <View style={styles.stackedAccessory}>{accessory}</View>}
      </View>
      {!isStacked && <View style={styles.sideAccessory}>{accessory}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: THUMBNAIL_SIZE + 20,
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: RADII.button,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  text: { flex: 1, gap: 2 },
  sideAccessory: { alignItems: 'flex-end', gap: SPACING.md, paddingVertical: SPACING.xs },
  stackedAccessory: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
