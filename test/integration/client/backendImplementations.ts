import { toPendingPhotoDocuments, toScarfDocument } from '@silkfold/core/sync/documentMapping';

import { createTestBackend } from './emulatorDevice';
import { createFakeBackend } from '../../fakes/createFakeBackend';
import { createFakeServer } from '../../fakes/createFakeServer';
import { createTestEmail, readSignInCode } from '../../runner/testBackend';
import { createTestEntry, createTestPhoto } from '../../utils/testEntries';

const fakeServer = createFakeServer();

/** The contract suites run once for each, so that tests on the fake say something about the real one. */
export const BACKEND_IMPLEMENTATIONS = [
  {
    name: 'the fake backend',
    createBackend: () => createFakeBackend(fakeServer),
    readCode: fakeServer.getLatestCode,
  },
  {
    name: 'the Firebase backend',
    createBackend: () => createTestBackend(),
    readCode: readSignInCode,
  },
];

/** Returns the parts of a backend that is signed in to a new account, and that account's `userId` and `email`. */
export async function createSignedInBackend(
  { createBackend, readCode },
  email = createTestEmail(),
) {
  const backend = createBackend();
  await backend.auth.requestCode(email);
  return { ...backend, ...(await backend.auth.verifyCode(email, await readCode(email))) };
}

export function createTestDocuments(ownerId, scarfOverrides = {}) {
  const entry = createTestEntry(scarfOverrides, [createTestPhoto()]);
  const photos = entry.photos.map((photo) => ({ ...photo, syncState: 'pending' }));
  const [photo] = toPendingPhotoDocuments({ ...entry, photos }, ownerId);
  return { scarf: toScarfDocument(entry, ownerId), photo };
}

export function expectRefusal(request, reason) {
  return expect(request).rejects.toMatchObject({ name: 'BackendError', reason });
}
