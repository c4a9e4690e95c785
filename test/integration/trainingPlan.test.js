import {DAY_MS, getLocalTimeMs} from '@ridgepace/shared';
import {afterAll, afterEach, beforeAll, beforeEach, expect, test} from 'vitest';
import {deleteActivities, saveActivity} from '../../app/src/data/activities/activityActions.js';
import {getActivePlan} from '../../app/src/data/training/planState.js';
import {createFakeClock} from '../../dev/fakes/clock.js';
import {buildRace, buildSeedRecords} from '../builders/records.js';
import {buildPlanSettings, buildRunOn, buildTrainingHistory} from '../builders/training.js';
import {launchPhone} from '../support/launchPhone.js';
import {startTestServer} from '../support/startTestServer.js';

const MONDAY = '2027-03-01';
const RACE = buildRace({date: '2027-04-25', type: 'road', distanceM: 21_100, elevGainM: 0});
const HISTORY = buildTrainingHistory(MONDAY, [0, 8, 0, 8, 0, 14, 0]);
const SETTINGS = buildPlanSettings({format: 'running', targetRaceId: RACE.id});

const clock = createFakeClock();
const phones = [];
let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  clock.setNowMs(getLocalTimeMs(MONDAY, '18:00'));
  user = await server.createUser();
});
afterEach(() => Promise.all(phones.splice(0).map(phone => phone.stopApp())));
afterAll(() => server.close());

const getPlan = phone => getActivePlan(phone.runtime.database);
const getPlanSession = (phone, id) =>
  getPlan(phone).planSessions.find(planSession => planSession.id === id);
const getCursor = phone => phone.runtime.database.getLocalValue('syncCursor');

async function runSyncRound(activePhones) {
  for (const {runtime} of activePhones) {
    await runtime.sources.handleForeground();
    await runtime.sync.syncNow();
    await runtime.training.refreshPlan();
  }
}

/** Lets the phones adapt and sync, then checks that they agree and that another round writes nothing. */
async function settlePhones(activePhones = phones) {
  for (let round = 0; round < 4; round++) await runSyncRound(activePhones);
  const cursor = getCursor(activePhones[0]);
  await runSyncRound(activePhones);
  for (const phone of activePhones) {
    expect(phone.runtime.training.store.getState().adaptationError).toBeNull();
    expect(getCursor(phone)).toBe(cursor);
    expect(await phone.runtime.sync.countUnsyncedChanges()).toBe(0);
    expect(getPlan(phone)).toEqual(getPlan(activePhones[0]));
  }
}

async function addPhone(options) {
  phones.push(await launchPhone({server, user, clock, ...options}));
  return phones.at(-1);
}

async function launchTwoPhones(activities = HISTORY) {
  const records = [{type: 'race', fields: RACE}, ...buildSeedRecords('activity', activities)];
  await addPhone({records});
  await addPhone({platform: 'android'});
  await runSyncRound(phones);
  return phones;
}

async function launchWithPlan() {
  await launchTwoPhones();
  await phones[0].runtime.training.savePlan(SETTINGS);
  await runSyncRound(phones);
  return phones;
}

const convertToHealthWorkout = ({id, startAt, movingTimeS, distanceM}) => ({
  uuid: id,
  startMs: Date.parse(startAt),
  durationS: movingTimeS,
  distanceM,
});

async function launchWithHealthPlan() {
  const [iPhone] = await launchTwoPhones([]);
  iPhone.services.healthStore.setWorkouts(HISTORY.map(convertToHealthWorkout));
  await iPhone.runtime.sources.health.connectSource();
  await runSyncRound([iPhone]);
  await iPhone.runtime.training.savePlan(SETTINGS);
  await runSyncRound(phones);
  return phones;
}

test('two offline phones that each create a plan end with the same single plan', async () => {
  const [first, second] = await launchTwoPhones();
  await server.restartServer(async () => {
    await first.runtime.training.savePlan(SETTINGS);
    await second.runtime.training.savePlan({...SETTINGS, format: 'strength'});
  });
  await settlePhones();
  const {plan, planSessions} = getPlan(first);
  expect(first.runtime.database.listRecords('trainingPlan')).toHaveLength(1);
  expect([...new Set(planSessions.map(({kind}) => kind === 'strength'))]).toEqual([
    plan.format === 'strength',
  ]);
});

