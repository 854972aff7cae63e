import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Bucket } from './media/bucket';
import type { SignInLimits } from './signIn/limits';

/** What every handler receives. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  /** When the invocation started, in milliseconds since the Unix epoch. */
  time: number;
}

export interface SignInContext extends ServerContext {
  /** The HMAC key for codes, email addresses and caller addresses. */
  hashKey: string;
  limits: SignInLimits;
  callerAddress: string;
}

export interface MediaContext extends ServerContext {
  bucket: Bucket;
}
