import { once } from 'node:events';
import { createServer } from 'node:net';

/** Rejects with a message that names each of `portsByName` that another process listens on. */
export async function assertPortsFree(host: string, portsByName: object): Promise<void> {
  const conflicts: string[] = [];
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(host, port)) conflicts.push(`${port} (${name})`);
  }
  if (conflicts.length > 0) {
    throw new Error(
      `Port already in use: ${conflicts.join(', ')}.\n` +
        'Stop the process that listens there, which may be an earlier run, or change dev/backend/ports.ts.',
    );
  }
}

async function isPortInUse(host: string, port: number): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
    await once(server.close(), 'close');
    return false;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return true;
    throw error;
  }
}
