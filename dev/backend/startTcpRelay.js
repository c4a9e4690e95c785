import net from 'node:net';
import {pipeline} from 'node:stream';
import {listenOnLoopback} from './listenOnLoopback.js';

/** Relays to `connectOptions` of `net.connect`. Offline, it drops every connection that passes through it. */
export async function startTcpRelay(connectOptions) {
  const upstreamsBySocket = new Map();
  const server = net.createServer(socket => {
    if (relay.isOffline) return socket.destroy();
    const upstream = net.connect({host: '127.0.0.1', ...connectOptions});
    upstreamsBySocket.set(socket, upstream);
    pipeline(socket, upstream, socket, () => upstreamsBySocket.delete(socket));
  });
  const address = await listenOnLoopback(server);

  const relay = {
    ...address,
    isOffline: false,
    setOffline(isOffline) {
      relay.isOffline = isOffline;
      if (isOffline) for (const socket of upstreamsBySocket.keys()) socket.destroy();
    },
    /** The open connections pass no more data and never close, as behind a firewall that lost its state. */
    silenceConnections() {
      for (const socket of [...upstreamsBySocket].flat()) socket.unpipe();
    },
    close() {
      relay.setOffline(true);
      server.close();
    },
  };
  return relay;
}
