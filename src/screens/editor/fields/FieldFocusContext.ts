import type { FormFieldName } from '@silkfold/core/scarf/formValues';
import { createContext, useContext } from 'react';
import type { HostInstance } from 'react-native';

interface FieldFocus {
  inputs: Map<FormFieldName, HostInstance | null>;
  /** The field that was focused last. It persists after blur, so that the layout does not shift during a press. */
  activeName: FormFieldName | null;
  setActiveName: (name: FormFieldName) => void;
}

export const FieldFocusContext = createContext<FieldFocus | null>(null);

export function useFieldFocus(): FieldFocus {
  const fieldFocus = useContext(FieldFocusContext);
  if (fieldFocus === null)
    throw new Error('FieldFocusContext is null; expected an EditorForm ancestor');
  return fieldFocus;
}
