import {setImmediate} from 'node:timers/promises';
import {DAY_MS, HOUR_MS, MINUTE_MS, getRaceStartMs} from '@ridgepace/shared';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {getApplication} from '../../../app/src/data/application.js';
import {getLiveOutlook} from '../../../app/src/data/live/race/getLiveOutlook.js';
import {loadTargetPlan} from '../../../app/src/data/passages/loadTargetPlan.js';
import {
  getRacePassages,
  listPassageRecords,
  writePassage,
} from '../../../app/src/data/passages/passageRecords.js';
import {listRaceLinks} from '../../../app/src/data/raceLinks/raceLinkState.js';
import {joinShare, pollValue} from '../../../server/test/sharing/sharingFixture.js';
import {listCourseFixes} from '../../builders/liveRace.js';
import {launchPhone} from '../../support/launchPhone.js';
import {listTablesContaining} from '../../support/listTablesContaining.js';
import {createManualClock} from '../../support/recordingPhone.js';
import {startTestServer} from '../../support/startTestServer.js';
import {launchBrowser} from './launchBrowser.js';
import {launchSharingPhone} from './launchSharingPhone.js';

let server;
beforeAll(async () => {
  server = await startTestServer({clock: createManualClock(Date.UTC(2027, 7, 21, 5))});
});
afterAll(() => server.close());

/** A phone with a crew link, at `elapsedMs` after its race's start. */
async function launchLinkedPhone(elapsedMs = -DAY_MS) {
  const phone = await launchSharingPhone(server);
  const getRace = () => phone.runtime.database.getRecord('race', phone.raceId);
  await pollValue(() => getRace().utcOffsets).not.toBeNull();
  const startMs = getRaceStartMs(getRace());
  server.clock.advanceTime(startMs + elapsedMs - server.clock.getNowMs());
  const url = await phone.runtime.raceLinks.createLink(phone.raceId, 'crew');
  return Object.assign(phone, {url, startMs, getRace});
}

test("the page shows the plan's own times, and follows an edit", async () => {
  const {runtime, raceId, startMs, url} = await launchLinkedPhone();
  const browser = await launchBrowser(server, url);
  const fields = {hasCrewAccess: true, stopMinutes: 20, note: 'Dry socks'};
  await runtime.database.saveRecord('checkpoint', {id: 'checkpoint-1', ...fields});
  await pollValue(() => browser.projectRace().remainingStops[0]).toMatchObject({
    note: 'Dry socks',
    bag: {contents: expect.arrayContaining([expect.stringMatching(/gels/)])},
  });

  const {schedules} = await loadTargetPlan(runtime, raceId);
  const convertToS = timeMs => (timeMs - startMs) / 1000;
  expect(
    browser.projectRace().stations.map(station => ({
      arrivalS: convertToS(station.expectedMs),
      earlyS: convertToS(station.earlyMs),
      lateS: convertToS(station.lateMs),
      crewDeadlineS: convertToS(station.crewDeadlineMs),
    })),
  ).toEqual(schedules.windows);
  expect(await listTablesContaining(server, new URL(url).hash.slice(1))).toEqual([]);
});

test('a second phone without the training edits the plan, and revokes the link while offline', async () => {
  const {runtime, raceId, user, url, network, stopApp} = await launchLinkedPhone();
  await runtime.database.runTransaction(transaction => {
    for (const {id, ...activity} of runtime.database.listRecords('activity')) {
      transaction.deleteRecord('activity', id);
      transaction.saveRecord('activity', {
        ...activity,
        id: `health:${id}`,
        source: 'health',
        externalId: id,
      });
    }
  });
  await runtime.raceLinks.refreshLinks();
  const {targetS} = await loadTargetPlan(runtime, raceId);
  await stopApp();

  const other = await launchPhone({
    server,
    user: await server.addUserSession(user),
    apiUrl: network.url,
  });
  onTestFinished(other.stopApp);
  await pollValue(() => listRaceLinks(other.runtime.database, raceId)).toMatchObject([{url: null}]);
  expect((await loadTargetPlan(other.runtime, raceId)).targetS).toBeNull();
  const follower = await joinShare({url});
  await other.runtime.database.saveRecord('checkpoint', {id: 'checkpoint-2', name: 'Chamois Pass'});
  await pollValue(() => follower.state.plan.schedule).toMatchObject({
    targetS,
    stations: [{name: 'Larch Refuge'}, {name: 'Chamois Pass'}, {name: null}],
  });

  network.setOffline(true);
  await other.runtime.raceLinks.revokeLink(listRaceLinks(other.runtime.database, raceId)[0].id);
  expect(listRaceLinks(other.runtime.database, raceId)).toMatchObject([{isRevoked: true}]);
  await other.restartApp();
  network.setOffline(false);
  await pollValue(() => follower.endReason).toBe('stopped');
  await pollValue(() => listRaceLinks(other.runtime.database, raceId)).toEqual([]);
});

