import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import net from 'node:net';

/** Picks a port below the ephemeral range, so that no outgoing connection takes it before it is bound. */
export async function findFreePort() {
  const port = randomInt(10_100, 32_000);
  const server = net.createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}
