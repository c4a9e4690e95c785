import {afterEach, expect, onTestFinished, test, vi} from 'vitest';
import {CodedError, DAY_MS, HOUR_MS, MINUTE_MS} from '@ridgepace/shared';
import {setActivityExcluded} from '../../app/src/data/activities/activityActions.js';
import {loadAllActivities} from '../../app/src/data/activities/listActivities.js';
import {loadActivityTrack} from '../../app/src/data/activities/loadActivityTrack.js';
import {createImportScheduler} from '../../app/src/data/sources/createImportScheduler.js';
import {selectListing} from '../../app/src/data/sources/strava/selectListing.js';
import {launchPhone} from '../support/launchPhone.js';
import {setUpStravaFixture} from '../support/setUpStravaFixture.js';
import {startTestServer} from '../support/startTestServer.js';
import {linkStravaAthlete} from '../support/stravaAuthorization.js';
import {createStrictLogger} from '../../dev/fakes/logger.js';

const fixture = setUpStravaFixture();
const {clock} = fixture;
afterEach(() => vi.useRealTimers().unstubAllEnvs());

const buildRuns = (count, getFields) =>
  Array.from({length: count}, (_, index) => ({
    startMs: clock.getNowMs() - (index + 1) * DAY_MS,
    ...getFields?.(index),
  }));

async function startPhone({server, user} = fixture) {
  const phone = await launchPhone({server, user: await server.addUserSession(user)});
  onTestFinished(phone.stopApp);
  return Object.assign(phone, {
    getSource: () => phone.runtime.sources.strava,
    getError: () => phone.getSource().scheduler.store.getState().error,
    returnToForeground: () => phone.runtime.sources.handleForeground(),
    importAgain: () => phone.getSource().scheduler.requestImport({isManual: true}),
    listActivities: () => loadAllActivities(phone.runtime.database),
    listExternalIds: async () =>
      (await phone.runtime.database.loadAllRecords('activity'))
        .map(record => record.externalId)
        .sort(),
  });
}

/** Links an athlete with `activities`, queues `faultNames` and runs the phone's first import. */
async function startLinkedPhone(activities, {faultNames = [], ...answer} = {}) {
  const athlete = await linkStravaAthlete(fixture, fixture.user, {activities, ...answer});
  fixture.strava.controls.queueStravaFaults(athlete.id, faultNames);
  const phone = await startPhone();
  await phone.returnToForeground();
  return {athlete, phone, activityIds: [...athlete.activities.keys()], ...fixture.strava.controls};
}

test('5,000 activities arrive exactly once through a 429, a 500, a short page, an expired token and a restart', async () => {
  // Without the scope for private activities, these 30 leave page 2 short.
  const isPrivate = index => index >= 250 && index < 280;
  const {athlete, phone, activityIds, ...controls} = await startLinkedPhone(
    buildRuns(5030, index => ({private: isPrivate(index)})),
    {scopes: ['activity:read'], faultNames: [...Array(5).fill(null), 'rateLimited']},
  );
  expect(phone.getError().code).toBe('stravaRateLimited');
  expect(phone.getSource().getState().importedCount).toBe(970);

  clock.advanceTime(15 * MINUTE_MS);
  controls.queueStravaFaults(athlete.id, [...Array(8).fill(null), 'serverError']);
  await phone.returnToForeground();
  expect(phone.getError().code).toBe('stravaUnavailable');

  controls.expireStravaAccessToken(athlete.id);
  await phone.restartApp();
  await phone.returnToForeground();

  expect(phone.getError()).toBeNull();
  expect(await phone.listExternalIds()).toEqual(
    activityIds.filter((id, index) => !isPrivate(index)),
  );
  expect(phone.getSource().getState()).toMatchObject({
    importedCount: 5000,
    addedCount: 5000,
    skippedCount: 0,
  });
  expect(athlete.refreshCount).toBe(1);
  // 26 pages and the empty one, 2 failures, and one repeated page after each.
  expect(athlete.requestedUrls).toHaveLength(31);

  await phone.runtime.sync.syncNow();
  expect(
    await fixture.server.queryRows("SELECT FROM sync_records WHERE id LIKE 'strava:%'"),
  ).toEqual([]);
});

