import { FORM_LABELS, FORM_PLACEHOLDERS } from '@silkfold/core/scarf/formText';
import type { ScarfFormValues, TextFieldName } from '@silkfold/core/scarf/formValues';
import type { ComponentProps, ReactElement } from 'react';
import { useController, type ControllerRenderProps } from 'react-hook-form';

import { TextField } from '../../components/Field';

interface FieldProps extends ControllerRenderProps<ScarfFormValues, TextFieldName> {
  label: string;
  placeholder: string | undefined;
  error: string | undefined;
}

/** Returns the props that bind a field to the form. A change also validates `rules.deps` again. */
export function useFieldProps(name: TextFieldName, rules?: { deps: TextFieldName }): FieldProps {
  const { field, fieldState } = useController<ScarfFormValues, TextFieldName>({ name, rules });
  return {
    ...field,
    label: FORM_LABELS[name],
    placeholder: FORM_PLACEHOLDERS[name],
    error: fieldState.error?.message,
  };
}

/** It sets no maxLength, which would cut pasted text silently. */
export function FormTextField({
  name,
  ...inputProps
}: ComponentProps<'input'> & { name: TextFieldName }): ReactElement {
  return <TextField {...useFieldProps(name)} autoComplete="off" {...inputProps} />;
}
