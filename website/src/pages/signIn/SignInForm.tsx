import { SIGN_OUT_NOTICES } from '@silkfold/core/account/accountText';
import { useState, type ReactElement } from 'react';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { OwnerConflictDialog } from './OwnerConflictDialog';
import { Notice } from '../../components/Notice';
import { useAccountStore, useSignInStore } from '../../hooks/useStores';

/** Asks for an email address, and then for the code that was sent to it. */
export function SignInForm(): ReactElement {
  const { lastEmail, signOutReason, ownerConflict } = useAccountStore((state) => state);
  const recipientEmail = useSignInStore((state) => state.email);
  const [emailText, setEmailText] = useState(lastEmail ?? '');
  const signOutNotice = signOutReason && SIGN_OUT_NOTICES[signOutReason];

  if (recipientEmail !== null) return <CodeForm email={recipientEmail} />;
  return (
    <>
      {signOutNotice && (
        <Notice tone="warning" title={signOutNotice.title}>
          {signOutNotice.message}
        </Notice>
      )}
      <EmailForm emailText={emailText} onChangeEmailText={setEmailText} />
      {ownerConflict && <OwnerConflictDialog conflict={ownerConflict} />}
    </>
  );
}
