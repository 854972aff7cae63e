import { RESEND_INTERVAL_MS, SIGN_IN_CODE_LENGTH } from '@silkfold/core/backend/callables';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { randomInt } from 'node:crypto';

import { createCodeEmail } from './codeEmail';
import { enforceCallerLimit } from './enforceCallerLimit';
import { computeKeyedHash } from './keyedHash';
import { CODE_LIFETIME_MS } from './limits';
import type { Mailer } from './mailer';
import { parseRequestEmail } from './parseRequestEmail';
import { getSignInStateReference, readUnlockedState, type SignInState } from './signInState';
import type { SignInContext } from '../context';
import { DAY_MS } from '../durations';
import { createRefusal } from '../refusal';

/** Emails a new code. It never reads accounts, so its response cannot reveal whether one exists. */
export async function requestCode(
  context: SignInContext,
  mailer: Mailer,
  data: unknown,
): Promise<null> {
  const { hashKey, time } = context;
  const email = parseRequestEmail(data);
  const stateReference = getSignInStateReference(context, email);
  await enforceCallerLimit(context);
  await reserveSend(context, stateReference);

  const code = generateCode();
  try {
    await mailer.sendEmail(email, createCodeEmail(code));
  } catch (error) {
    logger.error('requestCode could not send the code', error);
    await stateReference.update({ sendTimes: FieldValue.arrayRemove(time) });
    throw createRefusal('mail-unavailable');
  }

  // Stored only after sending, so that a failed resend leaves the previous code valid.
  const storedCode: SignInState['code'] = {
    hash: computeKeyedHash(hashKey, [email, code]),
    expiresAt: time + CODE_LIFETIME_MS,
  };
  await stateReference.set({ code: storedCode, deleteAfter: time + DAY_MS }, { merge: true });
  return null;
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Records the send beforehand in a transaction, so that parallel requests send one email. */
function reserveSend(context: SignInContext, stateReference: DocumentReference): Promise<void> {
  const { firestore, limits, time } = context;
  return firestore.runTransaction(async (transaction) => {
    const state = await readUnlockedState(transaction, stateReference, time);
    const sendTimes = state.sendTimes.filter((sendTime) => sendTime > time - DAY_MS);
    if (sendTimes.length >= limits.maxCodesPerEmailPerDay) {
      throw createRefusal('rate-limited', Math.min(...sendTimes) + DAY_MS - time);
    }
    const resendDelayMs = Math.max(...sendTimes) + RESEND_INTERVAL_MS - time;
    if (resendDelayMs > 0) throw createRefusal('resend-throttled', resendDelayMs);

    transaction.set(stateReference, {
      ...state,
      sendTimes: [...sendTimes, time],
      deleteAfter: time + DAY_MS,
    });
  });
}
