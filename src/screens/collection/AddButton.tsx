import { useNavigation } from '@react-navigation/native';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { RADII, SHADOWS, SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';

export function AddButton(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={ACTION_LABELS.addScarf}
      style={styles.button}
      onPress={() => navigation.navigate('ScarfEditor')}
    >
      <Icon name="add" size={30} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.gutter,
    width: SIZES.addButton,
    height: SIZES.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
}));
