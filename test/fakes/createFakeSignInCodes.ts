import { parseEmail } from '@silkfold/core/account/signInInput';
import { BackendError } from '@silkfold/core/backend/BackendError';
import { RESEND_INTERVAL_MS } from '@silkfold/core/backend/callables';
import { randomInt } from 'node:crypto';

import {
  CODE_LIFETIME_MS,
  LOCK_DURATION_MS,
  MAX_FAILURE_COUNT,
} from '../../functions/src/signIn/limits';

/** The emailed codes of the fake server. No code starts with 0, so "000000" is always wrong. */
export function createFakeSignInCodes(getTime: () => number) {
  const inbox: { email: string; code: string }[] = [];
  const stateByEmail = new Map();

  function getUnlockedState(emailText: string) {
    const email = parseEmail(emailText);
    if (email === null) throw new BackendError('invalid-email');
    if (!stateByEmail.has(email)) {
      stateByEmail.set(email, { email, code: null, sentAt: 0, failureCount: 0, lockedUntil: 0 });
    }
    const state = stateByEmail.get(email);
    const retryAfterMs = state.lockedUntil - getTime();
    if (retryAfterMs > 0) throw new BackendError('email-locked', { retryAfterMs });
    return state;
  }

  return {
    inbox,
    sendCode(emailText: string) {
      const state = getUnlockedState(emailText);
      const retryAfterMs = state.sentAt + RESEND_INTERVAL_MS - getTime();
      if (retryAfterMs > 0) throw new BackendError('resend-throttled', { retryAfterMs });
      Object.assign(state, { code: String(randomInt(100_000, 1_000_000)), sentAt: getTime() });
      inbox.push({ email: state.email, code: state.code });
    },
    /** Returns the normalised address. */
    consumeCode(emailText: string, code: string): string {
      const state = getUnlockedState(emailText);
      if (state.code === null) throw new BackendError('expired-code');
      if (getTime() - state.sentAt >= CODE_LIFETIME_MS) throw new BackendError('expired-code');
      if (code === state.code) {
        stateByEmail.delete(state.email);
        return state.email;
      }
      state.failureCount += 1;
      if (state.failureCount < MAX_FAILURE_COUNT) throw new BackendError('invalid-code');
      Object.assign(state, { failureCount: 0, lockedUntil: getTime() + LOCK_DURATION_MS });
      throw new BackendError('email-locked', { retryAfterMs: LOCK_DURATION_MS });
    },
  };
}
