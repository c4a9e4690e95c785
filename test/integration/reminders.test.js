import fc from 'fast-check';
import {afterAll, afterEach, beforeAll, beforeEach, expect, test, vi} from 'vitest';
import {HOUR_MS, PROFILE_ID, addCalendarDays} from '@ridgepace/shared';
import {createFakeClock} from '../../dev/fakes/clock.js';
import {buildPlanRecords, buildPlanSettings} from '../builders/training.js';
import {launchPhone} from '../support/launchPhone.js';
import {startTestServer} from '../support/startTestServer.js';

const TIME_ZONES = ['Europe/Paris', 'America/Los_Angeles', 'Australia/Sydney', 'Asia/Kathmandu'];
let server;
let user;
let phone;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  // An unconfirmed account does not sync, so each launch starts from its own records.
  user = await server.createUser({isEmailConfirmed: false});
});
afterEach(async () => {
  await phone?.stopApp();
  vi.unstubAllEnvs();
});
afterAll(() => server.close());

const saveReminderTime = reminderTime =>
  phone.runtime.database.saveRecord('profile', {id: PROFILE_ID, reminderTime});
const listPending = () => phone.services.notificationScheduler.listScheduled();

async function listPendingInstants() {
  await phone.runtime.training.refreshPlan();
  return (await listPending())
    .map(({timeMs}) => new Date(timeMs).toISOString().slice(0, 16))
    .sort();
}

async function launchWithSessions(nowText, dates) {
  vi.stubEnv('TZ', 'Europe/Paris');
  const clock = createFakeClock();
  clock.setNowMs(Date.parse(nowText));
  await phone?.stopApp();
  phone = await launchPhone({
    server,
    user,
    clock,
    platform: 'android',
    records: buildPlanRecords(dates.map(date => ({date}))),
  });
  await phone.runtime.training.setRemindersEnabled(true);
}

test('09:00 stays 09:00 across the end of daylight saving', async () => {
  await launchWithSessions('2026-10-23T12:00Z', ['2026-10-24', '2026-10-25']);
  await saveReminderTime('09:00');
  expect(await listPendingInstants()).toEqual(['2026-10-24T07:00', '2026-10-25T08:00']);
});

test('restarting twice at 19:00 leaves one 18:00 reminder per future session', async () => {
  await launchWithSessions('2026-06-01T10:00Z', ['2026-06-01', '2026-06-02', '2026-06-03']);
  await saveReminderTime('18:00');
  phone.services.clock.setNowMs(Date.parse('2026-06-01T17:00Z'));
  for (let index = 0; index < 2; index++) {
    await phone.restartApp();
    expect(await listPendingInstants()).toEqual(['2026-06-02T16:00', '2026-06-03T16:00']);
  }
});

test('completion, reset and sign-out cancel reminders without being asked to', async () => {
  await launchWithSessions('2026-06-01T04:00Z', ['2026-06-01', '2026-06-02']);
  const {notificationScheduler, clock} = phone.services;
  const {training, session} = phone.runtime;
  await notificationScheduler.scheduleNotification({
    id: 'alert',
    title: 'Alert',
    timeMs: Date.parse('2026-07-01'),
  });
  clock.advanceTime(2 * HOUR_MS);
  expect(await notificationScheduler.listShown()).toMatchObject([{title: 'Today: Easy run'}]);

  await training.completePlanSession('session-1');
  await expect.poll(notificationScheduler.listShown, {timeout: 20_000}).toEqual([]);
  await training.resetPlan();
  await expect.poll(listPending, {timeout: 20_000}).toMatchObject([{id: 'alert'}]);
  await training.savePlan(buildPlanSettings());
  await expect.poll(listPending, {timeout: 20_000}).toHaveLength(41);
  await session.endSession('signedOut');
  await expect.poll(listPending, {timeout: 20_000}).toEqual([]);
});

