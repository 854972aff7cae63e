import { createAccountStorage } from '@silkfold/core/account/accountStorage';
import { getMediaKey } from '@silkfold/core/backend/mediaKeys';
import { restoreSession } from '@silkfold/core/editor/storedSession';
import { entitlementSchema } from '@silkfold/core/premium/entitlement';
import * as v from 'valibot';

import { createSignedInDevice, createTestServer } from './sync/testDevice';
import { createFakeBackend } from '../fakes/createFakeBackend';
import { createFakeCoreServices } from '../fakes/createFakeCoreServices';
import { createFakeStorage } from '../fakes/createFakeStorage';
import deviceValues from '../fixtures/device-values-v1.json';
import documents from '../fixtures/firestore-documents-v1.json';
import { loadTestStores } from '../utils/loadTestStores';

describe('version 1 device values', () => {
  function loadFixture() {
    const values = new Map(
      Object.entries(deviceValues).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    return loadTestStores({
      services: createFakeCoreServices({
        storage: createFakeStorage(values),
        backend: createFakeBackend(createTestServer()),
      }),
    });
  }

  it('open with every scarf and photo row unchanged', async () => {
    const expectedEntries = Object.entries(deviceValues)
      .filter(([key]) => key.startsWith('scarf:'))
      .map(([, value]) => value.data);

    const { stores } = await loadFixture();

    expect([...stores.collection.getState().entries.values()]).toEqual(expectedEntries);
  });

  it('open with the settings', async () => {
    const { stores } = await loadFixture();

    expect(stores.settings.getState().settings).toEqual(deviceValues.settings.data);
  });

  it('open with the session', async () => {
    const { stores } = await loadFixture();

    expect(stores.account.getState().session).toEqual(deviceValues.account.data.session);
  });

  it('open with the owner and the sync cursor', async () => {
    const { services } = await loadFixture();

    expect(await createAccountStorage(services.storage).readAccount()).toEqual(
      deviceValues.account.data,
    );
  });

  it('open with the purchase of the device, which a sign-out stores again', async () => {
    const { stores, services } = await loadFixture();

    await stores.account.getState().signOut();

    expect(JSON.parse(services.storage.values.get('entitlements')).data).toEqual({
      ...deviceValues.entitlements.data,
      account: null,
    });
  });

  it('open with the entitlement of the account', async () => {
    const { stores } = await loadFixture();

    expect(stores.entitlement.getState().activeEntitlement).toEqual(
      deviceValues.entitlements.data.account.entitlement,
    );
  });

  it('open with the unsaved form', async () => {
    const { services } = await loadFixture();

    expect(await restoreSession(services, async () => [])).toEqual(deviceValues.editorSession.data);
  });
});

describe('version 1 Firestore documents', () => {
  async function pullDocuments(scarfDocument, photoDocuments = []) {
    const server = createTestServer();
    server.database.setDocument('scarves', scarfDocument);
    photoDocuments.forEach((document) => server.database.setDocument('photos', document));
    return { server, device: await createSignedInDevice(server) };
  }

  it.each(['scarf', 'deletedScarf'])('pull the %s with every field', async (name) => {
    const { device } = await pullDocuments(documents[name]);

    expect({ ...device.getEntry(documents[name].id).scarf, schemaVersion: 1 }).toMatchObject(
      documents[name],
    );
  });

  it('pull the photo with every field that a device stores', async () => {
    const { ownerId, schemaVersion, scarfId, remoteKey, ...expectedFields } = documents.photo;

    const { device } = await pullDocuments(documents.scarf, [documents.photo]);

    expect(device.getPhotos(scarfId)).toMatchObject([expectedFields]);
  });

  it('have the media key that the client derives', () => {
    expect(getMediaKey({ ...documents.photo, photoId: documents.photo.id }, 'full')).toBe(
      documents.photo.remoteKey,
    );
  });

  it('remove a scarf through its tombstone', async () => {
    const { server, device } = await pullDocuments({
      ...documents.deletedScarf,
      id: documents.tombstone.id,
    });
    server.database.setDocument('scarves', documents.tombstone);

    await device.sync();

    expect(device.entries).toEqual([]);
  });

  it('open the entitlement', () => {
    expect(v.parse(entitlementSchema, documents.entitlement)).toEqual(documents.entitlement);
  });
});
