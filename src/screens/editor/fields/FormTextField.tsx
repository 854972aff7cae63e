import { FORM_LABELS, FORM_PLACEHOLDERS } from '@silkfold/core/scarf/formText';
import type { ScarfFormValues, TextFieldName } from '@silkfold/core/scarf/formValues';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useFieldFocus } from './FieldFocusContext';
import { TextField, type TextFieldProps } from '../../../components/TextField';

export interface FormTextFieldProps extends Omit<TextFieldProps, 'label'> {
  name: TextFieldName;
  /** The field that the return key moves to. */
  nextName?: TextFieldName;
}

/** It sets no maxLength, which would cut pasted text silently. */
export function FormTextField({
  name,
  nextName,
  ...textFieldProps
}: FormTextFieldProps): ReactNode {
  const { field, fieldState } = useController<ScarfFormValues, TextFieldName>({ name });
  const { inputs, setActiveName } = useFieldFocus();
  return (
    <TextField
      ref={(input) => void inputs.set(name, input)}
      label={FORM_LABELS[name]}
      placeholder={FORM_PLACEHOLDERS[name]}
      value={field.value}
      error={fieldState.error?.message}
      autoComplete="off"
      // Names are often foreign words, which autocorrection would replace.
      autoCorrect={false}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : undefined}
      onSubmitEditing={() => nextName && inputs.get(nextName)?.focus()}
      onFocus={() => setActiveName(name)}
      onChangeText={field.onChange}
      {...textFieldProps}
    />
  );
}