test("a plan revision keeps today's delivered reminder, and its id still names the workout", async () => {
  await launchWithSessions('2026-06-02T04:00Z', ['2026-06-01']);
  const {notificationScheduler, clock} = phone.services;
  const {training} = phone.runtime;
  async function savePlan(format) {
    await training.savePlan(buildPlanSettings({format, availableDays: [1, 3, 5]}));
    await training.refreshPlan();
  }
  await savePlan('running');
  clock.advanceTime(2 * HOUR_MS);
  const [reminder] = await notificationScheduler.listShown();
  await savePlan('full');
  await training.refreshPlan();
  expect(phone.runtime.database.getRecord('planSession', reminder.data.sessionId)).toBeNull();
  expect(await notificationScheduler.listShown()).toEqual([reminder]);

  await training.skipPlanSession(reminder.data.sessionId);
  await training.refreshPlan();
  expect(await notificationScheduler.listShown()).toEqual([]);
});

// Each action changes the phone and a plain model of it.
const ACTIONS = {
  completePlanSession(model, index) {
    model.planSessions[index].isOpen = false;
    return phone.runtime.training.completePlanSession(model.planSessions[index].id);
  },
  skipPlanSession(model, index) {
    model.planSessions[index].isOpen = false;
    return phone.runtime.training.skipPlanSession(model.planSessions[index].id);
  },
  async reopenAndMoveSession(model, index) {
    const planSession = model.planSessions[index];
    Object.assign(planSession, {
      isOpen: true,
      date: addCalendarDays(planSession.date, (index % 7) - 3),
    });
    await phone.runtime.training.reopenPlanSession(planSession.id);
    await phone.runtime.training.movePlanSessions([
      {sessionId: planSession.id, date: planSession.date},
    ]);
  },
  changeTime: (model, index) =>
    saveReminderTime((model.time = ['00:00', '06:30', '18:00', '23:59'][index % 4])),
  switchReminders: (model, index) =>
    phone.runtime.training.setRemindersEnabled((model.isEnabled = index % 4 > 0)),
  changeTimeZone: (model, index) => vi.stubEnv('TZ', (model.timeZone = TIME_ZONES[index % 4])),
  advanceTime: (model, index) => phone.services.clock.advanceTime(index * 5 * HOUR_MS),
  restartApp: () => phone.restartApp(),
};

const wallClockFormats = Object.fromEntries(
  TIME_ZONES.map(timeZone => [
    timeZone,
    new Intl.DateTimeFormat('sv', {timeZone, dateStyle: 'short', timeStyle: 'short'}),
  ]),
);

test('after any sequence of actions the pending reminders are the next 40 open sessions', async () => {
  // The dates span the daylight-saving changes of Sydney, Paris and Los Angeles.
  const dates = Array.from({length: 50}, (_, index) => addCalendarDays('2026-10-01', index));
  const actionArbitrary = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(49));
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, {minLength: 6, maxLength: 14}),
    async actions => {
      await launchWithSessions('2026-10-01T03:07Z', dates);
      const planSessions = dates.map((date, index) => ({
        id: `session-${index + 1}`,
        date,
        isOpen: true,
      }));
      const model = {planSessions, time: '07:00', timeZone: 'Europe/Paris', isEnabled: true};
      const remindedDates = new Set();
      await phone.runtime.training.refreshPlan();
      for (const [name, index] of actions) {
        const {format: formatEarlier} = wallClockFormats[model.timeZone];
        const earlierPending = await listPending();
        await ACTIONS[name](model, index);
        for (const {timeMs} of earlierPending) {
          if (timeMs <= phone.services.clock.getNowMs())
            remindedDates.add(formatEarlier(timeMs).slice(0, 10));
        }
        await phone.runtime.training.refreshPlan();
        const {format} = wallClockFormats[model.timeZone];
        const expected = planSessions
          .filter(
            ({isOpen, date}) =>
              model.isEnabled &&
              isOpen &&
              !remindedDates.has(date) &&
              `${date} ${model.time}` > format(phone.services.clock.getNowMs()),
          )
          .map(({id, date}) => `${date} ${model.time} reminder:${id}`);
        const actual = (await listPending()).map(({id, timeMs}) => `${format(timeMs)} ${id}`);
        expect(actual.sort()).toEqual(expected.sort().slice(0, 40));
      }
    },
  );
  await fc.assert(property, {numRuns: 25});
});
