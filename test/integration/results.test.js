import {
  DAY_MS,
  HOUR_MS,
  createUnitFormatters,
  encodeTrack,
  evaluateGoals,
  getRaceStartMs,
  replayCalibration,
  summarizeTrack,
} from '@ridgepace/shared';
import fc from 'fast-check';
import {afterAll, afterEach, beforeAll, describe, expect, it, vi} from 'vitest';
import {listActivities} from '../../app/src/data/activities/listActivities.js';
import {getModelInputs} from '../../app/src/data/prediction/modelInputs.js';
import {listRaceResults} from '../../app/src/data/prediction/raceResults.js';
import {listGoals} from '../../app/src/data/progress/listGoals.js';
import {loadRunnerTraits} from '../../app/src/data/progress/loadRunnerTraits.js';
import {loadRaceSplits} from '../../app/src/data/results/loadRaceSplits.js';
import {saveRaceResult} from '../../app/src/data/results/saveRaceResult.js';
import {getForecastCache} from '../../app/src/data/weather/forecastCache.js';
import {describeGoal} from '../../app/src/i18n/describeGoal.js';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {simulateRace} from '../../dev/seed/simulateRace.js';
import {seedForecast} from '../../dev/seed/weather.js';
import {
  buildActivity,
  buildQualifyingActivities,
  buildRace,
  buildSeedRecords,
  getRelativeDate,
} from '../builders/records.js';
import {launchPhone} from '../support/launchPhone.js';
import {startTestServer} from '../support/startTestServer.js';

const WAIT_OPTIONS = {timeout: 30_000};
const phones = [];
let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => Promise.all(phones.splice(0).map(phone => phone.stopApp())));
afterAll(() => server.close());

async function startPhone(records, user) {
  phones.push(await launchPhone({server, records, user: user ?? (await server.createUser())}));
  return phones.at(-1);
}

describe('saveRaceResult', () => {
  it('gives the factors of a replay after any sequence of saves, edits and deletions', async () => {
    const races = [-30, -20, -10].map(dayOffset => buildRace({date: getRelativeDate(dayOffset)}));
    const baseTimeS = 3000 * 8.75 ** 1.06;
    const {runtime} = await startPhone([
      ...buildSeedRecords('activity', buildQualifyingActivities(Date.now() - 40 * DAY_MS)),
      ...buildSeedRecords('race', races),
    ]);
    const {database} = runtime;
    const operation = fc.record({
      raceIndex: fc.nat(2),
      repeatCount: fc.integer({min: 1, max: 2}),
      fields: fc.oneof(
        fc.record({finishS: fc.integer({min: 20_000, max: 90_000})}),
        fc.constantFrom({dnfKm: 30}, null),
      ),
    });
    const outcomes = [null, null, null];

    await fc.assert(
      fc.asyncProperty(fc.array(operation, {minLength: 1, maxLength: 6}), async operations => {
        for (const {raceIndex, repeatCount, fields} of operations) {
          outcomes[raceIndex] = fields;
          for (let index = 0; index < repeatCount; index++) {
            if (fields) await saveRaceResult(runtime, races[raceIndex], fields);
            else await database.deleteRecord('raceResult', races[raceIndex].id);
          }
        }
        const finishes = outcomes.filter(outcome => outcome?.finishS);
        const expectedFactor = finishes.reduce(
          (factor, {finishS}) => Math.min(1.6, 0.7 * factor + (0.3 * finishS) / baseTimeS),
          1,
        );
        const inputs = {results: listRaceResults(database), activities: listActivities(database)};
        expect(replayCalibration(inputs)).toEqual({
          flatFactor: 1,
          flatRaces: 0,
          mountainFactor: expect.closeTo(expectedFactor, 9),
          mountainRaces: finishes.length,
        });
      }),
      {numRuns: 50},
    );
  });

  it('keeps the forecast, the prediction and the intake when another phone edits the time', async () => {
    await seedForecast(server.context, {temperatureC: 30});
    const user = await server.createUser();
    const race = buildRace({date: getRelativeDate(0)});
    const activities = buildQualifyingActivities(Date.now() - DAY_MS).map(activity => ({
      ...activity,
      id: `strava:${activity.id}`,
      source: 'strava',
    }));
    const {runtime} = await startPhone(
      [...buildSeedRecords('activity', activities), ...buildSeedRecords('race', [race])],
      user,
    );
    const timeMs = getRaceStartMs(race) + HOUR_MS;
    const point = {lat: 45, lon: 6, elevationM: 0, timeMs};
    await getForecastCache(runtime, race.id).refreshCache(race, [point]);
    await saveRaceResult(runtime, race, {dnfKm: 20, dnfReason: 'injury', reportedGelCount: 9});
    await expect
      .poll(() => runtime.database.getRecord('prediction', race.id), WAIT_OPTIONS)
      .toBeTruthy();
    await runtime.sync.syncNow();

    const {runtime: other} = await startPhone([], user);
    await other.sync.syncNow();
    await saveRaceResult(other, race, {finishS: 31_000});
    expect(listRaceResults(other.database)).toMatchObject([
      {
        finishS: 31_000,
        dnfKm: null,
        dnfReason: null,
        reportedGelCount: 9,
        temperatures: [{timeMs, temperatureC: 30}],
        prediction: {predictedS: 29_899},
      },
    ]);
  });
});