test.each([
  ['a revocation', ({raceLinks}, {linkId}) => raceLinks.revokeLink(linkId), false],
  ["the race's deletion", ({database}, {raceId}) => database.deleteRecord('race', raceId), true],
])(
  '%s ends the link although the runner signs out, both offline',
  async (_, endLink, endsOther) => {
    const phone = await launchLinkedPhone();
    const {runtime, raceId, url, network, user} = phone;
    const [{id: linkId}] = listRaceLinks(runtime.database, raceId);
    await runtime.raceLinks.createLink(raceId, 'family');
    const follower = await joinShare({url});
    network.setOffline(true);
    await endLink(runtime, {raceId, linkId});
    await getApplication(phone.services).account.signOut();
    network.setOffline(false);
    await phone.restartApp();

    await pollValue(() => follower.endReason).toBe('stopped');
    await pollValue(() => phone.services.secureStorage.readSecret('revocations')).toBeNull();
    const remainingLinks = await server.queryRows(
      `SELECT role FROM race_links JOIN shared_races ON shared_races.id = shared_race_id WHERE user_id = $1`,
      [user.id],
    );
    expect(remainingLinks).toEqual(endsOther ? [] : [{role: 'family'}]);
  },
);

test('an offline entry survives a reload and reaches the runner, whose correction wins', async () => {
  const {runtime, raceId, startMs, url} = await launchLinkedPhone(HOUR_MS);
  const [browser, otherBrowser] = [
    await launchBrowser(server, url),
    await launchBrowser(server, url),
  ];
  const getArrivalMs = ({projectRace}) => projectRace().stations[0].arrivalMs;
  const [crewMs, runnerMs] = [50, 47].map(minutes => startMs + minutes * MINUTE_MS);
  const plannedFinishMs = browser.projectRace().stations.at(-1).expectedMs;

  browser.network.setOffline(true);
  browser.session.addEntry({stationId: 'checkpoint-1', fieldName: 'arrivalMs', timeMs: crewMs});
  await pollValue(() => browser.getView().entryStatus).toBe('queued');
  server.clock.advanceTime(MINUTE_MS);
  browser.openPage();
  expect(browser.getView().entryStatus).toBe('queued');
  expect(getArrivalMs(browser)).toBe(crewMs);
  expect(browser.projectRace().stations.at(-1).expectedMs).toBeGreaterThan(plannedFinishMs);

  browser.network.setOffline(false);
  await pollValue(() => [getArrivalMs(otherBrowser), browser.getView().entries]).toEqual([
    crewMs,
    [],
  ]);
  await runtime.sync.syncNow();
  expect(getRacePassages(runtime.database, raceId).passages).toMatchObject({
    'checkpoint-1': {source: 'crew', arrivalMs: crewMs},
  });

  await runtime.database.runTransaction(transaction =>
    writePassage(transaction, {
      raceId,
      stationId: 'checkpoint-1',
      source: 'correction',
      arrivalMs: runnerMs,
    }),
  );
  await runtime.sync.syncNow();
  await pollValue(() => [browser, otherBrowser].map(getArrivalMs)).toEqual([runnerMs, runnerMs]);
});

test('the offline copy is erased when a revoked link is next online, or when it expires', async () => {
  const {runtime, raceId, url, startMs} = await launchLinkedPhone(HOUR_MS);
  const browsers = [await launchBrowser(server, url), await launchBrowser(server, url)];
  for (const {network, session} of browsers) {
    network.setOffline(true);
    session.addEntry({
      stationId: 'checkpoint-1',
      fieldName: 'arrivalMs',
      timeMs: startMs + HOUR_MS,
    });
  }
  await runtime.raceLinks.revokeLink(listRaceLinks(runtime.database, raceId)[0].id);
  const countItems = () => browsers.map(({items}) => Object.keys(items).length);
  expect(countItems()).toEqual([2, 2]);

  browsers[0].network.setOffline(false);
  await pollValue(browsers[0].getView).toMatchObject({state: null, messageName: 'raceLinkEnded'});
  expect(countItems()).toEqual([0, 2]);
  server.clock.advanceTime(8 * DAY_MS);
  browsers[1].openPage();
  expect(countItems()).toEqual([0, 0]);
});

