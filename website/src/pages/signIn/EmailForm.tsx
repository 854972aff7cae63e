import {
  getSignInErrorText,
  isRetryableError,
  SIGN_IN_TEXT,
} from '@silkfold/core/account/signInText';
import type { ReactElement } from 'react';

import styles from './SignInForm.module.css';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSignInStore } from '../../hooks/useStores';

interface EmailFormProps {
  emailText: string;
  onChangeEmailText: (emailText: string) => void;
}

export function EmailForm({ emailText, onChangeEmailText }: EmailFormProps): ReactElement {
  const signIn = useSignInStore((state) => state);
  const time = useCurrentTime(10_000);

  return (
    <form
      noValidate
      className={styles.form}
      onSubmit={(event) => {
        event.preventDefault();
        void signIn.requestCode(emailText);
      }}
    >
      <TextField
        label="Email"
        type="email"
        name="email"
        autoComplete="email"
        placeholder={SIGN_IN_TEXT.emailPlaceholder}
        value={emailText}
        error={getSignInErrorText(signIn, time)}
        onChange={(event) => {
          onChangeEmailText(event.target.value);
          signIn.clearError();
        }}
      />
      <Button type="submit" size="large" isBusy={signIn.pendingRequest !== null}>
        {isRetryableError(signIn.error) ? 'Retry' : SIGN_IN_TEXT.sendLabel}
      </Button>
      <p className={styles.hint}>{SIGN_IN_TEXT.emailHint}</p>
    </form>
  );
}
