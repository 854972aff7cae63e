import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { RADII } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from './Card';
import { ScarfImage } from './ScarfImage';
import { Text } from './Text';

const THUMBNAIL_SIZE = 76;

interface ScarfRowProps {
  entry: ScarfEntry;
  /** The lines below the name. Empty ones are omitted. */
  details: readonly (string | null)[];
  accessory: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ScarfRow({ entry, details, accessory, style }: ScarfRowProps): ReactNode {
  return (
    <Card style={[styles.row, style]}>
      <ScarfImage photo={getCoverPhoto(entry)} style={styles.thumbnail} />
      <View style={styles.text}>
        <Text variant="name" numberOfLines={2}>
          {entry.scarf.designName}
        </Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="small" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        ))}
      </View>
      {accessory}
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
});
