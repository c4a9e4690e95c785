// Writes a phone store and a database dump in the current formats: node test/formats/writeFixtures.js DIRECTORY
// The phone is 3 km into a shared race, has had no signal for the last km, and has one unsynced edit.
// It also holds every synced record type, a synced and an unsynced deletion, a crew link with an entry,
// and a second account that has signed out.
// Run it once for each new format version. The fixtures of a released version never change.
import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {setTimeout as waitForTimeout} from 'node:timers/promises';
import {
  DAY_MS,
  HOUR_MS,
  buildTrack,
  encodeTrack,
  raceLinkEndpoints,
  summarizeTrack,
} from '@ridgepace/shared';
import {saveRaceResult} from '../../app/src/data/results/saveRaceResult.js';
import {startTcpRelay} from '../../dev/backend/startTcpRelay.js';
import {createFakeKeyValueStorage} from '../../dev/fakes/keyValueStorage.js';
import {startFakeStravaServer} from '../../dev/fakes/strava/index.js';
import {TEST_LOGIN} from '../../dev/seed/testLogin.js';
import {storeForecast} from '../../server/src/services/weather/index.js';
import {buildLiveRace, listCourseFixes} from '../builders/liveRace.js';
import {buildActivity, buildRace} from '../builders/records.js';
import {createManualClock, launchRecordingPhone} from '../support/recordingPhone.js';
import {startTestServer} from '../support/startTestServer.js';
import {linkStravaAthlete} from '../support/stravaAuthorization.js';

const START_MS = Date.parse('2027-01-09T08:00:00Z');
const SETTLE_DELAY_MS = 2000;

function buildTrackedActivity(course) {
  const fixes = listCourseFixes(course, {toM: 3000});
  const track = buildTrack({
    timesMs: fixes.map((_, index) => START_MS - 400 * DAY_MS + index * 8000),
    lats: fixes.map(fix => fix.lat),
    lons: fixes.map(fix => fix.lon),
    elevationsM: fixes.map(fix => fix.elevationM),
  });
  return {
    type: 'activity',
    fields: buildActivity({id: 'tracked', ...summarizeTrack(track)}),
    blobs: {track: encodeTrack(track)},
  };
}

function storeUniformForecast(context) {
  const grid = {south: 45, west: 6, latStep: 1, lonStep: 1, rowCount: 3, columnCount: 3};
  const buildField = (name, validMs, value) => ({
    sourceName: 'fixture',
    centre: 'generated',
    grid,
    runMs: START_MS,
    name,
    validMs,
    values: new Float32Array(9).fill(value),
  });
  return storeForecast(context, [
    buildField('terrain', START_MS, 1000),
    buildField('temperature', START_MS, 12),
    buildField('temperature', START_MS + 3 * HOUR_MS, 12),
  ]);
}

/** Leaves a synced race and an unsynced edit of another account in `keyValueStorage`. */
async function addSignedOutAccount(server, keyValueStorage) {
  const user = await server.createUser({...TEST_LOGIN, email: 'second@ridgepace.test'});
  const records = [{type: 'race', fields: buildRace({id: 'second-race', date: '2027-05-01'})}];
  const {runtime, stopApp} = await launchRecordingPhone({server, user, keyValueStorage, records});
  await runtime.sync.syncNow();
  await runtime.database.saveRecord('race', {id: 'second-race', name: 'Unsynced name'});
  await runtime.session.endSession('signedOut');
  await stopApp();
}

const [outputDirectory] = process.argv.slice(2);
fs.mkdirSync(outputDirectory);

const clock = createManualClock(START_MS);
const strava = await startFakeStravaServer({clock});
const server = await startTestServer({clock, environment: strava.environment});
const network = await startTcpRelay({port: new URL(server.url).port});
const user = await server.createUser(TEST_LOGIN);
await linkStravaAthlete({server, strava}, user, {
  activities: [{start_date: '2026-12-20T07:00:00Z'}],
});
await storeUniformForecast(server.context);