test('the consent link completes the connection after a restart, and a repeated link does nothing', async () => {
  const {controls} = fixture.strava;
  const phone = await startPhone();
  const {linking} = phone.services;
  await phone.getSource().connectSource();
  const callbackUrl = controls.answerStravaConsent(linking.openedUrls[0], {
    athleteId: controls.createStravaAthlete(buildRuns(2)),
    scopes: ['activity:read_all'],
  });
  const appLink = (await fetch(callbackUrl, {redirect: 'manual'})).headers.get('location');
  await phone.restartApp();
  for (let deliveryIndex = 0; deliveryIndex < 2; deliveryIndex++) {
    linking.deliverUrl(appLink);
    await phone.returnToForeground();
    expect(phone.getSource().getState()).toMatchObject({
      status: 'connected',
      importedCount: 2,
      connectionErrorCode: null,
    });
  }
});

test('importing a page twice in Shanghai adds nothing and keeps startAt', async () => {
  vi.stubEnv('TZ', 'Asia/Shanghai');
  const {phone} = await startLinkedPhone([
    {start_date: '2018-02-16T22:56:25Z', start_date_local: '2018-02-17T06:56:25Z'},
  ]);
  clock.advanceTime(HOUR_MS);
  await phone.importAgain();
  expect(phone.getSource().getState()).toMatchObject({importedCount: 1, addedCount: 0});
  expect(await phone.listActivities()).toMatchObject([{startAt: '2018-02-16T22:56:25.000Z'}]);
});

test('pages that shift during an interrupted listing lose no activity', async () => {
  const {athlete, phone, activityIds, ...controls} = await startLinkedPhone(buildRuns(450), {
    faultNames: [null, 'serverError'],
  });
  await controls.deleteStravaActivity(athlete.id, activityIds[0]);
  await phone.importAgain();
  expect(await phone.listExternalIds()).toEqual(activityIds.slice(1));
});

test('a return to the foreground costs no request, except one per reported change', async () => {
  const {athlete, phone, activityIds, ...controls} = await startLinkedPhone(buildRuns(3));
  athlete.requestedUrls.length = 0;
  await phone.returnToForeground();
  expect(athlete.requestedUrls).toEqual([]);

  await controls.updateStravaActivity(athlete.id, activityIds[0], {name: 'Renamed'});
  await controls.updateStravaActivity(athlete.id, activityIds[1], {sport_type: 'Ride'});
  await controls.deleteStravaActivity(athlete.id, activityIds[2]);
  await controls.addStravaActivity(athlete.id, {
    name: 'Late upload',
    start_date: '2019-07-01T08:00:00Z',
  });
  await phone.returnToForeground();
  await phone.returnToForeground();
  expect(athlete.requestedUrls).toHaveLength(4);
  expect(await phone.listActivities()).toMatchObject([{name: 'Renamed'}, {name: 'Late upload'}]);
  expect(phone.getSource().getState()).toMatchObject({
    importedCount: 2,
    skippedCount: 1,
    addedCount: 1,
  });
});

test('polling finds the changes that the webhook missed: recent ones first, old ones within a week', async () => {
  const {athlete, phone, activityIds, ...controls} = await startLinkedPhone([
    ...buildRuns(1),
    {start_date: '2019-07-01T08:00:00Z'},
  ]);
  const options = {isSilent: true};
  for (const id of activityIds) await controls.deleteStravaActivity(athlete.id, id, options);
  const lateId = await controls.addStravaActivity(athlete.id, buildRuns(20).at(-1), options);

  clock.advanceTime(HOUR_MS);
  await phone.returnToForeground();
  expect(await phone.listExternalIds()).toEqual([activityIds[1], lateId]);

  clock.advanceTime(6 * DAY_MS);
  await phone.restartApp();
  await phone.returnToForeground();
  expect(await phone.listExternalIds()).toEqual([lateId]);
});

test.each([
  [false, 14 * MINUTE_MS, undefined],
  [false, 15 * MINUTE_MS, false],
  [false, 48 * HOUR_MS, true],
  [true, 59 * MINUTE_MS, undefined],
  [true, 5 * DAY_MS, false],
  [true, 6 * DAY_MS, true],
  [true, -30 * DAY_MS, true],
])(
  'with hasWebhook %s, %i ms after a full listing, isFull of the due listing is %s',
  (hasWebhook, ageMs, expected) => {
    const lastMs = Date.UTC(2026, 5, 1);
    const state = {fullListingMs: lastMs, recentListingMs: lastMs};
    const link = {hasWebhook, changedActivityIds: []};
    expect(selectListing({state, link, nowMs: lastMs + ageMs})?.isFull).toBe(expected);
  },
);

