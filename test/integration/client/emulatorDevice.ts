import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import { devSwitches } from '../../../dev/controls/devSwitches';
import { createEmulatorBackend } from '../../../dev/firebase/createEmulatorBackend';
import { createGuestDevice } from '../../node/sync/testDevice';
import { BACKEND_HOST, BACKEND_PORTS, readSignInCode } from '../../runner/testBackend';

// The SDK logs every refusal, and these tests cause them on purpose.
setLogLevel('silent');

afterEach(() => devSwitches.setState({ isOffline: false }));
afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Returns the real adapters with a session of their own. `ports` overrides those of the emulators. */
export function createTestBackend(ports = {}) {
  return createEmulatorBackend({
    host: BACKEND_HOST,
    ports: { ...BACKEND_PORTS, ...ports },
    appName: randomUUID(),
    persistence: inMemoryPersistence,
  });
}

/** Returns a guest's device whose real stores use the real adapters. */
export function createEmulatorDevice(options = {}) {
  const server = { getTime: () => Date.now(), getLatestCode: readSignInCode };
  return createGuestDevice(server, { backend: createTestBackend(), ...options });
}

export async function createSignedInEmulatorDevice(email, options) {
  const device = await createEmulatorDevice(options);
  await device.signIn(email);
  return device;
}
