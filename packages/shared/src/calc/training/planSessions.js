import {addCalendarDays, countCalendarDays, getWeekStartDate} from '../core/index.js';
import {MIN_SPACING_DAYS, getDiscipline, isKeySession, isRunSession} from './sessionKinds.js';

const MAX_MOVE_DAYS = 4;

/** The newest plan if it is active, otherwise null. An older plan that is still marked active is ignored. */
export function selectActivePlan(plans) {
  const newestPlan = plans.reduce(
    (newest, plan) => (plan.number > newest.number ? plan : newest),
    plans[0],
  );
  return newestPlan?.status === 'active' ? newestPlan : null;
}

/** A revision key is `${number}.${digest}`. */
export const getRevisionNumber = revisionKey => Number.parseInt(revisionKey, 10);

/** Each revision has at most one session per slot: a planned date and a discipline. */
export const getSlotKey = session =>
  `${session.plannedDate ?? session.date}:${getDiscipline(session)}`;

const compareText = (left, right) => Number(left > right) - Number(left < right);
const getRank = session => (session.done ? 2 : Number(session.isEdited));

/**
 * The sessions of `plan` in date order: those of the revision that applies on their date, and edited
 * ones of any revision. `date` is the date after a move, and `plannedDate` the one before it.
 */
export function selectPlanSessions(plan, records) {
  const isCurrent = ({revisionKey, date}) =>
    (plan.revisions.findLast(({fromDate}) => fromDate <= date)?.key ?? revisionKey) === revisionKey;
  const candidates = records.filter(
    record =>
      record.planId === plan.id &&
      (record.isEdited || (record.date >= plan.startDate && isCurrent(record))),
  );
  const slotOwners = new Map();
  for (const record of candidates) {
    const owner = slotOwners.get(getSlotKey(record));
    if (!owner || (getRank(record) - getRank(owner) || compareText(record.id, owner.id)) > 0) {
      slotOwners.set(getSlotKey(record), record);
    }
  }
  return candidates
    .filter(record => slotOwners.get(getSlotKey(record)).revisionKey === record.revisionKey)
    .map(record => ({...record, plannedDate: record.date, date: record.movedToDate ?? record.date}))
    .sort(
      (left, right) =>
        compareText(left.date, right.date) ||
        compareText(getDiscipline(left), getDiscipline(right)) ||
        compareText(left.id, right.id),
    );
}

/** 'done', 'skipped', 'missed' or 'planned'. */
export function getSessionStatus({done, isSkipped, date}, today) {
  if (done) return 'done';
  if (isSkipped) return 'skipped';
  return date < today ? 'missed' : 'planned';
}

/** The spacing rule that `session` would break on `date` among the other `sessions`, or null. */
export function findSpacingConflict(session, date, sessions) {
  const conflicts = sessions
    .filter(other => other.id !== session.id && !other.isSkipped)
    .map(other => {
      const offset = countCalendarDays(date, other.date);
      if (Math.abs(offset) >= MIN_SPACING_DAYS) return null;
      if (isKeySession(session) && isKeySession(other)) return 'keyRuns';
      if (!isRunSession(session) && !isRunSession(other)) return 'strengthWorkouts';
      if (offset === 0) return isRunSession(session) && isRunSession(other) ? 'secondRun' : null;
      const [earlier, later] = offset > 0 ? [session, other] : [other, session];
      return !isRunSession(earlier) && isKeySession(later) ? 'strengthBeforeKeyRun' : null;
    });
  return conflicts.find(conflict => conflict === 'keyRuns') ?? conflicts.find(Boolean) ?? null;
}

/** Within one week, an open session of the same discipline on `date` swaps dates with `session`. */
function describeMove({sessions, session, date, today}) {
  const daySessions = sessions.filter(other => other.date === date && !other.isSkipped);
  const allowsSwap =
    session.date >= today && getWeekStartDate(session.date) === getWeekStartDate(date);
  const swappedSession = daySessions.find(
    other => allowsSwap && !other.done && getDiscipline(other) === getDiscipline(session),
  );
  const newDates = new Map([
    [session, date],
    ...(swappedSession ? [[swappedSession, session.date]] : []),
  ]);
  const movedSessions = sessions.map(other =>
    newDates.has(other) ? {...other, date: newDates.get(other)} : other,
  );
  const conflicts = [...newDates].map(([moved, newDate]) =>
    findSpacingConflict(moved, newDate, movedSessions),
  );
  return {
    date,
    daySessions,
    swappedSession,
    moves: [...newDates].map(([moved, newDate]) => ({sessionId: moved.id, date: newDate})),
    conflict: conflicts.find(Boolean) ?? null,
  };
}

/** One `{date, daySessions, swappedSession, moves, conflict}` per day to which `session` can move. */
export function listMoveOptions({plan, sessions, session, today}) {
  const {race, otherRaces = []} = plan.basis ?? {};
  const centerDate = session.date > today ? session.date : today;
  return Array.from({length: 2 * MAX_MOVE_DAYS + 1}, (_, index) =>
    addCalendarDays(centerDate, index - MAX_MOVE_DAYS),
  )
    .filter(date => date >= today && date !== session.date && (!race || date < race.date))
    .filter(date => otherRaces.every(other => other.date !== date))
    .map(date => describeMove({sessions, session, date, today}));
}