test('streams are fetched on request, once, and cached for at most seven days', async () => {
  const streams = {time: [0, 1400, 3000], distance: [0, 5000, 10_000]};
  const {athlete, phone, ...controls} = await startLinkedPhone(buildRuns(1, () => ({streams})));
  const [activity] = await phone.listActivities();
  const loadTrack = options => loadActivityTrack(phone.runtime, activity, options);
  expect(await loadTrack({isLocalOnly: true})).toBeNull();

  const [track] = await Promise.all([loadTrack(), loadTrack()]);
  expect([...track.timesMs]).toEqual(
    [0, 1_400_000, 3_000_000].map(offsetMs => Date.parse(activity.startAt) + offsetMs),
  );
  expect(athlete.requestedUrls.filter(url => url.includes('/streams'))).toHaveLength(1);
  await phone.restartApp();
  expect(await loadTrack({isLocalOnly: true})).toEqual(track);

  // The limit also applies when no import can succeed.
  await controls.revokeStravaAccess(athlete.id, {isSilent: true});
  clock.advanceTime(7 * DAY_MS);
  await phone.returnToForeground();
  expect(await loadTrack({isLocalOnly: true})).toBeNull();
});

test('an expired link keeps the activities; a revocation removes them, and an exclusion survives it', async () => {
  const streams = {time: [0, 3000], distance: [0, 10_000]};
  const {athlete, phone, ...controls} = await startLinkedPhone(buildRuns(2, () => ({streams})));
  const [activity] = await phone.listActivities();
  await setActivityExcluded(phone.runtime, activity, true);
  await loadActivityTrack(phone.runtime, activity);

  await controls.revokeStravaAccess(athlete.id, {isSilent: true});
  await phone.importAgain();
  expect(phone.getSource().getState()).toMatchObject({status: 'expired', importedCount: 2});

  await controls.revokeStravaAccess(athlete.id);
  await phone.returnToForeground();
  expect(phone.getSource().getState()).toMatchObject({status: 'revoked', importedCount: 0});
  const keys = await phone.services.keyValueStorage.getAllKeys();
  expect(keys.filter(key => /record\/(activity|cachedTrack)\/|\/blob\//.test(key))).toEqual([]);

  await linkStravaAthlete(fixture, fixture.user, {athleteId: athlete.id});
  await phone.returnToForeground();
  expect(await phone.listActivities()).toMatchObject([{isExcluded: true}, {isExcluded: false}]);
});

test('disconnecting during an import empties this phone and the next one', async () => {
  const {athlete, phone: otherPhone} = await startLinkedPhone(buildRuns(450));
  const phone = await startPhone();
  await new Promise(resolve => {
    phone.runtime.database.store.subscribe(({records}) => records.activity.size > 0 && resolve());
  });
  await phone.getSource().disconnectSource();
  await Promise.all([phone.returnToForeground(), otherPhone.returnToForeground()]);
  expect([await phone.listExternalIds(), await otherPhone.listExternalIds()]).toEqual([[], []]);
  expect(athlete.grant).toBeNull();
});

test('a server without Strava credentials makes the phone hide the source', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const phone = await startPhone({server, user: await server.createUser()});
  await phone.returnToForeground();
  expect(phone.getSource().isAvailable()).toBe(false);
  await expect(phone.getSource().connectSource()).rejects.toMatchObject({
    code: 'stravaNotConfigured',
  });
});

test('a failed import retries by itself: at the quota reset, or with a bounded backoff', async () => {
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  const runImport = vi
    .fn()
    .mockRejectedValueOnce(new CodedError('stravaRateLimited', 'HTTP 429', {retryAfterS: 600}))
    .mockRejectedValue(new CodedError('network', 'Network Error'));
  await createImportScheduler({
    services: {clock, logger: createStrictLogger({clock})},
    runImport,
  }).requestImport();
  for (const [delayS, expectedCallCount] of [
    [599, 1],
    [1, 2],
    [30, 3],
    [60, 4],
    [86_400, 6],
  ]) {
    await vi.advanceTimersByTimeAsync(delayS * 1000);
    expect(runImport).toHaveBeenCalledTimes(expectedCallCount);
  }
});

test('a full listing removes an old deleted activity and leaves the other old ones in storage', async () => {
  const oldRuns = buildRuns(3, index => ({startMs: clock.getNowMs() - (400 + index) * DAY_MS}));
  const {athlete, phone, activityIds, deleteStravaActivity} = await startLinkedPhone(oldRuns);
  await deleteStravaActivity(athlete.id, activityIds[0], {isSilent: true});
  clock.advanceTime(6 * DAY_MS);
  await phone.restartApp();
  await phone.returnToForeground();
  expect(phone.runtime.database.listRecords('activity')).toEqual([]);
  expect(await phone.listExternalIds()).toEqual(activityIds.slice(1));
});
