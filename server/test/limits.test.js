// One client against a server that runs in its own process, under a heap cap.
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {gzipSync} from 'node:zlib';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {placesEndpoints, syncEndpoints, systemEndpoints} from '@ridgepace/shared';
import {forkServer} from '../../test/support/serverProcess/forkServer.js';
import {startTestServer} from '../../test/support/startTestServer.js';
import {createUpgradeRequest, openRawSocket} from './sharing/openRawSocket.js';
import {startShare} from './sharing/sharingFixture.js';

const HEAP_LIMIT_MB = 192;

let server;
let cappedServer;
beforeAll(async () => {
  server = await startTestServer();
  cappedServer = await forkServer({
    databaseUrl: server.databaseUrl,
    execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`],
  });
});
afterAll(async () => {
  await cappedServer.close();
  await server.close();
});

const callEndpoint = (endpoint, options) =>
  server.callEndpoint(endpoint, {...options, serverUrl: cappedServer.url});

beforeEach(() => async () => {
  expect((await callEndpoint(systemEndpoints.getHealth)).status).toBe(200);
});

// First, because it measures the growth of the process's peak.
test('time-zone lookups all over the world keep no memory', async () => {
  const users = await Promise.all(Array.from({length: 5}, () => server.createUser()));
  const usageBefore = await cappedServer.measureUsage();
  const timeZones = new Set();
  await Promise.all(
    users.map(async ({accessToken}, userIndex) => {
      for (let index = userIndex; index < 2500; index += users.length) {
        const [lat, lon] = [(index * 37.1) % 60, (index * 61.7) % 110];
        const response = await fetch(
          `${cappedServer.url}${placesEndpoints.resolveTimeZone.path}?lat=${lat}&lon=${lon}&date=2027-08-21`,
          {headers: {Authorization: `Bearer ${accessToken}`}},
        );
        timeZones.add((await response.json()).timeZone);
      }
    }),
  );
  expect(timeZones.size).toBeGreaterThan(100);
  expect(timeZones).not.toContain(undefined);
  const {peakRssBytes} = await cappedServer.measureUsage();
  expect(peakRssBytes - usageBefore.peakRssBytes).toBeLessThan(70e6);
});

const JSON_HEADERS = {'Content-Type': 'application/json'};

function buildPushText(fields) {
  const edits = {name: {writerId: randomUUID(), sequence: 1}};
  const change = {type: 'race', id: 'race', record: {id: 'race'}, edits, ...fields};
  return JSON.stringify({changes: [change], knownRevision: 0});
}

const buildKeys = count =>
  Object.fromEntries(Array.from({length: count}, (_, index) => [index.toString(36), 0]));

async function pushText(user, body, headers) {
  const response = await callEndpoint(syncEndpoints.pushChanges, {
    user,
    body,
    headers: {...JSON_HEADERS, ...headers},
  });
  return {status: response.status, ...response.body.error};
}

test('a push with 400,000 keys is refused for its sender first, and then for its size', async () => {
  const text = buildPushText({edits: buildKeys(400_000)});
  const unconfirmedUser = await server.createUser({isEmailConfirmed: false});
  expect(await pushText(undefined, text)).toMatchObject({code: 'invalidAccessToken'});
  expect(await pushText(unconfirmedUser, text)).toMatchObject({code: 'emailUnconfirmed'});
  expect(await pushText(await server.createUser(), text)).toMatchObject({code: 'bodyTooLarge'});
});

test.each([
  ['edits: Too big', () => buildPushText({edits: buildKeys(100_000)})],
  ['record: Too big', () => buildPushText({record: buildKeys(100_000)})],
  [
    'Too deep',
    () =>
      buildPushText({record: {name: []}}).replace('[]', '['.repeat(40_000) + ']'.repeat(40_000)),
  ],
])('a push within the body limit is refused with "%s"', async (expectedText, buildText) => {
  const {status, message, details} = await pushText(await server.createUser(), buildText());
  expect([status, details.fields.length]).toEqual([400, 1]);
  expect(message).toContain(expectedText);
});

test('a compressed body is refused', async () => {
  const {accessToken} = await server.createUser();
  const response = await fetch(cappedServer.url + syncEndpoints.pushChanges.path, {
    method: 'POST',
    headers: {...JSON_HEADERS, Authorization: `Bearer ${accessToken}`, 'Content-Encoding': 'gzip'},
    body: gzipSync(buildPushText()),
  });
  expect((await response.json()).error.message).toContain('encoding.unsupported');
});

test("one account's blocked requests leave connections for others, and the excess is refused", async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const client = await server.context.pool.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
  const uploadChunk = caller =>
    callEndpoint(syncEndpoints.uploadChunk, {
      user: caller,
      params: {blobId: randomUUID(), chunkIndex: 0},
      body: {text: 'line'},
    }).then(response => response.status);
  const statuses = Array.from({length: 205}, () => uploadChunk(user));
  try {
    expect(await Promise.race(statuses)).toBe(429);
    expect(await uploadChunk(otherUser)).toBe(200);
  } finally {
    client.release(true);
  }
  expect((await Promise.all(statuses)).filter(status => status === 200)).toHaveLength(204);
});

test('a repeated CONNECT packet closes the connection', async () => {
  const {shareToken} = await startShare(server);
  for (const [auth, count] of [
    [{shareToken}, 2],
    [{shareToken: 'unknown'}, 500_000],
  ]) {
    const client = await openRawSocket(cappedServer.url);
    await client.sendPacket(`40${JSON.stringify(auth)}`, count);
    await client.waitUntilClosed();
  }
});

test('excess input that arrives together with the upgrade request closes only that connection', async () => {
  const request = createUpgradeRequest(cappedServer.url).end(Buffer.alloc(10_000));
  const [, tcpSocket] = await once(request, 'upgrade');
  await once(tcpSocket.resume(), 'close');
  const {shareToken} = await startShare(server);
  await (await openRawSocket(cappedServer.url)).sendHandshake({shareToken});
});

test('followers cannot make the server keep a large handshake', async () => {
  const {shareToken} = await startShare(server);
  const packet = `40${JSON.stringify({shareToken, padding: Array(20_000).fill({})})}`;
  const clients = await Promise.all(
    Array.from({length: 200}, () => openRawSocket(cappedServer.url)),
  );
  for (const client of clients) await client.sendPacket(packet);
  for (const client of clients) await client.waitUntilClosed();
});

test('a runner that emits events and reads no acknowledgement is disconnected', async () => {
  const {accessToken} = await server.createUser();
  const client = await openRawSocket(cappedServer.url);
  await client.sendHandshake({accessToken});
  client.stopReading();
  await client.sendPacket('421["stop",0]', 3_000_000);
  await client.waitUntilClosed();
});
