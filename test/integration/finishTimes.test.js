import {computeRaceTimes, getLocalTimeMs} from '@ridgepace/shared';
import fc from 'fast-check';
import {afterAll, beforeAll, expect, it, onTestFinished} from 'vitest';
import {getRaceTimes} from '../../app/src/data/prediction/raceTimes.js';
import {savePastResult} from '../../app/src/data/results/savePastResult.js';
import {saveRaceResult} from '../../app/src/data/results/saveRaceResult.js';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {buildActivity, buildRace, buildSeedRecords, getRelativeDate} from '../builders/records.js';
import {launchPhone} from '../support/launchPhone.js';
import {startTestServer} from '../support/startTestServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const buildRoadRace = (id, dayOffset, distanceM) =>
  buildRace({
    id,
    date: getRelativeDate(dayOffset),
    type: 'road',
    distanceM,
    elevGainM: 0,
    elevLossM: 0,
  });
const buildRun = (ageDays, distanceM, movingTimeS, fields) =>
  buildActivity({
    startAt: new Date(getLocalTimeMs(getRelativeDate(-ageDays), '07:00')).toISOString(),
    distanceM,
    movingTimeS,
    ...fields,
  });
/** Three runs from `ageDays` ago, of which the best is 12 km in an hour. */
const buildTraining = (ageDays, fields) =>
  [3600, 4000, 4200].map((timeS, index) => buildRun(ageDays + index, 12_000, timeS, fields));

const marathon = buildRoadRace('marathon', 30, 42_195);

async function startPhone({activities = [], races = [], records = []}) {
  const phone = await launchPhone({
    server,
    user: await server.createUser(),
    records: [
      ...buildSeedRecords('activity', activities),
      ...buildSeedRecords('race', [marathon, ...races]),
      ...records,
    ],
  });
  onTestFinished(() => phone.stopApp());
  const getRace = id => phone.runtime.database.getRecord('race', id);
  return {
    getRuntime: () => phone.runtime,
    saveRecord: (type, fields) => phone.runtime.database.saveRecord(type, fields),
    deleteRecord: (type, id) => phone.runtime.database.deleteRecord(type, id),
    saveResult: (id, fields) => saveRaceResult(phone.runtime, getRace(id), fields),
    getTimes: id => getRaceTimes(phone.runtime.database, getRace(id), Date.now()),
    async settleAndRestart() {
      await phone.runtime.sync.syncNow();
      await phone.runtime.raceCaches.refreshCaches();
      await phone.restartApp();
    },
  };
}

it('undoes the effect of a faulty run on the factor when the run is excluded', async () => {
  const faultyRun = buildRun(20, 10_000, 1920, {source: 'live'});
  const phone = await startPhone({
    activities: [...buildTraining(30), faultyRun],
    races: [{...buildRoadRace('half', -5, 21_097.5), elevGainM: 50, elevLossM: 50}],
  });
  await phone.saveResult('half', {finishS: 6720});
  expect(phone.getTimes('marathon').prediction.factor).toBeCloseTo(1.161, 3);
  await phone.saveRecord('activityFlag', {id: faultyRun.id, isExcluded: true});
  // 0.7 + 0.3 × 6,720 / (3,600 × 1.810^1.06)
  expect(phone.getTimes('marathon').prediction.factor).toBeCloseTo(0.999, 3);
});

it('takes the reference from before the race once its date is corrected', async () => {
  const recording = buildRun(10, 21_097, 5400);
  const phone = await startPhone({
    activities: [...buildTraining(30), recording],
    races: [buildRoadRace('half', 0, 21_097)],
  });
  await phone.saveResult('half', {finishS: 5400});
  await phone.saveRecord('race', {id: 'half', date: getRelativeDate(-10)});
  await phone.getRuntime().raceCaches.refreshCaches();
  expect(phone.getTimes('half').reference.refTimeS).toBe(3600);
});

it('launches with the same times without loading old activities, also after their source is gone', async () => {
  const imported = buildTraining(500, {source: 'strava'}).map(run => ({
    ...run,
    id: `strava:${run.id}`,
  }));
  const phone = await startPhone({
    activities: [...buildTraining(5), ...imported],
    races: [buildRoadRace('old', -480, 12_000)],
  });
  await phone.saveResult('old', {finishS: 4320});
  const {finishEstimate} = phone.getTimes('old');
  for (const removedRuns of [[], imported]) {
    for (const {id} of removedRuns) await phone.deleteRecord('activity', id);
    await phone.settleAndRestart();
    await phone.getRuntime().raceCaches.refreshCaches();
    expect(phone.getRuntime().database.listRecords('activity')).toHaveLength(3);
    expect(phone.getTimes('marathon').prediction.factor).toBeCloseTo(1.06, 9);
    expect(phone.getTimes('old').finishEstimate).toEqual(finishEstimate);
  }
});

