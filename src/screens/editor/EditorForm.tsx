import type { ScarfFields } from '@silkfold/core/scarf/fields';
import {
  FORM_FIELD_NAMES,
  type FormFieldName,
  type ScarfFormValues,
} from '@silkfold/core/scarf/formValues';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useFormContext, type FieldErrors } from 'react-hook-form';
import { StyleSheet, View, type HostInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useEditorStore } from './EditorContext';
import { EditorHeader } from './EditorHeader';
import { FieldFocusContext } from './fields/FieldFocusContext';
import { SaveNotice } from './SaveNotice';
import { useServices } from '../../context/AppContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { layoutStyles } from '../../theme/layout';

/** Keeps an input's error or suggestions above the keyboard. */
const KEYBOARD_OFFSET = 96;
/** Keeps an input's label in view. */
const ERROR_SCROLL_OFFSET = 56;

/** The header and the scrolling body of the editor. A failed Save scrolls to the first error. */
export function EditorForm({ children }: { children: ReactNode }): ReactNode {
  const { playHaptic } = useServices();
  const bottomInset = useBottomInset();
  const { handleSubmit } = useFormContext<ScarfFormValues, unknown, ScarfFields>();
  const saveEdit = useEditorStore((state) => state.saveEdit);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [inputs] = useState(() => new Map<FormFieldName, HostInstance | null>());
  const [activeName, setActiveName] = useState<FormFieldName | null>(null);
  const fieldFocus = useMemo(() => ({ inputs, activeName, setActiveName }), [inputs, activeName]);

  function showFirstError(errors: FieldErrors<ScarfFormValues>): void {
    playHaptic('error');
    const name = FORM_FIELD_NAMES.find((fieldName) => errors[fieldName]);
    const input = name && inputs.get(name);
    if (!input || !contentRef.current) return;
    // An animated scroll would compete with the keyboard's own adjustment.
    input.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - ERROR_SCROLL_OFFSET, animated: false }),
    );
    input.focus();
  }

  return (
    <FieldFocusContext value={fieldFocus}>
      <EditorHeader onSave={() => handleSubmit(saveEdit, showFirstError)()} />
      <SaveNotice />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[layoutStyles.column, styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </FieldFocusContext>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingTop: SPACING.xs } });
