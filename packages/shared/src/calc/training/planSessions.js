import {addCalendarDays, countCalendarDays, getWeekStartDate} from '../core/index.js';
import {MIN_SPACING_DAYS, getDiscipline, isKeySession, isRunSession} from './planSessionKinds.js';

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
export const getSlotKey = planSession =>
  `${planSession.plannedDate ?? planSession.date}:${getDiscipline(planSession)}`;

const compareText = (left, right) => Number(left > right) - Number(left < right);
const getRank = planSession => (planSession.done ? 2 : Number(planSession.isEdited));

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
export function getPlanSessionStatus({done, isSkipped, date}, today) {
  if (done) return 'done';
  if (isSkipped) return 'skipped';
  return date < today ? 'missed' : 'planned';
}

/** The spacing rule that `planSession` would break on `date` among the other `planSessions`, or null. */
export function findSpacingConflict(planSession, date, planSessions) {
  const conflicts = planSessions
    .filter(other => other.id !== planSession.id && !other.isSkipped)
    .map(other => {
      const offset = countCalendarDays(date, other.date);
      if (Math.abs(offset) >= MIN_SPACING_DAYS) return null;
      if (isKeySession(planSession) && isKeySession(other)) return 'keyRuns';
      if (!isRunSession(planSession) && !isRunSession(other)) return 'strengthWorkouts';
      if (offset === 0)
        return isRunSession(planSession) && isRunSession(other) ? 'secondRun' : null;
      const [earlier, later] = offset > 0 ? [planSession, other] : [other, planSession];
      return !isRunSession(earlier) && isKeySession(later) ? 'strengthBeforeKeyRun' : null;
    });
  return conflicts.find(conflict => conflict === 'keyRuns') ?? conflicts.find(Boolean) ?? null;
}

/** Within one week, an open session of the same discipline on `date` swaps dates with `planSession`. */
function describeMove({planSessions, planSession, date, today}) {
  const daySessions = planSessions.filter(other => other.date === date && !other.isSkipped);
  const allowsSwap =
    planSession.date >= today && getWeekStartDate(planSession.date) === getWeekStartDate(date);
  const swappedSession = daySessions.find(
    other => allowsSwap && !other.done && getDiscipline(other) === getDiscipline(planSession),
  );
  const newDates = new Map([
    [planSession, date],
    ...(swappedSession ? [[swappedSession, planSession.date]] : []),
  ]);
  const movedSessions = planSessions.map(other =>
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

/** One `{date, daySessions, swappedSession, moves, conflict}` per day to which `planSession` can move. */
export function listMoveOptions({plan, planSessions, planSession, today}) {
  const {race, otherRaces = []} = plan.basis ?? {};
  const centerDate = planSession.date > today ? planSession.date : today;
  return Array.from({length: 2 * MAX_MOVE_DAYS + 1}, (_, index) =>
    addCalendarDays(centerDate, index - MAX_MOVE_DAYS),
  )
    .filter(date => date >= today && date !== planSession.date && (!race || date < race.date))
    .filter(date => otherRaces.every(other => other.date !== date))
    .map(date => describeMove({planSessions, planSession, date, today}));
}
