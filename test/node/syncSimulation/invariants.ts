import { getMediaKey } from '@silkfold/core/backend/mediaKeys';
import { getLivePhotos } from '@silkfold/core/scarf/photos';
import { deriveRecoveryId } from '@silkfold/core/scarf/recoveryId';
import { isDeepStrictEqual } from 'node:util';

import { isNewerVersion } from './createHistory';

function listTombstones(server) {
  return server.database.listDocuments('scarves').filter((scarf) => scarf.isTombstone);
}

/** Returns the synced content of each record by id. */
function summarizeRecords(records) {
  return Object.fromEntries(
    records.map(({ id, updatedAt, revisionId, deletedAt, notes, order }) => [
      id,
      { updatedAt, revisionId, deletedAt, notes, order },
    ]),
  );
}

export function expectNothingPending({ devices }) {
  for (const device of devices) {
    expect(device.syncState).toMatchObject({
      failure: null,
      unsyncedScarfCount: 0,
      missingPhotoCount: 0,
    });
  }
}

/** The server and every device hold exactly the winning version of each record that was not purged. */
export function expectWinningVersions({ server, history, devices }) {
  const purgedIds = listTombstones(server).map((tombstone) => tombstone.id);
  const expectedRecords = summarizeRecords(
    [...history.scarves.values()]
      .filter((scarf) => !purgedIds.includes(scarf.id))
      .flatMap((scarf) => [scarf, ...history.listPhotos(scarf.id)]),
  );
  const documents = ['scarves', 'photos'].flatMap((name) => server.database.listDocuments(name));
  expect(summarizeRecords(documents.filter((document) => !document.isTombstone))).toEqual(
    expectedRecords,
  );
  for (const { entries } of devices) {
    expect(summarizeRecords(entries.flatMap((entry) => [entry.scarf, ...entry.photos]))).toEqual(
      expectedRecords,
    );
  }
}

/** Returns each tombstone with the winning version of its scarf, and of its recovered copy if it has one. */
function listPurges({ server, history }) {
  return listTombstones(server).map((tombstone) => ({
    tombstone,
    scarf: history.scarves.get(tombstone.id),
    recoveredScarf: history.scarves.get(deriveRecoveryId(tombstone.id)),
  }));
}

/** An edit made after a purged deletion continues under the recovery id. */
export function expectLaterEditsRecovered({ server, history }) {
  const purges = listPurges({ server, history }).filter(({ scarf, tombstone }) =>
    isNewerVersion(scarf, tombstone),
  );
  for (const { scarf, recoveredScarf } of purges) {
    expect(recoveredScarf?.updatedAt).toBeGreaterThanOrEqual(scarf.updatedAt);
  }
}

/** A photo added after a purged deletion continues under its recovery id. */
export function expectLaterPhotosRecovered({ server, history }) {
  for (const tombstone of listTombstones(server)) {
    const expectedPhotoIds = history
      .listPhotos(tombstone.id)
      .filter((photo) => isNewerVersion(photo, tombstone))
      .filter((photo) => photo.deletedAt === null && !history.acceptedPhotoIds.has(photo.id))
      .map((photo) => deriveRecoveryId(photo.id));
    const recoveredPhotos = history.listPhotos(deriveRecoveryId(tombstone.id));
    expect(recoveredPhotos.map((photo) => photo.id)).toEqual(
      expect.arrayContaining(expectedPhotoIds),
    );
  }
}

/** A purged scarf returns only if it, or one of its photos, changed after the deletion. */
export function expectOnlyLaterWorkRecovered({ server, history }) {
  const purges = listPurges({ server, history }).filter(({ recoveredScarf }) => recoveredScarf);
  for (const { tombstone } of purges) {
    expect(isNewerVersion(history.newestVersions.get(tombstone.id), tombstone)).toBe(true);
  }
}

/** Each live photo has the same two files on the server and on every device. */
export function expectPhotoBytes({ server, devices }) {
  for (const device of devices) {
    const mismatchedFiles = device.entries.flatMap(listMediaFiles).filter(({ key, fileName }) => {
      const file = device.services.photoFiles.files.get(fileName);
      return !file || !isDeepStrictEqual(file.bytes, server.media.get(key));
    });
    expect(mismatchedFiles).toEqual([]);
  }
}

function listMediaFiles(entry) {
  return getLivePhotos(entry).flatMap((photo) => {
    const identity = { ownerId: entry.scarf.ownerId, scarfId: entry.id, photoId: photo.id };
    return [
      { key: getMediaKey(identity, 'full'), fileName: photo.fileName },
      { key: getMediaKey(identity, 'thumbnail'), fileName: photo.thumbnailFileName },
    ];
  });
}
