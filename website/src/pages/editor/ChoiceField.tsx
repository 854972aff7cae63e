import {
  FORM_LABELS,
  FORM_OPTIONS,
  UNSELECTED_VALUES,
  type ChoiceFieldName,
} from '@silkfold/core/scarf/formText';
import type { ScarfFormValues } from '@silkfold/core/scarf/formValues';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import styles from './ChoiceField.module.css';

/** Toggle buttons, because a radio button cannot be cleared once chosen. */
export function ChoiceField({ name }: { name: ChoiceFieldName }): ReactElement {
  const { field } = useController<ScarfFormValues, ChoiceFieldName>({ name });
  return (
    <fieldset>
      <legend className={styles.legend}>{FORM_LABELS[name]}</legend>
      <div className={styles.chips}>
        {FORM_OPTIONS[name].map(({ value, label }) => (
          <button
            key={value}
            type="button"
            aria-pressed={value === field.value}
            className={styles.chip}
            onClick={() => field.onChange(value === field.value ? UNSELECTED_VALUES[name] : value)}
          >
            {label}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
