import { randomUUID } from 'node:crypto';

import { LOOPBACK_HOST } from '../../dev/backend/config';
import { getBackendPorts } from '../../dev/backend/ports';

export const BACKEND_HOST = LOOPBACK_HOST;

/** The test runner sets SILKFOLD_BACKEND. Without it, tests use a running `npm run dev:backend`. */
export const BACKEND_PORTS = getBackendPorts(process.env.SILKFOLD_BACKEND);

export const BACKEND_ADDRESS = { host: BACKEND_HOST, ports: BACKEND_PORTS };

/** Tests share one backend, so each signs in with an address of its own. */
export function createTestEmail() {
  return `test-${randomUUID()}@example.com`;
}

/** Returns the messages that the inbox received for `email`, newest first. */
export async function readMessages(email) {
  const response = await fetch(`http://${BACKEND_HOST}:${BACKEND_PORTS.inbox}/api/messages`);
  return (await response.json()).filter((message) => message.to === email);
}

/** Returns the newest code for `email`. The inbox has it by the time requestCode answers. */
export async function readSignInCode(email) {
  const [message] = await readMessages(email);
  if (!message) throw new Error(`The inbox has no message for email "${email}"`);
  return message.text.match(/\d{6}/)[0];
}

export function createWrongCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}
