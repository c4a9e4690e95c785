import {
  PROFILE_ID,
  addCalendarDays,
  getLocalDate,
  getLocalTimeMs,
  isOpenSession,
} from '@ridgepace/shared';
import {expect} from 'vitest';
import {getActivePlan} from '../../app/src/data/training/planState.js';
import {describeRevision} from '../../app/src/i18n/describeRevision.js';
import {buildSeedRecords} from '../builders/records.js';
import {buildPlanSettings, buildRunOn} from '../builders/training.js';
import {createManualClock, launchRecordingPhone} from './recordingPhone.js';

/**
 * A phone whose runner creates a plan for `race` at 06:00 on `startDate`. `user` must be unconfirmed, so
 * that nothing syncs. `deliveries` lists the reminders that have come due.
 */
export async function launchTrainingPhone({server, user, startDate, race, activities, settings}) {
  const clock = createManualClock(getLocalTimeMs(startDate, '06:00'));
  const records = [{type: 'race', fields: race}, ...buildSeedRecords('activity', activities)];
  const phone = await launchRecordingPhone({server, user, clock, records});
  const {notificationScheduler} = phone.services;
  const getToday = () => getLocalDate(clock.getNowMs());
  const getPlan = () => getActivePlan(phone.runtime.database);
  const deliveries = [];

  async function settlePlan() {
    const {sync, training} = phone.runtime;
    let previous;
    while (previous !== getPlan() || sync.store.getState().status !== 'emailUnconfirmed') {
      previous = getPlan();
      if (sync.store.getState().status !== 'emailUnconfirmed') await sync.syncNow();
      await training.refreshPlan();
    }
    expect(training.store.getState()).toMatchObject({adaptationError: null, reminderError: null});
  }

  async function saveRecord(type, fields) {
    await phone.runtime.database.saveRecord(type, fields);
    await settlePlan();
  }

  /** Opens the app at `time`, `dayCount` days from today, unless that has passed. */
  async function openLater(dayCount, time = '06:00') {
    const timeMs = Math.max(
      clock.getNowMs(),
      getLocalTimeMs(addCalendarDays(getToday(), dayCount), time),
    );
    const pending = await notificationScheduler.listScheduled();
    deliveries.push(...pending.filter(request => request.timeMs <= timeMs));
    clock.advanceTime(timeMs - clock.getNowMs());
    await settlePlan();
  }

  const listComing = (dayCount = 1000) =>
    getPlan().planSessions.filter(
      item =>
        isOpenSession(item) &&
        item.date >= getToday() &&
        item.date < addCalendarDays(getToday(), dayCount),
    );

  Object.assign(phone, {
    ...{deliveries, getToday, getPlan, settlePlan, saveRecord, openLater, listComing},
    getSession: id => getPlan().planSessions.find(planSession => planSession.id === id),
    getNotice: () => describeRevision(getPlan().plan, getToday()),
    setReminderTime: reminderTime => saveRecord('profile', {id: PROFILE_ID, reminderTime}),

    /** Calls the training controller's `action`. */
    async runAction(action, ...parameters) {
      await phone.runtime.training[action](...parameters);
      await settlePlan();
    },
    changeSettings: fields => phone.runAction('savePlan', {...getPlan().plan, ...fields}),

    /** Records the workouts for which `isDone` holds, as planned, on each of `dayCount` days. */
    async trainDays(dayCount, isDone = () => true) {
      for (let index = 0; index < dayCount; index++) {
        for (const [order, planSession] of listComing(1).filter(isDone).entries()) {
          const {date, kind, targetDistanceM, targetDurationS, targetElevGainM} = planSession;
          await phone.runtime.database.saveRecord(
            'activity',
            buildRunOn(date, targetDistanceM ?? 0, {
              kind: kind === 'strength' ? kind : 'run',
              startAt: new Date(
                getLocalTimeMs(date, ['01:00', '11:00', '21:00'][order % 3]),
              ).toISOString(),
              movingTimeS: targetDurationS,
              elevGainM: targetElevGainM ?? 0,
            }),
          );
        }
        await openLater(1);
      }
    },
  });
  await phone.runtime.training.setRemindersEnabled(true);
  await phone.runAction('savePlan', buildPlanSettings({targetRaceId: race.id, ...settings}));
  return phone;
}
