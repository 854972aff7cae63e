import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ScarfImage } from '../../components/ScarfImage';

export function PhotoPlaceholder({ onAddPhoto }: { onAddPhoto: () => void }): ReactNode {
  return (
    <View>
      <ScarfImage photo={null} style={styles.image} />
      <Button
        label={ACTION_LABELS.addPhoto}
        icon="camera-outline"
        variant="text"
        isCompact
        style={styles.button}
        onPress={onAddPhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { height: 208, marginBottom: SPACING.xs, borderRadius: RADII.card },
  button: { position: 'absolute', bottom: SPACING.lg, alignSelf: 'center' },
});
