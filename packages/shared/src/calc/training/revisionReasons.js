// `state` is `{plan, planSessions, activities, races, results, today}`. Its `activities` include the
// sessions that were ticked without a recording.
import {addCalendarDays, countCalendarDays, getLocalDate, getWeekStartDate} from '../core/index.js';
import {selectPlanRaces} from './planInputs.js';
import {getDiscipline, isRunSession} from './planSessionKinds.js';
import {classifyTrainingGap} from './startingPoint.js';
import {summarizeHistory} from './summarizeHistory.js';
import {summarizePlanWeeks} from './summarizePlanWeeks.js';
import {MAX_GROWTH_RATIO} from './weekTargets.js';

export const ABSENCE_REASONS = ['missedDays', 'behindPlan', 'missedStrength'];

const LOW_WEEK_COUNT = 2;
const LOW_WEEK_SHARE = 0.6;
const MAX_LONG_RUN_JUMP_RATIO = 1.25;
const MIN_MISSED_SESSION_COUNT = 2;
const MIN_MISSED_STRENGTH_DAYS = 14;
const LATE_IMPORT_DAYS = 28;
const LATE_IMPORT_RATIO = 1.25;
const LATE_IMPORT_MIN_M = 4000;
const GAP_REVISION_INTERVAL_DAYS = 3;
const EXTENSION_NOTICE_DAYS = 7;

const hasSameFields = (left, right) =>
  left && right ? Object.keys(left).every(name => left[name] === right[name]) : !left && !right;

/** Whole days before `today` without a workout of `discipline`; 0 unless planned ones were missed in them. */
function countMissedDays({plan, planSessions, activities, today}, discipline) {
  const dayBeforePlan = addCalendarDays(plan.startDate, -1);
  const lastDate = activities
    .filter(activity => getDiscipline(activity) === discipline && activity.startAt >= dayBeforePlan)
    .map(activity => getLocalDate(activity.startAt))
    .reduce((latest, date) => (date > latest && date <= today ? date : latest), dayBeforePlan);
  const missedSessions = planSessions.filter(
    planSession =>
      getDiscipline(planSession) === discipline &&
      !planSession.done &&
      planSession.date > lastDate &&
      planSession.date < today,
  );
  return missedSessions.length >= MIN_MISSED_SESSION_COUNT
    ? countCalendarDays(lastDate, today) - 1
    : 0;
}

/** The length of the current break in the plan's main discipline, or 0 if it is too short to matter. */
export function measureTrainingGap(state) {
  const missedDayCount = countMissedDays(
    state,
    state.plan.format === 'strength' ? 'strength' : 'run',
  );
  return classifyTrainingGap(missedDayCount) === 'none' ? 0 : missedDayCount;
}

function findRaceReason({plan, races, results, today}, fromDate) {
  const {basis, targetRaceId} = plan;
  const {race, otherRaces} = selectPlanRaces({targetRaceId, races, results, fromDate, today});
  if (!hasSameFields(race, basis.race)) {
    if (race) return 'targetChanged';
    return otherRaces.some(({id}) => id === targetRaceId) ? 'raceCompleted' : 'targetRemoved';
  }
  const changedRaces = otherRaces.filter(
    other => !basis.otherRaces.some(known => hasSameFields(other, known)),
  );
  if (changedRaces.some(({hasResult}) => hasResult)) return 'raceCompleted';
  return changedRaces.length > 0 || otherRaces.length < basis.otherRaces.length
    ? 'racesChanged'
    : null;
}

