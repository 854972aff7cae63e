import type { EditorSession } from '@silkfold/core/editor/editorSession';
import { createEditorStore, type EditorState } from '@silkfold/core/editor/editorStore';
import { startSessionAutosave } from '@silkfold/core/editor/storedSession';
import type { ScarfFields } from '@silkfold/core/scarf/fields';
import { createScarfResolver } from '@silkfold/core/scarf/formValidation';
import type { ScarfFormValues } from '@silkfold/core/scarf/formValues';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useStore, type StoreApi } from 'zustand';

import { useServices, useStores } from '../../context/AppContext';

const EditorContext = createContext<StoreApi<EditorState> | null>(null);

/** Provides the form and the store of one edit. Only the first `session` is used. */
export function EditorProvider({
  session,
  children,
}: {
  session: EditorSession;
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const stores = useStores();
  const [editor] = useState(() => createEditorStore(session, services, stores));
  const form = useForm<ScarfFormValues, unknown, ScarfFields>({
    defaultValues: session.values,
    resolver: createScarfResolver(services),
    shouldFocusError: false,
  });

  useEffect(() => startSessionAutosave(editor, services.storage), [editor, services]);
  useEffect(() => void editor.getState().resumeImport(), [editor]);
  useEffect(() => {
    const { setValues } = editor.getState();
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => setValues(values),
    });
  }, [editor, form]);

  return (
    <EditorContext value={editor}>
      <FormProvider {...form}>{children}</FormProvider>
    </EditorContext>
  );
}

export function useEditor(): StoreApi<EditorState> {
  const editor = useContext(EditorContext);
  if (editor === null)
    throw new Error('EditorContext is null; expected an EditorProvider ancestor');
  return editor;
}

export function useEditorStore<Selected>(selector: (state: EditorState) => Selected): Selected {
  return useStore(useEditor(), selector);
}
