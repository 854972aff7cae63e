import {
  formatVolumePages,
  formatVolumeTitle,
  type Volume,
} from '@silkfold/core/export/pdf/volumes';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layoutStyles } from '../../theme/layout';

interface VolumeStepperProps {
  volume: Volume;
  onChange: (volumeIndex: number) => void;
}

export function VolumeStepper({ volume, onChange }: VolumeStepperProps): ReactNode {
  const { index, volumeCount } = volume;
  useAnnouncement(formatVolumeTitle(volume));
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label="Previous volume"
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View accessible style={layoutStyles.fill}>
        <Text variant="bodyStrong" align="center">
          {formatVolumeTitle(volume)}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {formatVolumePages(volume)}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next volume"
        disabled={index === volumeCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
