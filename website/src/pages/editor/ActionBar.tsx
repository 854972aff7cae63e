import { getSaveNotice } from '@silkfold/core/editor/editorNotices';
import { SAVE_FAILURE_TEXT } from '@silkfold/core/editor/editorText';
import { informationCircleOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useStore } from 'zustand';

import styles from './ActionBar.module.css';
import type { EditorProps } from './useEditorForm';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { useQueryPath } from '../../hooks/useQueryPath';
import { useShortcuts } from '../../hooks/useShortcuts';
import {
  useCollectionStore,
  useEntitlementStore,
  useQueryStore,
  useServices,
} from '../../hooks/useStores';

/** Cancel and Save, with what the user should know about saving. It stays at the bottom of the window. */
export function ActionBar({ editor }: EditorProps): ReactElement {
  const services = useServices();
  const navigate = useNavigate();
  const appendQuery = useQueryPath();
  const { session, status, hasSaveFailed } = useStore(editor);
  const isPremium = useEntitlementStore((state) => state.isPremium);
  const query = useQueryStore((state) => state);
  const storedEntry = useCollectionStore((state) => state.entries.get(session.scarfId));
  const notice = getSaveNotice(session, { ...query, storedEntry, isPremium }, services);

  function cancelEdit(): void {
    void navigate(appendQuery(session.original ? `/scarves/${session.scarfId}` : '/'), {
      replace: true,
    });
  }

  useShortcuts({ Escape: cancelEdit });

  return (
    <div className={styles.bar}>
      {hasSaveFailed && (
        <FieldError>
          {SAVE_FAILURE_TEXT.title}. {SAVE_FAILURE_TEXT.message}
        </FieldError>
      )}
      {!hasSaveFailed && notice && (
        <p role="status" className={styles.notice}>
          <Icon icon={informationCircleOutline} size={18} />
          {notice}
        </p>
      )}
      <div className={styles.buttons}>
        <Button variant="secondary" disabled={status === 'saving'} onClick={cancelEdit}>
          Cancel
        </Button>
        <Button type="submit" isBusy={status === 'saving'}>
          Save
        </Button>
      </div>
    </div>
  );
}
