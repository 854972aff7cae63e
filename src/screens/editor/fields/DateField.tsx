import { formatCalendarDate, toCalendarDate } from '@silkfold/core/scarf/dates';
import { FORM_LABELS } from '@silkfold/core/scarf/formText';
import { getAcquisitionDateRange } from '@silkfold/core/scarf/formValidation';
import type { ScarfFormValues } from '@silkfold/core/scarf/formValues';
import { SIZES, SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useFieldFocus } from './FieldFocusContext';
import { Button } from '../../../components/Button';
import { Field, useInputStyles } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/AppContext';
import { useTheme } from '../../../context/ThemeContext';
import { layoutStyles } from '../../../theme/layout';

export function DateField(): ReactNode {
  const inputStyles = useInputStyles();
  const { colorScheme } = useTheme();
  const { datePicker, region, getTime } = useServices();
  const { inputs } = useFieldFocus();
  const { field, fieldState } = useController<ScarfFormValues, 'acquiredOn'>({
    name: 'acquiredOn',
  });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const hasDate = field.value !== '';
  const dateText = hasDate ? formatCalendarDate(field.value, region.locale) : 'Choose a date';
  const pickerOptions = {
    date: field.value || toCalendarDate(getTime()),
    ...getAcquisitionDateRange(getTime()),
    onChange: field.onChange,
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (datePicker.kind === 'dialog') return datePicker.openDialog(pickerOptions);
    // The calendar reports no change when its preselected day is pressed, so that day is entered now.
    field.onChange(pickerOptions.date);
    setIsCalendarOpen(!isCalendarOpen);
  }

  function clearDate(): void {
    field.onChange('');
    setIsCalendarOpen(false);
  }

  return (
    <Field label={FORM_LABELS.acquiredOn} error={fieldState.error?.message}>
      <View ref={(view) => void inputs.set('acquiredOn', view)} collapsable={false}>
        <Touchable
          aria-label="Acquisition date"
          accessibilityValue={{ text: dateText }}
          style={[
            inputStyles.box,
            styles.date,
            isCalendarOpen && inputStyles.focused,
            fieldState.invalid && inputStyles.invalid,
          ]}
          onPress={openPicker}
        >
          <Icon name="calendar-outline" size={18} />
          <Text
            variant="input"
            color={hasDate ? 'text' : 'textSecondary'}
            style={layoutStyles.fill}
          >
            {dateText}
          </Text>
        </Touchable>
        {hasDate && (
          <Touchable aria-label="Clear the date" style={styles.clear} onPress={clearDate}>
            <Icon name="close-circle" size={19} color="textSecondary" />
          </Touchable>
        )}
      </View>
      {datePicker.kind === 'inline' && isCalendarOpen && (
        <>
          <datePicker.Calendar {...pickerOptions} colorScheme={colorScheme} />
          <Button
            label="Done"
            variant="text"
            isCompact
            style={styles.done}
            onPress={() => setIsCalendarOpen(false)}
          />
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: SIZES.input },
  clear: {
    position: 'absolute',
    right: 0,
    width: SIZES.input,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { alignSelf: 'flex-end' },
});
