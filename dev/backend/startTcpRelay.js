import net from 'node:net';
import {pipeline} from 'node:stream';
import {listenOnLoopback} from './listenOnLoopback.js';

/** Relays to `connectOptions` of `net.connect`. Offline, it drops every connection that passes through it. */
export async function startTcpRelay(connectOptions) {
  const sockets = new Set();
  const server = net.createServer(socket => {
    if (relay.isOffline) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, net.connect({host: '127.0.0.1', ...connectOptions}), socket, () =>
      sockets.delete(socket),
    );
  });
  const address = await listenOnLoopback(server);

  const relay = {
    ...address,
    isOffline: false,
    setOffline(isOffline) {
      relay.isOffline = isOffline;
      if (isOffline) for (const socket of sockets) socket.destroy();
    },
    close() {
      relay.setOffline(true);
      server.close();
    },
  };
  return relay;
}
