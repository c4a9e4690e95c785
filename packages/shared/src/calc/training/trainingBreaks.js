// `state` is `{plan, planSessions, activities, races, absences, today}`.
import {addCalendarDays, countCalendarDays, getLocalDate, sumBy} from '../core/index.js';
import {EASY_DAYS_AFTER_BREAK} from './dayRules.js';
import {getDiscipline} from './planSessionKinds.js';
import {MAX_REDUCED_GAP_DAYS, classifyTrainingGap} from './raceRules.js';

const MIN_MISSED_SESSION_COUNT = 2;
// A recording that was stopped at once does not end a break.
const MIN_WORKOUT_S = 300;

export const findAbsence = (absences, date) =>
  absences.find(({fromDate, toDate}) => fromDate <= date && date <= toDate);

function findFirstFreeDate(absences, date) {
  const absence = findAbsence(absences, date);
  return absence ? findFirstFreeDate(absences, addCalendarDays(absence.toDate, 1)) : date;
}

/** Whether the runner trained less in the gap than the plan intended. Rest after a race is intended. */
function isMissedTraining({planSessions, races, absences = []}, discipline, gap) {
  const isInGap = ({date}) => date >= gap.startDate && date < gap.returnDate;
  const plannedCount = planSessions.filter(
    planSession => getDiscipline(planSession) === discipline && isInGap(planSession),
  ).length;
  const dayBefore = addCalendarDays(gap.startDate, -1);
  return (
    plannedCount >= MIN_MISSED_SESSION_COUNT ||
    absences.some(({fromDate, toDate}) => fromDate < gap.returnDate && toDate >= gap.startDate) ||
    (plannedCount === 0 &&
      discipline === 'run' &&
      !races.some(race => race.date === dayBefore || isInGap(race)) &&
      classifyTrainingGap(gap.dayCount) !== 'repeat')
  );
}

/**
 * The periods of a week or more without a workout of `discipline` since the plan began, oldest first, as
 * `{startDate, returnDate, dayCount, isOngoing, isMissed}`. An ongoing one lasts until `today`, or until the
 * end of today's absence.
 */
export function listTrainingGaps(state, discipline) {
  const {plan, activities, absences = [], today} = state;
  const dayBeforePlan = addCalendarDays(plan.startDate, -1);
  const workoutDates = activities
    .filter(
      activity =>
        activity.startAt >= dayBeforePlan &&
        getDiscipline(activity) === discipline &&
        activity.movingTimeS >= MIN_WORKOUT_S,
    )
    .map(activity => getLocalDate(activity.startAt))
    .filter(date => date > dayBeforePlan && date <= today);
  const dates = [dayBeforePlan, ...new Set(workoutDates)].sort();
  return dates.flatMap((date, index) => {
    const returnDate = dates[index + 1] ?? findFirstFreeDate(absences, today);
    const dayCount = countCalendarDays(date, returnDate) - 1;
    if (classifyTrainingGap(dayCount) === 'none') return [];
    const gap = {startDate: addCalendarDays(date, 1), returnDate, dayCount};
    const isOngoing = index === dates.length - 1;
    return {...gap, isOngoing, isMissed: isMissedTraining(state, discipline, gap)};
  });
}

/**
 * The break that the runner is in, or came back from in the last seven days, as `{startDate, returnDate,
 * dayCount, gapClass, isOngoing}`, or null. Gaps with less than a week between them are one break.
 */
export function findTrainingBreak(state, format = state.plan.format) {
  const gaps = listTrainingGaps(state, getDiscipline({kind: format})).filter(gap => gap.isMissed);
  const isEasyOn = (gap, date) => countCalendarDays(gap.returnDate, date) < EASY_DAYS_AFTER_BREAK;
  if (gaps.length === 0 || !isEasyOn(gaps.at(-1), state.today)) return null;
  const joinedGaps = gaps.slice(
    gaps.findLastIndex((gap, index) => index === 0 || !isEasyOn(gaps[index - 1], gap.startDate)),
  );
  const {returnDate, isOngoing} = gaps.at(-1);
  const dayCount = sumBy(joinedGaps, gap => gap.dayCount);
  // A new baseline means something only after the four weeks without training have passed.
  const pastDayCount = dayCount - Math.max(0, countCalendarDays(state.today, returnDate));
  const gapClass = classifyTrainingGap(
    Math.min(dayCount, Math.max(MAX_REDUCED_GAP_DAYS, pastDayCount)),
  );
  return {startDate: joinedGaps[0].startDate, returnDate, dayCount, gapClass, isOngoing};
}