it('gives the times of the bare facts after any order of entries, corrections and restarts', async () => {
  const raceIds = ['first', 'second', 'third'];
  const activities = [5, 250, 460].flatMap(ageDays => buildTraining(ageDays));
  const races = raceIds.map((id, index) => buildRoadRace(id, -200 * index - 2, 21_000));
  const phone = await startPhone({activities, races});
  const createMap = records => new Map(records.map(record => [record.id, record]));
  const model = {
    activity: createMap(activities),
    race: createMap([marathon, ...races]),
    raceResult: new Map(),
    activityFlag: new Map(),
  };

  const createRange = (min, max) => fc.integer({min, max});
  const raceId = fc.constantFrom(...raceIds);
  const runIndex = fc.nat(3);
  const runId = fc.oneof(
    runIndex.map(index => `run-${index}`),
    fc.constantFrom(...model.activity.keys()),
  );
  const createCommand = (type, arbitrary) => arbitrary.map(fields => ({type, fields}));
  const commandArbitrary = fc.oneof(
    createCommand(
      'activity',
      fc
        .tuple(runIndex, createRange(0, 50), createRange(2400, 4000))
        .map(([index, age, timeS]) =>
          buildRun(10 * age + index + 1, 10_000, timeS, {id: `run-${index}`}),
        ),
    ),
    createCommand('activity', fc.constantFrom(...activities)),
    createCommand('activityFlag', fc.record({id: runId, isExcluded: fc.boolean()})),
    createCommand('raceResult', fc.record({id: raceId, finishS: createRange(5000, 12_000)})),
    createCommand(
      'race',
      fc.record({id: raceId, date: createRange(-450, -1).map(getRelativeDate)}),
    ),
    createCommand('race', fc.record({id: raceId, elevGainM: fc.constantFrom(0, 900)})),
    runId.map(id => ({type: 'activity', deletedId: id})),
    raceId.map(id => ({type: 'raceResult', deletedId: id})),
  );

  async function runCommand({type, fields, deletedId}) {
    if (deletedId) {
      model[type].delete(deletedId);
      return phone.deleteRecord(type, deletedId);
    }
    model[type].set(fields.id, {...model[type].get(fields.id), ...fields});
    return type === 'raceResult'
      ? phone.saveResult(fields.id, fields)
      : phone.saveRecord(type, fields);
  }

  function expectModelTimes() {
    const facts = {
      activities: [...model.activity.values()].map(run => ({
        ...run,
        ...model.activityFlag.get(run.id),
      })),
      results: [...model.raceResult.values()].map(({id, finishS}) => ({
        race: model.race.get(id),
        finishS,
      })),
      nowMs: Date.now(),
    };
    for (const race of [marathon, ...facts.results.map(result => result.race)]) {
      const {prediction, finishEstimate} = computeRaceTimes({...facts, race});
      const {database} = phone.getRuntime();
      expect(getRaceTimes(database, race, facts.nowMs)).toMatchObject({prediction, finishEstimate});
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary, {minLength: 1, maxLength: 8}), async commands => {
      for (const command of commands) await runCommand(command);
      await phone.settleAndRestart();
      expectModelTimes();
    }),
    {numRuns: 30, endOnFailure: true},
  );
});

it('applies the mean altitude of a course to the estimate', async () => {
  const course = generateCourse({
    distanceM: 10_000,
    elevGainM: 0,
    start: {lat: 39, lon: -106, elevationM: 2800},
  });
  const race = buildRoadRace('low', 30, 10_000);
  const phone = await startPhone({
    activities: buildTraining(5),
    races: [race],
    records: [createRaceSeedRecord({...race, id: 'high'}, course)],
  });
  await phone.settleAndRestart();
  const [lowS, highS] = ['low', 'high'].map(id => phone.getTimes(id).finishEstimate.estimatedS);
  expect(highS / lowS).toBeCloseTo(1.1, 2);
});

it('saves a past result once, on a stored race of that day if there is one, and links its recording', async () => {
  const recording = buildRun(300, 21_200, 6010);
  const phone = await startPhone({
    activities: [recording],
    races: [buildRoadRace('half', -300, 21_097)],
  });
  const {database} = phone.getRuntime();
  const fields = {
    name: 'Half',
    date: getRelativeDate(-300),
    type: 'road',
    distanceM: 21_000,
    elevGainM: 0,
    finishS: 6000,
  };
  await savePastResult({database}, fields);
  await expect(savePastResult({database}, fields)).rejects.toMatchObject({code: 'resultExists'});
  await savePastResult({database}, {...fields, date: getRelativeDate(-100)});
  expect(database.listRecords('raceResult')).toMatchObject([
    {id: 'half', finishS: 6000, activityId: recording.id},
    {finishS: 6000, activityId: null},
  ]);
  expect(database.listRecords('race')).toHaveLength(3);
});
