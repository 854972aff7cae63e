import { hasScarf } from '@silkfold/core/scarf/schema';
import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../sync/testDevice';

function selectItem(items, index) {
  return items[index % items.length];
}

/** Returns a command that applies `changeScarf` to one of the device's scarves. */
function createScarfCommand(changeScarf) {
  return async ({ device, index }) => {
    const entry = selectItem(device.entries.filter(hasScarf), index);
    if (entry) await changeScarf(device, entry.id);
  };
}

/** Each command has its relative frequency. `index` selects among its possible targets. */
const COMMANDS = {
  addScarf: [2, ({ device, index }) => device.addScarf('Added', { photoCount: index % 3 })],
  editScarf: [
    6,
    createScarfCommand((device, id) => device.editScarf(id, { notes: device.services.createId() })),
  ],
  deleteScarf: [4, createScarfCommand((device, id) => device.deleteScarf(id))],
  addPhoto: [2, createScarfCommand((device, id) => device.addPhoto(id))],
  removePhoto: [
    2,
    createScarfCommand((device, id) =>
      device.editScarf(id, { photos: device.getPhotos(id).slice(1) }),
    ),
  ],
  reversePhotos: [
    2,
    createScarfCommand((device, id) =>
      device.editScarf(id, { photos: device.getPhotos(id).toReversed() }),
    ),
  ],

  startSync: [6, ({ device }) => void device.sync()],
  advanceSync: [8, ({ link, index }) => link.deliverMessages(1 + index)],
  completeSync: [8, ({ device, link }) => Promise.all([device.sync(), link.deliverMessages()])],

  deliverOutOfOrder: [2, ({ link, index }) => link.deliverMessage(index)],
  dropMessage: [3, ({ link, index }) => link.dropMessage(index)],
  delayMessage: [2, ({ link, index }) => link.delayMessage(index)],
  deliverLateMessages: [2, ({ link }) => link.deliverLateMessages()],
  disconnect: [1, ({ device }) => (device.backend.isOffline = true)],
  reconnect: [2, ({ device }) => (device.backend.isOffline = false)],
  killAfterWrites: [2, ({ device, index }) => device.process.killAfterWrites(index % 6)],

  delayCommits: [
    1,
    ({ server, index }) => (server.database.commitDelayMs = selectItem([0, 4 * MINUTE_MS], index)),
  ],
  advanceTime: [5, ({ server }) => server.advanceTime(10 * MINUTE_MS)],
  purgeAfterRetention: [
    3,
    ({ server }) => {
      server.advanceTime(31 * DAY_MS);
      server.purgeDeletedRecords();
    },
  ],
};

export const commandNameArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
);

export async function runCommand(name, context) {
  const [, executeCommand] = COMMANDS[name];
  await executeCommand(context);
}
