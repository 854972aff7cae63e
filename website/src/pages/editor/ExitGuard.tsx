import { selectIsDirty } from '@silkfold/core/editor/editorStore';
import { getDiscardText } from '@silkfold/core/editor/editorText';
import { useCallback, type ReactNode } from 'react';
import { Navigate, useBeforeUnload, useBlocker } from 'react-router';
import { useStore } from 'zustand';

import type { EditorProps } from './useEditorForm';
import { ConfirmDialog } from '../../components/Dialog';
import { useQueryPath } from '../../hooks/useQueryPath';

const SAVED_STATE = { isSaved: true };

/** Confirms any way out of the page while there are changes, and opens the scarf once it is saved. */
export function ExitGuard({ editor }: EditorProps): ReactNode {
  const appendQuery = useQueryPath();
  const savedScarfId = useStore(editor, (state) => state.savedScarfId);
  const isNewScarf = useStore(editor, (state) => state.session.original === null);
  const isDirty = useCallback(() => selectIsDirty(editor.getState()), [editor]);
  const blocker = useBlocker(isDirty);

  useBeforeUnload((event) => {
    if (isDirty()) event.preventDefault();
  });

  function discardAndLeave(): void {
    void editor.getState().discardEdit();
    blocker.proceed?.();
  }

  if (savedScarfId !== null) {
    return <Navigate to={appendQuery(`/scarves/${savedScarfId}`)} replace state={SAVED_STATE} />;
  }
  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        {...getDiscardText(isNewScarf)}
        isDestructive
        onConfirm={discardAndLeave}
        onCancel={blocker.reset}
      />
    )
  );
}
