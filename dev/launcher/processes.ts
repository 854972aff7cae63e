import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { OFFLINE_ENVIRONMENT } from '../backend/config';

export interface RunningProcess {
  /** Resolves with the exit code, which is 1 after a signal. */
  exited: Promise<number>;
  stopProcess(): Promise<void>;
}

export function startProcess(
  command: string,
  args: readonly string[],
  options: Pick<SpawnOptions, 'cwd' | 'stdio'> & { env?: Record<string, string> },
): RunningProcess {
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env };
  const child = spawn(command, args, { stdio: 'inherit', ...options, env });
  const exited = once(child, 'exit').then(([exitCode]): number => exitCode ?? 1);
  return {
    exited,
    async stopProcess() {
      child.kill('SIGINT');
      await exited;
    },
  };
}

/** Returns a signal that aborts on Ctrl-C or termination, which then no longer end this process. */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  return controller.signal;
}

/** Exits with the code that `main` returns, which also closes the servers in this process. */
export function runMain(main: () => Promise<number>): void {
  // Ctrl-C also ends the reader of a pipeline, and the resulting EPIPE must not abort the shutdown.
  process.stdout.on('error', () => {});
  main().then(
    (exitCode) => process.exit(exitCode),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
