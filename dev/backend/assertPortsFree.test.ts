import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortsFree } from './assertPortsFree';
import { LOOPBACK_HOST } from './config';

test('names a port until its listener closes', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const ports = { inbox: server.address().port };

  await expect(assertPortsFree(LOOPBACK_HOST, ports)).rejects.toThrow(
    `Port already in use: ${ports.inbox} (inbox)`,
  );
  await once(server.close(), 'close');
  await expect(assertPortsFree(LOOPBACK_HOST, ports)).resolves.toBeUndefined();
});
