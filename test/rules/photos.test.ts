import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
  OTHER_USER_ID,
  OWNER_ID,
  setUpRulesEnvironment,
  writeRecord,
} from './setUpRulesEnvironment';
import { createPhotoDocument } from './testDocuments';

const { clients } = setUpRulesEnvironment();

function writePhoto(photo) {
  return writeRecord(clients.owner, 'photos', photo);
}

async function storePhoto(overrides) {
  const photo = createPhotoDocument(OWNER_ID, overrides);
  await writePhoto(photo);
  return photo;
}

test.each([
  { scarfId: '..' },
  { order: -1 },
  { order: 0.5 },
  { width: 0 },
  { height: '1536' },
  { localUri: 'file:///photo.jpg' },
])('refuses %j', (overrides) => assertFails(storePhoto(overrides)));

test('refuses a remoteKey under another uid', () => {
  const photo = createPhotoDocument(OTHER_USER_ID);
  return assertFails(writePhoto({ ...photo, ownerId: OWNER_ID }));
});

test('refuses a changed scarfId', async () => {
  const { id } = await storePhoto();
  await assertFails(storePhoto({ id, updatedAt: 3000 }));
});

test('accepts a removal with a lesser version than the live photo', async () => {
  const photo = await storePhoto();
  await assertSucceeds(writePhoto({ ...photo, updatedAt: 1000, deletedAt: 1000 }));
});

describe('a removed photo', () => {
  test('refuses a live photo with a greater version', async () => {
    const photo = await storePhoto({ deletedAt: 2000 });
    await assertFails(writePhoto({ ...photo, updatedAt: 3000, deletedAt: null }));
  });

  test('refuses a removal with a lesser version', async () => {
    const photo = await storePhoto({ deletedAt: 2000 });
    await assertFails(writePhoto({ ...photo, updatedAt: 1000 }));
  });

  test('accepts a removal with a greater version', async () => {
    const photo = await storePhoto({ deletedAt: 2000 });
    await assertSucceeds(writePhoto({ ...photo, updatedAt: 3000 }));
  });
});
