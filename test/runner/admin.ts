import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { BACKEND_ADDRESS } from './testBackend';
import { createAdminApp } from '../../dev/backend/adminApp';
import { setPremium } from '../../functions/src/operator/setPremium';

let adminApp = null;

function getAdminApp() {
  adminApp ??= createAdminApp(BACKEND_ADDRESS);
  return adminApp;
}

export function getAdminFirestore() {
  return getFirestore(getAdminApp());
}

export function getAdminAuth() {
  return getAuth(getAdminApp());
}

/** Call in afterAll; an open connection keeps the test process running. */
export async function closeAdminApp() {
  await getAdminFirestore().terminate();
  await deleteApp(getAdminApp());
  adminApp = null;
}

export function grantPremium(email, validUntil = null) {
  const context = { firestore: getAdminFirestore(), time: Date.now() };
  return setPremium(context, { email, isPremium: true, validUntil });
}
