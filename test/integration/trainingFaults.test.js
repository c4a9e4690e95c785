import {addCalendarDays, listMoveOptions, sumBy, summarizePlanWeeks} from '@ridgepace/shared';
import {afterAll, afterEach, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {readPlanState} from '../../app/src/data/training/planState.js';
import {createRandom} from '../../dev/seed/random.js';
import {buildLinePoints} from '../builders/gpx.js';
import {buildRace} from '../builders/records.js';
import {buildRunOn, buildTrainingHistory} from '../builders/training.js';
import {startTestServer} from '../support/startTestServer.js';
import {launchTrainingPhone} from '../support/trainingPhone.js';

const MONDAY = '2027-01-04';
const RACE = buildRace({date: '2027-05-01', distanceM: 80_000, elevGainM: 4000});
const HISTORY = buildTrainingHistory(MONDAY, [0, 10, 0, 10, 0, 20, 10], {gainMPerKm: 20});

let server;
let user;
let phone;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.createUser({isEmailConfirmed: false});
});
beforeEach(async () => {
  phone = await launchTrainingPhone({
    server,
    user,
    startDate: MONDAY,
    race: RACE,
    activities: HISTORY,
  });
});
afterEach(() => phone.stopApp());
afterAll(() => server.close());

const getDate = day => addCalendarDays(MONDAY, day);
const isRun = ({kind}) => kind !== 'strength';
const isHard = ({kind}) => kind === 'hills' || kind === 'intervals';
const findRun = day =>
  phone.getPlan().planSessions.find(item => item.date === getDate(day) && isRun(item));
const listWeeks = () => summarizePlanWeeks(readPlanState(phone.runtime));

function moveRun(fromDay, toDay) {
  const options = listMoveOptions({
    ...phone.getPlan(),
    planSession: findRun(fromDay),
    today: phone.getToday(),
  });
  return phone.runAction(
    'movePlanSessions',
    options.find(({date}) => date === getDate(toDay)).moves,
  );
}

async function recordRun(planSession, recordFixes) {
  await phone.runtime.workouts.run.startRun({name: 'Run', planSession});
  await recordFixes();
  await phone.runtime.workouts.run.stopRun();
  await phone.settlePlan();
}

describe('reminders', () => {
  const listShown = () => phone.services.notificationScheduler.listShown();

  test('a later reminder time does not repeat the reminders of today', async () => {
    await phone.openLater(1, '07:30');
    expect(phone.deliveries).toHaveLength(2);
    await phone.setReminderTime('08:00');
    await phone.restartApp();
    await phone.changeSettings({longRunDay: 6});
    await phone.openLater(0, '09:00');
    expect(phone.deliveries).toHaveLength(2);
  });

  test('"Today" leaves the tray with a move, and on the next day', async () => {
    await phone.openLater(1, '07:30');
    await moveRun(1, 2);
    expect(await listShown()).toMatchObject([{title: 'Today: Foundation strength'}]);
    await phone.openLater(1, '07:30');
    expect(await listShown()).toMatchObject([{title: 'Today: Hill repeats'}]);
  });
});

describe('after a long run and hill repeats are moved', () => {
  beforeEach(async () => {
    await phone.trainDays(7);
    await moveRun(26, 27);
    await moveRun(22, 23);
    await moveRun(19, 20);
  });

  test('a break of two weeks resizes them', async () => {
    await moveRun(29, 30);
    await moveRun(33, 34);
    await phone.trainDays(7);
    await phone.openLater(14);
    const runs = phone.listComing(7).filter(isRun);
    expect(runs.filter(isHard)).toEqual([]);
    // The second week had 55 km, with a long run of 22 km or more.
    expect(sumBy(runs, run => run.targetDistanceM)).toBeLessThanOrEqual(0.6 * 55_000);
    expect(findRun(34).kind).toBe('long');
    expect(findRun(34).targetDistanceM).toBeLessThan(14_000);
    expect(phone.getNotice()).toContain('60%');
  });

  test('a strength-only plan drops them', async () => {
    await phone.changeSettings({format: 'strength'});
    expect(phone.listComing().filter(isRun)).toEqual([]);
  });

  test('a race on the day before drops the long run', async () => {
    await phone.saveRecord('race', {id: RACE.id, date: getDate(19)});
    expect(phone.listComing().filter(({date}) => date >= getDate(19))).toEqual([]);
  });
});

