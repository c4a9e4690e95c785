import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {MINUTE_MS, buildLine, decodeLine, encodeLine, sharingEndpoints} from '@ridgepace/shared';
import {buildPositionBatch, buildShareRequest} from '../../../test/builders/sharing.js';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {
  connectRunner,
  connectSocket,
  joinShare,
  listSequences,
  pollValue,
  startShare,
} from './sharingFixture.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const listRange = count => Array.from({length: count}, (_, index) => index + 1);

test('repeated and overlapping batches reach a follower once and in order', async () => {
  const share = await startShare(server);
  const follower = await joinShare(share);
  const acknowledgements = [];
  for (const sequences of [[1, 2], [1, 2], [4, 2, 3, 3], [1], [5]]) {
    acknowledgements.push((await share.sendPositions(sequences)).lastSequence);
  }
  expect(acknowledgements).toEqual([2, 2, 4, 4, 5]);
  await pollValue(() => follower.positions).toEqual(
    buildPositionBatch(share.shareId, [1, 2, 3, 4, 5]).positions,
  );
});

const listBatches = count => listRange(count).map(number => listRange(50 * number).slice(-50));

test('eight unacknowledged batches are all stored and delivered', async () => {
  const share = await startShare(server);
  const follower = await joinShare(share);
  const batches = listBatches(40);
  while (batches.length > 0) await Promise.all(batches.splice(0, 8).map(share.sendPositions));
  expect(await share.countRows()).toBe(1 + 2000);
  await pollValue(() => listSequences(follower)).toEqual(listRange(2000));
});

test('a ninth unacknowledged batch is refused, and no later one overtakes its repetition', async () => {
  const share = await startShare(server);
  const batches = listBatches(10);
  const client = await server.context.pool.connect();
  await client.query('BEGIN; LOCK live_positions');
  const responses = batches.slice(0, 9).map(share.sendPositions);
  const refusal = await responses[8];
  client.release(true);
  expect(refusal.error.code).toBe('tooManyEvents');
  expect(await responses[7]).toEqual({lastSequence: 400});

  expect((await share.sendPositions(batches[9])).error).toEqual({
    code: 'sequenceGap',
    message: expect.stringContaining('401'),
  });
  await Promise.all(batches.slice(8).map(share.sendPositions));
  expect(await share.countRows()).toBe(1 + 500);
});

test('no batch overtakes one that the database failed to store', async () => {
  const share = await startShare(server);
  await server.queryRows(
    'ALTER TABLE live_positions ADD CONSTRAINT fault CHECK (sequence <> 2) NOT VALID',
  );
  const responses = await Promise.all([[1], [2], [3]].map(share.sendPositions));
  await server.queryRows('ALTER TABLE live_positions DROP CONSTRAINT fault');
  expect(responses.map(({error}) => error?.code)).toEqual([
    undefined,
    'internalError',
    'sequenceGap',
  ]);
  await Promise.all([[2], [3]].map(share.sendPositions));
  expect(await share.countRows()).toBe(1 + 3);
});

const buildCourse = (line, elevationsM = [0, 0]) => ({course: {line, elevationsM}});
const buildRace = fields => ({race: {...buildShareRequest().race, ...fields}});

test.each([
  ['an empty line', 'course.line', buildCourse('')],
  ['one point', 'course.line', buildCourse('_p~iF~ps|U')],
  ['a truncated line', 'course.line', buildCourse('_p~iF~ps|U_ulLnn')],
  ['an endless number', 'course.line', buildCourse(`${'~'.repeat(1000)}????`)],
  ['latitude 91', 'course.line', buildCourse(encodeLine({lats: [45, 91], lons: [6, 6]}))],
  ['5,001 points', 'course.line', buildCourse('??'.repeat(5001))],
  ['an impossible elevation', 'course.elevationsM.1', buildCourse('????', [0, 1e15])],
  [
    'an impossible UTC offset',
    'race.utcOffsets',
    buildRace({utcOffsets: [{fromMs: 0, offsetMinutes: 1e15}]}),
  ],
])('a share with %s is refused', async (_, path, fields) => {
  const {body} = await server.callEndpoint(sharingEndpoints.createShare, {
    user: await server.createUser(),
    body: buildShareRequest(fields),
  });
  expect(body.error).toMatchObject({code: 'invalidRequest', details: {fields: [{path}]}});
});

