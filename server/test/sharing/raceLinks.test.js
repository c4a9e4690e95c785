import {
  DAY_MS,
  HOUR_MS,
  accountEndpoints,
  authEndpoints,
  raceLinkEndpoints,
} from '@ridgepace/shared';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {buildLinkedRace, buildPositionBatch} from '../../../test/builders/sharing.js';
import {listTablesContaining} from '../../../test/support/listTablesContaining.js';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {runSharingMaintenance} from '../../src/services/sharing.js';
import {redeemMagicLink, requestMagicLinkToken} from '../account/accountRequests.js';
import {RACE_ID, syncRace} from './raceLinkFixture.js';
import {connectRunner, joinShare, listSequences, pollValue, startShare} from './sharingFixture.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const ROLES = ['crew', 'family'];
const getCode = response => response.body.error?.code;

async function advanceTime(durationMs) {
  server.clock.advanceTime(durationMs);
  await server.context.realtime.reconcileRooms();
}

const buildPassage = (stationId, source, fields) => [
  'passage',
  `${RACE_ID}:${stationId}:${source}`,
  {raceId: RACE_ID, stationId, source, ...fields},
];

test('only a crew link receives notes and bags, and no link receives private fields', async () => {
  const race = await syncRace(server);
  const links = [await race.createLink('crew'), await race.createLink('family')];
  const [crew, family] = await Promise.all(links.map(link => joinShare(link)));
  const {plan, crewDetails} = race.publication;
  await race.publishPlan({plan: {...plan, race: {...plan.race, name: 'Renamed', note: 'Tape'}}});
  await race.pushRecords(
    buildPassage('checkpoint-1', 'gps', {arrivalMs: race.startMs + HOUR_MS, distanceM: 10_432.5}),
    ['raceResult', RACE_ID, {dnfKm: 12, dnfReason: 'stomach'}],
  );
  const lateFamily = await joinShare(links[1]);

  for (const follower of [crew, family, lateFamily]) {
    await pollValue(() => follower.state).toMatchObject({
      race: {name: 'Renamed'},
      progress: {records: [{arrivalMs: race.startMs + HOUR_MS}], withdrawal: {isConfirmed: true}},
    });
    expect(JSON.stringify(follower.snapshots)).not.toMatch(
      /stomach|10432\.5|estimatedS|qualifying/,
    );
  }
  expect(crew.state.crewDetails).toEqual(crewDetails);
  expect(JSON.stringify([family, lateFamily])).not.toMatch(/Tape|Soup|socks|hasPacer|crewDetails/);
  for (const {shareToken} of links) {
    expect(await listTablesContaining(server, shareToken)).toEqual([]);
    expect(server.logLines.join()).not.toContain(shareToken);
  }
});

test('simultaneous joins, which are read in batches, each get their own link', async () => {
  const links = [{url: `${server.url}/follow#unknown`, expected: {state: null}}];
  for (const [index, role] of [...ROLES, ...ROLES].entries()) {
    const race = await syncRace(server, {startOffsetMs: index * DAY_MS});
    const share = await startShare(server, {user: race.user});
    await share.sendPositions([index + 1]);
    const position = {sequence: index + 1};
    const state = {role, position, progress: {scheduledStartMs: race.startMs}};
    links.push(
      {...(await race.createLink(role)), expected: {state}},
      {...share, expected: {state: {position}}},
    );
  }
  const joins = [...links, ...links, ...links];
  expect(await Promise.all(joins.map(link => joinShare(link)))).toMatchObject(
    joins.map(link => link.expected),
  );
});

describe.each(ROLES)('a %s link', role => {
  test('has positions only while its own race is shared, also on another process', async () => {
    const race = await syncRace(server);
    const link = await race.createLink(role);
    const replica = await server.startReplica();
    const follower = await joinShare(link, {serverUrl: replica.url});
    for (const fields of [{user: race.user, raceId: 'other-race'}, {}])
      await (await startShare(server, fields)).sendPositions([9]);
    const share = await startShare(server, {user: race.user, track: '_p~iF~ps|U_ulLnnqC'});
    expect((await joinShare(link)).snapshots[0].share).toBeNull();

    await share.sendPositions([1]);
    await pollValue(() => listSequences(follower)).toEqual([1]);
    await share.sendPositions([2, 3]);
    await pollValue(() => listSequences(follower)).toEqual([1, 2, 3]);
    expect(follower.state.track.lats).toHaveLength(2 + 3);

    await share.sendStop('stopped');
    await pollValue(() => follower.state).toMatchObject({position: null, track: {lats: []}});
    expect(follower.endReason).toBeUndefined();
    expect((await joinShare(link)).snapshots[0].share).toBeNull();
    follower.close();
    await replica.close();
  });

  test('cannot act as the runner', async () => {
    const race = await syncRace(server);
    const link = await race.createLink(role);
    const share = await startShare(server, {user: race.user});
    const sendEvent = await connectRunner(server.url, {shareToken: link.shareToken});
    const results = Promise.allSettled([
      sendEvent('position', buildPositionBatch(share.shareId, [1])),
      sendEvent('stop', {shareId: share.shareId, reason: 'stopped'}),
    ]);
    const {saveCrewEntries, ...runnerEndpoints} = raceLinkEndpoints;
    for (const endpoint of Object.values(runnerEndpoints)) {
      const options = {user: {accessToken: link.shareToken}, params: {...link, raceId: RACE_ID}};
      expect((await server.callEndpoint(endpoint, options)).status).toBe(401);
    }
    await race.revokeLink(link);
    expect((await results).map(result => result.status)).toEqual(['rejected', 'rejected']);
    expect(await share.countRows()).toBe(1);
  });

  test.each([
    ['revocation', 'stopped', (race, link) => race.revokeLink(link)],
    ['race deletion', 'stopped', race => race.pushRecords(['race', RACE_ID, null])],
    ['account deletion', 'stopped', race => race.callAsRunner(accountEndpoints.deleteAccount)],
    [
      'a claim of the account',
      'stopped',
      async ({user}) => {
        await server.queryRows('UPDATE users SET email_confirmed_at = NULL WHERE id = $1', [
          user.id,
        ]);
        await redeemMagicLink(server, await requestMagicLinkToken(server, user.email));
      },
    ],
    [
      'the seventh day after the time limit',
      'expired',
      () => advanceTime(7 * DAY_MS + 11.1 * HOUR_MS),
    ],
  ])('ends on %s, and its data is deleted', async (_, expectedReason, endLink) => {
    const race = await syncRace(server);
    const link = await race.createLink(role);
    const follower = await joinShare(link);
    await endLink(race, link);
    await pollValue(() => follower.endReason).toBe(expectedReason);
    expect(await joinShare(link)).toMatchObject({endReason: null, snapshots: []});
    expect(getCode(await link.sendEntries({}))).toBe('shareEnded');
    expect(await listTablesContaining(server, race.user.id)).not.toContain('shared_races');
  });
});