test('offline edits on one phone, and an absence and a C race on the other, end in one plan', async () => {
  const [first, second] = await launchWithPlan();
  const {id} = getPlan(first).planSessions.find(({kind}) => kind === 'long');
  const race = buildRace({date: '2027-04-03', distanceM: 10_000});
  await server.restartServer(async () => {
    await first.runtime.training.saveSessionTargets(id, {editedDurationS: 3600});
    await first.runtime.training.addPlanSession({
      date: '2027-03-03',
      kind: 'easy',
      durationS: 1200,
    });
    const {training, database} = second.runtime;
    await training.saveAbsence({reason: 'away', fromDate: '2027-03-15', toDate: '2027-03-18'});
    await database.saveRecord('race', race);
    await training.setRacePriority(race.id, 'C');
    await training.refreshPlan();
  });
  await settlePhones();
  const listBetween = (fromDate, toDate) =>
    getPlan(first).planSessions.filter(({date}) => date >= fromDate && date <= toDate);
  expect(listBetween('2027-03-03', '2027-03-03')).toMatchObject([{isOwn: true, isSkipped: false}]);
  expect(listBetween('2027-03-06', '2027-03-06')).toMatchObject([{targetDurationS: 3600}]);
  expect(listBetween('2027-03-15', '2027-03-18')).toEqual([]);
  expect(getPlan(first).plan.basis.otherRaces).toMatchObject([{priority: 'C'}]);
});

test('an activity ticks its session once, and an untick holds on both phones', async () => {
  const [first, second] = await launchWithPlan();
  const [planSession] = getPlan(first).planSessions;
  clock.advanceTime(DAY_MS);
  const run = buildRunOn(planSession.date, planSession.targetDistanceM);
  await first.runtime.database.saveRecord('activity', run);
  await settlePhones();
  expect(getPlanSession(second, planSession.id)).toMatchObject({done: true, activityId: run.id});

  await second.runtime.training.reopenPlanSession(planSession.id);
  await settlePhones();
  expect(getPlan(first).planSessions.filter(({done}) => done)).toEqual([]);
});

test('a tick follows an edit of its activity and goes with its deletion', async () => {
  const [first, second] = await launchWithPlan();
  const listDoneDates = () =>
    getPlan(second).planSessions.flatMap(({done, date}) => (done ? date : []));
  clock.advanceTime(3 * DAY_MS);
  const run = buildRunOn('2027-03-02', 8000);
  await first.runtime.database.saveRecord('activity', run);
  await settlePhones();
  expect(listDoneDates()).toEqual(['2027-03-02']);

  await saveActivity(first.runtime, {startAt: buildRunOn('2027-03-04', 8000).startAt}, run);
  await settlePhones();
  expect(listDoneDates()).toEqual(['2027-03-04']);

  await deleteActivities(first.runtime, [run]);
  await settlePhones();
  expect(listDoneDates()).toEqual([]);
});

test('a tick outlasts one copy of its workout and a disconnection, but not a deletion in the source', async () => {
  const [iPhone, androidPhone] = await launchWithHealthPlan();
  const {database, sources} = iPhone.runtime;
  const [{id, date, targetDistanceM}] = getPlan(iPhone).planSessions;
  const run = buildRunOn(date, targetDistanceM);
  clock.advanceTime(DAY_MS);
  await database.saveRecord('activity', run);
  await settlePhones();
  iPhone.services.healthStore.addWorkouts([convertToHealthWorkout(run)]);
  clock.advanceTime(DAY_MS);
  await settlePhones();

  await deleteActivities(iPhone.runtime, [run]);
  await settlePhones();
  await sources.health.disconnectSource();
  await settlePhones();
  expect(getPlanSession(androidPhone, id)).toMatchObject({
    done: true,
    activityId: `health:${run.id}`,
  });

  await sources.health.connectSource();
  await settlePhones();
  iPhone.services.healthStore.deleteWorkout(run.id);
  clock.advanceTime(DAY_MS);
  await settlePhones();
  expect(getPlanSession(androidPhone, id).done).toBe(false);
});

