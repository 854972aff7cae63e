import { once } from 'node:events';
import path from 'node:path';

import { assertPortsFree } from './assertPortsFree';
import { createBucketServer } from './bucket/createBucketServer';
import { openObjectFiles } from './bucket/objectFiles';
import { getBucketConfig, LOOPBACK_HOST, type BackendConfig } from './config';
import { startEmulators, type RunningEmulators } from './emulators/startEmulators';
import { createInbox, type InboxMessage } from './inbox/createInbox';
import { seedTestAccounts } from './seedTestAccounts';

/**
 * Starts the bucket, the inbox and the emulators, and seeds the test accounts. The bucket and the
 * inbox run in this process until it exits; the caller stops the emulators before that.
 */
export async function startBackend(
  config: BackendConfig,
  onMessage?: (message: InboxMessage) => void,
): Promise<RunningEmulators> {
  const { bindHost, ports, dataDirectory } = config;
  await assertPortsFree(bindHost, ports);

  const objectFiles = await openObjectFiles(path.join(dataDirectory, 'bucket'));
  const inbox = createInbox(onMessage);
  const servers = [
    createBucketServer(getBucketConfig(config), objectFiles).listen(ports.bucket, bindHost),
    inbox.httpServer.listen(ports.inbox, bindHost),
    inbox.smtpServer.listen(ports.smtp, LOOPBACK_HOST),
  ];
  await Promise.all(servers.map((server) => once(server, 'listening')));

  const emulators = await startEmulators(config);
  try {
    await seedTestAccounts(config, objectFiles);
  } catch (error) {
    await emulators.stopProcess();
    throw error;
  }
  return emulators;
}