describe('recordings', () => {
  const course = generateCourse({distanceM: 30_000, elevGainM: 1800});
  const raceRecord = createRaceSeedRecord(
    buildRace({date: getRelativeDate(-10), distanceM: 30_000, elevGainM: 1800, elevLossM: 1800}),
    course,
  );
  const {track, elapsedS} = simulateRace({
    course,
    startMs: getRaceStartMs(raceRecord.fields),
    movingS: 18_000,
    getPaceFactor: point => (point.gradePct >= 5 ? 1.25 : 1),
  });
  const recording = {
    type: 'activity',
    fields: buildActivity({id: 'recording', kind: 'trail', ...summarizeTrack(track)}),
    blobs: {track: encodeTrack(track)},
  };

  it('derives the traits from a training run, and the limiter from a race', async () => {
    const {runtime} = await startPhone([raceRecord, recording]);
    const climbingRatio = expect.closeTo(1.25, 1);
    expect(await loadRunnerTraits(runtime)).toMatchObject({climbingRatio, limiters: []});
    await saveRaceResult(runtime, raceRecord.fields, {finishS: elapsedS, activityId: 'recording'});
    expect(await loadRunnerTraits(runtime)).toMatchObject({climbingRatio, limiters: ['climbing']});
    await runtime.database.deleteRecord('activity', 'recording');
    expect(await loadRunnerTraits(runtime)).toMatchObject({climbingRatio: null, limiters: []});
  });

  it('names the reason for having no splits', async () => {
    const typed = {type: 'activity', fields: buildQualifyingActivities(Date.now())[0]};
    const {runtime} = await startPhone([raceRecord, recording, typed]);
    const race = runtime.database.getRecord('race', raceRecord.fields.id);
    const loadStatus = async (activityId, finishS = elapsedS) =>
      (await loadRaceSplits(runtime, race, {activityId, finishS})).status;
    expect(await loadStatus('recording')).toBe('measured');
    expect(await loadStatus('recording', 3600)).toBe('mismatched');
    expect(await loadStatus(typed.fields.id)).toBe('noTrack');
    expect(await loadStatus('strava:1')).toBe('activityMissing');
    expect(await loadStatus(null)).toBe('unlinked');
  });
});

it('counts a typed finish towards goals, and leaves the inputs of the estimate without it', async () => {
  const race = buildRace({date: getRelativeDate(-3)});
  const {runtime} = await startPhone(buildSeedRecords('race', [race]));
  await saveRaceResult(runtime, race, {finishS: 30_000});
  const goals = listGoals(runtime.database, getRelativeDate(0));
  expect(goals.find(({code}) => code === 'singleDistance30').value).toBe(50_000);
  expect(getModelInputs(runtime.database, race, Date.now()).activities).toEqual([]);
});

describe('goals', () => {
  it.each(['km', 'mi'])('never shows a locked goal as reached in %s', units => {
    const today = getRelativeDate(0);
    const startAt = new Date().toISOString();
    for (const share of [0.998, 0.9985, 0.99999]) {
      for (const [distanceM, elevGainM] of [
        [30_000, 2000],
        [100_000, 5000],
        [300_000, 8849],
      ]) {
        const totals = {distanceM: distanceM * share, elevGainM: elevGainM * share};
        const activities = [buildActivity({startAt, ...totals})];
        const goals = evaluateGoals({
          activities,
          results: [],
          planSessions: [],
          mentalEntries: [],
          today,
        });
        for (const goal of goals.filter(({isReached}) => !isReached)) {
          const {status} = describeGoal(goal, createUnitFormatters(units));
          const [value, target] = status
            .replaceAll(',', '')
            .match(/[\d.]+/g)
            .map(Number);
          expect(value, status).toBeLessThan(target);
        }
      }
    }
  });

  it('announces an import of years once, and never unlocks a goal again', async () => {
    const phone = await startPhone([]);
    const announcements = [];
    const listenForUnlocks = () =>
      phone.runtime.goals.store.subscribe(({unlockedGoals}) =>
        announcements.push(unlockedGoals.map(goal => goal.code)),
      );
    listenForUnlocks();
    // 20 km with 500 m of gain every 2.5 days, which is 220 to 260 km a month, until a year ago.
    for (let pageIndex = 0; pageIndex < 6; pageIndex++) {
      await phone.runtime.database.runTransaction(transaction => {
        for (let index = pageIndex * 50; index < (pageIndex + 1) * 50; index++) {
          const startAt = new Date(Date.now() - (365 + 2.5 * index) * DAY_MS).toISOString();
          const fields = {source: 'strava', startAt, distanceM: 20_000, elevGainM: 500};
          transaction.saveRecord('activity', buildActivity(fields));
        }
      });
    }
    const importCodes = ['monthDistance100', 'monthGain5000', 'weekStreak8'];
    await vi.waitFor(() => expect(announcements).toEqual([importCodes]), WAIT_OPTIONS);
    const unlockedGoal = phone.runtime.database.getRecord('goal', 'monthDistance100');

    await phone.restartApp();
    listenForUnlocks();
    const {database} = phone.runtime;
    expect(database.listRecords('activity')).toEqual([]);
    const race = buildRace({distanceM: 10_000, elevGainM: 0});
    await database.saveRecord('race', race);
    await database.loadAllRecords('activity');
    await saveRaceResult(phone.runtime, race, {finishS: 3000});
    await vi.waitFor(
      () => expect(announcements).toEqual([importCodes, ['firstRace']]),
      WAIT_OPTIONS,
    );
    expect(database.getRecord('goal', 'monthDistance100')).toEqual(unlockedGoal);
  });
});