test('a stale batch does not replace newer arrival times', async () => {
  const share = await startShare(server);
  await share.sendPositions([1, 2]);
  await share.sendPositions([1]);
  const {snapshots} = await joinShare(share);
  expect(snapshots[0].timing).toEqual(buildPositionBatch(share.shareId, [1, 2]).timing);
});

test('followers that join while positions arrive miss none and get none twice', async () => {
  const share = await startShare(server);
  const joins = [];
  for (const sequence of listRange(60)) {
    if (sequence % 3 === 0) joins.push(joinShare(share));
    await share.sendPositions([sequence]);
  }
  for (const follower of await Promise.all(joins)) {
    const firstIndex = follower.snapshots[0].positions[0].sequence - 1;
    await pollValue(() => listSequences(follower)).toEqual(listRange(60).slice(firstIndex));
  }
});

test('a late follower gets the race, the track so far and nothing outside the contract', async () => {
  const {race} = buildShareRequest();
  const course = {line: '_p~iF~ps|U_ulLnnqC', elevationsM: [1000, 1200]};
  const share = await startShare(server, {course, race: {...race, refTimeS: 3000}});
  await share.sendPositions([1, 2, 3]);
  const {positions, timing} = buildPositionBatch(share.shareId, [3]);
  const [{track, ...snapshot}] = (await joinShare(share)).snapshots;
  expect(decodeLine(track)).toEqual({lats: [45.90036, 45.90072], lons: [6.87, 6.87]});
  expect(snapshot).toEqual({
    race,
    course,
    positions,
    timing,
    expiresAtMs: share.expiresAtMs,
    serverNowMs: expect.any(Number),
    mapboxToken: null,
  });
});

test('a long track is thinned as it arrives, and replaces a long backlog after a reconnection', async () => {
  const share = await startShare(server);
  for (const batch of listBatches(6)) await share.sendPositions(batch);
  await share.sendPositions([301, 302]);
  const readSnapshot = async afterSequence => {
    const socket = await connectSocket(server.url, {shareToken: share.shareToken, afterSequence});
    return (await socket.firstEvent).payload;
  };
  // Positions are 40 m apart, so every second one is kept up to the last compaction.
  const expectedSequences = [...listRange(299).filter(sequence => sequence % 2), 300, 301];
  const {positions} = buildPositionBatch('', expectedSequences);
  const expected = {track: encodeLine(buildLine(positions)), positions: [{sequence: 302}]};
  expect(await readSnapshot()).toMatchObject(expected);
  expect(await readSnapshot(201)).toMatchObject(expected);
  const resumed = await readSnapshot(202);
  expect([resumed.track, resumed.positions.length]).toEqual([undefined, 100]);
});

test('a share stores at most 7,000 positions a day', async () => {
  const share = await startShare(server);
  await share.sendPositions([7000, 7001]);
  expect(await share.countRows()).toBe(1 + 1);
});

test('a name with markup, U+0000 and an unpaired surrogate arrives unchanged', async () => {
  const race = {...buildShareRequest().race, name: '<b>A & B</b>\u0000\ud83c'};
  const share = await startShare(server, {race});
  const follower = await joinShare(share);
  const editedRace = {...race, name: `${race.name}!`};
  await share.sendEvent('position', {...buildPositionBatch(share.shareId, [1]), race: editedRace});
  await share.sendPositions([2]);
  expect(follower.snapshots[0].race).toEqual(race);
  await pollValue(() => follower.updates.map(update => update.race)).toEqual([
    editedRace,
    undefined,
  ]);
});

