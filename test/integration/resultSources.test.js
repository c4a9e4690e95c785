import {
  DAY_MS,
  analyzeRace,
  findRaceActivities,
  getLocalDate,
  getRaceStartMs,
  summarizeTrack,
} from '@ridgepace/shared';
import {afterAll, beforeAll, expect, it, onTestFinished} from 'vitest';
import {deleteActivities} from '../../app/src/data/activities/activityActions.js';
import {listActivities} from '../../app/src/data/activities/listActivities.js';
import {downloadTracks, loadTerrainAbility} from '../../app/src/data/progress/loadRunnerTraits.js';
import {getSplitsRequest, loadRaceSplits} from '../../app/src/data/results/loadRaceSplits.js';
import {createFakeClock} from '../../dev/fakes/clock.js';
import {listRoutePoints} from '../../dev/fakes/healthStore.js';
import {convertToActivityFields} from '../../dev/fakes/strava/activityPayloads.js';
import {startFakeStravaServer} from '../../dev/fakes/strava/index.js';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {simulateRace} from '../../dev/seed/simulateRace.js';
import {buildGpx} from '../builders/gpx.js';
import {launchPhone} from '../support/launchPhone.js';
import {startTestServer} from '../support/startTestServer.js';
import {linkStravaAthlete} from '../support/stravaAuthorization.js';

const course = generateCourse({distanceM: 20_000, elevGainM: 1400});
const date = getLocalDate(Date.now() - 60 * DAY_MS);
const raceRecord = createRaceSeedRecord(
  {id: 'race', name: 'Ridge 20K', date, startTime: '07:00', type: 'trail'},
  course,
);
const {track, elapsedS} = simulateRace({
  course,
  startMs: getRaceStartMs(raceRecord.fields),
  movingS: 12_000,
  stops: [{distanceM: 12_000, durationS: 1500}],
  intervalS: 10,
});
const summary = summarizeTrack(track);
const points = listRoutePoints(track);
let server;
let strava;

beforeAll(async () => {
  const clock = createFakeClock();
  strava = await startFakeStravaServer({clock});
  server = await startTestServer({clock, environment: strava.environment});
});
afterAll(async () => {
  await server.close();
  strava.close();
});

const IMPORTERS = {
  async manual({runtime, services}) {
    services.filePicker.queueFiles([{name: 'race.gpx', bytes: Buffer.from(buildGpx({points}))}]);
    await runtime.sources.files.importFiles();
  },
  async strava({runtime}, user) {
    const activity = convertToActivityFields({sportType: 'TrailRun', name: 'Race', track, summary});
    await linkStravaAthlete({server, strava}, user, {activities: [activity]});
    await runtime.sources.strava.scheduler.requestImport({isManual: true});
  },
  async health({runtime, services}) {
    const [startMs] = track.timesMs;
    services.healthStore.addWorkouts([
      {uuid: 'race', startMs, durationS: elapsedS, distanceM: summary.distanceM, routes: [points]},
    ]);
    await runtime.sources.health.connectSource();
    await runtime.sources.health.scheduler.requestImport();
  },
};

it.each(Object.keys(IMPORTERS))(
  'suggests and analyses a recording from source %s',
  async source => {
    const user = await server.createUser();
    const phone = await launchPhone({server, user, records: [raceRecord]});
    onTestFinished(phone.stopApp);
    await IMPORTERS[source](phone, user);

    const race = phone.runtime.database.getRecord('race', 'race');
    const {suggestion} = findRaceActivities(race, listActivities(phone.runtime.database));
    expect(suggestion.source).toBe(source);
    const result = {finishS: elapsedS, activityId: suggestion.id};
    const {splits} = await loadRaceSplits(phone.runtime, race, result);
    const {stops, limiters} = analyzeRace({race, result, splits});
    expect(stops.longest).toMatchObject({
      distanceM: expect.closeTo(12_000, -2),
      durationS: expect.closeTo(1520, -2),
    });
    expect(limiters.map(limiter => limiter.code)).toEqual(['stops']);
  },
);

it('offers a mountain run on Strava for the profile, and measures it once it is downloaded', async () => {
  const user = await server.createUser();
  const phone = await launchPhone({server, user});
  onTestFinished(phone.stopApp);
  await IMPORTERS.strava(phone, user);
  const {climbing, remoteRuns} = await loadTerrainAbility(phone.runtime);
  expect([climbing, remoteRuns.length]).toEqual([null, 1]);
  await downloadTracks(phone.runtime, remoteRuns);
  expect(await loadTerrainAbility(phone.runtime)).toMatchObject({
    climbing: {ability: 'balanced'},
    remoteRuns: [],
  });
});

it('keeps the splits when the linked recording is deleted and another copy remains', async () => {
  const user = await server.createUser();
  const phone = await launchPhone({server, user, records: [raceRecord]});
  onTestFinished(() => phone.stopApp());
  const {database} = phone.runtime;
  await IMPORTERS.manual(phone);
  const [fileCopy] = database.listRecords('activity');
  await database.saveRecord('raceResult', {
    id: 'race',
    finishS: Math.round(elapsedS),
    activityId: fileCopy.id,
  });
  await IMPORTERS.health(phone);

  await deleteActivities(phone.runtime, [fileCopy]);
  const [race, result] = ['race', 'raceResult'].map(type => database.getRecord(type, 'race'));
  expect(result.activityId).toBe('health:race');
  expect((await loadRaceSplits(phone.runtime, race, result)).status).toBe('measured');
});

it('measures a recording again when its tracks change, but not when its flags do', async () => {
  const phone = await launchPhone({server, user: await server.createUser(), records: [raceRecord]});
  onTestFinished(() => phone.stopApp());
  const {database} = phone.runtime;
  await IMPORTERS.manual(phone);
  const [{id}] = database.listRecords('activity');
  const race = database.getRecord('race', 'race');
  const result = {id: 'race', finishS: Math.round(elapsedS), activityId: id};
  const request = getSplitsRequest(database, race, result);

  await database.saveRecord('raceResult', result);
  await database.saveRecord('activityFlag', {id, isConfirmed: true});
  expect(getSplitsRequest(database, race, result)).toBe(request);
  await IMPORTERS.health(phone);
  expect(getSplitsRequest(database, race, result)).not.toBe(request);
});