/** Whether activities that arrived later contradict what the last revision assumed. */
function hasLateImport(state, fromDate) {
  const {plan, activities, today} = state;
  const {reason, baseline, otherRaces, missedDayCount} = plan.basis;
  if (countCalendarDays(fromDate, today) > LATE_IMPORT_DAYS) return false;
  if (missedDayCount > 0) {
    const gapStartDate = addCalendarDays(fromDate, -missedDayCount);
    const discipline = getDiscipline({kind: plan.format});
    return activities.some(activity => {
      const date = getDiscipline(activity) === discipline && getLocalDate(activity.startAt);
      return date >= gapStartDate && date < fromDate;
    });
  }
  if (
    plan.format === 'strength' ||
    !['created', 'settingsChanged', 'historyUpdated'].includes(reason)
  )
    return false;
  const {weekM} = summarizeHistory({activities, startDate: fromDate, otherRaces}).baseline;
  return weekM > baseline.weekM * LATE_IMPORT_RATIO + LATE_IMPORT_MIN_M;
}

/** Whether the runner still trains, but too little for the sessions that come next. */
function isBehindPlan({planSessions, activities, today}, fromDate) {
  if (countCalendarDays(fromDate, today) < 7) return false;
  const listRuns = (firstDate, dayCount) => {
    const endDate = addCalendarDays(firstDate, dayCount);
    return planSessions.filter(
      planSession =>
        isRunSession(planSession) && planSession.date >= firstDate && planSession.date < endDate,
    );
  };
  const firstDate = addCalendarDays(getWeekStartDate(today), -7 * LOW_WEEK_COUNT);
  const lowWeeks = summarizePlanWeeks({
    planSessions: listRuns(firstDate, 7 * LOW_WEEK_COUNT),
    activities,
  }).filter(
    week =>
      week.weekStartDate >= getWeekStartDate(fromDate) &&
      week.doneM < LOW_WEEK_SHARE * week.plannedM,
  );
  if (lowWeeks.length === LOW_WEEK_COUNT) return true;
  const {longRunM} = summarizeHistory({activities, startDate: addCalendarDays(today, 1)}).baseline;
  const hasMissedLongRun = listRuns(fromDate, countCalendarDays(fromDate, today)).some(
    run => run.targetDistanceM > longRunM * MAX_GROWTH_RATIO,
  );
  return (
    hasMissedLongRun &&
    listRuns(today, 7).some(
      run =>
        run.kind === 'long' &&
        !run.isEdited &&
        run.targetDistanceM > longRunM * MAX_LONG_RUN_JUMP_RATIO,
    )
  );
}

/**
 * Why the plan needs a revision, most important first. The reasons in ABSENCE_REASONS hold only if
 * `state.activities` is complete.
 */
export function listRevisionReasons(state) {
  const {basis, revisions} = state.plan;
  if (!basis) return [];
  const {fromDate} = revisions.at(-1);
  const revisionAgeDays = countCalendarDays(fromDate, state.today);
  const missedDayCount = measureTrainingGap(state);
  const isCutShort =
    !basis.race || countCalendarDays(basis.endDate, basis.race.date) > 2 * EXTENSION_NOTICE_DAYS;
  // While a break lasts, its easy first week is planned again, so that most of it follows the return.
  const isGapNew =
    revisionAgeDays >= GAP_REVISION_INTERVAL_DAYS ||
    classifyTrainingGap(missedDayCount) !== classifyTrainingGap(basis.missedDayCount);
  return [
    findRaceReason(state, fromDate),
    hasLateImport(state, fromDate) && 'historyUpdated',
    missedDayCount > 0 && revisionAgeDays > 0 && isGapNew && 'missedDays',
    missedDayCount === 0 && isBehindPlan(state, fromDate) && 'behindPlan',
    revisionAgeDays >= MIN_MISSED_STRENGTH_DAYS &&
      countMissedDays(state, 'strength') >= MIN_MISSED_STRENGTH_DAYS &&
      state.planSessions.some(
        planSession => !isRunSession(planSession) && planSession.date >= state.today,
      ) &&
      'missedStrength',
    isCutShort &&
      revisionAgeDays >= EXTENSION_NOTICE_DAYS &&
      countCalendarDays(state.today, basis.endDate) < EXTENSION_NOTICE_DAYS &&
      'extended',
  ].filter(Boolean);
}
