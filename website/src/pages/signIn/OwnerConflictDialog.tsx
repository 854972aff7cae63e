import { getOwnerConflictText } from '@silkfold/core/account/accountText';
import type { OwnerConflict } from '@silkfold/core/account/ownerConflict';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { useAccountAction } from '../../hooks/useAccountAction';
import { useAccountStore } from '../../hooks/useStores';

/** Unlike the phone, it does not offer to add the other account's scarves, since computers are shared. */
export function OwnerConflictDialog({ conflict }: { conflict: OwnerConflict }): ReactElement {
  const resolveOwnerConflict = useAccountStore((state) => state.resolveOwnerConflict);
  const { isBusy, errorText, runAction } = useAccountAction();
  const text = getOwnerConflictText(conflict, 'website');

  const message = (
    <>
      <p>{text.message}</p>
      <Notice tone={conflict.unsyncedScarfCount > 0 ? 'warning' : 'info'}>
        {text.removeMessage}
      </Notice>
      {errorText && <Notice tone="error">{errorText}</Notice>}
    </>
  );
  return (
    <ConfirmDialog
      title={text.title}
      message={message}
      confirmLabel={text.removeLabel}
      isDestructive
      isBusy={isBusy}
      onConfirm={() => runAction(() => resolveOwnerConflict('remove'))}
      onCancel={() => runAction(() => resolveOwnerConflict('cancel'))}
    />
  );
}
