import {addCalendarDays, countCalendarDays, getWeekStartDate} from '../core/index.js';
import {findSpacingConflict} from './moveOptions.js';
import {getDiscipline, isKeySession} from './planSessionKinds.js';
import {getSlotKey} from './planSessions.js';
import {CAP_TOLERANCE} from './weekTargets.js';

const MAX_CONSECUTIVE_DAY_COUNT = 6;

const getRole = planSession =>
  isKeySession(planSession) ? `key:${planSession.kind === 'long'}` : getDiscipline(planSession);

/** Those of `newSessions` that stand for one of `doneSessions` on another day of its week. */
function listCounterparts(newSessions, {planSessions, doneSessions, fromDate}) {
  const isPeer = (done, other) =>
    getRole(other) === getRole(done) &&
    getWeekStartDate(other.plannedDate ?? other.date) === getWeekStartDate(done.plannedDate);
  // The first of a week's two hard runs does not replace the second.
  const isLastOfWeek = done =>
    !planSessions.some(other => other.plannedDate >= fromDate && isPeer(done, other));
  const counterparts = [];
  for (const done of doneSessions) {
    if (done.plannedDate < fromDate && !(isKeySession(done) && isLastOfWeek(done))) continue;
    const getOffset = ({date}) => Math.abs(countCalendarDays(done.plannedDate, date));
    const [counterpart] = newSessions
      .filter(other => getOffset(other) < 7 && isPeer(done, other) && !counterparts.includes(other))
      .sort((left, right) => getOffset(left) - getOffset(right));
    counterparts.push(counterpart);
  }
  return counterparts;
}

/** The first date from `fromDate` that would be a seventh training day in a row, as after a change of days. */
function findMissingRestDate(planSessions, fromDate) {
  const dates = new Set(planSessions.map(({date}) => date));
  const listDates = (firstDate, count) =>
    Array.from({length: count}, (_, index) => addCalendarDays(firstDate, index));
  return listDates(fromDate, MAX_CONSECUTIVE_DAY_COUNT).find(date =>
    listDates(addCalendarDays(date, -MAX_CONSECUTIVE_DAY_COUNT), 7).every(day => dates.has(day)),
  );
}

/**
 * `newSessions` without those that the done ones among the earlier `planSessions` replace or are too close
 * to. One in the slot of a done session stays: it is hidden, and applies if the tick is undone.
 */
export function omitReplacedSessions(newSessions, planSessions, fromDate) {
  const earliestDate = addCalendarDays(fromDate, -7);
  const doneSessions = planSessions.filter(
    ({done, date, plannedDate}) => done && (date >= earliestDate || plannedDate >= fromDate),
  );
  if (doneSessions.length === 0) return newSessions;
  const doneSlots = new Set(doneSessions.map(getSlotKey));
  const isHidden = planSession => doneSlots.has(getSlotKey(planSession));
  const counterparts = listCounterparts(newSessions, {
    planSessions,
    doneSessions: doneSessions.filter(({isOwn}) => !isOwn),
    fromDate,
  });
  const fittingSessions = newSessions.filter(
    planSession =>
      !isHidden(planSession) &&
      !counterparts.includes(planSession) &&
      !findSpacingConflict(planSession, planSession.date, doneSessions),
  );
  const restDate = findMissingRestDate([...doneSessions, ...fittingSessions], fromDate);
  const kept = new Set(fittingSessions.filter(({date}) => date !== restDate));
  return newSessions.filter(planSession => kept.has(planSession) || isHidden(planSession));
}

/** Whether one of the earlier `planSessions` is done in the slot of the new `run`, and clearly shorter. */
export const isHiddenByShorterRun = (run, planSessions) =>
  planSessions.some(
    other =>
      other.done &&
      getSlotKey(other) === getSlotKey(run) &&
      CAP_TOLERANCE * other.targetDistanceM < run.targetDistanceM,
  );
