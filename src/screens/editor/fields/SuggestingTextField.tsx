import { getSuggestions, type SuggestionField } from '@silkfold/core/editor/suggestions';
import type { ScarfFormValues } from '@silkfold/core/scarf/formValues';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFieldFocus } from './FieldFocusContext';
import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { Chip } from '../../../components/Chip';
import { useQueryStore } from '../../../hooks/useStores';

/** A text field that offers the values already in the collection. */
export function SuggestingTextField({
  name,
  nextName,
}: { name: SuggestionField } & Pick<FormTextFieldProps, 'nextName'>): ReactNode {
  const { control, setValue } = useFormContext<ScarfFormValues>();
  const typedText = useWatch({ control, name });
  const entries = useQueryStore((state) => state.sortedEntries);
  const { activeName } = useFieldFocus();
  const suggestions = activeName === name ? getSuggestions(entries, name, typedText) : [];

  return (
    <View>
      <FormTextField name={name} nextName={nextName} autoCapitalize="words" />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              icon="time-outline"
              label={suggestion}
              onPress={() => setValue(name, suggestion, { shouldValidate: true })}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // One row fits above the keyboard. It scrolls to the edges of the card.
  scrollView: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm },
  suggestions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
