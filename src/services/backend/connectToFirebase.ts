import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Backend } from '@silkfold/core/backend/backend';
import { createFirebaseBackend } from '@silkfold/core/firebase/createFirebaseBackend';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}

export function connectToFirebase(options: FirebaseOptions): Backend {
  const app = initializeApp(options);
  return createFirebaseBackend({
    auth: initializeAuth(app, { persistence: createAuthPersistence() }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  });
}
