// Precedence is restated here, so that a fault in the client's comparison cannot hide itself.
export function isNewerVersion(left, right) {
  return left.updatedAt === right.updatedAt
    ? left.revisionId > right.revisionId
    : left.updatedAt > right.updatedAt;
}

function hasPhotoPrecedence(left, right) {
  const isRemoved = left.deletedAt !== null;
  return isRemoved === (right.deletedAt !== null) ? isNewerVersion(left, right) : isRemoved;
}

function isDowngrade(previousEntry, entry) {
  if (!previousEntry?.scarf) return false;
  return (
    isNewerVersion(previousEntry.scarf, entry.scarf) ||
    previousEntry.photos.some((previousPhoto) => {
      const photo = entry.photos.find(({ id }) => id === previousPhoto.id);
      return !photo || hasPhotoPrecedence(previousPhoto, photo);
    })
  );
}

/** Records the winning version of every record that any device has ever written to its storage. */
export function createHistory() {
  const scarves = new Map();
  const photos = new Map();
  const newestVersions = new Map();
  const downgradedEntries = [];
  const acceptedPhotoIds = new Set();

  function recordVersion(winners, record, hasPrecedence) {
    const winner = winners.get(record.id);
    if (!winner || hasPrecedence(record, winner)) winners.set(record.id, record);
  }

  function recordEntry(entry) {
    if (entry.scarf) recordVersion(scarves, entry.scarf, isNewerVersion);
    for (const photo of entry.photos) {
      recordVersion(photos, { ...photo, scarfId: entry.id }, hasPhotoPrecedence);
    }
    for (const record of [entry.scarf, ...entry.photos].filter(Boolean)) {
      recordVersion(newestVersions, { ...record, id: entry.id }, isNewerVersion);
    }
  }

  return {
    scarves,
    /** By scarf id, the greatest version of the scarf or of any of its photos. */
    newestVersions,
    /** The photos that have reached the server in any version. */
    acceptedPhotoIds,
    /** The writes that replaced a record with one of lower precedence. */
    downgradedEntries,
    listPhotos: (scarfId) => [...photos.values()].filter((photo) => photo.scarfId === scarfId),
    observeStorage(storage) {
      const { setItems } = storage;
      const storedEntries = new Map();
      storage.setItems = (items) => {
        for (const { key, value } of items.filter((item) => item.key.startsWith('scarf:'))) {
          const entry = JSON.parse(value).data;
          recordEntry(entry);
          if (isDowngrade(storedEntries.get(key), entry) && storage.values.has(key)) {
            downgradedEntries.push(entry);
          }
          storedEntries.set(key, entry);
        }
        return setItems(items);
      };
    },
    observeDatabase(database) {
      const { writeBatch } = database;
      database.writeBatch = (userId, batch) => {
        writeBatch(userId, batch);
        batch.photos.forEach((photo) => acceptedPhotoIds.add(photo.id));
      };
    },
  };
}
