import { RADII, SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyleHook } from '../theme/createStyleHook';

interface FieldProps extends ViewProps {
  label?: string;
  error?: string | null;
}

/** A control with its label above and its error below. */
export function Field({ label, error, children, style, ...viewProps }: FieldProps): ReactNode {
  return (
    <View style={[styles.field, style]} {...viewProps}>
      {label ? (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View role="alert" accessible style={styles.error}>
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="label" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** The box of a text input, also for controls that look like one. */
export const useInputStyles = createStyleHook((colors) => ({
  box: {
    minHeight: SIZES.input,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger, outlineWidth: 1 },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorText: { flexShrink: 1 },
});
