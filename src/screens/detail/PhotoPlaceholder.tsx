import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScarfImage } from '../../components/ScarfImage';
import { createStyleHook } from '../../theme/createStyleHook';

export function PhotoPlaceholder({ onAddPhoto }: { onAddPhoto: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ScarfImage photo={null} style={styles.image} />
      <View style={styles.action}>
        <Button
          label="Add a photograph"
          icon="camera-outline"
          variant="text"
          isCompact
          onPress={onAddPhoto}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { alignItems: 'center', gap: 0, marginBottom: SPACING.xs, backgroundColor: colors.muted },
  image: { width: 200, height: 200, marginTop: -SPACING.lg },
  action: { marginTop: -48, marginBottom: SPACING.xl },
}));
