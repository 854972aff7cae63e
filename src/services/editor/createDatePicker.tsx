import DateTimePicker, {
  DateTimePickerAndroid,
  type BaseProps,
} from '@react-native-community/datetimepicker';
import { toCalendarDate, toLocalDate } from '@silkfold/core/scarf/dates';
import { COLORS } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerOptions, InlineCalendarProps } from './editorServices';

export function createDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? {
        kind: 'dialog',
        openDialog: (options) => DateTimePickerAndroid.open(toNativeProps(options)),
      }
    : { kind: 'inline', Calendar: InlineCalendar };
}

function InlineCalendar({ colorScheme, ...options }: InlineCalendarProps): ReactNode {
  return (
    <DateTimePicker
      {...toNativeProps(options)}
      display="inline"
      themeVariant={colorScheme}
      accentColor={COLORS[colorScheme].primary}
    />
  );
}

/** The native pickers take and return instants in the device's time zone. */
function toNativeProps({ date, minDate, maxDate, onChange }: DatePickerOptions): BaseProps {
  return {
    value: toLocalDate(date),
    // Android clamps the date to 1970 unless minimumDate is set.
    minimumDate: toLocalDate(minDate),
    maximumDate: toLocalDate(maxDate),
    onValueChange: (_event, selectedDate) => onChange(toCalendarDate(selectedDate)),
  };
}
