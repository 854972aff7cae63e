import { FieldValue } from 'firebase-admin/firestore';

import { computeKeyedHash } from './keyedHash';
import { COLLECTIONS } from '../collections';
import type { SignInContext } from '../context';
import { HOUR_MS } from '../durations';
import { createRefusal } from '../refusal';

/** Counts this request, and refuses it when the caller has exceeded the limit for this clock hour. */
export async function enforceCallerLimit(context: SignInContext): Promise<void> {
  const { firestore, hashKey, callerAddress, limits, time } = context;
  const windowEnd = (Math.floor(time / HOUR_MS) + 1) * HOUR_MS;
  const counterReference = firestore
    .collection(COLLECTIONS.rateLimits)
    .doc(computeKeyedHash(hashKey, [callerAddress, windowEnd]));

  // Incrementing before reading never undercounts, and takes no lock as a transaction would.
  await counterReference.set(
    { requestCount: FieldValue.increment(1), deleteAfter: windowEnd },
    { merge: true },
  );
  const counter = await counterReference.get();
  if (counter.get('requestCount') > limits.maxRequestsPerCallerPerHour) {
    throw createRefusal('rate-limited', windowEnd - time);
  }
}
