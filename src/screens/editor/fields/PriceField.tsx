import { FORM_LABELS } from '@silkfold/core/scarf/formText';
import type { ScarfFormValues } from '@silkfold/core/scarf/formValues';
import { getMaxPriceDecimals } from '@silkfold/core/scarf/money';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from './FormTextField';
import { CurrencySheet } from '../../../components/CurrencySheet';
import { Field, useInputStyles } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { layoutStyles } from '../../../theme/layout';

/** The price beside its currency. The price's error spans both. */
export function PriceField(): ReactNode {
  const inputStyles = useInputStyles();
  const { field: currency } = useController<ScarfFormValues, 'currency'>({
    name: 'currency',
    rules: { deps: 'price' },
  });
  const error = useFormState<ScarfFormValues>({ name: 'price' }).errors.price?.message;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Field error={error}>
      <View style={styles.row}>
        <FormTextField
          name="price"
          inputMode={getMaxPriceDecimals(currency.value) > 0 ? 'decimal' : 'numeric'}
          error={null}
          accessibilityHint={error}
          containerStyle={layoutStyles.fill}
          style={[styles.price, error !== undefined && inputStyles.invalid]}
        />
        <Field label={FORM_LABELS.currency}>
          <Touchable
            aria-label={FORM_LABELS.currency}
            accessibilityValue={{ text: currency.value }}
            style={[inputStyles.box, styles.currency]}
            onPress={() => setIsSheetOpen(true)}
          >
            <Text variant="input">{currency.value}</Text>
            <Icon name="chevron-down" size={16} />
          </Touchable>
        </Field>
      </View>
      <CurrencySheet
        isOpen={isSheetOpen}
        selectedCode={currency.value}
        onSelect={currency.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  // With large text the currency is the taller of the two.
  price: { flexGrow: 1 },
  currency: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minWidth: 108,
  },
});
