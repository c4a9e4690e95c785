import {
  addCalendarDays,
  getLocalDate,
  getLocalTimeMs,
  isOpenSession,
  isSameValue,
} from '@ridgepace/shared';
import {describePlanSessionTargets, getWorkoutName} from '../../i18n/describePlanSession.js';
import {createUnitFormatters} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {getProfile} from '../profile/getProfile.js';
import {findPlanSession} from './planSessionIds.js';
import {getActivePlan} from './planState.js';

export const REMINDERS_ENABLED_NAME = 'areRemindersEnabled';
// Maps each date to the time for which its reminders were scheduled, or to DELIVERED.
const REMINDER_TIMES_NAME = 'reminderTimesByDate';
const DELIVERED = 0;
const ID_PREFIX = 'reminder:';
// Android allows 50 pending triggers and iOS 64; the remainder is left for race alerts.
const MAX_PENDING_COUNT = 40;

const isReminder = request => request.id.startsWith(ID_PREFIX);
const listIds = requests => requests.map(request => request.id);

function listOpenSessions(database) {
  if (database.getLocalValue(REMINDERS_ENABLED_NAME) === false) return [];
  return getActivePlan(database).planSessions.filter(isOpenSession);
}

/** One single-shot request per session, because a repeating trigger drifts at a daylight-saving change. */
function buildRequests(database, planSessions, nowMs) {
  const {reminderTime, units} = getProfile(database);
  const formatters = createUnitFormatters(units);
  return planSessions
    .map(planSession => ({planSession, timeMs: getLocalTimeMs(planSession.date, reminderTime)}))
    .filter(({timeMs}) => timeMs > nowMs)
    .slice(0, MAX_PENDING_COUNT)
    .map(({planSession, timeMs}) => ({
      id: ID_PREFIX + planSession.id,
      title: i18n.t('training.reminders.notificationTitle', {workout: getWorkoutName(planSession)}),
      body: describePlanSessionTargets(planSession, formatters),
      timeMs,
      channel: 'reminders',
      data: {route: 'Training', sessionId: planSession.id},
    }));
}

/** The recent dates whose reminders have come due. A later time or time zone must not repeat them. */
function listRemindedDates(database, nowMs) {
  const earliestDate = addCalendarDays(getLocalDate(nowMs), -2);
  return Object.entries(database.getLocalValue(REMINDER_TIMES_NAME) ?? {})
    .filter(([date, timeMs]) => timeMs <= nowMs && date >= earliestDate)
    .map(([date]) => date);
}

/** Makes the pending reminders equal the next open sessions, or cancels them all unless `isAllowed`. */
export async function reconcileReminders(
  {database, services: {notificationScheduler, clock}},
  isAllowed,
) {
  const pending = (await notificationScheduler.listScheduled()).filter(isReminder);
  const shown = (await notificationScheduler.listShown()).filter(isReminder);
  const planSessions = isAllowed ? listOpenSessions(database) : [];
  const nowMs = clock.getNowMs();
  const remindedDates = listRemindedDates(database, nowMs);
  const expected = buildRequests(
    database,
    planSessions.filter(({date}) => !remindedDates.includes(date)),
    nowMs,
  );
  const expectedIds = new Set(listIds(expected));
  const getSessionDate = id => findPlanSession(planSessions, id.slice(ID_PREFIX.length))?.date;
  const today = getLocalDate(nowMs);
  const isForToday = ({id, timeMs}) =>
    timeMs <= nowMs && getLocalDate(timeMs) === today && getSessionDate(id) === today;

  // Android delivers an inexact alarm late, so one that has just come due must not be cancelled.
  await notificationScheduler.cancelNotifications(
    listIds(pending.filter(request => !expectedIds.has(request.id) && !isForToday(request))),
  );
  const outdatedIds = listIds(shown.filter(request => !isForToday(request)));
  if (outdatedIds.length > 0) await notificationScheduler.dismissNotifications(outdatedIds);
  const pendingTexts = new Set(pending.map(request => JSON.stringify(request)));
  for (const request of expected) {
    if (!pendingTexts.has(JSON.stringify(request)) && request.timeMs > clock.getNowMs()) {
      await notificationScheduler.scheduleNotification(request);
    }
  }
  const timesByDate = Object.fromEntries([
    ...remindedDates.map(date => [date, DELIVERED]),
    ...expected.map(({id, timeMs}) => [getSessionDate(id), timeMs]),
  ]);
  if (!isSameValue(timesByDate, database.getLocalValue(REMINDER_TIMES_NAME) ?? {}))
    await database.setLocalValue(REMINDER_TIMES_NAME, timesByDate);
}