const {raceId, course, records} = buildLiveRace({nowMs: START_MS, name: 'Trail des Étoiles 🏔'});
const otherRecords = Object.entries({
  profile: {id: 'profile', birthYear: 1988, units: 'mi', theme: 'dark', rankingOptIn: true},
  race: buildRace({id: 'past-race', date: '2026-09-05'}),
  raceResult: {id: 'past-race', finishS: 31_000},
  rankingEntry: {id: 'past-race', publicName: 'Ridge 50K'},
  rankingUpload: {id: 'past-race', rowId: randomUUID(), isRequested: true},
  activityFlag: {id: 'tracked', isExcluded: true},
  nutritionSettings: {id: raceId, carbsGPerH: 80},
  racePlan: {
    id: raceId,
    goalS: 6000,
    otherGoalsS: [6600],
    finishCutoff: {kind: 'clock', dayOffset: 0, time: '11:00'},
  },
  mentalEntry: {id: 'note', date: '2027-01-08', mood: 4, confidence: 3, note: 'Synced', raceId},
  product: {id: 'rice', name: 'Rice cake', carbsG: 35, sodiumMg: 200},
  mixItem: {id: `${raceId}:rice`, raceId, productId: 'rice', intervalMinutes: 45},
  mealItem: {
    id: 'checkpoint-2:rice',
    raceId,
    checkpointId: 'checkpoint-2',
    productId: 'rice',
    servingCount: 2,
  },
  checklistItem: {
    id: 'socks',
    raceId,
    checkpointId: 'checkpoint-2',
    name: 'Socks',
    isChecked: true,
  },
  supplyCheck: {id: `${raceId}:rice`, raceId, amount: 2},
  pastFinisher: {
    id: 'finisher',
    raceId,
    finishS: 6300,
    splits: [{checkpointId: 'checkpoint-1', distanceShare: 1 / 3, elapsedS: 2000}],
  },
  legNote: {
    id: 'past-race:finish',
    raceId: 'past-race',
    stationId: 'finish',
    fromShare: 0,
    toShare: 1,
    text: 'Poles',
  },
  sharingSettings: {id: raceId, isUntilFinish: true},
  withdrawal: {id: 'past-race', timeMs: START_MS - 126 * DAY_MS},
  absence: {id: 'away', fromDate: '2027-02-01', toDate: '2027-02-03', reason: 'away'},
  racePriority: {id: raceId, priority: 'B'},
}).map(([type, fields]) => ({type, fields}));

const keyValueStorage = createFakeKeyValueStorage();
await addSignedOutAccount(server, keyValueStorage);
const phone = await launchRecordingPhone({
  server,
  user,
  keyValueStorage,
  apiUrl: network.url,
  records: [...records, ...otherRecords, buildTrackedActivity(course)],
});
const {database, sharing, sync, training} = phone.runtime;
await training.savePlan({
  format: 'full',
  targetRaceId: null,
  availableDays: [1, 3, 5],
  longRunDay: 5,
});
const recentRace = buildRace({id: 'recent-race', name: 'Winter 50K', date: '2027-01-08'});
await database.runTransaction(transaction => {
  transaction.saveRecord('race', recentRace);
  transaction.saveRecord('race', buildRace({id: 'deleted-race'}));
  transaction.saveRecord('racePlan', {id: 'deleted-race', goalS: 30_000});
  transaction.saveRecord('race', buildRace({id: 'race-deleted-offline'}));
  transaction.saveRecord('checkpoint', {
    id: 'checkpoint-2',
    cutoff: {kind: 'elapsed', elapsedS: 7200},
    stopMinutes: 5,
    hasCrewAccess: true,
    hasDropBag: true,
  });
});
await saveRaceResult(phone.runtime, database.getRecord('race', recentRace.id), {finishS: 30_000});
await sync.syncNow();
await database.deleteRecord('race', 'deleted-race');
const crewUrl = await phone.runtime.raceLinks.createLink(raceId, 'crew');
await phone.startRace(raceId);
await sharing.startSharing({
  race: database.getRecord('race', raceId),
  targetS: 6000,
  startMs: START_MS,
});
await phone.emitFixes(listCourseFixes(course, {toM: 1995}));
const nowMs = clock.getNowMs();
await server.callEndpoint(raceLinkEndpoints.saveCrewEntries, {
  body: {
    shareToken: new URL(crewUrl).hash.slice(1),
    entries: [
      {
        stationId: 'checkpoint-1',
        fieldName: 'arrivalMs',
        timeMs: nowMs,
        enteredAtMs: nowMs,
      },
    ],
  },
});
await waitForTimeout(SETTLE_DELAY_MS);
await sync.syncNow();

network.setOffline(true);
await phone.emitFixes(listCourseFixes(course, {fromM: 2010, toM: 3000}));
await database.saveRecord('mentalEntry', {id: 'note', note: 'Unsynced'});
await database.deleteRecord('race', 'race-deleted-offline');
await waitForTimeout(SETTLE_DELAY_MS);
await phone.stopApp();

const store = Object.fromEntries(phone.services.keyValueStorage.entries);
fs.writeFileSync(
  path.join(outputDirectory, 'phoneStore.json'),
  `${JSON.stringify(store, null, 1)}\n`,
);
const dump = execFileSync(
  'pg_dump',
  ['--inserts', '--no-owner', '--no-privileges', server.databaseUrl],
  {encoding: 'utf8'},
);
// Settings, comments and psql commands depend on the PostgreSQL version.
fs.writeFileSync(
  path.join(outputDirectory, 'database.sql'),
  dump.replace(/^((SET |--|\\).*)?\n/gm, ''),
);

network.close();
await server.close();
await strava.close();
