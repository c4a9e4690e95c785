import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';

/** A TCP relay between the phone and the server. Offline, it drops the phone's connections only. */
export async function startPhoneNetwork(serverPort) {
  const sockets = new Set();
  const relay = net.createServer(socket => {
    if (network.isOffline) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, net.connect(serverPort, '127.0.0.1'), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const network = {
    url: `http://127.0.0.1:${relay.address().port}`,
    isOffline: false,
    setOffline(isOffline) {
      network.isOffline = isOffline;
      if (isOffline) for (const socket of sockets) socket.destroy();
    },
    close() {
      network.setOffline(true);
      relay.close();
    },
  };
  return network;
}
