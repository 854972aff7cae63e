import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { writeEmulatorProject } from './writeEmulatorProject';
import type { RunningProcess } from '../../launcher/processes';
import { getFunctionUrl, OFFLINE_ENVIRONMENT, type BackendConfig } from '../config';
import { DEV_PROJECT_ID } from '../ports';

const READY_FILE_NAME = 'ready';
const POLL_INTERVAL_MS = 200;

// The CLI runs this once the emulators are up, and exports and stops them when it exits. It exits
// when its stdin closes, which also happens if this process is killed, so no emulator is orphaned.
const KEEP_ALIVE_COMMAND = `node -e "fs.writeFileSync('${READY_FILE_NAME}', ''); process.stdin.resume()"`;

export interface RunningEmulators extends RunningProcess {
  logFilePath: string;
}

export async function startEmulators(config: BackendConfig): Promise<RunningEmulators> {
  const projectDirectory = await writeEmulatorProject(config);
  const logFilePath = path.join(projectDirectory, 'emulators.log');
  const cli = spawnFirebaseCli(config, projectDirectory, logFilePath);
  const exited = once(cli, 'exit').then(() => cli.exitCode ?? 1);

  async function stopProcess(): Promise<void> {
    cli.stdin?.end();
    await exited;
  }

  const isRunning = (): boolean => cli.exitCode === null && cli.signalCode === null;
  while (isRunning() && !existsSync(path.join(projectDirectory, READY_FILE_NAME))) {
    await sleep(POLL_INTERVAL_MS);
  }
  if (!isRunning() || !(await areFunctionsLoaded(config))) {
    await stopProcess();
    throw new Error(`The Firebase emulators failed to start:\n${readFileSync(logFilePath)}`);
  }
  return { logFilePath, exited, stopProcess };
}

function spawnFirebaseCli(config: BackendConfig, cwd: string, logFilePath: string): ChildProcess {
  const logDescriptor = openSync(logFilePath, 'a');
  // The CLI finds the emulators to export through a per-project file in the temporary directory.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'silkfold-'));
  const args = [
    'emulators:exec',
    KEEP_ALIVE_COMMAND,
    '--only=auth,firestore,functions',
    `--project=${DEV_PROJECT_ID}`,
  ];
  if (config.name === 'dev') {
    args.push(`--import=${path.join(config.dataDirectory, 'emulators')}`, '--export-on-exit');
  }
  return spawn('firebase', args, {
    cwd,
    stdio: ['pipe', logDescriptor, logDescriptor],
    // In its own process group, because a second Ctrl-C would make it skip the export.
    detached: true,
    env: {
      ...process.env,
      ...OFFLINE_ENVIRONMENT,
      TMPDIR: temporaryDirectory,
      // The emulator starts a Node process for each concurrent call, up to 50 by default.
      FUNCTIONS_EMULATOR_PARALLEL: '6',
      // In seconds. The default of 10 is too short on a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  }).once('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));
}

/** The CLI reports success even when the functions fail to load. A loaded callable rejects a GET with 400. */
function areFunctionsLoaded(config: BackendConfig): Promise<boolean> {
  return fetch(getFunctionUrl(config, 'requestCode')).then(
    (response) => response.status === 400,
    () => false,
  );
}