test('a missed week is revised once, and a move made meanwhile on the other phone stays', async () => {
  const [first, second] = await launchWithPlan();
  const originalSessions = getPlan(first).planSessions;
  const longRun = originalSessions.find(({date}) => date === '2027-03-20');
  clock.advanceTime(7 * DAY_MS);
  await runSyncRound([first, first, first]);
  await second.runtime.training.movePlanSessions([{sessionId: longRun.id, date: '2027-03-21'}]);
  await settlePhones();

  const {plan, planSessions} = getPlan(first);
  expect(plan.basis).toMatchObject({reason: 'missedDays', missedDayCount: 7});
  expect(plan.revisions).toHaveLength(2);
  expect(planSessions.slice(0, 3)).toEqual(originalSessions.slice(0, 3));
  expect(
    planSessions
      .filter(({kind}) => kind === 'long')
      .slice(1, 4)
      .map(({date}) => date),
  ).toEqual(['2027-03-13', '2027-03-21', '2027-03-27']);
  const storedOriginals = originalSessions.filter(({id}) =>
    second.runtime.database.getRecord('planSession', id),
  );
  expect(storedOriginals).toEqual([...originalSessions.slice(0, 3), longRun]);
});

test('the same revision from a second phone does not undo a tick or a move', async () => {
  const [first, second] = await launchWithPlan();
  clock.advanceTime(7 * DAY_MS);
  await runSyncRound(phones);
  const [ticked, moved] = getPlan(first).planSessions.slice(3);
  expect(getPlan(second).planSessions[3].id).toBe(ticked.id);
  await first.runtime.training.completePlanSession(ticked.id);
  await first.runtime.training.movePlanSessions([{sessionId: moved.id, date: '2027-03-10'}]);
  await settlePhones();
  expect(getPlanSession(second, ticked.id).done).toBe(true);
  expect(getPlanSession(second, moved.id).date).toBe('2027-03-10');
});

test('a phone without the Apple Health runs asks instead of assuming a break', async () => {
  const [iPhone, androidPhone] = await launchWithHealthPlan();
  const runs = getPlan(iPhone)
    .planSessions.slice(0, 3)
    .map(planSession => buildRunOn(planSession.date, planSession.targetDistanceM));
  await iPhone.stopApp();
  iPhone.services.healthStore.addWorkouts(runs.map(convertToHealthWorkout));
  clock.advanceTime(7 * DAY_MS);
  await settlePhones([androidPhone]);
  expect(androidPhone.runtime.training.store.getState().unconfirmedGapDayCount).toBe(7);

  await iPhone.restartApp();
  await settlePhones();
  expect(getPlan(androidPhone).plan.revisions).toHaveLength(1);
  expect(getPlan(androidPhone).planSessions.filter(({done}) => done)).toHaveLength(3);
  expect(androidPhone.runtime.training.store.getState().unconfirmedGapDayCount).toBe(0);
  expect(androidPhone.runtime.database.store.getState().fullyLoadedTypes).toEqual([
    'deferredChange',
    'outbox',
  ]);
});

test('a race edited on a phone without the history keeps the weekly volume', async () => {
  const [iPhone, androidPhone] = await launchWithHealthPlan();
  await iPhone.stopApp();
  await androidPhone.runtime.database.saveRecord('race', {id: RACE.id, date: '2027-05-02'});
  await settlePhones([androidPhone]);
  const {plan, planSessions} = getPlan(androidPhone);
  expect(plan.basis.reason).toBe('targetChanged');
  expect(planSessions.slice(0, 3).reduce((totalM, run) => totalM + run.targetDistanceM, 0)).toBe(
    30_000,
  );
});

test('a deleted race leaves a general plan, and a reset keeps only the past', async () => {
  const [first, second] = await launchWithPlan();
  clock.advanceTime(2 * DAY_MS);
  await second.runtime.database.deleteRecord('race', RACE.id);
  await settlePhones();
  expect(getPlan(first).plan.basis).toMatchObject({reason: 'targetRemoved', race: null});

  await first.runtime.training.resetPlan();
  await settlePhones();
  expect(second.runtime.database.listRecords('trainingPlan')).toMatchObject([{status: 'reset'}]);
  expect(second.runtime.database.listRecords('planSession')).toMatchObject([{date: '2027-03-02'}]);
});
