import { SIGN_IN_CODE_LENGTH, type Callables } from '@silkfold/core/backend/callables';
import type { HttpsError } from 'firebase-functions/https';
import { timingSafeEqual } from 'node:crypto';
import * as v from 'valibot';

import { enforceCallerLimit } from './enforceCallerLimit';
import { computeKeyedHash } from './keyedHash';
import { LOCK_DURATION_MS, MAX_FAILURE_COUNT } from './limits';
import { parseRequestEmail } from './parseRequestEmail';
import { getSignInStateReference, readUnlockedState } from './signInState';
import { findOrCreateAccount } from '../account/accounts';
import type { SignInContext } from '../context';
import { createRefusal, parseRequest } from '../refusal';

const requestSchema = v.object({
  code: v.pipe(v.string(), v.trim(), v.digits(), v.length(SIGN_IN_CODE_LENGTH)),
});

/** Exchanges an emailed code for a custom token, and creates the account on its first sign-in. */
export async function verifyCode(
  context: SignInContext,
  data: unknown,
): Promise<Callables['verifyCode']['response']> {
  const email = parseRequestEmail(data);
  const { code } = parseRequest(requestSchema, data, 'invalid-code');
  await enforceCallerLimit(context);

  const refusal = await consumeCode(context, email, code);
  if (refusal) throw refusal;

  const ownerId = await findOrCreateAccount(context, email);
  return { token: await context.auth.createCustomToken(ownerId) };
}

/** Returns a wrong code's refusal instead of throwing it, which would roll back the failure count. */
function consumeCode(
  context: SignInContext,
  email: string,
  code: string,
): Promise<HttpsError | null> {
  const { firestore, hashKey, time } = context;
  const stateReference = getSignInStateReference(context, email);
  const codeHash = computeKeyedHash(hashKey, [email, code]);

  return firestore.runTransaction(async (transaction) => {
    const state = await readUnlockedState(transaction, stateReference, time);
    // A retry after a lost response finds no code, and only a new one can succeed.
    if (state.code === null || time >= state.code.expiresAt) return createRefusal('expired-code');

    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(state.code.hash))) {
      transaction.delete(stateReference);
      return null;
    }
    const failureCount = state.failureCount + 1;
    if (failureCount < MAX_FAILURE_COUNT) {
      transaction.update(stateReference, { failureCount });
      return createRefusal('invalid-code');
    }
    transaction.update(stateReference, { failureCount: 0, lockedUntil: time + LOCK_DURATION_MS });
    return createRefusal('email-locked', LOCK_DURATION_MS);
  });
}
