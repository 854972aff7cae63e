import type { Backend } from '@silkfold/core/backend/backend';
import { createFirebaseBackend } from '@silkfold/core/firebase/createFirebaseBackend';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  indexedDBLocalPersistence,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { DEV_PROJECT_ID, type BackendPorts } from '../backend/ports';

export interface EmulatorOptions {
  host: string;
  ports: Pick<BackendPorts, 'auth' | 'firestore' | 'functions'>;
  /** Each name has its own session, so several devices can share a process or an origin. */
  appName: string;
  /** Where the session is stored. Defaults to IndexedDB. */
  persistence?: Persistence;
}

export function connectToEmulators(options: EmulatorOptions): Backend {
  const { host, ports, appName, persistence = indexedDBLocalPersistence } = options;
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return createFirebaseBackend({ auth, firestore, functions });
}
