import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { findLanHost } from './lanHost';
import { printBackendSummary, printClientSummary } from './printSummary';
import { createShutdownSignal, runMain, startProcess, type RunningProcess } from './processes';
import { assertPortsFree } from '../backend/assertPortsFree';
import { LOOPBACK_HOST, PROJECT_DIRECTORY } from '../backend/config';
import type { RunningEmulators } from '../backend/emulators/startEmulators';
import { DEV_PORTS, METRO_PORT, WEBSITE_PORT } from '../backend/ports';
import { describeMissingPrerequisites } from '../backend/prerequisites';
import { startBackend } from '../backend/startBackend';

interface LaunchOptions {
  isLan: boolean;
  includesClients: boolean;
  host: string;
  bindHost: string;
}

async function main(): Promise<number> {
  const options = parseLaunchOptions();
  if (options.includesClients) {
    await assertPortsFree(options.bindHost, { Metro: METRO_PORT, website: WEBSITE_PORT });
  }
  const shutdownSignal = createShutdownSignal();
  shutdownSignal.addEventListener('abort', () => console.log('\nStopping…'));
  const backend = await startDevBackend(options);
  if (shutdownSignal.aborted) {
    await backend?.stopProcess();
    return 0;
  }

  const clients = options.includesClients ? startClients(options) : [];
  if (options.includesClients) printClientSummary(options.host);
  if (backend) printBackendSummary(options.host, backend);
  console.log(
    options.isLan
      ? '\nAnyone on this network can read and change the dev data. Press Ctrl-C to stop.\n'
      : '\nFor a phone, use npm run dev:lan. Press Ctrl-C to stop.\n',
  );

  // Expo reads Ctrl-C as a key and exits by itself, so the exit of any child stops the others.
  const children = backend ? [...clients, backend] : clients;
  const exitCode = await Promise.race([
    once(shutdownSignal, 'abort').then(() => 0),
    ...children.map((child) => child.exited),
  ]);
  if (backend) console.log('Saving the dev data…');
  await Promise.all(children.map((child) => child.stopProcess()));
  return shutdownSignal.aborted ? 0 : exitCode;
}

function parseLaunchOptions(): LaunchOptions {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      host: { type: 'string' },
      'backend-only': { type: 'boolean', default: false },
    },
  });
  if (values.host && !values.lan) throw new Error('--host needs --lan; use npm run dev:lan');
  return {
    isLan: values.lan,
    includesClients: !values['backend-only'],
    host: values.lan ? (values.host ?? findLanHost(networkInterfaces())) : LOOPBACK_HOST,
    // The emulators have no access control, so they listen on the network only on request.
    bindHost: values.lan ? '0.0.0.0' : LOOPBACK_HOST,
  };
}

/** Returns null when a prerequisite is missing and the clients can still run. */
async function startDevBackend(options: LaunchOptions): Promise<RunningEmulators | null> {
  const missingPrerequisites = await describeMissingPrerequisites();
  if (missingPrerequisites) {
    if (!options.includesClients) throw new Error(missingPrerequisites);
    console.warn(`${missingPrerequisites}\nThe app will work as a guest, without sign-in or sync.`);
    return null;
  }

  console.log('Starting the backend, which takes about 20 seconds…');
  const { host, bindHost } = options;
  const dataDirectory = path.join(PROJECT_DIRECTORY, '.dev-data');
  return startBackend(
    { name: 'dev', host, bindHost, ports: DEV_PORTS, dataDirectory },
    ({ to, subject }) => console.log(`Mail for ${to}: ${subject}`),
  );
}

function startClients({ isLan, host, bindHost }: LaunchOptions): RunningProcess[] {
  const expoArgs = ['start', 'dev', isLan ? '--lan' : '--localhost', `--port=${METRO_PORT}`];
  const viteArgs = [
    '--config=dev/website/vite.config.ts',
    `--host=${bindHost}`,
    `--port=${WEBSITE_PORT}`,
    '--strictPort',
    '--logLevel=warn',
    '--clearScreen=false',
  ];
  return [
    startProcess('expo', expoArgs, {
      cwd: PROJECT_DIRECTORY,
      env: {
        // The app looks for the backend on the host that Metro advertises.
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // Otherwise Expo writes a tsconfig.json into dev/, which the root one already covers.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        BROWSER: 'none',
      },
    }),
    // Only Expo reads the keyboard.
    startProcess('vite', viteArgs, {
      cwd: PROJECT_DIRECTORY,
      stdio: ['pipe', 'inherit', 'inherit'],
    }),
  ];
}

runMain(main);
