import {DAY_MS, analyzeRace, getRaceStartMs} from '@ridgepace/shared';
import {afterAll, beforeAll, expect, it, onTestFinished} from 'vitest';
import {getRaceFood, listChecklistItems} from '../../app/src/data/packing/packingRecords.js';
import {loadStartPlan, replaceStartPlan} from '../../app/src/data/passages/startPlans.js';
import {loadRunnerTraits} from '../../app/src/data/progress/loadRunnerTraits.js';
import {listCheckpoints, listPastFinishers} from '../../app/src/data/racePlan/racePlanRecords.js';
import {loadCourse} from '../../app/src/data/races/loadCourse.js';
import {getAnalysisInputs} from '../../app/src/data/results/analysisInputs.js';
import {buildOwnFinisher, copyRace} from '../../app/src/data/results/copyRace.js';
import {loadEarlierLegNotes, saveLegNote} from '../../app/src/data/results/legNotes.js';
import {saveOfficialSplits, saveRaceResult} from '../../app/src/data/results/saveRaceResult.js';
import {createFakeClock} from '../../dev/fakes/clock.js';
import {createSeedRecords} from '../../dev/seed/seedTestAccount.js';
import {buildRace, buildTrainingRecords, getRelativeDate} from '../builders/records.js';
import {launchPhone} from '../support/launchPhone.js';
import {startTestServer} from '../support/startTestServer.js';

let server;

beforeAll(async () => {
  server = await startTestServer({clock: createFakeClock()});
});
afterAll(() => server.close());

async function startPhone(records) {
  const phone = await launchPhone({server, records, user: await server.createUser()});
  onTestFinished(() => phone.stopApp());
  return phone;
}

const startPhoneWithGoal = race =>
  startPhone([
    ...buildTrainingRecords(Date.now() - 20 * DAY_MS),
    {type: 'race', fields: race},
    {type: 'racePlan', fields: {id: race.id, goalS: 28_800}},
  ]);

it('keeps the plan of a race that was entered afterwards from its result on, until the runner replaces it', async () => {
  const race = buildRace({date: getRelativeDate(-2)});
  const {runtime} = await startPhoneWithGoal(race);
  const loadTargetS = async () => (await loadStartPlan(runtime, race.id)).schedule.targetS;
  await saveRaceResult(runtime, race, {finishS: 30_000});
  await runtime.database.saveRecord('racePlan', {id: race.id, goalS: 32_400});
  await saveRaceResult(runtime, race, {finishS: 30_100});
  expect(await loadTargetS()).toBe(28_800);
  await replaceStartPlan(runtime, race.id);
  expect(await loadTargetS()).toBe(32_400);

  await runtime.database.saveRecord('racePlan', {id: race.id, goalS: 14_400});
  await runtime.database.saveRecord('race', {id: race.id, distanceM: 25_000});
  expect(await loadTargetS()).toBe(14_400);
});

it('keeps the plan when the start passes while the app is open', async () => {
  const race = buildRace({date: getRelativeDate(1)});
  const {runtime, services} = await startPhoneWithGoal(race);
  services.clock.stepSystemTime(getRaceStartMs(race) - 500 - services.clock.getNowMs());
  await runtime.database.saveRecord('race', {id: race.id, name: 'Renamed'});
  await expect
    .poll(() => runtime.database.getRecord('startPlan', race.id)?.schedule.targetS, {
      timeout: 10_000,
    })
    .toBe(28_800);
});

it('passes the advice after a DNF to the training plan', async () => {
  const race = buildRace({date: getRelativeDate(-2)});
  const {runtime} = await startPhoneWithGoal(race);
  await saveRaceResult(runtime, race, {dnfKm: 40});
  expect((await loadRunnerTraits(runtime)).limiters).toEqual(['underTraining']);
  await saveRaceResult(runtime, race, {dnfReason: 'stomach'});
  expect((await loadRunnerTraits(runtime)).limiters).toEqual(['fuelling']);
});

it('copies a race with its plan and the runner’s splits, and shows its notes there', async () => {
  const {runtime} = await startPhone(
    createSeedRecords(Date.now()).filter(({type}) => type !== 'activity'),
  );
  const {database} = runtime;
  const race = database.getRecord('race', 'seed-target-race');
  const [first] = listCheckpoints(database, race.id);
  const split = {
    name: first.name,
    checkpointId: first.id,
    distanceShare: first.distanceM / race.distanceM,
    elapsedS: 7000,
  };
  await saveOfficialSplits(runtime, race, {splits: [split], finishS: 50_000});
  await saveLegNote(database, race, {...first, fromM: 0, notes: []}, 'Poles out early');
  const result = database.getRecord('raceResult', race.id);
  const ownFinisher = buildOwnFinisher(
    analyzeRace({race, result, ...getAnalysisInputs(database, race.id)}),
    'You',
  );
  const raceId = await copyRace(database, race, {
    name: 'Again',
    date: getRelativeDate(500),
    ownFinisher,
  });
  const copy = database.getRecord('race', raceId);
  expect(await loadEarlierLegNotes(database, copy)).toMatchObject([{text: 'Poles out early'}]);

  const describePlan = async id => ({
    lats: (await loadCourse(database, database.getRecord('race', id))).lats,
    checkpoints: listCheckpoints(database, id).map(({id, raceId, ...fields}) => fields),
    mix: getRaceFood(database, id).mix.map(item => item.productId),
    mealCount: getRaceFood(database, id).meals.size,
    kit: listChecklistItems(database, id).map(item => item.name),
  });
  const original = await describePlan(race.id);
  expect(Math.min(original.mix.length, original.mealCount, original.kit.length)).toBeGreaterThan(0);
  await database.deleteRecord('race', race.id);
  expect(await describePlan(raceId)).toEqual(original);
  expect(listPastFinishers(database, raceId).find(({name}) => name === 'You')).toMatchObject({
    finishS: 50_000,
    splits: [{checkpointId: listCheckpoints(database, raceId)[0].id, elapsedS: 7000}],
  });
  await runtime.sync.syncNow();
  await expect.poll(() => database.listRecords('outbox'), {timeout: 10_000}).toEqual([]);
});
