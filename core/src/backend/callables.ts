import type { Entitlement } from '../premium/entitlement';

export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_INTERVAL_MS = 60_000;
export const MAX_KEYS_PER_REQUEST = 100;
export const MAX_UPLOAD_BYTE_LENGTH = 10 * 1024 * 1024;

/** A signed PUT accepts only `Content-Type: image/jpeg` and exactly `byteLength` bytes. */
export type SigningRequest =
  { method: 'GET'; key: string } | { method: 'PUT'; key: string; byteLength: number };

/** The request and response of each callable Cloud Function. */
export interface Callables {
  requestCode: { request: { email: string }; response: null };
  verifyCode: { request: { email: string; code: string }; response: { token: string } };
  createSignedUrls: {
    request: { requests: SigningRequest[] };
    /** `urls` follows the order of `requests`. A PUT without a live photo document gets null. */
    response: { urls: (string | null)[]; expiresInMs: number };
  };
  deleteMedia: { request: { keys: string[] }; response: null };
  claimEntitlement: { request: { purchaseRef: string }; response: Entitlement };
  deleteAccount: { request: null; response: null };
}

export const REFUSAL_REASONS = [
  'invalid-request',
  'unauthenticated',
  'account-deleted',
  'invalid-email',
  'resend-throttled',
  'email-locked',
  'rate-limited',
  'mail-unavailable',
  'invalid-code',
  'expired-code',
  'forbidden-key',
  'upload-too-large',
  'photo-is-live',
  'invalid-purchase',
  'purchase-already-claimed',
] as const;

export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** The `details` of a refused call. Throttles and locks include `retryAfterMs`. */
export interface RefusalDetails {
  reason: RefusalReason;
  retryAfterMs?: number;
}
