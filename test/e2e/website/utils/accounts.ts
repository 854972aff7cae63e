import { getBucketConfig } from '../../../../dev/backend/config';
import { seedCollection } from '../../../../dev/backend/seedTestAccounts';
import { findOrCreateAccount } from '../../../../functions/src/account/accounts';
import { createS3Bucket } from '../../../../functions/src/media/bucket';
import { getAdminAuth, getAdminFirestore, grantPremium } from '../../../runner/admin';
import { BACKEND_ADDRESS, createTestEmail } from '../../../runner/testBackend';

export { SAMPLE_SCARVES } from '../../../../dev/data/sampleScarves';

export const bucket = createS3Bucket(getBucketConfig(BACKEND_ADDRESS));

export async function writeObject(key, bytes) {
  const url = await bucket.createSignedUrl({ method: 'PUT', key, byteLength: bytes.byteLength });
  const headers = { 'Content-Type': 'image/jpeg' };
  const response = await fetch(url, { method: 'PUT', headers, body: bytes });
  if (!response.ok) throw new Error(`PUT of key "${key}" failed with status ${response.status}`);
}

/** Creates an account on the backend, as if another device had synced `scarves` to it. */
export async function createAccount({
  scarves = [],
  isPremium = false,
  email = createTestEmail(),
} = {}) {
  const firestore = getAdminFirestore();
  const context = { firestore, auth: getAdminAuth(), time: Date.now() };
  const userId = await findOrCreateAccount(context, email);
  if (isPremium) await grantPremium(email);
  const scarfIds = await seedCollection(firestore, { writeObject }, userId, scarves);
  return { email, userId, scarfIds };
}

export async function readDocuments(collectionName, userId) {
  const query = getAdminFirestore().collection(collectionName).where('ownerId', '==', userId);
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Returns scarves named "Scarf 1" to "Scarf `count`", which the default sort keeps in that order. */
export function createNumberedScarves(count) {
  return Array.from({ length: count }, (_, index) => ({
    designName: `Scarf ${index + 1}`,
    acquiredOn: new Date(Date.UTC(2025, 0, -index)).toISOString().slice(0, 10),
  }));
}
