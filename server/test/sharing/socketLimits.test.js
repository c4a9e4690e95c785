import {EventEmitter} from 'node:events';
import {Writable} from 'node:stream';
import {afterAll, afterEach, beforeAll, expect, onTestFinished, test} from 'vitest';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {followShare} from '../../../web/src/follow/followShare.js';
import {createConnectionGuard} from '../../src/realtime/createConnectionGuard.js';
import {openRawSocket} from './openRawSocket.js';
import {connectSocket, pollValue, startShare} from './sharingFixture.js';

let server;
beforeAll(async () => {
  // That allows 5 followers on a link, 15 followers in all and 19 accepted sockets.
  server = await startTestServer({environment: {MAX_SOCKET_COUNT: 20}});
});
afterEach(() => server.restartServer());
afterAll(() => server.close());

/** Opens `count` sockets at once. Resolves to the accepted ones and the codes of the refusals. */
async function connectSockets(auth, count) {
  const results = await Promise.allSettled(
    Array.from({length: count}, () => connectSocket(server.url, auth)),
  );
  return {
    sockets: results.flatMap(result => result.value ?? []),
    codes: results.flatMap(result => (result.reason ? [result.reason.data?.code] : [])),
  };
}

test('a full link, then all followers, then the process refuse with a code, until a socket closes', async () => {
  const shares = await Promise.all(Array.from({length: 4}, () => startShare(server)));
  await server.restartServer();
  const [first, second, third, fourth] = shares.map(({shareToken}) => ({shareToken}));
  const {sockets, codes} = await connectSockets(first, 7);
  expect(codes).toEqual(['tooManyFollowers', 'tooManyFollowers']);
  for (const auth of [second, third]) expect((await connectSockets(auth, 5)).codes).toEqual([]);
  expect((await connectSockets(fourth, 1)).codes).toEqual(['serverBusy']);
  const {accessToken} = shares[0].user;
  expect((await connectSockets({accessToken}, 5)).codes).toEqual(['serverBusy']);

  const pageStatus = await new Promise(onOffline =>
    onTestFinished(followShare({serverUrl: server.url, ...first, onOffline})),
  );
  expect(pageStatus).toEqual({isBusy: true});
  sockets[0].disconnect();
  await pollValue(async () => (await connectSockets(first, 1)).codes).toEqual([]);
});

test('silent connections make way for a new one, and the rest time out', async () => {
  const share = await startShare(server);
  const clients = [];
  while (clients.length < 19) clients.push(await openRawSocket(server.url));
  const follower = await connectSocket(server.url, {shareToken: share.shareToken});
  await clients[0].waitUntilClosed();
  expect(clients.filter(client => client.isClosed())).toHaveLength(1);

  await clients.at(-1).waitUntilClosed();
  expect(await share.sendPositions([1])).toEqual({lastSequence: 1});
  expect(follower.connected).toBe(true);
});

test('the server closes the connection after a refusal, an ended share and a DISCONNECT packet', async () => {
  const share = await startShare(server);
  const {shareToken} = share;
  const clients = await Promise.all(Array.from({length: 3}, () => openRawSocket(server.url)));
  await clients[0].sendHandshake({shareToken: 'unknown'}, 'shareEnded');
  await clients[1].sendHandshake({shareToken});
  await clients[1].sendPacket('41');
  await clients[2].sendHandshake({shareToken});
  await share.sendStop('finished');
  await clients[2].waitForText('finished');
  for (const client of clients) await client.waitUntilClosed();
  expect(server.logLines.filter(line => line.includes('closeTimeout'))).toHaveLength(3);
});

// Streams replace the sockets, because on loopback the kernel accepts any snapshot at once.
test('unread output is bounded across connections, and the oldest makes way', () => {
  const [httpServer, engine] = [new EventEmitter(), new EventEmitter()];
  const guard = createConnectionGuard(server.context, httpServer, engine);
  const output = Buffer.allocUnsafe(100 * 1024 * 1024);
  const tcpSockets = [true, false, false, false].map(isReading => {
    const socket = new Writable({write: (chunk, encoding, callback) => isReading && callback()});
    const connection = Object.assign(new EventEmitter(), {request: {socket}, close() {}});
    httpServer.emit('upgrade', {}, socket);
    engine.emit('connection', connection);
    guard.admitConnection(connection);
    socket.write(output);
    connection.emit('drain');
    return socket;
  });
  expect(tcpSockets.map(socket => socket.destroyed)).toEqual([false, true, false, false]);
});
