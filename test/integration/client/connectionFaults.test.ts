import { REQUEST_TIMEOUT_MS } from '@silkfold/core/firebase/sendRequest';
import { once } from 'node:events';
import { createServer, request } from 'node:http';

import { createEmulatorDevice, createTestBackend } from './emulatorDevice';
import { DAY_MS } from '../../node/sync/testDevice';
import {
  BACKEND_HOST,
  BACKEND_PORTS,
  createTestEmail,
  readSignInCode,
} from '../../runner/testBackend';

// Fake timers also discard the 30 s timer that Firebase Auth leaves running after a failed request.
const FAKE_TIMER_OPTIONS = { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] };

let proxy;

afterEach(() => {
  jest.useRealTimers();
  proxy.closeAllConnections();
  proxy.close();
});

/** Returns a device that reaches one emulator through `proxy`, which forwards while `connection.state` is "working". */
async function createProxiedDevice(emulatorName) {
  const connection = { state: 'working' };
  proxy = createServer((incoming, outgoing) => {
    if (connection.state === 'broken') incoming.socket.destroy();
    if (connection.state !== 'working') return;
    const { method, headers, url } = incoming;
    const target = { host: BACKEND_HOST, port: BACKEND_PORTS[emulatorName], path: url };
    incoming.pipe(
      request({ ...target, method, headers, agent: false }, (response) =>
        response.pipe(outgoing.writeHead(response.statusCode, response.headers)),
      ),
    );
  });
  await once(proxy.listen(0, BACKEND_HOST), 'listening');
  const backend = createTestBackend({ [emulatorName]: proxy.address().port });
  return { device: await createEmulatorDevice({ backend }), connection };
}

/** Runs `action`, and skips REQUEST_TIMEOUT_MS once its request has reached the proxy. */
async function runUntilTimeout(action) {
  jest.useFakeTimers(FAKE_TIMER_OPTIONS);
  const result = action();
  await once(proxy, 'request');
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  await result;
  jest.useRealTimers();
}

test('Send code reports a server that never answers as unreachable', async () => {
  const { device, connection } = await createProxiedDevice('functions');
  connection.state = 'unresponsive';

  await runUntilTimeout(() => device.signInState.requestCode(createTestEmail()));

  expect(device.signInState).toMatchObject({ error: 'unreachable', pendingRequest: null });
});

test('a sync with a server that never answers ends as offline, and the next one succeeds', async () => {
  const { device, connection } = await createProxiedDevice('firestore');
  await device.signIn(createTestEmail());
  await device.addScarf('Pending');
  connection.state = 'unresponsive';

  await runUntilTimeout(() => device.sync());
  expect(device.syncState).toMatchObject({
    failure: 'offline',
    isSyncingRecords: false,
    pendingScarfCount: 1,
  });

  connection.state = 'working';
  await device.sync();
  expect(device.syncState).toMatchObject({ failure: null, pendingScarfCount: 0 });
});

test('a code that the server accepted still signs in after the connection broke', async () => {
  const { device, connection } = await createProxiedDevice('auth');
  const email = createTestEmail();
  connection.state = 'broken';
  jest.useFakeTimers(FAKE_TIMER_OPTIONS);
  await device.enterCode(email);
  expect(device.signInState.error).toBe('unreachable');

  connection.state = 'working';
  await device.signInState.verifyCode(await readSignInCode(email));

  expect(device.accountState.session).toMatchObject({ email });
});

test('a token refresh that gets no answer is not taken for an expired session', async () => {
  const { device, connection } = await createProxiedDevice('auth');
  await device.signIn(createTestEmail());
  connection.state = 'broken';
  jest.useFakeTimers({ ...FAKE_TIMER_OPTIONS, now: Date.now() + DAY_MS });

  const error = await device.accountState.deleteAccount().catch((cause) => cause);

  expect(error.reason).toBe('unreachable');
  expect(device.accountState.session).not.toBeNull();
});
