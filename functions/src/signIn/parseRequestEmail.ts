import { parseEmail } from '@silkfold/core/account/signInInput';
import * as v from 'valibot';

import { parseRequest } from '../refusal';

const requestSchema = v.object({ email: v.pipe(v.unknown(), v.transform(parseEmail), v.string()) });

/** Returns the normalised `data.email`, or refuses with `invalid-email`. */
export function parseRequestEmail(data: unknown): string {
  return parseRequest(requestSchema, data, 'invalid-email').email;
}
