import {DAY_MS, HOUR_MS, MINUTE_MS, raceLinkEndpoints} from '@ridgepace/shared';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {RACE_ID, syncRace} from './raceLinkFixture.js';
import {joinShare, pollValue, startShare} from './sharingFixture.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const getCode = response => response.body.error?.code;

test("entries need a crew link, and reach only that link's race", async () => {
  const race = await syncRace(server);
  const otherRace = await syncRace(server, {user: race.user, raceId: 'other-race'});
  const [link, familyLink] = [await otherRace.createLink('crew'), await race.createLink('family')];
  const {shareToken} = await startShare(server, {user: race.user});
  const body = {...link.buildEntries({}), shareToken};
  expect(getCode(await familyLink.sendEntries({}))).toBe('crewLinkRequired');
  expect(getCode(await server.callEndpoint(raceLinkEndpoints.saveCrewEntries, {body}))).toBe(
    'shareEnded',
  );

  await link.sendEntries({raceId: RACE_ID, source: 'correction'});
  expect(await race.pullPassages()).toMatchObject([{raceId: 'other-race', source: 'crew'}]);
  expect((await joinShare(familyLink)).state.progress.records).toEqual([]);
});

test('entries converge on the one entered last, in any order of arrival', async () => {
  const race = await syncRace(server);
  const links = [await race.createLink('crew'), await race.createLink('crew')];
  const followers = await Promise.all(links.map(link => joinShare(link)));
  const getTimeMs = minutes => race.startMs + minutes * MINUTE_MS;
  const firstEntry = {timeMs: getTimeMs(200), enteredAtMs: getTimeMs(200)};
  await links[1].sendEntries({timeMs: getTimeMs(198), enteredAtMs: getTimeMs(205)});
  await links[0].sendEntries(firstEntry, {fieldName: 'departureMs', timeMs: getTimeMs(210)});
  await links[0].sendEntries(firstEntry);

  const expected = [
    {stationId: 'checkpoint-2', arrivalMs: getTimeMs(198), departureMs: getTimeMs(210)},
  ];
  expect(await race.pullPassages()).toMatchObject(expected);
  for (const follower of followers)
    await pollValue(() => follower.state.progress.records).toMatchObject(expected);
  await links[1].sendEntries({timeMs: null});
  expect(await race.pullPassages()).toMatchObject([{...expected[0], arrivalMs: null}]);
});

test.each(['tap undo other', 'tap other undo', 'other tap undo', 'tap undo other tap'])(
  "an undo keeps another phone's time, with requests in the order %s",
  async order => {
    const race = await syncRace(server);
    const link = await race.createLink('crew');
    const [otherMs, tapMs, undoMs] = [200, 205, 206].map(
      minutes => race.startMs + minutes * MINUTE_MS,
    );
    const entries = {
      other: {timeMs: otherMs, enteredAtMs: otherMs},
      tap: {timeMs: tapMs, enteredAtMs: tapMs},
      undo: {timeMs: null, enteredAtMs: undoMs, undoneEntryMs: tapMs},
    };
    for (const name of order.split(' ')) await link.sendEntries(entries[name]);
    expect(await race.pullPassages()).toMatchObject([{arrivalMs: otherMs}]);
  },
);

test('an undo restores a time that was entered through a revoked link', async () => {
  const race = await syncRace(server);
  const [firstMs, secondMs] = [200, 205].map(minutes => race.startMs + minutes * MINUTE_MS);
  const revokedLink = await race.createLink('crew');
  await revokedLink.sendEntries({timeMs: firstMs});
  await race.revokeLink(revokedLink);
  const link = await race.createLink('crew');
  await link.sendEntries({timeMs: secondMs, enteredAtMs: secondMs});
  await link.sendEntries({timeMs: firstMs, undoneEntryMs: secondMs});
  expect(await race.pullPassages()).toMatchObject([{arrivalMs: firstMs}]);
});

test('entries are bounded in content, size and rate', async () => {
  const race = await syncRace(server);
  const link = await race.createLink('crew');
  const {body} = await link.sendEntries(
    {stationId: 'unknown'},
    {timeMs: server.clock.getNowMs() + HOUR_MS},
    {stationId: 'finish', fieldName: 'departureMs'},
    {stationId: 'start', fieldName: 'departureMs', timeMs: race.startMs - DAY_MS},
    {},
  );
  expect(body).toMatchObject({
    rejectedCount: 4,
    progress: {records: [{stationId: 'checkpoint-2'}]},
  });
  expect(getCode(await link.sendEntries({fieldName: 'source'}))).toBe('invalidRequest');
  expect(getCode(await link.sendEntries(...Array(51).fill({})))).toBe('invalidRequest');
  expect(getCode(await link.sendEntries({note: 'x'.repeat(17_000)}))).toBe('bodyTooLarge');

  const codes = [];
  while (codes.length < 120) codes.push(getCode(await link.sendEntries({stationId: 'unknown'})));
  expect(codes).toEqual([...Array(119).fill(undefined), 'tooManyRequests']);
  server.clock.advanceTime(15 * MINUTE_MS);
  expect((await link.sendEntries({})).status).toBe(200);
});