test('positions from before sharing was switched on are not stored', async () => {
  const sharedFromMs = buildPositionBatch('', [3]).positions[0].timeMs;
  const share = await startShare(server, {sharedFromMs});
  const follower = await joinShare(share);
  await share.sendPositions([1]);
  await share.sendPositions([2, 3, 4]);
  await pollValue(() => listSequences(follower)).toEqual([3, 4]);
  expect(await share.countRows()).toBe(1 + 2);
});

test('only the owner can publish to a share or stop it', async () => {
  const [share, otherShare] = await Promise.all([startShare(server), startShare(server)]);
  const follower = await joinShare(share);
  const foreignResponse = await otherShare.sendEvent(
    'position',
    buildPositionBatch(share.shareId, [7]),
  );
  const unknownResponse = await otherShare.sendEvent(
    'position',
    buildPositionBatch(randomUUID(), [7]),
  );
  expect(foreignResponse.error.code).toBe('shareEnded');
  expect(foreignResponse).toEqual(unknownResponse);
  await otherShare.sendEvent('stop', {shareId: share.shareId, reason: 'stopped'});
  await otherShare.sendPositions([9]);

  const sendAsFollower = await connectRunner(server.url, {shareToken: share.shareToken});
  const followerResponses = Promise.allSettled([
    sendAsFollower('position', buildPositionBatch(share.shareId, [8])),
    sendAsFollower('stop', {shareId: share.shareId, reason: 'stopped'}),
  ]);
  await share.sendPositions([1]);
  await pollValue(() => listSequences(follower)).toEqual([1]);
  await share.sendStop('finished');
  expect((await followerResponses).map(result => result.status)).toEqual(['rejected', 'rejected']);
  await pollValue(() => follower.endReason).toBe('finished');
});

test.each([{}, {accessToken: 'forged'}, {accessToken: 5}, {shareToken: ['a']}])(
  'the handshake %j is refused',
  auth =>
    expect(connectRunner(server.url, auth)).rejects.toMatchObject({
      data: {code: 'invalidAccessToken'},
    }),
);

test('an invalid payload is refused by field and the connection stays usable', async () => {
  const share = await startShare(server);
  const batch = buildPositionBatch(share.shareId, [1]);
  const payloadsByField = {
    'position:': null,
    'position.positions.0.lat': {...batch, positions: [{...batch.positions[0], lat: 91}]},
    'position.positions:': buildPositionBatch(share.shareId, listRange(101)),
    'position.positions.0.sequence': buildPositionBatch(share.shareId, [100_001]),
  };
  for (const [field, payload] of Object.entries(payloadsByField)) {
    expect((await share.sendEvent('position', payload)).error).toEqual({
      code: 'invalidRequest',
      message: expect.stringContaining(field),
    });
  }
  expect(await share.sendPositions(listRange(100))).toEqual({lastSequence: 100});
});

test('the share token is neither stored nor logged', async () => {
  const share = await startShare(server);
  await joinShare(share);
  const [, shareToken] = share.url.match(/\/follow#([0-9a-f]{36})$/);
  const rows = await server.queryRows('SELECT live_sessions::text FROM live_sessions');
  expect(JSON.stringify([rows, server.logLines])).not.toContain(shareToken);
});

test('an open connection stops accepting events when its access token expires', async () => {
  const share = await startShare(server);
  server.clock.advanceTime(15 * MINUTE_MS);
  expect((await share.sendPositions([1])).error.code).toBe('invalidAccessToken');
  expect(await share.countRows()).toBe(1);
});

test("the eleventh socket of an account closes its oldest, and no other account's", async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const sockets = [];
  for (const {accessToken} of [otherUser, ...Array(10).fill(user)]) {
    sockets.push(await connectSocket(server.url, {accessToken}));
  }
  const share = await startShare(server, {user});
  expect(await share.sendPositions([1])).toEqual({lastSequence: 1});
  await pollValue(() => sockets.map(socket => socket.connected)).toEqual([
    true,
    false,
    ...Array(9).fill(true),
  ]);
});
