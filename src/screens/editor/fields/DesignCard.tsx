import {
  FORM_LABELS,
  FORM_OPTIONS,
  UNSELECTED_VALUES,
  type ChoiceFieldName,
} from '@silkfold/core/scarf/formText';
import type { ScarfFormValues } from '@silkfold/core/scarf/formValues';
import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from './FormTextField';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { useServices } from '../../../context/AppContext';

export function DesignCard(): ReactNode {
  const size = useWatch<ScarfFormValues, 'size'>({ name: 'size' });
  return (
    <Card>
      <ChoiceField name="size" />
      {size === 'other' && <FormTextField name="sizeOther" autoCapitalize="none" />}
      <ChoiceField name="material" />
      <ChoiceField name="season" />
      <FormTextField name="year" inputMode="numeric" />
    </Card>
  );
}

/** Pressing the selected chip clears the choice. */
function ChoiceField({ name }: { name: ChoiceFieldName }): ReactNode {
  const { playHaptic } = useServices();
  const { field } = useController<ScarfFormValues, ChoiceFieldName>({ name });

  function toggleValue(value: string): void {
    playHaptic('selection');
    field.onChange(value === field.value ? UNSELECTED_VALUES[name] : value);
  }

  return (
    <Field label={FORM_LABELS[name]} role="radiogroup" aria-label={FORM_LABELS[name]}>
      <ChipGroup>
        {FORM_OPTIONS[name].map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === field.value}
            style={name === 'size' && styles.sizeChip}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The six sizes share one row wherever they fit.
  sizeChip: { flexGrow: 1, minWidth: SIZES.chip, maxWidth: 104, paddingHorizontal: SPACING.sm },
});
