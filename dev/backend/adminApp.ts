import { initializeApp, type App } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';

import { OFFLINE_ENVIRONMENT, type BackendAddress } from './config';
import { DEV_PROJECT_ID } from './ports';

/** Returns an Admin SDK app for the emulators. That SDK reads their addresses only from process.env. */
export function createAdminApp({ host, ports }: BackendAddress, projectId = DEV_PROJECT_ID): App {
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  });
  return initializeApp({ projectId }, randomUUID());
}
