import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';

export function PhotoPlaceholder({ onAddPhoto }: { onAddPhoto: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={ACTION_LABELS.addPhoto} style={styles.button} onPress={onAddPhoto}>
      <View style={styles.mark}>
        <BrandMark size={80} />
      </View>
      <View style={styles.row}>
        <Icon name="camera-outline" color="primary" />
        <Text variant="bodyStrong" color="primary" style={styles.label}>
          {ACTION_LABELS.addPhoto}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    minHeight: 208,
    marginBottom: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.muted,
  },
  mark: { opacity: 0.55 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
}));
