import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { computeKeyedHash } from './keyedHash';
import { COLLECTIONS } from '../collections';
import type { SignInContext } from '../context';
import { createRefusal } from '../refusal';

/** `signInStates/{keyed hash of the email address}`. A successful sign-in deletes it. */
export interface SignInState {
  code: { hash: string; expiresAt: number } | null;
  /** When codes were sent, oldest first. */
  sendTimes: number[];
  failureCount: number;
  lockedUntil: number;
}

const INITIAL_STATE: SignInState = { code: null, sendTimes: [], failureCount: 0, lockedUntil: 0 };

export function getSignInStateReference(
  { firestore, hashKey }: Pick<SignInContext, 'firestore' | 'hashKey'>,
  email: string,
): DocumentReference {
  return firestore.collection(COLLECTIONS.signInStates).doc(computeKeyedHash(hashKey, [email]));
}

/** Refuses with `email-locked` while the address is locked at `time`. */
export async function readUnlockedState(
  transaction: Transaction,
  stateReference: DocumentReference,
  time: number,
): Promise<SignInState> {
  const snapshot = await transaction.get(stateReference);
  const state: SignInState = { ...INITIAL_STATE, ...snapshot.data() };
  if (time < state.lockedUntil) throw createRefusal('email-locked', state.lockedUntil - time);
  return state;
}
