import { getAcquisitionDateRange } from '@silkfold/core/scarf/formValidation';
import { useState, type ReactElement, type SyntheticEvent } from 'react';

import { useFieldProps } from './FormTextField';
import { TextField } from '../../components/Field';
import { useServices } from '../../hooks/useStores';

export function DateField(): ReactElement {
  const { minDate, maxDate } = getAcquisitionDateRange(useServices().getTime());
  const { value, onChange, ...fieldProps } = useFieldProps('acquiredOn');
  const [initialDate] = useState(value);

  // A partly typed date has the value '' and fires no change event, so it would be saved as no date.
  function readDate({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    onChange(currentTarget.validity.badInput ? 'incomplete' : currentTarget.value);
  }

  return (
    <TextField
      {...fieldProps}
      type="date"
      min={minDate}
      max={maxDate}
      defaultValue={initialDate}
      onChange={readDate}
      onKeyUp={readDate}
    />
  );
}