test('sign-out and the revocation of one link leave the other, and publishing revives none', async () => {
  const race = await syncRace(server);
  const [crewLink, familyLink] = [await race.createLink('crew'), await race.createLink('family')];
  await server.callEndpoint(authEndpoints.signOut, {body: race.user});
  await race.revokeLink(crewLink);
  expect((await joinShare(familyLink)).state.role).toBe('family');
  await race.revokeLink(familyLink);
  expect((await race.publishPlan()).body.races).toEqual([]);
});

test('a link can be made from 30 days before the start until it would end, 20 at most', async () => {
  const createAt = async days =>
    (await syncRace(server, {startOffsetMs: days * DAY_MS})).createLink('crew');
  expect((await createAt(30.1)).error.code).toBe('raceLinkTooEarly');
  expect((await createAt(-8)).error.code).toBe('raceLinkTooLate');
  const race = await syncRace(server, {startOffsetMs: 29.9 * DAY_MS});
  const links = await Promise.all(Array.from({length: 21}, () => race.createLink('crew')));
  expect(links.flatMap(link => link.error?.code ?? [])).toEqual(['tooManyRaceLinks']);
});

test('the lifetime follows a moved race, a mistyped date and the finish', async () => {
  const race = await syncRace(server);
  const follower = await joinShare(await race.createLink('family'));
  const moveRace = days =>
    race.pushRecords(['race', RACE_ID, buildLinkedRace(race.startMs + days * DAY_MS)]);
  const expectExpiry = hours =>
    pollValue(() => (follower.state.expiresAtMs - race.startMs) / HOUR_MS).toBeCloseTo(hours, 1);

  await expectExpiry(15 + 7 * 24);
  await moveRace(60);
  await expectExpiry(15 + 67 * 24);
  expect(follower.state.progress.scheduledStartMs).toBe(race.startMs + 60 * DAY_MS);
  await moveRace(-365);
  await expectExpiry(4 + 1);
  await moveRace(0);
  await race.pushRecords(['withdrawal', RACE_ID, {timeMs: race.startMs + HOUR_MS}]);
  await expectExpiry(1 + 24);
  await race.pushRecords(
    buildPassage('checkpoint-1', 'tap', {arrivalMs: race.startMs + 2 * HOUR_MS}),
  );
  await expectExpiry(15 + 7 * 24);
  await race.pushRecords(buildPassage('finish', 'gps', {arrivalMs: race.startMs + 3 * HOUR_MS}));
  await expectExpiry(3 + 24);
});

test.each([true, false])(
  'with isUntilFinish %s, the follow link ends at 24 hours',
  async isUntilFinish => {
    const race = await syncRace(server);
    const link = await race.createLink('family');
    const share = await startShare(server, {user: race.user});
    async function sendPosition(sequence) {
      const sendEvent = await connectRunner(server.url, await server.addUserSession(race.user));
      return sendEvent('position', {
        ...buildPositionBatch(share.shareId, [sequence]),
        isUntilFinish,
      });
    }
    await sendPosition(1);
    const [family, follower] = [await joinShare(link), await joinShare(share)];
    await advanceTime(DAY_MS);
    await sendPosition(7001);
    await pollValue(() => follower.endReason).toBe('expired');
    expect(listSequences(follower)).toEqual([1]);
    expect((await joinShare(share)).endReason).toBeNull();
    await pollValue(() => family.state.position?.sequence).toBe(isUntilFinish ? 7001 : undefined);

    await race.revokeLink(link);
    expect((await sendPosition(7002)).error.code).toBe('shareEnded');
    await runSharingMaintenance(server.context);
    expect(await share.countRows()).toBe(0);
  },
);

test('a phone that has synced less cannot replace the plan, and an unchanged course is not sent again', async () => {
  const race = await syncRace(server);
  const follower = await joinShare(await race.createLink('crew'));
  const course = {line: '_p~iF~ps|U_ulLnnqC', elevationsM: [1000, 1200]};
  const publishAt = (revision, fields) =>
    race.publishPlan({source: {...race.publication.source, revision, courseKey: 'new'}, ...fields});
  expect(getCode(await publishAt(5, {course: undefined}))).toBe('invalidRequest');
  await publishAt(5, {course});
  await publishAt(7, {course: undefined, crewDetails: []});
  expect((await publishAt(6)).body.races[0].source.revision).toBe(7);
  await pollValue(() => follower.state).toMatchObject({course, crewDetails: []});
  expect(follower.snapshots.filter(update => update.course)).toHaveLength(1);
});
