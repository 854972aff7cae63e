import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import type { PermissionStates, PhotoSource } from '../../../services/editor/editorServices';

const SOURCE_OPTIONS = [
  { source: 'camera', icon: 'camera-outline', label: 'Take a photo' },
  { source: 'library', icon: 'images-outline', label: 'Choose from library' },
] as const;

interface SourceButtonsProps {
  permissions: PermissionStates;
  onSelect: (source: PhotoSource) => void;
}

export function SourceButtons({ permissions, onSelect }: SourceButtonsProps): ReactNode {
  const options = SOURCE_OPTIONS.filter(({ source }) => permissions[source] !== 'blocked');
  if (options.length === 0) return null;
  return (
    <View style={styles.buttons}>
      {options.map(({ source, icon, label }) => (
        <Button
          key={source}
          variant="secondary"
          icon={icon}
          label={label}
          onPress={() => void onSelect(source)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
