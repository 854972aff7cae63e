import { EXPORT_FORMATS, type ExportFormat } from '@silkfold/core/export/exportFormats';
import { RADII, SHADOWS, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { createStyleHook } from '../../theme/createStyleHook';
import { layoutStyles } from '../../theme/layout';

const OPTIONS: readonly { format: ExportFormat; icon: IconName }[] = [
  { format: 'pdf', icon: 'document-text-outline' },
  { format: 'csv', icon: 'grid-outline' },
  { format: 'backup', icon: 'archive-outline' },
];

interface FormatPickerProps {
  value: ExportFormat;
  isDisabled: boolean;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ value, isDisabled, onChange }: FormatPickerProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowForText();
  return (
    <View role="radiogroup" aria-label="Format" style={styles.list}>
      {OPTIONS.map(({ format, icon }) => {
        const { title, description } = EXPORT_FORMATS[format];
        const isSelected = format === value;
        return (
          <Touchable
            key={format}
            role="radio"
            aria-label={title}
            accessibilityHint={description}
            aria-checked={isSelected}
            aria-busy={isDisabled && isSelected}
            disabled={isDisabled}
            style={[styles.option, isSelected && styles.selected]}
            onPress={() => onChange(format)}
          >
            {!isNarrow && <IconCircle icon={icon} />}
            <View style={layoutStyles.fill}>
              <Text variant="button">{title}</Text>
              <Text variant="small" color="textSecondary">
                {description}
              </Text>
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { gap: SPACING.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  selected: { borderColor: colors.primary },
}));
