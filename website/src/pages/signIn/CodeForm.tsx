import {
  formatResendCountdown,
  getSignInErrorText,
  SIGN_IN_TEXT,
} from '@silkfold/core/account/signInText';
import { SIGN_IN_CODE_LENGTH } from '@silkfold/core/backend/callables';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { useRef, useState, type ReactElement } from 'react';

import { CodeInput } from './CodeInput';
import styles from './SignInForm.module.css';
import { Button } from '../../components/Button';
import { showToast } from '../../components/toastStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSignInStore, useStores } from '../../hooks/useStores';

export function CodeForm({ email }: { email: string }): ReactElement {
  const stores = useStores();
  const signIn = useSignInStore((state) => state);
  const time = useCurrentTime(1000);
  const inputRef = useRef<HTMLInputElement>(null);
  const [code, setCode] = useState('');
  const isLocked = time < signIn.lockedUntil;
  const resendDelayMs = Math.max(signIn.resendAvailableAt, signIn.lockedUntil) - time;

  async function submitCode(submittedCode: string): Promise<void> {
    const isAccepted = await signIn.verifyCode(submittedCode);
    // Selecting a refused code lets the next one be typed or pasted over it.
    if (!isAccepted && submittedCode.length === SIGN_IN_CODE_LENGTH) inputRef.current?.select();
  }

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    signIn.clearError();
    if (newCode.length === SIGN_IN_CODE_LENGTH) void submitCode(newCode);
  }

  async function resendCode(): Promise<void> {
    if (!(await signIn.requestCode(email))) return;
    setCode('');
    inputRef.current?.focus();
    const isThrottled = stores.signIn.getState().error === 'resend-throttled';
    if (!isThrottled) showToast({ message: SIGN_IN_TEXT.codeResent });
  }

  return (
    <form
      className={styles.form}
      onSubmit={(event) => {
        event.preventDefault();
        void submitCode(code);
      }}
    >
      <p className={styles.instruction}>
        {SIGN_IN_TEXT.codeInstruction} <strong>{email}</strong>
      </p>
      <CodeInput
        ref={inputRef}
        code={code}
        errorText={getSignInErrorText(signIn, time)}
        isReadOnly={isLocked || signIn.pendingRequest !== null}
        onChange={changeCode}
      />
      <Button
        type="submit"
        size="large"
        disabled={isLocked}
        isBusy={signIn.pendingRequest === 'verify-code'}
      >
        {signIn.error === 'unreachable' && code !== '' ? 'Retry' : ACTION_LABELS.signIn}
      </Button>
      <div className={styles.secondaryActions}>
        {resendDelayMs > 0 ? (
          <p className={styles.countdown}>{formatResendCountdown(resendDelayMs)}</p>
        ) : (
          <Button
            variant="text"
            size="small"
            isBusy={signIn.pendingRequest === 'request-code'}
            onClick={() => void resendCode()}
          >
            {SIGN_IN_TEXT.resendLabel}
          </Button>
        )}
        <Button variant="text" size="small" onClick={signIn.resetSignIn}>
          {SIGN_IN_TEXT.changeEmailLabel}
        </Button>
      </div>
    </form>
  );
}
