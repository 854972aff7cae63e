import type { Backend } from '@silkfold/core/backend/backend';
import { createFirebaseBackend } from '@silkfold/core/firebase/createFirebaseBackend';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { indexedDBLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

export function connectToFirebase(options: FirebaseOptions): Backend {
  const app = initializeApp(options);
  return createFirebaseBackend({
    // getAuth would also set up pop-up sign-in, which loads a script from Google.
    auth: initializeAuth(app, { persistence: indexedDBLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  });
}
