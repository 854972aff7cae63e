import { createStore, type StoreApi } from 'zustand/vanilla';

import { extractCodeDigits, parseEmail } from '../account/signInInput';
import { isSignInError, type SignInError } from '../account/signInText';
import type { AuthClient, AuthUser } from '../backend/backend';
import { BackendError } from '../backend/BackendError';
import { RESEND_INTERVAL_MS, SIGN_IN_CODE_LENGTH } from '../backend/callables';
import type { CoreServices } from '../services';

type SignInRequest = 'request-code' | 'verify-code';

interface SignInProgress {
  /** The address that the code was sent to; null until then. */
  email: string | null;
  /** The time from which another code may be requested. */
  resendAvailableAt: number;
  /** The time at which the lock after too many wrong codes ends. */
  lockedUntil: number;
  pendingRequest: SignInRequest | null;
  error: SignInError | null;
}

/** No action rejects: a failure sets `error`. */
export interface SignInState extends SignInProgress {
  /** Returns true when a code has been sent to the address, by this call or within the resend interval. */
  requestCode: (emailText: string) => Promise<boolean>;
  /** Returns true once the account store has a session or an owner conflict. */
  verifyCode: (codeText: string) => Promise<boolean>;
  clearError: () => void;
  resetSignIn: () => void;
}

const INITIAL_PROGRESS: SignInProgress = {
  email: null,
  resendAvailableAt: 0,
  lockedUntil: 0,
  pendingRequest: null,
  error: null,
};

export function createSignInStore(
  { backend, getTime }: CoreServices,
  startSession: (user: AuthUser) => Promise<void>,
): StoreApi<SignInState> {
  function reportError(error: SignInError): false {
    store.setState({ error });
    return false;
  }

  function reportFailure(error: unknown): false {
    if (!(error instanceof BackendError)) return reportError('storage-failed');
    if (error.reason === 'email-locked') {
      store.setState({ lockedUntil: getTime() + (error.retryAfterMs ?? 0) });
    }
    if (error.reason === 'expired-code') store.setState({ resendAvailableAt: 0 });
    return reportError(isSignInError(error.reason) ? error.reason : 'unreachable');
  }

  async function runRequest(
    pendingRequest: SignInRequest,
    sendRequest: (auth: AuthClient) => Promise<void>,
  ): Promise<boolean> {
    // Autofill and a tap can submit together, and a repeated wrong code would cost two attempts.
    if (backend === null || store.getState().pendingRequest !== null) return false;
    store.setState({ pendingRequest, error: null, lockedUntil: 0 });
    try {
      await sendRequest(backend.auth);
      return true;
    } catch (error) {
      return reportFailure(error);
    } finally {
      store.setState({ pendingRequest: null });
    }
  }

  async function requestCode(emailText: string): Promise<boolean> {
    const email = parseEmail(emailText);
    if (email === null) return reportError(emailText.trim() ? 'invalid-email' : 'missing-email');
    return runRequest('request-code', async (auth) => {
      try {
        await auth.requestCode(email);
        store.setState({ email, resendAvailableAt: getTime() + RESEND_INTERVAL_MS });
      } catch (error) {
        if (!(error instanceof BackendError) || error.reason !== 'resend-throttled') throw error;
        const resendAvailableAt = getTime() + (error.retryAfterMs ?? RESEND_INTERVAL_MS);
        store.setState({ email, resendAvailableAt, error: error.reason });
      }
    });
  }

  async function verifyCode(codeText: string): Promise<boolean> {
    const { email } = store.getState();
    const code = extractCodeDigits(codeText);
    if (email === null) return false;
    if (code.length < SIGN_IN_CODE_LENGTH) return reportError('incomplete-code');
    return runRequest('verify-code', async (auth) => {
      const user = await auth.verifyCode(email, code);
      try {
        await startSession(user);
      } catch (error) {
        await auth.signOut();
        throw error;
      }
      store.setState(INITIAL_PROGRESS);
    });
  }

  const store = createStore<SignInState>((setState) => ({
    ...INITIAL_PROGRESS,
    requestCode,
    verifyCode,
    clearError: () => setState({ error: null }),
    resetSignIn: () => setState(INITIAL_PROGRESS),
  }));
  return store;
}
