import type { RefusalDetails, RefusalReason } from '@silkfold/core/backend/callables';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as v from 'valibot';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  'invalid-request': 'invalid-argument',
  unauthenticated: 'unauthenticated',
  'account-deleted': 'permission-denied',
  'invalid-email': 'invalid-argument',
  'resend-throttled': 'resource-exhausted',
  'email-locked': 'resource-exhausted',
  'rate-limited': 'resource-exhausted',
  'mail-unavailable': 'unavailable',
  'invalid-code': 'permission-denied',
  'expired-code': 'failed-precondition',
  'forbidden-key': 'permission-denied',
  'upload-too-large': 'invalid-argument',
  'photo-is-live': 'failed-precondition',
  'invalid-purchase': 'permission-denied',
  'purchase-already-claimed': 'already-exists',
};

export function createRefusal(reason: RefusalReason, retryAfterMs?: number): HttpsError {
  const details: RefusalDetails =
    retryAfterMs === undefined ? { reason } : { reason, retryAfterMs };
  return new HttpsError(ERROR_CODES[reason], `Request refused with reason "${reason}"`, details);
}

/** Refuses with `reason` instead of throwing a validation error, which would log the input. */
export function parseRequest<Output>(
  schema: v.GenericSchema<unknown, Output>,
  data: unknown,
  reason: RefusalReason = 'invalid-request',
): Output {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (!result.success) throw createRefusal(reason);
  return result.output;
}
