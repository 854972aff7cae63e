import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

/** Created by an entry point, which chooses the project and where the session is persisted. */
export interface FirebaseInstances {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}
