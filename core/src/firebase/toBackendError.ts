import { FirebaseError } from 'firebase/app';
import * as v from 'valibot';

import { BackendError, type BackendErrorReason } from '../backend/BackendError';
import { REFUSAL_REASONS } from '../backend/callables';

const refusalSchema = v.object({
  details: v.object({ reason: v.picklist(REFUSAL_REASONS), retryAfterMs: v.optional(v.number()) }),
});

const REASONS_BY_CODE: Record<string, BackendErrorReason> = {
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'permission-denied': 'permission-denied',
  // Firestore's codes for a request that it cannot accept. Sending it again would not help.
  'failed-precondition': 'permission-denied',
  'invalid-argument': 'permission-denied',
};

/** Any failure that is not a known refusal becomes `unreachable`, which callers retry. */
export function toBackendError(cause: unknown): BackendError {
  if (cause instanceof BackendError) return cause;
  if (v.is(refusalSchema, cause)) {
    const { reason, retryAfterMs } = cause.details;
    return new BackendError(reason, { retryAfterMs, cause });
  }
  const reason = cause instanceof FirebaseError ? REASONS_BY_CODE[cause.code] : undefined;
  return new BackendError(reason ?? 'unreachable', { cause });
}