test.each(['opening the app', 'moving the race'])(
  'after 14 missed days and a jog, %s gives seven easy days and the reason',
  async trigger => {
    await phone.trainDays(42);
    await phone.runtime.database.saveRecord('activity', buildRunOn(getDate(56), 5000));
    await phone.openLater(14, '13:00');
    if (trigger === 'moving the race')
      await phone.saveRecord('race', {id: RACE.id, date: '2027-05-08'});
    expect(phone.listComing(7).filter(isHard)).toEqual([]);
    expect(phone.listComing(14).filter(isHard)).toHaveLength(1);
    expect(phone.getNotice()).toMatch(/After 14 days without running.*60%.*after Sun 7 Mar/);
  },
);

test('a break that runs into a race gives no date for hard workouts, and its result ends the notice', async () => {
  const race = buildRace({date: getDate(18), distanceM: 50_000});
  await phone.saveRecord('race', race);
  await phone.trainDays(7);
  await phone.openLater(10);
  expect(phone.getNotice()).toMatch(/^After 10 days without running[^.]*\.$/);
  await phone.openLater(1, '20:00');
  await phone.saveRecord('raceResult', {id: race.id, finishS: 25_000});
  expect(phone.getNotice()).toMatch(/^After your race.*once you have recovered\.$/);
});

test('correcting a race or an absence that is long over leaves the plan as it is', async () => {
  const race = buildRace({date: getDate(-17), distanceM: 10_000});
  const absence = {id: 'trip', reason: 'away', fromDate: getDate(1), toDate: getDate(1)};
  await phone.saveRecord('race', race);
  await phone.saveRecord('absence', absence);
  await phone.trainDays(14);
  const {revisions} = phone.getPlan().plan;
  await phone.saveRecord('race', {id: race.id, distanceM: 11_000});
  await phone.runAction('deleteAbsence', absence.id);
  expect(phone.getPlan().plan.revisions).toEqual(revisions);
});

test('taking back an absence keeps a workout that was brought forward and missed', async () => {
  await moveRun(1, 0);
  const {id} = findRun(0);
  await phone.openLater(1);
  await phone.saveRecord('absence', {
    id: 'trip',
    reason: 'away',
    fromDate: getDate(9),
    toDate: getDate(9),
  });
  await phone.runAction('deleteAbsence', 'trip');
  expect(phone.getSession(id).date).toBe(MONDAY);
});

describe('ticks', () => {
  test('a long run cut short keeps the next within 110% of the longest done', async () => {
    await phone.trainDays(12);
    const longestM = findRun(5).targetDistanceM;
    await phone.saveRecord('activity', buildRunOn(getDate(12), 0.7 * findRun(12).targetDistanceM));
    await phone.openLater(2);
    expect(findRun(19).targetDistanceM).toBeLessThanOrEqual(1.1 * longestM);
    expect(phone.getNotice()).toContain('cut it short');
  });

  test('a revision does not build on long runs whose slots hold shorter ticked runs', async () => {
    const race = buildRace({date: getDate(-1), distanceM: 50_000});
    await phone.saveRecord('race', race);
    for (const day of [5, 12]) await phone.runAction('completePlanSession', findRun(day).id);
    await phone.runtime.database.deleteRecord('race', race.id);
    await phone.settlePlan();
    const longRuns = phone.listComing(35).filter(({kind}) => kind === 'long');
    // The longest run of the history is 20 km.
    let longestM = 20_000;
    for (const {targetDistanceM} of longRuns) {
      expect(targetDistanceM).toBeLessThanOrEqual(1.1 * longestM);
      longestM = Math.max(longestM, targetDistanceM);
    }
    expect(longRuns.length).toBeGreaterThan(0);
  });

  test('a future long run that is ticked and unticked returns to its date', async () => {
    await moveRun(12, 13);
    const {id} = findRun(13);
    await phone.runAction('completePlanSession', id);
    expect(phone.getSession(id).date).toBe(MONDAY);
    await phone.runAction('reopenPlanSession', id);
    expect(phone.getSession(id).date).toBe(getDate(13));
  });

  test('after a false start is unticked, the real run ticks the workout', async () => {
    await phone.openLater(5);
    const {id, date, targetDistanceM} = findRun(5);
    await recordRun(findRun(5), () => phone.services.clock.advanceTime(3000));
    await phone.runAction('reopenPlanSession', id);
    const run = buildRunOn(date, targetDistanceM);
    await phone.saveRecord('activity', run);
    expect(phone.getSession(id)).toMatchObject({done: true, activityId: run.id});
    await phone.runAction('reopenPlanSession', id);
    expect(phone.getSession(id).done).toBe(false);
  });

  test.each([[{longRunDay: 6}], [{format: 'strength'}], [{longRunDay: 6}, {format: 'running'}]])(
    'Stop ticks a workout during which %o was set (case %#)',
    async (fields, earlierFields) => {
      await phone.openLater(5);
      const run = findRun(5);
      if (earlierFields) await phone.changeSettings(earlierFields);
      await recordRun(run, async () => {
        await phone.emitFixes(buildLinePoints({distanceM: 3000, elevGainM: 30}));
        await phone.changeSettings(fields);
      });
      expect(listWeeks()[0].planSessions.filter(({kind}) => kind === 'long')).toMatchObject([
        {date: getDate(5), done: true},
      ]);
    },
  );

  test.each(['08:30', '17:00'])(
    'a run recorded at %s and a longer one ticked that day both count',
    async time => {
      const {id, targetDistanceM} = findRun(19);
      await phone.openLater(0, '20:00');
      await phone.saveRecord(
        'activity',
        buildRunOn(MONDAY, 10_800, {startAt: new Date(`${MONDAY}T${time}`).toISOString()}),
      );
      await phone.runAction('completePlanSession', id);
      expect(targetDistanceM).toBeGreaterThan(2 * 10_800);
      expect(listWeeks()[0].doneM).toBe(10_800 + targetDistanceM);
    },
  );
});

