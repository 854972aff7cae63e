import type { Firestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { COLLECTIONS } from '../collections';
import { createRefusal } from '../refusal';

/** Returns the uid of a caller who signed in with a code and whose account still exists. */
export async function authenticateCaller(
  firestore: Firestore,
  caller: CallableRequest['auth'],
): Promise<string> {
  if (caller?.token.firebase.sign_in_provider !== 'custom') throw createRefusal('unauthenticated');

  // An ID token stays valid for up to an hour after its account is deleted.
  const account = await firestore.collection(COLLECTIONS.accounts).doc(caller.uid).get();
  if (!account.exists) throw createRefusal('account-deleted');
  return caller.uid;
}
