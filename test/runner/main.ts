import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertPortsFree } from '../../dev/backend/assertPortsFree';
import { LOOPBACK_HOST } from '../../dev/backend/config';
import { TEST_CLIENT_PORTS, TEST_PORTS } from '../../dev/backend/ports';
import { describeMissingPrerequisites } from '../../dev/backend/prerequisites';
import { startBackend } from '../../dev/backend/startBackend';
import { createShutdownSignal, runMain, startProcess } from '../../dev/launcher/processes';

// Selects TEST_PORTS in Node, in the website's dev entry and in the app's dev entry.
const TEST_ENVIRONMENT = {
  SILKFOLD_BACKEND: 'test',
  VITE_SILKFOLD_BACKEND: 'test',
  EXPO_PUBLIC_SILKFOLD_BACKEND: 'test',
};

/** Runs the command in this process's arguments against a temporary backend, and returns its exit code. */
async function main() {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Usage: node --import tsx test/runner/main.ts COMMAND [ARGS...]');
  const missingPrerequisites = await describeMissingPrerequisites();
  if (missingPrerequisites) throw new Error(missingPrerequisites);
  await assertPortsFree(LOOPBACK_HOST, TEST_CLIENT_PORTS);

  const shutdownSignal = createShutdownSignal();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'silkfold-test-data-'));
  process.once('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));
  const backend = await startBackend({
    name: 'test',
    host: LOOPBACK_HOST,
    bindHost: LOOPBACK_HOST,
    ports: TEST_PORTS,
    dataDirectory,
  });

  try {
    shutdownSignal.throwIfAborted();
    const tests = startProcess(command, args, { env: TEST_ENVIRONMENT });
    shutdownSignal.addEventListener('abort', tests.stopProcess);
    return await tests.exited;
  } finally {
    await backend.stopProcess();
  }
}

runMain(main);