test('40 minutes of GPS drift are saved as an indoor run of 40 minutes', async () => {
  const getRandom = createRandom(3);
  const getOffset = index => (getRandom() - 0.5) * (index % 60 === 0 ? 4e-4 : 6e-5);
  const fixes = Array.from({length: 480}, (_, index) => ({
    lat: 45 + getOffset(index),
    lon: 6 + getOffset(index),
    elevationM: 300,
  }));
  await recordRun(undefined, () => phone.emitFixes(fixes));
  expect(await phone.readLiveActivities()).toMatchObject([
    {movingTimeS: 2400, distanceM: 0, isIndoor: true, track: null},
  ]);
});

test('a revision adds no third strength workout to a week', async () => {
  await phone.trainDays(4);
  await phone.changeSettings({longRunDay: 4});
  expect(listWeeks()[0].planSessions.filter(item => !isRun(item))).toHaveLength(2);
});

test('a plan of version 1.1 is revised once, with a notice', async () => {
  const {id, basis} = phone.getPlan().plan;
  await phone.saveRecord('trainingPlan', {id, basis: {...basis, cause: null}});
  expect(phone.getPlan().plan.revisions).toHaveLength(2);
  expect(phone.getNotice()).toContain('latest training rules');
});

test('a runner who trains through two weeks away is not eased back in', async () => {
  await phone.trainDays(7);
  await phone.runAction('saveAbsence', {
    reason: 'away',
    fromDate: getDate(14),
    toDate: getDate(27),
  });
  expect(listWeeks()[4].plannedM).toBeLessThanOrEqual(0.6 * 55_000);
  await phone.trainDays(7);
  await phone.openLater(13, '20:00');
  for (const run of buildTrainingHistory(getDate(28), [0, 11, 0, 11, 0, 22, 11]).slice(-8))
    await phone.saveRecord('activity', run);
  await phone.openLater(1);
  expect(listWeeks()[4].plannedM).toBeGreaterThanOrEqual(55_000);
  expect(phone.getNotice()).toContain('You kept training');
});

test('a reason added to a DNF after the plan was revised still changes its emphasis', async () => {
  const race = buildRace({date: '2026-12-05'});
  await phone.saveRecord('race', race);
  await phone.saveRecord('raceResult', {id: race.id, dnfKm: 30, dnfReason: 'injury'});
  await phone.changeSettings({longRunDay: 6});
  await phone.saveRecord('raceResult', {id: race.id, dnfReason: 'stomach'});
  expect(phone.getPlan().plan.basis).toMatchObject({
    cause: 'emphasisChanged',
    emphases: ['fuelling'],
  });
});