test('with "until I finish" positions reach race links after the follow link has run out', async () => {
  const phone = await launchLinkedPhone(0);
  const {database} = phone.runtime;
  const [crew, follower] = [await joinShare(phone), await phone.shareWithFollower(40 * 3600)];
  await database.saveRecord('sharingSettings', {id: phone.raceId, isUntilFinish: true});
  await phone.publishFixes(1);
  await phone.runtime.sharing.flushOutbox();
  server.clock.advanceTime(30 * HOUR_MS);
  await phone.restartApp();
  await phone.publishFixes(1);
  await pollValue(() => [crew.state.position.progressM, follower.endReason]).toEqual([
    1,
    'expired',
  ]);

  await phone.runtime.database.saveRecord('sharingSettings', {
    id: phone.raceId,
    isUntilFinish: false,
  });
  await phone.publishFixes(3);
  await pollValue(() => crew.state.position).toBeNull();
  expect(crew.positions.map(position => position.progressM)).toEqual([0, 1]);
});

test('a link renewed after it ran out keeps what was shared, and nothing else', async () => {
  const phone = await launchLinkedPhone(0);
  const {course} = await loadTargetPlan(phone.runtime, phone.raceId);
  async function runStretch(fromM, toM) {
    phone.services.locationProvider.emitFixes(listCourseFixes(course, {fromM, toM}));
    await phone.runtime.sharing.flushOutbox();
  }
  await phone.runtime.liveRace.startRace(phone.getRace());
  await runStretch(0, 1000);
  await phone.shareWithFollower();
  await runStretch(1015, 6000);
  server.clock.advanceTime(DAY_MS);
  await runStretch(6015, 9000);

  const follower = await phone.shareWithFollower();
  const {lats} = follower.state.track;
  const [from, to] = listCourseFixes(course, {fromM: 1015, toM: 6000, stepM: 5000});
  expect(lats[0]).toBeCloseTo(from.lat, 3);
  expect(Math.abs(lats.at(-1) - to.lat)).toBeLessThan(0.001);
  await runStretch(9015, 9100);
  await pollValue(() => follower.state.timing?.checkpointTimesMs).toEqual([
    expect.closeTo(phone.startMs + (4000 / 3) * 1000, -5),
    null,
  ]);
});

test('the page and the live screen agree along a race, and Abandon and a restart reach the page', async () => {
  const phone = await launchLinkedPhone(0);
  const {database, liveRace, raceLinks, recorder, sharing} = phone.runtime;
  const browser = await launchBrowser(server, phone.url);
  await liveRace.startRace(phone.getRace());
  await phone.shareWithFollower();
  const {plan} = liveRace.store.getState();

  for (const fromM of [0, 3000, 6000]) {
    const fixes = listCourseFixes(plan.course, {fromM, toM: fromM + 2990, stepM: 10});
    phone.services.locationProvider.emitFixes(fixes.slice(0, fromM === 0 ? -2 : undefined));
    await Promise.all([raceLinks.refreshLinks(), sharing.flushOutbox()]);
    const nowMs = server.clock.getNowMs();
    const records = listPassageRecords(database, phone.raceId);
    const {stations} = getLiveOutlook({recording: recorder.getRecording(), plan, records, nowMs});
    const pickTimes = ({status, arrivalMs, expectedMs, lateMs}) => [
      status,
      arrivalMs,
      expectedMs,
      lateMs,
    ];
    await pollValue(() => browser.projectRace().stations.map(pickTimes)).toEqual(
      stations.map(pickTimes),
    );
  }

  await liveRace.endRace('abandoned');
  await pollValue(() => browser.projectRace().ending).toMatchObject({finishS: null});
  expect(browser.getView().state.position).toBeNull();
  await liveRace.startRace(phone.getRace(), {isGpsOff: true});
  await pollValue(() => browser.projectRace().ending).toBeNull();
});

test("during a live race, fixes alone fetch the crew's entry", async () => {
  const phone = await launchLinkedPhone(0);
  const {database, liveRace, sync} = phone.runtime;
  const browser = await launchBrowser(server, phone.url);
  await liveRace.startRace(phone.getRace());
  await sync.syncNow();
  server.clock.advanceTime(HOUR_MS);
  const timeMs = phone.startMs + 50 * MINUTE_MS;
  browser.session.addEntry({stationId: 'checkpoint-1', fieldName: 'arrivalMs', timeMs});
  await pollValue(() => browser.getView().entries).toEqual([]);
  const syncNow = vi.spyOn(sync, 'syncNow');
  phone.services.locationProvider.emitFixes(
    listCourseFixes(liveRace.store.getState().plan.course, {toM: 60}),
  );
  await setImmediate();
  expect(syncNow).toHaveBeenCalledOnce();
  await syncNow.mock.results[0].value;
  expect(getRacePassages(database, phone.raceId).passages['checkpoint-1'].arrivalMs).toBe(timeMs);
});
