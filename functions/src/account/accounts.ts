import type { Auth } from 'firebase-admin/auth';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { COLLECTIONS } from '../collections';
import type { ServerContext } from '../context';

/**
 * `accounts` decides whose address `email` is. Firebase Auth cannot, because a client can create or
 * change an Auth user with an address that it does not control.
 */
export function createAccountQuery(firestore: Firestore, email: string): Query {
  return firestore.collection(COLLECTIONS.accounts).where('email', '==', email).limit(1);
}

/** Returns the uid for `email`. A deleted account's uid is never reused. */
export async function findOrCreateAccount(context: ServerContext, email: string): Promise<string> {
  const { firestore, auth, time } = context;
  const ownerId = await firestore.runTransaction(async (transaction) => {
    const [account] = (await transaction.get(createAccountQuery(firestore, email))).docs;
    if (account) return account.id;

    const accountReference = firestore.collection(COLLECTIONS.accounts).doc();
    transaction.create(accountReference, { email, createdAt: time });
    return accountReference.id;
  });
  await reconcileAuthUser(auth, ownerId, email);
  return ownerId;
}

/** Makes `uid` the Auth user of `email`, replacing any user that has only one of the two. */
async function reconcileAuthUser(auth: Auth, uid: string, email: string): Promise<void> {
  const { users } = await auth.getUsers([{ uid }, { email }]);
  if (users.some((user) => user.uid === uid && user.email === email)) return;

  await Promise.all(users.map((user) => auth.deleteUser(user.uid)));
  await auth.createUser({ uid, email, emailVerified: true });
}
