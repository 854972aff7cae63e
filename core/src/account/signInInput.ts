import * as v from 'valibot';

import { SIGN_IN_CODE_LENGTH } from '../backend/callables';
import { normalizeDigits } from '../utils/normalizeDigits';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail(),
  // RFC 5322 allows a domain without a dot, which in a form is always a typing error.
  v.regex(/@.+\./),
);

/** Returns the trimmed, lower-case address, or null when `text` is not one email address. */
export function parseEmail(text: unknown): string | null {
  const result = v.safeParse(emailSchema, text, { abortPipeEarly: true });
  return result.success ? result.output : null;
}

/** Returns at most SIGN_IN_CODE_LENGTH ASCII digits from typed or pasted `text`. */
export function extractCodeDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
