import { signInWithCustomToken, signOut, type User } from 'firebase/auth';

import { callFunction } from './callFunction';
import type { FirebaseInstances } from './firebaseInstances';
import { sendRequest } from './sendRequest';
import type { AuthClient, AuthUser } from '../backend/backend';

// The server deletes every document and photo before it responds.
const DELETE_ACCOUNT_TIMEOUT_MS = 120_000;

export function createAuthClient(instances: FirebaseInstances): AuthClient {
  const { auth } = instances;
  // A code works once, so its token is kept for a retry until the sign-in that follows succeeds.
  let verification: { email: string; code: string; token: string } | null = null;

  return {
    async requestCode(email) {
      await callFunction(instances, 'requestCode', { email });
    },
    async verifyCode(email, code) {
      if (verification?.email !== email || verification.code !== code) {
        const response = await callFunction(instances, 'verifyCode', { email, code });
        verification = { email, code, token: response.token };
      }
      const { token } = verification;
      const { user } = await sendRequest(() => signInWithCustomToken(auth, token));
      verification = null;
      return toAuthUser(user);
    },
    async getCurrentUser() {
      await sendRequest(() => auth.authStateReady());
      return auth.currentUser && toAuthUser(auth.currentUser);
    },
    signOut: () => sendRequest(() => signOut(auth)),
    async deleteAccount() {
      await callFunction(instances, 'deleteAccount', null, DELETE_ACCOUNT_TIMEOUT_MS);
      await sendRequest(() => signOut(auth));
    },
  };
}

function toAuthUser({ uid, email }: User): AuthUser {
  return { userId: uid, email: email ?? '' };
}
