import { formatCount } from '../content/counts';

export const SIGN_IN_TEXT = {
  emailPlaceholder: 'you@example.com',
  emailHint: 'We email you six digits. There is no password.',
  sendLabel: 'Send code',
  codeTitle: 'Check your email',
  /** The address follows it. */
  codeInstruction: 'Enter the six digits we sent to',
  codeLabel: 'Six-digit code',
  resendLabel: 'Resend code',
  codeResent: 'We’ve sent you a new code.',
  changeEmailLabel: 'Use a different email',
};

const SIGN_IN_ERROR_TEXT = {
  'missing-email': 'Enter your email address',
  'invalid-email': 'That doesn’t look like an email address',
  'resend-throttled': 'We sent you a code a moment ago. Use that one, or resend shortly.',
  'email-locked': 'Too many attempts.',
  'rate-limited': 'Too many codes have been requested. Please try again later.',
  'mail-unavailable': 'We couldn’t send the email just now. Please try again.',
  'incomplete-code': 'Enter all six digits',
  'invalid-code': 'Code not recognised',
  'expired-code': 'That code has expired. Ask for a new one.',
  unreachable: 'We couldn’t reach Silkfold. Check your connection and try again.',
  'storage-failed': 'We couldn’t save your sign-in. Free up some space, then ask for a new code.',
};

export type SignInError = keyof typeof SIGN_IN_ERROR_TEXT;

export function isSignInError(reason: string): reason is SignInError {
  return reason in SIGN_IN_ERROR_TEXT;
}

/** Returns whether the request that failed with `error` may succeed when repeated unchanged. */
export function isRetryableError(error: SignInError | null): boolean {
  return error === 'unreachable' || error === 'mail-unavailable';
}

/** Returns null when there is no error, or when the lock that it reported has ended by `time`. */
export function getSignInErrorText(
  { error, lockedUntil }: { error: SignInError | null; lockedUntil: number },
  time: number,
): string | null {
  if (error !== 'email-locked') return error && SIGN_IN_ERROR_TEXT[error];
  if (time >= lockedUntil) return null;
  // `time` may be one tick of a countdown old, which must not turn 15 minutes into 16.
  const minuteCount = Math.max(1, Math.round((lockedUntil - time) / 60_000));
  return `${SIGN_IN_ERROR_TEXT[error]} Try again in ${formatCount(minuteCount, 'minute')}.`;
}

/** Formats `remainingMs` as minutes and seconds, such as "Resend in 0:42". */
export function formatResendCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / 1000));
  return `Resend in ${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
