import { v5 as uuidv5 } from 'uuid';

import { runCommand } from './commands';
import { createHistory } from './createHistory';
import { createManualLink } from './createManualLink';
import {
  createSignedInDevice,
  createTestServer,
  flushPromises,
  syncInOrder,
} from '../sync/testDevice';

// A recovery can take two syncs, and its photos a third to reach the other devices.
const FINAL_SYNC_ROUND_COUNT = 3;

async function createDevices(server, history, clockOffsetsMs) {
  let idCount = 0;
  const createId = () => uuidv5(String((idCount += 1)), uuidv5.URL);
  const devices = [];
  for (const clockOffsetMs of clockOffsetsMs) {
    const device = await createSignedInDevice(server, { clockOffsetMs, createId });
    history.observeStorage(device.services.storage);
    devices.push(device);
  }
  // Few scarves, shared from the start, make conflicts frequent.
  await devices[0].addScarf('Shared', { photoCount: 2 });
  await syncInOrder(...devices);
  return devices.map((device) => ({ device, link: createManualLink(device.backend) }));
}

/** Runs `steps` on the real stores, then ends every fault and lets the devices sync. */
export async function runSchedule({ clockOffsetsMs, steps }) {
  const server = createTestServer();
  const history = createHistory();
  history.observeDatabase(server.database);
  const clients = await createDevices(server, history, clockOffsetsMs);

  for (const { name, deviceIndex, index } of steps) {
    const { device, link } = clients[deviceIndex];
    await runCommand(name, { server, device, link, index });
    await flushPromises();
    if (!device.process.isAlive()) await device.restart();
  }

  for (const { device, link } of clients) {
    device.backend.isOffline = false;
    link.deliverLateMessages();
    await link.deliverMessages();
    await device.restart();
  }
  for (let roundIndex = 0; roundIndex < FINAL_SYNC_ROUND_COUNT; roundIndex += 1) {
    for (const client of clients) await runCommand('completeSync', client);
  }
  return { server, history, devices: clients.map((client) => client.device) };
}
