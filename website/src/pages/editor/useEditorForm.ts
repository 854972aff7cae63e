import { createEditorSession } from '@silkfold/core/editor/editorSession';
import {
  createEditorStore,
  selectIsDirty,
  type EditorState,
} from '@silkfold/core/editor/editorStore';
import { deleteAbandonedFiles } from '@silkfold/core/editor/storedSession';
import type { ScarfFields } from '@silkfold/core/scarf/fields';
import { createScarfResolver } from '@silkfold/core/scarf/formValidation';
import type { ScarfFormValues } from '@silkfold/core/scarf/formValues';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useStore, type StoreApi } from 'zustand';

import { useServices, useSettingsStore, useStores } from '../../hooks/useStores';
import { browserPhotoEncoder } from '../../services/browserPhotoEncoder';
import { hasUnsavedEdit, registerUnsavedEdit } from '../../services/unsavedEdits';

export interface EditorProps {
  editor: StoreApi<EditorState>;
}

/** Starts an edit of `entry`, or of a new scarf when it is null. Only the first `entry` is used. */
export function useEditorForm(
  entry: ScarfEntry | null,
): EditorProps & { form: UseFormReturn<ScarfFormValues, unknown, ScarfFields> } {
  const services = useServices();
  const stores = useStores();
  const defaultCurrency = useSettingsStore((state) => state.settings.defaultCurrency);
  const [session] = useState(() => createEditorSession(entry, defaultCurrency, services));
  const [editor] = useState(() =>
    createEditorStore(session, { ...services, photoEncoder: browserPhotoEncoder }, stores),
  );
  const form = useForm<ScarfFormValues, unknown, ScarfFields>({
    defaultValues: session.values,
    resolver: createScarfResolver(services),
  });
  const isDirty = useStore(editor, selectIsDirty);

  useEffect(() => (isDirty ? registerUnsavedEdit() : undefined), [isDirty]);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => editor.getState().setValues(values),
      }),
    [editor, form],
  );
  useEffect(() => {
    // A tab that was closed during an edit leaves photo files, which look like those of an open edit.
    async function deleteFilesOfClosedTabs(): Promise<void> {
      if (!(await hasUnsavedEdit())) await deleteAbandonedFiles(services, stores.repository);
    }
    // A failed cleanup runs again with the next edit.
    deleteFilesOfClosedTabs().catch(() => undefined);
  }, [services, stores]);

  return { editor, form };
}
