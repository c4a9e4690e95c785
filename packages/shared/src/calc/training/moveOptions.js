import {addCalendarDays, countCalendarDays, getWeekStartDate} from '../core/index.js';
import {findDateConflict} from './dayRules.js';
import {
  MIN_SPACING_DAYS,
  countEasyDaysAfter,
  getDiscipline,
  isKeySession,
  isRunSession,
} from './planSessionKinds.js';
import {findAbsence} from './trainingBreaks.js';

const MAX_MOVE_DAYS = 4;

/** The spacing rule that `planSession` would break on `date` among the other `planSessions`, or null. */
export function findSpacingConflict(planSession, date, planSessions) {
  const conflicts = planSessions
    .filter(other => other.id !== planSession.id && !other.isSkipped)
    .map(other => {
      const offset = countCalendarDays(date, other.date);
      const [earlier, later] = offset > 0 ? [planSession, other] : [other, planSession];
      if (isKeySession(earlier) && isKeySession(later)) {
        const isPair = earlier.kind === 'long' && later.workout === 'backToBack' && offset !== 0;
        return !isPair && Math.abs(offset) <= countEasyDaysAfter(earlier) ? 'keyRuns' : null;
      }
      if (Math.abs(offset) >= MIN_SPACING_DAYS) return null;
      if (!isRunSession(earlier) && !isRunSession(later)) return 'strengthWorkouts';
      if (offset === 0) return isRunSession(earlier) && isRunSession(later) ? 'secondRun' : null;
      return !isRunSession(earlier) && isKeySession(later) ? 'strengthBeforeKeyRun' : null;
    });
  return conflicts.find(conflict => conflict === 'keyRuns') ?? conflicts.find(Boolean) ?? null;
}

/** The rule that `planSession` would break on `date`, or null. Missed sessions do not count. */
export function findPlacementConflict({plan, planSessions, today}, planSession, date) {
  const otherSessions = planSessions.filter(other => other.done || other.date >= today);
  return (
    findDateConflict(planSession, date, plan.basis) ??
    findSpacingConflict(planSession, date, otherSessions)
  );
}

/** Within one week, an open session of the same discipline on `date` swaps dates with `planSession`. */
function describeMove({plan, planSessions, planSession, date, today}) {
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
    findPlacementConflict({plan, planSessions: movedSessions, today}, moved, newDate),
  );
  const isMakeUp = planSession.date < getWeekStartDate(today);
  return {
    date,
    daySessions,
    swappedSession,
    moves: [...newDates].map(([moved, newDate]) => ({sessionId: moved.id, date: newDate})),
    conflict: conflicts.find(Boolean) ?? (isMakeUp ? 'makeUp' : null),
  };
}

/** One `{date, daySessions, swappedSession, moves, conflict}` per day to which `planSession` can move. */
export function listMoveOptions({plan, planSessions, planSession, today}) {
  const {race, otherRaces = [], absences = []} = plan.basis ?? {};
  const centerDate = planSession.date > today ? planSession.date : today;
  return Array.from({length: 2 * MAX_MOVE_DAYS + 1}, (_, index) =>
    addCalendarDays(centerDate, index - MAX_MOVE_DAYS),
  )
    .filter(date => date >= today && date !== planSession.date && (!race || date < race.date))
    .filter(date => otherRaces.every(other => other.date !== date) && !findAbsence(absences, date))
    .map(date => describeMove({plan, planSessions, planSession, date, today}));
}
