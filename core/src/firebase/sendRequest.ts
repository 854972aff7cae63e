import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';

import { toBackendError } from './toBackendError';

export const REQUEST_TIMEOUT_MS = 30_000;

const TOKEN_REJECTION_CODES = ['unauthenticated', 'functions/unauthenticated'];

/** Rejects with BackendError when `send` fails or exceeds `timeoutMs`, which also aborts `signal`. */
export async function sendRequest<Result>(
  send: (signal: AbortSignal) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  // The Firebase SDKs take no signal, so the timeout races them.
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new Error(`No response within timeoutMs ${timeoutMs}`)),
    );
  });
  try {
    return await Promise.race([send(controller.signal), timeout]);
  } catch (error) {
    throw toBackendError(error);
  } finally {
    clearTimeout(timer);
  }
}

/** Like sendRequest, with a valid ID token. Only a refused token refresh counts as an expired session. */
export function sendAuthenticatedRequest<Result>(
  auth: Auth,
  send: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return sendRequest(async () => {
    await auth.authStateReady();
    const user = auth.currentUser;
    // The Functions SDK ignores a failed refresh and sends the call without a token.
    await user?.getIdToken();
    try {
      return await send();
    } catch (error) {
      if (user === null || !isTokenRejection(error)) throw error;
      // The SDK checks expiry against the device clock, which may have been set back.
      await user.getIdToken(true);
      return send();
    }
  }, timeoutMs);
}

function isTokenRejection(error: unknown): boolean {
  return error instanceof FirebaseError && TOKEN_REJECTION_CODES.includes(error.code);
}
