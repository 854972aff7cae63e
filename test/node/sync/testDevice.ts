import { DEFAULT_SCARF_FIELDS, pickScarfFields } from '@silkfold/core/scarf/fields';
import { createPhotoFileNames, getLivePhotos } from '@silkfold/core/scarf/photos';
import { setImmediate } from 'node:timers';

import { createTestProcess } from './testProcess';
import { createFakeBackend } from '../../fakes/createFakeBackend';
import { createFakeCoreServices } from '../../fakes/createFakeCoreServices';
import { createFakeServer } from '../../fakes/createFakeServer';
import { getDesignNames, storeTestEntries } from '../../utils/testEntries';

export const EMAIL = 'ada@example.com';
export const OTHER_EMAIL = 'grace@example.com';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const runningDevices = new Set<TestDevice>();

export function stopTestDevices() {
  runningDevices.forEach((device) => device.process.kill());
  runningDevices.clear();
}

afterEach(stopTestDevices);

/** Returns a server whose clock advances by 1 ms on each reading, so that a later edit is always later. */
export function createTestServer() {
  let time = Date.UTC(2026, 0, 5, 9);
  return createFakeServer(() => (time += 1));
}

/** The real stores on fake services, with the actions of a user. */
class TestDevice {
  constructor(services) {
    this.services = services;
    this.backend = services.backend;
  }

  get stores() {
    return this.process.stores;
  }

  get accountState() {
    return this.stores.account.getState();
  }

  get signInState() {
    return this.stores.signIn.getState();
  }

  get syncState() {
    return this.stores.sync.getState();
  }

  get entries() {
    return [...this.stores.collection.getState().entries.values()];
  }

  /** The names of the scarves that the collection shows, sorted. */
  get designNames() {
    return getDesignNames(this.stores.query.getState().sortedEntries).sort();
  }

  get fileNames() {
    return [...this.services.photoFiles.files.keys()].sort();
  }

  getEntry(id) {
    return this.stores.collection.getState().entries.get(id);
  }

  getPhotos(id) {
    return getLivePhotos(this.getEntry(id));
  }

  /** Returns the content of the scarf's full images, which is the name each file was created with. */
  getPhotoContents(id) {
    return this.getPhotos(id).map((photo) => {
      const file = this.services.photoFiles.files.get(photo.fileName);
      return file ? new TextDecoder().decode(file.bytes) : null;
    });
  }

  async restart() {
    this.process?.kill();
    this.process = createTestProcess(this.services);
    runningDevices.add(this);
    await this.stores.loadState();
  }

  /** Enters the emailed code, without waiting for the first sync. */
  async enterCode(email = EMAIL) {
    await this.signInState.requestCode(email);
    await this.signInState.verifyCode(await this.services.server.getLatestCode(email));
  }

  async signIn(email = EMAIL) {
    await this.enterCode(email);
    await this.sync();
  }

  /** Syncs records and photos. */
  sync() {
    return this.syncState.retryPhotos();
  }

  async createPhoto() {
    const id = this.services.createId();
    const fileNames = createPhotoFileNames(id);
    for (const fileName of Object.values(fileNames)) {
      await this.services.photoFiles.writeFile(fileName, new TextEncoder().encode(fileName));
    }
    return { id, width: 1200, height: 1200, ...fileNames };
  }

  async addScarf(designName, { photoCount = 0 } = {}) {
    return this.stores.collection.getState().saveScarf({
      scarfId: this.services.createId(),
      original: null,
      fields: { ...DEFAULT_SCARF_FIELDS, designName },
      photos: await Promise.all(Array.from({ length: photoCount }, () => this.createPhoto())),
    });
  }

  /** Returns the function that saves the editor. */
  openEditor(scarfId) {
    const fields = pickScarfFields(this.getEntry(scarfId).scarf);
    const originalPhotos = this.getPhotos(scarfId);
    const original = { fields, photoIds: originalPhotos.map((photo) => photo.id) };
    return ({ photos = originalPhotos, ...changes }) =>
      this.stores.collection
        .getState()
        .saveScarf({ scarfId, original, fields: { ...fields, ...changes }, photos });
  }

  editScarf(id, changes) {
    return this.openEditor(id)(changes);
  }

  async addPhoto(id) {
    await this.editScarf(id, { photos: [...this.getPhotos(id), await this.createPhoto()] });
  }

  deleteScarf(id) {
    return this.stores.collection.getState().deleteScarves([id]);
  }
}

export async function createGuestDevice(
  server,
  { entries = [], clockOffsetMs = 0, ...overrides } = {},
) {
  const services = createFakeCoreServices({
    server,
    backend: createFakeBackend(server),
    getTime: () => server.getTime() + clockOffsetMs,
    ...overrides,
  });
  await storeTestEntries(services, entries);
  const device = new TestDevice(services);
  await device.restart();
  return device;
}

export async function createSignedInDevice(server, { email = EMAIL, ...options } = {}) {
  const device = await createGuestDevice(server, options);
  await device.signIn(email);
  return device;
}

/** Returns two devices that have synced one scarf, named "Original", and whose cursors have passed it. */
export async function createSyncedDevices({ photoCount = 0 } = {}) {
  const server = createTestServer();
  const deviceA = await createSignedInDevice(server);
  const scarfId = await deviceA.addScarf('Original', { photoCount });
  await deviceA.sync();
  server.advanceTime(HOUR_MS);
  await deviceA.sync();
  const deviceB = await createSignedInDevice(server);
  return { server, deviceA, deviceB, scarfId };
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

/** Resolves when the sync in progress has transferred its photos, without starting another. */
export function waitForSync(device) {
  return new Promise((resolve) => {
    device.stores.sync.subscribe((state, previousState) => {
      if (previousState.isTransferringPhotos && !state.isTransferringPhotos) resolve();
    });
  });
}

/** Deletes the scarf on `device`, and runs the server's purge 31 days later. */
export async function deleteAndPurgeScarf(device, scarfId) {
  const { server } = device.services;
  await device.deleteScarf(scarfId);
  await device.sync();
  server.advanceTime(31 * DAY_MS);
  server.purgeDeletedRecords();
}

/** Returns the names of the requests that `device` makes during `action`. */
export async function recordRequests(device, action = () => device.sync()) {
  const startIndex = device.backend.requests.length;
  await action();
  return device.backend.requests.slice(startIndex);
}

export function countRequests(requests, name) {
  return requests.filter((request) => request === name).length;
}

/** Waits until all work that needs no timer or held response is done. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
